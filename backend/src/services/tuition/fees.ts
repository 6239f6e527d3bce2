import { SEATED } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { notify } from '../../notices/notify';
import { followFeeCut } from './feeCuts';
import { namedEnrollments } from './invoices';
import { monthlyCharge } from './pricing';

/**
 * Call once the class's row has its new fee, in the same transaction. It keeps the old fee,
 * passes a cut on to unpaid coming months, and asks auto-paying families to agree to a rise.
 */
export async function recordFeeChange(
  context: Context,
  trx: Db,
  classId: string,
  { from, to }: { from: number; to: number },
) {
  if (from === to) return;
  await trx
    .insertInto('pastFees')
    .values({ classId, amount: from, endedAt: context.clock.now() })
    .execute();
  if (to < from) {
    const seats = await trx
      .selectFrom('enrollments')
      .select('id')
      .where('classId', '=', classId)
      .where('status', 'in', SEATED)
      .execute();
    return followFeeCut(
      trx,
      seats.map(seat => seat.id),
      context.clock.now(),
    );
  }

  await askConsent(context, trx, sql`e.class_id = ${classId}`, to - from);
}

/** Asks whoever auto-pays such enrollments `e` to agree to their monthly charge, which has just risen `by` so much. */
export async function askConsent(
  context: Context,
  trx: Db,
  enrollments: RawBuilder<boolean>,
  by: number,
) {
  const subscriptions = namedEnrollments(trx)
    .innerJoin('subscriptions as s', 's.enrollmentId', 'e.id')
    .where(enrollments)
    .where('s.status', '<>', 'cancelled');
  const ids = idsOf(await subscriptions.select('e.id').execute());
  await lock(trx, { enrollments: ids });
  // Once a family has been billed a lowered fee, going back up is a rise like any other.
  await sql`
    update subscriptions s set agreed_amount = least(agreed_amount, greatest(${monthlyCharge} - ${by},
      (select amount from invoices where enrollment_id = s.enrollment_id order by month desc limit 1)))
    from enrollments e join classes c on c.id = e.class_id
    where e.id = s.enrollment_id and e.id = any(${ids}) and s.status <> 'cancelled'`.execute(
    trx,
  );
  const toAsk = await subscriptions
    .select([
      's.parentId',
      'e.childId',
      's.id as subscriptionId',
      monthlyCharge.as('amount'),
    ])
    .where('s.agreedAmount', '<', monthlyCharge)
    .execute();
  await notify(
    context,
    trx,
    toAsk.map(({ parentId, ...data }) => ({
      to: { parentId },
      kind: 'fee_consent_needed',
      data,
    })),
  );
}
