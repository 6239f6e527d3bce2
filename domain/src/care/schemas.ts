import * as z from 'zod';
import { byId } from '../core/endpoint';
import * as field from '../core/fields';
import { readPhone } from '../core/typing';

export const MAX_COLLECTORS = 6;
const HEALTH_TEXT_LIMIT = 300;

export const careNoteSchema = z.object({
  childId: field.id,
  allergies: z.string(),
  conditions: z.string(),
  /** False lets the child go home alone. Null until the family has said. */
  mustBeMet: z.boolean().nullable(),
  /** Who may collect the child. */
  collectors: z.array(
    z.object({
      name: z.string(),
      relation: z.string(),
      phone: z.string().nullable(),
    }),
  ),
  /** A guardian has gone since the note was last saved. */
  needsCheck: z.boolean(),
  /** Rises with every change, from 0 for a child who has no note. */
  revision: z.int(),
});
export type CareNote = z.infer<typeof careNoteSchema>;
export type Collector = CareNote['collectors'][number];

export const hasHealthNote = (
  note: Pick<CareNote, 'allergies' | 'conditions'>,
) => Boolean(note.allergies || note.conditions);

const healthText = field.paragraph(HEALTH_TEXT_LIMIT);

export const careNoteInput = byId
  .extend({
    allergies: healthText,
    conditions: healthText,
    /** Health data needs a consent of its own. Emptying both texts withdraws it. */
    healthConsent: z.boolean().default(false),
    mustBeMet: z.boolean().nullable(),
    collectors: z
      .array(
        z.object({
          name: field.line(40),
          relation: field.line(20),
          phone: field.blankable(field.typed(readPhone, 'bad_phone')),
        }),
      )
      .max(MAX_COLLECTORS, field.because('too_long')),
    /** Of the note that was edited. Refused if someone else has changed it since. */
    revision: z.int().optional(),
  })
  .refine(note => note.healthConsent || !hasHealthNote(note), {
    path: ['healthConsent'],
    ...field.because('health_consent_required'),
  });
