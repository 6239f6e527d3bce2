import type { RequestContext } from '../../context';
import { type Limit, networkOf, orSkip, spend } from '../../limits/throttle';

/** Counts a hit against the caller's address. Strangers may share that, so a known phone is never refused. */
export function spendFromAddress(
  context: RequestContext,
  rule: Limit,
  known: boolean,
) {
  const counting = spend(context, rule, networkOf(context.address));
  return known ? orSkip(counting) : counting;
}

/**
 * Runs a guess under its address's limit, which counts it only if it finds nothing.
 * Past that limit, a phone can still guess at the accounts that know it, and at no other.
 */
export async function guessFromAddress<T extends { known: boolean }, Found>(
  context: RequestContext,
  rule: Limit,
  targets: T[],
  find: (among: T[]) => Promise<Found | undefined>,
) {
  const own = targets.filter(target => target.known);
  const refund = await spendFromAddress(context, rule, own.length > 0);
  let wrong = false;
  try {
    const found = await find(refund ? targets : own);
    wrong = found === undefined;
    return found;
  } finally {
    if (!wrong) await refund?.();
  }
}
