import * as z from 'zod';
import * as field from '../core/fields';
import { chatMessageSchema } from '../news/schemas';
import { billSchema } from '../tuition/schemas';

const nextSessionSchema = z.object({
  date: field.day,
  startTime: field.time,
  title: z.string(),
  branchName: z.string(),
  shuttle: z.boolean(),
  makeup: z.boolean(),
  checkedIn: z.boolean(),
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
    }),
  ),
  bills: z.array(billSchema),
  pin: chatMessageSchema.nullable(),
});
export type Home = z.infer<typeof homeSchema>;
