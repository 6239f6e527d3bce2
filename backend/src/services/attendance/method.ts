import { type attendanceApi, type Parsed, Problem } from '@hoopbell/domain';
import { randomBytes } from 'node:crypto';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { publish, topic } from '../../realtime/publish';
import { readRoster } from './roster';

export const setMethod = (
  { db, caller }: CallerContext,
  { id, method }: Parsed<typeof attendanceApi.setMethod>,
) =>
  transaction(db, async trx => {
    await lock(trx, { sessions: id });
    const { session } = await readRoster({ db: trx, caller }, { id });
    if (session.status === 'cancelled') throw new Problem('session_cancelled');
    const { qrToken } = await trx
      .updateTable('sessions')
      // One code for the session's life, so one already on show at the door stays good.
      .set(eb => ({
        attendanceMethod: method,
        qrToken: eb.fn.coalesce(
          'qrToken',
          eb.val(randomBytes(16).toString('hex')),
        ),
      }))
      .where('id', '=', id)
      .returning('qrToken')
      .executeTakeFirstOrThrow();
    await publish(trx, [topic.staff(session.branchId)], {
      type: 'roster',
      sessionId: id,
    });
    return {
      ...session,
      attendanceMethod: method,
      qrToken: method === 'qr' ? qrToken : null,
    };
  });
