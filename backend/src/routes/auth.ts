import { authApi, securityApi } from '@hoopbell/domain';
import { readAccount, setLanguage } from '../services/auth/accounts';
import {
  confirmChannel,
  requestConfirmation,
} from '../services/auth/confirmChannel';
import {
  listDevices,
  recognize,
  signOut,
  signOutDevice,
  signOutLate,
  signOutOthers,
} from '../services/auth/devices';
import { requestCode } from '../services/auth/recoveryCodes';
import {
  changePassword,
  completeReset,
} from '../services/auth/replacePassword';
import { signIn, signInWithCode } from '../services/auth/signIn';
import { refresh } from '../services/auth/tokens';
import { editAccount } from '../flows/accounts/editAccount';
import { route } from './route';

export const authRoutes = [
  route(authApi.signIn, signIn),
  route(authApi.refresh, refresh),
  route(authApi.signOut, signOut),
  route(authApi.signOutLate, signOutLate),
  route(authApi.recognize, recognize),
  route(authApi.requestSignInCode, requestCode('sign_in')),
  route(authApi.signInWithCode, signInWithCode),
  route(authApi.requestResetCode, requestCode('reset')),
  route(authApi.completeReset, completeReset),
  route(securityApi.account, ({ db, caller }) => readAccount(db, caller.id)),
  route(securityApi.changeAccount, editAccount),
  route(securityApi.setLanguage, setLanguage),
  route(securityApi.changePassword, changePassword),
  route(securityApi.requestConfirmation, requestConfirmation),
  route(securityApi.confirmChannel, confirmChannel),
  route(securityApi.devices, listDevices),
  route(securityApi.signOutDevice, signOutDevice),
  route(securityApi.signOutOthers, signOutOthers),
];
