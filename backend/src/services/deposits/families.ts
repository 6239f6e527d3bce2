import {
  groupsOf,
  type PayingFamily,
  RECORDED_DAYS_BEFORE,
  type RecordedSum,
  shiftDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { childAmong, enrollmentsAt } from '../../db/shortlist';
import { NO_NAME } from '../auth/records';
import { firstGuardian, ofFamilies } from '../families/children';
import { amountOwed } from '../tuition/balances';
import {
  namedInvoices,
  oldestOwedFirst,
  owedOrReported,
} from '../tuition/invoices';
import { senderNames } from '../tuition/senders';
import { isInBooks } from './records';

// What matching needs to know of a branch's families, in a few queries however many they are.

/** A family that left longer ago than this, owing nothing, is nobody's namesake any more. */
const REMEMBERED_DAYS = 365;

interface Wanted {
  branchId: string;
  /** The day of the earliest deposit. */
  firstDay: string;
  /** Only these families, if any are given. */
  among?: string[];
}

/** Those that owe nothing are here too, or their deposits would be taken for a namesake's. */
async function namedFamilies(db: Db, { branchId, firstDay, among }: Wanted) {
  const chosen = sql`deposits d where family_id = f.id and branch_id = ${branchId} and decision = 'chosen'`;
  const { rows } = await sql<
    Pick<
      PayingFamily,
      'id' | 'childNames' | 'guardianNames' | 'phones' | 'earlierSenders'
    >
  >`
    select f.id, people.*,
      array(select name from children ch where family_id = f.id and name <> ${NO_NAME} and (f.branch_id = ${branchId} or exists (
        select from enrollments where child_id = ch.id and (select branch_id from classes where id = class_id) = ${branchId} offset 0))
        order by name) as child_names,
      array(select sender from (select distinct sender from ${chosen} offset 0) used
        where exists (select from ${chosen} and sender = used.sender and ${isInBooks} offset 0)) as earlier_senders
    from (
      select ch.family_id from ${enrollmentsAt(branchId, among)}
      where coalesce(e.last_day >= ${shiftDay(firstDay, -REMEMBERED_DAYS)}, true)
        or exists (select from invoices i where enrollment_id = e.id and ${owedOrReported} offset 0)
      union select id from families where branch_id = ${branchId} and ${among ? sql`id = any(${among})` : sql`true`}) known (id),
      lateral (select * from families where id = known.id and merged_into is null offset 0) f,
      lateral (
        select coalesce(array_agg(name) filter (where name <> ''), '{}') as guardian_names,
          coalesce(array_agg(phone) filter (where phone ~ '[0-9]{4}$'), '{}') as phones
        from (
          select p.name, p.phone from guardians g, lateral (select * from parents where id = g.parent_id offset 0) p where g.family_id = f.id
          union select f.contact_name, f.contact_phone) person) people
    order by child_names, f.id`.execute(db);
  const given = await senderNames(db, branchId, idsOf(rows));
  return rows
    .filter(family => family.childNames.length > 0)
    .map(family => ({ ...family, senderName: given.get(family.id) }));
}

const owedInvoices = (db: Db, { branchId, among }: Wanted) =>
  namedInvoices(db)
    .select([
      'i.id',
      'ch.familyId',
      firstGuardian.as('parentId'),
      'i.month',
      'i.status',
      amountOwed.as('balance'),
      'i.claimOpen',
      'i.claimedAt',
      'i.createdAt as issuedAt',
    ])
    .where('c.branchId', '=', branchId)
    .where(among ? ofFamilies(among) : sql<boolean>`true`)
    .where(owedOrReported)
    .orderBy(oldestOwedFirst)
    .execute();

async function recordedByHand(db: Db, { branchId, firstDay, among }: Wanted) {
  const { rows } = await sql<RecordedSum & { familyId: string }>`
    select coalesce(p.part_of, p.id) as id, (select family_id from children where id = e.child_id), min(p.number) as number,
      sum(p.amount) as amount, min(p.paid_on) as paid_on, (min(p.created_at) at time zone 'Asia/Seoul')::date as recorded_on
    from classes c join enrollments e on e.class_id = c.id join invoices i on i.enrollment_id = e.id join payments p on p.invoice_id = i.id
    where c.branch_id = ${branchId} and ${childAmong('e.child_id', among)} and p.method = 'bank_transfer' and p.status = 'succeeded'
      and p.paid_on >= ${shiftDay(firstDay, -RECORDED_DAYS_BEFORE)}
      and not exists (select from deposit_payments where payment_id = coalesce(p.part_of, p.id))
    group by 1, 2 order by number`.execute(db);
  return rows;
}

/** The families that have reported a transfer, or have one on record that no deposit accounts for. */
export async function familiesExpected(db: Db, wanted: Wanted) {
  const reported = await namedInvoices(db)
    .clearSelect()
    .select('ch.familyId')
    .where('c.branchId', '=', wanted.branchId)
    .where(sql<boolean>`i.claim_open`)
    .execute();
  return [...reported, ...(await recordedByHand(db, wanted))].map(
    row => row.familyId,
  );
}

const byFamily = <T extends { familyId: string }>(rows: T[]) =>
  new Map(
    groupsOf(rows, row => row.familyId).map(group => [
      group[0].familyId,
      group,
    ]),
  );

/** The families that deposits made from `firstDay` on may be from. `sharing` are the other branches on the same account. */
export async function payingFamilies(
  db: Db,
  wanted: Wanted,
  sharing: string[],
) {
  const invoices = byFamily(await owedInvoices(db, wanted));
  const recorded = byFamily(await recordedByHand(db, wanted));
  const families: PayingFamily[] = [];
  for (const family of await namedFamilies(db, wanted))
    families.push({
      ...family,
      elsewhere: false,
      invoices: invoices.get(family.id) ?? [],
      recorded: recorded.get(family.id) ?? [],
    });
  for (const branchId of sharing)
    for (const family of await namedFamilies(db, { ...wanted, branchId }))
      families.push({ ...family, elsewhere: true, invoices: [], recorded: [] });
  return families;
}
