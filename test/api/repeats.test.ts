import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const branch = await academy.addBranch();
const withKey = (key = randomUUID()) => ({ 'idempotency-key': key });
const wasReceived = async (key, call) =>
  (await academy.anyone.get(`/requests/${key}?call=${call}`)).body.received;

async function aboutToEnroll() {
  const parent = await academy.addParent(branch);
  const body = {
    childId: (await academy.addChild(parent)).id,
    classId: (await academy.addClass(branch)).id,
    startMonth: '2027-02',
  };
  return (headers, changes = {}) =>
    parent.post('/enrollments', { ...body, ...changes }, headers);
}

test('a repeated write gets its first answer, and the key is good for no other body or account', async () => {
  const [enroll, enrollAnother] = [
    await aboutToEnroll(),
    await aboutToEnroll(),
  ];
  const key = withKey('1');
  const first = await enroll(key);
  expect(await enroll(key)).toMatchObject({ status: 201, body: first.body });
  expect((await enroll(key, { startMonth: '2027-03' })).body.code).toBe(
    'key_reused',
  );
  const another = await enrollAnother(key);
  expect(another.body.enrollment.id).not.toBe(first.body.enrollment.id);
});

test('a caller can ask whether its write arrived, and copies sent together make one record', async () => {
  const enroll = await aboutToEnroll();
  const key = randomUUID();
  expect(await wasReceived(key, 'POST /enrollments')).toBe(false);
  const [first, ...copies] = await Promise.all(
    [1, 2, 3, 4].map(() => enroll(withKey(key))),
  );
  for (const copy of copies)
    expect(copy).toMatchObject({ status: 201, body: first.body });
  expect(await wasReceived(key, 'POST /enrollments')).toBe(true);
});

test('a kept answer cannot be read in the database', async () => {
  const parent = await academy.addParent(branch);
  const { body } = await parent.patch('/me', { name: 'Haneul' }, withKey());
  expect(body.name).toBe('Haneul');
  expect(
    await academy.sql`select position('Haneul' in answer) from requests where answer is not null`,
  ).toEqual([{ position: 0 }]);
});

test('a new password, a reset and both deletions can be repeated, although each ends what it needed', async () => {
  const parent = await academy.addParent(branch);
  const child = await academy.addChild(parent);
  async function twice(send, path, body?) {
    const key = withKey();
    const first = await send(path, body, key);
    expect(first.status, path).toBeLessThan(300);
    expect(await send(path, body, key)).toMatchObject({
      status: first.status,
      body: first.body,
    });
  }
  await twice(parent.delete, `/children/${child.id}`);
  await twice(parent.put, '/me/password', {
    currentPassword: parent.password,
    password: 'second-secret-phrase',
  });
  await academy.anyone.post('/auth/reset', { identifier: parent.phone });
  await twice(academy.anyone.post, '/auth/reset/verify', {
    identifier: parent.phone,
    code: await academy.codeFor(parent.phone),
    password: 'third-secret-phrase',
  });
  await parent.signIn();
  await twice(parent.post, '/me/deletion', { password: 'third-secret-phrase' });
  expect((await parent.get('/me')).status).toBe(401);
});

test('with no sign-in, a key short enough to guess keeps no answer', async () => {
  const { phone: identifier } = await academy.addParent(branch);
  await academy.anyone.post('/auth/code', { identifier });
  const body = { identifier, code: await academy.codeFor(identifier) };
  const verify = () =>
    academy.anyone.post('/auth/code/verify', body, withKey('1'));
  expect((await verify()).status).toBe(200);
  expect((await verify()).status).toBe(401);
});
