import { expect, test } from 'vitest';
import { managedBranch } from '../support/classes';
import { numberedNames } from '../support/records';
import { mark, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

const families = async ({ coach, branch }, query) =>
  (
    await coach.get(
      `/branches/${branch.id}/families?${new URLSearchParams(query)}`,
    )
  ).body;
const namesOf = async (it, query) =>
  (await families(it, query)).items.map(family => family.name);
async function addInvoice(enrollment) {
  const [invoice] = await academy.sql`
    insert into invoices (enrollment_id, month, amount, created_at)
    values (${enrollment.id}, '2027-01', 160000, ${academy.context.clock.now()})
    on conflict (enrollment_id, month) do update set status = 'unpaid'
    returning id`;
  return invoice;
}

test('a family is found by child, parent or number, and only at its branch', async () => {
  const it = await managedBranch(academy);
  const parent = await academy.addParent(it.branch, {
    name: '박수진',
    phone: '010-0123-4567',
  });
  await academy.addEnrollment(
    await academy.addChild(parent, { name: '김민준' }),
    it.academyClass,
  );
  await academy.addChild(parent, { name: 'Never enrolled' });
  const browsing = await it.addPupil('Browsing');

  for (const q of [
    '민준',
    '김미',
    'ㄱㅁㅈ',
    '박 수진'.normalize('NFD'),
    '4567',
    '010 0123',
    '+82 10-0123-4567',
  ])
    expect(await namesOf(it, { q }), q).toEqual(['박수진']);
  expect(await namesOf(it, { q: 'ARAM' })).toEqual(['Parent of Aram']);
  for (const q of ['%', '_', '.*', 'Never', 'Browsing'])
    expect(await namesOf(it, { q }), q).toEqual([]);
  expect(await namesOf(await managedBranch(academy), { q: '민준' })).toEqual(
    [],
  );
  const stranger = await it.coach.get(
    `/branches/${it.branch.id}/families/${browsing.parent.id}`,
  );
  expect(stranger.status).toBe(404);
});

test.each([{}, { q: 'child' }])('families come in pages: %o', async query => {
  const names = numberedNames(33);
  const it = await academy.addRoster(names);
  const first = await families(it, query);
  const rest = await families(it, { ...query, cursor: first.nextCursor });
  expect(
    [...first.items, ...rest.items].flatMap(family => family.childNames),
  ).toEqual(names);
  expect(rest.nextCursor).toBeUndefined();
});

test("a family's page has its marks and debts here, and nothing from another branch", async () => {
  const it = await managedBranch(academy);
  const { coach, aram } = it;
  const elsewhere = await managedBranch(academy);
  await addInvoice(await academy.addEnrollment(aram, elsewhere.academyClass));
  const invoice = await addInvoice(aram.enrollment);
  await save(coach, await it.on('2027-01-14'), [mark(aram, 'absent')]);
  await save(coach, it.session, [mark(aram, 'present')]);
  await save(elsewhere.coach, elsewhere.session, [mark(aram, 'excused')]);

  const { body } = await coach.get(
    `/branches/${it.branch.id}/families/${aram.parent.id}`,
  );
  expect(body.phone).toBe(aram.parent.phone);
  expect(body.owed).toMatchObject([{ id: invoice.id }]);
  expect(body.children[0].enrollments).toMatchObject([
    {
      present: 1,
      absent: 1,
      excused: 0,
      recent: [
        { date: '2027-01-14', status: 'absent' },
        { date: '2027-01-21', status: 'present' },
      ],
    },
  ]);

  await coach.post(`/enrollments/${aram.enrollment.id}/cancel`);
  expect(await namesOf(it, {})).toEqual(['Parent of Bora']);
  for (const group of ['former', 'owing'])
    expect((await families(it, { group })).items).toMatchObject([
      { childNames: ['Aram'], owed: 160_000 },
    ]);
});

test('branch details are taken as typed, and reach the family that pays', async () => {
  const { coach, branch, aram } = await managedBranch(academy);
  const path = `/branches/${branch.id}/details`;
  const saved = await coach.put(path, {
    phone: '025550134',
    address: ' ',
    bankName: '신한은행',
    bankAccount: '110 123 456789',
    bankHolder: '(주)훕벨',
  });
  expect(saved.body).toMatchObject({ phone: '02-555-0134', address: null });

  const partial = await coach.put(path, { bankName: 'Woori' });
  expect(Object.keys(partial.body.fields)).toEqual([
    'bankAccount',
    'bankHolder',
  ]);
  expect((await coach.get(path)).body).toEqual(saved.body);

  const invoice = await addInvoice(aram.enrollment);
  const { body } = await aram.parent.get(`/invoices/${invoice.id}`);
  expect(JSON.stringify(body)).toContain('110-123-456789');
});
