import * as z from 'zod';
import { revision } from '../classes/inputs';
import { byId } from '../core/endpoint';
import * as field from '../core/fields';
import type { Language } from '../core/language';
import { readTime } from '../core/typing';
import { stopSchema, vanSchema } from './fleetApi';
import { shuttleWords } from './record';
import { type Direction, DIRECTIONS, directionSchema } from './trips';

/** The field of a plan that holds each direction. */
export const LEG_OF = { to_class: 'toClass', home: 'home' } as const;

const place = { vanId: field.id, stopId: field.id };

const legSchema = z.object({
  ...place,
  vanName: z.string(),
  stopName: z.string(),
  time: field.time,
});
export type Leg = z.infer<typeof legSchema>;

/** Where and when a child is picked up for a class and set down after it: as a rule, or on one day. */
const planSchema = z.object({
  childId: field.id,
  childName: z.string(),
  title: z.string(),
  startTime: field.time,
  endTime: field.time,
  toClass: legSchema.nullable(),
  home: legSchema.nullable(),
  /** Changes whenever the plan, its class's time or the family's request does. */
  revision: z.string(),
});
export type RidePlan = z.infer<typeof planSchema>;

export type NamedLegs = Record<
  'toClass' | 'home',
  Pick<Leg, 'vanName' | 'stopName' | 'time'> | null
>;

/** Home: 17:26 · Central Park · Van 1 */
export const legLines = (legs: NamedLegs, language: Language, withVan = true) =>
  DIRECTIONS.flatMap(direction => {
    const leg = legs[LEG_OF[direction]];
    return leg
      ? `${shuttleWords(language)(direction)}: ${leg.time} · ${leg.stopName}${withVan ? ` · ${leg.vanName}` : ''}`
      : [];
  }).join('\n');

/** A direction that is asked for. With no stop, the note says where. */
const wish = z
  .object({ stopId: field.id.nullable(), stopName: z.string().nullable() })
  .nullable();

export const usualRideSchema = planSchema.extend({
  enrollmentId: field.id,
  classId: field.id,
  weekday: z.int(),
  /** Tells the child from another of that name in the class. */
  namesakeHint: z.string().nullable().default(null),
  /** Its times no longer fit the class, or were set before the class moved. */
  needsReview: z.boolean(),
  /** For one to review, the times that keep its stops as far from the class as they were. */
  movedTimes: z
    .object({ toClass: field.time.nullable(), home: field.time.nullable() })
    .nullable()
    .default(null),
  /** Asking for neither direction is asking to end the ride. */
  request: z
    .object({
      toClass: wish,
      home: wish,
      note: z.string(),
      declineReason: z.string().nullable(),
    })
    .nullable(),
});
export type UsualRide = z.infer<typeof usualRideSchema>;

export const isAskedAbout = ({ request }: UsualRide) =>
  request?.declineReason === null;

/** The legs that a ride has once it is moved with its class. Null if it needs no moving, or its family an answer first. */
export function movedLegs(ride: UsualRide) {
  const { movedTimes } = ride;
  if (!movedTimes || isAskedAbout(ride)) return null;
  const moved = (leg: Leg | null, time: string | null) =>
    leg && time ? { ...leg, time } : null;
  return {
    toClass: moved(ride.toClass, movedTimes.toClass),
    home: moved(ride.home, movedTimes.home),
  };
}

/** What a planner chooses from, and who else rides for the classes that start or end with this one. */
export const planChoicesSchema = z.object({
  branchId: field.id,
  vans: z.array(vanSchema),
  stops: z.array(stopSchema),
  others: z.array(
    z.object({ ...place, direction: directionSchema, time: field.time }),
  ),
  /** The vans that the stored plan overfills. */
  overSeats: z.array(
    z.object({
      direction: directionSchema,
      vanName: z.string(),
      riders: z.int(),
      seats: z.int(),
    }),
  ),
});
export type PlanChoices = z.infer<typeof planChoicesSchema>;

export const dayPlanSchema = planSchema.extend({
  ...planChoicesSchema.shape,
  date: field.day,
  /** It departs from a usual ride, to which it can go back. */
  changed: z.boolean(),
  /** A stop that the child uses for another class, as a first guess for a guest. */
  knownStopId: field.id.nullable(),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

/** How full a van is with one more child on it. */
export function loadWith(
  { vans, others }: Pick<PlanChoices, 'vans' | 'others'>,
  direction: Direction,
  vanId: string | undefined,
) {
  const van = vans.find(each => each.id === vanId);
  const riders =
    1 +
    others.filter(
      other => other.direction === direction && other.vanId === vanId,
    ).length;
  return van && { direction, vanName: van.name, riders, seats: van.seats };
}

/** A form's choice, which is empty until it is made. */
export const chosenId = z
  .string()
  .min(1, field.because('required'))
  .pipe(field.id);

const legInput = z
  .object({
    vanId: chosenId,
    stopId: chosenId,
    time: field.typed(readTime, 'bad_time'),
  })
  .nullable();

/** A form sends the class's times as it showed them, and its stops' times are held to those. */
export const planInput = byId
  .extend({
    toClass: legInput,
    home: legInput,
    startTime: field.time.optional(),
    endTime: field.time.optional(),
    revision,
  })
  .refine(
    ({ toClass, startTime }) =>
      !toClass || !startTime || toClass.time <= startTime,
    {
      path: ['toClass', 'time'],
      ...field.because('pick_up_too_late'),
    },
  )
  .refine(({ home, endTime }) => !home || !endTime || home.time >= endTime, {
    path: ['home', 'time'],
    ...field.because('drop_off_too_early'),
  });
