import { utils, write } from '@e965/xlsx';
import { DAY, MEGABYTE, seoulMonth } from '@hoopbell/domain';
import { describe, expect, test } from 'vitest';
import { CARE_NOTE, signUpThrough, unusedNumber } from '../support/guardians';
import { addSampleBranch, counts, csvOf, outcomes } from '../support/imports';
import { mark, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { rowsIn, sampleSheet, xlsxOf } from '../support/sheets';

const academy = await sharedAcademy();
const SAMPLES = ['children.csv', 'children-cp949.csv', 'children.xlsx'];
const MINJUN = '김민준,2016-05-01,남,4,이지영,010-0000-2001,수요반';

const billed = ({ id }) =>
  academy.sql`select month, sum(amount)::int as amount from invoices
    join enrollments e on e.id = enrollment_id join classes c on c.id = class_id
    where branch_id = ${id} and invoices.status <> 'void' group by month order by month`;

test.each(SAMPLES)(
  '%s gives the 6 families, 7 children and 8 enrollments, and the next sample nothing',
  async name => {
    const desk = await addSampleBranch(academy);
    const [wed, sat] = [desk.wednesday.id, desk.saturday.id];
    const preview = await desk.preview(sampleSheet(name));
    expect(preview.making).toEqual({
      ...counts(6, 7, 8),
      withoutClass: 0,
      monthlyFees: 1_110_000,
    });
    expect(await desk.children()).toEqual([]);

    expect((await desk.commit(preview)).body).toEqual(counts(6, 7, 8));
    expect(
      (await desk.children())
        .map(each =>
          [
            each.name,
            each.birthDate,
            each.gender,
            each.school,
            each.grade,
            each.district,
            each.guardianName,
            each.phone,
            ...each.classIds,
          ].join(' '),
        )
        .sort(),
    ).toEqual([
      `김민준 2016-05-01 M 한빛초 4 강남구 이지영 010-0000-2001 ${wed}`,
      `김서연 2018-09-14 F 한빛초 2 강남구 이지영 010-0000-2001 ${sat}`,
      `박지호 2013-07-07 M 한빛중 7 강남구 박성민 010-0000-2004 ${wed} ${sat}`,
      `오다은 2017-12-25 F 새솔초 3 강남구 강소라 010-0000-2005 ${sat}`,
      `윤건우 2016-03-04 M 새솔초 4 서초구 윤태호 010-0000-2006 ${wed}`,
      `이하윤 2015-11-20 F 한빛초 5 서초구 이도현 010-0000-2003 ${wed}`,
      `이하윤 2018-02-03 F 새솔초 2 강남구 최유진 010-0000-2002 ${wed}`,
    ]);
    expect(await billed(desk.branch)).toEqual([
      { month: '2027-01', amount: 1_110_000 },
    ]);

    const next = await desk.take(
      sampleSheet(SAMPLES.at(SAMPLES.indexOf(name) - 1)),
    );
    expect(new Set(outcomes(next))).toEqual(new Set(['known']));
    expect(next.made).toEqual(counts(0, 0, 0));
  },
);

test('problems name their row and column, are mended in the preview, and the rest can be downloaded', async () => {
  const desk = await addSampleBranch(academy);
  const preview = await desk.preview(sampleSheet('children-problems.csv'));
  expect(outcomes(preview)).toEqual([
    'new',
    'two_dates',
    'bad_phone',
    'unknown_class',
    'required',
  ]);
  expect(preview.rows[1]).toMatchObject({
    line: 3,
    birthDate: null,
    problems: [
      {
        column: 'B (생년월일)',
        message: expect.stringContaining('4 March 2016 or 3 April 2016'),
      },
    ],
  });

  await desk.choose(preview, {
    row: { key: preview.rows[1].key, birthDate: '2016.3.4' },
  });
  const mended = await desk.choose(preview, {
    className: { name: '일요반', classIds: [desk.saturday.id] },
  });
  expect(outcomes(mended)).toEqual([
    'new',
    'new',
    'bad_phone',
    'new',
    'required',
  ]);
  expect(
    (await desk.commit(preview, { shown: preview.digest })).body.code,
  ).toBe('import_changed');
  expect((await desk.commit(preview, { shown: mended.digest })).body).toEqual(
    counts(3, 3, 3),
  );

  const rest = rowsIn(
    (await desk.manager.get(`/imports/${preview.id}/problems`)).body,
  );
  expect(rest.map(row => row.at(-1))).toEqual([
    'Reason',
    expect.stringContaining('mobile number'),
    expect.stringContaining('required'),
  ]);
  rest[1][2] = '010-0000-2013';
  rest[2][0] = '조하린';
  rest[2][3] = '일요반';
  // What 일요반 stands for is remembered.
  expect((await desk.take(xlsxOf({ rest }))).made).toEqual(counts(2, 2, 2));
});

test('twins and namesakes stay apart, and rules, clashes and seats hold row by row', async () => {
  const desk = await addSampleBranch(academy, { capacity: 4 });
  await academy.addClass(desk.branch, {
    title: '남자팀',
    weekday: 6,
    type: 'team',
    gender: 'M',
    district: '강남구',
  });
  await academy.addClass(desk.branch, {
    title: '저학년',
    weekday: 6,
    gradeMax: 3,
  });
  const preview = await desk.preview(
    csvOf(
      MINJUN,
      MINJUN,
      '김민재,2016-05-01,남,4,이지영,010-0000-2001,수요반',
      '김민준,2016-05-01,남,4,박수진,010-0000-2002,수요반',
      '김민준,2018-01-05,남,2,이지영,010-0000-2001,수요반',
      '김민준,,남,4,이지영,010-0000-2001,토요반',
      '김민재,,남,5,이지영,010-0000-2001,토요반',
      '이하윤,,여,2,,010-0000-2003,"토요반, 수요반"',
      '박지호,,,4,,010-0000-2004,남자팀',
      '오다은,,여,4,,010-0000-2005,저학년',
      '윤건우,,남,2,,010-0000-2006,"토요반, 저학년"',
      '윤건희,,여,1,,,',
      '한예준,2016-08-08,남,,,010-0000-2007,',
    ),
  );
  expect(outcomes(preview)).toEqual([
    'new',
    'known',
    'new',
    'new',
    'new',
    'which_namesake',
    'rows_disagree',
    'class_full',
    'gender_needed',
    'wrong_grade',
    'time_clash',
    'required',
    'required',
  ]);
  expect(preview.shortOfSeats).toMatchObject([{ title: '수요반', lacking: 1 }]);
  expect(
    (
      await desk.choose(preview, {
        gradeFromBirth: true,
        numberFromAbove: true,
      })
    ).rows.slice(-2),
  ).toMatchObject([{ phone: '010-0000-2006' }, { result: 'new', grade: 4 }]);
  expect((await desk.commit(preview)).body).toEqual(counts(4, 6, 4));
});

test('a commit takes nothing once a seat has gone, and two at once make the children once', async () => {
  const desk = await addSampleBranch(academy, { capacity: 1 });
  const file = csvOf(MINJUN, '오다은,,여,3,,010-0000-2005,토요반');
  const preview = await desk.preview(file);
  await academy.addEnrollment(
    await academy.addChild(await academy.addParent(desk.branch)),
    desk.wednesday,
  );
  expect((await desk.commit(preview)).body.code).toBe('import_changed');
  expect(await desk.children()).toHaveLength(1);

  const previews = [await desk.choose(preview, {}), await desk.preview(file)];
  const key = { 'idempotency-key': 'once' };
  const answers = await Promise.all(
    previews.map(each => desk.commit(each, {}, key)),
  );
  expect(answers.map(({ body }) => body.children).sort()).toEqual([0, 1]);
  expect((await desk.commit(preview, {}, key)).body).toEqual(answers[0].body);
  expect((await desk.commit(preview)).body.code).toBe('import_committed');
});

test('children billed from next month are on rosters today, and this month is never billed', async () => {
  const desk = await addSampleBranch(academy, { weekday: 4 });
  await desk.take(csvOf(MINJUN, '오다은,,여,3,,010-0000-2005,수요반'), '');
  const session = await academy.sessionOf(desk.wednesday, '2027-01-21');
  const [minjun] = await desk.children();
  expect(
    (await save(desk.manager, session, [mark(minjun, 'present')])).status,
  ).toBe(200);

  const [{ id }] =
    await academy.sql`select id from enrollments where child_id = ${minjun.id}`;
  await desk.manager.post(`/enrollments/${id}/cancel`, {});
  expect(outcomes(await desk.preview(csvOf(MINJUN)))).toEqual(['left_class']);
  await academy.setClock('2027-02-01T09:00:00+09:00');
  await academy.runJobs();
  expect(await billed(desk.branch)).toEqual([
    { month: '2027-02', amount: 150_000 },
  ]);
});

test.each(['her end month', "her class's retirement"])(
  'a child billed from next month can stay to the end of this one, by %s',
  async how => {
    const desk = await addSampleBranch(academy);
    await desk.take(csvOf(MINJUN), '');
    const seat = async () =>
      (
        await academy.sql`select id, status, last_day from enrollments where class_id = ${desk.wednesday.id}`
      )[0];
    await (how === 'her end month'
      ? desk.manager.put(`/enrollments/${(await seat()).id}/end-month`, {
          endMonth: '2027-01',
        })
      : desk.manager.post(`/classes/${desk.wednesday.id}/retire`, {
          lastMonth: '2027-01',
        }));
    expect(await seat()).toMatchObject({
      status: 'active',
      lastDay: '2027-01-31',
    });

    await academy.setClock('2027-02-01T09:00:00+09:00');
    await academy.runJobs();
    expect((await seat()).status).toBe('ended');
    expect(await billed(desk.branch)).toEqual([]);
  },
);

test('a name merged over a row for each parent is one child', async () => {
  const sheet = utils.aoa_to_sheet([
    ['이름', '학년', '반', '보호자', '연락처'],
    ['김민준', '초4', '수요반', '이지영', '010-0000-2001'],
    [null, null, null, '김동욱', '010-0000-2002'],
  ]);
  sheet['!merges'] = ['A2:A3', 'B2:B3', 'C2:C3'].map(utils.decode_range);
  const desk = await addSampleBranch(academy);
  await desk.take(write(utils.book_new(sheet), { type: 'buffer' }));
  expect(await desk.children()).toMatchObject([
    { guardianName: '이지영', phone: '010-0000-2001' },
  ]);
});

test('a changed number or birth date is asked about, not made a second child', async () => {
  const desk = await addSampleBranch(academy);
  await desk.take(
    csvOf(MINJUN, '오다은,2017-12-25,여,3,,010-0000-2005,토요반'),
  );
  const preview = await desk.preview(
    csvOf(
      MINJUN.replace('2001', '2099'),
      '오다은,2017-12-26,여,3,,010-0000-2005,토요반',
    ),
  );
  expect(outcomes(preview)).toEqual(['other_number', 'other_birth_date']);
  await desk.choose(preview, { row: { key: '0-2', asNew: true } });
  expect(
    outcomes(
      await desk.choose(preview, { row: { key: '0-3', birthDate: '' } }),
    ),
  ).toEqual(['new', 'known']);
});

test('of a file only the columns read are kept, for a day, and never a resident number', async () => {
  const desk = await addSampleBranch(academy);
  const file = Buffer.from(
    '꿈나무,주민번호,학년,연락처,비고\n김민준,160501-3765432,4,010-0000-2001,땅콩 알레르기',
  );
  const first = await desk.preview(file);
  expect(first.columns.map(column => column.field)).toEqual([
    null,
    'birthDate',
    'grade',
    'phone',
    null,
  ]);
  const { id, rows } = await desk.preview(file, 'columns=0:name');
  expect(rows).toMatchObject([
    { result: 'new', name: '김민준', birthDate: '2016-05-01' },
  ]);

  const stored = async () =>
    JSON.stringify(
      await academy.sql`select * from imports where branch_id = ${desk.branch.id}`,
    );
  expect(await stored()).not.toMatch(/3765432|땅콩/);
  await academy.advance(DAY + 1);
  await academy.runJobs();
  expect(await stored()).not.toMatch(/김민준|010-/);
  await desk.manager.signIn();
  expect((await desk.commit({ id })).body.code).toBe('import_expired');
});

test('the template, filled in, imports', async () => {
  const { manager, branch, take } = await addSampleBranch(academy);
  const { body } = await manager.get(
    `/branches/${branch.id}/imports/template`,
    undefined,
    { 'accept-language': 'ko' },
  );
  const filled = {
    '원생 명단': [...rowsIn(body), ['김민준', '초4', 1000002001, '수요반']],
    '작성 방법': rowsIn(body, 1),
  };
  const { rows, made } = await take(xlsxOf(filled));
  expect([rows.length, made]).toEqual([1, counts(1, 1, 1)]);
});

test.each([
  ['file_too_large', 413, Buffer.alloc(5 * MEGABYTE + 1, 'a')],
  ['too_many_rows', 413, csvOf(...Array(10_001).fill(MINJUN))],
  [
    'not_a_spreadsheet',
    422,
    Buffer.from('%PDF-1.7\n%\xe2\xe3\xcf\xd3\n', 'latin1'),
  ],
  ['no_children_in_file', 422, Buffer.from('{"name": "김민준"}')],
  ['empty_file', 422, Buffer.alloc(0)],
])('a file is refused as %s', async (code, status, file) => {
  expect(await (await addSampleBranch(academy)).upload(file)).toMatchObject({
    status,
    body: { code },
  });
});

describe('undoing', () => {
  const undo = (desk, { id }) => desk.manager.post(`/imports/${id}/undo`);

  test('removes all that the import made, and nothing else', async () => {
    const desk = await addSampleBranch(academy);
    await desk.enter({
      phone: '010-0000-2001',
      children: [{ name: '김민준', grade: 4 }],
    });
    const first = await desk.take(sampleSheet('children.csv'));
    expect(first.made).toEqual(counts(5, 6, 8));
    await desk.manager.post(`/branches/${desk.branch.id}/family-invitations`);

    expect((await undo(desk, first)).status).toBe(204);
    expect(await desk.children()).toMatchObject([
      { name: '김민준', classIds: [] },
    ]);
    expect(await billed(desk.branch)).toEqual([]);
    expect((await desk.take(sampleSheet('children.csv'))).made).toEqual(
      first.made,
    );
    expect(
      (
        await desk.manager.get(`/branches/${desk.branch.id}/imports`)
      ).body.items.map(each => each.undone),
    ).toEqual([false, true]);
  });

  test.each([
    [
      'import_has_marks',
      async (desk, child) =>
        save(
          desk.manager,
          await academy.sessionOf(desk.wednesday, '2027-01-21'),
          [mark(child, 'present')],
        ),
    ],
    [
      'import_has_money',
      async ({ manager, branch }, child) => {
        const { owed } = (
          await manager.get(`/branches/${branch.id}/families/${child.familyId}`)
        ).body;
        await manager.post(`/invoices/${owed[0].id}/manual-payment`, {
          method: 'cash',
        });
      },
    ],
    [
      'import_has_guardians',
      async (desk, child) =>
        signUpThrough(
          academy,
          await desk.inviteFamily(child.familyId, child.phone),
        ),
    ],
    [
      'import_built_on',
      (desk, { phone }) =>
        desk.enter({ phone, children: [{ name: '김서연', grade: 2 }] }),
    ],
    [
      'import_built_on',
      (desk, child) =>
        desk.manager.put(`/children/${child.id}/care-note`, CARE_NOTE),
    ],
  ])('is refused as %s', async (code, build) => {
    const desk = await addSampleBranch(academy, { weekday: 4 });
    const taken = await desk.take(
      csvOf(`김민준,,,4,,${unusedNumber()},수요반`),
    );
    await build(desk, (await desk.children())[0]);
    expect((await undo(desk, taken)).body).toMatchObject({
      code,
      message: expect.stringMatching(/김민준|김서연/),
    });
  });
});

test('a fee that was corrected before an import is the fee of its first month', async () => {
  const desk = await addSampleBranch(academy, { monthlyFee: 15_000 });
  const { id } = desk.wednesday;
  await desk.manager.put(`/classes/${id}`, {
    ...desk.wednesday,
    monthlyFee: 150_000,
  });
  await academy.sql`update past_fees set ended_at = ended_at - interval '1 minute' where class_id = ${id}`;
  const month = seoulMonth(academy.context.clock.now());
  await desk.take(csvOf(MINJUN), `billFrom=${month}`);
  expect(await billed(desk.branch)).toEqual([{ month, amount: 150_000 }]);
});

test('the list of imports gives the first month that was chosen at the commit', async () => {
  const desk = await addSampleBranch(academy);
  const billFrom = seoulMonth(academy.context.clock.now());
  await desk.commit(await desk.preview(csvOf(MINJUN), ''), { billFrom });
  expect(
    (await desk.manager.get(`/branches/${desk.branch.id}/imports`)).body.items,
  ).toMatchObject([{ billFrom }]);
});

test('namesakes in a class are told apart wherever a manager picks one', async () => {
  const desk = await addSampleBranch(academy);
  await desk.take(
    sampleSheet('children.csv'),
    `billFrom=${seoulMonth(academy.context.clock.now())}`,
  );
  const hints = async path =>
    (await desk.manager.get(`/branches/${desk.branch.id}/${path}`)).body.items
      .flatMap(each => each.namesakeHint ?? [])
      .sort();
  expect(await hints('invoices?q=')).toEqual(['이도현', '최유진']);
  expect(await hints('rides?weekday=3')).toEqual(['이도현', '최유진']);
});

test('the search can take in every branch that the caller manages, and no other', async () => {
  const [here, managed, coached] = [
    await addSampleBranch(academy),
    await addSampleBranch(academy),
    await addSampleBranch(academy),
  ];
  for (const desk of [here, managed, coached])
    await desk.take(
      csvOf(MINJUN),
      `billFrom=${seoulMonth(academy.context.clock.now())}`,
    );
  await academy.sql`insert into staff (parent_id, branch_id, duty)
    values (${here.manager.id}, ${managed.branch.id}, 'manager'), (${here.manager.id}, ${coached.branch.id}, 'coach')`;
  const foundAt = async query =>
    (
      await here.manager.get(
        `/branches/${here.branch.id}/children/search?q=2001${query}`,
      )
    ).body.items.map(child => child.branchId);
  expect(await foundAt('')).toEqual([here.branch.id]);
  expect(await foundAt('&allBranches=true')).toEqual([
    here.branch.id,
    managed.branch.id,
  ]);
});
