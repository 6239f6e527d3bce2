import { MINUTE, PAGE_SIZE } from '@hoopbell/domain';
import { audit } from '@hoopbell/backend/audit/audit';
import { forgetOldAuditEntries } from '@hoopbell/backend/audit/forget';
import { expect, test } from 'vitest';
import { familyAtDesk } from '../support/desk';
import { tablesHolding } from '../support/erasure';
import { addGuardian } from '../support/guardians';
import { classFields } from '../support/records';
import { sharedAcademy } from '../support/sharedAcademy';
import { addStaffedBranch } from '../support/staff';

const academy = await sharedAcademy();

const inWords = ({ actorName, title, subject, changes }) =>
  [
    `${actorName}: ${title}`,
    subject,
    ...changes.map(
      ({ label, before, after }) => `${label} ${before} → ${after}`,
    ),
  ].join(' | ');

test('it tells who changed what, with before and after, newest first', async () => {
  const { at, branch, academyClass, child, parent, coach, manager, log } =
    await addStaffedBranch(academy);
  const bears = await academy.addClass(branch, { title: 'Bears', weekday: 6 });
  const { body } = await parent.post('/enrollments', {
    childId: child.id,
    classId: bears.id,
    startMonth: '2027-02',
  });
  await manager.post(`/enrollments/${body.enrollment.id}/cancel`);
  const end = `/enrollments/${child.enrollment.id}/end-month`;
  await parent.put(end, { endMonth: '2027-02' });
  await manager.put(end, { endMonth: null });
  // A rehearsal and a refusal change nothing, so they leave no entry.
  await manager.get(`/classes/${academyClass.id}/retire-impact`);
  await coach.put(end, { endMonth: '2027-03' });
  await manager.put(
    `/classes/${academyClass.id}`,
    classFields({ monthlyFee: 170_000 }),
  );
  await manager.put(`${at}/staff/${coach.id}`, { duty: 'attendant' });

  expect((await log()).map(inWords)).toEqual([
    'Han Sangwoo: Duty changed | Kang Taeho | Duty Coach → Attendant',
    'Han Sangwoo: Class fee changed | Tigers | Monthly fee ₩160,000 → ₩170,000',
    'Han Sangwoo: Enrollment changed | Minjun · Tigers | Last month February 2027 → null',
    'Parent of Minjun: Enrollment changed | Minjun · Tigers | Last month null → February 2027',
    expect.stringContaining(
      'Han Sangwoo: Enrollment ended | Minjun · Bears | Status Pending → Cancelled',
    ),
    expect.stringContaining('Parent of Minjun: Enrolled | Minjun · Bears'),
  ]);
  const origins = (await log()).map(entry => Boolean(entry.origin));
  expect(origins).toEqual([true, true, true, false, true, false]);
});

test('every change to money at the desk is logged, and so is its export', async () => {
  const family = await familyAtDesk(academy);
  await family.report();
  await family.reject();
  const payment = await family.transfer();
  await family.undo('refunds', await family.refund(payment, 40_000));
  await family.undo('payments', payment);
  await family.csv();

  const { body } = await family.coach.get(
    `/branches/${family.branch.id}/audit?actorId=${family.coach.id}`,
  );
  expect(body.items.map(entry => entry.action).reverse()).toEqual([
    'transfer.rejected',
    'payment.recorded',
    'refund.recorded',
    'refund.undone',
    'payment.undone',
    'tuition.exported',
  ]);
  expect(inWords(body.items.at(-2))).toContain('Owed ₩160,000 → ₩0');
});

test("a family's page is one look however often it is fetched, and a new look later", async () => {
  const { at, parent, manager, owner, log } = await addStaffedBranch(academy);
  const open = account => account.get(`${at}/families/${parent.id}`);
  for (const reader of [manager, manager, owner]) await open(reader);
  await academy.advance(11 * MINUTE);
  await open(manager);
  expect((await log('topic=viewed')).map(entry => entry.actorId)).toEqual([
    manager.id,
    owner.id,
    manager.id,
  ]);
});

test("a new guardian is logged at each of the family's branches, and at no other", async () => {
  const [home, second, other] = [
    await addStaffedBranch(academy),
    await addStaffedBranch(academy),
    await addStaffedBranch(academy),
  ];
  await academy.addEnrollment(home.child, second.academyClass);
  await addGuardian(academy, home.parent, 'view');
  const actions = async ({ log }) => (await log()).map(entry => entry.action);
  for (const branch of [home, second])
    expect(await actions(branch)).toEqual([
      'guardian.added',
      'guardian.invited',
    ]);
  expect(await actions(other)).toEqual([]);
});

