import { beforeEach, describe, expect, test } from 'vitest';
import { familyAtDesk } from '../support/desk';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
let family;

describe('a paid month of a class that is retired before it', () => {
  let payment;
  beforeEach(async () => {
    family = await familyAtDesk(academy, { startMonth: '2027-02' });
    payment = await family.transfer();
    await family.coach.post(`/classes/${family.academyClass.id}/retire`, {
      lastMonth: null,
    });
  });

  test('is owed back until all of it is refunded', async () => {
    expect(await family.notices(family.coach)).toEqual(['refund_owed']);
    await family.refund(payment, 60_000);
    expect(await family.takings()).toMatchObject({
      collected: 100_000,
      refundOwed: 100_000,
      open: [{ refundOwed: 100_000 }],
    });
    expect(await family.list('/payments')).toMatchObject([
      { refundOwed: 100_000 },
    ]);
    await family.refund(payment, 100_000);
    expect(await family.takings()).toMatchObject({ refundOwed: 0, open: [] });
  });

  test('is owed by nobody if its payment is undone', async () => {
    await family.undo('payments', payment);
    expect(await family.takings()).toMatchObject({
      owed: 0,
      refundOwed: 0,
      received: 0,
    });
  });
});

test('a month that was refunded and then left is owed back if that refund is undone', async () => {
  family = await familyAtDesk(academy, { startMonth: '2027-02' });
  const refund = await family.refund(await family.transfer(), 160_000);
  await family.cancel();
  await family.undo('refunds', refund);
  expect((await family.takings()).refundOwed).toBe(160_000);
});

describe('enrolling again never has a month paid twice', () => {
  beforeEach(async () => {
    family = await familyAtDesk(academy);
  });

  test('when a transfer came after the seat was gone', async () => {
    await family.cancel();
    await family.transfer();
    expect((await family.enrollAgain()).body.enrollment.status).toBe('active');
    expect(await family.takings()).toMatchObject({
      billed: 160_000,
      collected: 160_000,
      refundOwed: 0,
    });
  });

  test('nor free, when the payment that covered it is undone', async () => {
    const payment = await family.transfer();
    await family.cancel();
    await family.enrollAgain();
    await family.undo('payments', payment);
    expect((await family.takings()).owed).toBe(160_000);
    expect(await family.seat()).toBe('pending');
  });

  test.each([50_000, 160_000])(
    'when a refund of ₩%i that was billed again is undone',
    async amount => {
      const refund = await family.refund(await family.transfer(), amount);
      await family.cancel();
      await family.transfer((await family.enrollAgain()).body.invoice.id);
      await family.undo('refunds', refund);
      expect(await family.takings()).toMatchObject({
        collected: 160_000 + amount,
        refundOwed: amount,
      });
    },
  );

  test('when a write-off that was billed again is undone', async () => {
    const payment = await family.transfer();
    await family.skipTo('2027-01-22');
    await family.cancel();
    await family.undo('payments', payment);
    await family.writeOff();
    await family.enrollAgain();
    const [writeOff] = (await family.ledger()).writeOffs;
    expect((await family.undo('write-offs', writeOff)).body.code).toBe(
      'billed_again',
    );
    expect((await family.takings()).owed).toBe(160_000);
  });
});
