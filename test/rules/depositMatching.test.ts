import { balanceOf, matchDeposits, senderName } from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties';

const familyOf = (
  id,
  childNames,
  guardian,
  balances = [150_000],
  more = {},
) => ({
  id,
  childNames,
  guardianNames: [guardian],
  earlierSenders: [],
  phones: [],
  elsewhere: false,
  recorded: [],
  invoices: balances.map((balance, at) => ({
    id: `${id}/${at}`,
    childName: childNames[0],
    month: `2026-1${at}`,
    issuedAt: `2026-1${at}-01T00:00:00Z`,
    balance,
  })),
  ...more,
});

const depositOf = (sender, amount = 150_000, more = {}) => ({
  day: '2027-01-04',
  time: null,
  sender,
  amount,
  unbooked: amount,
  balanceCheck: null,
  decision: null,
  recordsSeen: 0,
  twinFamilyIds: [],
  ...more,
});

/** For each deposit, the invoices that it pays, the records that it is, or the doubt. */
const match = (deposits, families) =>
  matchDeposits(deposits, families, {
    today: '2027-01-31',
    branchWords: ['루키반'],
  }).verdicts.map(
    ({ parts, recorded, doubt }) =>
      (parts?.map(part => part.item) ?? recorded)
        ?.map(each => each.id)
        .join() ??
      doubt ??
      'unknown',
  );

const FAMILIES = [
  familyOf('short', ['김민'], '박수진'),
  familyOf('long', ['김민준', '김서연'], '이지영'),
  familyOf('first', ['이하윤'], '최유진', [150_000], {
    senderName: '이하윤2002',
    earlierSenders: ['박순자1월', '카카오페이', '이하윤'],
  }),
  familyOf('second', ['이하윤B'], '이하윤 보호자'),
  familyOf('latin', ['Kim Min'], 'Lee Sora'),
];

test.each([
  ['short/0', ['김민', '김민 1월', '김민수강료', '농구김민']],
  [
    'long/0',
    [
      '김민준',
      '김 민 준',
      '김민준1월분',
      '1월 김민준',
      '김민준(토)',
      '김민준모',
      '김민준서연',
      '신한이지영',
      '김민준루키반',
      '김민준1월수',
      '이지영김서연',
      '김민준'.normalize('NFD'),
    ],
  ],
  ['first/0', ['이하윤2002', '이하윤2002 1월', '최유진', '박순자2월']],
  ['latin/0', ['KIM MIN', 'MIN KIM', 'Lee Sora tuition']],
  ['namesakes', ['이하윤', '이하윤1월', '이하윤보호자', '이하윤20021']],
  [
    'similar_name',
    [
      '김민수',
      '김민주1월',
      '김민수농구',
      '김민모',
      '김민준서',
      '(주)김민준',
      '김민준치과',
      '김민준최유진',
      '민준엄마',
      '민준맘',
      '김*준',
      'Kim Minjun',
    ],
  ],
  ['unknown', ['(주)가온', '카카오페이', '최민준', '']],
])('senders that give %s', (outcome, senders) => {
  for (const sender of senders)
    expect(match([depositOf(sender)], FAMILIES), sender).toEqual([outcome]);
});

test('a deposit made before both an invoice’s month and its issue is not for it', () => {
  const family = familyOf(
    'a',
    ['오다은'],
    '강소라',
    [100_000, 120_000, 130_000],
  );
  Object.assign(family.invoices[2], {
    month: '2027-02',
    issuedAt: '2027-01-10T03:00:00Z',
  });
  const outcome = (amount, day, time?) =>
    match([depositOf('오다은', amount, { day, time })], [family])[0];
  expect(outcome(130_000, '2027-01-09')).toBe('early');
  expect(outcome(130_000, '2027-01-10', '11:59:00')).toBe('early');
  expect(outcome(130_000, '2027-01-10', '12:00:30')).toBe('a/2');
  expect(outcome(220_000, '2027-01-09')).toBe('a/0,a/1');
});

