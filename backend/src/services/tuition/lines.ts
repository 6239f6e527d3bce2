import type { AdjustmentKind, InvoiceLine } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Actor } from '../../audit/audit';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';

// An invoice's lines: those of its price, and then its adjustments. The database keeps
// `amount` equal to their sum. Whoever changes them calls `settle` afterwards.

/** Of the invoice `i`. */
export const priceLines = sql<
  InvoiceLine[]
>`coalesce(i.lines, jsonb_build_array(jsonb_build_object('kind', 'fee', 'amount', i.amount)))`;

const standing = sql`adjustments a where invoice_id = i.id and not exists (select from corrections where adjustment_id = a.id)`;

/** Why a debt was given up is for staff alone. */
export const invoiceLines = sql<InvoiceLine[]>`${priceLines} || coalesce((
  select jsonb_agg(jsonb_strip_nulls(jsonb_build_object('kind', kind, 'amount', amount, 'date', date,
    'reason', case when kind <> 'write_off' then nullif(reason, '') end)) order by created_at) from ${standing}), '[]')`;

export const adjusted = sql<number>`(select coalesce(sum(amount), 0)::int from ${standing})`;
export const writtenOff = sql<number>`(select coalesce(-sum(amount), 0)::int from ${standing} and kind = 'write_off')`;
export const waivedOnLeaving = sql<number>`(select coalesce(-sum(amount), 0)::int from ${standing} and kind = 'leaving')`;

/** What the family was let off a month that the child still has. */
export const letOff = sql<number>`(select coalesce(-sum(amount), 0)::int from ${standing}
  and amount < 0 and kind in ('adjustment', 'cancelled_lesson'))`;

export interface NewAdjustment {
  invoiceId: string;
  kind: AdjustmentKind;
  amount: number;
  reason?: string;
  date?: string;
}

export async function storeAdjustments(
  { caller, clock }: Actor,
  trx: Db,
  adjustments: NewAdjustment[],
) {
  const { rows } = await sql<{ id: string; invoiceId: string; amount: number }>`
    insert into adjustments (invoice_id, kind, amount, reason, date, recorded_by, created_at)
    select "invoiceId", kind, amount, coalesce(reason, ''), date, ${caller?.id}, ${clock.now()}
    from jsonb_to_recordset(${JSON.stringify(adjustments)}) as given("invoiceId" uuid, kind text, amount int, reason text, date date)
    returning id, invoice_id, amount`.execute(trx);
  return rows;
}

/** Gives invoices a new price, except one that adjustments have already taken below it. */
export async function storePrices(
  trx: Db,
  prices: { id: string; lines: InvoiceLine[]; amount: number }[],
) {
  if (prices.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    update invoices i set lines = priced.lines
    from jsonb_to_recordset(${JSON.stringify(prices)}) as priced(id uuid, lines jsonb, amount int)
    where i.id = priced.id and priced.amount + ${adjusted} >= 0 returning i.id`.execute(
    trx,
  );
  return idsOf(rows);
}
