import {
  draftRefused,
  editDraft,
  EMPTY_DRAFT,
  MARKS,
  mergeSave,
  sendDraft,
  settleClash,
  showDraft,
  undoDraft,
  withChanges,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties';

const IDS = ['a', 'b', 'c'];
const session = { date: '2027-01-21', status: 'scheduled' };
const marks = {
  status: fc.constantFrom(null, ...MARKS),
  shuttle: fc.boolean(),
};
const anyRows = fc.tuple(
  ...IDS.map(childId => fc.record(marks).map(row => ({ childId, ...row }))),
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

test("settling every clash either way gives a save that goes through with the coach's choice", () => {
  holds(
    anyRows,
    anyRows,
    anyTaps,
    fc.constantFrom('mine', 'theirs'),
    (seen, stored, taps, keep) => {
      const draft = tapAll(EMPTY_DRAFT, seen, taps);
      const clashes = merge(stored, draft).clashes.map(({ row, mine }) => ({
        childId: row.childId,
        mine,
        theirs: row.status,
      }));
      const result = merge(
        stored,
        clashes.reduce((next, clash) => settleClash(next, clash, keep), draft),
      );
      expect(result.clashes).toEqual([]);
      const after = withChanges(stored, result.effective);
      for (const clash of clashes)
        expect(after.find(row => row.childId === clash.childId).status).toBe(
          clash[keep],
        );
    },
  );
});
