import { excerptOf, maskName, mergeMessages, unreadIn } from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties';

/** Every version that a room's messages went through, and the same shuffled with repeats. */
const deliveries = fc
  .array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 40 })
  .map(seqs =>
    seqs.map((seq, index) => ({ id: `m${seq}`, seq, revision: index + 1 })),
  )
  .chain(versions =>
    fc.tuple(
      fc.constant(versions),
      fc.shuffledSubarray([...versions, ...versions], {
        minLength: 2 * versions.length,
      }),
    ),
  );

test('in whatever order versions arrive, each message stands once, in place, at its latest', () =>
  holds(deliveries, ([versions, shuffled]) => {
    const latest = [];
    for (const version of versions) latest[version.seq] = version;
    expect(
      shuffled.reduce((known, one) => mergeMessages(known, [one]), []),
    ).toEqual(latest.filter(Boolean).reverse());
  }));

test("the unread count adds what was heard after the server's count, and drops what was read", () => {
  const room = { unread: 4, lastSeq: 10 };
  const messages = [
    { seq: 13, authorId: 'other' },
    { seq: 12, authorId: 'me' },
    { seq: 11, authorId: 'other', removedAt: '2027-01-21T06:00:00Z' },
    { seq: 10, authorId: 'other' },
  ];
  expect(
    [0, 10, 13].map(readSeq => unreadIn(room, { messages, readSeq }, 'me')),
  ).toEqual([5, 1, 0]);
});

test('an excerpt is one line and never splits an emoji', () => {
  expect(excerptOf('가\n\n🏀🏀🏀', 4)).toBe('가 🏀🏀…');
});

test.each([
  ['이서영', '이*영'],
  ['이솔', '이*'],
  ['남궁하늘', '남**늘'],
  ['Kim Mina', 'K***a'],
  ['𠮷田花子', '𠮷**子'],
  ['솔', '*'],
  ['', ''],
])('a visitor sees "%s" as "%s"', (name, masked) =>
  expect(maskName(name)).toBe(masked),
);
