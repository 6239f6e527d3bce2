import {
  type FamilyAtBranch,
  found,
  priceMonth,
  Problem,
  seoulMonth,
  shiftMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { advanceOn, inBooks, namedEnrollments } from './invoices';
import { ledgerRows } from './ledger';
import { storeInvoices } from './storeInvoices';

const latestInvoice = (trx: Db, books: FamilyAtBranch) =>
  ledgerRows(trx)
    .where(inBooks(books))
    .orderBy(sql`i.status = 'void', i.month desc, i.id`)
    .limit(1)
    .executeTakeFirst();

/** It is for a month before the family's first billed one, so it stands in the way of no other. */
async function storeEmptyInvoice(trx: Db, books: FamilyAtBranch, now: Date) {
  const { startMonth, ...seat } = await namedEnrollments(trx)
    .clearSelect()
    .select(['e.id as enrollmentId', 'e.childId', 'e.startMonth'])
    .where(inBooks(books))
    .where('e.originId', 'is', null)
    .orderBy(sql`e.start_month, e.status <> 'active', ch.name, e.id`)
    .executeTakeFirstOrThrow(() => new Problem('never_enrolled'));
  const month =
    seoulMonth(now) < startMonth ? seoulMonth(now) : shiftMonth(startMonth, -1);
  await storeInvoices(
    trx,
    [
      {
        ...seat,
        month,
        ...priceMonth({ fee: 0 }),
        coveredBy: [],
        reopens: undefined,
        hasSiblingRule: false,
      },
    ],
    now,
  );
}

/**
 * Credit is kept on an invoice, so money paid ahead goes to the latest. An imported
 * family may have none yet, and is given one of ₩0. The caller holds the family's locks.
 */
export async function invoiceToKeepCredit(
  trx: Db,
  books: FamilyAtBranch,
  now: Date,
) {
  const latest = await latestInvoice(trx, books);
  if (latest) return latest;
  await storeEmptyInvoice(trx, books, now);
  return found(await latestInvoice(trx, books));
}

/** With a price, an invoice that only holds such money would turn it into one child's tuition. */
export async function assertBillsAMonth(trx: Db, invoiceId: string) {
  const { advance } = await trx
    .selectNoFrom(advanceOn(invoiceId).as('advance'))
    .executeTakeFirstOrThrow();
  if (advance) throw new Problem('month_not_billed');
}
