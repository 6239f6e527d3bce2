import { commands } from '@hoopbell/backend/operator/commands';
import { DAY } from '@hoopbell/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openAcademy } from '../support/academy';
import { clientFor, socketFor } from '../support/http';

let academy, branch;
beforeAll(async () => {
  academy = await openAcademy();
  branch = await academy.addBranch();
});
afterAll(() => academy.close());

async function operator(line, ports = {}) {
  const [command, ...args] = line.split(' ');
  const run = commands.get(command).parse(args);
  return run({ ...academy.context, ...ports, command });
}

const invite = (phone, email, ports?) =>
  operator(
    `invite-admin --branch gangnam --name Mira --phone ${phone} --email ${email} --language en`,
    ports,
  );
const attach = (parent, rest) =>
  operator(
    `attach-email --account ${parent.phone} --reason Visited --email ${rest}`,
  );
const setPassword = async (identifier, email = identifier) =>
  academy.anyone.post('/auth/reset/verify', {
    identifier,
    code: await academy.codeFor(email),
    password: 'full court press',
  });
const inboxOf = async account =>
  (await account.get('/notices')).body.items.map(notice => notice.title);

test.each([
  [
    'add-branch --name GANGNAM --district x',
    'A branch is already named "GANGNAM".',
  ],
  ['add-branch --name Songdo', '--district: This is required.'],
  ['add-branch --name --district x', '--name needs a value.'],
  ['add-branch --district x --name', '--name needs a value.'],
  ['add-branch --name New Town', '"Town" belongs to no option'],
  ['list --all', 'This command has no option --all.'],
  ['revoke-admin --account 12', '--account: Enter a mobile number'],
  [
    'revoke-admin --account 01000000000',
    'No account signs in with 010-0000-0000.',
  ],
  [
    'grant-admin --account a@example.com --branch Mars',
    'No branch is named "Mars"',
  ],
])('%s is refused', (line, sentence) =>
  expect(operator(line)).rejects.toThrow(sentence),
);

test('a role is granted, moved and revoked at once, announced and recorded', async () => {
  const parent = await academy.addParent(branch);
  const desk = async () =>
    (await parent.get(`/branches/${branch.id}/sessions`)).status;
  await expect(invite(parent.phone, 'other@example.com')).rejects.toThrow(
    'grant-admin',
  );

  await operator(`grant-admin --account ${parent.email} --branch Gangnam`);
  expect(await desk()).toBe(200);
  await operator('add-branch --name 분당 --district 분당구');
  await operator(`grant-admin --account ${parent.phone} --branch 분당`);
  expect(await desk()).toBe(200);
  await operator(`revoke-admin --account ${parent.phone} --branch Gangnam`);
  expect(await desk()).toBe(403);
  expect(await operator('list')).toContain(`분당 (분당구)\n  ${parent.phone}`);

  const socket = await socketFor(academy.url, parent.accessToken);
  await operator(`revoke-admin --account ${parent.phone}`);
  await socket.closed;
  expect((await parent.get('/me')).body.role).toBe('parent');
  expect(await inboxOf(parent)).toEqual([
    'You are no longer an administrator',
    'You are no longer on the staff of Gangnam branch',
    'You are now an administrator of 분당',
    'You are now an administrator of Gangnam',
  ]);
  expect(await operator('history')).toMatch(
    new RegExp(`2027-01-21 15:.*revoke-admin  ${parent.phone}  분당$`),
  );
});

test('the first owner is named here, and needs no terminal after that', async () => {
  const owner = await academy.addParent(branch);
  await operator(`grant-owner --account ${owner.phone}`);
  const { body: mapo } = await owner.post('/branches', {
    name: 'Mapo',
    district: 'Mapo-gu',
  });
  const invitation = await owner.post(
    `/branches/${mapo.id}/staff-invitations`,
    {
      phone: '010-0003-0009',
      duty: 'manager',
    },
  );
  expect(invitation.body.code).toBeTypeOf('string');
  expect(invitation.status).toBeLessThan(300);

  await expect(
    operator(`revoke-admin --account ${owner.phone} --branch Mapo`),
  ).rejects.toThrow('leave out --branch');
  await operator(`revoke-admin --account ${owner.phone}`);
  expect((await owner.get('/me')).body).toMatchObject({
    role: 'parent',
    workplaces: [],
  });
  expect(
    await academy.sql`select from invitations where branch_id = ${mapo.id}`,
  ).toEqual([]);
});

