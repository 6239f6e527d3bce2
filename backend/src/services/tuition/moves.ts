import { factsOf, type InvoiceLine, priceMonth } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context, SweepStep } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { askConsent } from './fees';
import { priceLines, storePrices } from './lines';
import { runningSubscriptions } from './payers';
import { monthlyCharge } from './pricing';
import { settle } from './settle';
import { closeSubscription, realignSubscriptions } from './subscriptionState';

// What a change of class does to money. The caller holds the family's locks.

/** Hands an enrollment's invoices from a month on to another, at that one's fee. They were issued ahead of their month. */
export async function passOnInvoices(
  trx: Db,
  fromId: string,
  toId: string,
  firstMonth: string,
  now: Date,
) {
  const { rows } = await sql<{ id: string; lines: InvoiceLine[]; fee: number }>`
    update invoices i set enrollment_id = e.id from enrollments e join classes c on c.id = e.class_id
    where e.id = ${toId} and i.enrollment_id = ${fromId} and i.month >= ${firstMonth}
    returning i.id, ${priceLines} as lines, c.monthly_fee as fee`.execute(trx);
  const prices = rows.map(({ id, lines, fee }) => ({
    id,
    ...priceMonth({ ...factsOf(lines), fee }),
  }));
  await settle(trx, await storePrices(trx, prices), now);
}

/** For a move that is undone. If both enrollments are on auto-pay by now, the older one's card stays. */
export async function takeAutopayBack(trx: Db, fromId: string, toId: string) {
  const running = await runningSubscriptions(trx)
    .where('e.id', 'in', [fromId, toId])
    .execute();
  const second =
    running.length > 1 && running.find(each => each.enrollmentId === fromId);
  if (second) await closeSubscription(trx, second.id);
  await trx
    .updateTable('subscriptions')
    .set({ enrollmentId: toId, carriedOver: false })
    .where('enrollmentId', '=', fromId)
    .execute();
  await realignSubscriptions(trx, [toId]);
}

/** Once auto-pay has followed a child into this enrollment, asks its payer to agree if it costs more. */
export async function askAboutCarriedAutopay(
  context: Context,
  trx: Db,
  enrollmentId: string,
) {
  const chargeWhere = (column: string) => sql`(
    select ${monthlyCharge} from enrollments e join classes c on c.id = e.class_id where ${sql.ref(column)} = s.enrollment_id limit 1)`;
  const { rows } = await sql<{ rise: number }>`
    update subscriptions s set carried_over = false where enrollment_id = ${enrollmentId} and carried_over
    returning ${chargeWhere('e.id')} - ${chargeWhere('e.moved_to')} as rise`.execute(
    trx,
  );
  const rise = rows[0]?.rise ?? 0;
  if (rise > 0)
    await askConsent(context, trx, sql`e.id = ${enrollmentId}`, rise);
}

/** Auto-pay follows a planned move only when it has paid the old class's last month. */
export const askAboutCarriedAutopays: SweepStep = async (context, stopping) => {
  const { rows } = await sql<{
    id: string;
  }>`select enrollment_id as id from subscriptions where carried_over`.execute(
    context.db,
  );
  for (const { id } of rows) {
    if (stopping?.aborted) return;
    await transaction(context.db, async trx => {
      await lock(trx, { enrollments: id });
      await askAboutCarriedAutopay(context, trx, id);
    });
  }
};
