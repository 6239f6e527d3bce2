import * as z from 'zod';
import { absenceNoticeSchema, MARKS } from '../attendance/schemas';
import * as field from '../core/fields';
import { chatMessageSchema } from '../news/schemas';
import { familyTripSchema } from '../shuttle/journey';
import { invoiceEntrySchema } from '../tuition/schemas';

const nextSessionSchema = z.object({
  sessionId: field.id,
  date: field.day,
  startTime: field.time,
  title: z.string(),
  branchName: z.string(),
  /** False for a child who is absent or excused, even if ticked. */
  shuttle: z.boolean(),
  makeup: z.boolean(),
  checkedIn: z.boolean(),
  status: z.enum(MARKS).nullable(),
  absenceNotice: absenceNoticeSchema,
  /** The coach has chosen to mark this session by hand, so there is no code to scan. */
  manual: z.boolean(),
});

export const homeSchema = z.object({
  branch: z.object({ id: field.id, name: z.string() }),
  /** The child whose session is soonest comes first. */
  children: z.array(
    z.object({
      id: field.id,
      name: z.string(),
      next: nextSessionSchema.nullable(),
      /** When classes resume, for a child whose leave outlasts the timetable. */
      backOn: field.day.nullable().default(null),
      /** A desk entered the child without some details, which the caller may add. */
      incomplete: z.boolean().optional(),
    }),
  ),
  /** Today's trips. Left out unless the family has enrolled where there is a van. */
  trips: z.array(familyTripSchema).optional(),
  bills: z.array(invoiceEntrySchema),
  pin: chatMessageSchema.nullable(),
});
export type Home = z.infer<typeof homeSchema>;
