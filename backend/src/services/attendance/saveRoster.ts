import {
  type attendanceApi,
  byChild,
  type Clash,
  mergeSave,
  type Parsed,
  Problem,
  type RosterRow,
  seoulDay,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { madeBefore, markOf } from '../repeats';
import { record } from './record';
import { readRoster } from './roster';

async function explain(
  trx: Db,
  sessionId: string,
  clashes: { row: RosterRow; mine: Clash['mine'] }[],
): Promise<Clash[]> {
  const marks = byChild(
    await trx
      .selectFrom('attendance')
      .leftJoin('parents', 'parents.id', 'markedBy')
      .select(['childId', 'parents.name as by', 'markedAt as at', 'method'])
      .where('sessionId', '=', sessionId)
      .execute(),
  );
  return clashes.map(({ row: { childId, name, status }, mine }) => ({
    childId,
    name,
    mine,
    theirs: status,
    by: null,
    at: null,
    method: null,
    ...marks.get(childId),
  }));
}

export async function saveRoster(
  context: CallerContext,
  { id, changes }: Parsed<typeof attendanceApi.saveRoster>,
) {
  const { db, caller, clock } = context;
  const mark = markOf(context, changes);
  try {
    return await transaction(db, async trx => {
      await lock(trx, { sessions: id });
      const roster = await readRoster({ db: trx, caller }, { id });
      const { effective, clashes } = mergeSave(
        roster.session,
        roster.items,
        changes,
        seoulDay(clock.now()),
      );
      if (clashes.length > 0)
        throw new Problem('roster_clash', {
          details: await explain(trx, id, clashes),
        });
      return record(context, trx, roster, {
        method: 'manual',
        changes: effective,
        ...mark,
      });
    });
  } catch (error) {
    // A repeat always fails, at the latest on its key, which the history holds once.
    // So it writes nothing, and cannot undo what a colleague has corrected since.
    const earlier = await madeBefore(mark, key =>
      db
        .selectFrom('rosterEvents')
        .select(['idempotencyKey', 'requestHash'])
        .where('sessionId', '=', id)
        .where('actorId', '=', caller.id)
        .where('idempotencyKey', '=', key),
    );
    if (!earlier) throw error;
    return readRoster(context, { id });
  }
}
