import { monthOf } from '@hoopbell/domain';
import { useEffect } from 'react';
import { useRuntime } from '../api/runtime';
import { useToday } from './useNow';

/** Lets the screen in view fetch first, and gathers changes that come together. */
const DELAY_MS = 150;

/** Keeps what opens offline up to date with the person's own writes, and with what they are told. */
export function useRecordsKeptForOffline() {
  const runtime = useRuntime();
  const month = monthOf(useToday());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function keep() {
      if (runtime.store.getState().connection.offline) return;
      // This needs every area's schemas, which the first screen does not wait for.
      const kept = await import('../api/keptReads');
      void kept.refreshKeptViews(runtime);
      await kept.keepFamilyRecords(runtime, month);
    }
    function keepSoon() {
      clearTimeout(timer);
      // A failure is made good at the next connection.
      timer = setTimeout(() => keep().catch(() => undefined), DELAY_MS);
    }
    const stop = runtime.onOwnChange(keepSoon);
    // In a browser, the connection may have been made while the screens were downloading.
    if (runtime.store.getState().connection.live) keepSoon();
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [runtime, month]);
}
