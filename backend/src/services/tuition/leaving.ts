import {
  type EnrollmentEntry,
  isSeated,
  lastDayOf,
  type Leaving,
  seoulInstant,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { paysForSeat, termOrigin } from '../../seats/terms';
import { lastRosterDay } from '../attendance/places';
import {
  billByAttendance,
  cameThatMonth,
  heldIn,
  priceAttendedMonths,
} from './attended';
import { balances, creditUsed, owed } from './balances';
import { markRefundsDue } from './refundsDue';

// What the end of an enrollment does to its money, worked out without changing anything.

export type Seat = Pick<
  EnrollmentEntry,
  'id' | 'childId' | 'classId' | 'status' | 'lastDay'
>;

/** The last day of classes of a child who leaves now. */
export async function lastDayOnLeaving(db: Db, seat: Seat, now: Date) {
  const today = await lastRosterDay(db, seat, now);
  return seat.lastDay && seat.lastDay < today ? seat.lastDay : today;
}

const hasPayment = sql`exists (select from payments where invoice_id = i.id and status = 'succeeded')`;

/** The family's credit paid for a seat from the waitlist, and its time to turn that down has not run out. */
const unansweredOffer = (
  lastDay: string,
) => sql`(e.offered and e.seat_held_until > ${seoulInstant(lastDay)}
  and not ${hasPayment})`;

/** An imported child attended already: these are the lessons of the month of `i` that the child of `e` had by then. */
export const lessonsBeforeImport = sql<number>`(
  select count(distinct lesson) from enrollments origin join classes taken on taken.id = origin.class_id,
    generate_series(date_trunc('month', origin.first_day::timestamp), origin.first_day - 1, '1 day') lesson
  where origin.child_id = e.child_id and (origin.id = ${termOrigin} or origin.class_id = e.class_id)
    and origin.imported and to_char(origin.first_day, 'YYYY-MM') = i.month
    and extract(dow from lesson) = taken.weekday
    and not exists (select from sessions where class_id = taken.id and date = lesson::date and status = 'cancelled' offset 0))`;

/** The class of `e` is retired, and the invoice `i` still pays for the one that the child moves to that month. */
const outlastsClass = sql`exists (
  select from enrollments newer where newer.id = e.moved_to and newer.status = 'active'
    and to_char(newer.first_day, 'YYYY-MM') = i.month
    and (select to_char(meets_until + 1, 'YYYY-MM') from classes where id = e.class_id) = i.month)`;

/** The child has yet to move into `e`, and is still in the class before. */
export const stillToMoveIn = sql<boolean>`exists (select from enrollments where moved_to = e.id and status = 'active')`;

/**
 * Each invoice of the enrollment, with the facts that decide its fate if classes stop after `lastDay`.
 * Months that were paid and have met are left out, as nothing can befall them.
 */
export async function invoicesOnLeaving(db: Db, seat: Seat, lastDay: string) {
  // Sessions under an earlier enrollment count, since this one may have taken its invoice over.
  const hasMet = sql<boolean>`((exists (
    select from enrollments same, lateral (
      select from sessions s where s.class_id = same.class_id and s.status <> 'cancelled' and ${heldIn(sql.ref('i.month'))}
        and s.date between same.first_day and least(same.last_day, ${lastDay}) limit 1) s
    where same.child_id = e.child_id
      and (coalesce(same.origin_id, same.id) = ${termOrigin} or same.class_id = e.class_id and i.status = 'paid'))
    or (i.status = 'paid' or ${hasPayment}) and ${lessonsBeforeImport} > 0
    or ${outlastsClass})
    and (not ${unansweredOffer(lastDay)} or ${cameThatMonth}))`;
  const invoices = await balances(db)
    .select([
      sql<boolean>`i.carried_from is not null`.as('carried'),
      cameThatMonth.as('present'),
      creditUsed.as('creditUsed'),
      hasMet.as('met'),
    ])
    .where(
      sql<boolean>`i.id = any(array(
        select i.id from enrollments e, lateral (
          select array_agg(distinct to_char(date, 'YYYY-MM')) as months from sessions
          where class_id = e.class_id and status <> 'cancelled' and date between e.first_day and least(e.last_day, ${lastDay})) held, invoices i
        where e.id = ${seat.id} and ${paysForSeat} and (i.enrollment_id = e.id or not ${stillToMoveIn})
          and (i.enrollment_id = e.id and i.status = 'paid' and i.month::text = any(held.months) and not ${unansweredOffer(lastDay)}) is not true))`,
    )
    .orderBy('i.month')
    .execute();
  // The invoice of a class that the child has moved out of is at stake only if neither class has met that month.
  const atStake = invoices.filter(
    ({ enrollmentId, met }) =>
      enrollmentId === seat.id || (isSeated(seat) && !met),
  );
  return atStake.map(invoice => {
    /** Owed whatever the roster says. */
    const firm = invoice.carried || (seat.status !== 'pending' && invoice.met);
    const stands = invoice.owed > 0 ? firm || invoice.present : invoice.met;
    // The credit on an unpaid invoice goes back to being credit.
    const paid = invoice.kept - (invoice.owed > 0 ? invoice.creditUsed : 0);
    return { ...invoice, firm, refundDue: stands ? 0 : Math.max(paid, 0) };
  });
}

const amounts = <K extends string>(
  invoices: ({ month: string } & Record<K, number>)[],
  key: K,
) =>
  invoices
    .map(invoice => ({ month: invoice.month, amount: invoice[key] as number }))
    .filter(({ amount }) => amount > 0);

/** What stays owed, is withdrawn and is due back if the seat goes now. Of a closed enrollment, only what it owes. */
export async function quoteLeaving(
  db: Db,
  seat: Seat,
  now: Date,
): Promise<Leaving> {
  const invoices = await invoicesOnLeaving(
    db,
    seat,
    await lastDayOnLeaving(db, seat, now),
  );
  if (!isSeated(seat))
    return { owed: amounts(invoices, 'owed'), dropped: [], refundDue: [] };
  const staying = invoices.filter(({ firm, present }) => firm || present);
  return {
    owed: [
      ...amounts(staying, 'owed'),
      ...amounts(await priceAttendedMonths(db, seat.id), 'amount'),
    ],
    dropped: amounts(
      invoices.filter(invoice => !staying.includes(invoice)),
      'owed',
    ),
    refundDue: amounts(invoices, 'refundDue'),
  };
}

/** The same, if `endMonth` becomes the last month. */
export async function quoteEnding(
  db: Db,
  seat: Seat,
  endMonth: string,
): Promise<Leaving> {
  const invoices = await invoicesOnLeaving(db, seat, lastDayOf(endMonth));
  const later = invoices.filter(({ month }) => month > endMonth);
  return {
    owed: amounts(
      invoices.filter(({ month }) => month <= endMonth),
      'owed',
    ),
    dropped: amounts(later, 'owed'),
    refundDue: amounts(later, 'refundDue'),
  };
}

/** Does to the invoices of a seat that has just been closed what `quoteLeaving` foretold. */
export async function closeInvoices(
  context: Context,
  trx: Db,
  entry: EnrollmentEntry,
  lastDay: string,
) {
  const invoices = await invoicesOnLeaving(trx, entry, lastDay);
  await markRefundsDue(
    context,
    trx,
    idsOf(invoices.filter(each => each.refundDue > 0)),
  );
  await sql`update invoices i set enrollment_id = carried_from, carried_from = null
    where enrollment_id = ${entry.id} and carried_from is not null and ${owed}`.execute(
    trx,
  );
  // These stand only while the roster bears them out, which is checked next.
  await sql`update invoices i set attended = true
    where id = any(${idsOf(invoices.filter(each => !each.firm))}) and ${owed}`.execute(
    trx,
  );
  await billByAttendance(context, trx, [
    entry.id,
    ...invoices.map(each => each.enrollmentId),
  ]);
}
