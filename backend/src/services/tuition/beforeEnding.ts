import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { revokeCredit } from './adjustments';
import { writtenOff } from './lines';
import { settle } from './settle';
import { followSiblings } from './siblings';

// Taking back what the end of an enrollment did to its money. The caller holds the family's locks.

/** All that an ending can change about an invoice, and the adjustments and refunds that it has had. */
export interface InvoiceState {
  id: string;
  enrollmentId: string;
  carriedFrom: string | null;
  attended: boolean | null;
  keepable: number | null;
  refundDueOn: string | null;
  refundLines: unknown;
  withdrawn: boolean;
  recordIds: string[];
}

export async function invoiceStatesOf(trx: Db, childId: string) {
  const { rows } = await sql<InvoiceState>`
    select i.id, i.enrollment_id, carried_from, attended, keepable, refund_due_on, refund_lines, i.status = 'void' as withdrawn,
      array(select id from adjustments where invoice_id = i.id union select id from refunds where invoice_id = i.id order by 1) as record_ids
    from enrollments e, lateral (select * from invoices where enrollment_id = e.id offset 0) i
    where e.child_id = ${childId}`.execute(trx);
  return rows;
}

/** Those of a child's earlier states that no longer hold. */
export async function changedSince(
  trx: Db,
  childId: string,
  before: InvoiceState[],
) {
  const now = await invoiceStatesOf(trx, childId);
  return before.filter(was => !now.some(is => isDeepStrictEqual(was, is)));
}

const statesIn = (
  json: unknown,
) => sql`jsonb_to_recordset(${json}::jsonb) as was(
  id uuid, "enrollmentId" uuid, "carriedFrom" uuid, attended boolean, keepable int, "refundDueOn" date, "refundLines" jsonb,
  withdrawn boolean, "recordIds" uuid[])`;

/** Money has gone back, or been kept as credit, since the ending of `e`. */
export const refundedSinceEnding = sql<boolean>`exists (
  select from ${statesIn(sql`(e.before_ending -> 'invoices')`)}, lateral (
    select from refunds r where invoice_id = was.id and id <> all("recordIds")
      and not exists (select from corrections where refund_id = r.id) offset 0) r)`;

/** Call once the enrollment is active again. */
export async function restoreInvoices(
  context: CallerContext,
  trx: Db,
  states: InvoiceState[],
) {
  const ids = idsOf(states);
  const was = statesIn(JSON.stringify(states));
  await sql`
    update invoices i set enrollment_id = was."enrollmentId", carried_from = was."carriedFrom", attended = was.attended,
      keepable = was.keepable, refund_due_on = was."refundDueOn", refund_lines = was."refundLines",
      status = case when i.status = 'void' and not was.withdrawn then 'unpaid' else i.status end
    from ${was} where i.id = was.id`.execute(trx);
  const discounted = await followSiblings(trx, 'billed', ids);
  await settle(trx, [...ids, ...discounted], context.clock.now(), {
    undoing: true,
  });

  const { rows: waivers } = await sql<{ id: string }>`
    select a.id from ${was} join adjustments a on a.invoice_id = was.id
    where a.kind = 'leaving' and a.id <> all("recordIds")`.execute(trx);
  if (waivers.length > 0) await revokeCredit(context, trx, idsOf(waivers), '');
  // One that has been written off whole since is void for that reason.
  await sql`update invoices i set status = 'void', paid_at = null
    where id = any(${ids}) and amount = 0 and ${writtenOff} > 0`.execute(trx);
}
