import {
  attendanceApi,
  enrollmentApi,
  familyApi,
  monthOf,
  tuitionApi,
} from '@hoopbell/domain';
import { useEffect } from 'react';
import { useRuntime } from '../api/runtime';
import { pagedQuery, readQuery } from '../api/useRead';
import { useToday } from './useNow';

/** Fetches this month's calendars and both histories ahead, so that they open offline without an earlier visit. */
export function useRecordsKeptForOffline() {
  const { queries, call, live } = useRuntime();
  const month = monthOf(useToday());

  useEffect(() => {
    async function keep() {
      void queries.prefetchInfiniteQuery(
        pagedQuery(call, enrollmentApi.enrollments, {}),
      );
      void queries.prefetchInfiniteQuery(
        pagedQuery(call, tuitionApi.payments, { status: 'succeeded' }),
      );
      const { items } = await queries.fetchQuery(
        readQuery(call, familyApi.children, {}),
      );
      for (const { id } of items) {
        void queries.prefetchQuery(
          readQuery(call, attendanceApi.calendar, { id, month }),
        );
      }
    }
    return live.subscribe(({ type }) => {
      // A failure is made good at the next connection.
      if (type === 'ready' || type === 'notice') keep().catch(() => undefined);
    });
  }, [queries, call, live, month]);
}
