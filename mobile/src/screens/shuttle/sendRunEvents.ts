import { MAX_EVENTS_AT_ONCE, runsApi } from '@hoopbell/domain';
import { ApiError } from '../../api/ApiError';
import type { Runtime } from '../../api/runtime';
import { isUnsent, type OwnLog, runEventsAnswered } from '../../store/runLog';

/** Lets a tap paint first, and gathers those that come together. */
const GATHER_MS = 300;
const RETRY_MS = 5000;
/** Half of what the server takes, which keeps the longest names under its limit on a body. */
const AT_ONCE = MAX_EVENTS_AT_ONCE / 2;
/** With these statuses the server has judged the events, and sending them again will not help. */
const REFUSED = [403, 404, 422];

/** Sends this phone's run events whenever it can, until stopped. The server knows a repeat by its id. */
export function sendRunEvents({ store, session }: Runtime) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  const due = () =>
    Object.entries<OwnLog>(store.getState().runLog).flatMap(([runId, log]) => {
      const waiting = log.events.filter(own => isUnsent(own) && !own.refusal);
      return waiting.length > 0
        ? { runId, events: waiting.slice(0, AT_ONCE).map(own => own.event) }
        : [];
    });

  async function send({ runId, events }: ReturnType<typeof due>[number]) {
    const ids = events.map(event => event.id);
    try {
      await session.send(runsApi.addEvents, { id: runId, events });
      store.dispatch(runEventsAnswered({ runId, ids }));
    } catch (error) {
      if (!(error instanceof ApiError && REFUSED.includes(error.status)))
        throw error;
      // One bad event must not hold back the rest.
      const paths = Object.keys(error.fields);
      const named = ids.filter((_, index) =>
        paths.some(path => path.startsWith(`events.${index}.`)),
      );
      store.dispatch(
        runEventsAnswered({
          runId,
          ids: named.length > 0 ? named : ids,
          refusal: error.message,
        }),
      );
    }
  }

  function schedule(delay: number) {
    if (
      stopped ||
      timer ||
      store.getState().connection.offline ||
      due().length === 0
    )
      return;
    timer = setTimeout(async () => {
      const answers = await Promise.allSettled(due().map(send));
      timer = undefined;
      schedule(
        answers.some(({ status }) => status === 'rejected')
          ? RETRY_MS
          : GATHER_MS,
      );
    }, delay);
  }

  schedule(0);
  const unsubscribe = store.subscribe(() => schedule(GATHER_MS));
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
