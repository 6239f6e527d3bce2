import { DAY, MINUTE } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const { anyone } = academy;
const branch = await academy.addBranch();

/** A fresh account claims the address and asks to confirm it. */
async function claim(email, phoneConfirmed = false) {
  const account = await academy.addParent(branch, {
    email,
    phoneConfirmed,
    emailConfirmed: false,
  });
  const { body } = await account.post('/me/channels/email/code');
  return { ...account, refusal: body.code };
}

async function askForCode(identifier, deviceKeys = []) {
  await academy.advance(MINUTE);
  return (await anyone.post('/auth/code', { identifier, deviceKeys })).body
    .code;
}

test('fresh accounts cannot flood a mailbox, nor keep its owner from confirming it', async () => {
  const email = 'flooded@example.com';
  for (let accounts = 0; accounts < 15; accounts++) await claim(email);
  expect((await claim(email)).refusal).toBe('too_many_codes');
  expect(await academy.sentTo(email)).toHaveLength(5);

  const owner = await claim(email, true);
  const { body } = await owner.post('/me/channels/email/confirm', {
    code: await academy.codeFor(email),
  });
  expect(body.emailConfirmed).toBe(true);
});

test('tags and dots do not make a mailbox another', async () => {
  for (const email of [
    'sora@gmail.com',
    's.ora@gmail.com',
    'sora+1@gmail.com',
    'so.ra+2@gmail.com',
    'sora@googlemail.com',
  ])
    expect((await claim(email)).refusal).toBeUndefined();
  expect((await claim('sor.a+3@gmail.com')).refusal).toBe('too_many_codes');
  await academy.advance(DAY);
  expect((await claim('sor.a+3@gmail.com')).refusal).toBeUndefined();
});

test("claims to a confirmed e-mail leave its owner's codes alone, and are answered like any other", async () => {
  const { email } = await academy.addParent(branch);
  for (let accounts = 0; accounts < 12; accounts++)
    expect((await claim(email, true)).refusal).toBe(
      (await claim('unused@example.com', true)).refusal,
    );
  expect(await academy.sentTo(email)).toHaveLength(2);
  await askForCode(email);
  const code = await academy.codeFor(email);
  expect(
    (await anyone.post('/auth/code/verify', { identifier: email, code }))
      .status,
  ).toBe(200);
});

test("a number gets ten texts a day, the last of them kept for its owner's phone and for an alert", async () => {
  const parent = await academy.addParent(branch, { emailConfirmed: false });
  const { phone, password } = parent;
  const { deviceKey } = (
    await anyone.post('/auth/login', { identifier: phone, password })
  ).body;
  const texts = async () => (await academy.sentTo(phone)).length;

  for (const sent of [1, 2, 3, 4, 5, 6, 7])
    expect([await askForCode(phone), await texts()]).toEqual([undefined, sent]);
  expect(await askForCode(phone)).toBe('too_many_codes');
  for (const sent of [8, 9])
    expect([await askForCode(phone, [deviceKey]), await texts()]).toEqual([
      undefined,
      sent,
    ]);
  expect(await askForCode(phone, [deviceKey])).toBe('too_many_codes');

  for (let changes = 0; changes < 3; changes++)
    await parent.put('/me/password', { currentPassword: password, password });
  expect((await academy.sentTo(phone)).slice(9)).toEqual([
    expect.stringContaining('Your password was changed'),
  ]);
});
