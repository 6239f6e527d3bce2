import {
  childNames,
  found,
  type Output,
  type Parsed,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { NO_NAME } from '../auth/records';
import { credits, familyCredit } from './balances';
import { needsContact } from './erasure';
import {
  inBooks,
  namedEnrollments,
  namedInvoices,
  oldestOwedFirst,
  owedOrReported,
  type Reader,
} from './invoices';
import { ledgerRows } from './ledger';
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
      ])
      .where(theirs)
      .limit(1)
      .executeTakeFirst(),
  );
  const stillKnown = family.accountDeleted
    ? await namedInvoices(db).where(theirs).where(needsContact).execute()
    : [];
  const invoices = ledgerRows(db).where(theirs);
  return {
    ...family,
    ...(stillKnown[0] && { name: childNames(stillKnown), phone: debtPhone }),
    open: await invoices
      .where(owedOrReported)
      .orderBy(oldestOwedFirst)
      .execute(),
    settled: await invoices
      .where(sql<boolean>`not ${owedOrReported}`)
      .orderBy(sql`m.owed_back = 0, i.month desc, ch.name`)
      .limit(LATEST)
      .execute(),
    payments: await namedPayments(db)
      .where(theirs)
      .where(receipted)
      .orderBy('p.number', 'desc')
      .limit(LATEST)
      .execute(),
  };
}
