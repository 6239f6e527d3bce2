import { beforeEach, describe, expect, test } from 'vitest';
import { familyAtDesk } from '../support/desk';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
let family;
beforeEach(async () => {
  family = await familyAtDesk(academy);
});

describe('a report on an unpaid seat', () => {
  test('holds it until staff answer, and a rejection leaves three more days, once', async () => {
    await family.skipTo('2027-01-27');
    await family.report();
    await family.liveTo('2027-02-05');
    expect(await family.seat()).toBe('pending');

    const { body } = await family.reject();
    expect(body.seatHeldUntil).toBe(body.graceUntil);
    await family.skipTo('2027-02-07');
    await family.report();
    await family.reject();
    await family.report();
    await family.liveTo('2027-02-08T08:58');
    expect(await family.seat()).toBe('pending');
    await family.liveTo('2027-02-08T09:02');
    expect(await family.seat()).toBe('cancelled');
  });

  test('rejected early, takes none of the seven days away', async () => {
    const { seatHeldUntil } = (await family.report()).body;
    expect((await family.reject()).body.seatHeldUntil).toBe(seatHeldUntil);
  });

  test('holds nothing once withdrawn, and holds again when made again days later', async () => {
    await family.report();
    await family.withdraw();
    await family.skipTo('2027-01-27');
    await family.report();
    await family.liveTo('2027-01-30');
    expect(await family.seat()).toBe('pending');
    await family.withdraw();
    await academy.runJobs();
    expect(await family.seat()).toBe('cancelled');
  });

  test.each([
    ['cancelling', () => family.cancel(family.coach)],
    [
      'retiring',
      () =>
        family.coach.post(`/classes/${family.academyClass.id}/retire`, {
          lastMonth: null,
        }),
    ],
  ])(
    "does not block staff's %s, and still waits for their answer",
    async (_, end) => {
      await family.report();
      expect((await end()).status).toBeLessThan(300);
      expect((await family.takings()).open).toMatchObject([
        { status: 'void', claimOpen: true },
      ]);

      const confirm = () =>
        family.record('bank_transfer', { onlyIfReported: true });
      await confirm();
      expect((await confirm()).body.code).toBe('no_claim');
      expect(await family.ledger()).toMatchObject({
        claimOpen: false,
        refundOwed: 160_000,
      });
    },
  );
});

test('a report pauses auto-pay until three days after its rejection, and a later one does not', async () => {
  await family.startAutopay('test_decline_renewal');
  await family.liveTo('2027-02-01');
  const { id } = await family.latestInvoice();
  await family.report(id);
  await family.liveTo('2027-02-10');
  await family.reject(id);
  await family.report(id);
  await family.liveTo('2027-02-13T08:58');
  expect(await family.charges()).toHaveLength(2);
  await family.liveTo('2027-02-13T09:02');
  expect(await family.charges()).toHaveLength(3);
});

test('staff hear of a report once a day until they answer, by a notice that names and opens the invoice', async () => {
  for (let count = 0; count < 5; count++) {
    await family.withdraw();
    await family.report();
  }
  for (const when of [
    '21T23:00',
    '22T00:01',
    '22T09:00',
    '22T20:00',
    '23T09:00',
  ])
    await family.liveTo(`2027-01-${when}`);
  await family.transfer();
  await family.liveTo('2027-01-24');
  expect(await family.notices(family.coach)).toEqual([
    'transfer_reported',
    'transfer_waiting',
    'transfer_waiting',
  ]);

  const [notice] = (await family.coach.get('/notices')).body.items;
  expect(notice).toMatchObject({
    body: 'Minjun · Tigers · January · ₩160,000',
    link: { to: 'paymentStatus', invoiceId: family.invoice.id },
  });
});

test('a rejection is of the report that was shown, and the family then sees it with a number to call', async () => {
  const first = (await family.report()).body;
  await family.withdraw();
  await family.skipTo('2027-01-22');
  const { claimedAt, id } = (await family.report()).body;
  expect(
    (await family.reject(id, { claimedAt: first.claimedAt })).body.code,
  ).toBe('reported_again');
  await family.reject(id, { claimedAt });
  expect(await family.latestInvoice()).toMatchObject({
    claimOpen: false,
    rejectedAt: expect.stringContaining('2027-01-22'),
    branchPhone: '02-555-0123',
  });
});
