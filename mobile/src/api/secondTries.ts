import {
  DAY,
  type Endpoint,
  isForStaff,
  Problem,
  type Language,
  seoulTime,
  serverApi,
} from '@hoopbell/domain';
import type { AppStore } from '../store';
import { writeAnswered, writeSent } from '../store/unanswered';
import { ApiError } from './ApiError';
import { address, type Transport } from './transport';

/** The server refuses a family's second enrollment or charge, but a desk may well record the same sum twice. */
const canDouble = ({ method, action, upload }: Endpoint) =>
  method === 'POST' && !upload && isForStaff(action);

/**
 * Someone who left a save for lost will enter it afresh, under a new key. If the
 * first did make its record, the second is refused once, and says why.
 */
export function guardSecondTries(
  store: AppStore,
  transport: Transport,
  language: () => Language,
) {
  async function assertNoneMade(key: string, call: string, now: number) {
    for (const earlier of store.getState().unanswered) {
      if (earlier.call !== call || earlier.key === key) continue;
      if (earlier.at < now - DAY) continue;
      const { made } = await transport.send(serverApi.received, {
        key: earlier.key,
        call,
      });
      store.dispatch(writeAnswered(earlier.key));
      if (!made) continue;
      const problem = new Problem('earlier_try_saved', {
        values: { time: seoulTime(earlier.at) },
      });
      throw new ApiError(problem.status, problem.body(language()));
    }
  }

  return async <O>(
    endpoint: Endpoint,
    { input, key }: { input: unknown; key: string },
    send: () => Promise<O>,
  ) => {
    if (!canDouble(endpoint)) return send();
    const call = `${endpoint.method} ${address(endpoint, input).url}`;
    const at = Date.now() + store.getState().device.clockSkewMs;
    await assertNoneMade(key, call, at);
    store.dispatch(writeSent({ key, call, at }));
    try {
      const output = await send();
      store.dispatch(writeAnswered(key));
      return output;
    } catch (error) {
      if (error instanceof ApiError && !error.inDoubt)
        store.dispatch(writeAnswered(key));
      throw error;
    }
  };
}
