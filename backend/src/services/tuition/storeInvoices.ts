import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { familyCredit } from './balances';
import { updateInvoice } from './invoices';
import { adjusted } from './lines';
import type { PricedMonth } from './pricing';
import { withdrawRefundsDue } from './refundsDue';
import { settle } from './settle';
import { followSiblings } from './siblings';

/**
 * Hands the enrollment the invoice that its month has already, so that paying or undoing it bears
 * on this seat: one that leaves nothing to bill, or a withdrawn one that still holds money.
 */
async function takeOver(
  trx: Db,
  { enrollmentId, amount, coveredBy, reopens }: PricedMonth,
) {
  const invoice =
    amount === 0
      ? (coveredBy.find(each => each.owed > 0) ?? coveredBy[0])
      : reopens;
  if (!invoice) return;
  await updateInvoice(
    trx,
    invoice.id,
    invoice.owed > 0
      ? { enrollmentId, carriedFrom: invoice.enrollmentId }
      : { enrollmentId, carriedFrom: null, attended: null },
  );
}

/** Most new invoices are simply owed, and the monthly run need do no more about those. */
const needsSettling = sql<boolean>`i.amount = 0 or i.reopened_at is not null or (
  select ${familyCredit} > 0 from enrollments e join children ch on ch.id = e.child_id
  join classes c on c.id = e.class_id where e.id = i.enrollment_id)`;

/**
 * The one place that stores invoices, and gives their ids. One that was withdrawn stands again,
 * and credit pays what it can at once. The caller holds the families' locks.
 */
export async function storeInvoices(trx: Db, months: PricedMonth[], now: Date) {
  const covering = months.flatMap(month => idsOf(month.coveredBy));
  if (covering.length > 0) await withdrawRefundsDue(trx, covering);
  for (const month of months) await takeOver(trx, month);

  const toBill = months
    .filter(({ amount, coveredBy }) => amount > 0 || coveredBy.length === 0)
    .map(({ enrollmentId, month, amount, lines }) => ({
      enrollmentId,
      month,
      amount,
      lines,
    }));
  const { rows } = await sql<{ id: string; unsettled: boolean }>`
    insert into invoices as i (enrollment_id, month, amount, lines, created_at)
    select *, ${now} from jsonb_to_recordset(${JSON.stringify(toBill)}) as priced("enrollmentId" uuid, month text, amount int, lines jsonb)
    on conflict (enrollment_id, month) do update
      set lines = excluded.lines, status = 'unpaid', keepable = null, reopened_at = ${now}
      where i.status = 'void' and excluded.amount + ${adjusted} >= 0
    returning id, ${needsSettling} as unsettled`.execute(trx);

  const discounted = months.some(month => month.hasSiblingRule)
    ? await followSiblings(trx, 'billed', idsOf(rows))
    : [];
  await settle(
    trx,
    [...covering, ...discounted, ...idsOf(rows.filter(row => row.unsettled))],
    now,
  );
  return idsOf(rows);
}
