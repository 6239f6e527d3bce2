import { gradeIn, schoolYearOf, seoulMonth } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';

export const childrenOf = (db: Db, parentId: string) =>
  db
    .selectFrom('children')
    .select([
      'id',
      'parentId',
      'name',
      'birthDate',
      'gender',
      'school',
      'district',
      'grade',
      'schoolYear',
    ])
    .where('parentId', '=', parentId)
    .where('deletedAt', 'is', null);

export async function listChildren({ db, caller, clock }: CallerContext) {
  const month = seoulMonth(clock.now());
  const children = await childrenOf(db, caller.id)
    .orderBy('birthDate')
    .orderBy('name')
    .execute();
  return {
    items: children.map(child => ({
      ...child,
      grade: gradeIn(child, month),
      schoolYear: schoolYearOf(month),
    })),
  };
}
