import {
  draftRefused,
  draftStored,
  dropEdits,
  editDraft,
  EMPTY_DRAFT,
  MARKS,
  mergeSave,
  sendDraft,
  settleClash,
  showDraft,
  undoDraft,
  withChanges,
  withRevision,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties';

const IDS = ['a', 'b', 'c'];
const session = { date: '2027-01-21', status: 'scheduled' };
const unmarked = childId => ({
  childId,
  status: null,
  shuttle: false,
  lateScanAt: null,
  revisions: { status: 0, shuttle: 0 },
});
const marks = {
  status: fc.constantFrom(null, ...MARKS),
  shuttle: fc.boolean(),
};
const anyRows = fc.tuple(
  ...IDS.map(childId =>
    fc.record(marks).map(row => ({ ...unmarked(childId), ...row })),
  ),
);
const anyTaps = fc.array(
  fc.record(
    { childId: fc.constantFrom(...IDS), ...marks },
    { requiredKeys: ['childId'] },
  ),
  { maxLength: 8 },
);
const tapAll = (draft, rows, taps) =>
  taps.reduce((next, tap) => editDraft(next, rows, [tap]), draft);
const merge = (rows, draft) =>
  mergeSave(session, rows, draft.edits, session.date);

/** The roster after each tap has been saved by itself, as revisions `first` and up. */
const afterSaves = (rows, taps, first = 1) =>
  taps.reduce((before, tap, index) => {
    const { effective } = merge(before, tapAll(EMPTY_DRAFT, before, [tap]));
    return withChanges(before, effective).map(row =>
      withRevision(
        row,
        effective.find(change => change.childId === row.childId),
        first + index,
      ),
    );
  }, rows);
const clashesOf = (rows, draft) =>
  merge(rows, draft).clashes.map(({ row, field, mine }) => ({
    childId: row.childId,
    field,
    mine,
    theirs: row[field],
    revision: row.revisions[field],
  }));

test('saving a draft stores exactly what the coach sees', () => {
  holds(anyRows, anyTaps, (rows, taps) => {
    const draft = tapAll(EMPTY_DRAFT, rows, taps);
    const tapped = rows.map(row =>
      Object.assign(
        { ...row },
        ...taps.filter(tap => tap.childId === row.childId),
      ),
    );
    expect(showDraft(rows, draft)).toEqual(tapped);
    expect(withChanges(rows, merge(rows, draft).effective)).toEqual(tapped);
    expect(taps.reduce(undoDraft, draft)).toEqual(EMPTY_DRAFT);
  });
});

test('an unanswered save never changes, and a refusal loses no tap', () => {
  holds(anyRows, anyTaps, anyTaps, (rows, before, since) => {
    const sending = sendDraft(tapAll(EMPTY_DRAFT, rows, before), 'first');
    const draft = tapAll(sending, rows, since);
    if (sending.sent)
      expect(sendDraft(draft, 'second').sent).toBe(sending.sent);
    const refused = draftRefused(draft);
    expect(showDraft(rows, refused)).toEqual(showDraft(rows, draft));
    expect(merge(rows, refused).clashes).toEqual([]);
  });
});

test('after a refusal, Undo still takes back one tap at a time', () => {
  holds(anyRows, anyTaps, anyTaps, (rows, before, since) => {
    const taps = [...before, ...since];
    const sending = sendDraft(tapAll(EMPTY_DRAFT, rows, before), 'first');
    let draft = draftRefused(tapAll(sending, rows, since));
    while (taps.pop()) {
      draft = undoDraft(draft);
      expect(showDraft(rows, draft)).toEqual(
        showDraft(rows, tapAll(EMPTY_DRAFT, rows, taps)),
      );
    }
  });
});

test("settling every clash either way gives a save that goes through with the coach's choice", () => {
  holds(
    anyRows,
    anyTaps,
    anyTaps,
    fc.constantFrom('mine', 'theirs'),
    (seen, theirs, mine, keep) => {
      const draft = tapAll(EMPTY_DRAFT, seen, mine);
      const stored = afterSaves(seen, theirs);
      const clashes = clashesOf(stored, draft);
      const result = merge(
        stored,
        clashes.reduce((next, clash) => settleClash(next, clash, keep), draft),
      );
      expect(result.clashes).toEqual([]);
      const after = withChanges(stored, result.effective);
      for (const clash of clashes)
        expect(
          after.find(row => row.childId === clash.childId)[clash.field],
        ).toBe(clash[keep]);
    },
  );
});

test('a save never overwrites what a colleague wrote after the tap, even if they changed it back', () => {
  holds(anyRows, anyTaps, anyTaps, (seen, mine, theirs) => {
    const stored = afterSaves(seen, theirs);
    const { effective } = merge(stored, tapAll(EMPTY_DRAFT, seen, mine));
    const overwritten = effective.filter(({ childId, status, shuttle }) => {
      const { revisions } = stored.find(row => row.childId === childId);
      return (status && revisions.status) || (shuttle && revisions.shuttle);
    });
    expect(overwritten).toEqual([]);
  });
});

test.each([
  [{ status: 'absent' }, { status: 'excused' }, { status: null }],
  [{ status: 'absent' }, { status: 'absent' }, { status: null }],
  [{ shuttle: true }, { shuttle: true }, { shuttle: false }],
])(
  'tapping %o off again after a colleague saved %o leaves theirs alone',
  (mine, theirs, off) => {
    const seen = [unmarked('a')];
    const draft = tapAll(EMPTY_DRAFT, seen, [{ childId: 'a', ...mine }]);
    const stored = afterSaves(seen, [{ childId: 'a', ...theirs }]);
    expect(tapAll(draft, stored, [{ childId: 'a', ...off }]).edits).toEqual([]);
  },
);

test("a tap on top of an unanswered save clashes with a colleague's later save, never with its own", () => {
  const seen = [unmarked('a')];
  const [on, off] = [true, false].map(shuttle => ({ childId: 'a', shuttle }));
  const sending = sendDraft(tapAll(EMPTY_DRAFT, seen, [on]), 'first');
  const draft = draftStored(tapAll(sending, seen, [off]), 'first', 1);
  expect(clashesOf(afterSaves(seen, [on]), draft)).toEqual([]);
  expect(clashesOf(afterSaves(seen, [on, off, on]), draft)).toHaveLength(1);
});

test('Undo does not bring back the marks of a child who has left', () => {
  const rows = IDS.map(unmarked);
  const taps = IDS.map(childId => ({ childId, status: 'present' }));
  const draft = dropEdits(tapAll(EMPTY_DRAFT, rows, taps), [{ childId: 'b' }]);
  expect(undoDraft(draft).edits).toMatchObject([{ childId: 'a' }]);
});

test('a draft that 1.0.0 left on a phone can be shown, undone and saved', () => {
  const rows = IDS.map(unmarked);
  const kept = {
    sent: {
      key: 'first',
      changes: [
        { childId: 'a', status: { from: null, to: 'absent' } },
        { childId: 'b', status: { from: null, to: 'present' } },
      ],
    },
    edits: [{ childId: 'c', shuttle: { from: false, to: true } }],
    undo: [[]],
  };
  const draft = draftRefused(kept);
  expect(withChanges(rows, merge(rows, draft).effective)).toEqual(
    showDraft(rows, kept),
  );
  expect(undoDraft(undoDraft(draft)).edits).toEqual([kept.sent.changes[0]]);
});
