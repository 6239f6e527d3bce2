import { read, utils, write } from '@e965/xlsx';
import { readFileSync } from 'node:fs';

/** One of the model-made files in fixtures/sheets, whose people are invented. */
export const sampleSheet = name =>
  readFileSync(new URL(`../fixtures/sheets/${name}`, import.meta.url));

/** A workbook's bytes, from rows by the name of their sheet. */
export function xlsxOf(sheets) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries<unknown[][]>(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookSST: true, compression: true });
}

/** The rows of one sheet of a file that the server made. */
export function rowsIn({ base64 }, sheet = 0) {
  const { Sheets, SheetNames } = read(base64);
  return utils.sheet_to_json<string[]>(Sheets[SheetNames[sheet]], {
    header: 1,
    defval: '',
  });
}
