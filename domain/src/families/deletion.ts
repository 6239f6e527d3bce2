import * as z from 'zod';
import * as field from '../core/fields';
import { totalOf } from '../tuition/pricing';

const seatSchema = z.object({
  childName: z.string(),
  classTitle: z.string(),
  branchName: z.string(),
});
const sumSchema = seatSchema.extend({ month: field.month, amount: z.int() });

/** What deleting an account or a child would do now. */
export const deletionSchema = z.object({
  seats: z.array(seatSchema.extend({ active: z.boolean() })),
  autopay: z.boolean(),
  /** The children who stay, with their seats and records, because they have another full guardian. */
  kept: z.array(
    z.object({ childName: z.string(), guardianName: z.string().nullable() }),
  ),
  /** Tuition that stays owed. */
  owed: z.array(sumSchema),
  /** What a branch has to pay back. */
  refundDue: z.array(sumSchema),
  /** Transfers that were reported, and that no branch has confirmed yet. */
  unconfirmed: z.array(sumSchema),
  /** The name of the branch that is left with no administrator. */
  lastAdminOf: z.string().nullable(),
  lastOwner: z.boolean(),
});
export type Deletion = z.infer<typeof deletionSchema>;

/** A deletion as it was shown, sent back so that a different one is refused. */
export const shownDeletionSchema = z.object({
  seats: z.int(),
  owed: z.int(),
  refundDue: z.int(),
  lastAdmin: z.boolean(),
  kept: z.int().default(0),
});
export type ShownDeletion = z.infer<typeof shownDeletionSchema>;

export const shownDeletion = (deletion: Deletion): ShownDeletion => ({
  seats: deletion.seats.length,
  owed: totalOf(deletion.owed),
  refundDue: totalOf(deletion.refundDue),
  lastAdmin: deletion.lastAdminOf !== null,
  kept: deletion.kept.length,
});
