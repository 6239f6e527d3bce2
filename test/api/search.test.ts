import { matchesFamily, searchedDigits, searchKey } from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { numberedNames } from '../support/records';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

const among = (first, last) =>
  fc
    .integer({ min: first.codePointAt(0), max: last.codePointAt(0) })
    .map(String.fromCodePoint);
const anyName = fc.string({
  unit: fc.oneof(
    { arbitrary: among('가', '힣'), weight: 6 },
    among('ㄱ', 'ㅣ'),
    fc.constantFrom(..."KimÉİßＡ7 -'李Д"),
  ),
  minLength: 1,
  maxLength: 5,
});
const phone = '010-1234-5678';
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const WAYS_TO_TYPE = [
  name => name,
  name => name.toLowerCase(),
  name => name.normalize('NFD'),
  searchKey,
  name =>
    [...name]
      .map(
        syllable =>
          INITIALS[Math.floor((syllable.charCodeAt(0) - 0xac00) / 588)],
      )
      .join(''),
  () => phone,
];

test('the index of letter pairs rules out nobody whom a search matches', async () => {
  const searches = fc
    .sample(
      fc.tuple(anyName, fc.constantFrom(...WAYS_TO_TYPE), fc.nat(3), fc.nat(8)),
      { seed: 20270121, numRuns: 3000 },
    )
    .map(([name, type, from, length]) => ({
      name,
      q: type(name).slice(from, from + length + 1),
    }))
    .filter(
      ({ name, q }) => q && matchesFamily(q, { name, phone, childNames: [] }),
    )
    .map(({ name, q }) => ({ name, q: searchedDigits(q) ?? q }));
  expect(searches.length).toBeGreaterThan(1500);

  const stranger = { name: '김민준', q: '박서' };
  expect(
    await academy.sql`
      select * from json_to_recordset(${JSON.stringify([...searches, stranger])}) as search(name text, q text)
      where not person_pairs(name, ${phone}) @> letter_pairs(q)`,
  ).toEqual([stranger]);
});

test('families with and without an account are paged as one list, searched or not', async () => {
  const names = numberedNames(36);
  const hasAccount = (_name, index) => index % 3 > 0;
  const { branch, coach, academyClass } = await academy.addRoster(
    names.filter(hasAccount),
  );
  await academy.addRoster(['Child 00']);
  for (const [index, name] of names.entries()) {
    if (hasAccount(name, index)) continue;
    const family = await academy.insert('families', {
      branchId: branch.id,
      contactName: `Parent of ${name}`,
      contactPhone: `010-0006-10${name.slice(-2)}`,
      createdAt: academy.context.clock.now(),
    });
    await academy.addEnrollment(
      await academy.addChild(family, { name }),
      academyClass,
    );
  }

  async function listed(list, query) {
    const path = `/branches/${branch.id}/${list}?${query}`;
    const { items, nextCursor } = (await coach.get(path)).body;
    const rest = nextCursor
      ? (await coach.get(`${path}&cursor=${nextCursor}`)).body.items
      : [];
    return [...items, ...rest].map(item => item.name.replace('Parent of ', ''));
  }
  for (const list of ['families', 'children']) {
    for (const query of ['', 'q=c', 'q=CHILD'])
      expect(await listed(list, query)).toEqual(names);
    expect(await listed(list, 'q=0006-1004')).toEqual(['Child 04']);
  }

  const entered = ['Child 10a', 'Child 30a', 'Child 99'];
  await coach.post(`/branches/${branch.id}/families`, {
    name: 'Kim Sora',
    phone: '010-0006-2000',
    consent: true,
    children: entered.map(name => ({ name, grade: 4 })),
  });
  expect(await listed('children', '')).toEqual([...names, ...entered].sort());
});
