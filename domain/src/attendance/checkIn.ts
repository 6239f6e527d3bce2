import { Problem } from '../problems';
import { endOf, scanResult } from './rules';
import type { RosterRow, Session } from './schemas';

/** Where a child stands for the parent who scans. In the last two the coach's mark holds, and a scan changes nothing. */
export const DOOR_STATES = [
  'expected',
  'present',
  'changed_by_coach',
  'marked_by_coach',
] as const;
export type DoorState = (typeof DOOR_STATES)[number];

type Scanned = Pick<RosterRow, 'childId' | 'status' | 'scanned'>;

export function doorState(
  session: Session,
  row: Scanned,
  now: Date,
): DoorState {
  if (row.status === 'present') return 'present';
  if (row.scanned) return 'changed_by_coach';
  return row.status && now >= endOf(session) ? 'marked_by_coach' : 'expected';
}

/** What a scan comes to for a family's children on a roster, and the one child that it is about, if any. */
export function judgeScan<R extends Scanned>(
  session: Session,
  family: R[],
  childId: string | undefined,
  now: Date,
) {
  if (!childId && family.length > 1) {
    const states = family.map(row => doorState(session, row, now));
    if (states.every(state => state === 'marked_by_coach'))
      throw new Problem('session_over');
    return {
      result: states.includes('expected')
        ? 'choose_child'
        : 'already_checked_in',
    } as const;
  }
  const row = family.find(each => !childId || each.childId === childId);
  if (!row) throw new Problem('not_on_roster');
  return { result: scanResult(session, row, now), row } as const;
}
