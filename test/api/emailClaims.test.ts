import { hashPassword } from '@hoopbell/backend/services/auth/passwords';
import { expect, test } from 'vitest';
import { clientFor } from '../support/http';
import { sharedAcademy } from '../support/sharedAcademy';
import { newChild, newParent } from '../support/signUp';

const academy = await sharedAcademy();
const { anyone } = academy;
const branch = await academy.addBranch();
let serial = 1000;

async function signUp(email, password) {
  await academy.advance(1000);
  const { body } = await anyone.post('/auth/signup', {
    parent: { ...newParent, phone: `010-0006-${serial++}`, email, password },
    children: [newChild],
    branchId: branch.id,
  });
  return {
    ...body.parent,
    password,
    ...clientFor(academy.url, body.accessToken),
  };
}

async function confirm(account, channel) {
  await account.post(`/me/channels/${channel}/code`);
  const code = await academy.codeFor(
    channel === 'sms' ? account.phone : account.email,
  );
  await account.post(`/me/channels/${channel}/confirm`, { code });
  return account;
}

/** The account that an answer signed in to, or its refusal. */
const outcome = ({ body }) => body.parent?.id ?? body.code;
const login = async (identifier, password) =>
  outcome(await anyone.post('/auth/login', { identifier, password }));
const reset = async (identifier, sentTo, password) =>
  outcome(
    await anyone.post('/auth/reset/verify', {
      identifier,
      code: await academy.codeFor(sentTo),
      password,
    }),
  );

test('the right password signs in by an unconfirmed e-mail, however many others claim it', async () => {
  const email = 'sora@example.com';
  for (let index = 0; index < 12; index++)
    await signUp(email, `an earlier claim ${index}`);
  const sora = await confirm(await signUp(email, 'her own phrase'), 'sms');
  const later = await signUp('typo@example.com', 'a later claim');
  await later.patch('/me', { email, password: later.password });

  expect(await login(email, sora.password)).toBe(sora.id);
  expect(await login(email, later.password)).toBe(later.id);
  expect(await login(email, 'none of theirs')).toBe('wrong_credentials');

  await sora.put('/me/password', {
    currentPassword: sora.password,
    password: 'her second phrase',
  });
  expect(await login(email, 'her second phrase')).toBe(sora.id);
  await anyone.post('/auth/reset', { identifier: email });
  await reset(email, sora.phone, 'her third phrase');
  expect(await login(email, 'her third phrase')).toBe(sora.id);
});

test('passwords stored with salts of their own still tell claimants apart', async () => {
  const email = 'family@example.com';
  for (const password of ['the mother chose this', 'the father chose this']) {
    const { id } = await academy.addParent(branch, {
      email,
      emailConfirmed: false,
      passwordHash: await hashPassword(password),
    });
    expect(await login(email, password)).toBe(id);
  }
});

test("a reset by an unconfirmed e-mail reaches each claimant's confirmed number, and opens only that account", async () => {
  const email = 'mina@example.com';
  const rival = await confirm(await signUp(email, 'an earlier claim'), 'sms');
  const mina = await confirm(await signUp(email, 'her own phrase'), 'sms');
  await anyone.post('/auth/reset', { identifier: email });
  expect(await academy.sentTo(email)).toEqual([]);
  expect(await reset(email, rival.phone, 'a phrase of his')).toBe(rival.id);
  expect(await reset(email, mina.phone, 'a phrase of hers')).toBe(mina.id);
});

test('whoever confirmed an e-mail comes first, and alone gets its codes', async () => {
  const email = 'juno@example.com';
  const rival = await confirm(await signUp(email, 'the same phrase'), 'sms');
  const juno = await confirm(await signUp(email, 'the same phrase'), 'email');
  expect(await login(email, 'the same phrase')).toBe(juno.id);
  await anyone.post('/auth/reset', { identifier: email });
  expect(await academy.sentTo(rival.phone)).toHaveLength(1);
  expect(await reset(email, email, 'a fresh long phrase')).toBe(juno.id);
});

test("a claim to someone's e-mail buys no extra guesses at their password", async () => {
  const owner = await academy.addParent(branch, { emailConfirmed: false });
  const rival = await signUp(owner.email, 'my guess at hers');
  for (let tries = 0; tries < 5; tries++) {
    expect(await login(owner.email, rival.password)).toBe(rival.id);
    expect(await login(owner.phone, 'a guess')).toBe('wrong_credentials');
  }
  expect(await login(owner.email, owner.password)).toBe('throttled');
});
