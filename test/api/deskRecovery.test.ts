import { MINUTE } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { tablesHolding } from '../support/erasure';
import {
  addGuardian,
  childNames,
  noticeTitles,
  unusedNumber,
} from '../support/guardians';
import { clientFor } from '../support/http';
import { sharedAcademy } from '../support/sharedAcademy';
import { newChild, newParent } from '../support/signUp';
import { addStaffedBranch } from '../support/staff';

const academy = await sharedAcademy();

const reason = 'Showed her ID';
const UNCONFIRMED = { phoneConfirmed: false, emailConfirmed: false };

const reset = ({ phone }, code) =>
  academy.anyone.post('/auth/reset/verify', {
    identifier: phone,
    code,
    password: 'full court press',
  });

async function signUp(branch, phone, rest = {}) {
  const answer = await academy.anyone.post('/auth/signup', {
    parent: { ...newParent, phone, email: null },
    children: [{ ...newChild, name: 'Hers' }],
    branchId: branch.id,
    ...rest,
  });
  return { ...answer, ...clientFor(academy.url, answer.body.accessToken) };
}

async function openDesk() {
  const world = await addStaffedBranch(academy);
  const { at, manager } = world;
  return {
    ...world,
    give: ({ id }, by = manager) =>
      by.post(`${at}/recoveries`, { parentId: id, reason }),
    free: ({ phone }) => manager.post(`${at}/freed-numbers`, { phone, reason }),
    correct: ({ id }, phone, shown = {}) =>
      manager.put(`${at}/accounts/${id}/phone`, { phone, reason, ...shown }),
    find: async q =>
      (await manager.get(`${at}/accounts?q=${encodeURIComponent(q)}`)).body,
  };
}

/** An account at another branch that holds a number unconfirmed. */
async function addStranger({ enrolled = false } = {}) {
  const elsewhere = await academy.addBranch({ name: 'Mapo' });
  const stranger = await academy.addParent(elsewhere, {
    name: 'Stranger',
    ...UNCONFIRMED,
  });
  const child = await academy.addChild(stranger, { name: 'Theirs' });
  if (enrolled)
    await academy.addEnrollment(child, await academy.addClass(elsewhere));
  return Object.assign(stranger, { child });
}

test("a desk's code sets the password once, signs out her phones, and every guardian is told", async () => {
  const { parent, manager, give, log } = await openDesk();
  const grandmother = await addGuardian(academy, parent, 'view');
  const { code, url } = (await give(parent)).body;
  expect(url).toBe(`/app/desk-code#code=${code}`);
  for (const told of [parent, grandmother])
    expect((await noticeTitles(told))[0]).toBe(
      'Parent of Minjun was given a code to reset the password',
    );

  // Neither her own "Send code" nor a stranger's may void it.
  await academy.anyone.post('/auth/reset', { identifier: parent.phone });
  const asSignIn = await academy.anyone.post('/auth/code/verify', {
    identifier: parent.phone,
    code,
  });
  expect(asSignIn.status).toBe(401);
  expect((await reset(grandmother, code)).status).toBe(401);
  expect((await reset(parent, code)).body.parent.id).toBe(parent.id);
  expect((await reset(parent, code)).status).toBe(401);
  expect((await parent.get('/me')).status).toBe(401);
  expect((await grandmother.get('/me')).status).toBe(200);
  expect(await log('topic=accounts')).toMatchObject([
    { actorId: manager.id, parentId: parent.id, reason },
  ]);
});

test('it lasts an hour and five guesses, and a new one starts afresh', async () => {
  const { parent, coach, manager, give } = await openDesk();
  for (let round = 0; round < 2; round++) {
    const { code } = (await give(parent)).body;
    for (let tries = 0; tries < 5; tries++)
      await reset(parent, code === '111111' ? '222222' : '111111');
    expect((await reset(parent, code)).status).toBe(401);
  }
  const [hers, his] = [
    (await give(parent)).body,
    (await give(coach, manager)).body,
  ];
  await academy.advance(59 * MINUTE);
  expect((await reset(parent, hers.code)).status).toBe(200);
  await academy.advance(2 * MINUTE);
  expect((await reset(coach, his.code)).status).toBe(401);
});

test("it is only for the branch's own people, and opens no duty that the manager could not give", async () => {
  const { branch, academyClass, parent, attendant, manager, owner, give } =
    await openDesk();
  const statusFor = async (account, by?) => (await give(account, by)).status;
  const colleague = await academy.addAdmin(branch);
  const movedAway = await addStranger({ enrolled: true });
  await academy.addEnrollment(movedAway.child, academyClass, {
    status: 'ended',
    lastDay: '2027-01-02',
  });
  await movedAway.put('/me/branch', { branchId: branch.id });

  expect(await statusFor(attendant)).toBe(201);
  expect(await statusFor(await academy.addParent(branch))).toBe(201);
  expect(await statusFor(await addStranger())).toBe(404);
  expect(await statusFor(movedAway)).toBe(404);
  for (const account of [colleague, owner, manager])
    expect(await statusFor(account)).toBe(403);
  expect(await statusFor(colleague, owner)).toBe(201);
  expect(await statusFor(owner, owner)).toBe(403);

  await academy.insert('staff', {
    parentId: parent.id,
    branchId: (await academy.addBranch()).id,
    duty: 'attendant',
  });
  expect(await statusFor(parent)).toBe(403);
});

test('a code is void once its account is promoted, or its giver removed', async () => {
  const { at, parent, coach, manager, owner, give } = await openDesk();
  const [hers, his] = [(await give(parent)).body, (await give(coach)).body];
  await owner.put(`${at}/staff/${coach.id}`, { duty: 'manager' });
  expect((await reset(coach, his.code)).status).toBe(401);
  await owner.delete(`${at}/staff/${manager.id}`);
  expect((await reset(parent, hers.code)).status).toBe(401);
});

