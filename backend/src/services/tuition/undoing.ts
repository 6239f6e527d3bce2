import { type KnockOn, Problem, totalOf } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { money, owed } from './balances';
import { storeAdjustments } from './lines';
import { afterLeaving } from './refundsDue';
import { booksAround, settle } from './settle';

// What undoing a record does to the rest of a family's books.

async function readBooks(trx: Db, invoiceIds: string[]) {
  const { rows } = await sql<
    KnockOn['owedAgain'][number] & {
      enrollmentId: string;
      drawn: number;
      gone: boolean;
      givenUp: number;
    }
  >`
    select i.id, i.enrollment_id, i.month, ch.name as child_name, m.owed as amount, m.drawn,
      (select title from classes where id = e.class_id) as class_title,
      (i.keepable = 0 or ${afterLeaving}) is true as gone,
      least(m.owed, coalesce(m.billed - m.refunded - i.keepable, 0)) as given_up
    from ${booksAround(invoiceIds)}, lateral ${money} m
    where ${owed} or exists (select from credit_moves where invoice_id = i.id)
    order by i.month, ch.name`.execute(trx);
  return {
    invoices: rows,
    credit: rows.reduce((sum, { drawn }) => sum - drawn, 0),
  };
}

/**
 * Runs `undo` on records of these locked invoices, settles the books, and tells what that did.
 * A month that the child has left does not become owed beyond what the branch was to keep.
 */
export async function undoAndSettle(
  context: Context,
  trx: Db,
  invoiceIds: string[],
  undo: () => Promise<unknown>,
) {
  const now = context.clock.now();
  const before = await readBooks(trx, invoiceIds);
  async function changes() {
    const { invoices, credit } = await readBooks(trx, invoiceIds);
    const owedBefore = (id: string) =>
      totalOf(before.invoices.filter(each => each.id === id));
    return {
      owedAgain: invoices
        .map(each => ({ ...each, amount: each.amount - owedBefore(each.id) }))
        .filter(each => each.amount > 0),
      creditChange: credit - before.credit,
    };
  }

  await undo();
  await settle(trx, invoiceIds, now, { undoing: true });

  const { owedAgain } = await changes();
  const voided = idsOf(owedAgain.filter(each => each.gone));
  const cutShort = owedAgain.filter(each => !each.gone && each.givenUp > 0);
  await sql`update invoices set status = 'void' where id = any(${voided})`.execute(
    trx,
  );
  await storeAdjustments(
    context,
    trx,
    cutShort.map(({ id, givenUp }) => ({
      invoiceId: id,
      kind: 'leaving',
      amount: -givenUp,
    })),
  );
  await settle(trx, [...invoiceIds, ...idsOf(owedAgain)], now);
  return { ...(await changes()), voided };
}

export function assertKnockOn(
  shownOwed: number | undefined,
  { owedAgain }: KnockOn,
) {
  if (shownOwed !== undefined && shownOwed !== totalOf(owedAgain))
    throw new Problem('invoice_changed');
}
