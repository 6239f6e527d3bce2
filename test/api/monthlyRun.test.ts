import { beforeEach, describe, expect, test } from 'vitest';
import { LOGINS, VIEWER } from '../../dev/logins';
import { openAcademy } from '../support/academy';
import { clientFor } from '../support/http';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';
import { changeFee, enrolledFamily, providerLine } from '../support/tuition';

const line = providerLine();
const academy = await sharedAcademy({ adjust: line.adjust });
let family;
beforeEach(async () => {
  line.on = {};
  await academy.sql`update subscriptions set status = 'cancelled'`;
  family = await enrolledFamily(academy);
});

/** A new family's children, each on a subscription whose first month is February. */
async function addSubscriptions(count) {
  const academyClass = await academy.addClass(family.branch, {
    capacity: count,
  });
  const parent = await academy.addParent(family.branch);
  await academy.sql`
    with born as (
      insert into children (family_id, name, birth_date, gender, school, district, grade, school_year)
      select ${parent.id}, 'Child ' || n, '2016-05-14', 'M', 'Daechi', 'Gangnam-gu', 4, 2026
      from generate_series(1, ${count}::int) n returning id),
    enrolled as (
      insert into enrollments (child_id, class_id, start_month, status, first_day, created_at)
      select id, ${academyClass.id}, '2027-02', 'active', '2027-02-01', '2027-01-21' from born returning id)
    insert into subscriptions (enrollment_id, parent_id, provider_ref, status, next_charge_date, agreed_amount, created_at)
    select id, ${parent.id}, 'test_ok:' || id, 'active', '2027-02-01', 160000, '2027-01-21' from enrolled`;
  const outcomes = () => academy.sql`
    select s.id, i.status, (select count(*) from dev.charges where invoice_id = i.id) as charges,
      exists (select from payments where invoice_id = i.id) as attempted
    from enrollments e join subscriptions s on s.enrollment_id = e.id join invoices i on i.enrollment_id = e.id
    where e.class_id = ${academyClass.id}`;
  return { parent, outcomes };
}

describe('invoices', () => {
  test('are issued at midnight on the 1st in Seoul, once', async () => {
    await family.pay();
    await family.liveTo('2027-01-31T23:58');
    expect(await family.invoices()).toHaveLength(1);
    await family.liveTo('2027-02-01T00:00');
    await academy.runJobs();
    expect(await family.invoices()).toEqual([
      '2027-01 paid 160000',
      '2027-02 unpaid 160000',
    ]);
    expect(await family.notices()).toEqual(['invoice_issued']);
  });

  test('catch up after downtime at the fee of each 1st, and stop with the end month', async () => {
    await family.startAutopay();
    await family.parent.put(`/enrollments/${family.enrollment.id}/end-month`, {
      endMonth: '2027-03',
    });
    await family.skipTo('2027-02-15');
    await changeFee(academy, family.academyClass, 150_000);
    await family.liveTo('2027-05-10');
    expect(await family.invoices()).toEqual([
      '2027-01 paid 160000',
      '2027-02 paid 160000',
      '2027-03 paid 150000',
    ]);
    expect((await family.subscription()).status).toBe('cancelled');
    expect(await family.seat()).toBe('ended');
  });

  test('wait for a late first payment, and for a later start month', async () => {
    await family.skipTo('2027-01-28');
    const late = await enrolledFamily(academy, { at: family });
    const early = await enrolledFamily(academy, {
      at: family,
      startMonth: '2027-03',
    });
    await early.startAutopay();
    await late.liveTo('2027-02-02');
    expect(await late.invoices()).toHaveLength(1);
    await late.pay();
    await academy.runJobs();
    expect((await late.invoices()).at(-1)).toBe('2027-02 unpaid 160000');
    await early.liveTo('2027-03-01');
    expect(await early.invoices()).toEqual(['2027-03 paid 160000']);
    expect((await early.subscription()).nextChargeDate).toBe('2027-04-01');
  });
});

describe('exactly one charge when Pay races the monthly charge', () => {
  let february;
  beforeEach(async () => {
    await family.startAutopay();
    await family.skipTo('2027-02-01');
    february = await academy.insert('invoices', {
      enrollmentId: family.enrollment.id,
      month: '2027-02',
      amount: 160_000,
      createdAt: academy.context.clock.now(),
    });
  });
  const pay = () => family.pay('test_ok', february);

  test.each([
    ['Pay', pay, () => academy.runJobs(), 'card_once'],
    ['the job', () => academy.runJobs(), pay, 'autopay'],
  ])('and %s is ahead', async (_, leader, follower, method) => {
    const { reached, release } = line.holdCharges();
    const led = leader();
    await reached;
    line.on = {};
    await follower();
    release();
    await led;
    await academy.runJobs();
    expect(await family.charges()).toEqual(['succeeded', 'succeeded']);
    expect((await family.list('/payments'))[0]).toMatchObject({
      month: '2027-02',
      method,
    });
    expect((await family.subscription()).nextChargeDate).toBe('2027-03-01');
  });
});

test('no charge when the subscription is cancelled just before its turn', async () => {
  const { parent, outcomes } = await addSubscriptions(45);
  await family.skipTo('2027-02-01');
  await parent.signIn();
  const { reached, release } = line.holdCharges();
  const run = academy.runJobs();
  await reached;
  const { id } = (await outcomes()).find(
    subscription => !subscription.attempted,
  );
  await parent.delete(`/subscriptions/${id}`);
  release();
  await run;
  expect(
    (await outcomes()).filter(subscription => subscription.charges !== 1),
  ).toEqual([{ id, status: 'unpaid', charges: 0, attempted: false }]);
});

test('exactly one charge each when two servers run the job together', async () => {
  // Each charge locks all of its family's enrollments, so in one family they would only queue.
  const families = [];
  while (families.length < 20) families.push(await addSubscriptions(20));
  const outcomes = async () =>
    (await Promise.all(families.map(each => each.outcomes()))).flat();
  const server = await spawnServer(academy.databaseUrl);
  try {
    const both = [academy.anyone, clientFor(server.url)];
    for (const each of both)
      await each.put('/dev/clock', { now: '2027-02-01T00:00:00+09:00' });
    const runs = await Promise.all(both.map(each => each.post('/dev/jobs')));
    expect(runs.map(run => run.status)).toEqual([200, 200]);
  } finally {
    await server.kill('SIGTERM');
  }
  expect(
    (await outcomes()).map(
      subscription => `${subscription.status} ${subscription.charges}`,
    ),
  ).toEqual(Array(400).fill('paid 1'));
});

test("each seeded parent's subscription renews on the 1st", async () => {
  const seeded = await openAcademy({ seed: true });
  try {
    await seeded.setClock('2027-02-01T09:00:00+09:00');
    await seeded.runJobs();
    const renewed = await seeded.sql`
      select phone from invoices i join payments p on p.id = i.payment_id join parents on parents.id = p.parent_id
      where i.month = '2027-02' and p.method = 'autopay' order by phone`;
    expect(renewed).toEqual(
      LOGINS.filter(login => login.role === 'parent' && login !== VIEWER).map(
        ({ phone }) => ({
          phone,
        }),
      ),
    );
  } finally {
    await seeded.close();
  }
});
