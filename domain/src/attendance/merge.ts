import { Problem } from '../problems';
import { canMark } from './rules';
import type { NamedChild, RosterChange, RosterRow, Session } from './schemas';

export const ROSTER_FIELDS = ['status', 'shuttle'] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

export type Marks = Pick<
  RosterRow,
  'childId' | RosterField | 'lateScanAt' | 'revisions'
>;

/** Of two readings of one roster, the higher has seen more of its saves and scans. */
export const revisionOf = (rows: Marks[]) =>
  Math.max(0, ...rows.flatMap(row => Object.values(row.revisions)));

export function withChange<R extends Marks>(
  row: R,
  change: RosterChange | undefined,
): R {
  if (!change) return row;
  return {
    ...row,
    status: change.status ? change.status.to : row.status,
    shuttle: change.shuttle ? change.shuttle.to : row.shuttle,
    lateScanAt: change.status ? null : row.lateScanAt,
  };
}

/** Notes which history entry has stored a row's change. */
export const withRevision = <R extends Marks>(
  row: R,
  change: RosterChange | undefined,
  revision: number,
): R => ({
  ...row,
  revisions: {
    status: change?.status ? revision : row.revisions.status,
    shuttle: change?.shuttle ? revision : row.revisions.shuttle,
  },
});

export const byChild = <T extends { childId: string }>(items: readonly T[]) =>
  new Map(items.map(item => [item.childId, item]));

export function withChanges<R extends Marks>(
  rows: R[],
  changes: readonly RosterChange[],
) {
  const changed = byChild(changes);
  return rows.map(row => withChange(row, changed.get(row.childId)));
}

export function leftRoster(departed: NamedChild[], changes: RosterChange[]) {
  const gone = byChild(departed);
  const names = departed.flatMap(child => child.name || []).join(', ');
  return new Problem('left_roster', {
    values: { names: names && ` (${names})` },
    details: departed,
    fields: Object.fromEntries(
      changes.flatMap(({ childId }, index) =>
        gone.has(childId) ? [[`changes.${index}.childId`, 'left_roster']] : [],
      ),
    ),
  });
}

/** Whether someone else has written this value since the coach saw it. */
export const isOvertaken = (
  row: Marks,
  field: RosterField,
  { from, seen = Infinity }: { from: unknown; seen?: number },
) => from !== row[field] || seen < row.revisions[field];

/** Marking a late scan present again is a change: it settles the scan. */
export const isChange = (row: Marks, field: RosterField, to: unknown) =>
  to !== row[field] || (field === 'status' && row.lateScanAt !== null);

/** Sorts a save into what it really changes and where it clashes with the stored roster. */
export function mergeSave<R extends Marks>(
  session: Pick<Session, 'date' | 'status'>,
  rows: R[],
  changes: RosterChange[],
  today: string,
) {
  if (session.status === 'cancelled') throw new Problem('session_cancelled');
  const stored = byChild(rows);
  const effective: RosterChange[] = [];
  const clashes: { row: R; field: RosterField; mine: Marks[RosterField] }[] =
    [];
  const departedIds: string[] = [];

  function merge<F extends RosterField>(
    row: R,
    field: F,
    step: { from: Marks[F]; to: Marks[F]; seen?: number } | undefined,
  ) {
    if (!step || !isChange(row, field, step.to)) return undefined;
    if (step.to === row[field] || !isOvertaken(row, field, step))
      return { from: row[field], to: step.to };
    clashes.push({ row, field, mine: step.to });
    return undefined;
  }

  changes.forEach(({ childId, status, shuttle }, index) => {
    const row = stored.get(childId);
    if (!row) {
      departedIds.push(childId);
      return;
    }
    if (status && !canMark(status.to, session.date, today)) {
      throw Problem.at(`changes.${index}.status`, 'too_early_to_mark');
    }
    const change = {
      childId,
      status: merge(row, 'status', status),
      shuttle: merge(row, 'shuttle', shuttle),
    };
    if (change.status || change.shuttle) effective.push(change);
  });
  return { effective, clashes, departedIds };
}
