import { type Correction, type DeskRecord, Problem } from '@hoopbell/domain';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Actor } from '../../audit/audit';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { balances, billed } from './balances';

type Undone = 'paymentId' | 'refundId' | 'adjustmentId';

/** The correction that undid the record with this alias, or null. */
export const correctionOf = (undone: Undone, alias: string) =>
  sql<Correction | null>`(
    select json_build_object('reason', fix.reason, 'recordedBy', coalesce(author.name, ''), 'createdAt', fix.created_at)
    from corrections fix left join parents author on author.id = fix.recorded_by
    where ${sql.ref(`fix.${undone}`)} = ${sql.ref(`${alias}.id`)})`;

const UNDONE_BY = { refunds: 'refundId', adjustments: 'adjustmentId' } as const;

/** The refunds or adjustments `r` that meet a condition, oldest first. */
export async function deskRecords<T extends keyof typeof UNDONE_BY>(
  db: Db,
  table: T,
  condition: RawBuilder<unknown>,
) {
  const { rows } = await sql<
    Selectable<Tables[T]> & Pick<DeskRecord, 'undone'> & { author: string }
  >`
    select r.*, coalesce((select name from parents where id = r.recorded_by), '') as author,
      ${correctionOf(UNDONE_BY[table], 'r')} as undone
    from ${sql.table(table)} r where ${condition} order by r.created_at`.execute(
    db,
  );
  return rows.map(row => ({ ...row, recordedBy: row.author }));
}

/** Stores that a record was a mistake, which can be said of it only once. */
export async function recordCorrection(
  { caller, clock }: Actor,
  trx: Db,
  undone: Undone,
  { id, reason }: { id: string; reason: string },
) {
  const stored = await trx
    .insertInto('corrections')
    .values({
      [undone]: id,
      reason,
      recordedBy: caller?.id,
      createdAt: clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw new Problem('already_undone');
}

/**
 * What enrolling again has billed since then for this invoice's child, class and month.
 * Undoing a refund or a write-off must not make the family pay for that month twice.
 */
export async function billedAgain(trx: Db, invoiceId: string, since: string) {
  const { total } = await balances(trx)
    .clearSelect()
    .select(sql<number>`coalesce(sum(${billed}), 0)`.as('total'))
    .where(
      sql<boolean>`(e.child_id, e.class_id, i.month) = (
        select child_id, class_id, month from invoices
        join enrollments on enrollments.id = enrollment_id where invoices.id = ${invoiceId})`,
    )
    .where('i.id', '<>', invoiceId)
    .where('i.createdAt', '>=', since)
    .executeTakeFirstOrThrow();
  return total;
}
