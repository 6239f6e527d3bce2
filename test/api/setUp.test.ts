import { inviteAdmin, setUp } from '@hoopbell/backend/operator/inviting';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openAcademy } from '../support/academy';

let academy;
beforeEach(async () => {
  academy = await openAcademy();
});
afterEach(() => academy.close());

const MIRA = {
  branch: 'Daechi',
  name: 'Mira',
  phone: '010-0003-0001',
  email: 'mira@example.com',
};
const run = (name, command, options) =>
  command.parse(
    Object.entries({ ...MIRA, ...options }).flatMap(([option, value]) => [
      `--${option}`,
      value,
    ]),
  )({ ...academy.context, command: name });
const setUpWith = (options = {}) =>
  run('set-up', setUp, { district: 'Gangnam-gu', ...options });
const invite = options => run('invite-admin', inviteAdmin, options);
const staff = () =>
  academy.sql`select phone, email, duty from parents left join staff on parent_id = id order by phone`;
const setPassword = async email =>
  academy.anyone.post('/auth/reset/verify', {
    identifier: email,
    code: await academy.codeFor(email),
    password: 'full court press',
  });

test('repeating set-up resends the code, and never adds a second branch', async () => {
  await setUpWith();
  await expect(setUpWith({ branch: 'daechi' })).resolves.toMatch('is ready');
  for (const other of [{ branch: 'Daechee' }, { district: 'Mapo-gu' }])
    await expect(setUpWith(other)).rejects.toThrow(
      'already has Daechi (Gangnam-gu)',
    );
  expect(await academy.sql`select name from branches`).toEqual([
    { name: 'Daechi' },
  ]);
});

test.each([
  { phone: '010-0003-0010' },
  { email: 'mria@example.com' },
  { phone: '010-0003-0010', email: 'mria@example.com' },
])('repeating set-up corrects %o, and leaves one owner', async mistakes => {
  await setUpWith(mistakes);
  await setUpWith();
  const { phone, email } = MIRA;
  expect(await staff()).toEqual([{ phone, email, duty: 'owner' }]);
  if (mistakes.email)
    expect((await setPassword(mistakes.email)).status).toBeGreaterThan(399);
  expect((await setPassword(email)).status).toBeLessThan(300);
});

test('once the owner has her password, set-up leaves her account to her', async () => {
  await setUpWith();
  await setPassword(MIRA.email);
  await expect(setUpWith({ phone: '010-0003-0010' })).rejects.toThrow(
    'under My page',
  );
  expect(await staff()).toMatchObject([{ phone: MIRA.phone }]);
});

test("inviting again corrects a manager's number, but not to someone else's", async () => {
  await setUpWith();
  const email = 'jun@example.com';
  await invite({ email, phone: '010-0003-0020' });
  await invite({ email, phone: '010-0003-0002' });
  await expect(invite({ email })).rejects.toThrow('already has an account');
  await expect(invite({ phone: '010-0003-0003' })).rejects.toThrow(
    `already uses ${MIRA.email}`,
  );
  expect(await staff()).toEqual([
    { phone: MIRA.phone, email: MIRA.email, duty: 'owner' },
    { phone: '010-0003-0002', email, duty: 'manager' },
  ]);
});
