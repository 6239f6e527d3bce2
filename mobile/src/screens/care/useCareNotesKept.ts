import { careApi } from '@hoopbell/domain';
import { useEffect } from 'react';
import type { ApiError } from '../../api/ApiError';
import { useRuntime } from '../../api/runtime';
import { readQuery } from '../../api/useRead';
import { useAccount } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../store';
import { careLookLogged } from '../../store/session';

/** Keeps today's care notes on a phone of the staff, and tells the log of those that were opened offline. */
export function useCareNotesKept() {
  const { queries, call, live, store, reread } = useRuntime();
  const { adminBranchId: id } = useAccount();
  const date = useToday();
  const connected = useAppSelector(
    ({ connection }) => connection.live && !connection.offline,
  );
  const unlogged = useAppSelector(state => state.session.careLooks?.[0]);

  useEffect(() => {
    if (!id || !connected) return;
    const keep = () =>
      queries.prefetchQuery({
        ...readQuery(call, careApi.ofDay, { id, date }),
        staleTime: 0,
      });
    void keep();
    return live.subscribe(({ type }) => {
      if (type === 'careNotes') void reread().then(keep);
    });
  }, [queries, call, live, reread, id, date, connected]);

  useEffect(() => {
    if (!connected || !unlogged) return;
    const logged = () => store.dispatch(careLookLogged(unlogged));
    call(careApi.note, { id: unlogged }).then(
      logged,
      (error: ApiError) => error.inDoubt || logged(),
    );
  }, [call, store, connected, unlogged]);
}