test('an invitation to the wrong address is taken back by inviting again', async () => {
  await invite('010-0003-0001', 'typo@example.com');
  const identifier = 'typo@example.com';
  await academy.anyone.post('/auth/code', { identifier });
  const { body } = await academy.anyone.post('/auth/code/verify', {
    identifier,
    code: await academy.codeFor(identifier),
  });
  const stranger = clientFor(academy.url, body.accessToken);
  expect((await stranger.get('/me')).status).toBe(200);

  await invite('010-0003-0001', 'Mira@Example.com');
  expect((await stranger.get('/me')).status).toBe(401);
  expect(await operator('list')).toContain(
    'mira@example.com  (no password yet)',
  );
  expect((await setPassword('mira@example.com')).body.parent).toMatchObject({
    role: 'admin',
    adminBranchId: branch.id,
  });
});

test('an invitation that cannot be mailed says so, and can be repeated', async () => {
  const person = ['010-0003-0002', 'late@example.com'];
  await expect(invite(...person, { mail: undefined })).rejects.toThrow(
    'set SMTP_URL',
  );
  expect(await operator('list')).not.toContain(person[0]);

  const mail = { send: () => Promise.reject(new Error('421 Try\nlater')) };
  await expect(invite(...person, { mail })).rejects.toThrow(
    'was not sent (421 Try later)',
  );
  await invite(...person);
  expect((await setPassword(...person)).status).toBe(200);
});

test('a parent with no confirmed channel gets back in through an attached e-mail', async () => {
  const other = await academy.addParent(branch);
  const parent = await academy.addParent(branch, {
    phoneConfirmed: false,
    emailConfirmed: false,
  });
  await expect(attach(parent, other.email)).rejects.toThrow(
    'Another account already uses',
  );
  await attach(parent, 'back@example.com');

  expect(await inboxOf(parent)).toEqual([
    'A recovery e-mail was added to your account',
  ]);
  expect(await operator('history')).toContain(
    `attach-email  ${parent.phone}  Visited`,
  );
  expect((await setPassword('back@example.com')).body.parent.id).toBe(
    parent.id,
  );
});

test('a confirmed channel is replaced only on purpose, and is warned', async () => {
  const parent = await academy.addParent(branch);
  await expect(attach(parent, 'new@example.com')).rejects.toThrow('--replace');
  expect(await academy.sentTo('new@example.com')).toEqual([]);

  await attach(parent, 'new@example.com --replace');
  for (const former of [parent.phone, parent.email]) {
    expect(await academy.sentTo(former)).toEqual([
      expect.stringMatching(
        /recovery e-mail was added.*call your branch now\.$/s,
      ),
    ]);
  }
});

test('an invitation gives the steps in the app, and lasts three days', async () => {
  await invite('010-0003-0003', 'soon@example.com');
  await invite('010-0003-0004', 'slow@example.com');
  expect(await academy.sentTo('soon@example.com')).toEqual([
    expect.stringMatching(
      /administrator of Gangnam.*"Forgot password\?".*"I already have a code"/s,
    ),
  ]);
  await academy.advance(2.9 * DAY);
  expect((await setPassword('soon@example.com')).status).toBe(200);
  await academy.advance(0.2 * DAY);
  expect((await setPassword('slow@example.com')).status).toBe(401);

  await academy.anyone.post('/auth/reset', { identifier: 'slow@example.com' });
  expect((await setPassword('slow@example.com')).status).toBe(200);
});
