import {
  assertScannable,
  type attendanceApi,
  type Output,
  type Parsed,
  Problem,
  scanResult,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { childrenOf } from '../family/children';
import { record } from './record';
import { loadRoster } from './roster';

type CheckIn = typeof attendanceApi.checkIn;

export const checkIn = (
  context: CallerContext,
  { qrToken, childId }: Parsed<CheckIn>,
) =>
  transaction(context.db, async (trx): Promise<Output<CheckIn>> => {
    const now = context.clock.now();
    const coded = await trx
      .selectFrom('sessions')
      .select('id')
      .where('qrToken', '=', qrToken)
      .executeTakeFirst();
    if (!coded) throw new Problem('qr_unknown');
    await lock(trx, { sessions: coded.id });
    const roster = await loadRoster(trx, coded.id);
    assertScannable(roster.session, now);

    const family = await childrenOf(trx, context.caller.id).execute();
    const listed = roster.items.filter(item =>
      family.some(child => child.id === item.childId),
    );
    const about = (scannedNow?: string) => ({
      title: roster.session.title,
      startTime: roster.session.startTime,
      children: listed.map(item => ({
        childId: item.childId,
        name: item.name,
        scanned: item.scanned || item.childId === scannedNow,
      })),
    });
    if (!childId && listed.length > 1)
      return { result: 'choose_child', childId: null, ...about() };

    const row = childId
      ? listed.find(item => item.childId === childId)
      : listed[0];
    if (!row) throw new Problem('not_on_roster');
    const result = scanResult(roster.session, row, now);
    if (result === 'checked_in') {
      await record(context, trx, roster, {
        method: 'qr',
        changes: [
          { childId: row.childId, status: { from: row.status, to: 'present' } },
        ],
      });
    }
    return { result, childId: row.childId, ...about(row.childId) };
  });
