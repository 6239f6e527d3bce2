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

export const saveRoster = (
  context: CallerContext,
  { id, changes }: Parsed<typeof attendanceApi.saveRoster>,
) =>
  transaction(context.db, async trx => {
    const { caller, clock } = context;
    await lock(trx, { sessions: id });
    const roster = await readRoster({ db: trx, caller }, { id });

    // A repeat writes nothing, so it cannot undo what a colleague has corrected since.
    const mark = markOf(context, changes);
    const earlier = await madeBefore(mark, key =>
      trx
        .selectFrom('rosterEvents')
        .select(['idempotencyKey', 'requestHash'])
        .where('sessionId', '=', id)
        .where('actorId', '=', caller.id)
        .where('idempotencyKey', '=', key),
    );
    if (earlier) return roster;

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
