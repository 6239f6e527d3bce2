import { z } from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';
import { gradeField } from '../families/schemas';
import { effectsSchema, moveEffectsSchema, shownEffects } from './effects';

const pupilSchema = z.object({
  enrollmentId: field.id,
  childId: field.id,
  childName: z.string(),
  /** In the month planned for. */
  grade: z.int(),
  outgrown: z.boolean(),
  /** Not yet paid for, so it cannot be moved. */
  unpaid: z.boolean(),
  /** The Team and Open classes that would take the child then, seats aside. Only for those of the class `classId`. */
  suitableIds: z.array(field.id).optional(),
});
export type PlannedPupil = z.infer<typeof pupilSchema>;

const classPlanSchema = classSchema.extend({
  /** Those who are still in it in the month planned for. */
  pupils: z.array(pupilSchema),
  /** The moves out of it that can still be undone. */
  moves: z.array(
    z.object({
      enrollmentId: field.id,
      childId: field.id,
      childName: z.string(),
      classTitle: z.string(),
      firstDay: field.day,
    }),
  ),
});
export type ClassPlan = z.infer<typeof classPlanSchema>;

const classMove = z.strictObject({
  id: field.id,
  classId: field.id,
  firstDay: field.day,
  who: z.enum(['outgrown', 'everyone']),
});

export const marchApi = {
  plan: endpoint({
    method: 'GET',
    path: '/branches/:id/school-year',
    action: 'classes.manage',
    summary:
      'Each class with who outgrows it: on 1 March in January and February, and otherwise by now',
    input: byId.extend({ classId: field.id.optional() }),
    output: listOf(classPlanSchema).extend({ month: field.month }),
  }),
  moveEffects: endpoint({
    method: 'GET',
    path: '/classes/:id/move-effects',
    action: 'classes.manage',
    summary:
      "What moving a class's children to another would do, and who cannot go",
    input: classMove,
    output: moveEffectsSchema,
  }),
  move: endpoint({
    method: 'POST',
    path: '/classes/:id/move',
    action: 'classes.manage',
    summary:
      "Move those of a class's children who can go; 409 unless there is a seat for each",
    input: classMove.extend({ shownEffects }),
    output: noOutput,
  }),
  undoMovesEffects: endpoint({
    method: 'GET',
    path: '/classes/:id/move/undo',
    action: 'classes.manage',
    summary: 'What undoing the moves out of a class would do',
    input: byId,
    output: effectsSchema.extend({ moves: classPlanSchema.shape.moves }),
  }),
  undoMoves: endpoint({
    method: 'POST',
    path: '/classes/:id/move/undo',
    action: 'classes.manage',
    summary: 'Undo every move out of a class that can still be undone',
    input: z.strictObject({ id: field.id, shownEffects }),
    output: noOutput,
  }),
  setGrades: endpoint({
    method: 'PUT',
    path: '/classes/:id/grades',
    action: 'classes.manage',
    summary:
      "Set a class's grades from the month planned for; giving those that it has now drops a coming change",
    input: byId
      .extend({
        month: field.month,
        gradeMin: gradeField,
        gradeMax: gradeField,
      })
      .refine(({ gradeMin, gradeMax }) => gradeMin <= gradeMax, {
        path: ['gradeMax'],
        ...field.because('grades_reversed'),
      }),
    output: classSchema,
  }),
};
