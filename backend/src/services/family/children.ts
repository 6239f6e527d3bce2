import {
  type Child,
  type familyApi,
  fold,
  found,
  gradeIn,
  MAX_CHILDREN,
  type Parsed,
  Problem,
  schoolYearOf,
  seoulDay,
  seoulMonth,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { lockAccount } from '../auth/accounts';

const COLUMNS = [
  'id',
  'parentId',
  'name',
  'birthDate',
  'gender',
  'school',
  'district',
  'grade',
  'schoolYear',
] as const;

export const childrenOf = (db: Db, parentId: string) =>
  db
    .selectFrom('children')
    .select(COLUMNS)
    .where('parentId', '=', parentId)
    .where('deletedAt', 'is', null);

const schoolYearAt = (now: Date) => schoolYearOf(seoulMonth(now));

const inCurrentGrade = (child: Child, now: Date): Child => ({
  ...child,
  grade: gradeIn(child, seoulMonth(now)),
  schoolYear: schoolYearAt(now),
});

function assertBorn({ birthDate }: Pick<Child, 'birthDate'>, now: Date) {
  if (birthDate > seoulDay(now)) throw Problem.at('birthDate', 'not_born');
}

export async function listChildren({ db, caller, clock }: CallerContext) {
  const children = await childrenOf(db, caller.id)
    .orderBy('birthDate')
    .orderBy('name')
    .execute();
  return { items: children.map(child => inCurrentGrade(child, clock.now())) };
}

export async function addChild(
  { db, caller, clock }: CallerContext,
  child: Parsed<typeof familyApi.addChild>,
) {
  const now = clock.now();
  assertBorn(child, now);
  return transaction(db, async trx => {
    await lockAccount(trx, caller);
    const siblings = await childrenOf(trx, caller.id).execute();
    if (siblings.length >= MAX_CHILDREN)
      throw new Problem('too_many_children', {
        values: { most: MAX_CHILDREN },
      });
    // This also keeps a save that is repeated after a lost answer from adding a twin.
    const known = siblings.some(
      ({ name, birthDate }) =>
        birthDate === child.birthDate && fold(name) === fold(child.name),
    );
    if (known) throw Problem.at('name', 'child_exists');
    return trx
      .insertInto('children')
      .values({ ...child, parentId: caller.id, schoolYear: schoolYearAt(now) })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

/** Enrollments stay as they are, whether or not their classes still suit the child. */
export async function editChild(
  { db, caller, clock }: CallerContext,
  { id, ...child }: Parsed<typeof familyApi.editChild>,
) {
  const now = clock.now();
  assertBorn(child, now);
  const saved = await db
    .updateTable('children')
    .set({ ...child, schoolYear: child.grade && schoolYearAt(now) })
    .where('id', '=', id)
    .where('parentId', '=', caller.id)
    .where('deletedAt', 'is', null)
    .returning(COLUMNS)
    .executeTakeFirst();
  return inCurrentGrade(found(saved), now);
}
