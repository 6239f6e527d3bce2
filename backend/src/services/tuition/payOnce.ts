import {
  isOwed,
  type Parsed,
  Problem,
  type tuitionApi,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { onViolation, transaction } from '../../db/transaction';
import { readBill } from './bills';

/** The attempt is stored before the provider is called, so that no second charge can start. */
export async function payOnce(
  context: CallerContext,
  { id, cardToken }: Parsed<typeof tuitionApi.pay>,
) {
  const { db, caller, clock, billing } = context;
  const { enrollmentId, amount } = await readBill(context, { id });
  if (!billing) throw new Problem('cards_unavailable');

  const attempt = await transaction(db, async trx => {
    await lock(trx, { enrollments: enrollmentId });
    if (!isOwed(await readBill({ ...context, db: trx }, { id })))
      throw new Problem('nothing_owed');
    return trx
      .insertInto('payments')
      .values({
        parentId: caller.id,
        invoiceId: id,
        amount,
        method: 'card_once',
        status: 'pending',
        createdAt: clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(
        onViolation('one_charge_per_invoice', new Problem('payment_checking')),
      );
  });

  const result = await billing
    .payOnce(id, { attemptId: attempt.id, amount, cardToken })
    .catch(() => billing.status(id, attempt.id));

  await transaction(db, async trx => {
    await lock(trx, { enrollments: enrollmentId });
    await trx
      .updateTable('payments')
      .set(result)
      .where('id', '=', attempt.id)
      .execute();
    if (result.status === 'failed') return;
    await trx
      .updateTable('invoices')
      .set({ status: 'paid', paidAt: clock.now(), paymentId: attempt.id })
      .where('id', '=', id)
      .execute();
    await trx
      .updateTable('enrollments')
      .set({ status: 'active' })
      .where('id', '=', enrollmentId)
      .where('status', '=', 'pending')
      .execute();
  });
  if (result.status === 'failed') throw new Problem('card_declined');
  return {
    invoice: await readBill(context, { id }),
    payment: { ...attempt, ...result },
  };
}
