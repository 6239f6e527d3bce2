import { depositsApi } from '@hoopbell/domain';
import { thenForgettingDebtors } from '../flows/accounts/debtors';
import {
  decideDeposit,
  listLikelyFamilies,
} from '../services/deposits/choosing';
import { commitStatement, undoStatement } from '../services/deposits/commit';
import { discardStatement } from '../services/deposits/forgetting';
import { listStatements } from '../services/deposits/records';
import { readStatement } from '../services/deposits/review';
import { uploadStatement } from '../services/deposits/upload';
import { created, route } from './route';

export const depositsRoutes = [
  route(depositsApi.upload, uploadStatement, created),
  route(depositsApi.statements, listStatements),
  route(depositsApi.statement, readStatement),
  route(depositsApi.families, listLikelyFamilies),
  route(depositsApi.decide, decideDeposit),
  route(depositsApi.commit, thenForgettingDebtors(commitStatement)),
  route(depositsApi.undo, undoStatement),
  route(depositsApi.discard, discardStatement),
];
