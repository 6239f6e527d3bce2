import {
  byChild,
  type RideNews,
  type Rider,
  ridersIn,
  type Run,
  standingEvents,
  timesOfRun,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { publish, toAccounts, topic } from '../../db/publish';
import { guardiansOf, type NewNotice, staffOf } from '../../notices/notify';
import type { LoadedRun } from './runs';

/** Has the open screens of a branch's staff, and of these families' guardians, read again. */
export async function announceRides(
  trx: Db,
  branchId: string,
  ...familyIds: string[]
) {
  const event = { type: 'shuttle' } as const;
  await publish(trx, [topic.staff(branchId)], event);
  if (familyIds.length > 0)
    await toAccounts(
      sql`select parent_id from guardians where family_id = any(${familyIds})`,
      event,
    ).execute(trx);
}

/** What every alert says of its run. */
export const aboutRun = (
  { id, date, vanName, direction }: Run,
  time: string,
) => ({
  runId: id,
  date,
  vanName,
  direction,
  time,
});

function newsOf(rider: Rider | undefined): RideNews['news'] {
  if (!rider || rider.state === 'waiting' || rider.state === 'not_riding')
    return 'none';
  return rider.state === 'aboard' && rider.notMetAt ? 'not_met' : rider.state;
}

/** Each family hears how its child now stands, and not every step of a run that was sent late. */
function familyNews(before: LoadedRun, after: LoadedRun) {
  const [was, is] = [byChild(before.riders), byChild(after.riders)];
  const undone = new Set(after.events.map(event => event.eventId));
  const takenBack = standingEvents(before.events).filter(event =>
    undone.has(event.id),
  );
  const { date, direction, vanName } = after;

  return [...new Map([...was, ...is]).values()].flatMap(
    ({ childId, name, familyId, stopName }): NewNotice[] => {
      const rider = is.get(childId);
      const news = newsOf(rider);
      const metBy = rider?.metBy ?? null;
      if (
        news === newsOf(was.get(childId)) &&
        metBy === (was.get(childId)?.metBy ?? null)
      )
        return [];
      const corrected = takenBack.some(event => event.childId === childId);
      const data = {
        childId,
        childName: name,
        date,
        direction,
        vanName,
        stopName,
        news,
        corrected,
        metBy,
        at: rider?.at ?? null,
      };
      return [{ to: guardiansOf(familyId), kind: 'ride_news', data }];
    },
  );
}

const leftAboard = (run: Run) => (run.reopened ? ridersIn(run, 'aboard') : []);

export function noticesOfEvents(
  before: LoadedRun,
  after: LoadedRun,
): NewNotice[] {
  const known = byChild(leftAboard(before));
  return [
    ...familyNews(before, after),
    ...leftAboard(after)
      .filter(rider => !known.has(rider.childId))
      .map(({ childId, name }): NewNotice => ({
        to: staffOf(after.branchId, 'shuttle.run'),
        kind: 'run_reopened',
        data: {
          ...aboutRun(after, timesOfRun(after).first),
          childId,
          childName: name,
        },
      })),
  ];
}
