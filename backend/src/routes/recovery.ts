import { recoveryApi } from '@hoopbell/domain';
import { giveDeskCode } from '../flows/recovery/deskCode';
import { findAccounts } from '../flows/recovery/findAccounts';
import {
  claimNumber,
  correctNumber,
  freeNumber,
} from '../flows/recovery/numbers';
import { requestNumberCode } from '../services/auth/numberProof';
import { created, route } from './route';

export const recoveryRoutes = [
  route(recoveryApi.accounts, findAccounts),
  route(recoveryApi.giveCode, giveDeskCode, created),
  route(recoveryApi.correctNumber, correctNumber),
  route(recoveryApi.freeNumber, freeNumber),
  route(recoveryApi.requestClaim, requestNumberCode),
  route(recoveryApi.claimNumber, claimNumber),
];
