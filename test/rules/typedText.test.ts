import {
  field,
  findBranches,
  fold,
  formats,
  sameDistrict,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties';

const invisible = fc.string({
  minLength: 1,
  unit: fc.constantFrom(
    ...'\u200b\u200c\u200d\u2060\ufeff\u00ad\u202e\u3164\uffa0\u115f\u1160\u2800\ufe0f\u034f\u{e0020} ',
  ),
});

test('text made only of invisible characters counts as empty', () => {
  holds(invisible, text => {
    expect(field.line(40).safeParse(text).error?.issues[0]?.message).toBe(
      'required',
    );
    expect(field.paragraph(40).parse(text)).toBe('');
    expect(field.blankable(field.line(40)).parse(text)).toBeNull();
    expect(fold(`김${text}민준`)).toBe(fold('김민준'));
  });
});

test('invisible characters are dropped from pasted text, and emoji keep theirs', () => {
  expect(field.line(40).parse('\u3164김\u200b민준\u202e')).toBe('김민준');
  expect(field.mobile.parse('\u202d010-1234-5678\u202c')).toBe(
    field.mobile.parse('01012345678'),
  );
  for (const text of ['👨‍👩‍👧', '⛹️‍♀️ Tigers', 'ㅎㅎ', '.']) {
    expect(field.line(40).parse(text)).toBe(text);
    expect(field.paragraph(40).parse(text)).toBe(text);
  }
});

test.each([
  ['850312', '1985-03-12'],
  ['85.3.12', '1985-03-12'],
  ['８５년 3월 12일', '1985-03-12'],
  ['000229', '2000-02-29'],
  ['160514', '2016-05-14'],
  ['19380102', '1938-01-02'],
  ['198503', undefined],
  ['1985312', undefined],
  ['12/03/1985', undefined],
])('the birth date %s is read as %s', (typed, day) => {
  expect(field.birthDay.safeParse(typed).data).toBe(day);
});

test.each([
  ['대치점', '대치점', '대치점'],
  ['대치 지점', '대치 지점', '대치 지점'],
  ['본점', '본점', '본점'],
  ['Songdo Branch', 'Songdo Branch', 'Songdo Branch'],
  ['강남', '강남 지점', '강남 branch'],
  ['병점', '병점 지점', '병점 branch'],
])('the branch named %s is called %s and %s', (name, korean, english) => {
  expect(formats.ko.branch(name)).toBe(korean);
  expect(formats.en.branch(name)).toBe(english);
});

const SPELLINGS = [
  [
    '강남구',
    '강남',
    '강남 구',
    '강남 학군',
    '서울 강남구',
    '서울특별시 강남구',
    'Gangnam',
    'gangnam gu',
    'Gangnam-gu, Seoul',
    'Gangnam District',
  ],
  ['Yeonsu-gu', 'yeonsu gu', 'yeonsugu', 'Yeonsu', '연수구', '인천 연수'],
  ['분당구', '분당', '성남시 분당구', '경기 성남 분당구', 'Bundang-gu'],
  ['강동구', '강동', 'Gangdong-gu', 'Gangdong'],
  ['종로구', 'Jongno-gu'],
  ['목동', 'Mok-dong', 'mokdong'],
  ['대치1동', '대치 1동', 'Daechi 1-dong'],
  ['대치2동'],
  ['강북구'],
  ['서초구'],
  ['서초동'],
  ['서울 중구', 'Jung-gu, Seoul'],
  ['부산 중구'],
  ['중동'],
  ['District A', 'a'],
  ['District B'],
  ['North Ilsan'],
  ['Ilsan'],
];

test('districts are the same exactly when they differ only in spelling', () => {
  const all = SPELLINGS.flatMap((names, group) =>
    names.map(name => ({ name, group })),
  );
  const wrong = all.flatMap(a =>
    all
      .filter(b => sameDistrict(a.name, b.name) !== (a.group === b.group))
      .map(b => `${a.name} / ${b.name}`),
  );
  expect(wrong).toEqual([]);
});

const BRANCHES = [
  { name: '서초', district: '서초구', address: '서울 서초구 강남대로 1' },
  { name: '강남', district: '강남구', address: '서울 강남구 삼성로 34' },
  { name: '정자점', district: '분당구', address: '경기 성남시 분당구 56' },
  { name: '병점', district: '화성시', address: null },
  {
    name: 'Songdo',
    district: 'Yeonsu-gu',
    address: '12 Central-ro, Yeonsu-gu, Incheon',
  },
];

test('a phrase that a card bears finds only that card', () => {
  const branches = ['District A', 'District B'].map(district => ({
    name: 'Mapo',
    district,
    address: null,
  }));
  for (const branch of branches)
    expect(findBranches(branch.district, branches)).toEqual([branch]);
});

test.each([
  ['강남점', ['강남', '서초']],
  ['강남 지점', ['강남', '서초']],
  ['강남지점', ['강남', '서초']],
  ['강남 ㅈ', ['강남', '서초']],
  ['강남저', ['강남']],
  ['ㄱㄴ', ['강남']],
  ['Gangnam', ['강남', '서초']],
  ['Songdo branch', ['Songdo']],
  ['songdo br', ['Songdo']],
  ['송도점', ['Songdo']],
  ['yeonsu gu', ['Songdo']],
  ['연수구', ['Songdo']],
  ['Incheon', ['Songdo']],
  ['인천광역시', ['Songdo']],
  ['서울시', ['서초', '강남']],
  ['seoul seocho', ['서초']],
  ['성남', ['정자점']],
  ['정자 지점', ['정자점']],
  ['병점', ['병점']],
  ['부산', []],
  ['부산 지점', []],
  ['%', []],
])('searching for %s finds %j', (query, names) => {
  expect(findBranches(query, BRANCHES).map(({ name }) => name)).toEqual(names);
});
