import { DAY, MINUTE } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const { anyone } = academy;
const branch = await academy.addBranch();

async function codeFor(identifier, path = '/auth/code') {
  expect((await anyone.post(path, { identifier })).status).toBe(200);
  return academy.codeFor(identifier);
}
const verify = async (identifier, code) =>
  (await anyone.post('/auth/code/verify', { identifier, code })).status;
const otherThan = code => (code === '111111' ? '222222' : '111111');

test('a code is stored hashed, works once and for one purpose', async () => {
  const { id, phone } = await academy.addParent(branch);
  const code = await codeFor(phone);
  expect(
    (await academy.sql`select hash from codes where parent_id = ${id}`)[0].hash,
  ).toMatch(/^[\w-]{43}$/);
  expect(
    (
      await anyone.post('/auth/reset/verify', {
        identifier: phone,
        code,
        password: 'a fresh long phrase',
      })
    ).status,
  ).toBe(401);
  expect(
    (await Promise.all([verify(phone, code), verify(phone, code)])).sort(),
  ).toEqual([200, 401]);
});

test('a code lasts ten minutes', async () => {
  const { email } = await academy.addParent(branch);
  const code = await codeFor(email);
  await academy.advance(10 * MINUTE);
  expect(await verify(email, code)).toBe(401);
});

test('a resend waits a minute and voids the last code', async () => {
  const { phone } = await academy.addParent(branch);
  const first = await codeFor(phone);
  expect((await anyone.post('/auth/code', { identifier: phone })).status).toBe(
    429,
  );
  await academy.advance(MINUTE);
  const second = await codeFor(phone);
  expect(await verify(phone, first)).toBe(401);
  expect(await verify(phone, `${second.slice(0, 3)} ${second.slice(3)}`)).toBe(
    200,
  );
});

test('a code takes five tries, and an account ten wrong codes a day', async () => {
  const { phone } = await academy.addParent(branch);
  const first = await codeFor(phone);
  for (let tries = 0; tries < 5; tries++) await verify(phone, otherThan(first));
  expect(await verify(phone, first)).toBe(401);

  await academy.advance(MINUTE);
  const second = await codeFor(phone);
  const statuses = await Promise.all(
    Array.from({ length: 50 }, () => verify(phone, otherThan(second))),
  );
  expect(statuses.filter(status => status === 401)).toHaveLength(5);
  expect(await verify(phone, second)).toBe(429);

  await academy.advance(DAY);
  expect(await verify(phone, await codeFor(phone))).toBe(200);
});

test('nothing goes to an unconfirmed channel, and the answer does not tell', async () => {
  const parent = await academy.addParent(branch, {
    phoneConfirmed: false,
    emailConfirmed: false,
  });
  const known = await anyone.post('/auth/code', { identifier: parent.phone });
  expect(
    (await anyone.post('/auth/code', { identifier: '010-0000-0000' })).body,
  ).toEqual(known.body);
  expect([
    ...(await academy.sentTo(parent.phone)),
    ...(await academy.sentTo(parent.email)),
  ]).toEqual([]);

  await parent.post('/me/channels/email/code');
  const confirmed = await parent.post('/me/channels/email/confirm', {
    code: await academy.codeFor(parent.email),
  });
  expect(confirmed.body).toMatchObject({
    emailConfirmed: true,
    phoneConfirmed: false,
  });

  await academy.advance(MINUTE);
  await anyone.post('/auth/code', { identifier: parent.phone });
  expect(await verify(parent.phone, await academy.codeFor(parent.email))).toBe(
    200,
  );
});

test('a code sent to an e-mail dies when the account gives that e-mail up', async () => {
  const parent = await academy.addParent(branch);
  const code = await codeFor(parent.email);
  await academy.sql`update parents set email = 'moved@example.com' where id = ${parent.id}`;
  expect(await verify(parent.phone, code)).toBe(401);
});

test('a reset refuses weak passwords for free, signs out other devices and tells the owner', async () => {
  const parent = await academy.addParent(branch);
  const code = await codeFor(parent.email, '/auth/reset');
  const reset = password =>
    anyone.post('/auth/reset/verify', {
      identifier: parent.email,
      code,
      password,
    });
  for (const weak of ['short', 'Password1', '1q2w3e4r', 'x'.repeat(129)]) {
    expect((await reset(weak)).body.fields).toHaveProperty('password');
  }
  expect((await reset('농구 좋아하는 가족'.normalize('NFD'))).status).toBe(200);

  expect((await parent.get('/me')).status).toBe(401);
  expect(
    (
      await anyone.post('/auth/login', {
        identifier: parent.phone,
        password: parent.password,
      })
    ).status,
  ).toBe(401);
  expect(
    (
      await anyone.post('/auth/login', {
        identifier: parent.phone,
        password: '농구 좋아하는 가족',
      })
    ).status,
  ).toBe(200);
  for (const to of [parent.phone, parent.email])
    expect((await academy.sentTo(to)).at(-1)).toContain(
      'Your password was changed',
    );
});
