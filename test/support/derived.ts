import { deepStrictEqual } from 'node:assert';

/** Holds each column that is kept only for speed to the records that it is derived from. */
export async function expectDerivedColumns(academy) {
  const drifted = await academy.sql`
    select 'deposits.booked' as name, id from deposits d where booked <> (amount <= (
      select coalesce(sum(p.amount), 0) from deposit_payments link
      join payments p on link.payment_id in (p.id, p.part_of) where link.deposit_id = d.id and p.status = 'succeeded'))
    union all
    select 'statements.deposits', id from statements s where (first_day, last_day, deposits) is distinct from (
      select (min(day), max(day), count(*)::int) from statement_rows join deposits d on d.id = deposit_id where statement_id = s.id)
    union all
    select 'enrollments.cohort', e.id from enrollments e join children ch on ch.id = e.child_id
    where cohort is distinct from grade - school_year`;
  deepStrictEqual(drifted, []);
}
