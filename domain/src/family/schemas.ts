import * as z from 'zod';
import * as field from '../core/fields';
import { LAST_GRADE } from './rules';

export const genderSchema = z.enum(['M', 'F']);
export const gradeField = z.int().min(1).max(LAST_GRADE);

export const childInput = z.object({
  name: field.line(40),
  birthDate: field.typedDay,
  gender: genderSchema,
  school: field.line(60),
  district: field.line(40),
  grade: gradeField,
});

export const childSchema = z.object({
  id: field.id,
  parentId: field.id,
  name: z.string(),
  birthDate: field.day,
  gender: genderSchema,
  school: z.string(),
  district: z.string(),
  /** The grade in `schoolYear`, which is the current one. */
  grade: z.int(),
  schoolYear: z.int(),
});
export type Child = z.infer<typeof childSchema>;

export const branchSchema = z.object({
  id: field.id,
  name: z.string(),
  district: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
});
export type Branch = z.infer<typeof branchSchema>;
