import * as z from 'zod';
import * as field from '../core/fields';
import { monthUnderWaySchema } from '../tuition/refundRules';
import { nextGradesSchema, termFields } from '../term/records';

export const CLASS_TYPES = ['team', 'open', 'private'] as const;

export const classSchema = z.object({
  id: field.id,
  branchId: field.id,
  type: z.enum(CLASS_TYPES),
  title: z.string(),
  weekday: z.int(),
  startTime: field.time,
  durationMin: z.int(),
  gradeMin: z.int(),
  gradeMax: z.int(),
  gender: z.enum(['M', 'F', 'mixed']),
  district: z.string().nullable(),
  capacity: z.int(),
  monthlyFee: z.int(),
  active: z.boolean(),
  seatsLeft: z.int(),
  /** The seats left for a start in a later month, when children move to another class. */
  laterSeats: z
    .array(z.object({ month: field.month, seatsLeft: z.int() }))
    .default([]),
  /** The grades that it takes from a coming March on. */
  nextGrades: nextGradesSchema.nullable().default(null),
});
export type Class = z.infer<typeof classSchema>;

export const enrollmentSchema = z.object({
  id: field.id,
  childId: field.id,
  classId: field.id,
  startMonth: field.month,
  endMonth: field.month.nullable(),
  status: z.enum(['pending', 'active', 'ended', 'cancelled']),
  createdAt: field.instant,
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

/** A class, with those of the caller's children who have a seat in it. */
export const catalogClassSchema = classSchema.extend({
  enrolledChildIds: z.array(field.id),
  /** The months that it can be started in: those with a session left. */
  startMonths: z.array(field.month),
  /** How many children wait for a seat, and where the caller's stand. */
  waiting: z.int().default(0),
  places: z
    .array(z.object({ childId: field.id, position: z.int() }))
    .default([]),
});
export type CatalogClass = z.infer<typeof catalogClassSchema>;

/** What bears on any class that the caller's family might join at a branch. */
export const familyStandingSchema = z.object({
  barred: z.boolean(),
  /** The seats that it holds, at every branch. */
  seats: z.array(
    enrollmentSchema
      .pick({ childId: true, classId: true, status: true })
      .extend({
        ...classSchema.pick({
          title: true,
          weekday: true,
          startTime: true,
          durationMin: true,
        }).shape,
        lastDay: field.day.nullable(),
      }),
  ),
});
export type FamilyStanding = z.infer<typeof familyStandingSchema>;

export const monthAmountSchema = z.object({
  month: field.month,
  amount: z.int(),
});
export type MonthAmount = z.infer<typeof monthAmountSchema>;

/** An enrollment with its child and class, and how its tuition stands. */
export const enrollmentEntrySchema = enrollmentSchema.extend({
  familyId: field.id,
  /** The family's first guardian; null until one has joined. */
  parentId: field.id.nullable(),
  childName: z.string(),
  classTitle: z.string(),
  branchName: z.string(),
  weekday: z.int(),
  startTime: field.time,
  monthlyFee: z.int(),
  /** Set once the branch has ended the enrollment or retired its class. */
  latestEndMonth: field.month.nullable(),
  firstDay: field.day.optional(),
  lastDay: field.day.nullable(),
  lastPaidMonth: field.month.nullable(),
  oldestOwed: z.object({ id: field.id, month: field.month }).nullable(),
  autopay: z.boolean(),
  seatHeldUntil: field.instant.nullable(),
  /** Every unpaid invoice, oldest first. */
  owed: z.array(monthAmountSchema.extend({ id: field.id })),
  /** A reported transfer: `holding` sets the seat's deadline aside, and a later, `open` one does not. */
  transferReport: z.enum(['holding', 'open', 'rejected']).nullable(),
  ...termFields,
});
export type EnrollmentEntry = z.infer<typeof enrollmentEntrySchema>;

/** What giving up a seat does to its money. */
export const leavingSchema = z.object({
  owed: z.array(monthAmountSchema),
  /** Unpaid invoices that are withdrawn. */
  dropped: z.array(monthAmountSchema),
  refundDue: z.array(monthAmountSchema),
});
export type Leaving = z.infer<typeof leavingSchema>;

/** An enrollment with what its reader needs in order to end it. */
export const enrollmentDetailSchema = enrollmentEntrySchema.extend({
  /** The caller administers its branch. */
  byStaff: z.boolean(),
  classLastMonth: field.month.nullable(),
  /** The latest end month that the caller may set. */
  endLimit: field.month.nullable(),
  /** If it is cancelled now. */
  leaving: leavingSchema,
  /** If that is in the middle of a month: that month, and `leaving` before anything comes off it. */
  leavingEarly: z
    .object({ underWay: monthUnderWaySchema, wholeMonths: leavingSchema })
    .nullable(),
  /** The family's credit, if this is its last seat at the branch. */
  creditLeft: z.int().default(0),
});
export type EnrollmentDetail = z.infer<typeof enrollmentDetailSchema>;
