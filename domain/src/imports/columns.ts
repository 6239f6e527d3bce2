import {
  IMPORT_FIELDS,
  type ImportField,
  lettersOf,
  recognise,
} from './fields';
import { withoutResidentNumbers } from './residentNumbers';
import type { ImportColumn } from './schemas';
import { holdsMobile, type Table } from './tables';

/** The manager's own picks, by a column's place in the file's list of columns. */
export type ColumnPicks = Record<number, ImportField | null>;

/** A mother's and a father's columns, or 반1 and 반2, are read together. */
const SEVERAL_COLUMNS: ImportField[] = [
  'phone',
  'guardian',
  'classes',
  'status',
];

const SAMPLES = 3;
const LONGEST_SHOWN = 40;

const letterOf = (at: number): string =>
  (at >= 26 ? letterOf(Math.floor(at / 26) - 1) : '') +
  String.fromCharCode(65 + (at % 26));

const shown = (text: string) =>
  [...withoutResidentNumbers(text, !holdsMobile(text))]
    .slice(0, LONGEST_SHOWN)
    .join('');

const valuesAt = ({ rows }: Table, at: number) =>
  rows.flatMap(row => row.cells[at] || []);

/** Two columns that could equally be one field are both left for the manager to pick from. */
function recogniseColumns(table: Table) {
  const meanings = table.headers.map((header, at) => {
    const meaning = recognise(header);
    // A column headed only 어머니 holds her name in one academy, and her number in another.
    const values =
      meaning?.field === 'guardian'
        ? valuesAt(table, at).filter(lettersOf)
        : [];
    const holdsNumbers = values.filter(holdsMobile).length * 2 > values.length;
    return {
      at,
      header,
      field: holdsNumbers ? 'phone' : meaning?.field,
      rank: holdsNumbers ? 3 : (meaning?.rank ?? 0),
    };
  });
  const fields: ImportField[] = [];
  for (const field of IMPORT_FIELDS) {
    const fitting = meanings.filter(each => each.field === field);
    const best = fitting.filter(each =>
      fitting.every(other => other.rank <= each.rank),
    );
    const distinct =
      new Set(best.map(each => each.header)).size === best.length;
    if (best.length === 1 || (distinct && SEVERAL_COLUMNS.includes(field)))
      for (const { at } of best) fields[at] = field;
  }
  return fields;
}

/**
 * The file's columns, and which of them each table has where. Tables share a column
 * that has the same header, so that one pick serves every class's sheet.
 */
export function columnsOf(tables: Table[], picks: ColumnPicks) {
  const columns = new Map<string, ImportColumn>();
  const layouts = tables.map(table => {
    const recognised = recogniseColumns(table);
    const width = Math.max(
      table.headers.length,
      ...table.rows.map(row => row.cells.length),
    );
    return Array.from({ length: width }, (_, at) => {
      const header = table.headers[at] ?? '';
      const samples = valuesAt(table, at).slice(0, SAMPLES).map(shown);
      if (!header && samples.length === 0) return [];
      const letter = letterOf(at);
      const alone =
        header &&
        table.headers.indexOf(header) === table.headers.lastIndexOf(header);
      const key = [
        lettersOf(header),
        recognised[at],
        alone ? '' : letter,
      ].join();
      const picked = picks[columns.size];
      const column = columns.get(key) ?? {
        letter,
        header: shown(header),
        samples,
        field: picked === undefined ? (recognised[at] ?? null) : picked,
      };
      if (column.samples.length === 0) column.samples = samples;
      columns.set(key, column);
      const { field } = column;
      return field
        ? [
            {
              at,
              field,
              name: header ? `${letter} (${column.header})` : letter,
            },
          ]
        : [];
    }).flat();
  });
  return { columns: [...columns.values()], layouts };
}

export type Layout = ReturnType<typeof columnsOf>['layouts'][number];
