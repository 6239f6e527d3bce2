import {
  ACCESS_TOKEN_LIFE_MS,
  after,
  authApi,
  signUpFaults,
  CODE_LENGTH,
  CODE_LIFE_MS,
  CODE_RESEND_MS,
  familiesApi,
  Problem,
  securityApi,
  serverApi,
  SIGN_IN_IDLE_MS,
} from '@hoopbell/domain';
import { randomInt, randomUUID } from 'node:crypto';
import { byId, recordsIn } from './state';

const admit = ({ add }, parent) =>
  add('signIns', {
    parent,
    accessToken: randomUUID(),
    refreshToken: randomUUID(),
  });

function holderOf({ signIns, now }, kind, token, life) {
  const signIn = signIns.find(each => each[kind] === token && !each.ended);
  if (!signIn || now() >= after(signIn.createdAt, life))
    throw new Problem('signed_out');
  return signIn.parent;
}

export const authenticate = (state, token) =>
  holderOf(state, 'accessToken', token, ACCESS_TOKEN_LIFE_MS);

export function endSignIns({ signIns }, concerned) {
  for (const signIn of signIns.filter(concerned)) signIn.ended = true;
}

const accountOf = ({ parents }, identifier) =>
  parents.find(
    ({ phone, email, emailConfirmed }) =>
      phone === identifier || (emailConfirmed && email === identifier),
  );

function signUp(state, input) {
  const fields = signUpFaults(input, state.today());
  const [fault] = Object.values(fields);
  if (fault) throw new Problem(fault, { fields });
  if (accountOf(state, input.parent.phone))
    throw Problem.at('parent.phone', 'phone_taken');
  const { addParent, addChild } = recordsIn(state);
  const parent = addParent(byId(state.branches, input.branchId), {
    ...input.parent,
    language: state.language,
  });
  for (const child of input.children) addChild(parent, child);
  return admit(state, parent);
}

function withPassword(state, { identifier, password }) {
  const parent = accountOf(state, identifier);
  if (parent?.password !== password) throw new Problem('wrong_credentials');
  return admit(state, parent);
}

function requestResetCode(state, { identifier }) {
  const parent = accountOf(state, identifier);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  if (parent) parent.reset = { code, until: after(state.now(), CODE_LIFE_MS) };
  return { resendAfter: CODE_RESEND_MS / 1000 };
}

function completeReset(state, { identifier, code, password }) {
  const parent = accountOf(state, identifier);
  if (parent?.reset?.code !== code || state.now() >= parent.reset.until)
    throw Problem.at('code', 'wrong_code');
  endSignIns(state, each => each.parent === parent);
  return admit(state, Object.assign(parent, { password, reset: undefined }));
}

export const accountRoutes = [
  [serverApi.health, () => ({ status: 'ok' })],
  [serverApi.capabilities, () => ({ sms: true, email: true, cards: true })],
  [familiesApi.signUp, signUp],
  [authApi.signIn, withPassword],
  [authApi.requestResetCode, requestResetCode],
  [authApi.completeReset, completeReset],
  [
    authApi.refresh,
    (state, { refreshToken }) =>
      admit(
        state,
        holderOf(state, 'refreshToken', refreshToken, SIGN_IN_IDLE_MS),
      ),
  ],
  [
    authApi.signOut,
    (state, { refreshToken }) =>
      endSignIns(state, each => each.refreshToken === refreshToken),
  ],
  [securityApi.account, ({ caller }) => caller],
  [
    securityApi.setLanguage,
    ({ caller }, input) => Object.assign(caller, input),
  ],
];
