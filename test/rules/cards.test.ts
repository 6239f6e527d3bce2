import { expect, test } from 'vitest';
import { cardFaults, CARDS, shapeEntry, tokenFor } from '../../dev/cards';

const keyByKey = (name, text) =>
  [...text].reduce((shown, key) => shapeEntry[name](shown + key), '');

test.each(['0329', '03/29', '3/29', '03 / 2029'])(
  'the expiry %s reads the same typed or pasted',
  text => {
    expect([shapeEntry.expiry(text), keyByKey('expiry', text)]).toEqual([
      '03/29',
      '03/29',
    ]);
  },
);

test('a card is good through its last month, and a slip in its number is caught', () => {
  const faults = (number, month) =>
    Object.values(
      cardFaults({ number, expiry: '01/27', cvc: '123' }, month),
    ).filter(Boolean);
  for (const { number } of CARDS) expect(faults(number, '2027-01')).toEqual([]);
  expect(faults('4242 4242 4242 4243', '2027-02')).toEqual([
    'badNumber',
    'expired',
  ]);
});

test('a token holds no more of a card than its last four digits', () => {
  expect(tokenFor('5555-5555-5555-4444')).toBe('card_4444');
});
