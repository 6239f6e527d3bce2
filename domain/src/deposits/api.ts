import * as z from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { uploadFields } from '../core/files';
import { deskReason, shownAmount } from '../tuition/schemas';
import { BANK_COLUMNS, type BankLayout, NEEDED_COLUMNS } from './columns';
import {
  bankStatementSchema,
  depositDecision,
  depositFamilySchema,
} from './schemas';

export const writeBankLayout = (layout: BankLayout) =>
  BANK_COLUMNS.flatMap(column =>
    layout[column] === undefined ? [] : `${column}:${layout[column]}`,
  ).join();

function readBankLayout(text: string) {
  if (text === 'ask') return text;
  const layout: BankLayout = {};
  for (const pick of text.split(',')) {
    const [, name, place] = /^(\w+):(\d\d?)$/.exec(pick) ?? [];
    const column = BANK_COLUMNS.find(each => each === name);
    if (!column || Object.values(layout).includes(Number(place)))
      return undefined;
    layout[column] = Number(place);
  }
  return NEEDED_COLUMNS.every(column => column in layout) ? layout : undefined;
}

const ofDeposit = byId.extend({ depositId: field.id });

export const depositsApi = {
  upload: endpoint({
    method: 'POST',
    path: '/branches/:id/statements',
    action: 'money.record',
    upload: true,
    summary:
      "Match the deposits in a bank's file, and book nothing. Unknown columns, or `columns=ask`, give a 422 that lists them; answer like `date:0,sender:5,amount:4`",
    input: byId
      .extend({
        ...uploadFields,
        columns: field
          .typed<BankLayout | 'ask'>(readBankLayout, 'bank_columns_needed')
          .optional(),
      })
      .strict(),
    output: bankStatementSchema,
  }),
  statements: endpoint({
    method: 'GET',
    path: '/branches/:id/statements',
    action: 'money.record',
    summary:
      "A branch's latest statements, with how many deposits of each are neither booked nor set aside",
    input: byId,
    output: listOf(
      z.object({
        id: field.id,
        createdAt: field.instant,
        firstDay: field.day,
        lastDay: field.day,
        deposits: z.int(),
        open: z.int(),
      }),
    ),
  }),
  statement: endpoint({
    method: 'GET',
    path: '/statements/:id',
    action: 'money.record',
    summary: "A statement's deposits, matched against what is owed now",
    input: byId,
    output: bankStatementSchema,
  }),
  families: endpoint({
    method: 'GET',
    path: '/statements/:id/deposits/:depositId/families',
    action: 'money.record',
    summary:
      'The families that a deposit may be from, the likeliest first, or those found by child, guardian or number',
    input: ofDeposit.extend({ q: field.paragraph(60).default('') }),
    output: listOf(depositFamilySchema),
  }),
  decide: endpoint({
    method: 'PUT',
    path: '/statements/:id/deposits/:depositId',
    action: 'money.record',
    summary:
      "Choose a deposit's family, set it aside, hold it, or with null leave it to the rule again. `shownOwed` is what the family owed",
    input: ofDeposit
      .extend({
        decision: depositDecision.nullable(),
        familyId: field.id.optional(),
        /** The family's payments, recorded by hand, that are this deposit or part of it. */
        recordedIds: z.array(field.id).max(20).default([]),
        shownOwed: shownAmount,
        /** Refused if a colleague has decided otherwise since. */
        shown: z
          .strictObject({ decision: depositDecision.nullable() })
          .optional(),
      })
      .strict(),
    output: bankStatementSchema,
  }),
  commit: endpoint({
    method: 'POST',
    path: '/statements/:id/commit',
    action: 'money.record',
    summary:
      "Book every matched deposit on the bank's day; 409 if the statement's digest is not as `shown`",
    input: byId.extend({ shown: z.string().max(64).optional() }).strict(),
    output: z.object({ booked: z.int() }),
  }),
  undo: endpoint({
    method: 'POST',
    path: '/statements/:id/undo',
    action: 'money.record',
    summary:
      'Undo every payment that a statement booked; `shownAmount` is their sum',
    input: byId.extend({ ...deskReason.shape, shownAmount }).strict(),
    output: bankStatementSchema,
  }),
  discard: endpoint({
    method: 'DELETE',
    path: '/statements/:id',
    action: 'money.record',
    summary:
      'Delete a statement that has booked nothing, with the deposits that only it holds',
    input: byId,
    output: noOutput,
  }),
};
