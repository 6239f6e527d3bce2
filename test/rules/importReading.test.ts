import { classReader, entriesIn, readValues } from '@hoopbell/domain';
import { describe, expect, test } from 'vitest';

const TODAY = '2027-01-07';

function reading(field, text, more = {}) {
  const { values, faults } = readValues(
    { name: '김민준', phone: '010-0000-2001', ...more, [field]: text },
    TODAY,
  );
  return faults[0]?.code ?? values[field];
}

test.each([
  [
    'grade',
    4,
    [
      '초4',
      '4학년',
      '초등 4',
      '초등학교 4학년',
      '４',
      '4.0',
      'Grade 4',
      'G4',
      '4th',
      '4학년 2반',
      '4-2',
      '한빛초 4',
    ],
  ],
  ['grade', 7, ['중1', '중학교 1학년', '7']],
  ['grade', 0, ['예비 초1', '예비초1']],
  ['grade', 12, ['고3']],
  ['grade', 'bad_grade', ['0', '13', '중4', '7세', '예비중1', '4.5', 'NaN']],
  ['gender', 'M', ['남', '남자', 'M', 'boy']],
  ['gender', 'F', ['여', '여아', 'f', 'Female']],
  ['gender', 'bad_gender', ['1', '남여']],
  [
    'birthDate',
    '2016-05-01',
    [
      '2016.5.1',
      '160501',
      '20160501',
      '16.5.1',
      '2016년 5월 1일생',
      '2016. 5. 1.',
      '2016/5/1',
      '42491',
      '1 May 2016',
      'May 1, 2016',
      '2016-05-01 00:00:00',
    ],
  ],
  ['birthDate', '2017-12-25', ['25/12/2017', '12/25/2017', '12/25/17']],
  ['birthDate', '2009-05-01', ['90501']],
  ['birthDate', 'two_dates', ['03/04/2016', '03.04.2016', '12/11/15']],
  [
    'birthDate',
    'bad_birth_date',
    ['2016', '5월 1일', '2016.2.30', '2016.5.1(음)'],
  ],
  ['birthDate', 'not_school_age', ['850312']],
  [
    'phone',
    '010-0000-2001',
    [
      '1000002001',
      '01000002001',
      '+82 10-0000-2001',
      '010.0000.2001',
      '010-0000-2001(모)',
      '엄마 010 0000 2001',
      '1000002001.0',
    ],
  ],
  ['phone', 'bad_phone', ['010-000', '02-555-0134', '1.00E+09']],
  ['phone', 'two_numbers', ['010-0000-2001 / 010-0000-2002']],
  ['name', 'two_names', ['김민준, 김서연']],
  ['name', 'formula_error', ['#N/A', '#REF!']],
  ['status', 'not_attending', ['퇴원', '휴원 중', 'Left']],
])('%s reads as %s', (field, expected, texts) => {
  for (const text of texts) expect(reading(field, text), text).toBe(expected);
});

test('a bare 1학년 goes by the school, and is a question where only the birth date speaks against it', () => {
  expect(reading('grade', '1학년', { school: '한빛중학교' })).toBe(7);
  expect(reading('grade', '1학년', { school: '한빛초' })).toBe(1);
  expect(reading('grade', '초1', { school: '한빛중' })).toBe(1);
  expect(reading('grade', '1', { birthDate: '130707' })).toBe('two_grades');
  expect(reading('grade', '1', { birthDate: '140107' })).toBe('two_grades');
  expect(reading('grade', '2', { school: 'Hanbit Middle School' })).toBe(8);
});

test('a short date that cannot be meant year first, going by the grade, is a question', () => {
  expect(reading('birthDate', '10.11.16', { grade: '초4' })).toBe(
    'birth_against_grade',
  );
  expect(reading('birthDate', '10.11.16', { grade: '고1' })).toBe('2010-11-16');
});

const CLASSES = ['수요반', '토요반', '월/수 A반'].map((title, weekday) => ({
  id: title,
  title,
  weekday,
  startTime: '16:00',
}));

