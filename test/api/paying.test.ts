import { MINUTE } from '@hoopbell/domain';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { clientFor } from '../support/http';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';
import { enrolledFamily, providerLine } from '../support/tuition';

const line = providerLine();
const academy = await sharedAcademy({ adjust: line.adjust });
let family;
beforeEach(async () => {
  line.on = {};
  family = await enrolledFamily(academy);
});

test('a card pays the amount of the invoice, and the caller cannot name another', async () => {
  const other = await family.parent.post(`/invoices/${family.invoice.id}/pay`, {
    cardToken: 'test_ok',
    amount: 1,
  });
  expect(other.status).toBe(422);
  const { body } = await family.pay();
  expect(body.invoice).toMatchObject({
    status: 'paid',
    paymentId: body.payment.id,
  });
  expect((await academy.charges()).at(-1).amount).toBe(160_000);
  expect(await family.seat()).toBe('active');
});

test('a decline says why, leaves the invoice unpaid and allows another card', async () => {
  const { status, body } = await family.pay('test_decline');
  expect(status).toBe(402);
  expect(body.message).toContain('The balance or limit is too low.');
  expect(await family.invoices()).toEqual(['2027-01 unpaid 160000']);
  expect(await family.seat()).toBe('pending');
  expect((await family.pay()).status).toBe(200);
  expect(await family.charges()).toEqual(['failed', 'succeeded']);
});

test('an Idempotency-Key repeats the first answer, and fits no other request', async () => {
  expect((await family.pay('test_decline', { key: 'a' })).status).toBe(402);
  expect((await family.pay('test_decline', { key: 'a' })).status).toBe(402);
  expect((await family.pay('test_ok', { key: 'a' })).body.code).toBe(
    'key_reused',
  );
  const first = await family.pay('test_ok', { key: 'b' });
  expect((await family.pay('test_ok', { key: 'b' })).body).toEqual(first.body);
  expect(await family.charges()).toEqual(['failed', 'succeeded']);
});

describe('exactly one charge', () => {
  test('when Pay is tapped twice, or ten times', async () => {
    const answers = await Promise.all(
      Array.from({ length: 10 }, () => family.pay()),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([
      200,
      ...Array(9).fill(409),
    ]);
    expect(await family.charges()).toEqual(['succeeded']);
  });

  test('when the provider charges and its answer is lost', async () => {
    expect((await family.pay('test_lost_reply')).body.code).toBe(
      'payment_checking',
    );
    expect(await family.latestInvoice()).toMatchObject({
      status: 'unpaid',
      checking: true,
    });

    line.cut('status');
    expect((await family.pay()).body.code).toBe('payment_checking');
    await family.liveTo('2027-01-30');
    expect(await family.seat()).toBe('pending');

    line.on = {};
    expect((await family.pay()).body.code).toBe('nothing_owed');
    expect(await family.charges()).toEqual(['succeeded']);
    expect(await family.seat()).toBe('active');
    expect(await family.notices()).toContain('payment_received');
  });

  test('when status is asked while the charge is still on its way', async () => {
    const { reached, release } = line.holdCharges();
    const first = family.pay();
    await reached;
    await academy.runJobs();
    expect((await family.pay()).body.code).toBe('payment_checking');
    release();
    expect((await first).status).toBe(200);
    expect(await family.charges()).toEqual(['succeeded']);
  });

  test('when the server is killed between charge and record', async () => {
    const server = await spawnServer(academy.databaseUrl);
    const hold = async statement => {
      const trx = await academy.db.startTransaction().execute();
      await statement.execute(trx);
      return () => trx.rollback().execute();
    };
    const patiently = read => expect.poll(read, { timeout: 10_000 });
    try {
      const allowCharge = await hold(sql`lock table dev.charges in share mode`);
      const answer = clientFor(server.url, family.parent.accessToken)
        .post(`/invoices/${family.invoice.id}/pay`, { cardToken: 'test_ok' })
        .catch(() => 'none');
      await patiently(family.latestInvoice).toMatchObject({ checking: true });
      const allowRecord = await hold(
        sql`select from enrollments where id = ${family.enrollment.id} for update`,
      );
      await allowCharge();
      await patiently(family.charges).toEqual(['succeeded']);
      await server.kill();
      await allowRecord();
      expect(await answer).toBe('none');
    } finally {
      await server.kill();
    }

    expect(await family.latestInvoice()).toMatchObject({
      status: 'unpaid',
      checking: true,
    });
    expect((await family.pay()).body.code).toBe('nothing_owed');
    expect(await family.invoices()).toEqual(['2027-01 paid 160000']);
    expect(await family.charges()).toEqual(['succeeded']);
  });
});

test('a charge that never arrived is given up after five minutes, and one in process never', async () => {
  line.cut('payOnce');
  await family.pay();
  line.on = {};
  await academy.advance(4 * MINUTE);
  expect((await family.pay()).body.code).toBe('payment_checking');
  await academy.advance(MINUTE);
  line.on.status = () => ({ status: 'processing' });
  expect((await family.pay()).body.code).toBe('payment_checking');
  line.on = {};
  expect((await family.pay()).status).toBe(200);
  expect(await family.charges()).toEqual(['succeeded']);
});

test('a charge that lands even after it was given up is booked as a refund owed', async () => {
  const { reached, release } = line.holdCharges();
  const late = family.pay();
  await reached;
  line.on = {};
  await academy.advance(6 * MINUTE);
  await family.pay();
  release();
  expect((await late).body.payment).toMatchObject({
    status: 'succeeded',
    surplus: true,
  });
  expect(await family.notices(family.coach)).toEqual(['refund_owed']);
});

test('invoices and payments come a page at a time, none missed or repeated', async () => {
  await family.startAutopay();
  await family.liveTo('2029-11-01');
  for (const path of ['/invoices', '/payments']) {
    const first = (await family.parent.get(path)).body;
    const second = (
      await family.parent.get(`${path}?cursor=${first.nextCursor}`)
    ).body;
    const months = [...first.items, ...second.items].map(item => item.month);
    expect([
      first.items.length,
      second.items.length,
      second.nextCursor,
    ]).toEqual([30, 5, undefined]);
    expect(months).toEqual([...new Set(months)].sort().reverse());
  }
});
