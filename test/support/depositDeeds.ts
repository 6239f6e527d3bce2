import { balanceOf, totalOf } from '@hoopbell/domain';
import { expect } from 'vitest';
import { bankDeskOf, statementOf } from './deposits';

/**
 * The simulation's monthly visit to the bank. Some families transfer all that they owe, one invoice or
 * an odd sum; the desk uploads a file that also holds every earlier deposit, chooses the odd ones and books.
 * Each sum that this adds to the books is noted in `bank`.
 */
export function statementDays(academy, families, bank, draw) {
  const sent = [];
  const { coach, branch } = families[0];

  return async day => {
    const earlier = sent.length;
    for (const family of families.filter(each => !each.deleted)) {
      const pays = draw(
        { all: 0.1, oldest: 0.05, odd: 0.02 },
        'deposit',
        family.card,
        day,
      );
      const open = pays ? (await family.books()).open : [];
      const amount = {
        all: balanceOf(open),
        oldest: open[0]?.balance,
        odd: 177_770,
      }[pays];
      if (amount)
        sent.push({
          family,
          amount,
          day,
          sender: family.child.name + family.parent.phone.slice(-4),
        });
    }
    const desk = bankDeskOf(coach, branch);
    const statement = await desk.match(
      statementOf(
        ...sent.map(
          each => `${each.day} 23:00:00,${each.sender},${each.amount}`,
        ),
      ),
    );
    const fresh = { id: statement.id, rows: statement.rows.slice(earlier) };
    for (const [at, { result, sender }] of fresh.rows.entries())
      if (result === 'choose')
        await desk.decide(fresh, sender, 'chosen', {
          familyId: sent[earlier + at].family.parent.id,
        });
    expect((await desk.book(statement)).status).toBe(200);

    for (const [at, row] of (await desk.reread(statement)).rows.entries()) {
      if (at >= earlier) expect(row.result).toBe('booked');
      if (row.bookedBy !== 'this_statement') continue;
      const { family, amount } = sent[at];
      const parts = await academy.sql`
        select p.id, p.amount, i.month from payments p join invoices i on i.id = p.invoice_id
          join enrollments e on e.id = i.enrollment_id join children ch on ch.id = e.child_id
        where ${row.paymentId} in (p.id, p.part_of) and ch.family_id = ${family.parent.id}`;
      expect(totalOf(parts)).toBe(amount);
      bank.push({ id: row.paymentId, parts, family, records: 'payments' });
    }
  };
}

/** The desk ends an enrollment today, for the refund that it was quoted. */
export async function leaveEarly(family) {
  const path = `/enrollments/${family.enrollment.id}`;
  const { amount } = (await family.coach.get(`${path}/refund-quote`)).body;
  const { status } = (await family.coach.get(path)).body;
  return family.coach.post(`${path}/cancel`, {
    shown: { status, refundDue: amount },
  });
}
