import {
  assertScannable,
  type attendanceApi,
  doorState,
  judgeScan,
  type Output,
  type Parsed,
  Problem,
  type Roster,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { childrenOf } from '../../services/families/children';
import { marking } from './marking';
import { record } from './record';
import { loadRoster } from '../../services/attendance/roster';

type CheckIn = typeof attendanceApi.checkIn;

async function scan(
  context: CallerContext,
  trx: Db,
  sessionId: string,
  childId: string | undefined,
): Promise<Output<CheckIn>> {
  const now = context.clock.now();
  const roster = await loadRoster(trx, sessionId);
  assertScannable(roster.session, now);

  const family = await childrenOf(trx, context.scope.familyIds).execute();
  const familyIn = ({ items }: Roster) =>
    items.filter(item => family.some(child => child.id === item.childId));
  const { session } = roster;
  const { result, row } = judgeScan(session, familyIn(roster), childId, now);
  const after =
    result === 'checked_in'
      ? await record(context, trx, roster, {
          method: 'qr',
          changes: [
            {
              childId: row.childId,
              status: { from: row.status, to: 'present' },
            },
          ],
        })
      : roster;
  return {
    result,
    childId: row?.childId ?? null,
    title: session.title,
    startTime: session.startTime,
    children: familyIn(after).map(item => ({
      childId: item.childId,
      name: item.name,
      scanned: item.scanned,
      status: item.status,
      lateScanAt: item.lateScanAt,
      state: doorState(session, item, now),
    })),
  };
}

export const checkIn = (
  context: CallerContext,
  { qrToken, childId }: Parsed<CheckIn>,
) =>
  transaction(context.db, async trx => {
    const coded = await trx
      .selectFrom('sessions')
      .select('id')
      .where('qrToken', '=', qrToken)
      .executeTakeFirst();
    if (!coded) throw new Problem('qr_unknown');
    return marking(context, trx, coded.id, () =>
      scan(context, trx, coded.id, childId),
    );
  });
