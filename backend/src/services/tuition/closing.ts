import { Problem } from '@hoopbell/domain';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { owed, unresolved } from './bills';
import { closePlan, realignPlans } from './planState';
import { dropCard } from './savedCards';

// What the end of an enrollment does to its money.

/** Cancels the enrollments' plans at the provider and here. Call it outside a transaction. */
export async function cancelAutopayFor(
  context: Context,
  enrollmentIds: string[],
) {
  const plans = await context.db
    .selectFrom('subscriptions')
    .select(['id', 'enrollmentId', 'providerRef'])
    .where(eb => eb('enrollmentId', '=', eb.fn.any(eb.val(enrollmentIds))))
    .where('status', '<>', 'cancelled')
    .execute();
  for (const plan of plans) {
    if (context.billing && !(await dropCard(context, plan)))
      throw new Problem('autopay_not_cancelled');
    await transaction(context.db, async trx => {
      await lock(trx, { enrollments: plan.enrollmentId });
      await closePlan(trx, plan.id);
    });
  }
}

/** After an end month is set: closes the plan, unless it still has a month up to then to pay. */
export const stopAutopayPastEnd = (context: Context, enrollmentId: string) =>
  transaction(context.db, async trx => {
    await lock(trx, { enrollments: enrollmentId });
    await realignPlans(trx, [enrollmentId]);
  });

/** A card attempt is in doubt or a transfer is claimed. The caller holds the enrollment's lock. */
export async function hasUnresolvedPayment(trx: Db, enrollmentId: string) {
  const invoice = await trx
    .selectFrom('invoices as i')
    .select('id')
    .where('enrollmentId', '=', enrollmentId)
    .where(unresolved)
    .executeTakeFirst();
  return Boolean(invoice);
}

/** Voids what is owed for the months after `afterMonth`, or for all of them. */
export async function voidInvoices(
  trx: Db,
  enrollmentId: string,
  afterMonth: string | null,
) {
  await trx
    .updateTable('invoices as i')
    .set({ status: 'void', claimOpen: false })
    .where('enrollmentId', '=', enrollmentId)
    .where('month', '>', afterMonth ?? '')
    .where(owed)
    .execute();
}
