import { candidatesFor } from '@hoopbell/backend/services/deposits/candidates';
import { cluesIn, matchDeposits, nameKey, senderName } from '@hoopbell/domain';
import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { familyWithBooks } from '../support/books';
import { bankDeskOf, resultsOf, statementOf } from '../support/deposits';
import { expectDerivedColumns } from '../support/derived';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

const textsOf = (pieces, maxLength, numRuns) =>
  fc.sample(
    fc
      .array(fc.constantFrom(...pieces), { minLength: 1, maxLength })
      .map(some => some.join('').trim()),
    { numRuns, seed: 1 },
  );

/** Those of these senders that bring a family with these names to mind. */
const bringingToMind = (senders, names) =>
  matchDeposits(
    [...new Set(senders)].map(sender => ({ sender, day: '', unbooked: 0 })),
    [{ childNames: [], guardianNames: [], earlierSenders: [], ...names }],
    { today: '2027-01-31', branchWords: [] },
  )
    .verdicts.filter(({ fitting, similar }) => fitting[0] ?? similar[0])
    .map(({ deposit }) => deposit.sender);

/** Every piece of a name, also turned round or masked, alone and with additions. */
function sendersFrom(name) {
  const twice = nameKey(name).repeat(2);
  const pieces = [...twice].flatMap((_, start) =>
    [...nameKey(name)].map((__, more) => twice.slice(start, start + more + 1)),
  );
  return [
    ...pieces,
    `${twice[0]}*${twice[2]}`,
    senderName(name, '010-0000-1234'),
  ].flatMap(piece => [piece, `${piece} 엄마`, `1월${piece}`]);
}

test('a name shares a clue with every sender that brings it to mind', async () => {
  const names = `김민준,김민,남궁민수,김 민준,남궁 민수,이하윤B,하윤 B,김민준(모),김민준2,민준 엄마,박하늘별님,Kim Minjun,Min-jun Kim,J. O'Neil Jr.,Zoë,李民俊`;
  const stored = await academy.sql`
    select name, sender_clues(name, true) as child, sender_clues(name, false) as guardian
    from unnest(${[...names.split(','), ...textsOf([...'김민준서  -.Ab', 'Lee', '하윤'], 6, 400)]}::text[]) name
    where name <> ''`;
  const sendersOf = ({ name, child, guardian }) =>
    [
      [
        child,
        { childNames: [name], senderName: senderName(name, '010-0000-1234') },
      ],
      [guardian, { guardianNames: [name] }],
    ].flatMap(([clues, family]) =>
      bringingToMind(sendersFrom(name), family).map(sender => ({
        name,
        sender,
        shared: cluesIn(sender).some(clue => clues.includes(clue)),
      })),
    );
  const found = [];
  for (const row of stored) {
    found.push(...sendersOf(row));
    // The server shares this thread, and gives up connections that it has not heard from.
    await setImmediate();
  }
  expect(found.length).toBeGreaterThan(5000);
  expect(found.filter(each => !each.shared)).toEqual([]);
});

test('a sender that was matched before is looked up by every sender that is taken for it', async () => {
  const senders = textsOf(
    [
      '가온',
      '(주)',
      '1월',
      '12월분',
      '(화)',
      'Ａ',
      'a',
      '7',
      ' ',
      '○',
      '*',
      '\u200b',
      '李',
    ],
    3,
    300,
  ).filter(Boolean);
  const cores = await academy.sql`
    select sender, sender_core(sender) as stored, sender_core(key) as sought
    from unnest(${senders}::text[], ${senders.map(nameKey)}::text[]) given (sender, key)`;
  const sought = new Map(cores.map(each => [each.sender, each.sought]));
  const pairs = cores.flatMap(({ sender, stored }) =>
    bringingToMind(senders, { earlierSenders: [sender] })
      .filter(later => later !== sender)
      .map(later => ({ sender, later, stored })),
  );
  expect(pairs.length).toBeGreaterThan(100);
  expect(
    pairs.filter(({ later, stored }) => stored && stored !== sought.get(later)),
  ).toEqual([]);
});

async function branchOf(...names) {
  const branch = await academy.addBranch();
  const families = [];
  for (const name of names)
    families.push(await familyWithBooks(academy, { at: { branch }, name }));
  return { branch, families, bank: bankDeskOf(families[0].coach, branch) };
}

test('a sender calls up its namesakes, and not the rest of the branch', async () => {
  const { branch, families } = await branchOf('탁보람', '표보람', '석다솜');
  const calledUpBy = async sender => {
    const ids = await candidatesFor(academy.db, [branch.id], [{ sender }]);
    return families.map(family => ids.includes(family.parent.id));
  };
  expect(await calledUpBy('탁보람1234')).toEqual([true, false, false]);
  expect(await calledUpBy('보람엄마')).toEqual([true, true, false]);
  expect(await calledUpBy('석*솜')).toEqual([false, false, true]);
});

test('for a sender that names nobody, a family is suggested by its report, found by a search, and chosen', async () => {
  const { families, bank } = await branchOf('김민준', '박서연');
  const [reporting, other] = families;
  await reporting.parent.put(
    `/invoices/${reporting.invoice.id}/transfer-claim`,
    {},
  );
  const statement = await bank.match(
    statementOf('01-21 09:00:00,가온상사,160000'),
  );
  const likely = async q =>
    (await bank.likely(statement, '가온상사', q)).map(family => family.id);
  expect(await likely('')).toEqual([reporting.parent.id]);
  for (const q of ['서연', 'ㅂㅅㅇ', other.parent.phone.slice(-4)])
    expect(await likely(q)).toContain(other.parent.id);

  const { body } = await bank.decide(statement, '가온상사', 'chosen', {
    familyId: other.parent.id,
  });
  expect(resultsOf(body)).toEqual(['가온상사 matched']);
  expect(body.rows[0].invoiceIds).toEqual([other.invoice.id]);
});

test('the list of statements counts what is open through every booking and undoing', async () => {
  const { branch, families, bank } = await branchOf('최지우', '정하람');
  const { coach } = families[0];
  const statement = await bank.match(
    statementOf(
      '01-21 09:00:00,최지우,160000',
      '01-21 09:10:00,정하람,160000',
      '01-19 09:20:00,가온상사,5000',
    ),
  );
  const listed = async () =>
    (await coach.get(`/branches/${branch.id}/statements`)).body.items[0];
  expect(await listed()).toMatchObject({
    firstDay: '2027-01-19',
    lastDay: '2027-01-21',
    deposits: 3,
    open: 3,
  });

  const undo = path => coach.post(`${path}/undo`, { reason: 'A mistake' });
  const undoRow = async at =>
    undo(`/payments/${(await bank.reread(statement)).rows[at].paymentId}`);
  const open = [];
  for (const step of [
    () => bank.decide(statement, '가온상사', 'aside'),
    () => bank.book(statement),
    () => undo(`/statements/${statement.id}`),
    () => families[1].send(160_000).then(() => bank.reread(statement)),
    () => bank.book(statement),
    () => undoRow(0),
    () => undoRow(1),
  ]) {
    await step();
    await expectDerivedColumns(academy);
    open.push((await listed()).open);
  }
  expect(open).toEqual([2, 0, 2, 1, 0, 1, 2]);
});
