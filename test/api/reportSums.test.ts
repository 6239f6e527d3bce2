import { shiftMonth } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { TODAY } from '../support/academy';
import { reportsOf } from '../support/reports';
import { sharedAcademy } from '../support/sharedAcademy';

// The expected figures are added up here from the seed's bare records, with none of the server's SQL.

const academy = await sharedAcademy({ seed: true });
const all = table => academy.db.selectFrom(table).selectAll().execute();
const sum = (rows, key) => rows.reduce((total, row) => total + row[key], 0);
const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));
const MONEY = ['billed', 'collected', 'refunded', 'owed'];
const moneyIn = rows =>
  Object.fromEntries(MONEY.map(key => [key, sum(rows, key)]));

const branches = await all('branches');
const songdo = branches.find(branch => branch.name === 'Songdo');
const owner = await academy.addAdmin(songdo, { duty: 'owner' });
const classes = byId(await all('classes'));
const seededSeats = byId(await all('enrollments'));

/** In the seed an invoice is wholly paid or wholly unpaid. Each deed below then says what it should change. */
const books = (await all('invoices')).map(
  ({ id, enrollmentId, month, amount, status, paymentId }) => ({
    ...{ id, enrollmentId, month, paymentId },
    branchId: classes[seededSeats[enrollmentId].classId].branchId,
    billed: amount,
    collected: status === 'paid' ? amount : 0,
    refunded: 0,
    owed: status === 'paid' ? 0 : amount,
  }),
);

/** Paid-up families at Songdo with one seat, so that no sibling takes a share of their money. */
const seats = await academy.sql`
  select (array_agg(e.id))[1] as id from enrollments e join children ch on ch.id = e.child_id
  join classes c on c.id = e.class_id join invoices i on i.enrollment_id = e.id and i.month = '2027-01'
  where c.branch_id = ${songdo.id} group by ch.family_id
  having count(*) = 1 and bool_and(i.status = 'paid' and e.end_month is null and c.monthly_fee = 160000)`;
const invoiceOf = (at, month) =>
  books.find(
    each => each.enrollmentId === seats[at].id && each.month === month,
  );

async function post(path, body) {
  const answer = await owner.post(path, body);
  if (answer.status >= 300)
    throw new Error(`${path}: ${JSON.stringify(answer.body)}`);
}
const reason = 'Agreed';

const partRefunded = invoiceOf(0, '2026-12');
await post(`/payments/${partRefunded.paymentId}/refunds`, {
  amount: 40_000,
  reason,
});
Object.assign(partRefunded, { collected: 120_000, refunded: 40_000 });

const partPaid = invoiceOf(1, '2027-01');
await post(`/invoices/${partPaid.id}/adjustments`, { amount: 30_000, reason });
await post(`/invoices/${partPaid.id}/manual-payment`, {
  amount: 10_001,
  method: 'cash',
});
Object.assign(partPaid, { billed: 190_000, collected: 170_001, owed: 19_999 });

// ₩25,000 off a paid December becomes credit, which pays part of what is then added to January.
const [lowered, raised] = [invoiceOf(2, '2026-12'), invoiceOf(2, '2027-01')];
await post(`/invoices/${lowered.id}/adjustments`, { amount: -25_000, reason });
await post(`/invoices/${raised.id}/adjustments`, { amount: 35_000, reason });
Object.assign(lowered, { billed: 135_000, collected: 135_000 });
Object.assign(raised, { billed: 195_000, collected: 185_000, owed: 10_000 });

// Credit that no invoice has used yet is in no figure.
await post(`/invoices/${invoiceOf(3, '2027-01').id}/manual-payment`, {
  amount: 50_000,
  method: 'cash',
});

// A paid month of leave costs nothing, and its money becomes credit.
await academy.sql`delete from attendance where child_id = ${seededSeats[seats[4].id].childId}`;
await post(`/enrollments/${seats[4].id}/leaves`, {
  firstMonth: '2027-01',
  lastMonth: '2027-02',
});
Object.assign(invoiceOf(4, '2027-01'), { billed: 0, collected: 0 });

