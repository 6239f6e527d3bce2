import {
  childNames,
  found,
  type Output,
  type Parsed,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { NO_NAME } from '../auth/records';
import { credits, familyCredit } from './balances';
import { needsContact } from './erasure';
import {
  holdsAdvance,
  inBooks,
  namedEnrollments,
  namedInvoices,
  oldestOwedFirst,
  owedOrReported,
  type Reader,
} from './invoices';
import { isListed, ledgerRows } from './ledger';
import { namedPayments, receipted } from './receipts';

const LATEST = 12;

export async function listCredits(
  { db }: CallerContext,
  { id }: { id: string },
) {
  const { rows } = await sql<
    Output<typeof tuitionApi.credits>['items'][number]
  >`
    select credit.family_id, credit.amount, seats.*,
      (select deleted_at is not null from family_contacts where id = credit.family_id) as account_deleted
    from ${credits} credit, lateral (
      select coalesce(array_agg(distinct ch.name) filter (where ch.name <> ${NO_NAME}), '{}') as child_names,
        bool_or(e.status in ('pending', 'active')) as enrolled
      from children ch join enrollments e on e.child_id = ch.id join classes c on c.id = e.class_id
      where ch.family_id = credit.family_id and c.branch_id = credit.branch_id) seats
    where credit.branch_id = ${id} order by enrolled, child_names`.execute(db);
  return { items: rows };
}

/** Whether the family of the child `ch` has a seat at the branch of the class `c`, besides the enrollment `e`. */
const hasOtherSeat = sql<boolean>`exists (
  select from children kin, lateral (
    select class_id from enrollments
    where child_id = kin.id and id <> e.id and status in ('pending', 'active') offset 0) seat
  where kin.family_id = ch.family_id and (select branch_id from classes where id = seat.class_id) = c.branch_id)`;

const creditLeftBy = sql<number>`case when ${hasOtherSeat} then 0 else ${familyCredit} end`;

/** The credit that no invoice will use once this enrollment is over. */
export const readCreditLeft = (db: Db, enrollmentId: string) =>
  namedEnrollments(db)
    .clearSelect()
    .select(creditLeftBy.as('creditLeft'))
    .where('e.id', '=', enrollmentId)
    .executeTakeFirstOrThrow();

/** How many families have left a branch since a day, and still have credit there. */
export const leftWithCredit = (branchId: string, since: string) => sql<number>`(
  select count(distinct ch.family_id) from classes c,
    lateral (select id, child_id from enrollments
      where class_id = c.id and status in ('ended', 'cancelled')
        and coalesce(last_day, 'infinity') >= ${since} and coalesce(last_day, 'infinity') < 'infinity' offset 0) e,
    lateral (select family_id from children where id = e.child_id offset 0) ch
  where c.branch_id = ${branchId} and ${creditLeftBy} > 0)`;

export async function readFamilyBooks(
  { db }: Reader,
  { id: branchId, familyId }: Parsed<typeof tuitionApi.familyBooks>,
) {
  const theirs = inBooks({ familyId, branchId });
  // A family that never enrolled here is none of this branch's business.
  const { debtPhone, ...family } = found(
    await namedEnrollments(db)
      .innerJoin('familyContacts as family', 'family.id', 'ch.familyId')
      .select([
        'family.name',
        'family.phone',
        'family.debtPhone',
        sql<boolean>`family.deleted_at is not null`.as('accountDeleted'),
        familyCredit.as('credit'),
        sql<boolean>`e.status in ('pending', 'active') or ${hasOtherSeat}`.as(
          'enrolled',
        ),
      ])
      .where(theirs)
      .limit(1)
      .executeTakeFirst(),
  );
  const stillKnown = family.accountDeleted
    ? await namedInvoices(db).where(theirs).where(needsContact).execute()
    : [];
  const invoices = ledgerRows(db).where(theirs);
  // An older payment is found by its invoice. One made ahead has none to be found by, so it stays listed.
  const payments = await namedPayments(db)
    .where(theirs)
    .where(receipted)
    .orderBy(holdsAdvance, 'desc')
    .orderBy('p.number', 'desc')
    .limit(LATEST)
    .execute();
  return {
    ...family,
    ...(stillKnown[0] && { name: childNames(stillKnown), phone: debtPhone }),
    open: await invoices
      .where(owedOrReported)
      .orderBy(oldestOwedFirst)
      .execute(),
    settled: await invoices
      .where(sql<boolean>`not ${owedOrReported} and ${isListed}`)
      .orderBy(sql`m.owed_back = 0, i.month desc, ch.name`)
      .limit(LATEST)
      .execute(),
    payments: payments.sort((a, b) => b.number - a.number),
  };
}
