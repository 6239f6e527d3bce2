import * as z from 'zod';
import * as field from '../core/fields';
import { LAST_GRADE } from './rules';

export const genderSchema = z.enum(['M', 'F']);
export const gradeField = z.int().min(1).max(LAST_GRADE);

export const childInput = z.object({
  name: field.line(40),
  birthDate: field.birthDay,
  gender: genderSchema,
  school: field.line(60),
  district: field.line(40),
  /** 0 for a child who starts school in the coming March, from December on. */
  grade: z.int().min(0).max(LAST_GRADE),
  /** The school year in which `grade` was chosen; by default the current one. */
  schoolYear: z.int().optional(),
});

export const childSchema = z.object({
  id: field.id,
  familyId: field.id,
  /** The family's first guardian; null until one has joined. */
  parentId: field.id.nullable(),
  name: z.string(),
  /** These four may be null or empty for a child whom a desk entered. */
  birthDate: field.day.nullable(),
  gender: genderSchema.nullable(),
  school: z.string(),
  district: z.string(),
  /** The grade in `schoolYear`, which is the current one. */
  grade: z.int(),
  schoolYear: z.int(),
});
export type Child = z.infer<typeof childSchema>;

/** A class that a child is in, and the part of its rule that an edit would break. */
export const misfitSchema = z.object({
  enrollmentId: field.id,
  classTitle: z.string(),
  reason: z.enum([
    'graduated',
    'wrong_gender',
    'wrong_district',
    'wrong_grade',
  ]),
});
export type Misfit = z.infer<typeof misfitSchema>;
