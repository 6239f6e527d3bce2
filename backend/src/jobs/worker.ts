import { run, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { enqueue, type Payloads } from '../db/enqueue';
import { workerLogger } from '../db/queueLogger';
import { pushNotices, sendNotice } from '../notices/deliver';
import { addressUrgent } from '../notices/outgoing';
import { sendAsOne, sendByDay } from '../notices/sendOutgoing';
import { sendCode } from '../services/auth/sendCode';
import { keepRunning } from './keepRunning';
import { createLanes, LANE_WIDTH } from './lanes';
import { sweep } from './sweep';

/** Room for every lane at once (codes and alerts by mail and by text, pushes, urgent and routine notices), and for the rest. */
const CONCURRENCY = 7 * LANE_WIDTH + 2;

export async function startWorker(
  context: Context,
  pool: pg.Pool,
  sweeps: boolean,
) {
  const stopping = new AbortController();
  let sweeping = false;
  const lanes = createLanes(context.db);

  const tasks: Record<keyof Payloads, Task> = {
    async sweep() {
      if (sweeping) return;
      sweeping = true;
      await sweep(context, stopping.signal).finally(() => (sweeping = false));
    },
    addressUrgent: () => addressUrgent(context),
    sendUrgent: lanes.task('sendUrgent', ({ noticeIds }) =>
      sendAsOne(context, noticeIds),
    ),
    sendRoutine: lanes.task('sendRoutine', ({ noticeIds }) =>
      sendByDay(context, noticeIds),
    ),
    sendCode: lanes.task('sendCode', payload => sendCode(context, payload)),
    pushNotices: lanes.task('pushNotices', payload =>
      pushNotices(context, payload),
    ),
    sendNotice: lanes.task('sendNotice', payload =>
      sendNotice(context, payload),
    ),
  };

  const start = () =>
    run({
      pgPool: pool,
      taskList: tasks,
      forbiddenFlags: lanes.full,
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
