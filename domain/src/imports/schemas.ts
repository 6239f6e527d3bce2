import { z } from 'zod';
import * as field from '../core/fields';
import { genderSchema } from '../families/schemas';
import { LONGEST_TYPED } from './cells';
import { IMPORT_FIELDS, type ImportField } from './fields';

export const ROW_RESULTS = ['new', 'known', 'problem'] as const;
export type RowResult = (typeof ROW_RESULTS)[number];

const importField = z.enum(IMPORT_FIELDS);

const eachField = <T extends z.ZodType>(value: T) =>
  z
    .object(
      Object.fromEntries(IMPORT_FIELDS.map(name => [name, value])) as Record<
        ImportField,
        T
      >,
    )
    .partial();

/** What the manager has changed in a row. */
export const mendSchema = eachField(field.paragraph(LONGEST_TYPED)).extend({
  /** It is not the stored child whom it resembles. */
  asNew: z.boolean().optional(),
  leftOut: z.boolean().optional(),
});
export type Mend = z.infer<typeof mendSchema>;

/** What a class's name in the file stands for: any number of the branch's classes. */
export const classChoiceSchema = z.object({
  name: field.line(LONGEST_TYPED),
  classIds: z.array(field.id).max(14),
});
export type ClassChoice = z.infer<typeof classChoiceSchema>;

export const importColumnSchema = z.object({
  letter: z.string(),
  header: z.string(),
  samples: z.array(z.string()),
  /** Null if it is not read. */
  field: importField.nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importRowSchema = z.object({
  /** Names the row within its import, where two sheets both have a line 2. */
  key: z.string(),
  /** Null unless the file has several. */
  sheet: z.string().nullable(),
  line: z.int(),
  result: z.enum(ROW_RESULTS),
  name: z.string(),
  birthDate: field.day.nullable(),
  gender: genderSchema.nullable(),
  grade: z.int().nullable(),
  phone: z.string().nullable(),
  classIds: z.array(field.id),
  typed: eachField(z.string()),
  asNew: z.boolean().optional(),
  leftOut: z.boolean().optional(),
  problems: z.array(
    z.object({
      field: importField.nullable(),
      column: z.string().nullable(),
      code: z.string(),
      message: z.string(),
    }),
  ),
  /** An account that has this number unconfirmed or shares its family, and whether the manager says that it is this family's. */
  account: z
    .object({
      name: z.string(),
      childNames: z.array(z.string()),
      sharedWith: z.array(z.string()),
      confirmed: z.boolean(),
      sameFamily: z.boolean().nullable(),
    })
    .optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importCountsSchema = z.object({
  families: z.int(),
  children: z.int(),
  enrollments: z.int(),
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

export const importPreviewSchema = z.object({
  id: field.id,
  billFrom: field.month,
  gradeFromBirth: z.boolean(),
  numberFromAbove: z.boolean(),
  rows: z.array(importRowSchema),
  /** The names in the file that fit no class or several. `classIds` is null until she has chosen. */
  classNames: z.array(
    z.object({
      name: z.string(),
      rows: z.int(),
      classIds: z.array(field.id).nullable(),
    }),
  ),
  /** The classes that lack seats for the file's children. */
  shortOfSeats: z.array(
    z.object({ classId: field.id, title: z.string(), lacking: z.int() }),
  ),
  /** What a commit would make, and the monthly fees of those enrollments before any discount. */
  making: importCountsSchema.extend({
    withoutClass: z.int(),
    monthlyFees: z.int(),
  }),
  /** Changes whenever the outcome would. */
  digest: z.string(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importSummarySchema = importCountsSchema.extend({
  id: field.id,
  billFrom: field.month,
  committedAt: field.instant,
  undone: z.boolean(),
  /** The rows with a problem that can still be downloaded. */
  problems: z.int(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;
