import * as z from 'zod';
import * as field from '../core/fields';

/** Events of one instant count in this order. */
export const RUN_EVENT_TYPES = [
  'started',
  'no_show',
  'boarded',
  'not_met',
  'got_off',
  'returned',
  'finished',
  'undone',
] as const;

export const MAX_EVENTS_AT_ONCE = 200;

/** A fact about a run. The phone that saw it gives it its id and time. */
export const runEventSchema = z.object({
  id: z.string(),
  at: field.instant,
  type: z.enum(RUN_EVENT_TYPES),
  childId: field.id.optional(),
  metBy: z.string().nullish(),
  driver: z.string().optional(),
  attendant: z.string().optional(),
  beltsChecked: z.boolean().optional(),
  vanChecked: z.boolean().optional(),
  /** The event that this one takes back. */
  eventId: z.string().optional(),
});
export type RunEvent = z.infer<typeof runEventSchema>;

const person = field.line(70);
export const crewInput = z.object({ driver: person, attendant: person });
export const handOverInput = z.object({ metBy: person });

const eventId = z.string().regex(/^[\w.:-]{1,80}$/);
const fact = z.object({ id: eventId, at: field.instant.regex(/^20/) });
const ofChild = fact.extend({ childId: field.id });

export const runEventInput = z.discriminatedUnion('type', [
  fact.extend({ type: z.literal('started'), ...crewInput.shape }),
  ofChild.extend({ type: z.enum(['boarded', 'no_show', 'not_met']) }),
  ofChild.extend({
    type: z.literal('got_off'),
    metBy: field.blankable(person),
  }),
  ofChild.extend({ type: z.literal('returned'), ...handOverInput.shape }),
  fact.extend({
    type: z.literal('finished'),
    beltsChecked: z.boolean(),
    vanChecked: z.boolean(),
  }),
  fact.extend({ type: z.literal('undone'), eventId }),
]);
export type NewRunEvent = z.input<typeof runEventInput>;

const rankOf = ({ type }: RunEvent) => RUN_EVENT_TYPES.indexOf(type);

/** The events that stand, each once, in the order in which they happened: the same on every phone, however they arrived. */
export function standingEvents(events: RunEvent[]) {
  const undone = new Set(events.map(event => event.eventId));
  return [...new Map(events.map(event => [event.id, event])).values()]
    .filter(event => event.type !== 'undone' && !undone.has(event.id))
    .sort(
      (a, b) =>
        Date.parse(a.at) - Date.parse(b.at) ||
        rankOf(a) - rankOf(b) ||
        (a.id < b.id ? -1 : 1),
    );
}

/** A tap comes after all that its phone knew, even if another phone's clock is a little ahead. */
export const timeOfTap = (known: RunEvent[], now: Date) =>
  new Date(
    Math.max(now.getTime(), ...known.map(event => Date.parse(event.at) + 1)),
  ).toISOString();
