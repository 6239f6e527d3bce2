import * as z from 'zod';
import { MARKS } from '../attendance/schemas';
import { after, MINUTE, seoulInstant, seoulTime } from '../core/dates';
import * as field from '../core/fields';
import { DIRECTIONS, hasRidden, tripSchema } from './trips';

/** A trip as its family sees it. It has no session if the child was boarded without having a class. */
export const familyTripSchema = tripSchema.extend({
  childId: field.id,
  childName: z.string(),
  date: field.day,
  session: z
    .object({
      id: field.id,
      title: z.string(),
      startTime: field.time,
      endTime: field.time,
      status: z.enum(MARKS).nullable(),
      markedAt: field.instant.nullable(),
    })
    .nullable(),
  /** Who is to meet the child, by relation. Null unless the care note says that someone must. */
  meets: z.array(z.string()).nullable(),
  branchPhone: z.string().nullable(),
});
export type FamilyTrip = z.infer<typeof familyTripSchema>;

/** One child's trips around one class. */
export type Journey = [FamilyTrip, ...FamilyTrip[]];

export const journeyKey = ({ childId, session }: FamilyTrip) =>
  `${childId} ${session?.id}`;

export function journeysOf(trips: FamilyTrip[]) {
  const journeys = new Map<string, Journey>();
  for (const trip of trips) {
    const others = journeys.get(journeyKey(trip));
    journeys.set(journeyKey(trip), others ? [...others, trip] : [trip]);
  }
  return [...journeys.values()];
}

/** A plan that has been silent for this long past its time reads as "no news". */
const SILENCE_MS = 10 * MINUTE;

export interface JourneyStep {
  kind: 'pickUp' | 'arrival' | 'class' | 'leaving' | 'dropOff';
  /** The first three are plans. Every other rests on something that a person recorded. */
  state: 'planned' | 'no_news' | 'skipped' | 'done' | 'missed' | 'returned';
  /** When it happened or, for a plan, is due. */
  time: string | null;
  trip: FamilyTrip;
}

export const hasHappened = ({ state }: JourneyStep) =>
  state === 'done' || state === 'missed' || state === 'returned';

/** A journey's steps in order. Time alone never turns a plan into something that happened. */
export function stepsOfJourney(journey: Journey, now: Date) {
  const [{ date, session }] = journey;
  const steps: JourneyStep[] = [];
  const [toClass, home] = DIRECTIONS.map(way =>
    journey.find(trip => trip.direction === way),
  );

  const record = (
    trip: FamilyTrip,
    kind: JourneyStep['kind'],
    state: JourneyStep['state'],
    at: string | null,
  ) => steps.push({ trip, kind, state, time: at && seoulTime(at) });

  function plan(
    trip: FamilyTrip,
    kind: JourneyStep['kind'],
    time: string | null = null,
  ) {
    // A pick-up with no time of its own is due by the start of class.
    const due = time ?? (kind === 'pickUp' && session?.startTime);
    const silent = due && now > after(seoulInstant(date, due), SILENCE_MS);
    steps.push({ trip, kind, state: silent ? 'no_news' : 'planned', time });
  }

  function boarding(
    trip: FamilyTrip,
    kind: JourneyStep['kind'],
    due: string | null | undefined,
  ) {
    if (trip.state === 'waiting') plan(trip, kind, due);
    else if (trip.state === 'not_riding') record(trip, kind, 'skipped', null);
    else if (trip.state === 'no_show') record(trip, kind, 'missed', trip.at);
    else record(trip, kind, 'done', trip.boardedAt);
  }

  const stopTime = (trip: FamilyTrip) => (trip.outdated ? null : trip.time);

  if (toClass) {
    boarding(toClass, 'pickUp', stopTime(toClass));
    const arrived = hasRidden(toClass) && toClass.state !== 'aboard';
    if (arrived && session?.status !== 'present')
      record(toClass, 'arrival', 'done', toClass.at);
  }
  if (session?.status === 'present')
    record(journey[0], 'class', 'done', session.markedAt);
  else if (session?.status) record(journey[0], 'class', 'missed', null);
  else if (session) plan(journey[0], 'class', session.startTime);

  if (home) {
    boarding(home, 'leaving', session?.endTime);
    if (home.state === 'got_off') record(home, 'dropOff', 'done', home.at);
    else if (home.state === 'returned')
      record(home, 'dropOff', 'returned', home.at);
    else if (home.notMetAt) record(home, 'dropOff', 'missed', home.notMetAt);
    else if (home.state === 'waiting' || home.state === 'aboard')
      plan(home, 'dropOff', stopTime(home));
  }
  return steps;
}
