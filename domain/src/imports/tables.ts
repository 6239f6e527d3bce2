import type { Sheet, SheetRow } from '../core/files';
import { tidy } from '../core/text';
import { recognise } from './fields';

// Finds the lists in a sheet, among its titles, notes and totals.

export interface Table {
  sheet: string;
  /** The lone texts just above it, which may name its class. */
  titles: string[];
  /** Each column's header, or ''. */
  headers: string[];
  rows: SheetRow[];
}

export const holdsMobile = (cell: string) =>
  /1[016-9]\D{0,3}\d{3,4}\D{0,3}\d{4}/.test(cell);
const hasMobile = (row: SheetRow) => row.cells.some(holdsMobile);
export const filledIn = (row: SheetRow) => row.cells.filter(Boolean);

/** Below the first header, a child's row that happens to say 학생 and 어머니 must not pass for another. */
function isHeader(row: SheetRow, first: boolean) {
  if (hasMobile(row)) return false;
  const texts = [...new Set(filledIn(row))].filter(text => !/^\d/.test(text));
  const known = texts.filter(recognise).length;
  return known >= 2 && (first || known >= 3 || known * 2 > texts.length);
}

/** Headers under a row of groups: 보호자 over 성명 and 연락처. */
function headersOf(row: SheetRow, above: SheetRow | undefined) {
  const isGroups =
    above?.line === row.line - 1 &&
    !hasMobile(above) &&
    above.cells.slice(1).some(Boolean);
  const groups = isGroups ? above.cells : [];
  let group = '';
  return Array.from(
    { length: Math.max(row.cells.length, groups.length) },
    (_, at) => {
      const own = row.cells[at];
      group =
        groups[at]?.replace(/\s*(정보|인적\s*사항|info\w*|details)$/i, '') ||
        group;
      if (!own) return tidy(groups[at] ?? '');
      const grouped = `${group} ${own}`;
      const adds =
        own !== group && recognise(grouped)?.rank !== recognise(own)?.rank;
      return tidy(adds && recognise(grouped) ? grouped : own);
    },
  );
}

/** Takes the titles off the end of the rows that come before a header. */
function takeTitles(rows: SheetRow[]) {
  let first = rows.length;
  while (first > 0 && filledIn(rows[first - 1] as SheetRow).length === 1)
    first--;
  return rows.splice(first).flatMap(filledIn);
}

/** A list none of whose headers we know is told by its mobile numbers. */
function unnamedTable(
  sheet: string,
  rows: SheetRow[],
  fewest: number,
): Table[] {
  const withMobile = rows.filter(hasMobile);
  const [sample] = withMobile;
  const wide = rows.filter(row => filledIn(row).length > 1);
  if (!sample || withMobile.length < Math.max(fewest, wide.length / 2))
    return [];
  const top =
    wide.find(row => filledIn(row).length * 3 >= filledIn(sample).length * 2) ??
    sample;
  const headers = hasMobile(top) ? [] : top.cells.map(tidy);
  return [
    {
      sheet,
      titles: [],
      headers,
      rows: rows.slice(rows.indexOf(top) + (hasMobile(top) ? 0 : 1)),
    },
  ];
}

/** Each header begins a table, so a sheet may hold one for each class. */
function tablesDown(sheet: string, rows: SheetRow[]): Table[] {
  const before: SheetRow[] = [];
  const tables: Table[] = [];
  rows.forEach((row, at) => {
    const current = tables.at(-1)?.rows ?? before;
    const [above, below] = [rows[at - 1], rows[at + 1]];
    if (!isHeader(row, tables.length === 0)) current.push(row);
    else if (below?.line !== row.line + 1 || !isHeader(below, false))
      tables.push({
        sheet,
        titles: takeTitles(current),
        headers: headersOf(row, above),
        rows: [],
      });
  });
  return [...unnamedTable(sheet, before, tables.length > 0 ? 2 : 1), ...tables];
}

/** The first column of each list, where a header row names a child and a grade several times across. */
function startsAcross(rows: SheetRow[]) {
  const headers = rows.find(row => isHeader(row, true))?.cells ?? [];
  const first = headers.find(Boolean);
  const starts = headers.flatMap((header, at) => (header === first ? at : []));
  const isList = (start: number, at: number) => {
    const fields = headers
      .slice(start, starts[at + 1])
      .map(header => recognise(header)?.field);
    return fields.includes('name') && fields.includes('grade');
  };
  return starts.length > 1 && starts.every(isList) ? starts : [];
}

/** A sheet's lists, which may stand below or beside each other. */
export function tablesIn({ name, rows }: Sheet): Table[] {
  const starts = startsAcross(rows);
  if (starts.length === 0) return tablesDown(name, rows);
  return starts.flatMap((start, at) =>
    tablesDown(
      name,
      rows
        // Blanked, not cut, so that a problem names the sheet's own column.
        .map(row => ({
          ...row,
          cells: row.cells.slice(0, starts[at + 1]).fill('', 0, start),
        }))
        .filter(row => row.cells.some(Boolean)),
    ),
  );
}
