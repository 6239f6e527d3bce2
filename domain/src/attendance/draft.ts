import {
  byChild,
  isChange,
  isOvertaken,
  type Marks,
  type RosterField,
  withChanges,
} from './merge';
import type { RosterChange } from './schemas';

export interface SentSave {
  key: string;
  changes: RosterChange[];
  withdrawMakeups?: string[];
  /** The draft's `undo` when this was sent, which a refusal brings back. */
  undo?: RosterChange[][];
}

/** A coach's unsaved work on one roster. Phones keep it across upgrades, so new fields are optional. */
export interface RosterDraft {
  /**
   * A save whose answer has not come. It may have been stored, so it is only
   * ever repeated unchanged, under the same key; later taps go to `edits`.
   */
  sent: SentSave | null;
  edits: RosterChange[];
  /** Earlier values of `edits`, oldest first. */
  undo: RosterChange[][];
}

export const EMPTY_DRAFT: RosterDraft = { sent: null, edits: [], undo: [] };

export const UNDO_DEPTH = 50;

export type Tap = Pick<Marks, 'childId'> & Partial<Pick<Marks, RosterField>>;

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

export interface RosterStep<T> {
  from: T;
  to: T;
  seen?: number;
}

/** `from` and `seen` stay what the coach first saw, so a colleague's save meanwhile still clashes. */
function step<F extends RosterField>(
  row: Marks,
  field: F,
  earlier: RosterStep<Marks[F]> | undefined,
  to: Marks[F] | undefined,
) {
  if (to === undefined) return earlier;
  if (!isChange(row, field, to)) return undefined;
  if (!earlier) return { from: row[field], to, seen: row.revisions[field] };
  // Taking back one's own tap says nothing against what a colleague has saved beneath it.
  const takenBack = to === earlier.from || to === null;
  return takenBack && isOvertaken(row, field, earlier)
    ? undefined
    : { ...earlier, to };
}

export const nonEmptyChanges = (changes: Iterable<RosterChange>) =>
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
      status: step(row, 'status', earlier?.status, status),
      shuttle: step(row, 'shuttle', earlier?.shuttle, shuttle),
    });
  }
  return {
    ...draft,
    edits: nonEmptyChanges(edits.values()),
    undo: [...draft.undo, draft.edits].slice(-UNDO_DEPTH),
  };
}

/** Past the steps that it remembers, Undo takes back one child at a time. */
export const undoDraft = (draft: RosterDraft): RosterDraft => ({
  ...draft,
  edits: draft.undo.at(-1) ?? draft.edits.slice(0, -1),
  undo: draft.undo.slice(0, -1),
});
