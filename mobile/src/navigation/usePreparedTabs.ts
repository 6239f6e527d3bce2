import { startTransition, useEffect, useState } from 'react';
import { useRuntime } from '../api/runtime';
import type { TabRoutes } from './routes';

const ORDER: (keyof TabRoutes)[] = ['Classes', 'Attendance', 'MyPage', 'News'];
/** These show the records that are being fetched for offline use, and so wait for them. */
const OF_KEPT_RECORDS: typeof ORDER = ['Attendance', 'MyPage'];
/** Lets the first screen paint. */
const FIRST_REST_MS = 250;
const REST_MS = 100;

/**
 * The tabs to draw before they are opened. They are added one by one, in work
 * that a tap interrupts. A tab reads nothing until it is in view.
 */
export function usePreparedTabs() {
  const { queries } = useRuntime();
  const [count, setCount] = useState(0);
  useEffect(() => {
    const next = ORDER[count];
    if (!next) return;
    const timer = setInterval(
      () => {
        if (OF_KEPT_RECORDS.includes(next) && queries.isFetching() > 0) return;
        clearInterval(timer);
        startTransition(() => setCount(count + 1));
      },
      count === 0 ? FIRST_REST_MS : REST_MS,
    );
    return () => clearInterval(timer);
  }, [count, queries]);
  return ORDER.slice(0, count);
}
