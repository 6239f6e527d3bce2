import {
  childPayingInFull,
  type Class,
  factsOf,
  type FamilyAtBranch,
  type FirstMonth,
  found,
  type InvoiceLine,
  type MonthFacts,
  priceMonth,
} from '@hoopbell/domain';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { sameTerm } from '../../seats/terms';
import { ofFamilies } from '../families/children';
import { amountOwed, collected, creditOf, owedBack } from './balances';
import { adjusted, letOff, priceLines } from './lines';
import { siblingSeats } from './siblings';

// Gathers the facts that `priceMonth` needs. No amount is worked out here.

/** How an invoice `i` of an earlier enrollment counts towards its month. A refund not yet made counts as paid. */
export const cover = {
  paid: sql<number>`(case when i.status = 'void' then 0 else ${collected} + ${letOff} end)`,
  owed: amountOwed,
};

const standingOf = (enrollmentId: string) =>
  sql`standing_lines where enrollment_id = ${sql.ref(enrollmentId)} and ended_at is null`;

/** The most that a month of the enrollment `e` in the class `c` costs now, which is what auto-pay is agreed for. */
export const monthlyCharge = sql<number>`greatest(0, c.monthly_fee + (select coalesce(sum(amount), 0)::int from ${standingOf('e.id')}))`;

/** A session `s` that a child who enrolls now can still come to. */
export const stillToCome = (now: Date) => sql`s.status <> 'cancelled'
  and s.date + s.start_time + s.duration_min * interval '1 minute' > ${now}::timestamptz at time zone 'Asia/Seoul'`;

/** The sessions of the class `c` in a month. The weeks before a new class's first count too, as its fee is for a whole month. */
export const sessionsIn = (month: Expression<unknown>, now: Date) => sql<
  NonNullable<InvoiceLine['sessions']>
>`(
  select json_build_object('left', count(*) filter (where ${stillToCome(now)}),
    'all', count(*) filter (where s.status <> 'cancelled') + coalesce((extract(day from min(s.date))::int - 1) / 7, 0))
  from sessions s, to_date(${month}, 'YYYY-MM') first
  where s.class_id = c.id and s.date >= first and s.date < (first + interval '1 month')::date)`;

interface DueMonth extends FamilyAtBranch {
  /** Null for a child who is only being quoted a price. */
  enrollmentId: string | null;
  childId: string;
  classId: string;
  month: string;
  fee: number;
  siblingPercent: number | null;
  sessions: InvoiceLine['sessions'] | null;
  standing: MonthFacts['standing'] | null;
  /** The price of its own invoice, if that was withdrawn. */
  pricedBefore: InvoiceLine[] | null;
}

/** An invoice of another enrollment of the same child in the same class. */
interface OtherInvoice {
  id: string;
  enrollmentId: string;
  childId: string;
  classId: string;
  month: string;
  paid: number;
  owed: number;
  /** The money on one that was withdrawn. Billing its month again opens it again. */
  stranded: number;
}

/**
 * What the enrollment `e` was billed counts towards the row `due` in its own class. After a move it counts
 * in any class that it paid for that month, unless the child still has that seat.
 */
const coversDueMonth = sql`case when e.moved_to is null then e.class_id = due."classId" else (
  select bool_or(link.class_id = due."classId") and not bool_or(link.status in ('pending', 'active'))
  from ${sameTerm} and to_char(link.first_day, 'YYYY-MM') <= due.month) end`;

function priced(facts: MonthFacts, others: OtherInvoice[]) {
  const covered = { ...facts, paid: 0, owed: 0 };
  const coveredBy = [];
  // Only as many as the price needs, so that a refund due on the rest stays due.
  for (const invoice of others) {
    if (priceMonth(covered).amount === 0) break;
    if (invoice.paid + invoice.owed === 0) continue;
    covered.paid += invoice.paid;
    covered.owed += invoice.owed;
    coveredBy.push(invoice);
  }
  return { ...priceMonth(covered), coveredBy };
}

