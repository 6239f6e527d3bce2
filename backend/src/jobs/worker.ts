import { run, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { sendCode } from '../services/auth/sendCode';
import { pushNotices, sendNotice } from '../services/notices/deliver';
import { enqueue, type Payloads } from './enqueue';
import { keepRunning } from './keepRunning';
import { workerLogger } from './logger';
import { sweep } from './sweep';

/** Enough that a long sweep never holds up a sign-in code. */
const CONCURRENCY = 4;

export async function startWorker(
  context: Context,
  pool: pg.Pool,
  sweeps: boolean,
) {
  const stopping = new AbortController();
  let sweeping = false;

  const tasks: {
    [T in keyof Payloads]: (payload: Payloads[T]) => Promise<void>;
  } = {
    async sweep() {
      if (sweeping) return;
      sweeping = true;
      await sweep(context, stopping.signal).finally(() => (sweeping = false));
    },
    sendCode: payload => sendCode(context, payload),
    pushNotices: payload => pushNotices(context, payload),
    sendNotice: payload => sendNotice(context, payload),
  };

  const start = () =>
    run({
      pgPool: pool,
      taskList: tasks as TaskList,
      crontab: sweeps ? '* * * * * sweep ?max=1' : '#',
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      // Unbatched, a job's result is written with no retry, and a failure there ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: workerLogger(context.log),
    });
  if (sweeps) await enqueue(context.db, 'sweep', {});
  const running = keepRunning(start, stopping.signal, context.log);

  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
