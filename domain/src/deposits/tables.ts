import type { Sheet, SheetRow } from '../core/files';
import { readWrittenMoment } from './cells';
import { type BankTable, headerKey, isKnownHeader } from './columns';

// Finds the transactions in a bank's file, among its titles, account details and totals.

/** Equal for the tables of one bank. Empty for a table with no header. */
export const signatureOf = (headers: string[]) =>
  headers.map(headerKey).join().replace(/,+$/, '');

const isWide = ({ cells }: SheetRow) => cells.filter(Boolean).length >= 3;
const isDated = (row: SheetRow) =>
  isWide(row) && row.cells.some(readWrittenMoment);
const isWordy = (row: SheetRow) =>
  isWide(row) && !row.cells.some(cell => /^[-+]?\d/.test(cell));

/** A header that we do not know is the last row of words above the bulk of the dates. A long file repeats it on every page. */
function unknownHeaders(rows: SheetRow[]) {
  const dated = rows.filter(isDated);
  const middle = dated[Math.floor(dated.length / 2)]?.line ?? 0;
  const wordy = rows.filter(isWordy);
  const header = wordy.filter(row => row.line < middle).at(-1);
  return wordy.filter(
    row => header && signatureOf(row.cells) === signatureOf(header.cells),
  );
}

export function bankTablesIn(sheets: Sheet[]) {
  const tables: BankTable[] = [];
  for (const { name: sheet, rows } of sheets.filter(each => !each.hidden)) {
    const known = rows.filter(isKnownHeader);
    const headers = new Set(known.length > 0 ? known : unknownHeaders(rows));
    // A web page may keep its header in one table and its rows in the next.
    if (headers.size === 0 && rows.filter(isDated).length * 2 >= rows.length)
      tables.push({ sheet, headers: tables.at(-1)?.headers ?? [], rows });
    let current: BankTable | undefined;
    for (const row of rows) {
      if (!headers.has(row)) current?.rows.push(row);
      else if (
        !current ||
        signatureOf(current.headers) !== signatureOf(row.cells)
      )
        tables.push((current = { sheet, headers: row.cells, rows: [] }));
    }
  }
  return tables;
}
