import {
  childPayingInFull,
  factsOf,
  priceMonth,
  senderName,
  shareCredit,
  totalOf,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties';

const won = fc.integer({ min: 0, max: 400_000 });

test('a month is one line, its fee, unless some of it is covered', () => {
  expect(priceMonth({ fee: 160_000 }).lines).toEqual([
    { kind: 'fee', amount: 160_000 },
  ]);
  expect(priceMonth({ fee: 160_000, paid: 100_000, owed: 90_000 })).toEqual({
    amount: 0,
    lines: [
      { kind: 'fee', amount: 160_000 },
      { kind: 'already_paid', amount: -100_000 },
      { kind: 'already_owed', amount: -60_000 },
    ],
  });
});

test('the price is the sum of its lines, and tops what is paid and owed up to the fee', () =>
  holds(won, won, won, (fee, paid, owed) => {
    const { amount, lines } = priceMonth({ fee, paid, owed });
    expect(amount).toBe(totalOf(lines));
    expect(amount).toBe(Math.max(0, fee - paid - owed));
  }));

const facts = fc.record({
  fee: fc.integer({ min: 1, max: 400_000 }),
  sessions: fc.record({
    left: fc.integer({ min: 1, max: 5 }),
    all: fc.constant(5),
  }),
  sibling: fc.record({ percent: fc.integer({ min: 1, max: 100 }) }),
});

test("a share of a fee is rounded to ten won, in the family's favour", () =>
  holds(facts, month => {
    const { amount } = priceMonth(month);
    const exact =
      (month.fee * month.sessions.left * (100 - month.sibling.percent)) / 500;
    expect(amount % 10).toBe(0);
    expect(amount).toBeLessThanOrEqual(exact);
    expect(amount).toBeGreaterThan(exact - 20);
  }));

test('a price is never below nothing, and its lines give it again', () =>
  holds(
    facts,
    fc.array(fc.record({ amount: fc.integer({ min: -200_000, max: 50_000 }) })),
    won,
    (month, standing, paid) => {
      const price = priceMonth({ ...month, standing, paid });
      expect(price.amount).toBeGreaterThanOrEqual(0);
      expect(priceMonth(factsOf(price.lines)).amount).toBe(price.amount);
    },
  ));

test('the child who pays in full has the highest fees in all, or is the first of equals', () => {
  const seat = (childId, classId, fee) => ({ childId, classId, fee });
  const elder = seat('elder', 'a', 160);
  expect(
    childPayingInFull([
      elder,
      seat('younger', 'b', 90),
      seat('younger', 'c', 90),
    ]),
  ).toBe('younger');
  expect(
    childPayingInFull([
      elder,
      seat('younger', 'b', 90),
      seat('younger', 'b', 90),
    ]),
  ).toBe('elder');
  expect(childPayingInFull([elder, seat('twin', 'a', 160)])).toBe('elder');
});

test('credit is neither made nor lost, never lies beside a debt, and once shared stays put', () => {
  const signed = fc.integer({ min: -200, max: 200 });
  holds(fc.array(fc.record({ drawn: signed, short: signed })), invoices => {
    const claims = invoices.map(({ drawn, short }) => ({
      drawn,
      least: Math.min(short, 0),
      most: short,
      wanted: short,
    }));
    const { shares, credit } = shareCredit(claims);
    expect(shares.reduce((sum, { share }) => sum + share, credit)).toBe(0);
    expect(credit).toBe(
      Math.max(
        0,
        claims.reduce((sum, { wanted }) => sum - wanted, 0),
      ),
    );
    const again = shareCredit(
      shares.map(each => ({ ...each, drawn: each.share })),
    );
    expect(again.shares.filter(each => each.share !== each.drawn)).toEqual([]);
  });
});

test.each([
  ['김민준', '김민준1001'],
  ['남궁 한결', '한결1001'],
  ['Kim Minjun', 'Minjun1001'],
])('%s sends as %s', (childName, expected) => {
  expect(senderName(childName, '010-0000-1001')).toBe(expected);
});
