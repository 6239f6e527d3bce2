import { type CellObject, utils, write } from '@e965/xlsx';
import type { SheetToWrite } from './jobs';

type Value = SheetToWrite['rows'][number][number];

/** The Text format keeps a cell text even after someone edits it. */
function cellOf(value: Value): CellObject | undefined {
  if (typeof value === 'number')
    return {
      t: 'n',
      v: value,
      z: Number.isInteger(value) ? '#,##0' : 'General',
    };
  return value ? { t: 's', v: value, z: '@' } : undefined;
}

const WIDTH = { least: 8, most: 60 };

/** A Hangul syllable is as wide as two digits. */
const widthOf = (value: Value) =>
  String(value ?? '').replace(/\P{ASCII}/gu, '00').length + 3;

function columnsOf({ rows }: SheetToWrite) {
  const widths: number[] = [];
  // A title alone in its row runs on over its empty neighbours.
  for (const row of rows.filter(each => each.length > 1))
    for (const [at, value] of row.entries())
      widths[at] = Math.max(widths[at] ?? WIDTH.least, widthOf(value));
  return widths.map(width => ({ wch: Math.min(width, WIDTH.most) }));
}

/** Excel's rules, with room left for the number that tells two of one name apart. */
const sheetName = (name: string) =>
  name
    .replace(/[\\/?*[\]:']/g, ' ')
    .slice(0, 28)
    .trim()
    .replace(/^(history)?$/i, '$1_');

export function workbookOf(sheets: SheetToWrite[]): string {
  const book = utils.book_new();
  for (const sheet of sheets) {
    const cells = sheet.rows.map(row => row.map(cellOf));
    utils.book_append_sheet(
      book,
      {
        ...utils.aoa_to_sheet(cells, { dense: true }),
        '!cols': columnsOf(sheet),
      },
      sheetName(sheet.name),
      true,
    );
  }
  return write(book, { type: 'base64', bookSST: true, compression: true });
}
