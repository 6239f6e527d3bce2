import { serverApi } from '@hoopbell/domain';
import type { Ports } from '../ports';
import type { AppStore } from '../store';
import { offlineChanged } from '../store/connection';
import type { Transport } from './transport';

const PROBE_EVERY_MS = 5000;
const PROBE_TIMEOUT_MS = 3000;

/** Finds the way back online. Any answer from the server clears the offline state. */
export function createReachability(
  { watchNetwork }: Ports,
  store: AppStore,
  { send, failure }: Transport,
) {
  let hasNetwork = true;
  const isOffline = () => store.getState().connection.offline;

  async function probe(timeout?: number) {
    if (hasNetwork && isOffline())
      await send(serverApi.health, {}, { timeout }).catch(() => undefined);
  }

  return {
    /** Refuses a save while offline, after one quick look at whether that still holds. */
    async assertOnline() {
      await probe(PROBE_TIMEOUT_MS);
      if (isOffline()) throw failure('offline');
    },

    watch() {
      const timer = setInterval(() => probe(), PROBE_EVERY_MS);
      const stopWatching = watchNetwork(connected => {
        hasNetwork = connected;
        if (connected) void probe();
        else store.dispatch(offlineChanged(true));
      });
      return () => {
        clearInterval(timer);
        stopWatching();
      };
    },
  };
}
