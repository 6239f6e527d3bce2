import { read } from '@e965/xlsx';
import { REPORT_LISTS } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { NOW } from '../support/academy';
import { addSampleBranch, csvOf } from '../support/imports';
import { reportsOf } from '../support/reports';
import { sharedAcademy } from '../support/sharedAcademy';
import { rowsIn } from '../support/sheets';
import { addWaiter, familyInTerm } from '../support/term';

const academy = await sharedAcademy();

async function openBranch(name = 'Gangnam') {
  const branch = await academy.addBranch({ name });
  const manager = await academy.addAdmin(branch);
  const tigers = await academy.addClass(branch);
  async function enroll(childName, seat = {}) {
    const parent = await academy.addParent(branch);
    const child = await academy.addChild(parent, { name: childName });
    const enrollment = await academy.addEnrollment(child, tigers, {
      startMonth: '2026-11',
      ...seat,
    });
    const bill = month =>
      academy.insert('invoices', {
        enrollmentId: enrollment.id,
        month,
        amount: 160_000,
        createdAt: NOW,
      });
    return { ...child, parent, enrollment, bill };
  }
  return { branch, manager, tigers, enroll, ...reportsOf(manager, branch) };
}

const heads = ({ children, joined, left }) => [children, joined, left];

test("an empty branch's report is twelve months of nothing", async () => {
  const branch = await academy.addBranch();
  const { report, rows } = reportsOf(await academy.addAdmin(branch), branch);
  const figures = await report();
  expect(figures).toMatchObject({
    month: '2027-01',
    billed: 0,
    collected: 0,
    owed: 0,
    children: 0,
    capacity: 0,
    calls: 0,
    classes: [],
  });
  expect(figures.months).toHaveLength(12);
  expect(figures.months[0].month).toBe('2026-02');
  for (const list of REPORT_LISTS) expect(await rows(list)).toEqual([]);
});

test('a second class, a gap within a month and a seat never taken up are no joining or leaving', async () => {
  const { branch, enroll, report, names } = await openBranch();
  const bears = await academy.addClass(branch, { title: 'Bears', weekday: 6 });
  const ended = { status: 'ended', endMonth: '2026-11', lastDay: '2026-11-30' };
  await academy.addEnrollment(await enroll('Twice'), bears);
  await academy.addEnrollment(await enroll('Gap', ended), bears, {
    startMonth: '2026-12',
    firstDay: '2026-12-20',
  });
  await academy.addEnrollment(await enroll('Back', ended), bears);
  await enroll('Lapsed', {
    startMonth: '2027-01',
    status: 'cancelled',
    lastDay: '2027-01-08',
  });
  await enroll('Gone', { status: 'ended', lastDay: '2027-01-14' });
  await enroll('Going', { endMonth: '2027-01', lastDay: '2027-01-31' });
  await enroll('Coming', { startMonth: '2027-02' });

  expect((await report()).months.slice(-3).map(heads)).toEqual([
    [4, 5, 1],
    [4, 0, 0],
    [4, 1, 1],
  ]);
  expect(await names('children')).toEqual(['Back', 'Gap', 'Going', 'Twice']);
  expect(await names('joined')).toEqual(['Back']);
  expect(await names('left')).toEqual(['Gone']);
});

test('imported children count as children, but not as having joined', async () => {
  const { branch, manager, saturday, take } = await addSampleBranch(academy);
  const parent = await academy.addParent(branch);
  await academy.addEnrollment(await academy.addChild(parent), saturday);
  await take(
    csvOf(
      '김서준,2016-05-14,남,4,이지영,010-0008-0001,수요반',
      '박지호,2016-06-14,남,4,박성민,010-0008-0002,수요반',
    ),
  );
  const [seat] = await academy.sql`
    select e.id, first_day from enrollments e join children ch on ch.id = child_id where name = '박지호'`;
  const moved = await manager.post(`/enrollments/${seat.id}/move`, {
    classId: saturday.id,
    firstDay: seat.firstDay,
  });
  expect(moved.body).toHaveProperty('enrollment');

  const { report, names } = reportsOf(manager, branch);
  expect(heads(await report())).toEqual([3, 1, 0]);
  expect(await names('joined')).toEqual(['Minjun']);
  expect(heads(await report('month=2027-02'))).toEqual([3, 0, 0]);
});

test('a child who changes class is not about to leave', async () => {
  const family = await familyInTerm(academy);
  expect((await family.move('2027-02-01')).body.enrollment).toBeDefined();
  const { report } = reportsOf(family.coach, family.branch);
  expect(await report('month=2027-02')).toMatchObject({
    children: 1,
    joined: 0,
    left: 0,
    calls: 0,
  });
});

