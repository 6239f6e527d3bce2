import * as z from 'zod';
import { type Instant, seoulTime } from '../core/dates';

/** What also goes out by text or e-mail. An account can turn each off. */
export const OUTGOING_TOPICS = [
  'schedule',
  'seats',
  'tuition',
  'shuttle',
  'classNotices',
] as const;
export type OutgoingTopic = (typeof OUTGOING_TOPICS)[number];

export const noticeSwitchesSchema = z.object({
  schedule: z.boolean(),
  seats: z.boolean(),
  tuition: z.boolean(),
  shuttle: z.boolean(),
  classNotices: z.boolean(),
  /** A family gets one message. With this, a guardian gets it even when another does. */
  ownCopy: z.boolean(),
});
export type NoticeSwitches = z.infer<typeof noticeSwitchesSchema>;
export type TouchedSwitches = Partial<NoticeSwitches>;

export const switchesOf = (
  touched?: TouchedSwitches | null,
): NoticeSwitches => ({
  schedule: true,
  seats: true,
  tuition: true,
  shuttle: true,
  classNotices: true,
  ownCopy: false,
  ...touched,
});

/** Routine messages wait from the one time until the other, in Seoul. */
export const QUIET_HOURS = { from: '21:00', until: '08:00' };

export const isQuietHour = (instant: Instant) =>
  seoulTime(instant) >= QUIET_HOURS.from ||
  seoulTime(instant) < QUIET_HOURS.until;
