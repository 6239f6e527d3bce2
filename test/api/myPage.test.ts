import { familiesApi } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { tablesHolding } from '../support/erasure';
import { addFamily } from '../support/family';
import { clientFor } from '../support/http';
import { mark, ride, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { newChild, newParent } from '../support/signUp';

/** The subscriptions that the provider fails to cancel. */
const stuck = new Set();
const academy = await sharedAcademy({
  env: { LOG_LEVEL: 'silent' },
  adjust: ({ billing, ...ports }) => ({
    ...ports,
    billing: {
      ...billing,
      cancelAutopay: (id, ...rest) =>
        stuck.has(id)
          ? Promise.reject(new Error('down'))
          : billing.cancelAutopay(id, ...rest),
    },
  }),
});
const deleteAccount = (parent, password = parent.password) =>
  parent.post('/me/deletion', { password });

test("Home has every child's next session and everything owed, at any branch, and this branch's pin", async () => {
  const { branch, parent, child, academyClass, enroll, reach } =
    await addFamily(academy);
  const coach = await academy.addAdmin(branch);
  await academy.addChild(parent, { name: 'Ara', birthDate: '2012-01-01' });
  await enroll();
  await save(coach, await academy.sessionOf(academyClass, '2027-01-21'), [
    ride(child),
  ]);
  const mapo = await academy.addBranch({ name: 'Mapo' });
  const now = academy.context.clock.now();
  await academy.insert('chatMessages', {
    branchId: mapo.id,
    authorId: coach.id,
    body: 'Closed',
    createdAt: now,
    pinnedAt: now,
  });
  const home = async () =>
    familiesApi.home.output.parse((await parent.get('/home')).body);

  expect((await home()).pin).toBeNull();
  await parent.put('/me/branch', { branchId: mapo.id });
  expect(await home()).toMatchObject({
    branch: { name: 'Mapo' },
    children: [
      {
        name: 'Minjun',
        next: {
          date: '2027-01-21',
          startTime: '16:00',
          branchName: 'Gangnam',
          shuttle: true,
        },
      },
      { name: 'Ara', next: null },
    ],
    bills: [{ amount: 160_000, branchName: 'Gangnam' }],
    pin: { body: 'Closed' },
  });

  await academy.sql`update sessions set status = 'cancelled' where class_id = ${academyClass.id} and date = '2027-01-28'`;
  await reach('2027-01-21T17:00:00+09:00');
  expect((await home()).children[0].next).toMatchObject({
    date: '2027-02-04',
    shuttle: false,
  });
});

test('a new number or e-mail needs the password, and is unconfirmed', async () => {
  const { branch, parent } = await addFamily(academy);
  const { name, phone, email, birthDate, password } = parent;
  const edit = async changes =>
    (await parent.put('/me', { name, phone, email, birthDate, ...changes }))
      .body;

  expect(
    await edit({ name: 'Lee Sora', phone: phone.replaceAll('-', '') }),
  ).toMatchObject({
    name: 'Lee Sora',
    phoneConfirmed: true,
    emailConfirmed: true,
  });
  for (const [changes, code] of [
    [{ phone: '010-0008-0009' }, 'password_needed'],
    [{ email: '' }, 'password_needed'],
    [{ email: 'new@example.com', password: 'not the one' }, 'wrong_password'],
    [
      { phone: (await academy.addParent(branch)).phone, password },
      'phone_taken',
    ],
    [{ birthDate: '2010-01-01' }, 'under_age'],
    [{ birthDate: '' }, 'required'],
  ])
    expect((await edit(changes)).code).toBe(code);
  expect((await edit({ birthDate: '100101' })).fields).toEqual({
    birthDate: 'Check the year. You must be 20 or older.',
  });
  expect(await edit({ phone: '01000080009', password })).toMatchObject({
    phone: '010-0008-0009',
    phoneConfirmed: false,
    emailConfirmed: true,
  });
  expect((await academy.sentTo(email)).join()).toContain(
    'Your number or e-mail was changed',
  );
  expect(await edit({ email: 'New@Example.com', password })).toMatchObject({
    email: 'new@example.com',
    emailConfirmed: false,
  });
});

test('a child saved twice is added once', async () => {
  const { parent } = await addFamily(academy);
  const answers = await Promise.all(
    ['Jiho', 'ji ho'].map(name =>
      parent.post('/children', { ...newChild, name }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(
    (await parent.post('/children', { ...newChild, birthDate: '2028-01-01' }))
      .body.code,
  ).toBe('not_born');
  expect((await parent.get('/children')).body.items).toHaveLength(2);
});

test('a child with active enrollments cannot be deleted; pending ones go with the child', async () => {
  const { branch, parent, child, enroll, join, standing } =
    await addFamily(academy);
  const active = [
    await join(),
    await join(
      '2027-01',
      await academy.addClass(branch, { title: 'Bears', weekday: 5 }),
    ),
  ];
  const { enrollment: pending } = (
    await enroll(
      '2027-02',
      await academy.addClass(branch, { title: 'Wolves', weekday: 6 }),
    )
  ).body;
  const remove = () => parent.delete(`/children/${child.id}`);

  expect(await remove()).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('in Bears, Tigers.') },
  });
  expect((await standing(pending)).status).toBe('pending');
  for (const { id } of active) await parent.post(`/enrollments/${id}/cancel`);
  expect((await remove()).status).toBe(204);
  expect(await standing(pending)).toMatchObject({
    status: 'cancelled',
    invoices: ['2027-02 void'],
  });
  expect((await parent.get('/home')).body).toMatchObject({
    children: [],
    bills: [],
  });
  expect((await enroll()).status).toBe(404);
});

test('an account stays if the password is wrong or a subscription cannot be cancelled', async () => {
  const { parent, join, standing } = await addFamily(academy);
  const enrollment = await join();
  expect((await deleteAccount(parent, 'not the one')).body.code).toBe(
    'wrong_password',
  );
  const [subscription] =
    await academy.sql`select id from subscriptions where enrollment_id = ${enrollment.id}`;
  stuck.add(subscription.id);
  expect((await deleteAccount(parent)).body.code).toBe('autopay_not_cancelled');
  expect(await standing(enrollment)).toMatchObject({
    status: 'active',
    subscription: 'active',
  });
  expect((await parent.get('/me')).body.phone).toBe(parent.phone);
});

test('a deleted account leaves payments without names, and its number starts afresh', async () => {
  const { branch, parent, child, academyClass, join, reach, standing } =
    await addFamily(academy, {
      parent: {
        name: 'Secret parent',
        email: 'secret@example.com',
        birthDate: '1979-07-09',
      },
      child: {
        name: 'Secret child',
        school: 'Secret school',
        district: 'Secret-gu',
        birthDate: '2016-07-09',
      },
    });
  const personal = `secret|-07-09|${parent.phone}`;
  const coach = await academy.addAdmin(branch);
  const enrollment = await join();
  const missed = await academy.sessionOf(academyClass, '2027-01-21');
  const coming = await academy.sessionOf(academyClass, '2027-01-28');
  await save(coach, missed, [mark(child, 'absent')]);
  await save(coach, coming, [ride(child)]);
  const target = await academy.sessionOf(
    await academy.addClass(branch, { weekday: 6 }),
    '2027-01-23',
  );
  await parent.post('/makeups', {
    childId: child.id,
    missedSessionId: missed.id,
    targetSessionId: target.id,
    note: 'Secret illness',
  });
  await academy.insert('chatMessages', {
    branchId: branch.id,
    authorId: parent.id,
    body: 'Secret message',
    createdAt: academy.context.clock.now(),
  });
  await academy.sql`insert into operator_actions (command, parent_id, reason, done_by, done_at)
    values ('recover', ${parent.id}, 'Secret call', 'operator', now())`;
  await academy.sql`insert into refunds (payment_id, invoice_id, of_price, amount, reason, recorded_by, created_at)
    select id, invoice_id, 1, 1, 'Secret move', ${coach.id}, now() from payments where parent_id = ${parent.id}`;
  expect(await tablesHolding(academy, personal)).toEqual(
    expect.arrayContaining([
      'parents',
      'children',
      'notices',
      'makeup_requests',
      'chat_messages',
      'operator_actions',
      'refunds',
    ]),
  );

  expect((await deleteAccount(parent)).status).toBe(204);
  // The child's name and the number wait for the month's refund.
  expect(await tablesHolding(academy, 'secret(?! child)|-07-09')).toEqual([]);
  const [due] = (await coach.get(`/branches/${branch.id}/payment-status`)).body
    .waiting;
  await coach.post(`/invoices/${due.id}/refunds`, { reason: 'Secret refund' });
  expect(await tablesHolding(academy, personal)).toEqual([]);
  expect((await parent.get('/me')).status).toBe(401);
  expect(await storedMarks(coach, coming)).toEqual({});
  expect(
    await academy.sql`select amount, status, new_subscription->>'cardLabel' as card from payments where parent_id = ${parent.id}`,
  ).toEqual([{ amount: 160_000, status: 'succeeded', card: null }]);

  const { body } = await academy.anyone.post('/auth/signup', {
    parent: { ...newParent, phone: parent.phone },
    children: [newChild],
    branchId: branch.id,
  });
  for (const list of [
    'enrollments',
    'invoices',
    'payments',
    'subscriptions',
    'makeups',
    'notices',
  ])
    expect(
      (await clientFor(academy.url, body.accessToken).get(`/${list}`)).body
        .items,
      list,
    ).toEqual([]);
  await reach('2027-02-01T12:00:00+09:00');
  expect(await standing(enrollment)).toEqual({
    status: 'cancelled',
    invoices: ['2027-01 paid'],
    subscription: 'cancelled',
  });
});

test('the number and e-mail that were replaced are told so', async () => {
  const { name, phone, email, birthDate, password, put } = (
    await addFamily(academy)
  ).parent;
  await put('/me', {
    name,
    birthDate,
    password,
    phone: '010-0008-0042',
    email: 'elsewhere@example.com',
  });
  for (const old of [phone, email])
    await expect
      .poll(() => academy.sentTo(old), { timeout: 10_000 })
      .toEqual([expect.stringContaining('was changed')]);
});
