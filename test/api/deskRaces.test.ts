import { afterAll, expect, test } from 'vitest';
import { familyAtDesk } from '../support/desk';
import { clientFor } from '../support/http';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const second = await spawnServer(academy.databaseUrl);
afterAll(() => second.kill());

const ROUNDS = 6;
const reason = 'Wrong child';
const statuses = answers => answers.map(answer => answer.status).sort();

/** Runs a race several times, each with a new family whose parent and coach are on the second server too. */
const race = (name, round) =>
  test(`on two servers, ${name}`, async () => {
    for (let count = 0; count < ROUNDS; count++) {
      const family = await familyAtDesk(academy);
      const there = account => clientFor(second.url, account.accessToken);
      await round(family, there(family.coach), there(family.parent));
    }
  });

race('a refund is undone once', async (family, coach) => {
  const payment = await family.transfer();
  await family.refund(payment, 50_000);
  const refund = await family.refund(payment, 30_000);
  const answers = await Promise.all([
    family.undo('refunds', refund),
    coach.post(`/refunds/${refund.id}/undo`, { reason }),
  ]);
  expect(statuses(answers)).toEqual([200, 409]);
  expect((await family.takings()).returned).toBe(50_000);
});

race('a payment is undone or refunded, never both', async (family, coach) => {
  const payment = await family.transfer();
  const [undo, refund] = await Promise.all([
    family.undo('payments', payment),
    coach.post(`/payments/${payment.id}/refunds`, { amount: 1000, reason }),
  ]);
  const { received, returned } = await family.takings();
  expect([
    [200, 422, 0, 0],
    [409, 200, 160_000, 1000],
  ]).toContainEqual([undo.status, refund.status, received, returned]);
});

race(
  'the real transfer pays an invoice whose payment is being undone',
  async (family, coach) => {
    const payment = await family.transfer();
    await Promise.all([
      family.undo('payments', payment),
      coach.post(`/invoices/${family.invoice.id}/manual-payment`, {
        method: 'bank_transfer',
      }),
    ]);
    expect(await family.takings()).toMatchObject({
      collected: 160_000,
      received: 160_000,
      open: [],
    });
    expect(await family.seat()).toBe('active');
  },
);

race(
  'staff hear of a report once, and only one rejection counts',
  async (family, coach, parent) => {
    const path = `/invoices/${family.invoice.id}/transfer-claim`;
    await Promise.all([family.report(), parent.put(path)]);
    const answers = await Promise.all([
      family.reject(),
      coach.post(`${path}/reject`),
    ]);
    expect(statuses(answers)).toEqual([200, 409]);
    expect(await family.notices(family.coach)).toEqual(['transfer_reported']);
    expect(await family.notices()).toEqual(['transfer_rejected']);
  },
);
