import { byChild, type Marks, withChanges } from './merge';
import type { Clash, RosterChange } from './schemas';

/** A coach's unsaved work on one roster. */
export interface RosterDraft {
  /**
   * A save whose answer has not come. It may have been stored, so it is only
   * ever repeated unchanged, under the same key; later taps go to `edits`.
   */
  sent: { key: string; changes: RosterChange[] } | null;
  edits: RosterChange[];
  /** Earlier values of `edits`, oldest first. */
  undo: RosterChange[][];
}

export const EMPTY_DRAFT: RosterDraft = { sent: null, edits: [], undo: [] };

const UNDO_DEPTH = 50;

export type Tap = Pick<Marks, 'childId'> & Partial<Marks>;

const beneathEdits = <R extends Marks>(rows: R[], draft: RosterDraft) =>
  withChanges(rows, draft.sent?.changes ?? []);

export const showDraft = <R extends Marks>(rows: R[], draft: RosterDraft) =>
  withChanges(beneathEdits(rows, draft), draft.edits);

export const draftChanges = (draft: RosterDraft) => [
  ...(draft.sent?.changes ?? []),
  ...draft.edits,
];

export const countChanges = (draft: RosterDraft) =>
  draftChanges(draft)
    .flatMap(change => [change.status, change.shuttle])
    .filter(Boolean).length;

interface Step<T> {
  from: T;
  to: T;
}

/** `from` stays what the coach first saw, so a colleague's save meanwhile still clashes. */
function step<T>(earlier: Step<T> | undefined, current: T, to: T | undefined) {
  if (to === undefined) return earlier;
  return to === current
    ? undefined
    : { from: earlier ? earlier.from : current, to };
}

const nonEmpty = (changes: Iterable<RosterChange>) =>
  [...changes].filter(change => change.status || change.shuttle);

export function editDraft(
  draft: RosterDraft,
  rows: Marks[],
  taps: Tap[],
): RosterDraft {
  const current = byChild(beneathEdits(rows, draft));
  const edits = byChild(draft.edits);
  for (const { childId, status, shuttle } of taps) {
    const row = current.get(childId);
    if (!row) continue;
    const earlier = edits.get(childId);
    edits.set(childId, {
      childId,
      status: step(earlier?.status, row.status, status),
      shuttle: step(earlier?.shuttle, row.shuttle, shuttle),
    });
  }
  return {
    ...draft,
    edits: nonEmpty(edits.values()),
    undo: [...draft.undo, draft.edits].slice(-UNDO_DEPTH),
  };
}

export const undoDraft = (draft: RosterDraft): RosterDraft => ({
  ...draft,
  edits: draft.undo.at(-1) ?? [],
  undo: draft.undo.slice(0, -1),
});

/** Freezes the edits into the next save, unless one is still unanswered. */
export const sendDraft = (draft: RosterDraft, key: string): RosterDraft =>
  draft.sent || draft.edits.length === 0
    ? draft
    : { ...EMPTY_DRAFT, sent: { key, changes: draft.edits } };

export const draftStored = (draft: RosterDraft): RosterDraft => ({
  ...draft,
  sent: null,
});

function join<T>(first: Step<T> | undefined, second: Step<T> | undefined) {
  return first && second
    ? step(first, first.from, second.to)
    : (first ?? second);
}

/** The server stored nothing of the save, so it becomes editable again. */
export function draftRefused(draft: RosterDraft): RosterDraft {
  const edits = byChild(draft.sent?.changes ?? []);
  for (const { childId, status, shuttle } of draft.edits) {
    const first = edits.get(childId);
    edits.set(childId, {
      childId,
      status: join(first?.status, status),
      shuttle: join(first?.shuttle, shuttle),
    });
  }
  return { ...EMPTY_DRAFT, edits: nonEmpty(edits.values()) };
}

/** Drops the edits of children who have left the roster since. */
export function keepToRoster(draft: RosterDraft, rows: Marks[]): RosterDraft {
  const listed = byChild(rows);
  return {
    ...draft,
    edits: draft.edits.filter(edit => listed.has(edit.childId)),
  };
}

export function settleClash(
  draft: RosterDraft,
  clash: Pick<Clash, 'childId' | 'mine' | 'theirs'>,
  keep: 'mine' | 'theirs',
): RosterDraft {
  const status =
    keep === 'mine' ? { from: clash.theirs, to: clash.mine } : undefined;
  const edits = draft.edits.map(edit =>
    edit.childId === clash.childId ? { ...edit, status } : edit,
  );
  return { ...draft, edits: nonEmpty(edits) };
}
