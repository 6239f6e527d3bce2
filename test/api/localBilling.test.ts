import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { billingContract } from '../support/billingContract';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const { billing } = academy.context;

billingContract({
  billing,
  goodCard: () => 'test_ok',
  declinedCard: () => 'test_decline',
});

test('local billing hides no double charge', async () => {
  const invoiceId = randomUUID();
  const charge = {
    attemptId: randomUUID(),
    amount: 1000,
    card: { cardToken: 'test_ok' },
    signal: new AbortController().signal,
  };
  await billing.payOnce(invoiceId, charge);
  await billing.payOnce(invoiceId, { ...charge, attemptId: randomUUID() });
  await expect(billing.payOnce(invoiceId, charge)).rejects.toThrow('in use');
  const made = { invoiceId, amount: 1000, status: 'succeeded' };
  expect((await academy.charges()).slice(-3)).toEqual([
    made,
    made,
    { ...made, status: 'failed' },
  ]);
});
