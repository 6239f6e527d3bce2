import type { makeupsApi, Parsed } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { transaction } from '../../db/transaction';
import { notify, staffOf } from '../../notices/notify';
import { about, changeMakeup } from './change';
import { lockForDecision } from './decide';
import { assertUntaken } from './release';

/** The family gives a makeup up. The absence can then be requested for again, within its 30 days. */
export const withdrawMakeup = (
  context: CallerContext,
  shown: Parsed<typeof makeupsApi.withdraw>,
) =>
  transaction(context.db, async trx => {
    const makeup = await lockForDecision(context, trx, shown);
    if (makeup.withdrawnByFamily) return makeup;
    await assertUntaken(trx, makeup, context.clock.now());

    if (makeup.status === 'approved' && makeup.target)
      await notify(context, trx, [
        {
          to: staffOf(makeup.branchId, 'makeup.decide'),
          kind: 'makeup_given_up',
          data: { ...about(makeup), session: makeup.target },
        },
      ]);
    return changeMakeup(context, trx, makeup, {
      status: 'withdrawn',
      withdrawnByFamily: true,
    });
  });