test('a record by hand is one deposit only, and never one that came after it', () => {
  const recorded = (id, amount, paidOn, recordedOn = paidOn) => ({
    id,
    number: 1,
    amount,
    paidOn,
    recordedOn,
  });
  const outcome = (records, ...days) =>
    match(
      days.map(day => depositOf('오다은', 150_000, { day })),
      [familyOf('a', ['오다은'], '강소라', [150_000], { recorded: records })],
    );
  expect(
    outcome([recorded('r', 150_000, '2027-01-21')], '2027-01-02', '2027-01-20'),
  ).toEqual(['a/0', 'r']);
  expect(
    outcome(
      [
        recorded('r', 100_000, '2027-01-07'),
        recorded('s', 50_000, '2027-01-07'),
      ],
      '2027-01-02',
    ),
  ).toEqual(['r,s']);
  expect(outcome([recorded('r', 150_000, '2026-12-28')], '2027-01-02')).toEqual(
    ['a/0'],
  );
  expect(
    outcome([recorded('r', 150_000, '2027-01-05', '2027-01-07')], '2027-01-02'),
  ).toEqual(['maybe_recorded']);
});

// So few syllables that namesakes, and names inside other names, are everywhere. 수 and 모 are additions too.
const anyName = fc
  .tuple(
    fc.constantFrom('김', '이', '남궁'),
    fc.array(fc.constantFrom('민', '준', '수', '이', '모'), {
      minLength: 1,
      maxLength: 2,
    }),
  )
  .map(([surname, given]) => surname + given.join(''))
  .filter(name => !/^.{3}모$/.test(name));
const anyFamily = fc.record({
  children: fc.array(anyName, { minLength: 1, maxLength: 2 }),
  guardian: anyName,
  balances: fc.array(fc.constantFrom(120_000, 150_000, 143_330), {
    maxLength: 3,
  }),
});
const anyDeposit = fc.record({
  from: fc.nat(),
  as: fc.constantFrom('child', 'guardian', 'given', 'stranger'),
  stranger: anyName,
  written: fc.constantFrom(
    '#',
    '#',
    '#1월',
    '# 농구',
    '1월#',
    '#(수강료)',
    '#１월회비',
  ),
  pays: fc.constantFrom('oldest', 'latest', 'all', 'all', 'odd'),
});

test('on generated statements no match is wrong, and every deposit that meets the rule is matched', () => {
  const met = { matched: 0, namesakes: 0, inside: 0, odd: 0 };
  holds(
    fc.array(anyFamily, { minLength: 4, maxLength: 12 }),
    fc.array(anyDeposit, { minLength: 10, maxLength: 30 }),
    (people, sent) => {
      const families = people.map(({ children, guardian, balances }, at) =>
        familyOf(`f${at}`, children, guardian, balances, {
          senderName: senderName(children[0], `010-0000-30${10 + at}`),
        }),
      );
      const namesOf = family => [
        ...family.childNames,
        ...family.guardianNames,
        family.senderName,
      ];
      const unpaid = new Map(families.map(family => [family, family.invoices]));
      const deposits = [];
      const expected = [];
      for (const { from, as, stranger, written, pays } of sent) {
        const payer = families[from % families.length];
        const name = {
          child: payer.childNames.at(-1),
          guardian: payer.guardianNames[0],
          given: payer.senderName,
          stranger,
        }[as];
        const due = unpaid.get(payer);
        const amount =
          {
            oldest: due[0]?.balance,
            latest: due.at(-1)?.balance,
            all: balanceOf(due),
            odd: balanceOf(due) + 10,
          }[pays] || 150_000;
        deposits.push(depositOf(written.replace('#', name), amount));

        // The rule, told from the name that was meant and not from the sender's text.
        const bearers = families.filter(family =>
          namesOf(family).includes(name),
        );
        const owed = bearers.length === 1 ? unpaid.get(bearers[0]) : [];
        const paid =
          balanceOf(owed) === amount
            ? owed
            : owed.filter(each => each.balance === amount).slice(0, 1);
        if (paid.length > 0)
          unpaid.set(
            bearers[0],
            owed.filter(each => !paid.includes(each)),
          );
        expected.push(paid.map(each => each.id).join() || 'hers');

        met.matched += Number(paid.length > 0);
        met.namesakes += Number(bearers.length > 1);
        met.inside += Number(
          families
            .flatMap(namesOf)
            .some(other => other !== name && name.includes(other)),
        );
        met.odd += Number(pays === 'odd');
      }
      expect(
        match(deposits, families).map(outcome =>
          outcome.includes('/') ? outcome : 'hers',
        ),
      ).toEqual(expected);
    },
  );
  for (const [kind, count] of Object.entries(met))
    expect(count, kind).toBeGreaterThan(300);
});
