import type { Sheet } from '../core/files';
import { NOT_ATTENDING, setsAside } from './attending';
import { cellReader, keepable } from './cells';
import { type ClassReader, classReader, type NamedClass } from './classNames';
import { type ColumnPicks, columnsOf, type Layout } from './columns';
import { type ImportField, lettersOf, type Typed } from './fields';
import { gradeWithLevel } from './grades';
import { filledIn, holdsMobile, type Table, tablesIn } from './tables';

/** All that is kept of a row. */
export interface Entry {
  /** Its place among the file's `origins`. */
  table: number;
  line: number;
  typed: Typed;
}

/** Where a table's values stood, for naming a problem's sheet and column. */
export interface Origin {
  sheet: string | null;
  columns: Partial<Record<ImportField, string>>;
}

export const keyOfEntry = ({ table, line }: Entry) => `${table}-${line}`;

const LONGEST_TITLE = 100;

const TOTAL =
  /^((총|합|소)계|계|총원|총인원|총\d+명?|(grand|sub)?totals?|sum)(\d+명?)?$/;
const UNNAMED_SHEET = /^(sheet|시트|table)\d*$/;
const LIKE_A_CLASS = /(반|팀|부|클래스|요일|class|team)($|[^\p{L}])|\d[:시]/iu;

/** The class of a table that has no column for it: one that its title or its sheet names, or else that name for the manager to map. */
function classOfTable(
  { sheet, titles }: Table,
  sharesSheet: boolean,
  classes: ClassReader,
) {
  const known = [...titles]
    .reverse()
    .concat(sheet)
    .map(title => classes.mentionedIn(title.slice(0, LONGEST_TITLE)))
    .find(Boolean);
  if (known) return known;
  if (sharesSheet && titles.length > 0) return titles.at(-1);
  return UNNAMED_SHEET.test(lettersOf(sheet)) ? undefined : sheet;
}

function* rowsOf(
  table: Table,
  layout: Layout,
  sharesSheet: boolean,
  classes: ClassReader,
) {
  const hasClassColumn = layout.some(({ field }) => field === 'classes');
  let heading = hasClassColumn
    ? classes.mentionedIn(table.sheet)
    : classOfTable(table, sharesSheet, classes);
  const titles = [...table.titles.slice(-1), table.sheet].map(title =>
    title.slice(0, LONGEST_TITLE),
  );
  const classIn = (title: string) =>
    classes.mentionedIn(title.slice(0, LONGEST_TITLE));
  const besideClass = (title: string) =>
    title.replace(classIn(title) ?? '', '');
  const asideIn = (title: string) => setsAside(besideClass(title));
  const tableAside = NOT_ATTENDING.test(besideClass(table.sheet))
    ? table.sheet
    : table.titles.find(asideIn);
  /** A heading such as 대기자, until the next class's part begins. */
  let aside: { text: string; from: number } | undefined;

  const typedIn = cellReader(layout, table.headers);
  const rows: Omit<Entry, 'table'>[] = [];
  for (const row of table.rows) {
    yield;
    const texts = filledIn(row);
    const [first = ''] = texts;
    const typed = typedIn(row, rows.at(-1)?.typed);
    if (!texts.some(holdsMobile) && TOTAL.test(lettersOf(first))) continue;
    if (texts.length === 1 && /\p{L}/u.test(first) && !typed.phone) {
      if (asideIn(first)) {
        aside = { text: first, from: rows.length };
        continue;
      }
      // A lone text between the rows begins the next class's part of the list.
      const next =
        classIn(first) ??
        (typed.name && !LIKE_A_CLASS.test(first) ? undefined : first);
      if (next && aside?.from !== rows.length) aside = undefined;
      if (next && !hasClassColumn) {
        heading = next;
        continue;
      }
    }
    if (!Object.values(typed).some(text => text && lettersOf(text))) continue;
    if (heading) typed.classes ??= keepable(heading);
    const status = tableAside ?? aside?.text;
    if (status) typed.status = keepable(status);
    typed.grade &&= gradeWithLevel(typed, row.cells, table.headers, [
      typed.classes ?? '',
      ...titles,
    ]);
    rows.push({ line: row.line, typed });
  }
  return rows;
}

/** Reads the children's rows out of a file's sheets. Columns that are not read leave nothing in them. It yields wherever its caller may pause. */
export function* entriesIn(
  sheets: Sheet[],
  classes: NamedClass[],
  picks: ColumnPicks = {},
) {
  const reader = classReader(classes);
  const tables = sheets.filter(sheet => !sheet.hidden).flatMap(tablesIn);
  const { columns, layouts } = columnsOf(tables, picks);
  const sheetsRead = new Set(tables.map(table => table.sheet));
  const origins: Origin[] = [];
  const entries: Entry[] = [];
  for (const [at, table] of tables.entries()) {
    const layout = layouts[at] ?? [];
    origins.push({
      sheet: sheetsRead.size > 1 ? keepable(table.sheet) : null,
      columns: Object.fromEntries(
        [...layout].reverse().map(({ field, name }) => [field, name]),
      ),
    });
    const sharesSheet = [tables[at - 1], tables[at + 1]].some(
      other => other?.sheet === table.sheet,
    );
    for (const row of yield* rowsOf(table, layout, sharesSheet, reader))
      entries.push({ table: at, ...row });
  }
  const skippedSheets = sheets
    .filter(sheet => !sheetsRead.has(sheet.name))
    .map(sheet => keepable(sheet.name));
  return { entries, origins, columns, skippedSheets };
}
