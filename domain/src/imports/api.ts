import { z } from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { uploadFields } from '../core/files';
import { sharedFileSchema } from '../tuition/schemas';
import type { ColumnPicks } from './columns';
import { IMPORT_FIELDS } from './fields';
import {
  classChoiceSchema,
  importColumnSchema,
  importCountsSchema,
  importPreviewSchema,
  importSummarySchema,
  mendSchema,
} from './schemas';

export const writePicks = (picks: ColumnPicks) =>
  Object.entries(picks)
    .map(([at, name]) => `${at}:${name ?? ''}`)
    .join(',');

const picks = z
  .string()
  .max(2000)
  .regex(new RegExp(`^(\\d{1,4}:(${IMPORT_FIELDS.join('|')})?(,|$))*$`))
  .transform<ColumnPicks>(text =>
    Object.fromEntries(
      text
        .split(',')
        .filter(Boolean)
        .map(pick => pick.split(':').map(part => part || null)),
    ),
  );

export const importsApi = {
  upload: endpoint({
    method: 'POST',
    path: '/branches/:id/imports',
    action: 'families.manage',
    upload: true,
    summary:
      "Preview a spreadsheet of children, billed from next month by default; `columns` such as `0:name,3:` says what to read from each of the answer's `columns`",
    input: byId
      .extend({
        ...uploadFields,
        billFrom: field.month.optional(),
        columns: picks.optional(),
        /** An earlier preview of this very file, whose choices carry over. */
        replaces: field.id.optional(),
      })
      .strict(),
    output: importPreviewSchema.extend({
      columns: z.array(importColumnSchema),
      skippedSheets: z.array(z.string()),
    }),
  }),
  preview: endpoint({
    method: 'GET',
    path: '/imports/:id',
    action: 'families.manage',
    summary: 'What committing an import would do now',
    input: byId,
    output: importPreviewSchema,
  }),
  choose: endpoint({
    method: 'PATCH',
    path: '/imports/:id',
    action: 'families.manage',
    summary:
      "Mend a preview's row, or say what a class's name or an account stands for",
    input: byId
      .extend({
        gradeFromBirth: z.boolean().optional(),
        numberFromAbove: z.boolean().optional(),
        row: mendSchema
          .extend({ key: z.string().regex(/^\d{1,5}-\d{1,7}$/) })
          .optional(),
        className: classChoiceSchema.optional(),
        account: z
          .object({ phone: field.mobile, sameFamily: z.boolean() })
          .optional(),
      })
      .strict(),
    output: noOutput,
  }),
  commit: endpoint({
    method: 'POST',
    path: '/imports/:id/commit',
    action: 'families.manage',
    summary:
      "Take every row without a problem; 409, and none, if one has become a problem or the preview's digest is not as `shown`",
    input: byId
      .extend({
        /** In place of the one given with the file. */
        billFrom: field.month.optional(),
        shown: z.string().max(64).optional(),
        /** Records that the new families' guardians have consented. */
        consent: z.boolean().optional(),
      })
      .strict(),
    output: importCountsSchema,
  }),
  undo: endpoint({
    method: 'POST',
    path: '/imports/:id/undo',
    action: 'families.manage',
    summary:
      'Remove all that an import made, unless something has been built on it',
    input: byId.strict(),
    output: noOutput,
  }),
  history: endpoint({
    method: 'GET',
    path: '/branches/:id/imports',
    action: 'families.manage',
    summary:
      "A branch's latest committed imports, and the caller's last preview if that is still open",
    input: byId,
    output: listOf(importSummarySchema).extend({
      unfinished: z
        .object({ id: field.id, createdAt: field.instant })
        .nullable(),
    }),
  }),
  problemRows: endpoint({
    method: 'GET',
    path: '/imports/:id/problems',
    action: 'families.manage',
    summary:
      'The rows that have a problem, with their reasons, as an xlsx that can be mended and imported',
    input: byId,
    output: sharedFileSchema,
  }),
  template: endpoint({
    method: 'GET',
    path: '/branches/:id/imports/template',
    action: 'families.manage',
    summary:
      "An empty list to fill in, with the branch's classes on its second sheet",
    input: byId,
    output: sharedFileSchema,
  }),
};
