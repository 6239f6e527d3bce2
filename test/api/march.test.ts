import { afterEach, describe, expect, test } from 'vitest';
import { expectDerivedColumns } from '../support/derived';
import { sharedAcademy } from '../support/sharedAcademy';
import { familyInTerm } from '../support/term';

const academy = await sharedAcademy();
afterEach(() => expectDerivedColumns(academy));

/** Tigers takes grades 3 and 4: Minjun, Bora and unpaid Chan are in 4, and Dana in 3. Bears takes boys of 5 and 6. */
async function beforeMarch(bears = {}) {
  const family = await familyInTerm(academy, {
    tigers: { gradeMin: 3, gradeMax: 4 },
    bears: { gradeMin: 5, gradeMax: 6, gender: 'M', ...bears },
  });
  const { parent, coach, branch, academyClass } = family;
  for (const child of [
    { name: 'Bora', gender: 'F' },
    { name: 'Dana', grade: 3 },
  ])
    await academy.addEnrollment(
      await academy.addChild(parent, child),
      academyClass,
    );
  await family.addSibling({ name: 'Chan', academyClass });
  const plan = async () =>
    (
      await coach.get(
        `/branches/${branch.id}/school-year?classId=${academyClass.id}`,
      )
    ).body.items[0];
  return Object.assign(family, {
    path: `/classes/${academyClass.id}`,
    plan,
    async outgrown() {
      const names = (await plan()).pupils
        .filter(each => each.outgrown)
        .map(each => each.childName);
      expect(
        (await coach.get(`/branches/${branch.id}/desk`)).body.outgrown,
      ).toBe(names.length);
      return names;
    },
  });
}

test('a manager sees who outgrows a class, moves those who can go in one action, and undoes it', async () => {
  const { coach, path, bears, plan, outgrown } = await beforeMarch();
  expect(await outgrown()).toEqual(['Bora', 'Chan', 'Minjun']);
  expect((await plan()).pupils.map(each => each.suitableIds)).toEqual([
    [],
    [bears.id],
    [],
    [bears.id],
  ]);

  const move = { classId: bears.id, firstDay: '2027-03-01', who: 'outgrown' };
  const { body } = await coach.get(
    `${path}/move-effects?${new URLSearchParams(move)}`,
  );
  expect(body).toMatchObject({
    moves: [{ childName: 'Minjun', feeFrom: '2027-03', fee: 140_000 }],
    staying: [
      { childName: 'Bora', reason: expect.stringContaining('gender') },
      { childName: 'Chan', reason: expect.stringContaining('not paid') },
    ],
  });
  expect(
    (await coach.post(`${path}/move`, { ...move, shownEffects: body.digest }))
      .status,
  ).toBe(204);
  expect(await outgrown()).toEqual(['Bora', 'Chan']);
  await coach.post(`${path}/move/undo`, {});
  expect(await outgrown()).toEqual(['Bora', 'Chan', 'Minjun']);
});

test("the desk's count follows a child's corrected grade", async () => {
  const { parent, child, outgrown } = await beforeMarch();
  await parent.put(`/children/${child.id}`, { grade: 3 });
  expect(await outgrown()).toEqual(['Bora', 'Chan']);
  await parent.put(`/children/${child.id}`, { grade: 4 });
  expect(await outgrown()).toEqual(['Bora', 'Chan', 'Minjun']);
});

test('a class that is short of seats takes nobody', async () => {
  const { coach, path, bears, plan } = await beforeMarch({
    gradeMin: 4,
    gender: 'mixed',
    capacity: 2,
  });
  const { body } = await coach.post(`${path}/move`, {
    classId: bears.id,
    firstDay: '2027-03-01',
    who: 'everyone',
  });
  expect(body.message).toContain('Seats needed: 3. Free in Bears: 2.');
  expect((await plan()).moves).toEqual([]);
});

test('raised grades hold from March, for newcomers too, and can be taken back', async () => {
  const family = await beforeMarch();
  const { coach, parent, path, academyClass, plan, outgrown } = family;
  const setGrades = (gradeMin, gradeMax) =>
    coach.put(`${path}/grades`, { month: '2027-03', gradeMin, gradeMax });
  const enroll = async (grade, startMonth) =>
    (
      await parent.post('/enrollments', {
        childId: (await academy.addChild(parent, { grade })).id,
        classId: academyClass.id,
        startMonth,
      })
    ).status;

  await setGrades(4, 5);
  expect(await outgrown()).toEqual([]);
  await setGrades(3, 4);
  expect(await outgrown()).toHaveLength(3);
  await setGrades(4, 5);
  expect([
    await enroll(3, '2027-02'),
    await enroll(5, '2027-02'),
    await enroll(4, '2027-03'),
    await enroll(2, '2027-03'),
  ]).toEqual([201, 422, 201, 422]);
  await family.liveTo('2027-03-01');
  expect(await plan()).toMatchObject({
    gradeMin: 4,
    gradeMax: 5,
    nextGrades: null,
  });
});

describe('a child who starts school in March', () => {
  const HANA = {
    name: 'Hana',
    birthDate: '2020-06-02',
    gender: 'F',
    school: 'Daechi',
    district: 'Gangnam-gu',
  };

  test.each([{ grade: 0 }, { grade: 1, schoolYear: 2027 }])(
    'is entered as %o, and enrolled for March only',
    async grade => {
      const family = await familyInTerm(academy, { bears: { gradeMax: 1 } });
      const { parent, bears } = family;
      const child = (await parent.post('/children', { ...HANA, ...grade }))
        .body;
      expect(child).toMatchObject({ grade: 0, schoolYear: 2026 });
      const enroll = startMonth =>
        parent.post('/enrollments', {
          childId: child.id,
          classId: bears.id,
          startMonth,
        });
      expect([
        (await enroll('2027-02')).body.code,
        (await enroll('2027-03')).status,
      ]).toEqual(['wrong_grade', 201]);
      await family.skipTo('2027-03-01');
      expect((await family.list('/children')).at(-1)).toMatchObject({
        name: 'Hana',
        grade: 1,
      });
    },
  );

  test('can be corrected from grade 1, but is neither ten years old nor entered in spring', async () => {
    const family = await familyInTerm(academy);
    const { parent } = family;
    const { id } = (await parent.post('/children', { ...HANA, grade: 1 })).body;
    expect((await parent.put(`/children/${id}`, { grade: 0 })).body.grade).toBe(
      0,
    );
    expect(
      (await parent.put(`/children/${family.child.id}`, { grade: 0 })).body
        .code,
    ).toBe('not_starting_school');
    await family.skipTo('2027-04-01');
    expect(
      (await parent.post('/children', { ...HANA, name: 'Duri', grade: 0 })).body
        .code,
    ).toBe('not_starting_school');
  });
});