test("the desk finds its own people, and learns of another branch's number only what it can do", async () => {
  const { parent, manager, find } = await openDesk();
  for (const q of ['minjun', `+82 ${parent.phone.slice(1)}`])
    expect((await find(q)).items).toMatchObject([
      { id: parent.id, childNames: ['Minjun'], inReach: true, freeable: false },
    ]);
  expect((await find(manager.phone)).items).toMatchObject([
    { duty: 'manager', inReach: false },
  ]);

  const holders = {
    unused: { phone: unusedNumber() },
    freeable: await addStranger(),
    elsewhere: await addStranger({ enrolled: true }),
    confirmed: await academy.addParent(await academy.addBranch()),
  };
  for (const [state, { phone }] of Object.entries(holders))
    expect(await find(phone)).toEqual({
      items: [],
      otherNumber: { phone, state },
    });
  expect(await find('Stranger')).toEqual({ items: [], otherNumber: null });
});

test('a freed number takes nothing along, and its former holder stays signed in and is asked for another', async () => {
  const { at, branch, academyClass, manager, free } = await openDesk();
  const [stranger, another] = [await addStranger(), await addStranger()];
  await another.put('/me/branch', { branchId: branch.id });
  await manager.put(`${at}/bars/${another.id}`);
  expect((await signUp(branch, another.phone)).body.code).toBe('phone_taken');
  for (const holder of [stranger, another])
    expect((await free(holder)).status).toBe(204);

  const rightful = await signUp(branch, another.phone);
  expect(await childNames(rightful)).toEqual(['Hers']);
  expect((await rightful.get(`${at}/messages`)).status).toBe(200);
  await rightful.post('/me/deletion', { password: newParent.password });
  expect(await tablesHolding(academy, another.phone)).toEqual([]);

  expect(await childNames(stranger)).toEqual(['Theirs']);
  expect(await noticeTitles(stranger)).toEqual([
    'Enter your right mobile number',
  ]);
  const { body } = await academy.anyone.post('/auth/refresh', {
    refreshToken: stranger.refreshToken,
  });
  expect(body.parent.phone).toBe('');
  const enroll = () =>
    stranger.post('/enrollments', {
      childId: stranger.child.id,
      classId: academyClass.id,
      startMonth: '2027-01',
    });
  expect((await enroll()).body.code).toBe('number_needed');
  await stranger.patch('/me', {
    phone: unusedNumber(),
    password: stranger.password,
  });
  expect((await enroll()).status).toBe(201);
});

test("the former holder of a freed number is named only in its own branch's log", async () => {
  const { free, log } = await openDesk();
  const stranger = await addStranger();
  await free(stranger);
  const before = { phone: stranger.phone };
  expect(await log('topic=accounts')).toMatchObject([
    { before, parentId: null, subject: '', reason: expect.any(String) },
  ]);
  const { currentBranchId: id } = (await stranger.get('/me')).body;
  const theirs = await academy.addAdmin({ id });
  expect((await theirs.get(`/branches/${id}/audit`)).body.items).toMatchObject([
    { before, parentId: stranger.id, reason: null },
  ]);
});

test('an account with enrollments or a duty keeps its number until its own branch corrects it', async () => {
  const { branch, parent, coach, free, correct, log } = await openDesk();
  const stranger = await addStranger({ enrolled: true });
  const right = unusedNumber();
  expect((await free(parent)).body.code).toBe('number_confirmed');
  expect((await correct(parent, right)).body.code).toBe('number_confirmed');
  await academy.sql`update parents set phone_confirmed = false where id in (${parent.id}, ${coach.id})`;

  for (const holder of [stranger, parent, coach])
    expect((await free(holder)).body.code).toBe('number_in_use');
  expect((await correct(stranger, right)).status).toBe(404);
  expect((await correct(parent, coach.phone)).body.fields).toHaveProperty(
    'phone',
  );
  expect(
    (await correct(parent, right, { shownPhone: coach.phone })).body.code,
  ).toBe('number_replaced');
  expect((await correct(parent, right)).status).toBe(204);

  const { body } = await academy.anyone.post('/auth/login', {
    identifier: right,
    password: parent.password,
  });
  expect(body.parent.id).toBe(parent.id);
  expect(await childNames(await signUp(branch, parent.phone))).toEqual([
    'Hers',
  ]);
  expect(await log('topic=accounts')).toMatchObject([
    { before: { phone: parent.phone }, after: { phone: right } },
  ]);
});

test('with SMS, its owner proves a number by code, and it is confirmed for her', async () => {
  const branch = await academy.addBranch();
  async function claim({ phone }, typed?) {
    await academy.anyone.post('/auth/number-claim', { phone });
    const code = typed ?? (await academy.codeFor(phone));
    return (
      await academy.anyone.post('/auth/number-claim/verify', { phone, code })
    ).body;
  }
  const [stranger, confirmed] = [
    await addStranger(),
    await academy.addParent(branch),
  ];
  expect((await claim(confirmed, '000000')).code).toBe('wrong_confirmation');
  expect(await academy.sentTo(confirmed.phone)).toEqual([]);
  expect((await claim(await addStranger({ enrolled: true }))).code).toBe(
    'number_in_use',
  );

  const proof = await claim(stranger);
  const confirms = async phone =>
    (await signUp(branch, phone, proof)).body.parent.phoneConfirmed;
  expect(await confirms(unusedNumber())).toBe(false);
  expect(await confirms(stranger.phone)).toBe(true);
  expect(await childNames(stranger)).toEqual(['Theirs']);
});
