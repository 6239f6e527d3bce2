import * as z from 'zod';
import { MARKS } from '../attendance/schemas';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { enrollmentEntrySchema } from '../enrollment/schemas';
import { invoiceEntrySchema } from '../tuition/schemas';
import { guardianSchema } from '../guardians/schemas';
import { invitationSchema } from '../invitations/schemas';
import { childSchema } from './schemas';

export const FAMILY_GROUPS = ['enrolled', 'owing', 'former'] as const;

export type FamilyGroup = (typeof FAMILY_GROUPS)[number];

const guardian = z.object({
  id: field.id,
  name: z.string(),
  phone: z.string(),
  /** The account is deleted, and its number kept only for a debt. */
  deleted: z.boolean(),
});

export const familySummarySchema = guardian.extend({
  childNames: z.array(z.string()),
  owed: z.int(),
});

export type FamilySummary = z.infer<typeof familySummarySchema>;

const enrollmentRecordSchema = enrollmentEntrySchema.extend({
  present: z.int(),
  absent: z.int(),
  excused: z.int(),
  /** The latest marks, oldest first. */
  recent: z.array(z.object({ date: field.day, status: z.enum(MARKS) })),
  endingUndoable: z.boolean().default(false),
});

export type EnrollmentRecord = z.infer<typeof enrollmentRecordSchema>;

/** A family as one branch knows it: nothing of its dealings with another. */
export const familyRecordSchema = guardian.extend({
  children: z.array(
    childSchema.extend({
      /** The desk entered these details, and no guardian has saved them since. */
      correctable: z.boolean(),
      enrollments: z.array(enrollmentRecordSchema),
    }),
  ),
  owed: z.array(invoiceEntrySchema),
  /** The first guardian, and whether that account is barred. */
  parentId: field.id.nullable(),
  barred: z.boolean(),
  /** When a manager recorded the consent of a family that the desk entered. */
  consentAt: field.instant.nullable(),
  guardians: z.array(guardianSchema),
  invitations: z.array(invitationSchema),
});

export type FamilyRecord = z.infer<typeof familyRecordSchema>;

export const directoryApi = {
  families: endpoint({
    method: 'GET',
    path: '/branches/:id/families',
    action: 'families.manage',
    summary: "A branch's families, found by child, parent or number",
    input: byId.extend({
      q: field.paragraph(60).optional(),
      group: z.enum(FAMILY_GROUPS).default('enrolled'),
      cursor: field.id.optional(),
    }),
    output: listOf(familySummarySchema),
  }),
  family: endpoint({
    method: 'GET',
    path: '/branches/:id/families/:parentId',
    action: 'families.manage',
    summary: "A family's enrollments, attendance and debts at a branch",
    input: byId.extend({ parentId: field.id }),
    output: familyRecordSchema,
  }),
};