test('it is narrowed by topic, actor, name and day, a page at a time', async () => {
  const { at, child, coach, manager, log } = await addStaffedBranch(academy);
  const { context, db } = academy;
  const about = { enrollmentId: child.enrollment.id };
  await audit(
    context,
    db,
    Array(PAGE_SIZE).fill({
      ...about,
      action: 'payment.recorded',
      actorId: manager.id,
    }),
  );
  await academy.setClock('2027-01-22T00:00:00+09:00');
  await manager.signIn();
  await audit(context, db, {
    ...about,
    action: 'careNote.opened',
    actorId: coach.id,
  });

  const sizes = {
    'topic=viewed': 1,
    [`actorId=${coach.id}`]: 1,
    'q=TAEHO': 1,
    'q=minjun&topic=viewed': 1,
    'q=%25': 0,
    'lastDay=2027-01-21&topic=viewed': 0,
    'lastDay=2027-01-21': PAGE_SIZE,
  };
  for (const [query, size] of Object.entries(sizes))
    expect(await log(query), query).toHaveLength(size);
  const { body } = await manager.get(`${at}/audit`, undefined, {
    'accept-language': 'ko',
  });
  expect(body.items[0].title).toBe('돌봄 메모 열람');
  expect(await log(`cursor=${body.nextCursor}`)).toHaveLength(1);
});

test('an erased person stays in it by id alone', async () => {
  const {
    at,
    branch,
    coach,
    manager,
    parent: other,
    log,
  } = await addStaffedBranch(academy);
  const parent = await addGuardian(academy, other, 'full', {
    name: 'Vanishing Act',
    phone: '010-0006-4321',
    phoneConfirmed: false,
  });
  const reason = 'Vanishing Act came by';
  await manager.put(`${at}/accounts/${parent.id}/phone`, {
    phone: '010-0006-4322',
    reason,
  });
  await manager.post(`${at}/recoveries`, { parentId: parent.id, reason });
  const leaver = await academy.addAdmin(branch, { name: 'Vanishing Manager' });
  await leaver.delete(`${at}/staff/${coach.id}`);
  for (const account of [parent, leaver])
    await account.post('/me/deletion', { password: account.password });

  expect(await tablesHolding(academy, 'Vanishing|0006-432')).toEqual([]);
  expect(await log('topic=accounts')).toMatchObject(
    Array(2).fill({ parentId: parent.id, reason: null, changes: [] }),
  );
  expect(await log(`actorId=${leaver.id}`)).toMatchObject(
    Array(2).fill({ action: 'duty.removed', origin: null }),
  );
});

test('an invitation to a duty names its number, until whoever took it is erased', async () => {
  const { at, branch, manager, log } = await addStaffedBranch(academy);
  const phone = '010-0006-7654';
  const hired = await academy.addParent(branch, { phone });
  const invite = async () =>
    (await manager.post(`${at}/staff-invitations`, { phone, duty: 'coach' }))
      .body;
  await manager.delete(`/invitations/${(await invite()).id}`);
  await hired.post('/invitations/accept', { code: (await invite()).code });
  expect(await log('topic=staff')).toMatchObject([
    { action: 'duty.granted', parentId: hired.id, after: { phone } },
    { action: 'staff.invited', after: { phone } },
    { action: 'staff.uninvited', before: { phone } },
    { action: 'staff.invited', after: { phone } },
  ]);

  const { password } = hired;
  await hired.patch('/me', { phone: '010-0006-7655', password });
  await hired.post('/me/deletion', { password });
  expect(await tablesHolding(academy, '0006-765')).toEqual([]);
});

test('nobody edits an entry, and it goes after three years', async () => {
  const { at, branch, parent, manager } = await addStaffedBranch(academy);
  await manager.post(`${at}/recoveries`, {
    parentId: parent.id,
    reason: 'Known by sight',
  });
  const entry = academy.db
    .updateTable('auditEntries')
    .where('branchId', '=', branch.id);
  for (const edit of [
    { actorId: null },
    { reason: 'Showed her ID' },
    { after: '{"phone":"1"}' },
  ])
    await expect(entry.set(edit).execute()).rejects.toThrow('cannot be edited');

  async function keptOn(day) {
    await academy.setClock(`${day}T12:00:00+09:00`);
    await forgetOldAuditEntries(academy.context);
    return (
      await academy.sql`select id from audit_entries where branch_id = ${branch.id}`
    ).length;
  }
  expect([await keptOn('2030-01-21'), await keptOn('2030-01-22')]).toEqual([
    1, 0,
  ]);
});
