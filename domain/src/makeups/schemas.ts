import * as z from 'zod';
import { sessionSchema } from '../attendance/schemas';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';

/** The most characters in a parent's note or the reason for a decline. */
export const MAKEUP_TEXT_LIMIT = 300;

const makeupSessionSchema = sessionSchema.pick({
  title: true,
  date: true,
  startTime: true,
  durationMin: true,
});
export type MakeupSession = z.infer<typeof makeupSessionSchema>;

export const makeupSlotSchema = makeupSessionSchema.extend({
  id: field.id,
  ...classSchema.pick({
    gradeMin: true,
    gradeMax: true,
    gender: true,
    seatsLeft: true,
  }).shape,
});
export type MakeupSlot = z.infer<typeof makeupSlotSchema>;

/** Why a session cannot be, or has stopped being, a child's makeup slot. */
const slotRefusalSchema = z.enum([
  'slot_cancelled',
  'slot_passed',
  'slot_unsuited',
  'slot_joined',
  'slot_full',
  'slot_on_leave',
]);
export type SlotRefusal = z.infer<typeof slotRefusalSchema>;

export const makeupSchema = z.object({
  id: field.id,
  childId: field.id,
  childName: z.string(),
  familyId: field.id,
  /** The family's first guardian; null until one has joined. */
  parentId: field.id.nullable(),
  parentName: z.string(),
  parentPhone: z.string().nullable(),
  branchId: field.id,
  missedSessionId: field.id,
  missed: makeupSessionSchema,
  /** Null on a pending request until the parent picks another slot. */
  targetSessionId: field.id.nullable(),
  target: makeupSessionSchema.extend({ seatsLeft: z.int() }).nullable(),
  slotLost: slotRefusalSchema.nullable(),
  /** The slot in place of which staff have asked for another, and why. */
  turnedDownSessionId: field.id.nullable(),
  turnedDownReason: z.string().nullable(),
  note: z.string(),
  status: z.enum(['pending', 'approved', 'declined', 'withdrawn']),
  /** Otherwise a withdrawn request went with its absence. */
  withdrawnByFamily: z.boolean(),
  declineReason: z.string().nullable(),
  createdAt: field.instant,
});
export type Makeup = z.infer<typeof makeupSchema>;
