import {
  absenceRefusal,
  byChild,
  endOf,
  isIdleRider,
  makeupDeadline,
  progressOf,
  type Roster,
  type RosterChange,
  seoulDay,
  withChanges,
  withRevision,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { stopSharing } from '../../db/sharedTransaction';
import { guardiansOfChild, type NewNotice } from '../../notices/notify';
import { makeupRefusal } from '../../services/attendance/saveRefusals';
import {
  type Entry,
  type MakeupAsked,
  store,
} from '../../services/attendance/store';
import { withdrawCorrected } from '../../services/makeups/release';
import { restoreWithdrawn } from '../../services/makeups/restore';

interface Save extends Entry {
  /** The only makeups that it may withdraw; any, if left out. */
  withdrawMakeups?: string[];
}

function noticesOf(
  { session, items }: Roster,
  changes: RosterChange[],
  now: Date,
) {
  const { title, date } = session;
  const today = seoulDay(now);
  const ended = now >= endOf(session);
  const changed = byChild(changes);
  return items.flatMap((row): NewNotice[] => {
    const { childId, name: childName, makeup } = row;
    const change = changed.get(childId);
    // A scan of a child already marked present changes nothing worth telling.
    const status =
      change?.status?.to === change?.status?.from
        ? undefined
        : change?.status?.to;
    const shuttle = isIdleRider(row) ? undefined : change?.shuttle?.to;
    if (status === undefined && shuttle === undefined) return [];
    const makeupBy =
      status === 'absent' &&
      !absenceRefusal({ absent: true, makeup, date }, today)
        ? makeupDeadline(date)
        : undefined;
    return [
      {
        to: guardiansOfChild(childId),
        kind: 'attendance_changed',
        data: {
          childId,
          childName,
          title,
          date,
          status,
          shuttle,
          ended,
          makeupBy,
        },
      },
    ];
  });
}

/** A makeup goes when its absence is corrected, and comes back with it. */
async function followAbsences(
  context: CallerContext,
  trx: Db,
  roster: Roster,
  { changes, withdrawMakeups }: Save,
  makeups: MakeupAsked[],
) {
  const { id } = roster.session;
  const changed = byChild(changes);
  const markOf = ({ childId }: MakeupAsked) => changed.get(childId)?.status;
  if (makeups.some(makeup => markOf(makeup)?.from === 'absent')) {
    stopSharing(trx);
    const withdrawn = await withdrawCorrected(context, trx, [id]);
    const unasked = withdrawn.filter(
      makeup => withdrawMakeups && !withdrawMakeups.includes(makeup.id),
    );
    // The refusal rolls the withdrawals back with the rest of the save.
    if (unasked.length > 0) throw makeupRefusal(roster, unasked);
  }
  const absentAgain = makeups
    .filter(makeup => makeup.withdrawn && markOf(makeup)?.to === 'absent')
    .map(makeup => makeup.childId);
  if (absentAgain.length > 0) {
    stopSharing(trx);
    await restoreWithdrawn(context, trx, id, absentAgain);
  }
}

function withEntry(
  { session, items }: Roster,
  { method, changes }: Entry,
  now: Date,
): Roster {
  const scanned = byChild(method === 'qr' ? changes : []);
  const lateScanAt = now >= endOf(session) ? now.toISOString() : null;
  const rows = withChanges(items, changes).map(row =>
    scanned.has(row.childId) ? { ...row, scanned: true, lateScanAt } : row,
  );
  return {
    session: {
      ...session,
      status: progressOf(rows, session.date, seoulDay(now)),
    },
    items: rows,
  };
}

/** Writes a save or a scan to a locked roster, with all that follows from it, and returns the roster as it now stands. */
export async function record(
  context: CallerContext,
  trx: Db,
  before: Roster,
  save: Save,
): Promise<Roster & { revision: number }> {
  const now = context.clock.now();
  const roster = withEntry(before, save, now);
  const notices = noticesOf(roster, save.changes, now);
  const { revision, makeups } = await store(trx, {
    context,
    roster,
    notices,
    now,
    ...save,
  });
  await followAbsences(context, trx, roster, save, makeups);

  const changed = byChild(save.changes);
  return {
    revision,
    session: roster.session,
    items: roster.items.map(row =>
      withRevision(row, changed.get(row.childId), revision),
    ),
  };
}
