import { z } from 'zod';
import * as field from '../core/fields';

/** As Payment status means them: `billed` is `collected + refunded + owed`. */
const money = z.object({
  billed: z.int(),
  collected: z.int(),
  refunded: z.int(),
  owed: z.int(),
});
const marks = z.object({ present: z.int(), absent: z.int(), excused: z.int() });
export type MarkCounts = z.infer<typeof marks>;

/** These are today's, whichever month is asked for. */
const seats = z.object({ capacity: z.int(), seats: z.int(), waiting: z.int() });

const monthSchema = money.extend({
  month: field.month,
  /** At the month's end, or today: last month's, plus `joined` and those imported, less `left`. */
  children: z.int(),
  joined: z.int(),
  left: z.int(),
});
export type ReportMonth = z.infer<typeof monthSchema>;

const namedClass = z.object({
  id: field.id,
  title: z.string(),
  weekday: z.int(),
  startTime: field.time,
});

/** A child in the list behind a figure. Each list fills in its own facts. */
export const reportRowSchema = z.object({
  /** Its place in the list. */
  id: z.int(),
  /** Empty once the child is erased, and the next three are then null. */
  name: z.string(),
  familyId: field.id.nullable(),
  guardianName: z.string().nullable(),
  phone: z.string().nullable(),
  branchId: field.id,
  branchName: z.string(),
  classes: z.array(namedClass),
  invoiceId: field.id.optional(),
  ...money.partial().shape,
  ...marks.partial().shape,
  standing: z.enum(['enrolled', 'pending', 'on_leave']).optional(),
  /** When the child joined, left or began to wait. */
  day: field.day.optional(),
  position: z.int().optional(),
  absentRunning: z.boolean().optional(),
  unpaidMonths: z.int().optional(),
  leavesOn: field.day.nullish(),
});
export type ReportRow = z.infer<typeof reportRowSchema>;

export const branchReportSchema = monthSchema.extend({
  ...marks.shape,
  ...seats.shape,
  monthBefore: marks,
  /** The twelve that end with `month`, oldest first. */
  months: z.array(monthSchema),
  branches: z.array(
    monthSchema.extend({ id: field.id, name: z.string(), ...marks.shape }),
  ),
  classes: z.array(
    namedClass.extend({
      branchId: field.id,
      branchName: z.string(),
      ...seats.shape,
      ...marks.shape,
    }),
  ),
  /** How many children are worth a call today, and the first few. */
  calls: z.int(),
  firstCalls: z.array(reportRowSchema),
});
export type BranchReport = z.infer<typeof branchReportSchema>;

/** The figures that have a list behind them. */
export const REPORT_LISTS = [
  'billed',
  'collected',
  'refunded',
  'owed',
  'children',
  'joined',
  'left',
  'attendance',
  'seats',
  'waiting',
  'calls',
] as const;
export type ReportList = (typeof REPORT_LISTS)[number];
