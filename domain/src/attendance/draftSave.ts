import {
  EMPTY_DRAFT,
  nonEmptyChanges,
  type RosterDraft,
  type RosterStep,
  UNDO_DEPTH,
} from './draft';
import { byChild, type Marks, ROSTER_FIELDS, type RosterField } from './merge';
import type { Clash, RosterChange } from './schemas';

// What a save, and each answer to it, does to a draft.

/** Freezes the edits into the next save, unless one is still unanswered. */
export const sendDraft = (
  draft: RosterDraft,
  key: string,
  withdrawMakeups: string[] = [],
): RosterDraft =>
  draft.sent || draft.edits.length === 0
    ? draft
    : {
        ...EMPTY_DRAFT,
        sent: { key, changes: draft.edits, withdrawMakeups, undo: draft.undo },
      };

/** Changes the edits and every step of Undo alike, so that Undo cannot bring back what was settled. */
function rewrite(
  draft: RosterDraft,
  change: (edit: RosterChange) => RosterChange,
): RosterDraft {
  const steps = [...draft.undo, draft.edits]
    .map(edits => nonEmptyChanges(edits.map(change)))
    .filter(
      (edits, index, all) =>
        JSON.stringify(edits) !== JSON.stringify(all[index - 1]),
    );
  return { ...draft, edits: steps.at(-1) ?? [], undo: steps.slice(0, -1) };
}

/** The save with this key is in the history as `revision`. Taps made on top of it have seen it. */
export function draftStored(
  draft: RosterDraft,
  key: string,
  revision: number,
): RosterDraft {
  if (draft.sent?.key !== key) return draft;
  const saved = byChild(draft.sent.changes);
  const onTopOf = <T>(beneath: unknown, step: RosterStep<T> | undefined) =>
    beneath && step ? { ...step, seen: revision } : step;
  return rewrite({ ...draft, sent: null }, ({ childId, status, shuttle }) => ({
    childId,
    status: onTopOf(saved.get(childId)?.status, status),
    shuttle: onTopOf(saved.get(childId)?.shuttle, shuttle),
  }));
}

function join<T>(
  first: RosterStep<T> | undefined,
  second: RosterStep<T> | undefined,
) {
  if (!first || !second) return first ?? second;
  return second.to === first.from ? undefined : { ...first, to: second.to };
}

function joinAll(sent: RosterChange[], since: RosterChange[]) {
  const edits = byChild(sent);
  for (const { childId, status, shuttle } of since) {
    const first = edits.get(childId);
    edits.set(childId, {
      childId,
      status: join(first?.status, status),
      shuttle: join(first?.shuttle, shuttle),
    });
  }
  return nonEmptyChanges(edits.values());
}

/** The server stored nothing of the save, so it can be edited again, and undone tap by tap. */
export function draftRefused(draft: RosterDraft): RosterDraft {
  if (!draft.sent) return draft;
  const { changes, undo = [] } = draft.sent;
  return {
    sent: null,
    edits: joinAll(changes, draft.edits),
    undo: [...undo, ...draft.undo.map(edits => joinAll(changes, edits))].slice(
      -UNDO_DEPTH,
    ),
  };
}

/** Takes these children's edits out of the draft: one field, or else both. */
export function dropEdits(
  draft: RosterDraft,
  children: { childId: string }[],
  field?: RosterField,
) {
  const dropped = byChild(children);
  return rewrite(draft, edit => {
    if (!dropped.has(edit.childId)) return edit;
    return field ? { ...edit, [field]: undefined } : { childId: edit.childId };
  });
}

/** Keeping one's own value overrules the very revision that was shown, and no later one. */
export function settleClash(
  draft: RosterDraft,
  clash: Pick<Clash, 'childId' | 'field' | 'theirs' | 'revision'>,
  keep: 'mine' | 'theirs',
) {
  const { childId, field, theirs, revision } = clash;
  if (keep === 'theirs') return dropEdits(draft, [clash], field);
  return rewrite(draft, edit =>
    edit.childId === childId && edit[field]
      ? { ...edit, [field]: { ...edit[field], from: theirs, seen: revision } }
      : edit,
  );
}

/** The children for whom the roster no longer holds what a stored save gave them. */
export function correctedSince<R extends Marks>(
  rows: R[],
  changes: RosterChange[],
) {
  const saved = byChild(changes);
  return rows.filter(row =>
    ROSTER_FIELDS.some(field => {
      const step = saved.get(row.childId)?.[field];
      return step && step.to !== row[field];
    }),
  );
}
