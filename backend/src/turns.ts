import { Problem } from '@hoopbell/domain';
import pLimit from 'p-limit';

const busy = () => new Problem('busy');

/** Runs work a few at a time. What would wait too long is refused, and never run. */
export function takingTurns({
  slots,
  maxWaiting,
  maxWaitMs,
}: Record<'slots' | 'maxWaiting' | 'maxWaitMs', number>) {
  const queue = pLimit(slots);
  return <T>(work: () => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      if (queue.pendingCount >= maxWaiting) throw busy();
      let refused = false;
      const deadline = setTimeout(() => {
        refused = true;
        reject(busy());
      }, maxWaitMs);
      queue(async () => {
        clearTimeout(deadline);
        if (!refused) resolve(await work());
      }).catch(reject);
    });
}
