import { read, utils, write } from '@e965/xlsx';
import { sheetsOf } from '@hoopbell/backend/files/sheets/cells';
import { openWorkbook } from '@hoopbell/backend/files/sheets/open';
import {
  readSpreadsheet,
  writeSpreadsheet,
} from '@hoopbell/backend/files/spreadsheets';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { sheetProgram } from '../../dev/server/sheetProgram';
import { sampleSheet, xlsxOf } from '../support/sheets';

const LIMITS = { unpackedBytes: 1_000_000, rows: 20, columns: 100 };

const open = async (bytes, password?) =>
  sheetsOf(await openWorkbook(Buffer.from(bytes), password, LIMITS), LIMITS);
const cellsIn = async (bytes, password?) =>
  (await open(bytes, password)).flatMap(sheet =>
    sheet.rows.map(row => row.cells),
  );

test.each([
  ['children.csv'],
  ['children-cp949.csv'],
  ['children.xlsx'],
  ['statement-a.xls'],
  ['statement-b-cp949.csv'],
  ['statement-c-html.xls'],
  ['statement-d-locked.xlsx', '000101'],
])('%s gives its Korean text', async (name, password = undefined) => {
  expect((await cellsIn(sampleSheet(name), password)).flat()).toContain(
    '이지영',
  );
});

test('a CSV keeps its values as written, and its rows their numbers', async () => {
  const text = '이름;b\n\n="0101";03/04/2016\n';
  for (const bytes of [text, `\ufeff${text}`].map(each => Buffer.from(each)))
    expect((await open(bytes))[0].rows).toEqual([
      { line: 1, cells: ['이름', 'b'] },
      { line: 3, cells: ['0101', '03/04/2016'] },
    ]);
  expect(await cellsIn(Buffer.from('\ufeff이름\t010', 'utf16le'))).toEqual([
    ['이름', '010'],
  ]);
  expect(await cellsIn('Amy, "Lions, Owls", 4')).toEqual([
    ['Amy', 'Lions, Owls', '4'],
  ]);
});

test("a workbook's dates, numbers and merged cells become plain text", async () => {
  const number = (v, z) => ({ t: 'n', v, z });
  const sheet = utils.aoa_to_sheet([
    [
      'Mina',
      number(42491, 'm/d/yy'),
      number(46389.5, 'yyyy-mm-dd h:mm'),
      number(160501, 'm/d/yy'),
    ],
    [undefined, number(270000, '#,##0'), number(90501, '000000')],
  ]);
  sheet['!merges'] = [utils.decode_range('A1:A2')];

  expect(
    await cellsIn(write(utils.book_new(sheet), { type: 'buffer' })),
  ).toEqual([
    ['Mina', '2016-05-01', '2027-01-02 12:00:00', '160501'],
    ['Mina', '270000', '090501'],
  ]);
});

test.each([
  ['file_locked', sampleSheet('statement-d-locked.xlsx')],
  ['wrong_file_password', sampleSheet('statement-d-locked.xlsx'), '1234'],
  ['too_many_rows', xlsxOf({ a: Array(21).fill(['x']) })],
  ['too_many_rows', 'x\n'.repeat(500)],
  ['file_too_dense', zipSync({ 'sheet.xml': new Uint8Array(1_000_001) })],
  ['unclosed_quote', 'name,note\nAmy,"tall\nBen,\n'],
  ['empty_file', ',,\n,,\n'],
  ['not_a_spreadsheet', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
])('a file is refused as %s', async (code, bytes, password = undefined) => {
  await expect(open(bytes, password)).rejects.toMatchObject({ code });
});

test('what is written stays text, and reads back the same through the sheet process', async () => {
  const ports = { clock: { now: () => new Date() }, sheetProgram };
  const texts = ['=1+1', '01000002001', '@SUM(A1)', '<b>&', '2016-05-01'];
  const { base64 } = await writeSpreadsheet(ports, 'list', [
    { name: '수/토: [A]', rows: [[...texts, 150000]] },
  ]);

  const [sheet] = Object.values(read(base64).Sheets);
  expect([sheet.A1.t, sheet.A1.f, sheet.F1.t]).toEqual(['s', undefined, 'n']);
  expect(await readSpreadsheet(ports, { file: base64 })).toMatchObject([
    { rows: [{ line: 1, cells: [...texts, '150000'] }] },
  ]);
  await expect(
    readSpreadsheet(ports, { file: base64.slice(0, 2000) }),
  ).rejects.toMatchObject({ code: 'not_a_spreadsheet' });
});
