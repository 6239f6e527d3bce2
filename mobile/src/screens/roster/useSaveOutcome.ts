import {
  attendanceApi,
  draftChanges,
  type RosterChange,
} from '@hoopbell/domain';
import { useQuery } from '@tanstack/react-query';
import { useSelectorInView, useWhileInView } from '../../api/inView';
import { useRuntime } from '../../api/runtime';
import { readQuery } from '../../api/useRead';
import { useAppSelector } from '../../store';
import { selectDraft } from '../../store/drafts';

const ASK_AGAIN_MS = 10_000;

/** Asks what became of an unanswered save. "Not stored" is never final, since the save may still be on its way. */
export function useSaveOutcome(id: string, key: string | undefined) {
  const { call } = useRuntime();
  return useQuery({
    ...useWhileInView(
      readQuery(call, attendanceApi.saveOutcome, key ? { id, key } : null),
    ),
    refetchInterval: query => !query.state.data?.revision && ASK_AGAIN_MS,
  }).data;
}

/** Whether this phone holds such a change that the server is not known to have. */
export function useHasUnsaved(
  sessionId: string,
  counts: (change: RosterChange) => unknown = Boolean,
) {
  const key = useAppSelector(state => selectDraft(state, sessionId).sent?.key);
  const stored = useSaveOutcome(sessionId, key)?.revision;
  return useSelectorInView(state => {
    const draft = selectDraft(state, sessionId);
    return (stored ? draft.edits : draftChanges(draft)).some(counts);
  });
}
