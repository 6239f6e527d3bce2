import {
  type InvoiceLine,
  lessonShare,
  shiftDay,
  totalOf,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../../audit/audit';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { firstBilledMonth, paysForSeat, sameTerm } from '../../seats/terms';
import type { LessonCredit } from '../classes/creditNews';
import { lockBooksOf } from '../enrollment/locking';
import { grantCredit, revokeCredit } from './adjustments';
import { announceAdjustment } from './announce';
import { invoiceLines } from './lines';
import { priceMonths } from './pricing';

/** One child's place at a lesson that was cancelled with credit. */
interface CreditedPlace {
  sessionId: string;
  date: string;
  month: string;
  lessons: number;
  enrollmentId: string;
  childId: string;
  childName: string;
  familyId: string;
  /** Null until the month is billed. */
  invoiceId: string | null;
  lines: InvoiceLine[];
  granted: number | null;
}

/** The weeks before a new class's first count too, as its fee is for a whole month. */
const lessonsInMonth = sql`(
  select count(*) + (extract(day from min(date))::int - 1) / 7
  from sessions, date_trunc('month', s.date::timestamp) first
  where class_id = s.class_id and date >= first::date and date < (first + interval '1 month')::date)`;

/**
 * Those at the sessions `s`, or on the invoices `i`, that meet a condition. A guest has paid for
 * another lesson, and an imported child paid elsewhere for those before the first billed month.
 */
async function creditedPlaces(db: Db, condition: RawBuilder<unknown>) {
  const { rows } = await sql<CreditedPlace>`
    select s.id as session_id, s.date, to_char(s.date, 'YYYY-MM') as month, lessons,
      e.id as enrollment_id, e.child_id, ch.name as child_name, ch.family_id,
      i.id as invoice_id, ${invoiceLines} as lines,
      (select -amount from lesson_credits credit join adjustments on id = adjustment_id
       where credit.session_id = s.id and credit.invoice_id = i.id) as granted
    from sessions s
    cross join lateral ${lessonsInMonth} counted (lessons)
    join enrollments e on e.class_id = s.class_id
      and s.date between e.first_day and coalesce(e.last_day, 'infinity')
    join children ch on ch.id = e.child_id
    left join invoices i on ${paysForSeat} and i.month = to_char(s.date, 'YYYY-MM')::year_month
    where s.credited and ${condition} and (i.status in ('void', 'refunded')) is not true
      and to_char(s.date, 'YYYY-MM') >= ${firstBilledMonth}
      and exists (select from places where session_id = s.id and child_id = e.child_id offset 0)
    order by ch.name, e.child_id, s.date, s.id`.execute(db);
  return rows;
}

async function grantShares(
  actor: Actor,
  trx: Db,
  condition: RawBuilder<unknown>,
) {
  const due = (await creditedPlaces(trx, condition)).flatMap(
    ({ invoiceId, granted, ...place }) =>
      invoiceId && granted === null ? { ...place, invoiceId } : [],
  );
  for (const sessionId of new Set(due.map(place => place.sessionId))) {
    const adjustments = await grantCredit(
      actor,
      trx,
      due
        .filter(place => place.sessionId === sessionId)
        .map(({ invoiceId, date, lines, lessons }) => ({
          invoiceId,
          date,
          kind: 'cancelled_lesson',
          amount: lessonShare(lines, lessons),
        })),
    );
    if (adjustments.length > 0)
      await trx
        .insertInto('lessonCredits')
        .values(
          adjustments.map(({ id, invoiceId }) => ({
            sessionId,
            invoiceId,
            adjustmentId: id,
          })),
        )
        .execute();
  }
}

/** Locks the money of the children at the sessions `s`, of classes `c`, that meet a condition. It comes before the sessions' own locks. */
export async function lockTuitionAt(trx: Db, condition: RawBuilder<unknown>) {
  const { rows } = await sql<{ id: string }>`
    select distinct e.id from sessions s join classes c on c.id = s.class_id
    join enrollments e on e.class_id = c.id and s.date between e.first_day and coalesce(e.last_day, 'infinity')
    where ${condition}`.execute(trx);
  if (rows.length > 0) await lockBooksOf(trx, idsOf(rows));
}

/** Lowers the invoices that exist for those of these sessions that are cancelled with credit. */
export const creditSessions = (actor: Actor, trx: Db, sessionIds: string[]) =>
  grantShares(actor, trx, sql`s.id = any(${sessionIds})`);

/** Lowers new invoices by the lessons that were cancelled before their month was billed. */
export const creditNewInvoices = (trx: Db, invoiceIds: string[], now: Date) =>
  grantShares(
    { clock: { now: () => now } },
    trx,
    sql`i.id = any(${invoiceIds}) and e.child_id = any(array(
      select child_id from enrollments where id = any(array(select enrollment_id from invoices where id = any(${invoiceIds})))))`,
  );

export async function revokeLessonCredits(
  context: CallerContext,
  trx: Db,
  sessionIds: string[],
) {
  const { rows } = await sql<{ id: string }>`
    delete from lesson_credits where session_id = any(${sessionIds}) returning adjustment_id as id`.execute(
    trx,
  );
  const reason =
    context.language === 'ko' ? '휴강 취소' : 'The lesson is held after all';
  if (rows.length > 0) await revokeCredit(context, trx, idsOf(rows), reason);
}

/**
 * Call once a change of class, or its undoing, has put the child in this enrollment from about `firstDay`.
 * The shares of lessons that are no longer theirs go, those of lessons that now are come, and the family is told.
 */
export async function moveLessonCredits(
  context: Context & Actor,
  trx: Db,
  enrollmentId: string,
  firstDay: string,
) {
  // A move that is made for today can take the old class's day and not give the new one's.
  const changed = sql`e.id = ${enrollmentId} and s.date >= ${shiftDay(firstDay, -1)}`;
  const readInvoices = () =>
    trx
      .selectFrom(['enrollments as e', 'invoices as i'])
      .select(['i.id', 'i.amount'])
      .where('e.id', '=', enrollmentId)
      .where(paysForSeat)
      .execute();
  const before = await readInvoices();

  const { rows: lost } = await sql<{ id: string }>`
    delete from lesson_credits using sessions s, enrollments e
    where invoice_id = any(${idsOf(before)}) and s.id = session_id and ${changed} and not exists (
      select from ${sameTerm} and link.class_id = s.class_id
        and s.date between link.first_day and coalesce(link.last_day, 'infinity'))
    returning adjustment_id as id`.execute(trx);
  if (lost.length > 0) await revokeCredit(context, trx, idsOf(lost), '');
  await grantShares(context, trx, changed);

  for (const { id, amount } of await readInvoices()) {
    const by = amount - totalOf(before.filter(each => each.id === id));
    if (by !== 0) await announceAdjustment(context, trx, id, by);
  }
}

/** What each child is credited for these sessions. A month not billed yet is reckoned at today's price. */
export async function lessonCreditsAt(
  db: Db,
  sessionIds: string[],
): Promise<LessonCredit[]> {
  const places = await creditedPlaces(db, sql`s.id = any(${sessionIds})`);
  const unbilled = places.filter(place => !place.invoiceId);
  const prices =
    unbilled.length === 0
      ? []
      : await priceMonths(
          db,
          sql`select distinct e.id, month, c.monthly_fee
            from unnest(${unbilled.map(place => place.enrollmentId)}::uuid[], ${unbilled.map(place => place.month)}::text[]) due (id, month)
            join enrollments e using (id) join classes c on c.id = e.class_id`,
        );
  const priced = new Map(
    prices.map(each => [each.enrollmentId + each.month, each]),
  );

  return places.flatMap(
    ({ sessionId, childId, childName, familyId, month, ...place }) => {
      const price = priced.get(place.enrollmentId + month);
      const amount = price
        ? lessonShare(price.lines, place.lessons)
        : place.granted;
      return amount
        ? {
            sessionId,
            childId,
            childName,
            familyId,
            month,
            amount,
            estimated: Boolean(price),
          }
        : [];
    },
  );
}
