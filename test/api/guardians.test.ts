import { CLOSE_SIGNED_OUT, shownDeletion } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { tablesHolding } from '../support/erasure';
import {
  addGuardian,
  CARE_NOTE,
  childNames,
  invite,
  noticeTitles,
  signUpThrough,
  unusedNumber,
} from '../support/guardians';
import { socketFor } from '../support/http';
import { mark, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { newChild } from '../support/signUp';
import { enrolledFamily, providerLine } from '../support/tuition';

const line = providerLine();
const academy = await sharedAcademy({ adjust: line.adjust });
const card = { cardToken: 'test_ok' };

async function household(name = 'Minjun') {
  const family = await enrolledFamily(academy, { name });
  const mother = family.parent;
  const pathOf = ({ id }) => `/families/${mother.id}/guardians/${id}`;
  return {
    ...family,
    mother,
    father: await addGuardian(academy, mother, 'full'),
    grandmother: await addGuardian(academy, mother, 'view'),
    pathOf,
    autopayBy: account =>
      account.post(`/enrollments/${family.enrollment.id}/autopay`, card),
  };
}

const deleteAccount = (account, quote?) =>
  account.post('/me/deletion', {
    password: account.password,
    shown: quote && shownDeletion(quote),
  });

test('two guardians paying at once make one charge, and both have its receipt', async () => {
  const { mother, father, invoice, charges } = await household();
  const answers = await Promise.all(
    [mother, father].map(each =>
      each.post(`/invoices/${invoice.id}/pay`, card),
    ),
  );
  expect(answers.map(each => each.status).sort()).toEqual([200, 409]);
  expect(await charges()).toEqual(['succeeded']);
  for (const guardian of [mother, father]) {
    const [payment] = (await guardian.get('/payments')).body.items;
    expect((await guardian.get(`/payments/${payment.id}`)).status).toBe(200);
  }
});

test("a guardian can stop the other's auto-pay, but neither sees nor uses the card", async () => {
  const { mother, father, autopayBy, subscription } = await household();
  const path = `/subscriptions/${(await autopayBy(father)).body.subscription.id}`;
  expect(await subscription()).toMatchObject({
    cardLabel: null,
    otherPayer: 'Kim Dongwook',
  });
  expect((await mother.put(`${path}/card`, card)).body.code).toBe(
    'not_your_card',
  );
  expect(
    (await mother.put(`${path}/fee-consent`, { monthlyFee: 160_000 })).body
      .code,
  ).toBe('not_your_card');
  expect((await mother.delete(path)).body.status).toBe('cancelled');
  expect(await noticeTitles(father)).toContain('Auto-pay has stopped');
});

test('a guardian who views follows attendance, and no answer tells her of money', async () => {
  const {
    grandmother,
    branch,
    coach,
    child,
    academyClass,
    record,
    enrollment,
  } = await household();
  await save(coach, await academy.sessionOf(academyClass, '2027-01-21'), [
    mark(child, 'present'),
  ]);
  await record('cash');
  await academy.insert('invoices', {
    enrollmentId: enrollment.id,
    month: '2027-02',
    amount: 160_000,
    createdAt: new Date(),
  });
  expect(await noticeTitles(grandmother)).toEqual(['Minjun: present']);
  expect((await grandmother.get('/me/schedule')).body.items).toMatchObject([
    { title: 'Tigers', startTime: '16:00' },
  ]);

  const lists =
    'home children enrollments invoices payments subscriptions autopay-offers makeups me/schedule me/families me/deletion';
  for (const path of [
    ...lists.split(' '),
    `branches/${branch.id}/classes`,
    `classes/${academyClass.id}/offer`,
  ])
    expect(
      JSON.stringify((await grandmother.get(`/${path}`)).body),
      path,
    ).not.toMatch(/160,?000|monthlyFee|pending|unpaid/);
  expect(
    (await grandmother.put(`/children/${child.id}`, { name: 'Jun' })).body.code,
  ).toBe('view_only');
});

test('a guardian who views checks the child in, and each is told in their own language', async () => {
  const { mother, grandmother, coach, academyClass } = await household();
  await mother.put('/me/language', { language: 'ko' });
  const { id } = await academy.sessionOf(academyClass, '2027-01-21');
  const { qrToken } = (
    await coach.put(`/sessions/${id}/method`, { method: 'qr' })
  ).body;
  expect((await grandmother.post('/check-ins', { qrToken })).body.result).toBe(
    'checked_in',
  );
  expect((await academy.sentTo(mother.id)).join()).toContain('Minjun: 출석');
});

test("a guardian is in the room of the children's branch until removed", async () => {
  const { mother, father, branch, pathOf } = await household();
  await father.put('/me/branch', { branchId: (await academy.addBranch()).id });
  const read = async () =>
    (await father.get(`/branches/${branch.id}/messages`)).status;
  expect(await read()).toBe(200);
  await mother.delete(pathOf(father));
  expect(await read()).toBe(403);
});

test('a new child joins the family that its guardian may edit, or founds one', async () => {
  const { mother, father, grandmother } = await household();
  expect((await father.post('/children', newChild)).body).toMatchObject({
    familyId: mother.id,
    parentId: mother.id,
  });
  expect(
    (await grandmother.post('/children', { ...newChild, familyId: mother.id }))
      .status,
  ).toBe(404);
  expect(
    (await grandmother.post('/children', { ...newChild, name: 'Sua' })).body
      .familyId,
  ).toBe(grandmother.id);
  expect(await childNames(mother)).toEqual(['Jiho', 'Minjun']);
});

test('removal holds at once, ends his invitations and auto-pay, and asks who may collect', async () => {
  const {
    mother,
    father,
    child,
    coach,
    pathOf,
    autopayBy,
    subscription,
    seat,
  } = await household();
  const { paymentId } = (await autopayBy(father)).body;
  await mother.put(`/children/${child.id}/care-note`, CARE_NOTE);
  const his = await invite(father, 'full', unusedNumber(), mother.id);
  const socket = await socketFor(academy.url, father.accessToken);

  expect((await mother.get(`${pathOf(father)}/removal`)).body).toEqual({
    autopay: [{ childName: 'Minjun', classTitle: 'Tigers' }],
    invitations: 1,
    successor: null,
  });
  expect(
    (await mother.delete(pathOf(father), { shownAutopays: 0 })).body.code,
  ).toBe('removal_changed');
  expect(
    (await mother.delete(pathOf(father), { shownAutopays: 1 })).status,
  ).toBe(204);

  expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
  expect(await childNames(father)).toEqual([]);
  expect((await father.get(`/payments/${paymentId}`)).status).toBe(404);
  expect(await noticeTitles(father)).toEqual([
    'You are no longer a guardian of a family',
  ]);
  expect((await signUpThrough(academy, his)).body.code).toBe(
    'invitation_unknown',
  );
  expect([(await subscription()).status, await seat()]).toEqual([
    'cancelled',
    'active',
  ]);
  expect((await noticeTitles(mother)).slice(0, 2)).toEqual([
    'Check who may collect Minjun',
    'Auto-pay has stopped',
  ]);
  expect(
    (await coach.get(`/children/${child.id}/care-note`)).body.needsCheck,
  ).toBe(true);
});

test('auto-pay does not begin on the card of someone removed while it was being charged', async () => {
  const { mother, father, pathOf, autopayBy, subscription, invoices } =
    await household();
  const held = line.holdCharges();
  const starting = autopayBy(father);
  await held.reached;
  await mother.delete(pathOf(father));
  held.release();
  await starting;
  expect(await invoices()).toEqual(['2027-01 paid 160000']);
  expect(await subscription()).toBeUndefined();
});

test('being left with view ends auto-pay and what was told of money', async () => {
  const { mother, father, pathOf, autopayBy, subscription, record } =
    await household();
  await record('cash');
  await autopayBy(father);
  await mother.put(pathOf(father), { access: 'view' });
  expect((await subscription()).status).toBe('cancelled');
  expect(await noticeTitles(father)).toEqual([
    'Your access to a family has changed',
  ]);
  expect((await father.get('/payments')).body.items).toEqual([]);
  expect(await childNames(father)).toEqual(['Minjun']);
});

test('only the branch removes the first guardian, and never the last', async () => {
  const {
    mother,
    father,
    grandmother,
    coach: manager,
    pathOf,
  } = await household();
  for (const refused of [
    father.delete(pathOf(mother)),
    father.put(pathOf(mother), { access: 'view' }),
  ])
    expect((await refused).body.code).toBe('first_guardian');
  expect((await mother.delete(`/me/families/${mother.id}`)).body.code).toBe(
    'first_cannot_leave',
  );
  expect((await grandmother.delete(`/me/families/${mother.id}`)).status).toBe(
    204,
  );

  expect((await manager.delete(pathOf(mother))).status).toBe(204);
  expect((await father.get('/children')).body.items).toMatchObject([
    { parentId: father.id },
  ]);
  expect((await manager.delete(pathOf(father))).body.code).toBe(
    'last_guardian',
  );
  await mother.post('/children', newChild);
  expect([await childNames(mother), await childNames(father)]).toEqual([
    ['Jiho'],
    ['Minjun'],
  ]);
});

test('of two guardians who remove each other at once, one stays', async () => {
  const { mother, father, pathOf } = await household();
  const aunt = await addGuardian(academy, mother, 'full');
  const answers = await Promise.all([
    father.delete(pathOf(aunt)),
    aunt.delete(pathOf(father)),
  ]);
  expect(answers.map(each => each.status).sort()).toEqual([204, 404]);
});

test('a bar on the guardian who asks, or on the first, stops an enrollment', async () => {
  const { mother, father, branch, coach, child } = await household();
  const { id: classId } = await academy.addClass(branch, { weekday: 6 });
  const enroll = async by =>
    (
      await by.post('/enrollments', {
        childId: child.id,
        classId,
        startMonth: '2027-01',
      })
    ).body.code;
  await coach.put(`/branches/${branch.id}/bars/${mother.id}`);
  expect(await enroll(father)).toBe('barred');
  await coach.delete(`/branches/${branch.id}/bars/${mother.id}`);
  await coach.put(`/branches/${branch.id}/bars/${father.id}`);
  expect([await enroll(father), await enroll(mother)]).toEqual([
    'barred',
    undefined,
  ]);
});

test('the mother deletes her account, and the child stays with the father', async () => {
  const { mother, father, grandmother, autopayBy } = await household();
  await mother.patch('/me', { name: 'Gone mother' });
  await autopayBy(mother);
  const quote = (await mother.get('/me/deletion')).body;
  expect(quote).toMatchObject({
    seats: [],
    autopay: true,
    kept: [{ childName: 'Minjun', guardianName: 'Kim Dongwook' }],
  });
  expect((await deleteAccount(mother, quote)).status).toBe(204);

  expect((await father.get('/enrollments')).body.items).toMatchObject([
    {
      childName: 'Minjun',
      status: 'active',
      autopay: false,
      parentId: father.id,
    },
  ]);
  expect((await father.get('/payments')).body.items).toHaveLength(1);
  expect((await noticeTitles(father)).slice(0, 2)).toEqual([
    'Check who may collect Minjun',
    'Auto-pay has stopped',
  ]);
  expect(await childNames(grandmother)).toEqual(['Minjun']);
  expect(await tablesHolding(academy, `gone mother|${mother.phone}`)).toEqual(
    [],
  );
});

test("one guardian's deletion leaves the other's auto-pay, and the last one's ends the family", async () => {
  const family = await household('Last child');
  const { mother, father, grandmother, child, autopayBy, subscription } =
    family;
  await autopayBy(mother);
  await mother.put(`/children/${child.id}/care-note`, {
    ...CARE_NOTE,
    allergies: 'Buckwheat',
  });
  const earlier = (await mother.get('/me/deletion')).body;
  await deleteAccount(father);
  expect((await subscription()).status).toBe('active');

  expect((await deleteAccount(mother, earlier)).body.code).toBe(
    'deletion_changed',
  );
  expect((await deleteAccount(mother)).status).toBe(204);
  expect((await grandmother.get('/me')).body.families).toEqual([]);
  expect(await tablesHolding(academy, 'buckwheat')).toEqual([]);
  await family.coach.post(`/invoices/${family.invoice.id}/refunds`, {
    reason: 'Left',
  });
  expect(await tablesHolding(academy, 'last child')).toEqual([]);
});