test('each reason for a call holds just as long as it is true', async () => {
  const { manager, tigers, enroll, report, rows, names } = await openBranch();
  const days = ['2026-12-24', '2026-12-31', '2027-01-07', '2027-01-14'];
  async function mark(child, ...marks) {
    for (const [at, to] of marks.entries()) {
      const { id } = await academy.sessionOf(tigers, days[at]);
      await manager.patch(`/sessions/${id}/roster`, {
        changes: [{ childId: child.id, status: { from: null, to } }],
      });
    }
  }
  const both = await enroll('Zoe', {
    endMonth: '2027-02',
    lastDay: '2027-02-28',
  });
  await mark(both, 'present', 'absent', 'absent', 'absent');
  await mark(
    await enroll('Came back'),
    'absent',
    'absent',
    'absent',
    'present',
  );
  await mark(await enroll('Told us'), 'absent', 'excused', 'absent', 'absent');
  await enroll('Much later', { endMonth: '2027-03', lastDay: '2027-03-31' });
  const early = await enroll('Billed ahead');
  for (const month of ['2027-01', '2027-02']) await early.bill(month);
  const debtor = await enroll('Debtor');
  const december = await debtor.bill('2026-12');
  await debtor.bill('2027-01');

  expect(await rows('calls')).toMatchObject([
    {
      name: 'Zoe',
      absentRunning: true,
      leavesOn: '2027-02-28',
      unpaidMonths: 0,
    },
    {
      name: 'Debtor',
      absentRunning: false,
      unpaidMonths: 2,
      owed: 320_000,
      phone: debtor.parent.phone,
    },
  ]);
  expect((await report()).calls).toBe(2);
  await manager.post(`/invoices/${december.id}/manual-payment`, {
    method: 'cash',
  });
  expect(await names('calls')).toEqual(['Zoe']);
});

test('"all" is only the branches that the caller manages', async () => {
  const [own, second, coached] = [
    await openBranch('A'),
    await openBranch('B'),
    await openBranch('C'),
  ];
  for (const each of [own, second, coached])
    await each.enroll(each.branch.name);
  await academy.insert('staff', {
    parentId: own.manager.id,
    branchId: second.branch.id,
    duty: 'manager',
  });
  await academy.insert('staff', {
    parentId: own.manager.id,
    branchId: coached.branch.id,
    duty: 'coach',
  });

  expect(await own.names('children')).toEqual(['A']);
  expect(await own.names('children', 'of=all')).toEqual(['A', 'B']);
  expect(
    await own.names('seats', `of=all&classId=${coached.tigers.id}`),
  ).toEqual([]);
});

test("a deleted account's money stays in the figures, and its names and number in no list or search", async () => {
  const { parent, coach, branch } = await familyInTerm(academy, {
    autopay: false,
  });
  await academy.setClock('2027-01-29T10:00:00+09:00');
  await Promise.all([parent.signIn(), coach.signIn()]);
  expect(
    (await parent.post('/me/deletion', { password: parent.password })).status,
  ).toBeLessThan(300);

  const { report, rows, find } = reportsOf(coach, branch);
  expect(await report()).toMatchObject({ collected: 160_000, left: 1 });
  for (const list of ['collected', 'left'])
    expect(await rows(list)).toMatchObject([
      { name: '', guardianName: null, phone: null, familyId: null },
    ]);
  expect(await find(parent.phone)).toEqual([]);
});

test('an export keeps text as text and money as numbers, and is logged', async () => {
  const { manager, branch, enroll, file } = await openBranch();
  const child = await enroll('=1+1');
  await child.bill('2027-01');

  const list = await file('list=owed');
  expect(rowsIn(list)[1]).toEqual([
    'Gangnam',
    '=1+1',
    'Tigers · Thu 16:00',
    'Lee Jiyoung',
    child.parent.phone,
    160_000,
    0,
    0,
    160_000,
  ]);
  const { B2 } = read(list.base64, { cellNF: true }).Sheets.Unpaid;
  expect([B2.t, B2.z, B2.f]).toEqual(['s', '@', undefined]);

  const whole = await file();
  expect(read(whole.base64).SheetNames).toEqual([
    'By month',
    'By branch',
    'By class',
    'Worth a call',
  ]);
  expect(rowsIn(whole).at(-1)).toEqual([
    'January 2027',
    1,
    0,
    0,
    160_000,
    0,
    0,
    160_000,
  ]);
  const { items } = (await manager.get(`/branches/${branch.id}/audit`)).body;
  expect(
    items.filter(entry => entry.action === 'report.exported'),
  ).toHaveLength(2);
});

test("the search finds present, former and waiting children, by any guardian's number however it is typed", async () => {
  const { branch, enroll, find } = await openBranch();
  const pupil = await enroll('김민준');
  await pupil.bill('2027-01');
  await enroll('김민서', { status: 'ended', lastDay: '2026-12-31' });
  const father = await academy.addParent(branch, {
    name: '김도현',
    phone: '010-0007-7781',
  });
  await academy.insert('guardians', {
    familyId: pupil.familyId,
    parentId: father.id,
    access: 'view',
    createdAt: NOW,
  });
  const full = await academy.addClass(branch, { weekday: 6, capacity: 1 });
  await academy.addEnrollment(pupil, full);
  await addWaiter(academy, full, '김민재');

  expect((await find('ㄱㅁ')).map(child => child.tie)).toEqual([
    'seated',
    'former',
    'waiting',
  ]);
  for (const typed of ['7781', '01000077781', '010 0007 7781', '도현'])
    expect(await find(typed)).toMatchObject([
      { name: '김민준', owed: 160_000, contact: { phone: father.phone } },
    ]);
  expect(await (await openBranch()).find('7781')).toEqual([]);
});
