import {
  DAYS_TO_PAY,
  type FamilyAtBranch,
  found,
  type InvoiceEntry,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  type Payable,
  Problem,
  type tuitionApi,
} from '@hoopbell/domain';
import { type RawBuilder, sql, type Updateable } from 'kysely';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { type Given, hotRead } from '../../db/hotRead';
import type { Tables } from '../../db/tables';
import { seatDeadline } from '../enrollment/hold';
import { ofFamilies } from '../families/children';
import { amountOwed, creditsOfFamilies, creditUsed, owed } from './balances';
import { invoiceLines } from './lines';
import { senderNames } from './senders';

export type Reader = Pick<Context, 'db'>;

// Conditions on an invoice `i`, written out so that the partial indexes apply.
export const checking = sql<boolean>`exists (select from payments where invoice_id = i.id and status = 'pending')`;
export const unresolved = sql<boolean>`(i.claim_open and ${owed} or ${checking})`;
export const onAutopay = sql<boolean>`exists (select from subscriptions
  where enrollment_id = i.enrollment_id and status <> 'cancelled' and agreed_amount >= i.amount)`;

// Conditions on an enrollment `e`.
export const hasSubscription = sql<boolean>`exists (select from subscriptions where enrollment_id = e.id and status <> 'cancelled')`;
export const agreedAmount = sql<
  number | null
>`(select agreed_amount from subscriptions where enrollment_id = e.id and status <> 'cancelled')`;
export const autopayOffered = sql<boolean>`(e.status in ('pending', 'active') and not ${hasSubscription}
  and not exists (select from invoices where enrollment_id = e.id and month = e.end_month))`;

export const owedOrReported = sql<boolean>`(${owed} or i.claim_open)`;

/** The invoice `i` of `e` bills nothing, and only holds what was paid before the family's first month. */
export const holdsAdvance = sql<boolean>`(i.amount = 0 and i.month < e.start_month)`;

/** Such money is for no one child `ch`, but for all of the family's at the branch of the class `c`. */
export const paidAheadFor = sql<
  string | null
>`case when ${holdsAdvance} then coalesce((
  select string_agg(name, ', ' order by name) from children kin
  where family_id = ch.family_id and deleted_at is null and exists (
    select from enrollments where child_id = kin.id and (select branch_id from classes where id = class_id) = c.branch_id offset 0)), ch.name) end`;

/** `paidAheadFor`, of any invoice. */
export const advanceOn = (invoiceId: Given) => sql<string | null>`(
  select ${paidAheadFor} from invoices i join enrollments e on e.id = i.enrollment_id
  join children ch on ch.id = e.child_id join classes c on c.id = e.class_id where i.id = ${invoiceId})`;

/** The order in which money pays invoices `i`. */
export const oldestOwedFirst = sql`not ${owed}, i.month, i.created_at, i.id`;

/** Of a child `ch` in a class `c`. */
export const inBooks = ({ familyId, branchId }: FamilyAtBranch) =>
  sql<boolean>`ch.family_id = ${familyId} and c.branch_id = ${branchId}`;

/** The payment `p` is part of the same sum as this one. */
export const sameSumAs = (paymentId: string) => {
  const first = sql`(select coalesce(part_of, id) from payments where id = ${paymentId})`;
  return sql<boolean>`(p.id = ${first} or p.part_of = ${first})`;
};

/** Reports that release 1.0.0 stored were for the whole amount. */
export const claimedAmount = sql<number>`coalesce(i.claimed_amount, i.amount)`;

/** Every invoice that the open report on `i` is for. */
export const reported = sql<Payable['reported']>`case when i.claim_open then (
  select json_agg(json_build_object('id', i.id, 'childName', ch.name, 'classTitle', c.title, 'month', i.month,
    'amount', ${claimedAmount}, 'balance', ${amountOwed}) order by ${oldestOwedFirst})
  from (select i.id, i.report_id) one
  join invoices i on i.claim_open and (i.id = one.id or i.report_id = one.report_id)
  join enrollments e on e.id = i.enrollment_id
  join children ch on ch.id = e.child_id join classes c on c.id = e.class_id) else '[]' end`;

export const owedSince = sql<string>`(coalesce(i.reopened_at, i.created_at) at time zone 'Asia/Seoul')::date`;

/** When an owed invoice `i` of the class `c` is due, if its branch has a due day: never after the enrollment `e` loses its seat. */
export const dueOn = sql<string | null>`case when ${owed} then (
  select least(case when ${owedSince} > day then ${owedSince} + ${sql.lit(DAYS_TO_PAY)} else day end,
    ((${seatDeadline}) at time zone 'Asia/Seoul')::date)
  from branch_pricing, to_date(i.month, 'YYYY-MM') first,
    least(first + due_day - 1, (first + interval '1 month')::date - 1) as due (day)
  where branch_id = c.branch_id and due_day is not null) end`;

/** Enrollments joined to the child, class and branch that they are for. */
export const namedEnrollments = (db: Db) =>
  db
    .selectFrom('enrollments as e')
    .innerJoin('children as ch', 'ch.id', 'e.childId')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .innerJoin('branches as b', 'b.id', 'c.branchId')
    .select([
      'ch.name as childName',
      'c.title as classTitle',
      'b.name as branchName',
    ]);

