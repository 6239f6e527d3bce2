import { type Job, Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** The worker's own lines quote error messages, so only the fact of a fault is passed on. */
export const workerLogger = (log: Logger) =>
  new WorkerLogger(() => (level, _message, meta) => {
    if (String(level) !== 'error') return;
    const task = (meta?.job as Job | undefined)?.task_identifier;
    log.error({ err: meta?.error, task }, 'job failed');
  });
