import * as z from 'zod';
import { MAX_CAPACITY } from '../attendance/api';
import { byId } from '../core/endpoint';
import * as field from '../core/fields';
import { readCount, readTime, readWon } from '../core/typing';
import { classSchema } from '../enrollment/schemas';
import { gradeField } from '../families/schemas';
import type { ProblemCode } from '../problems';

const MAX_PRIVATE_CAPACITY = 4;

/** A whole number in a range, sent as a number or as it was typed. */
export const typedNumber = (
  read: (text: string) => number | undefined,
  [min, max]: [number, number],
  code: ProblemCode,
) =>
  z
    .union([z.number(), z.string().max(40, field.because(code))])
    .transform(value => (typeof value === 'string' ? read(value) : value))
    .pipe(z.int(field.because(code)).min(min).max(max));

const at = (name: string, code: ProblemCode) => ({
  path: [name],
  ...field.because(code),
});

/** Checked even while other fields are refused, so that a form shows all that it lacks at once. */
const always = { when: () => true };

const token = z.string().max(64).optional();

/** The digest of the impact that the administrator was shown. */
export const shownImpact = token;

/** The `revision` of the record that the form showed. */
export const revision = token;

/** The fields of a class that touch its families. */
export const classTerms = z.object({
  weekday: z.int().min(0, 'required').max(6),
  startTime: field.typed(readTime, 'bad_time'),
  durationMin: typedNumber(readCount, [10, 480], 'bad_duration'),
  capacity: typedNumber(readCount, [1, MAX_CAPACITY], 'bad_capacity'),
  monthlyFee: typedNumber(readWon, [100, 10_000_000], 'bad_fee'),
});

/** `id` is the branch of a new class, or the class being edited. */
export const classInput = byId
  .extend({
    type: classSchema.shape.type,
    title: field.line(60),
    ...classTerms.shape,
    gradeMin: gradeField,
    gradeMax: gradeField,
    gender: classSchema.shape.gender,
    district: field.blankable(field.line(40)),
  })
  .refine(
    ({ gradeMin, gradeMax }) => gradeMin <= gradeMax,
    at('gradeMax', 'grades_reversed'),
  )
  .refine(({ type, gender }) => type !== 'team' || gender !== 'mixed', {
    ...at('gender', 'team_needs_gender'),
    ...always,
  })
  .refine(({ type, district }) => type !== 'team' || district, {
    ...at('district', 'team_needs_district'),
    ...always,
  })
  .refine(
    ({ type, capacity }) =>
      type !== 'private' || capacity <= MAX_PRIVATE_CAPACITY,
    at('capacity', 'private_too_large'),
  )
  .overwrite(academyClass =>
    academyClass.type === 'team'
      ? academyClass
      : { ...academyClass, district: null },
  );

const reason = field.line(80);

/** A session, with the day and time at which the administrator saw it. */
export const shownSession = byId.extend({
  date: field.day.optional(),
  startTime: field.time.optional(),
});

/** Whether families are credited each cancelled lesson's share. */
const credit = z.boolean().default(false);
/** The same, where a query brings it as text. */
export const askedCredit = z
  .union([z.boolean(), z.stringbool()])
  .default(false);

export const cancellationInput = shownSession
  .extend({ reason, credit, shownImpact })
  .strict();

export const closedDays = byId
  .extend({ firstDay: field.typedDay, lastDay: field.typedDay })
  .refine(
    ({ firstDay, lastDay }) => firstDay <= lastDay,
    at('lastDay', 'days_reversed'),
  );

export const closureInput = closedDays
  .safeExtend({ reason, credit, shownImpact })
  .strict();

/** Each holiday goes by its first day. */
const firstDays = z
  .array(field.day)
  .min(1, field.because('required'))
  .max(40, field.because('too_long'));

export const holidayClosuresInput = byId
  .extend({ firstDays, credit, shownImpact })
  .strict();

export const askedHolidays = byId.extend({
  firstDays: z
    .string()
    .max(500)
    .transform(list => list.split(','))
    .pipe(firstDays),
  credit: askedCredit,
});