const [enrollments, attendance, waitlist] = await Promise.all(
  ['enrollments', 'attendance', 'waitlist'].map(all),
);
const sessions = byId(await all('sessions'));

function expected(month, inScope) {
  const scoped = enrollments.filter(seat => inScope(classes[seat.classId]));
  const childrenIn = each =>
    new Set(
      scoped
        .filter(
          seat => seat.startMonth <= each && each <= (seat.endMonth ?? each),
        )
        .map(seat => seat.childId),
    );
  const [before, during, after] = [-1, 0, 1].map(by =>
    childrenIn(shiftMonth(month, by)),
  );
  // Those who stay until the end of this month have not left yet.
  const left =
    month === '2027-01' ? 0 : [...during].filter(id => !after.has(id)).length;
  return {
    month,
    ...moneyIn(books.filter(each => each.month === month && inScope(each))),
    children: during.size - left,
    joined: [...during].filter(id => !before.has(id)).length,
    left,
  };
}

function expectedMarks(month, inScope) {
  const marks = attendance.filter(({ sessionId }) => {
    const { date, classId, status } = sessions[sessionId];
    return (
      date.startsWith(month) &&
      date <= TODAY &&
      status !== 'cancelled' &&
      inScope(classes[classId])
    );
  });
  const count = mark => marks.filter(each => each.status === mark).length;
  return {
    present: count('present'),
    absent: count('absent'),
    excused: count('excused'),
  };
}

test.each([
  ...branches.map(branch => [branch.name, branch, 'branch']),
  ['the academy', songdo, 'all'],
])(
  'the figures of %s are those added up from its records',
  async (_name, branch, of) => {
    const inScope = record => of === 'all' || record.branchId === branch.id;
    const report = await reportsOf(owner, branch).report(`of=${of}`);

    expect(report.months.every(month => month.billed > 0)).toBe(true);
    expect(report.months).toEqual(
      Array.from({ length: 12 }, (_, at) =>
        expected(shiftMonth('2026-02', at), inScope),
      ),
    );
    expect(report).toMatchObject({
      ...expected('2027-01', inScope),
      ...expectedMarks('2027-01', inScope),
      monthBefore: expectedMarks('2026-12', inScope),
      capacity: sum(Object.values(classes).filter(inScope), 'capacity'),
    });
    for (const row of report.branches)
      expect(row).toMatchObject(
        expected('2027-01', record => record.branchId === row.id),
      );
    for (const row of report.classes)
      expect(row).toMatchObject({
        seats: enrollments.filter(
          seat =>
            seat.classId === row.id &&
            ['pending', 'active'].includes(seat.status),
        ).length,
        waiting: waitlist.filter(place => place.classId === row.id).length,
        ...expectedMarks('2027-01', each => each.id === row.id),
      });
  },
);

test('every month agrees with Payment status to the won', async () => {
  for (const figures of (await reportsOf(owner, songdo).report()).months) {
    const { body } = await owner.get(
      `/branches/${songdo.id}/payment-status?month=${figures.month}`,
    );
    expect(figures).toMatchObject(moneyIn(body.classes));
  }
});

test.each(['month=2026-08', 'month=2026-12', 'month=2027-01&of=all'])(
  'each list adds up to its figure for %s',
  async query => {
    const { report, rows } = reportsOf(owner, songdo);
    const figures = await report(query);
    for (const list of MONEY)
      expect(sum(await rows(list, query), list), list).toBe(figures[list]);
    for (const list of [
      'children',
      'joined',
      'left',
      'seats',
      'waiting',
      'calls',
    ])
      expect(await rows(list, query), list).toHaveLength(figures[list]);
    const marks = await rows('attendance', query);
    expect(figures).toMatchObject({
      present: sum(marks, 'present'),
      absent: sum(marks, 'absent'),
      excused: sum(marks, 'excused'),
    });
  },
);
