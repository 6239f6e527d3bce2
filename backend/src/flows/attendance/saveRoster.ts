import {
  type attendanceApi,
  mergeSave,
  type Parsed,
  type Roster,
  seoulDay,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { sharedTransaction } from '../../db/sharedTransaction';
import { once } from '../../repeats/once';
import {
  addTrips,
  loadMarks,
  loadRoster,
} from '../../services/attendance/roster';
import {
  clashRefusal,
  departureRefusal,
} from '../../services/attendance/saveRefusals';
import { marking } from './marking';
import { record } from './record';

type Save = Parsed<typeof attendanceApi.saveRoster>;

async function merge(
  context: CallerContext,
  trx: Db,
  { id, changes, withdrawMakeups }: Save,
) {
  const { clock } = context;
  const roster = await loadMarks(trx, id);
  const { effective, clashes, departedIds } = mergeSave(
    roster.session,
    roster.items,
    changes,
    seoulDay(clock.now()),
  );
  if (departedIds.length > 0)
    throw await departureRefusal(
      trx,
      roster.session.branchId,
      departedIds,
      changes,
    );
  if (clashes.length > 0) throw await clashRefusal(trx, id, clashes);
  return record(context, trx, roster, {
    method: 'manual',
    changes: effective,
    withdrawMakeups,
  });
}

/** A repeat writes nothing and gets the roster as it now stands, so it cannot undo or hide a colleague's correction. */
export async function saveRoster(context: CallerContext, save: Save) {
  let saved: Roster | undefined;
  async function write(trx: Db) {
    const { revision, ...roster } = await marking(context, trx, save.id, () =>
      merge(context, trx, save),
    );
    saved = roster;
    return String(revision);
  }
  const { repeated } = await once(context, write, '', (db, work) =>
    sharedTransaction(db, save.id, work),
  );
  return saved && !repeated
    ? addTrips(context.db, saved)
    : loadRoster(context.db, save.id);
}
