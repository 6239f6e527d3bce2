import { type Expression, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import type { Given } from '../../db/hotRead';
import { idsOf } from '../../db/ids';
import { notify, payersOf } from '../../notices/notify';
import { lockBooksOf } from '../enrollment/locking';
import { announceInvoices, billedFacts } from './announce';
import { owed } from './balances';
import { feeBilled, feeOnFirst } from './classFees';
import { settleWithdrawn } from './closing';
import { priceMonths } from './pricing';
import { storeInvoices } from './storeInvoices';

// A month in which the child was present stays owed after the seat has gone,
// even if the coach makes or corrects the mark only then.

/** `sessions s` is in that month. It is a range of days, so that the index applies. */
export const heldIn = (month: Expression<unknown>) => sql<boolean>`
  s.date >= to_date(${month}, 'YYYY-MM') and s.date < (to_date(${month}, 'YYYY-MM') + interval '1 month')::date`;

/** The enrollment `e` brought the child to class that month. A makeup there is paid for elsewhere. */
const presentIn = (month: Expression<unknown>) => sql<boolean>`exists (
  select from sessions s
  where s.class_id = e.class_id and s.status <> 'cancelled' and ${heldIn(month)}
    and s.date between e.first_day and coalesce(e.last_day, 'infinity')
    and (select status from attendance where session_id = s.id and child_id = e.child_id) = 'present' offset 0)`;

/** Each `month` from the first that the enrollment `e` is billed for to the last in which it has a session. */
const monthsOnRoster = sql`(
  select to_char(first, 'YYYY-MM')::year_month as month from generate_series(to_date(e.start_month, 'YYYY-MM')::timestamp,
    least(e.last_day, (select max(date) from sessions where class_id = e.class_id)), '1 month') first)`;

/** The child came in the month of the invoice `i`: under its enrollment `e`, or an earlier one that is billed nothing for it. */
export const cameThatMonth = sql<boolean>`(${presentIn(sql.ref('i.month'))} or exists (
  select from enrollments earlier join invoices withdrawn on withdrawn.enrollment_id = earlier.id
  where earlier.child_id = e.child_id and earlier.class_id = e.class_id
    and withdrawn.month = i.month and withdrawn.status = 'void' and not withdrawn.attended
    and (select ${presentIn(sql.ref('i.month'))} from enrollments e where e.id = earlier.id)))`;

/**
 * The months that an enrollment attended and nobody is billed for: its invoice was withdrawn
 * for want of a mark, or it had none yet. One that was written off or refunded is left alone.
 */
export const priceAttendedMonths = async (db: Db, enrollmentId: string) =>
  (
    await priceMonths(
      db,
      sql`select e.id, came.month, coalesce(${feeBilled}, ${feeOnFirst(sql.ref('came.month'))})
      from enrollments e cross join lateral ${monthsOnRoster} came
      left join invoices i on i.enrollment_id = e.id and i.month = came.month
      where e.id = ${enrollmentId} and case
        when i.id is not null and (i.status = 'void' and not i.attended) is not true then false
        when not ${presentIn(sql.ref('came.month'))} then false
        else i.id is not null or not exists (
          select from enrollments same join invoices billed on billed.enrollment_id = same.id
          where same.child_id = e.child_id and same.class_id = e.class_id and billed.month = came.month
            and (billed.status <> 'void' or billed.attended is not false)) end`,
    )
  ).filter(month => month.amount > 0);

/** The closed enrollments, with the children's other closed ones in those classes that share a month with them. */
async function withNeighbours(trx: Db, enrollmentIds: string[]) {
  const { rows } = await sql<{ id: string }>`
    select distinct same.id, same.created_at from enrollments e join enrollments same using (child_id, class_id)
    where e.id = any(${enrollmentIds}) and same.status in ('cancelled', 'ended') and (same.id = e.id
      or same.start_month <= to_char(e.last_day, 'YYYY-MM') and e.start_month <= to_char(same.last_day, 'YYYY-MM'))
    order by same.created_at`.execute(trx);
  return rows.map(row => row.id);
}

/** Brings the invoices of closed, locked enrollments into line with the roster, and gives those that changed. */
export async function billByAttendance(
  context: Context,
  trx: Db,
  closedIds: string[],
) {
  const now = context.clock.now();
  await lockBooksOf(trx, closedIds);
  const enrollmentIds = await withNeighbours(trx, closedIds);
  const { rows } = await sql<{ id: string }>`
    update invoices i set status = 'void', attended = false from enrollments e
    where e.id = i.enrollment_id and e.id = any(${enrollmentIds})
      and ${owed} and i.attended and not ${presentIn(sql.ref('i.month'))}
    returning i.id`.execute(trx);
  await settleWithdrawn(context, trx, idsOf(rows));

  const billed = [];
  // One at a time, since two enrollments of a child may have attended the same month.
  for (const id of enrollmentIds)
    billed.push(
      ...(await storeInvoices(trx, await priceAttendedMonths(trx, id), now)),
    );
  if (billed.length > 0)
    await sql`update invoices set attended = true where id = any(${billed})`.execute(
      trx,
    );
  return { billed, withdrawn: rows.map(row => row.id) };
}

const listedAt = (
  sessionId: Given,
) => sql`sessions s join enrollments e on e.class_id = s.class_id
  where s.id = ${sessionId} and s.date between e.first_day and coalesce(e.last_day, 'infinity')`;

/**
 * Locks the seats whose debt a mark at the sessions can change, and selects their `status`.
 * Run it before locking the sessions, so that a mark and a cancellation take turns.
 */
export const unpaidSeatsAt = (sessionIds: Expression<string[]>) => sql`
  select status from enrollments where id = any(array(
    select seat.id from unnest(${sessionIds}) marked (id), lateral (
      select e.id from ${listedAt(sql.ref('marked.id'))} and e.status in ('pending', 'cancelled') offset 0) seat))
  order by id for no key update`;

/** Call once a session's marks are stored. Tells each family whose debt they have changed. */
export async function followMarks(
  context: Context,
  trx: Db,
  sessionId: string,
) {
  // A deleted account was shown its debt once and for all, and nobody is left to tell of a new one.
  const { rows: left } = await sql<{ id: string }>`
    select e.id from ${listedAt(sessionId)} and e.status = 'cancelled' and (
      select p.deleted_at is null from children ch
      join family_contacts p on p.id = ch.family_id where ch.id = e.child_id)`.execute(
    trx,
  );
  if (left.length === 0) return;
  const { billed, withdrawn } = await billByAttendance(
    context,
    trx,
    idsOf(left),
  );
  if (billed.length + withdrawn.length === 0) return;
  const changed = await billedFacts(trx)
    .select('i.status')
    .where('i.id', 'in', [...billed, ...withdrawn])
    .execute();
  await announceInvoices(
    context,
    trx,
    'paid_by_credit',
    changed.filter(each => each.status === 'paid').map(each => each.invoiceId),
  );
  await notify(
    context,
    trx,
    changed
      .filter(each => each.status !== 'paid')
      .map(({ familyId, ...data }) => ({
        to: payersOf(familyId),
        kind: billed.includes(data.invoiceId)
          ? 'attended_month_owed'
          : 'invoice_withdrawn',
        data,
      })),
  );
}
