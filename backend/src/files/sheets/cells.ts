import {
  type CellObject,
  SSF,
  utils,
  type WorkBook,
  type WorkSheet,
} from '@e965/xlsx';
import { type ReadLimits, Refusal, type Sheet, type SheetRow } from './jobs';

const padded = (parts: number[]) =>
  parts.map(part => String(part).padStart(2, '0'));

const SECONDS_A_DAY = 86_400;

function dateText(serial: number, date1904: boolean) {
  const at = SSF.parse_date_code(
    Math.round(serial * SECONDS_A_DAY) / SECONDS_A_DAY,
    { date1904 },
  );
  // 160501 typed into a column of dates is still that number, not a day in 2339.
  if (!at || at.y > 2099) return String(serial);
  const day = padded([at.y, at.m, at.d]).join('-');
  const time = padded([at.H, at.M, at.S]).join(':');
  if (serial < 1) return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function textOf(cell: CellObject | undefined, date1904: boolean) {
  if (cell?.v === undefined) return '';
  if (cell.t === 'e') return utils.format_cell(cell);
  if (typeof cell.v === 'number') {
    const format = String(cell.z ?? '');
    if (SSF.is_date(format)) return dateText(cell.v, date1904);
    // Such a format is how a spreadsheet shows a number's leading zeros.
    if (/^00[0\\-]*$/.test(format)) return String(SSF.format(format, cell.v));
  }
  return (
    String(cell.v)
      // PostgreSQL stores neither of these.
      .replace(/\0|\p{Cs}/gu, '')
      .trim()
      // ="010…" is how a CSV asks a spreadsheet to keep a zero.
      .replace(/^="(.*)"$/, '$1')
  );
}

function rowsOf(sheet: WorkSheet, date1904: boolean, { columns }: ReadLimits) {
  const data: CellObject[][] = sheet['!data'] ?? [];
  const texts: (string[] | undefined)[] = [];
  data.forEach((row, index) => {
    const cells = Array.from(row.slice(0, columns), cell =>
      textOf(cell, date1904),
    );
    if (cells.some(Boolean)) texts[index] = cells;
  });
  const merged: number[][] = [];
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    const text = texts[first.r]?.[first.c];
    if (!text) continue;
    texts.slice(first.r + 1, last.r + 1).forEach((cells = [], below) => {
      cells[first.c] = text;
      (merged[first.r + 1 + below] ??= []).push(first.c);
    });
  }
  return texts.flatMap<SheetRow>((cells = [], index) => ({
    line: index + 1,
    cells: Array.from(cells, cell => cell ?? ''),
    merged: merged[index],
  }));
}

/** In a CSV, a quotation mark that is never closed draws every later row into its cell. */
function assertQuotesClosed(last: SheetRow | undefined) {
  const cell = last?.cells.at(-1) ?? '';
  if (/^".*[\r\n]/.test(cell) && cell.split('"').length % 2 === 0)
    throw new Refusal('unclosed_quote', last?.line);
}

/** A workbook's sheets as text, without those that hold nothing. */
export function sheetsOf(book: WorkBook, limits: ReadLimits): Sheet[] {
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const sheets = book.SheetNames.map((name, index) => {
    const sheet = book.Sheets[name];
    // The library passes over a sheet that it cannot parse.
    if (!sheet) throw new Refusal('not_a_spreadsheet');
    return {
      name,
      hidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
      rows: rowsOf(sheet, date1904, limits),
    };
  }).filter(sheet => sheet.rows.length > 0);

  const rows = sheets.flatMap(sheet => sheet.rows);
  if (rows.length === 0) throw new Refusal('empty_file');
  if (rows.length > limits.rows) throw new Refusal('too_many_rows');
  // A workbook stores a repeated text once, so a small one can still spell out to gigabytes.
  let length = 0;
  for (const { cells } of rows) for (const cell of cells) length += cell.length;
  if (length > limits.unpackedBytes) throw new Refusal('file_too_dense');
  if (!book.Workbook) assertQuotesClosed(rows.at(-1));
  return sheets;
}
