import {
  attendanceApi,
  type Endpoint,
  type Input,
  type SessionSummary,
} from '@hoopbell/domain';
import { useEffect, useRef } from 'react';
import { useRuntime } from '../../api/runtime';
import { readQuery } from '../../api/useRead';

/**
 * Fetches today's rosters and shuttle list ahead, and again when they change,
 * so that they open at once and in a gym with no signal.
 */
export function useKeptForOffline(
  branchId: string,
  today: string,
  sessions: SessionSummary[] | undefined,
) {
  const { queries, call, live } = useRuntime();
  const fetched = useRef(new WeakSet<SessionSummary>());

  useEffect(() => {
    if (!sessions) return;
    const keep = <E extends Endpoint>(endpoint: E, input: Input<E>) =>
      queries.prefetchQuery(readQuery(call, endpoint, input));

    function refresh(changed: SessionSummary[]) {
      if (changed.length > 0)
        void keep(attendanceApi.shuttle, { id: branchId, date: today });
      for (const session of changed) {
        fetched.current.add(session);
        void keep(attendanceApi.roster, { id: session.id });
      }
    }

    // A summary that has not changed is the same object from one read to the next.
    refresh(sessions.filter(session => !fetched.current.has(session)));
    return live.subscribe(
      event =>
        event.type === 'roster' &&
        refresh(sessions.filter(session => session.id === event.sessionId)),
    );
  }, [queries, call, live, branchId, today, sessions]);
}
