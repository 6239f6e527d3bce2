import {
  attendanceApi,
  draftRefused,
  draftStored,
  keepToRoster,
  type Roster,
  type RosterDraft,
  sendDraft,
} from '@hoopbell/domain';
import { nanoid } from '@reduxjs/toolkit';
import { ApiError } from '../../api/ApiError';
import { useRuntime } from '../../api/runtime';
import { readKey } from '../../api/useRead';
import { useAction } from '../../api/useWrite';
import { useDraftUpdate } from './useRoster';

/** With these statuses the server has judged the save itself, and stored none of it. */
const REFUSED = [409, 422];

export function useRosterSave({ session: { id }, items }: Roster) {
  const { call, assertOnline, persistor, queries, reread } = useRuntime();
  const update = useDraftUpdate(id);

  async function deliver({ sent }: RosterDraft) {
    if (!sent) return;
    // The key is on disk before the request leaves, in case the app is killed meanwhile.
    await persistor.flush();
    try {
      const roster = await call(
        attendanceApi.saveRoster,
        { id, changes: sent.changes },
        { idempotencyKey: sent.key },
      );
      queries.setQueryData(readKey(attendanceApi.roster, { id }), roster);
      update(draftStored);
    } catch (error) {
      if (error instanceof ApiError && REFUSED.includes(error.status))
        update(draftRefused);
      throw error;
    } finally {
      void reread();
    }
  }

  return useAction<void, void>(async () => {
    await assertOnline();
    // First a save whose answer was lost, then whatever was tapped since.
    await deliver(update(draft => keepToRoster(draft, items)));
    await deliver(update(draft => sendDraft(draft, nanoid())));
  });
}
