import {
  type DeclineReason,
  MINUTE,
  Problem,
  tuitionWords,
} from '@hoopbell/domain';
import { batches } from '../../batches';
import type { Context, RequestContext } from '../../context';
import type { BillingService } from '../../ports/billing';
import { within } from '../../timeLimit';

/** Less than the app's own 15 seconds, so that a parent hears "checking" rather than nothing. */
const PATIENCE_MS = 12_000;

/** Far beyond PATIENCE_MS: a charge that the provider has not seen by then is not on its way. */
export const UNSEEN_MS = 5 * MINUTE;

/** How many calls the provider is sent at once. */
export const WAVE = 40;

/** Works through a list a wave at a time. Once the provider lets a wave time out, the rest wait for the next sweep, so that other due work goes on. */
export async function inWaves<T>(
  items: T[],
  stopping: AbortSignal | undefined,
  work: (wave: T[]) => Promise<unknown>,
) {
  for (const wave of batches(items, WAVE, stopping)) {
    const started = performance.now();
    await work(wave);
    if (performance.now() - started >= PATIENCE_MS) return;
  }
}

/** The provider's answer, or undefined when none came and anything may have happened. */
export async function askProvider<T>(
  { billing, log }: Context,
  call: (provider: BillingService, signal: AbortSignal) => Promise<T>,
) {
  if (!billing) return undefined;
  const waiting = new AbortController();
  try {
    return await within(PATIENCE_MS, call(billing, waiting.signal));
  } catch (err) {
    waiting.abort();
    log.warn({ err }, 'no answer from the billing provider');
    return undefined;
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
