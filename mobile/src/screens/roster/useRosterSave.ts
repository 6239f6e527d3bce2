import {
  attendanceApi,
  draftRefused,
  draftStored,
  type NamedChild,
  revisionOf,
  type Roster,
  type RosterChange,
  sendDraft,
  type SentSave,
} from '@hoopbell/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useEffect, useState } from 'react';
import { ApiError } from '../../api/ApiError';
import { useRuntime } from '../../api/runtime';
import { readKey } from '../../api/useRead';
import { useAction } from '../../api/useWrite';
import { selectDraft } from '../../store/drafts';
import { useDraft, useDraftUpdate } from './useRoster';
import { useSaveOutcome } from './useSaveOutcome';

/** With these statuses the server has judged the save itself, and stored none of it. */
const REFUSED = [409, 422];

/** What the coach has agreed to, in the sheets that one save has raised. */
export interface Consent {
  withdrawMakeups: string[];
  leftOut: NamedChild[];
}

export const NO_CONSENT: Consent = { withdrawMakeups: [], leftOut: [] };

/** A save that was stored although its first answer never came. */
interface Recovered {
  changes: RosterChange[];
  /** The roster found out by asking, and not through Retry. */
  unprompted: boolean;
}

export type RosterSave = ReturnType<typeof useRosterSave>;

export function useRosterSave(id: string) {
  const { call, assertOnline, persistor, queries, reread, store } =
    useRuntime();
  const update = useDraftUpdate(id);
  const draft = useDraft(id);
  const [consent, setConsent] = useState(NO_CONSENT);
  const [recovered, setRecovered] = useState<Recovered>();

  const stored = useCallback(
    ({ key }: SentSave, roster: Roster, revision: number) => {
      // A repeated save is given its first answer, which a colleague may have overtaken.
      queries.setQueryData<Roster>(
        readKey(attendanceApi.roster, { id }),
        known =>
          known && revisionOf(known.items) >= revisionOf(roster.items)
            ? undefined
            : roster,
      );
      update(current => draftStored(current, key, revision));
    },
    [queries, update, id],
  );

  async function deliver(sent: SentSave) {
    const { key, changes, withdrawMakeups = [] } = sent;
    // The key is on disk before the request leaves, in case the app is killed meanwhile.
    await persistor.flush();
    try {
      const roster = await call(
        attendanceApi.saveRoster,
        { id, changes, withdrawMakeups },
        { idempotencyKey: key },
      );
      stored(sent, roster, revisionOf(roster.items));
    } catch (error) {
      if (error instanceof ApiError && REFUSED.includes(error.status))
        update(draftRefused);
      throw error;
    } finally {
      // What was learnt of an earlier attempt says nothing of this one.
      queries.removeQueries({
        queryKey: readKey(attendanceApi.saveOutcome, { id, key }),
      });
      void reread();
    }
  }

  const action = useAction(async (given: Consent) => {
    setConsent(given);
    setRecovered(undefined);
    await assertOnline();
    // First a save whose answer was lost, then whatever was tapped since.
    const unanswered = selectDraft(store.getState(), id).sent;
    if (unanswered) await deliver(unanswered);
    const { sent } = update(current =>
      sendDraft(current, nanoid(), given.withdrawMakeups),
    );
    if (sent) await deliver(sent);
    else if (unanswered)
      setRecovered({ changes: unanswered.changes, unprompted: false });
    return { sentAny: Boolean(unanswered ?? sent) };
  });

  const { reset } = action;
  const unanswered = action.pending ? null : draft.sent;
  const outcome = useSaveOutcome(id, unanswered?.key);
  useEffect(() => {
    if (!unanswered || !outcome?.revision) return;
    stored(unanswered, outcome.roster, outcome.revision);
    setRecovered({ changes: unanswered.changes, unprompted: true });
    reset();
  }, [unanswered, outcome, stored, reset]);

  // Once the draft is undone, its failure must not greet the next tap.
  const failedForNothing =
    action.error && !draft.sent && draft.edits.length === 0;
  useEffect(() => {
    if (failedForNothing) reset();
  }, [failedForNothing, reset]);

  return {
    ...action,
    consent,
    recovered,
    /** Nobody knows yet whether the last save was stored. */
    inDoubt: Boolean(unanswered) && outcome?.revision !== null,
    failed: Boolean(action.error ?? unanswered),
  };
}
