import { TERMS_VERSION } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { clientFor } from '../support/http';
import { sharedAcademy } from '../support/sharedAcademy';
import { newChild, newParent } from '../support/signUp';

const academy = await sharedAcademy();
const branch = await academy.addBranch({ name: '강남', district: '강남구' });
let serial = 1000;

const signUp = ({ parent = {}, child = {}, ...rest } = {}) =>
  academy.anyone.post('/auth/signup', {
    parent: { ...newParent, phone: `010-0008-${++serial}`, ...parent },
    children: [newChild, { ...newChild, name: 'Sua', ...child }],
    branchId: branch.id,
    ...rest,
  });

const counts = () => academy.sql`
  select (select count(*) from parents) as parents, (select count(*) from children) as children,
    (select count(*) from consents) as consents`;

test('a family is registered as typed, with both consents, and never as an administrator', async () => {
  const { status, body } = await signUp({
    parent: {
      name: ' 김  소라'.normalize('NFD'),
      phone: '+82 10 0008 0001',
      birthDate: '1985.3.12',
      role: 'admin',
      adminBranchId: branch.id,
    },
    child: { name: 'ㅎ하한ㆍ', birthDate: '20180102', grade: 2 },
  });
  expect(status).toBe(201);
  expect(body.parent).toMatchObject({
    name: '김 소라',
    phone: '010-0008-0001',
    birthDate: '1985-03-12',
    role: 'parent',
    adminBranchId: null,
  });
  expect(
    (await clientFor(academy.url, body.accessToken).get('/children')).body
      .items,
  ).toMatchObject([
    { name: 'Jiho', grade: 4, schoolYear: 2026 },
    { name: 'ㅎ하한ㆍ', birthDate: '2018-01-02' },
  ]);
  expect(
    await academy.sql`select kind, version, given_at from consents where parent_id = ${body.parent.id} order by kind`,
  ).toEqual(
    ['guardian', 'terms'].map(kind => ({
      kind,
      version: TERMS_VERSION,
      givenAt: expect.stringMatching(/^2027-01-21T06:48/),
    })),
  );
});

test("the twentieth birthday begins at Seoul's midnight", async () => {
  const parent = { birthDate: '2007-01-22' };
  await academy.setClock('2027-01-21T23:59:00+09:00');
  expect((await signUp({ parent })).body.code).toBe('under_age');
  await academy.setClock('2027-01-22T00:00:00+09:00');
  expect((await signUp({ parent })).status).toBe(201);
});

test.each([
  ['parent.birthDate', { parent: { birthDate: '2008-01-21' } }],
  ['parent.birthDate', { parent: { birthDate: '1985-02-30' } }],
  ['parent.name', { parent: { name: '  ' } }],
  ['parent.phone', { parent: { phone: '02-123-4567' } }],
  ['parent.email', { parent: { email: 'sora@' } }],
  ['parent.password', { parent: { password: 'password1' } }],
  ['parent.termsConsent', { parent: { termsConsent: false } }],
  ['parent.guardianConsent', { parent: { guardianConsent: undefined } }],
  ['children', { children: [] }],
  ['children.1.birthDate', { child: { birthDate: '2027-01-22' } }],
  ['children.1.grade', { child: { grade: 13 } }],
  ['children.1.school', { child: { school: 'a\0b' } }],
  ['branchId', { branchId: crypto.randomUUID() }],
])('%s is refused for %j, and nothing is created', async (path, fault) => {
  const before = await counts();
  const { status, body } = await signUp(fault);
  expect([status, Object.keys(body.fields)]).toEqual([422, [path]]);
  expect(await counts()).toEqual(before);
});

test('one number registered twice at once makes one account', async () => {
  const answers = await Promise.all(
    ['01000080002', '010 0008 0002'].map(phone =>
      signUp({ parent: { phone } }),
    ),
  );
  expect(answers.map(({ body }) => body.code).sort()).toEqual([
    'phone_taken',
    undefined,
  ]);
});

test("branches are searched, and districts offered, without any child's being shown", async () => {
  await academy.addBranch({ name: 'Songdo', district: 'Yeonsu-gu' });
  for (const district of ['서초구', '강남 구'])
    await academy.addClass(branch, { type: 'team', gender: 'M', district });
  await signUp({ child: { district: 'Our own street' } });
  const names = async q =>
    (
      await academy.anyone.get(`/branches?${new URLSearchParams({ q })}`)
    ).body.items.map(({ name }) => name);

  expect(await Promise.all(['ㄱㄴ', '강나', 'YEON', '%'].map(names))).toEqual([
    ['강남'],
    ['강남'],
    ['Songdo'],
    [],
  ]);
  const { items } = (await academy.anyone.get('/districts')).body;
  expect(items.map(name => name.replace(' ', '')).sort()).toEqual([
    'Yeonsu-gu',
    '강남구',
    '서초구',
  ]);
});
