import * as z from 'zod';
import { monthOf } from '../core/dates';
import * as field from '../core/fields';
import { invoiceEntrySchema } from '../tuition/schemas';
import { BANK_COLUMNS } from './columns';

/** A statement, and those of its deposits that were never booked, are deleted after this long. */
export const STATEMENT_KEPT_DAYS = 90;

export const DEPOSIT_RESULTS = [
  'matched',
  'choose',
  'unknown',
  'booked',
] as const;
export type DepositResult = (typeof DEPOSIT_RESULTS)[number];

/** What a manager has said of a deposit: whose it is, that it is not tuition, or that it must wait for her. */
export const depositDecision = z.enum(['chosen', 'aside', 'held']);
export type DepositDecision = z.infer<typeof depositDecision>;

/** Why a deposit did not match. */
const depositDoubt = z.enum([
  'namesakes',
  'similar_name',
  'other_branch',
  'amount',
  'early',
  'maybe_recorded',
  'repeated',
  'reversed',
  'undone',
  'bad_day',
  'unconfirmed',
]);
export type DepositDoubt = z.infer<typeof depositDoubt>;

export const depositRowSchema = z.object({
  id: field.id,
  line: z.int(),
  day: field.day,
  time: field.time.nullable(),
  /** Empty once its family's account is deleted. */
  sender: z.string(),
  amount: z.int(),
  /** One that is set aside is `unknown`. */
  result: z.enum(DEPOSIT_RESULTS),
  /** What it would pay, or has paid. */
  invoiceIds: z.array(field.id),
  months: z.array(field.month),
  /** The children of those invoices or, of one to choose, of the likeliest family. */
  childNames: z.array(z.string()),
  /** How far it is above what that family owes. */
  difference: z.int(),
  /** What booking it would add to the books. */
  unbooked: z.int(),
  doubt: depositDoubt.nullable(),
  decision: depositDecision.nullable(),
  /** How it came into the books. */
  bookedBy: z
    .enum(['this_statement', 'another_statement', 'hand', 'another_branch'])
    .nullable(),
  paymentId: field.id.nullable(),
});
export type DepositRow = z.infer<typeof depositRowSchema>;

export const bankStatementSchema = z.object({
  id: field.id,
  /** Its deposits, in the file's order. */
  rows: z.array(depositRowSchema),
  /** Sheets with dated rows whose columns are not known. */
  skippedSheets: z.array(z.string()),
  /** What has been booked from it, and undoing it would take back. */
  bookedAmount: z.int(),
  /** Changes whenever booking would do something else. */
  digest: z.string(),
});
export type BankStatement = z.infer<typeof bankStatementSchema>;

/** A family that a deposit could be matched to. */
export const depositFamilySchema = z.object({
  id: field.id,
  name: z.string(),
  phoneEnd: z.string(),
  children: z.array(z.object({ name: z.string(), grade: z.int() })),
  classTitles: z.array(z.string()),
  /** What it owes once the statement's other matches are booked, oldest first. */
  invoices: z.array(
    invoiceEntrySchema.pick({
      id: true,
      childName: true,
      classTitle: true,
      month: true,
      balance: true,
    }),
  ),
  /** Those of them that this deposit pays exactly, if any. */
  exactIds: z.array(field.id),
  /** What those other matches pay. */
  otherDeposits: z.int(),
  reportedOn: field.day.nullable(),
  /** Its transfers that were recorded by hand around that day. Those that add up to the deposit are `likely`. */
  recorded: z.array(
    z.object({
      id: field.id,
      amount: z.int(),
      paidOn: field.day,
      likely: z.boolean(),
    }),
  ),
  matchedBefore: z.boolean(),
  /** The month in which it had, or will have, its first invoice. Null if it has never enrolled here, and so can be booked no money. */
  firstBilledMonth: field.month.nullable(),
  /** More speaks for it than for any other. */
  likeliest: z.boolean(),
});
export type DepositFamily = z.infer<typeof depositFamilySchema>;

/** A deposit of that day may then be for a month that the branch billed elsewhere. */
export const wasNotBilledYet = (
  { firstBilledMonth }: Pick<DepositFamily, 'firstBilledMonth'>,
  day: string,
) => !firstBilledMonth || firstBilledMonth > monthOf(day);

/** The `details` of the refusal `bank_columns_needed`: the file's columns, and our guess at them. */
export const columnQuestionSchema = z.object({
  columns: z.array(
    z.object({ header: z.string(), samples: z.array(z.string()) }),
  ),
  layout: z.partialRecord(z.enum(BANK_COLUMNS), z.int()),
});
export type ColumnQuestion = z.infer<typeof columnQuestionSchema>;
