import {
  canStartSchool,
  type Child,
  childBirthFault,
  type familiesApi,
  found,
  gradeIn,
  isRecentSchoolYear,
  isSameChild,
  MAX_CHILDREN,
  type Parsed,
  Problem,
  schoolYearOf,
  seoulDay,
  seoulMonth,
} from '@hoopbell/domain';
import { sql, type Updateable } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import type { Given } from '../../db/hotRead';
import { lock } from '../../db/locks';
import type { Tables } from '../../db/tables';
import { transaction } from '../../db/transaction';
import { once } from '../../repeats/once';
import { lockAccount } from '../auth/accounts';
import { recordConsent } from '../auth/records';
import { familiesNow } from './guardians';
import { reviewClassRules } from './misfits';
import { foundFamily, storeChildren } from './records';

/** The first guardian of the family of the child `ch`. */
export const firstGuardian = sql<string>`(select first_guardian_id from families where id = ch.family_id)`;

/** The child `ch` is of one of these families. Shown the list itself, PostgreSQL would plan the query anew each time. */
export const ofFamilies = (familyIds: Given<string[]>) =>
  sql<boolean>`ch.family_id = any(array(select unnest(${familyIds}::uuid[])))`;

const COLUMNS = [
  'id',
  'familyId',
  firstGuardian.as('parentId'),
  'name',
  'birthDate',
  'gender',
  'school',
  'district',
  'grade',
  'schoolYear',
] as const;

export const childrenOf = (db: Db, familyIds: string[]) =>
  db
    .selectFrom('children as ch')
    .select(COLUMNS)
    .where(ofFamilies(familyIds))
    .where('deletedAt', 'is', null);

const schoolYearAt = (now: Date) => schoolYearOf(seoulMonth(now));

export const inCurrentGrade = <C extends Child>(child: C, now: Date): C => ({
  ...child,
  grade: gradeIn(child, seoulMonth(now)),
  schoolYear: schoolYearAt(now),
});

/** The school year that a submitted grade belongs to. */
export function schoolYearFor(
  child: Partial<Pick<Child, 'grade' | 'schoolYear' | 'birthDate'>>,
  now: Date,
  path = 'grade',
) {
  const { grade = 1, schoolYear = schoolYearAt(now), birthDate } = child;
  const starting =
    grade <= 1 && gradeIn({ grade, schoolYear }, seoulMonth(now)) === 0;
  if (starting && !canStartSchool(birthDate, seoulDay(now)))
    throw Problem.at(path, 'not_starting_school');
  if (!starting && !isRecentSchoolYear(schoolYear, seoulMonth(now)))
    throw Problem.at(path, 'grade_outdated');
  return schoolYear;
}

function assertSchoolAge({ birthDate }: Pick<Child, 'birthDate'>, now: Date) {
  const fault = birthDate && childBirthFault(birthDate, seoulDay(now));
  if (fault) throw Problem.at('birthDate', fault);
}

function assertNotAmong(
  family: Child[],
  child: Pick<Child, 'name' | 'birthDate'>,
) {
  if (family.some(known => isSameChild(known, child)))
    throw Problem.at('name', 'child_exists');
}

export async function listChildren({ db, scope, clock }: CallerContext) {
  const children = await childrenOf(db, scope.familyIds)
    .orderBy('birthDate')
    .orderBy('name')
    .execute();
  return { items: children.map(child => inCurrentGrade(child, clock.now())) };
}

/** The family that a locked account's new child joins. */
async function familyToAddTo(
  trx: Db,
  parentId: string,
  wanted: string | undefined,
  now: Date,
) {
  const own = await familiesNow(trx, parentId, 'family.edit');
  if (wanted) return found(own.find(id => id === wanted));
  if (own[0]) return own[0];
  await recordConsent(trx, parentId, 'guardian', now);
  return foundFamily(trx, parentId, now);
}

export async function addChild(
  context: CallerContext,
  { familyId: wanted, ...child }: Parsed<typeof familiesApi.addChild>,
) {
  const { db, caller, clock } = context;
  const now = clock.now();
  assertSchoolAge(child, now);
  const schoolYear = schoolYearFor(child, now);
  const { id } = await once(context, async trx => {
    await lockAccount(trx, caller);
    const familyId = await familyToAddTo(trx, caller.id, wanted, now);
    await lock(trx, { families: familyId });
    const siblings = await childrenOf(trx, [familyId]).execute();
    if (siblings.length >= MAX_CHILDREN)
      throw new Problem('too_many_children', {
        values: { most: MAX_CHILDREN },
      });
    assertNotAmong(siblings, child);
    const [added] = await storeChildren(trx, [
      { ...child, familyId, schoolYear },
    ]);
    return found(added).id;
  });
  return inCurrentGrade(
    found(
      await childrenOf(db, await familiesNow(db, caller.id, 'family.read'))
        .where('id', '=', id)
        .executeTakeFirst(),
    ),
    now,
  );
}

/**
 * Enrollments stay as they are. Only what changes is checked, so that a child
 * stored twice or with an impossible birth date can still be edited.
 */
export async function changeChild(
  context: CallerContext,
  trx: Db,
  id: string,
  changes: Updateable<Tables['children']>,
  acceptedMisfits?: Parsed<typeof familiesApi.editChild>['acceptedMisfits'],
) {
  const now = context.clock.now();
  const familyId = found(context.scope.familyId);
  await lock(trx, { families: familyId });
  const family = await childrenOf(trx, [familyId]).execute();
  const before = found(family.find(child => child.id === id));
  await lock(trx, { children: id });
  const schoolYear =
    changes.grade === undefined
      ? before.schoolYear
      : schoolYearFor({ birthDate: before.birthDate, ...changes }, now);
  const after = await trx
    .updateTable('children as ch')
    .set({ ...changes, schoolYear })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  if (after.birthDate !== before.birthDate) assertSchoolAge(after, now);
  if (!isSameChild(before, after)) assertNotAmong(family, after);
  await reviewClassRules(context, trx, { before, after }, acceptedMisfits);
  return inCurrentGrade(after, now);
}

/** Once a guardian has saved a child's details, the desk no longer overwrites them. */
export const editChild = (
  context: CallerContext,
  { id, acceptedMisfits, ...changes }: Parsed<typeof familiesApi.editChild>,
) =>
  transaction(context.db, async trx => {
    await lockAccount(trx, context.caller);
    return changeChild(
      context,
      trx,
      id,
      { ...changes, enteredBy: null },
      acceptedMisfits,
    );
  });