test.each([
  ['수요반, 토요 반', ['수요반', '토요 반']],
  ['수요반 토요반', ['수요반', '토요반']],
  ['토요반/월/수 A반\n일요반', ['토요반', '월/수 A반', '일요반']],
])('the cell %j names its classes', (cell, names) => {
  expect(classReader(CLASSES).namesIn(cell)).toEqual(names);
});

function readSheets(sheets, picks?) {
  const work = entriesIn(sheets, CLASSES, picks);
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}

describe('a sheet', () => {
  const sheet = (name, text, hidden = false) => ({
    name,
    hidden,
    rows: text.split('\n').map((row, at) => ({
      line: at + 1,
      cells: row.split(',').map(cell => cell.trim()),
    })),
  });
  const typedIn = (text, picks?) =>
    readSheets([sheet('Sheet1', text)], picks).entries.map(
      entry => entry.typed,
    );

  test("with grouped headers gives the guardian's number, not the child's", () => {
    expect(
      typedIn(`원생 명단
        No,학생,,보호자,,학년,반,수강반
        ,성명,연락처,성명,연락처
        1,김민준,010-0000-9999,이지영,010-0000-2001,4,2,수요반
        2,김서연,,〃,〃,2,1,토요반
        3
        합계,2명`),
    ).toEqual([
      {
        name: '김민준',
        grade: '4',
        guardian: '이지영',
        phone: '010-0000-2001',
        classes: '수요반',
      },
      {
        name: '김서연',
        grade: '2',
        guardian: '이지영',
        phone: '010-0000-2001',
        classes: '토요반',
      },
    ]);
  });

  test('with a column for each parent gives the first number there is', () => {
    expect(
      typedIn(
        '이름,어머니,아버지\n김민준,010-0000-2001,010-0000-2002\n이하윤,-,010-0000-2003',
      ).map(row => row.phone),
    ).toEqual(['010-0000-2001', '010-0000-2003']);
  });

  test('takes its class from its name or its headings, and hidden sheets and notes are reported', () => {
    const { entries, skippedSheets } = readSheets([
      sheet('안내', '수강료는 매월 1일'),
      sheet('수요반', '이름,연락처\n김민준,010-0000-2001'),
      sheet(
        '주말',
        '토요반 명단\n이름,연락처\n이하윤,010-0000-2002\n일요반\n연락처,이름\n010-0000-2003,박지호',
      ),
      sheet('작년', '이름,연락처\n오다은,010-0000-2004', true),
    ]);
    expect(
      entries.map(({ line, typed }) => [line, typed.name, typed.classes]),
    ).toEqual([
      [2, '김민준', '수요반'],
      [3, '이하윤', '토요반'],
      [6, '박지호', '일요반'],
    ]);
    expect(skippedSheets).toEqual(['안내', '작년']);
  });

  test('leaves unknown or doubled headers to be picked', () => {
    expect(typedIn('이름,이름,연락처\n이지영,김민준,010-0000-2001')).toEqual([
      { phone: '010-0000-2001' },
    ]);
    expect(
      typedIn('꿈나무,문자\n김민준,010-0000-2001', { 0: 'name', 1: 'phone' }),
    ).toEqual([{ name: '김민준', phone: '010-0000-2001' }]);
    expect(
      typedIn('김민준,010-0000-2001\n이하윤,010-0000-2002', { 0: 'name' }),
    ).toHaveLength(2);
  });

  test('marks those with a date of leaving', () => {
    const [left, staying] = typedIn(
      '이름,연락처,퇴원일\n김민준,010-0000-2001,2026-11-30\n이하윤,010-0000-2002,',
    );
    expect(reading('status', left.status)).toBe('not_attending');
    expect(staying.status).toBeUndefined();
  });

  test.each([
    [
      'a remark',
      '이름,비고,연락처\n김민준,정문에서 대기,#\n이하윤,12월 말 퇴원(이사),#',
    ],
    [
      'a note behind the name',
      '이름,입금,연락처\n김민준(A),대기,#\n이하윤(휴원),완료,#',
    ],
    ['a cross', '이름,재원 여부,연락처\n김민준,O,#\n이하윤,X,#'],
    ['a heading', '이름,반,연락처\n김민준,수요반,#\n<대기자>\n이하윤,수요반,#'],
    [
      'a second title',
      '명단 (퇴원생 제외)\n이름,연락처\n김민준,#\n수요반 대기 명단\n이름,연락처\n이하윤,#',
    ],
    [
      "a heading in one class's part",
      '이름,연락처\n수요반\n휴원생\n이하윤,#\n토요반\n김민준,#',
    ],
  ])('holds back only the child whom %s says is away', (_, text) => {
    expect(
      Object.fromEntries(
        typedIn(text.replaceAll('#', '010-0000-2001')).map(
          ({ name, status }) => [
            name.slice(0, 3),
            reading('status', status) === 'not_attending',
          ],
        ),
      ),
    ).toEqual({ 김민준: false, 이하윤: true });
  });

  test('with two lists side by side gives the children of both', () => {
    expect(
      typedIn(`수요반,,,,토요반
        이름,학년,연락처,,이름,학년,연락처
        김민준,4,010-0000-2001,,이하윤,2,010-0000-2002
        ,,,,박지호,3,010-0000-2003`).map(row => row.name + row.classes),
    ).toEqual(['김민준수요반', '이하윤토요반', '박지호토요반']);
  });

  test("tells the child's number from the guardian's by groups such as 학생 정보", () => {
    expect(
      typedIn(`학생 정보,,보호자 정보
        이름,휴대폰,성함,연락처
        김민준,010-0000-9999,이지영,010-0000-2001`),
    ).toEqual([{ name: '김민준', guardian: '이지영', phone: '010-0000-2001' }]);
  });

  test('begins a new part at the heading of a class that does not exist yet', () => {
    expect(
      typedIn(
        '이름,연락처\n수요반\n김민준,010-0000-2001\n일요반\n이하윤,010-0000-2002',
      ).map(row => row.classes),
    ).toEqual(['수요반', '일요반']);
  });

  test.each([
    ['중등부', '실력', '하', 8],
    ['명단', '구분', '고등부', 11],
    ['명단', '학교급', '중', 8],
    ['명단', '실력', '중', 2],
    ['초·중등부', '실력', '하', 2],
    ['한빛중학교 체육관', '실력', '하', 2],
    ['중등부', '학교', '한빛초', 2],
  ])(
    'named %s, with %s %s, reads 2학년 as grade %i',
    (name, header, cell, grade) => {
      const [{ typed }] = readSheets([
        sheet(
          name,
          `이름,연락처,학년,${header}\n김민준,010-0000-2001,2학년,${cell}`,
        ),
      ]).entries;
      expect(readValues(typed, TODAY).values.grade).toBe(grade);
    },
  );

  test.each([
    '보호자1 연락처',
    '주보호자 휴대폰',
    '학부모 비상연락처',
    '母 H.P',
    '3. 보호자 연락처',
  ])("takes %s before a number that may be the child's", header => {
    expect(
      typedIn(`이름,휴대폰,${header}\n김민준,010-0000-9999,010-0000-2001`),
    ).toMatchObject([{ phone: '010-0000-2001' }]);
  });

  test("shows nothing of a resident number's second half in a column of its own", () => {
    const list = sheet(
      'Sheet1',
      '이름,주민번호,,연락처\n김민준,160501,3123456,010-0000-2001',
    );
    expect(JSON.stringify(readSheets([list]))).not.toContain('123456');
  });

  test.each([
    '160501ㅡ3123456',
    '160501−3123456',
    '160501-312345',
    '20160501-3123456',
    '16.05.01-3123456',
    '160501-3123456',
    '1605013123456',
    '160501 3123456',
    '１６０５０１－３１２３４５６',
    '160501-3******',
  ])('keeps only the birth date of %s, in whatever column', number => {
    const read = readSheets([
      sheet(
        'Sheet1',
        `이름,주민번호,학교,연락처,비고\n김민준(${number}),${number},${number},010-0000-2001,${number}`,
      ),
    ]);
    expect(reading('birthDate', read.entries[0].typed.birthDate)).toBe(
      '2016-05-01',
    );
    expect(JSON.stringify(read).normalize('NFKC')).not.toMatch(
      /160501\W?3|123456/,
    );
  });
});
