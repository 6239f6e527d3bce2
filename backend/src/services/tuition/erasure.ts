import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { creditOf, isOwedBack, owed } from './balances';

/** Blanks what staff typed on a deleted account's money records, since it may name the family. */
export async function eraseReasons(trx: Db, familyId: string) {
  await sql`
    with theirs as (
      select i.id from invoices i
      join enrollments e on e.id = i.enrollment_id
      join children ch on ch.id = e.child_id where ch.family_id = ${familyId}),
    paid as (select id from payments where invoice_id in (table theirs)),
    refunded as (update refunds set reason = '' where invoice_id in (table theirs) returning id),
    adjusted as (update adjustments set reason = '' where invoice_id in (table theirs) returning id),
    standing as (
      update standing_lines set reason = '' where enrollment_id in (
        select e.id from enrollments e join children ch on ch.id = e.child_id where ch.family_id = ${familyId})),
    priced as (
      update invoices set lines = (select jsonb_agg(line - 'reason') from jsonb_array_elements(lines) line)
      where id in (table theirs) and lines @? '$[*].reason')
    update corrections set reason = ''
    where payment_id in (table paid) or refund_id in (table refunded) or adjustment_id in (table adjusted)`.execute(
    trx,
  );
}

export const eraseCardLabels = (trx: Db, parentId: string) =>
  sql`update payments set new_subscription = new_subscription - 'cardLabel' where parent_id = ${parentId}`.execute(
    trx,
  );

const gaveUnspentCredit = sql<boolean>`(exists (select from credit_moves where invoice_id = i.id and amount < 0 offset 0)
  and ${creditOf(sql.ref('ch.familyId'), sql`(select branch_id from classes where id = e.class_id)`)} > 0)`;

/**
 * The invoice `i` of `e` calls for a deleted account's number and the name of its child `ch`:
 * money is owed in either direction, or a reported transfer is unanswered.
 */
export const needsContact = sql<boolean>`(${owed} or i.claim_open or ${isOwedBack} or ${gaveUnspentCredit})`;
