import * as z from 'zod';
import { GUARDIAN_KINDS } from '../access';
import * as field from '../core/fields';
import { invitationSchema } from '../invitations/schemas';

/** Of one family, counting those who are invited. */
export const MAX_GUARDIANS = 8;

export const guardianSchema = z.object({
  /** The account's. */
  id: field.id,
  name: z.string(),
  phone: z.string().nullable(),
  access: z.enum(GUARDIAN_KINDS),
  /** The one whom the branch calls, and whom only the branch can remove. */
  first: z.boolean(),
});
export type Guardian = z.infer<typeof guardianSchema>;

/** A family as one of its guardians sees it. */
export const ownFamilySchema = z.object({
  id: field.id,
  /** The caller's. */
  access: z.enum(GUARDIAN_KINDS),
  childNames: z.array(z.string()),
  guardians: z.array(guardianSchema),
  /** Empty for a guardian who may not invite. */
  invitations: z.array(invitationSchema),
});
export type OwnFamily = z.infer<typeof ownFamilySchema>;

/** What it does to a family when a guardian goes, or is left with `view`. */
export const removalSchema = z.object({
  /** The enrollments whose auto-pay is on their card, and stops. */
  autopay: z.array(z.object({ childName: z.string(), classTitle: z.string() })),
  /** How many open invitations of theirs are revoked. */
  invitations: z.int(),
  /** Who becomes the first guardian in their place. */
  successor: z.string().nullable(),
});
export type Removal = z.infer<typeof removalSchema>;

export const weeklyClassSchema = z.object({
  childId: field.id,
  classId: field.id,
  title: z.string(),
  branchName: z.string(),
  weekday: z.int(),
  startTime: field.time,
  durationMin: z.int(),
  firstDay: field.day,
  lastDay: field.day.nullable(),
});
export type WeeklyClass = z.infer<typeof weeklyClassSchema>;
