import { type classesApi, found, type Parsed, Problem } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { rehearse } from '../../db/rehearse';
import { transaction } from '../../db/transaction';
import { tellCancelled, tellRestored } from '../../services/classes/announce';
import {
  type LockedSession,
  lockSessions,
} from '../../services/classes/sessions';
import { releaseMakeupsDuring } from '../../services/makeups/displaced';
import {
  lessonCreditsAt,
  lockTuitionAt,
} from '../../services/tuition/lessonCredits';
import { assertAsShown, impactOf } from './impact';
import { callOff, putBackOn, uncredit } from './sessionSteps';

type ShownSession = Parsed<typeof classesApi.restoreSession>;
type Cancellation = Parsed<typeof classesApi.cancelSession>;

async function lockAsShown(trx: Db, { id, ...shown }: ShownSession) {
  await lockTuitionAt(trx, sql`s.id = ${id}`);
  const session = found((await lockSessions(trx, sql`s.id = ${id}`))[0]);
  const { date = session.date, startTime = session.startTime } = shown;
  if (date !== session.date || startTime !== session.startTime)
    throw new Problem('session_moved');
  return session;
}

const cancel = (
  context: CallerContext,
  trx: Db,
  session: LockedSession,
  { reason, credit }: Pick<Cancellation, 'reason' | 'credit'>,
) =>
  impactOf(trx, { sessionIds: [session.id] }, async () => {
    if (session.held) throw new Problem('session_held');
    await callOff(context, trx, [session], {
      cancelReason: reason,
      credited: credit,
    });
    await tellCancelled(
      context,
      trx,
      session,
      reason,
      await lessonCreditsAt(trx, [session.id]),
    );
  });

export const readCancelImpact = (
  context: CallerContext,
  { id, credit }: Parsed<typeof classesApi.cancelImpact>,
) =>
  rehearse(context.db, async trx =>
    cancel(context, trx, await lockAsShown(trx, { id }), {
      reason: '',
      credit,
    }),
  );

export const cancelSession = (context: CallerContext, input: Cancellation) =>
  transaction(context.db, async trx => {
    const session = await lockAsShown(trx, input);
    if (session.status !== 'cancelled')
      assertAsShown(
        await cancel(context, trx, session, input),
        input.shownImpact,
      );
    else if (session.credited !== input.credit)
      throw new Problem('cancelled_otherwise');
  });

const restore = (context: CallerContext, trx: Db, session: LockedSession) =>
  impactOf(trx, { sessionIds: [session.id] }, async () => {
    const takenBack = await uncredit(context, trx, [session]);
    await putBackOn(trx, [session], context.clock.now());
    await releaseMakeupsDuring(context, trx, [session.id]);
    await tellRestored(context, trx, session, takenBack);
  });

export const readRestoreImpact = (
  context: CallerContext,
  shown: ShownSession,
) =>
  rehearse(context.db, async trx =>
    restore(context, trx, await lockAsShown(trx, shown)),
  );

export const restoreSession = (context: CallerContext, shown: ShownSession) =>
  transaction(context.db, async trx => {
    const session = await lockAsShown(trx, shown);
    if (session.status === 'cancelled')
      assertAsShown(await restore(context, trx, session), shown.shownImpact);
  });
