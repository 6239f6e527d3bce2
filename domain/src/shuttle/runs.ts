import * as z from 'zod';
import { after, MINUTE, seoulInstant } from '../core/dates';
import { listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { runEventSchema } from './events';
import { replayRun } from './replay';
import {
  directionSchema,
  type RiderProgress,
  riderProgressSchema,
  type RiderState,
  tripSchema,
} from './trips';

/** A child who is on one of a day's rosters. */
export const pupilSchema = z.object({
  childId: field.id,
  name: z.string(),
  school: z.string(),
  sessionId: field.id,
  title: z.string(),
  startTime: field.time,
  endTime: field.time,
});
export type DayPupil = z.infer<typeof pupilSchema>;

const contact = { parentName: z.string(), parentPhone: z.string().nullable() };

export const riderSchema = riderProgressSchema.extend({
  childId: field.id,
  name: z.string(),
  ...contact,
  /** Null for a child whose class is off, or who was boarded without having one that day. */
  sessionId: field.id.nullable(),
  title: z.string().nullable(),
  startTime: field.time.nullable(),
  present: z.boolean(),
  /** On the way home: the child is marked away, or the van came in vain and nobody has marked them since. */
  missing: z.boolean(),
  /** On the way to the gym with no class to go to, and on no run home. */
  stranded: z.boolean().optional(),
  /** The class has moved since the stop's time was set. */
  outdated: z.boolean().optional(),
  /** Why the family says that the child can't come. */
  absenceReason: z.string().nullable(),
  stopId: field.id.nullable(),
  ...tripSchema.pick({
    stopName: true,
    time: true,
    planned: true,
    reason: true,
  }).shape,
});
export type Rider = z.infer<typeof riderSchema>;

/** One van's trip in one direction, for the classes that start or end together. */
export const runSchema = z.object({
  id: field.id,
  branchId: field.id,
  vanId: field.id,
  vanName: z.string(),
  seats: z.int(),
  date: field.day,
  direction: directionSchema,
  /** When its classes start or, on the way home, end. */
  classTime: field.time,
  status: z.enum(['planned', 'started', 'finished']),
  startedAt: field.instant.nullable(),
  driver: z.string().nullable(),
  attendant: z.string().nullable(),
  finishedAt: field.instant.nullable(),
  /** Someone has finished it, but by the record a child was aboard or unaccounted for. */
  reopened: z.boolean(),
  overSeats: z.boolean(),
  /** By stop, in time order. */
  riders: z.array(riderSchema),
  events: z.array(runEventSchema),
});
export type Run = z.infer<typeof runSchema>;

export const runDaySchema = listOf(runSchema).extend({
  hasVans: z.boolean(),
  /** Ticked and expected, but with no stop. One who is boarded all the same stays here, as that can be undone offline. */
  unplaced: z.array(pupilSchema.extend(contact)),
  /** Who has lately driven and attended each van, the latest first. */
  crews: z.array(
    z.object({ vanId: field.id, driver: z.string(), attendant: z.string() }),
  ),
  staffNames: z.array(z.string()),
  /** Usual rides that a family has asked about, or whose class has moved. */
  ridesWaiting: z.int(),
});
export type RunDay = z.infer<typeof runDaySchema>;

type WithRiders = Pick<Run, 'riders'>;

export const ridersIn = ({ riders }: WithRiders, ...states: RiderState[]) =>
  riders.filter(rider => states.includes(rider.state));

/** Those who need a seat, or have had one. */
export const passengersOf = (run: WithRiders) =>
  ridersIn(run, 'waiting', 'aboard', 'got_off', 'returned');

/** Those still to be taken at a time that was set before their class moved. Their families are shown no time. */
export const ridersAtOldTimes = (run: WithRiders) =>
  ridersIn(run, 'waiting', 'aboard').filter(rider => rider.outdated);

/** Those whom nobody came for, and who are still on the van. Their families are asked to call the branch. */
export const ridersNotMet = (run: WithRiders) =>
  ridersIn(run, 'aboard').filter(rider => rider.notMetAt);

/** Once a run has finished, nothing can be done about its seats. */
export const needsMoreSeats = (run: Pick<Run, 'overSeats' | 'status'>) =>
  run.overSeats && run.status !== 'finished';

/** A run as its riders and events now stand. */
export function currentRun<
  T extends Pick<Run, 'seats' | 'events'>,
  R extends Omit<Rider, keyof RiderProgress>,
>(run: T, riders: R[]) {
  const replayed = replayRun(riders, run.events);
  return {
    ...run,
    ...replayed,
    overSeats: passengersOf(replayed).length > run.seats,
  };
}

/** A day's children with no stop, less those whom `runs` already show as recorded for home. */
export const stillUnplaced = ({ unplaced }: RunDay, runs: Run[]) =>
  unplaced.filter(
    ({ childId, sessionId }) =>
      !runs.some(
        run =>
          run.direction === 'home' &&
          run.riders.some(
            rider => rider.childId === childId && rider.sessionId === sessionId,
          ),
      ),
  );

/** When a run is due to set off and to reach its last stop. Stops at which nobody is expected do not count. */
export function timesOfRun(
  run: Pick<Run, 'riders' | 'direction' | 'classTime'>,
) {
  const times = run.riders
    .flatMap(rider => (rider.state === 'not_riding' ? [] : (rider.time ?? [])))
    .sort();
  const first = (run.direction === 'to_class' && times[0]) || run.classTime;
  // Once a class has moved later, the old times of its stops can lie before its end.
  return { first, last: times.filter(time => time > first).at(-1) ?? first };
}

const EARLY_MINUTES = 30;

/** A van's runs have the same riders, so one that is opened long before its time is probably the wrong one. */
export const isLongBefore = (run: Run, now: Date) =>
  !run.startedAt &&
  // Children whose class is off may well go home early.
  classesOfRun(run).length > 0 &&
  after(now, EARLY_MINUTES * MINUTE) <
    seoulInstant(run.date, timesOfRun(run).first);

export const classesOfRun = ({ riders }: WithRiders) => [
  ...new Set(riders.flatMap(rider => rider.title ?? [])),
];

export interface RunStop {
  key: string;
  name: string | null;
  time: string | null;
  riders: Rider[];
}

export function stopsOfRun({ riders }: WithRiders) {
  const stops = new Map<string, RunStop>();
  for (const rider of riders) {
    const { stopId, stopName: name, time } = rider;
    const key = `${time} ${stopId}`;
    stops.set(key, {
      key,
      name,
      time,
      riders: [...(stops.get(key)?.riders ?? []), rider],
    });
  }
  return [...stops.values()];
}

/** Whether the van has yet to pick this rider up, or to set them down. */
export const awaitsStop = (
  { direction }: Pick<Run, 'direction'>,
  rider: Rider,
) =>
  direction === 'to_class'
    ? rider.state === 'waiting'
    : rider.state === 'aboard' && !rider.notMetAt;

/** Whom one tap lets off, or boards, at the gym. A child who never turned up must be seen to be boarded. */
export const everybodyAtGym = (run: Run) =>
  run.direction === 'to_class'
    ? ridersIn(run, 'aboard')
    : ridersIn(run, 'waiting').filter(rider => !rider.missing);
