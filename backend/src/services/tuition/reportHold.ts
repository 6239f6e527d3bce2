import { type Expression, sql } from 'kysely';
import { owed } from './balances';
import { checking } from './invoices';

// What a reported transfer holds off: the release of an unpaid seat, and auto-pay's charge.
// It does so until staff answer it, and for three days after their first rejection.
// A later report on that invoice holds nothing, or a seat could be kept for ever unpaid.

/** Of an invoice `i`. */
export const heldByReport = (now: Date) =>
  sql<boolean>`(${owed} and coalesce(i.grace_until > ${now}, i.claim_open))`;

/** The enrollment's seat is not released and its card not charged: a report holds, or a card attempt is in doubt. */
export const paymentAwaited = (enrollmentId: Expression<unknown>, now: Date) =>
  sql<boolean>`exists (select from invoices i
    where i.enrollment_id = ${enrollmentId} and (${heldByReport(now)} or ${checking}))`;

/**
 * Of an enrollment `e`. `holding`: a report waits, and no deadline applies. `open`: a later
 * report waits, and the deadline applies. `rejected`: none waits since the branch found no money.
 */
export const transferReport = sql<'holding' | 'open' | 'rejected' | null>`(
  select case
    when bool_or(i.claim_open and i.grace_until is null) then 'holding'
    when bool_or(i.claim_open) then 'open'
    when bool_or(i.rejected_at is not null) then 'rejected' end
  from invoices i where i.enrollment_id = e.id and ${owed})`;
