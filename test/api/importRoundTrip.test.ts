import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deskOf, outcomes } from '../support/imports';
import { sharedAcademy } from '../support/sharedAcademy';
import { rowsIn } from '../support/sheets';

const academy = await sharedAcademy();

// Titles with separators in them, one that spells two others, and two alike.
const TITLES = ['A', 'B', 'A, B', '월/수 초등반', 'Tigers', 'Tigers', '=1+1'];

const optional = (...values) => fc.constantFrom(undefined, ...values);
const child = fc
  .record({
    name: fc.constantFrom(
      '김민준',
      '김민재',
      '민준',
      '이하윤',
      "Zoë O'Neil",
      '=SUM(A1)',
      '학생',
      '李俊',
    ),
    grade: fc.integer({ min: 0, max: 12 }),
    birthDate: optional('2016-03-04', '2009-01-02', '2013-12-11'),
    gender: optional('M', 'F'),
    school: optional('한빛초', '한빛중', 'St. Mary, "East"'),
    district: optional('강남구', 'Yeonsu-gu'),
    classes: fc.subarray([...TITLES.keys()], { maxLength: 3 }),
  })
  .filter(
    ({ grade, birthDate, classes }) =>
      grade > 0 || (!birthDate && classes.length === 0),
  );
const family = fc.record({
  name: optional('이지영', '어머니', '@Kim'),
  children: fc.uniqueArray(child, {
    selector: each => each.name,
    minLength: 1,
    maxLength: 3,
  }),
});

async function emptyBranch() {
  const branch = await academy.addBranch();
  const manager = await academy.addAdmin(branch);
  const classes = [];
  for (const [weekday, title] of TITLES.entries())
    classes.push(await academy.addClass(branch, { title, weekday }));
  const desk = deskOf(manager, branch);
  return {
    ...desk,
    classes,
    exported: async language =>
      (
        await manager.get(`/branches/${branch.id}/children/xlsx`, undefined, {
          'accept-language': language,
        })
      ).body,
    list: async () =>
      (await desk.children())
        .map(({ id, familyId, classIds, ...rest }) =>
          JSON.stringify([
            rest,
            classIds.map(classId =>
              classes.findIndex(each => each.id === classId),
            ),
          ]),
        )
        .sort(),
  };
}

test('a list that is exported and imported into an empty branch is the same list', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(family, { minLength: 8, maxLength: 10 }),
      fc.constantFrom('en', 'ko'),
      async (families, language) => {
        const [source, target] = [await emptyBranch(), await emptyBranch()];
        for (const [at, each] of families.entries()) {
          const { children } = (
            await source.enter({ ...each, phone: `010-0000-300${at}` })
          ).body;
          for (const [place, entered] of children.entries())
            for (const index of each.children[place].classes)
              await academy.addEnrollment(entered, source.classes[index]);
        }
        const file = await source.exported(language);
        const taken = await target.take(Buffer.from(file.base64, 'base64'));

        expect(outcomes(taken)).toEqual(
          rowsIn(file)
            .slice(1)
            .map(() => 'new'),
        );
        expect(await target.list()).toEqual(await source.list());
      },
    ),
    { seed: 20270121, numRuns: 6, endOnFailure: true },
  ));
