import { expect, test } from 'vitest';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const branch = await academy.addBranch();

test('a change leaves alone what it does not name', async () => {
  const parent = await academy.addParent(branch);
  const before = (await parent.get('/me')).body;
  await parent.patch('/me', { name: 'Lee Sora' });
  await parent.patch('/me', { birthDate: '860401' });
  expect((await parent.patch('/me', {})).body).toEqual({
    ...before,
    name: 'Lee Sora',
    birthDate: '1986-04-01',
  });

  expect((await parent.patch('/me', { email: '' })).body.code).toBe(
    'password_needed',
  );
  expect(
    (await parent.patch('/me', { email: '', password: parent.password })).body,
  ).toMatchObject({ email: null, phoneConfirmed: true });
});

test('an edit that is under age does not speak of creating an account', async () => {
  const parent = await academy.addParent(branch);
  const { status, body } = await parent.patch('/me', { birthDate: '20100101' });
  expect(status).toBe(422);
  expect(body.fields.birthDate).not.toContain('create');
});

test('a corrected number gets its code at once, and a screen that shows the old one is refused', async () => {
  const parent = await academy.addParent(branch, { phoneConfirmed: false });
  const ask = async address =>
    (await parent.post('/me/channels/sms/code', { address })).body.code;
  const confirm = async sentTo =>
    (
      await parent.post('/me/channels/sms/confirm', {
        code: await academy.codeFor(sentTo),
      })
    ).body;
  await ask(parent.phone);
  expect(await ask(parent.phone)).toBe('code_just_sent');
  await academy.runJobs();

  const phone = '010-0005-0001';
  await parent.patch('/me', { phone, password: parent.password });
  expect(await ask(parent.phone)).toBe('contact_replaced');
  expect(await ask(phone)).toBeUndefined();
  expect((await confirm(parent.phone)).code).toBe('wrong_confirmation');
  expect(await confirm(phone)).toMatchObject({ phone, phoneConfirmed: true });
});
