import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { notify } from '../notices/notify';
import { namedEnrollments } from './bills';

/** Call in the transaction that edits a class: keeps the old fee, and asks auto-paying families to agree to a higher one. */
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
  if (to < from) return;

  const plans = namedEnrollments(trx)
    .innerJoin('subscriptions as s', 's.enrollmentId', 'e.id')
    .where('c.id', '=', classId)
    .where('s.status', '<>', 'cancelled');
  const ids = (await plans.select('e.id').execute()).map(row => row.id);
  await lock(trx, { enrollments: ids });
  // Once a family has been billed a lowered fee, going back up is a rise like any other.
  await sql`
    update subscriptions s set agreed_amount = least(agreed_amount, greatest(${from},
      (select amount from invoices where enrollment_id = s.enrollment_id order by month desc limit 1)))
    where enrollment_id = any(${ids}) and status <> 'cancelled'`.execute(trx);

  const toAsk = await plans
    .select(['ch.parentId', 'e.childId'])
    .where('s.agreedAmount', '<', to)
    .execute();
  await notify(
    context,
    trx,
    toAsk.map(({ parentId, ...names }) => ({
      parentId,
      kind: 'fee_consent_needed',
      data: { ...names, amount: to },
    })),
  );
}
