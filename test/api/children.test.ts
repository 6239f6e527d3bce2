import { expect, test } from 'vitest';
import { addFamily } from '../support/family';
import { clientFor } from '../support/http';
import { sharedAcademy } from '../support/sharedAcademy';
import { newChild, newParent } from '../support/signUp';

const academy = await sharedAcademy();
let signUps = 0;
const signUp = async (children, parent = {}) =>
  academy.anyone.post('/auth/signup', {
    parent: { ...newParent, phone: `010-0008-${1000 + ++signUps}`, ...parent },
    children: children.map(child => ({ ...newChild, ...child })),
    branchId: (await academy.addBranch()).id,
  });
const childrenOf = async ({ body }) =>
  (await clientFor(academy.url, body.accessToken).get('/children')).body.items;
const refusedFields = ({ body }) => Object.keys(body.fields ?? {});

const TEAM = {
  type: 'team',
  gender: 'M',
  district: 'Gangnam-gu',
  gradeMin: 3,
  gradeMax: 4,
};

test('sign-up refuses the same child twice, and takes twins and namesakes', async () => {
  expect(
    refusedFields(
      await signUp([{}, { name: 'ji\u200b ho', birthDate: '160514' }]),
    ),
  ).toEqual(['children.1.name']);
  const answer = await signUp(
    [{}, { name: 'Jisu' }, { birthDate: '2018-01-02' }],
    { birthDate: '850312' },
  );
  expect(answer.body.parent.birthDate).toBe('1985-03-12');
  expect(await childrenOf(answer)).toHaveLength(3);
});

test('names made of invisible characters are refused', async () => {
  expect(
    refusedFields(
      await signUp([{ name: '\u3164', school: '\u2800' }], { name: '\u200b' }),
    ),
  ).toEqual(['parent.name', 'children.0.name', 'children.0.school']);
});

test.each(['1916-05-14', '2027-01-20'])(
  'no child is born on %s',
  async birthDate => {
    const { parent, child } = await addFamily(academy);
    for (const { status, body } of [
      await signUp([{ birthDate }]),
      await parent.post('/children', { ...newChild, birthDate }),
      await parent.put(`/children/${child.id}`, { birthDate }),
    ])
      expect([status, body.code]).toEqual([422, 'not_school_age']);
  },
);

test('two edits at once cannot make two children the same', async () => {
  const { parent, child } = await addFamily(academy);
  const twin = await academy.addChild(parent, { name: 'Minseo' });
  const answers = await Promise.all(
    [child, twin].map(({ id }) =>
      parent.put(`/children/${id}`, { name: 'Jiho' }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a child already stored twice, with an impossible birth date, can be edited and deleted', async () => {
  const stored = { ...newChild, birthDate: '1916-05-14' };
  const { parent, child } = await addFamily(academy, { child: stored });
  const double = await academy.addChild(parent, stored);
  expect(
    await parent.put(`/children/${child.id}`, { ...stored, school: 'Dogok' }),
  ).toMatchObject({ status: 200, body: { school: 'Dogok' } });
  expect((await parent.delete(`/children/${double.id}`)).status).toBe(204);
});

test('an edit changes only the fields that it names', async () => {
  const { parent, child } = await addFamily(academy);
  await parent.put(`/children/${child.id}`, { name: 'Minjae' });
  expect(
    (await parent.put(`/children/${child.id}`, { birthDate: '160515' })).body,
  ).toMatchObject({ name: 'Minjae', birthDate: '2016-05-15', grade: 4 });
});

test('a grade chosen in February and saved in March moves up', async () => {
  const { parent, child, reach } = await addFamily(academy);
  await reach('2027-03-01T00:05:00+09:00');
  const chosen = { grade: 2, schoolYear: 2026 };
  for (const saved of [
    (await parent.put(`/children/${child.id}`, chosen)).body,
    (await parent.post('/children', { ...newChild, ...chosen })).body,
    ...(await childrenOf(await signUp([chosen]))),
  ])
    expect(saved).toMatchObject({ grade: 3, schoolYear: 2027 });
  expect(refusedFields(await signUp([{ schoolYear: 2031 }]))).toEqual([
    'children.0.grade',
  ]);
});

test("an edit that breaks a Team's rule is put to the parent, and then told to the branch", async () => {
  const { branch, parent, child, join, standing } = await addFamily(academy, {
    academyClass: TEAM,
  });
  const coach = await academy.addAdmin(branch);
  const enrollment = await join();
  const edit = changes => parent.put(`/children/${child.id}`, changes);
  const told = async () => (await coach.get('/notices')).body.items;

  expect((await edit({ grade: 3, acceptedMisfits: [] })).status).toBe(200);
  const warning = await edit({ district: 'Mapo-gu', acceptedMisfits: [] });
  expect(warning).toMatchObject({
    status: 409,
    body: { details: [{ classTitle: 'Tigers', reason: 'wrong_district' }] },
  });
  expect((await parent.get('/children')).body.items).toMatchObject([
    { district: 'Gangnam-gu' },
  ]);
  expect(await told()).toEqual([]);

  await edit({ district: 'Mapo-gu', acceptedMisfits: warning.body.details });
  expect((await edit({ school: 'Mapo', acceptedMisfits: [] })).status).toBe(
    200,
  );
  expect(await told()).toMatchObject([
    {
      title: 'Minjun no longer fits Tigers',
      link: { to: 'family', parentId: parent.id },
    },
  ]);
  expect((await standing(enrollment)).status).toBe('active');

  // A program that asks for no warning gets none, and the branch still hears.
  expect((await edit({ gender: 'F' })).status).toBe(200);
  expect(await told()).toHaveLength(2);
});

test('a branch is found by its card, whatever search text was stored with it', async () => {
  const { id } = await academy.addBranch({
    name: '일산',
    district: '일산동구',
    address: '경기 고양시 중앙로 1',
    searchText: '',
  });
  for (const q of ['일산점', '일산 지점', 'Ilsan branch', '고양'])
    expect(
      (await academy.anyone.get(`/branches?q=${encodeURIComponent(q)}`)).body
        .items,
    ).toMatchObject([{ id }]);
});
