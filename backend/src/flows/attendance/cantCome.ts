import {
  absenceApi,
  daysBetween,
  found,
  type Parsed,
  Problem,
  scheduleHorizon,
  seoulDay,
  shiftDay,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { publish, topic } from '../../db/publish';
import { transaction } from '../../db/transaction';
import { guardiansOf, notify } from '../../notices/notify';
import {
  addAbsenceNotices,
  clearDays,
  clearEmptyRanges,
  clearSessions,
  type ComingPlace,
  comingPlaces,
} from '../../services/absences/records';
import { vanLeftFor } from '../../services/shuttle/skips';

type Days = Parsed<typeof absenceApi.withdrawDays>;

/** Staff enter what a family tells them, and reach only their own branch's sessions. */
async function loadChild(
  { scope }: CallerContext,
  db: Db,
  childId: string,
  now: Date,
) {
  const child = await db
    .selectFrom('children')
    .select(['id as childId', 'name as childName', 'familyId'])
    .where('id', '=', childId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  const byStaff = !scope.familyIds.includes(found(child).familyId);
  const reaches = ({ branchId }: { branchId: string }) =>
    !byStaff || branchId === scope.branchId;
  const coming = (await comingPlaces(db, childId, now)).filter(reaches);
  return { ...found(child), byStaff, reaches, coming };
}
type LoadedChild = Awaited<ReturnType<typeof loadChild>>;

const withChild = <T>(
  context: CallerContext,
  childId: string,
  work: (trx: Db, child: LoadedChild, now: Date) => Promise<T>,
) =>
  transaction(context.db, async trx => {
    await lock(trx, { children: childId });
    const now = context.clock.now();
    return work(trx, await loadChild(context, trx, childId, now), now);
  });

/** The session that the family saw, or why it is too late to speak of it. */
async function placeAsShown(
  trx: Db,
  { coming, reaches }: LoadedChild,
  { id, childId, date }: Parsed<typeof absenceApi.withdraw>,
) {
  const place = coming.find(each => each.sessionId === id);
  if (place && date && date !== place.date) throw new Problem('session_moved');
  if (place?.cameByVan) throw new Problem('on_the_way');
  if (place) return place;

  const session = await trx
    .selectFrom('places')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('classes', 'classes.id', 'sessions.classId')
    .select(['status', 'branchId'])
    .where('sessionId', '=', id)
    .where('childId', '=', childId)
    .executeTakeFirst();
  if (!session || !reaches(session)) throw new Problem('not_on_roster');
  throw new Problem(
    session.status === 'cancelled' ? 'session_cancelled' : 'session_begun',
  );
}

/** A family's days to come are taken whole. Today goes by its sessions, since one may have begun, and so do all of staff's. */
function spanOf(
  { coming, byStaff }: LoadedChild,
  { firstDay, lastDay }: Days,
  now: Date,
) {
  const today = seoulDay(now);
  if (lastDay > scheduleHorizon(today))
    throw Problem.at('lastDay', 'absence_out_of_reach');
  const places = coming.filter(
    ({ date, cameByVan }) => firstDay <= date && date <= lastDay && !cameByVan,
  );
  if (byStaff) return { places, singly: places, wholeDays: [] };
  return {
    places,
    singly: places.filter(({ date }) => date === today),
    wholeDays: Array.from({ length: daysBetween(today, lastDay) }, (_, index) =>
      shiftDay(today, index + 1),
    ).filter(day => day >= firstDay),
  };
}

/** The sessions whose van has set off while the child was not coming. It may be past the stop, or have no signal. */
const leftBehind = (db: Db, childId: string, places: ComingPlace[]) =>
  vanLeftFor(
    db,
    childId,
    places.filter(place => place.absenceNotice).map(place => place.sessionId),
  );

/** Open rosters and runs reload, and the child's other guardians hear of it. */
async function announce(
  context: CallerContext,
  trx: Db,
  { childId, childName, familyId, byStaff }: LoadedChild,
  places: ComingPlace[],
  coming: boolean,
) {
  for (const [branchId, { sessionId }] of new Map(
    places.map(place => [place.branchId, place]),
  ))
    await publish(trx, [topic.staff(branchId)], { type: 'roster', sessionId });

  const [first, ...others] = places.filter(
    place => Boolean(place.absenceNotice) === coming,
  );
  if (!first) return;
  const { title, date, startTime } = first;
  await notify(context, trx, [
    {
      to: { ...guardiansOf(familyId), except: context.caller.id },
      kind: 'absence_told',
      data: {
        childId,
        childName,
        coming,
        byStaff,
        title,
        date,
        startTime,
        lastDay: others.at(-1)?.date,
      },
    },
  ]);
  if (coming && (await leftBehind(trx, childId, places)).length > 0)
    await notify(context, trx, [
      {
        to: guardiansOf(familyId),
        kind: 'van_has_left',
        data: { childId, childName, date },
      },
    ]);
}

const asTold = (place: ComingPlace, reason: string | null, now: Date) => ({
  ...place,
  absenceNotice: { reason, at: now.toISOString() },
});

export async function listComingSessions(
  context: CallerContext,
  { id }: { id: string },
) {
  const { childName, coming } = await loadChild(
    context,
    context.db,
    id,
    context.clock.now(),
  );
  const items = coming.filter(place => !place.cameByVan);
  return {
    childName,
    items,
    vanLeftFor: await leftBehind(context.db, id, items),
  };
}

export const tellAbsence = (
  context: CallerContext,
  { reason, ...shown }: Parsed<typeof absenceApi.tell>,
) =>
  withChild(context, shown.childId, async (trx, child, now) => {
    const place = await placeAsShown(trx, child, shown);
    await clearSessions(trx, child.childId, [place]);
    await addAbsenceNotices(trx, child.childId, [
      { date: place.date, sessionId: place.sessionId, reason, createdAt: now },
    ]);
    await announce(context, trx, child, [place], false);
    return asTold(place, reason, now);
  });

export const withdrawAbsence = (
  context: CallerContext,
  shown: Parsed<typeof absenceApi.withdraw>,
) =>
  withChild(context, shown.childId, async (trx, child, now) => {
    const place = await placeAsShown(trx, child, shown);
    await clearSessions(trx, child.childId, [place]);
    await clearEmptyRanges(trx, child.childId, seoulDay(now));
    await announce(context, trx, child, [place], true);
  });

export const tellAbsentDays = (
  context: CallerContext,
  { reason, ...days }: Parsed<typeof absenceApi.tellDays>,
) =>
  withChild(context, days.id, async (trx, child, now) => {
    const { places, singly, wholeDays } = spanOf(child, days, now);
    if (places.length === 0) throw Problem.at('firstDay', 'no_class_in_days');
    await clearDays(trx, days.id, wholeDays);
    await clearSessions(trx, days.id, singly);
    await addAbsenceNotices(
      trx,
      days.id,
      [...singly, ...wholeDays.map(date => ({ date, sessionId: null }))].map(
        ({ date, sessionId }) => ({
          date,
          sessionId,
          reason,
          createdAt: now,
        }),
      ),
    );
    await announce(context, trx, child, places, false);
    return { items: places.map(place => asTold(place, reason, now)) };
  });

export const withdrawAbsentDays = (context: CallerContext, days: Days) =>
  withChild(context, days.id, async (trx, child, now) => {
    const { places, singly, wholeDays } = spanOf(child, days, now);
    await clearDays(trx, days.id, wholeDays);
    await clearSessions(trx, days.id, singly);
    await clearEmptyRanges(trx, days.id, seoulDay(now));
    await announce(context, trx, child, places, true);
  });
