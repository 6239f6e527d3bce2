import {
  type DeclineReason,
  MINUTE,
  Problem,
  tuitionWords,
} from '@hoopbell/domain';
import { once } from 'node:events';
import type { Context, RequestContext } from '../../context';
import type { BillingService } from '../../ports/billing';

/** Less than the app's own 15 seconds, so that a parent hears "checking" rather than nothing. */
const PATIENCE_MS = 12_000;

/** Far beyond PATIENCE_MS: a charge that the provider has not seen by then is not on its way. */
export const UNSEEN_MS = 5 * MINUTE;

/** How many calls the provider is sent at once. */
export const WAVE = 40;

export function* batches<T>(items: T[], size: number, stopping?: AbortSignal) {
  for (let at = 0; at < items.length && !stopping?.aborted; at += size)
    yield items.slice(at, at + size);
}

/** The provider's answer, or undefined when none came and anything may have happened. */
export async function askProvider<T>(
  { billing, log }: Context,
  call: (provider: BillingService, signal: AbortSignal) => Promise<T>,
) {
  if (!billing) return undefined;
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), PATIENCE_MS);
  try {
    return await Promise.race([
      call(billing, waiting.signal),
      once(waiting.signal, 'abort').then(() =>
        Promise.reject(waiting.signal.reason),
      ),
    ]);
  } catch (err) {
    waiting.abort();
    log.warn({ err }, 'no answer from the billing provider');
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

export function assertCards({ billing }: Context) {
  if (!billing) throw new Problem('cards_unavailable');
}

export const declined = ({ language }: RequestContext, reason: DeclineReason) =>
  new Problem('card_declined', {
    values: { reason: tuitionWords(language)(reason) },
    details: { reason },
  });