export const namedInvoices = (db: Db) =>
  namedEnrollments(db).innerJoin('invoices as i', 'i.enrollmentId', 'e.id');

export const invoiceEntries = (db: Db) =>
  namedInvoices(db).select([
    'i.id',
    'i.enrollmentId',
    'i.month',
    'i.amount',
    amountOwed.as('balance'),
    invoiceLines.as('lines'),
    dueOn.as('dueOn'),
    'ch.familyId',
    'c.branchId',
    'i.status',
    'i.paidAt',
    'i.paymentId',
    'i.claimOpen',
    'i.claimedAt',
    'i.rejectedAt',
    'i.graceUntil',
    'b.phone as branchPhone',
    checking.as('checking'),
    seatDeadline.as('seatHeldUntil'),
  ]);

const owedBy = hotRead({ familyIds: 'uuid[]' }, ({ familyIds }, db) =>
  invoiceEntries(db)
    .where(ofFamilies(familyIds))
    .where(owed)
    .orderBy('i.month')
    .orderBy('i.id'),
);

/** Everything that a family owes, oldest first. */
export const invoicesOwedBy = (
  db: Db,
  familyIds: string[],
): Promise<InvoiceEntry[]> => owedBy(db, { familyIds });

const invoicePages = (condition: RawBuilder<boolean>) =>
  hotRead(
    { familyIds: 'uuid[]', cursor: 'uuid' },
    ({ familyIds, cursor }, db) =>
      invoiceEntries(db)
        .where(ofFamilies(familyIds))
        .where(condition)
        .where(
          sql<boolean>`(${cursor} is null or (i.month, i.id) < (select month, id from invoices where id = ${cursor}))`,
        )
        .orderBy('i.month', 'desc')
        .orderBy('i.id', 'desc')
        .limit(sql.lit(PAGE_SIZE + 1)),
  );

const PAGES = {
  owed: invoicePages(owed),
  all: invoicePages(sql`not ${holdsAdvance}`),
};

const creditsOf = hotRead({ familyIds: 'uuid[]' }, ({ familyIds }, db) =>
  db
    .selectFrom(creditsOfFamilies(familyIds).as('credit'))
    .innerJoin('branches as b', 'b.id', 'credit.branchId')
    .selectAll('credit')
    .select('b.name as branchName')
    .orderBy('b.name'),
);

export async function listInvoices(
  { db, scope: { familyIds } }: CallerContext,
  { status, cursor }: Parsed<typeof tuitionApi.invoices>,
) {
  const [invoices, inHand] = await Promise.all([
    PAGES[status ?? 'all'](db, { familyIds, cursor }),
    cursor ? undefined : creditsOf(db, { familyIds }),
  ]);
  return { ...pageOf(invoices), credits: inHand };
}

/** The latest month that gave credit to the family of the child `ch`, at the branch of the class `c`. */
const creditFrom = sql<string | null>`(
  select source.month from children kin join enrollments seat on seat.child_id = kin.id
  join invoices source on source.enrollment_id = seat.id join credit_moves move on move.invoice_id = source.id
  where kin.family_id = ch.family_id and (select branch_id from classes where id = seat.class_id) = c.branch_id
  group by source.id having sum(move.amount) < 0 order by max(move.id) desc limit 1)`;

/** Invoices of one family at one branch, oldest first, with the ways to pay them. */
export async function payables(
  db: Db,
  condition: RawBuilder<boolean>,
): Promise<Payable[]> {
  const rows = await invoiceEntries(db)
    .select(eb => [
      creditUsed.as('creditUsed'),
      creditFrom.as('creditFrom'),
      reported.as('reported'),
      onAutopay.as('autopay'),
      sql<Payable['bank']>`case when b.bank_name is not null
        then json_build_object('name', b.bank_name, 'account', b.bank_account, 'holder', b.bank_holder) end`.as(
        'bank',
      ),
      autopayOffered.as('autopayOffered'),
      eb
        .selectFrom('payments')
        .select('declineReason')
        .whereRef('invoiceId', '=', 'i.id')
        .orderBy('number', 'desc')
        .limit(1)
        .as('declineReason'),
    ])
    .where(condition)
    .orderBy(oldestOwedFirst)
    .execute();
  const [first] = rows;
  if (!first) return [];
  const names = await senderNames(db, first.branchId, [first.familyId]);
  return rows.map(row => ({
    ...row,
    senderName: found(names.get(row.familyId)),
  }));
}

export const readInvoice = async ({ db }: Reader, { id }: { id: string }) =>
  found((await payables(db, sql`i.id = ${id} and not ${holdsAdvance}`))[0]);

/** The caller holds the enrollment's lock. */
export const updateInvoice = (
  trx: Db,
  id: string,
  changes: Updateable<Tables['invoices']>,
) => trx.updateTable('invoices').set(changes).where('id', '=', id).execute();

export function assertAsShown(shown: number | undefined, amount: number) {
  if (shown !== undefined && shown !== amount)
    throw new Problem('amount_changed');
}
