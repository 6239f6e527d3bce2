import {
  found,
  type managementApi,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { assertAdminOf } from '../access';
import { notify } from '../notices/notify';
import { callOff, lockSessions, pupilsAt, putBackOn } from './sessions';

async function ownSession({ caller }: CallerContext, trx: Db, id: string) {
  const session = found((await lockSessions(trx, sql`s.id = ${id}`))[0]);
  assertAdminOf(caller, session.branchId);
  return session;
}

export const cancelSession = (
  context: CallerContext,
  { id, reason }: Parsed<typeof managementApi.cancelSession>,
) =>
  transaction(context.db, async trx => {
    const session = await ownSession(context, trx, id);
    if (session.status === 'cancelled') return;
    if (session.held) throw new Problem('session_held');
    await callOff(context, trx, [session], { cancelReason: reason });
    await notify(
      context,
      trx,
      (await pupilsAt(trx, [session])).map(({ parentId, ...place }) => ({
        parentId,
        kind: 'session_cancelled',
        data: { ...place, reason },
      })),
    );
  });

export const restoreSession = (
  context: CallerContext,
  { id }: { id: string },
) =>
  transaction(context.db, async trx => {
    const session = await ownSession(context, trx, id);
    if (session.status !== 'cancelled') return;
    await putBackOn(trx, [session], context.clock.now());
    await notify(
      context,
      trx,
      (await pupilsAt(trx, [session])).map(({ parentId, ...data }) => ({
        parentId,
        kind: 'session_restored',
        data,
      })),
    );
  });
