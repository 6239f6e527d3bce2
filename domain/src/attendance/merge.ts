import { Problem } from '../problems';
import { canMark } from './rules';
import type { RosterChange, RosterRow, Session } from './schemas';

export type Marks = Pick<RosterRow, 'childId' | 'status' | 'shuttle'>;

export function withChange<R extends Marks>(
  row: R,
  change: RosterChange | undefined,
): R {
  if (!change) return row;
  return {
    ...row,
    status: change.status ? change.status.to : row.status,
    shuttle: change.shuttle ? change.shuttle.to : row.shuttle,
  };
}

export const byChild = <T extends { childId: string }>(items: readonly T[]) =>
  new Map(items.map(item => [item.childId, item]));

export function withChanges<R extends Marks>(
  rows: R[],
  changes: readonly RosterChange[],
) {
  const changed = byChild(changes);
  return rows.map(row => withChange(row, changed.get(row.childId)));
}

/**
 * Sorts a save into what it really changes and where it clashes with the stored
 * roster. Only a status can clash: a checkbox that is no longer what the coach
 * saw is already what the coach wants.
 */
export function mergeSave<R extends Marks>(
  session: Pick<Session, 'date' | 'status'>,
  rows: R[],
  changes: RosterChange[],
  today: string,
) {
  if (session.status === 'cancelled') throw new Problem('session_cancelled');
  const stored = byChild(rows);
  const effective: RosterChange[] = [];
  const clashes: { row: R; mine: Marks['status'] }[] = [];

  changes.forEach(({ childId, status, shuttle }, index) => {
    const row = stored.get(childId);
    if (!row) throw Problem.at(`changes.${index}.childId`, 'left_roster');
    if (status && !canMark(status.to, session.date, today)) {
      throw Problem.at(`changes.${index}.status`, 'too_early_to_mark');
    }
    const change: RosterChange = { childId };
    if (status && status.to !== row.status) {
      if (status.from === row.status) change.status = status;
      else clashes.push({ row, mine: status.to });
    }
    if (shuttle && shuttle.to !== row.shuttle)
      change.shuttle = { from: row.shuttle, to: shuttle.to };
    if (change.status || change.shuttle) effective.push(change);
  });
  return { effective, clashes };
}