/** Prices the rows `(enrollment_id, child_id, class_id, month, fee)`, oldest first, in a few queries however many they are. */
async function priceRows(db: Db, rows: RawBuilder<unknown>, joiningAt?: Date) {
  const { rows: due } = await sql<DueMonth>`
    select due.*, c.branch_id, sibling_percent, (select family_id from children where id = due.child_id),
      case when prorate_first_month then ${joiningAt ? sessionsIn(sql.ref('due.month'), joiningAt) : sql`null::json`} end as sessions,
      (select json_agg(json_build_object('amount', amount, 'reason', reason) order by created_at)
        from ${standingOf('due.enrollment_id')}) as standing,
      (select ${priceLines} from invoices i where enrollment_id = due.enrollment_id and month = due.month::year_month) as priced_before
    from (${rows}) due (enrollment_id, child_id, class_id, month, fee)
    cross join lateral (select id, branch_id from classes where id = due.class_id offset 0) c
    left join branch_pricing using (branch_id) order by month`.execute(db);
  if (due.length === 0) return [];

  const wanted = due.map(({ enrollmentId, childId, classId, month }) => ({
    enrollmentId,
    childId,
    classId,
    month,
  }));
  const { rows: others } = await sql<OtherInvoice>`
    select i.id, i.enrollment_id, e.child_id, due."classId", i.month, ${cover.paid} as paid, ${cover.owed} as owed,
      case when i.status = 'void' and ${adjusted} = 0 then ${owedBack} else 0 end as stranded
    from jsonb_to_recordset(${JSON.stringify(wanted)}) as due("enrollmentId" uuid, "childId" uuid, "classId" uuid, month year_month),
      lateral (select * from enrollments e
        where child_id = "childId" and id is distinct from "enrollmentId" and ${coversDueMonth} offset 0) e,
      lateral (select * from invoices where enrollment_id = e.id and month = due.month offset 0) i
    order by paid desc, i.id`.execute(db);
  const seatsAround = await siblingSeats(
    db,
    due.filter(each => each.siblingPercent),
  );

  return due.map(seat => {
    const {
      enrollmentId,
      childId,
      classId,
      month,
      siblingPercent: percent,
      pricedBefore,
    } = seat;
    const discounted =
      percent && childPayingInFull([...seatsAround(seat), seat]) !== childId;
    const facts = pricedBefore
      ? factsOf(pricedBefore)
      : {
          fee: seat.fee,
          sessions: seat.sessions ?? undefined,
          sibling: discounted ? { percent } : undefined,
          standing: seat.standing ?? [],
        };
    const earlier = others.filter(
      other =>
        other.childId === childId &&
        other.classId === classId &&
        other.month === month,
    );
    const price = priced(facts, earlier);
    const reopens =
      price.amount > 0 && !pricedBefore
        ? earlier.find(other => other.stranded > 0)
        : undefined;
    return {
      enrollmentId,
      childId,
      month,
      ...price,
      reopens,
      hasSiblingRule: Boolean(percent),
    };
  });
}

/**
 * Prices the rows `(enrollment_id, month, fee)` that `months` selects. With `joiningAt` they are
 * first months, which a branch may prorate by the sessions left then.
 */
export async function priceMonths(
  db: Db,
  months: RawBuilder<unknown>,
  joiningAt?: Date,
) {
  const prices = await priceRows(
    db,
    sql`select id, child_id, class_id, month, fee from (${months}) wanted (enrollment_id, month, fee),
      lateral (select * from enrollments where id = enrollment_id offset 0) e`,
    joiningAt,
  );
  return prices.map(price => ({
    ...price,
    enrollmentId: found(price.enrollmentId),
  }));
}
export type PricedMonth = Awaited<ReturnType<typeof priceMonths>>[number];

/** What each child of these families would be billed, and have to pay, on joining a class now for each of these months. */
export async function quoteFirstMonths(
  db: Db,
  { id, branchId, monthlyFee }: Class,
  familyIds: string[],
  months: string[],
  now: Date,
) {
  const { rows: children } = await sql<{ id: string; credit: number }>`
    select id, ${creditOf(sql.ref('ch.familyId'), branchId)} as credit
    from children ch where ${ofFamilies(familyIds)} and deleted_at is null`.execute(
    db,
  );
  const prices = await priceRows(
    db,
    sql`select null::uuid, child, ${id}::uuid, month, ${monthlyFee}::int
      from unnest(${idsOf(children)}::uuid[]) child, unnest(${months}::text[]) month`,
    now,
  );
  return prices.map(
    ({ childId, month, lines, amount, coveredBy, reopens }): FirstMonth => {
      // With nothing new to bill, what is still owed for the month confirms the seat.
      const asked =
        amount || (coveredBy.find(each => each.owed > 0)?.owed ?? 0);
      const paid = Math.min(asked, reopens?.stranded ?? 0);
      const credit = Math.min(
        asked - paid,
        children.find(child => child.id === childId)?.credit ?? 0,
      );
      return {
        childId,
        month,
        lines:
          paid > 0
            ? [...lines, { kind: 'already_paid', amount: -paid }]
            : lines,
        creditUsed: credit,
        toPay: asked - paid - credit,
      };
    },
  );
}
