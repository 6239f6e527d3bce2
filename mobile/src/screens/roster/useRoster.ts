import { attendanceApi, type RosterDraft } from '@hoopbell/domain';
import { useCallback } from 'react';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import { useNarrow } from '../../hooks/useNarrow';
import { useFormats } from '../../i18n';
import { useAppSelector } from '../../store';
import { draftChanged, selectDraft } from '../../store/drafts';

/** The stored roster. It follows colleagues' saves and parents' scans; the draft lies over it. */
export function useRoster(sessionId: string) {
  const f = useFormats();
  const narrow = useNarrow();
  const roster = useRead(attendanceApi.roster, { id: sessionId });
  const session = roster.data?.session;
  return {
    roster,
    session,
    when:
      session &&
      `${f.day(session.date)} · ${narrow ? session.startTime : f.timeSpan(session.startTime, session.durationMin)}`,
  };
}

export const useDraft = (sessionId: string) =>
  useAppSelector(state => selectDraft(state, sessionId));

/** Changes a draft without watching it, so that a tap redraws only what shows the change. */
export function useDraftUpdate(sessionId: string) {
  const { store } = useRuntime();
  return useCallback(
    (change: (draft: RosterDraft) => RosterDraft) => {
      const draft = change(selectDraft(store.getState(), sessionId));
      store.dispatch(draftChanged({ sessionId, draft }));
      return draft;
    },
    [store, sessionId],
  );
}
