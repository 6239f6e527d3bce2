import { pairWithKnown, readDeposits } from '@hoopbell/domain';
import { expect, test } from 'vitest';

const sheetOf = (lines, name = 'Sheet1') => ({
  name,
  hidden: false,
  rows: lines.map((line, at) => ({ line: at + 1, cells: line.split('|') })),
});

/** Each deposit as text, or the refusal. */
function read(lines, guidance?, ...more) {
  try {
    return readDeposits([sheetOf(lines), ...more], guidance).deposits.map(
      ({ day, time, sender, amount, reversed }) =>
        [day, time, sender, amount, reversed && 'reversed']
          .filter(Boolean)
          .join(' '),
    );
  } catch ({ code, particulars }) {
    return { code, ...particulars.values, ...particulars.details };
  }
}

const HEADER = '거래일시|내용|출금액|입금액';

test.each([
  '보낸분/받는분',
  '입금자명',
  '의뢰인',
  '의뢰인/수취인',
  '기재내용',
  '기록사항',
  '거래기록사항',
  '내용',
  '입금자 명 '.normalize('NFD'),
])('%s is the sender, and 적요 is not', name => {
  expect(
    read([
      `거래일자|적요|${name}|입금（원）`,
      '2027-01-02|타행이체|이지영|270000',
    ]),
  ).toEqual(['2027-01-02 이지영 270000']);
});

test.each([
  ['2027.01.02 08:31:10', '08:31:10'],
  ['2027/1/2 8:31', '08:31'],
  ['20270102083110', '08:31:10'],
  ['27.01.02 20:31', '20:31'],
  ['2027년 1월 2일 (토) 오후 8:31:10', '20:31:10'],
  ['2027. 1. 2. 12:05 AM', '00:05'],
  ['46389.5', '12:00:00'],
  ['2027-01-01T23:31:10Z', '08:31:10'],
])('the date %s', (date, time) => {
  expect(read([HEADER, `${date}|이지영||1000`])).toEqual([
    `2027-01-02 ${time} 이지영 1000`,
  ]);
});

test.each([
  '270,000',
  '₩270,000',
  '\\270,000',
  '270000원',
  '+270,000',
  '270,000.00',
  '270.000',
  '２７０，０００',
  '270 000',
])('the amount %s', amount => {
  expect(read([HEADER, `2027-01-02|이지영|-|${amount}`])).toEqual([
    '2027-01-02 이지영 270000',
  ]);
});

test.each([
  [
    '01/02/2027|이지영||1000',
    { code: 'bank_date_unread', value: '01/02/2027' },
  ],
  ['26.01.2027|이지영||1000', { code: 'bank_date_unread' }],
  ['2027-02-30|이지영||1000', { code: 'bank_date_unread' }],
  ['|이지영||1000', { code: 'bank_date_unread' }],
  [
    '2027-01-02|이지영||2.7E+05',
    { code: 'bank_amount_unread', value: '2.7E+05' },
  ],
  ['2027-01-02|이지영||270|000', { code: 'bank_row_shifted' }],
])('%s is refused with its row, and not passed over', (row, refusal) => {
  expect(read([HEADER, row])).toMatchObject({ ...refusal, line: 2 });
});

test('titles, repeated headers, totals and withdrawals give no deposit', () => {
  expect(
    read([
      '조회기간|2027.01.01 ~ 2027.01.05',
      HEADER,
      '2027-01-02|이지영||1000',
      '2027-01-02|관리사무소|480000|0',
      '소계||480000|1000',
      HEADER,
      '2027-01-03|오다은||2000',
      '||480000|3000',
      '총 3건',
    ]),
  ).toEqual(['2027-01-02 이지영 1000', '2027-01-03 오다은 2000']);
});

test('one column of amounts needs a sign, or a word for in and out', () => {
  const deposit = ['2027-01-02 이지영 1000'];
  expect(
    read([
      '거래일시|구분|거래금액|내용',
      '2027-01-02|입금|1000|이지영',
      '2027-01-02|출금|500|관리',
    ]),
  ).toEqual(deposit);
  expect(
    read([
      '거래일시|거래금액|내용',
      '2027-01-02|1000|이지영',
      '2027-01-02|(500)|관리',
    ]),
  ).toEqual(deposit);
  expect(
    read([
      '거래일시|거래금액|내용',
      '2027-01-02|1000|이지영',
      '2027-01-02|500|관리',
    ]).code,
  ).toBe('bank_columns_needed');
  expect(
    read([
      '거래일시|구분|거래금액|내용',
      '2027-01-02|입금|1000|이지영',
      '2027-01-02|대체|500|관리',
    ]).code,
  ).toBe('bank_direction_unread');
});

test('a deposit that the bank cancelled is marked', () => {
  expect(
    read([
      '거래일시|적요|내용|입금액',
      '2027-01-02|이체|이지영|1000',
      '2027-01-02|입금취소|이지영|-1000',
    ]),
  ).toEqual(['2027-01-02 이지영 1000 reversed']);
});

test('unknown columns are asked for, and read once they are picked', () => {
  const lines = [
    '조회일|2027-01-05|계좌|1234',
    'When|Who|Paid in',
    '2027-01-02|이지영|1000',
    '2027-01-03|오다은|2000',
  ];
  expect(read(lines)).toMatchObject({
    code: 'bank_columns_needed',
    layout: { date: 0 },
    columns: [{}, { header: 'Who', samples: ['이지영', '오다은'] }, {}],
  });
  expect(
    read(lines, { columns: { date: 0, sender: 1, amount: 2 } }),
  ).toHaveLength(2);
  expect(read(['이름|학년', '김민준|4']).code).toBe('not_a_statement');
});

test('look-alikes in one sheet are both kept, a copied sheet adds nothing, and a table may follow its header', () => {
  const lines = [
    HEADER,
    '2027-01-02|이지영|0|1000',
    '2027-01-02|이지영|0|1000',
  ];
  expect(read(lines, {}, sheetOf(lines, 'Copy'))).toHaveLength(2);
  expect(read([HEADER], {}, sheetOf(lines.slice(1)))).toHaveLength(2);
});

test('a deposit is known again without its seconds or balance, and not at another time', () => {
  const known = {
    day: '2027-01-02',
    time: '08:31:10',
    sender: '오다은1월',
    amount: 1000,
    balanceCheck: 7,
  };
  const isKnown = changes =>
    pairWithKnown([{ ...known, ...changes }], [known]).size === 1;
  expect(
    [
      { time: '08:31' },
      { time: '08:31:00' },
      { time: null, balanceCheck: null },
      { sender: '오다은 １월' },
    ].map(isKnown),
  ).not.toContain(false);
  expect(
    [{ time: '08:31:40' }, { balanceCheck: 8 }, { sender: '오다은' }].map(
      isKnown,
    ),
  ).not.toContain(true);
});
