import type { Runner } from 'graphile-worker';
import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { waitAtMost } from '../timeLimit';

const RESTART_MS = 500;
/** How long jobs under way may hold up a restart or a shutdown. */
const WIND_DOWN_MS = 10_000;

async function runUntilTrouble(runner: Runner, stopping: AbortSignal) {
  await new Promise<void>(resolve => {
    const end = () => {
      stopping.removeEventListener('abort', end);
      resolve();
    };
    stopping.addEventListener('abort', end);
    runner.events.once('stop', end).once('worker:getJob:error', end);
    runner.promise.then(end, end);
    if (stopping.aborted) end();
  });
  // Stopping is refused when the runner has already stopped by itself.
  await waitAtMost(
    WIND_DOWN_MS,
    Promise.allSettled([runner.stop(), runner.promise]),
  );
}

/**
 * Keeps a runner going until `stopping` is aborted. One that loses its connection
 * at a bad moment stops, or fails every later fetch, and billing and codes with it.
 */
export async function keepRunning(
  start: () => Promise<Runner>,
  stopping: AbortSignal,
  log: Logger,
) {
  while (!stopping.aborted) {
    try {
      await runUntilTrouble(await start(), stopping);
    } catch (err) {
      log.warn({ err }, 'job runner failed');
    }
    if (stopping.aborted) return;
    log.warn('restarting the job runner');
    await setTimeout(RESTART_MS);
  }
}
