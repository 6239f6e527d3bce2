import { type attendanceApi, type Parsed, Problem } from '@hoopbell/domain';
import { randomBytes } from 'node:crypto';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { publish, topic } from '../../db/publish';
import { transaction } from '../../db/transaction';
import { loadRoster } from './roster';

export const setMethod = (
  { db }: CallerContext,
  { id, method }: Parsed<typeof attendanceApi.setMethod>,
) =>
  transaction(db, async trx => {
    await lock(trx, { sessions: id });
    const { session } = await loadRoster(trx, id);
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
