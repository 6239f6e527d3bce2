import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** The worker's own lines quote error messages, so only the fact of a fault is passed on. */
export const workerLogger = (log: Logger) =>
  new WorkerLogger(scope => (level, _message, meta) => {
    if (String(level) === 'error')
      log.error({ err: meta?.error, task: scope.taskIdentifier }, 'job failed');
  });
