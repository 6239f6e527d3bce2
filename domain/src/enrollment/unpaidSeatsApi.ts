import * as z from 'zod';
import { byId, endpoint } from '../core/endpoint';
import * as field from '../core/fields';

/** As many as one call can release before the app stops waiting. */
export const MOST_SEATS_AT_ONCE = 200;

const unpaidSeatSchema = z.object({
  /** The enrollment's. */
  id: field.id,
  childName: z.string(),
  classTitle: z.string(),
  seatHeldUntil: field.instant.nullable(),
  /** The family has reported a transfer that nobody has answered. */
  reported: z.boolean(),
  /** What stays owed if it is released, for lessons already taken. */
  owed: z.int(),
});
export type UnpaidSeat = z.infer<typeof unpaidSeatSchema>;

const seatHolderSchema = z.object({
  /** The family's, and its first guardian's. */
  id: field.id,
  parentId: field.id.nullable(),
  name: z.string(),
  phone: z.string(),
  signedUpAt: field.instant,
  barred: z.boolean(),
  seats: z.array(unpaidSeatSchema),
});
export type SeatHolder = z.infer<typeof seatHolderSchema>;

export const unpaidSeatsApi = {
  unpaidSeats: endpoint({
    method: 'GET',
    path: '/branches/:id/unpaid-seats',
    action: 'families.manage',
    summary: `Families that hold seats and have never paid this branch, those with most first; up to ${MOST_SEATS_AT_ONCE} of \`seatCount\` seats`,
    input: byId,
    output: z.object({ items: z.array(seatHolderSchema), seatCount: z.int() }),
  }),
  releaseSeats: endpoint({
    method: 'POST',
    path: '/branches/:id/unpaid-seats/release',
    action: 'families.manage',
    summary:
      'Cancel pending enrollments. One that has been paid, or whose `reported` or `owed` is not as given, is kept',
    input: byId.extend({
      seats: z
        .array(
          z.object({
            id: field.id,
            reported: z.boolean().default(false),
            owed: z.int().optional(),
          }),
        )
        .min(1, field.because('required'))
        .max(MOST_SEATS_AT_ONCE),
    }),
    output: z.object({ released: z.array(field.id), kept: z.array(field.id) }),
  }),
};
