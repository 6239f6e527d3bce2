import type { Task } from 'graphile-worker';
import type { Db } from '../db/connect';
import { enqueue, laneOf, type Payloads } from '../db/enqueue';

/** How many jobs of one lane a server runs at once. */
export const LANE_WIDTH = 3;

/** Shares the workers out, so that no lane can take them all. */
export function createLanes(db: Db) {
  const running: string[] = [];
  const isFull = (lane: string) =>
    running.filter(each => each === lane).length >= LANE_WIDTH;

  return {
    full: () => running.filter(isFull),

    task:
      <T extends keyof Payloads>(
        name: T,
        work: (payload: Payloads[T]) => Promise<void>,
      ): Task =>
      async (sent, { job }) => {
        const payload = sent as Payloads[T];
        const lane = laneOf(name, payload);
        // The lane filled up while this job was being fetched, so it goes back.
        if (isFull(lane))
          return enqueue(
            db,
            name,
            payload,
            job.max_attempts - job.attempts + 1,
          );
        running.push(lane);
        await work(payload).finally(() =>
          running.splice(running.indexOf(lane), 1),
        );
      },
  };
}
