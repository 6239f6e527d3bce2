import * as z from 'zod';
import { MAX_CAPACITY } from '../attendance/api';
import { byId } from '../core/endpoint';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';
import { gradeField } from '../family/schemas';
import type { ProblemCode } from '../problems';
import {
  readBankAccount,
  readCount,
  readPhone,
  readTime,
  readWon,
} from './typing';

const MAX_PRIVATE_CAPACITY = 4;

/** A whole number in a range, sent as a number or as it was typed. */
const amount = (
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

/** `id` is the branch of a new class, or the class being edited. */
export const classInput = byId
  .extend({
    type: classSchema.shape.type,
    title: field.line(60),
    weekday: z.int().min(0).max(6),
    startTime: field.typed(readTime, 'bad_time'),
    durationMin: amount(readCount, [10, 480], 'bad_duration'),
    gradeMin: gradeField,
    gradeMax: gradeField,
    gender: classSchema.shape.gender,
    district: field.blankable(field.line(40)),
    capacity: amount(readCount, [1, MAX_CAPACITY], 'bad_capacity'),
    monthlyFee: amount(readWon, [100, 10_000_000], 'bad_fee'),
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
  .overwrite(offer =>
    offer.type === 'team' ? offer : { ...offer, district: null },
  );

export const cancellationInput = byId.extend({ reason: field.line(80) });

export const closureInput = cancellationInput
  .extend({ firstDay: field.typedDay, lastDay: field.typedDay })
  .refine(
    ({ firstDay, lastDay }) => firstDay <= lastDay,
    at('lastDay', 'days_reversed'),
  );

const BANK_FIELDS = ['bankName', 'bankAccount', 'bankHolder'] as const;

export const branchDetailsInput = byId
  .extend({
    phone: field.blankable(field.typed(readPhone, 'bad_branch_phone')),
    address: field.blankable(field.line(120)),
    bankName: field.blankable(field.line(30)),
    bankAccount: field.blankable(
      field.typed(readBankAccount, 'bad_bank_account'),
    ),
    bankHolder: field.blankable(field.line(40)),
  })
  .superRefine((details, context) => {
    const missing = BANK_FIELDS.filter(name => !details[name]);
    if (missing.length === BANK_FIELDS.length) return;
    const message: ProblemCode = 'bank_incomplete';
    for (const name of missing)
      context.addIssue({ code: 'custom', path: [name], message });
  });
