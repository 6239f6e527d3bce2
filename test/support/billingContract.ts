import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

/**
 * What the server relies on in a BillingService. `goodCard` and `declinedCard` each give
 * a fresh token, as the provider's card sheet would.
 */
export function billingContract({ billing, goodCard, declinedCard }) {
  async function charge(
    card,
    signal = AbortSignal.timeout(12_000),
    attemptId = randomUUID(),
  ) {
    const invoiceId = randomUUID();
    const answer = await billing
      .payOnce(invoiceId, { attemptId, amount: 1000, card, signal })
      .catch(() => ({ status: 'thrown' }));
    return { answer, later: await billing.status(invoiceId, attemptId) };
  }
  const save = async (cardToken, subscriptionId = randomUUID()) => ({
    subscriptionId,
    ...(await billing.startAutopay(randomUUID(), {
      subscriptionId,
      cardToken,
    })),
  });
  const outcomeWith = async ({ providerRef }) =>
    (await charge({ providerRef })).answer.status;

  test('a good card is charged, and status says the same', async () => {
    const { answer, later } = await charge({ cardToken: await goodCard() });
    expect(answer).toEqual({
      status: 'succeeded',
      providerRef: expect.any(String),
    });
    expect(later).toEqual(answer);
  });

  test('a decline is an answer with a reason, not an error', async () => {
    const { answer, later } = await charge({ cardToken: await declinedCard() });
    expect(answer.status).toBe('failed');
    expect([
      'refused',
      'insufficient_funds',
      'expired_card',
      'invalid_card',
    ]).toContain(answer.reason);
    expect(later).toEqual(answer);
  });

  test('an order that comes again is not charged again, nor called failed', async () => {
    const { providerRef } = await save(await goodCard());
    const attemptId = randomUUID();
    const first = await charge({ providerRef }, undefined, attemptId);
    const again = await charge({ providerRef }, undefined, attemptId);
    expect([first.answer, { status: 'thrown' }]).toContainEqual(again.answer);
    expect(again.later).toEqual(first.answer);
  });

  test('an attempt that it never got is unseen, not failed', async () => {
    expect(await billing.status(randomUUID(), randomUUID())).toEqual({
      status: 'unseen',
    });
  });

  test('nothing is sent once the server has stopped waiting', async () => {
    expect(
      await charge({ cardToken: await goodCard() }, AbortSignal.abort()),
    ).toEqual({
      answer: { status: 'thrown' },
      later: { status: 'unseen' },
    });
  });

  test('a saved card pays until it is dropped, and can be dropped twice', async () => {
    const card = await save(await goodCard());
    expect(await outcomeWith(card)).toBe('succeeded');
    expect(await outcomeWith(card)).toBe('succeeded');
    await billing.cancelAutopay(card.subscriptionId, card.providerRef);
    await billing.cancelAutopay(card.subscriptionId, card.providerRef);
    expect(await outcomeWith(card)).toBe('failed');
  });

  test("dropping a subscription's old card leaves its new one", async () => {
    const old = await save(await goodCard());
    const card = await save(await goodCard(), old.subscriptionId);
    await billing.cancelAutopay(old.subscriptionId, old.providerRef);
    expect(await outcomeWith(card)).toBe('succeeded');
  });

  test('a declined card is refused when it is saved or when it is charged', async () => {
    const card = await save(await declinedCard());
    expect(card.status === 'failed' ? 'failed' : await outcomeWith(card)).toBe(
      'failed',
    );
  });
}
