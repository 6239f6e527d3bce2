import { z } from 'zod';
import { listedChild } from '../classes/impact';
import * as field from '../core/fields';

const child = z.object({ childName: z.string() });

/** What a move or a leave, or undoing one, does to seats and money. A family is told of no other's child. */
export const effectsSchema = z.object({
  /** Send it as `shownEffects`, and the change is refused if it would now do anything else. */
  digest: z.string(),
  invoices: z.array(
    child.extend({
      month: field.month,
      billedBefore: z.int(),
      billed: z.int(),
      owedBefore: z.int(),
      owed: z.int(),
    }),
  ),
  creditChange: z.int(),
  /** Makeups whose parents must pick another slot. */
  slotsLost: z.array(child.extend({ date: field.day })),
  /** Waiting children who get a seat at once. */
  seatsOffered: z.array(listedChild),
});
export type Effects = z.infer<typeof effectsSchema>;

export const shownEffects = z.string().max(64).optional();

const moveTermsSchema = listedChild.extend({
  firstDay: field.day,
  /** The first month that the new class bills, and what a month costs before and from then. */
  feeFrom: field.month,
  feeBefore: z.int(),
  fee: z.int(),
  autopay: z.enum(['carried', 'needs_consent']).nullable(),
  /** The child has a usual ride to the old class, which ends with it. */
  rideEnds: z.boolean(),
});
export type MoveTerms = z.infer<typeof moveTermsSchema>;

export const moveEffectsSchema = effectsSchema.extend({
  moves: z.array(moveTermsSchema),
  /** Of a whole class, those who cannot move, and why. */
  staying: z.array(listedChild.extend({ reason: z.string() })),
  /** In the new class, afterwards. */
  seatsLeft: z.int(),
});
export type MoveEffects = z.infer<typeof moveEffectsSchema>;
