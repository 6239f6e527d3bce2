import type { Sheet, SheetRow } from '../core/files';
import { fold, tidy } from '../core/text';
import { Problem, type ProblemCode } from '../problems';
import { readBankAmount, readClock, readDirection, readMoment } from './cells';
import {
  type BankColumn,
  type BankLayout,
  type BankTable,
  hasNegatives,
  placesIn,
  recogniseLayout,
  valuesAt,
} from './columns';
import {
  balanceCheckOf,
  type Deposit,
  lookOf,
  pairWithKnown,
} from './identity';
import type { ColumnQuestion } from './schemas';
import { bankTablesIn, signatureOf } from './tables';

export interface ReadDeposit extends Deposit {
  line: number;
  /** The file also has the bank's cancellation of such a deposit. */
  reversed: boolean;
}

const LONGEST_TEXT = 60;
const SAMPLES = 3;
const TOTAL =
  /^\P{L}*((입금|출금|총|월|일)?(합계|소계|누계|총계|총액)|(계|총|(sub|grand)?total|sum)(?!\p{L}))/u;

const cleanText = (cell: string) =>
  [
    ...tidy(
      cell.slice(0, 10 * LONGEST_TEXT).replace(/\p{Cc}|\p{Cs}/gu, ' '),
    ).replace(/[！-～]+/g, wide => wide.normalize('NFKC')),
  ]
    .slice(0, LONGEST_TEXT)
    .join('');

/** In a CSV, 270,000 without quotation marks is two cells, and pushes the rest of its row along. */
const isShifted = ({ cells }: SheetRow, headers: string[]) =>
  headers.length > 0 &&
  cells.slice(headers.length).some(Boolean) &&
  cells.some(
    (cell, at) =>
      /^\d{3}$/.test(cell) && /^-?\d{1,3}$/.test(cells[at - 1] ?? ''),
  );

/** A row's movement of money, below 0 if it went out. A title, a note or a total has none. */
function readRow(
  row: SheetRow,
  { headers }: BankTable,
  layout: BankLayout,
  signed: boolean,
): Deposit | undefined {
  const cell = (column: BankColumn) => row.cells[layout[column] ?? -1] ?? '';
  const refusal = (code: ProblemCode, column: BankColumn) =>
    new Problem(code, {
      values: { line: row.line, value: cleanText(cell(column)) },
    });
  if (isShifted(row, headers)) throw refusal('bank_row_shifted', 'amount');
  const moment = readMoment(cell('date'));
  const amount = readBankAmount(cell('amount'));
  if (!moment) {
    const isTotal =
      !(cell('date') || cell('sender')) ||
      row.cells.some(each => TOTAL.test(fold(each)));
    if (!amount || isTotal) return undefined;
    throw refusal('bank_date_unread', 'date');
  }
  if (amount === undefined) throw refusal('bank_amount_unread', 'amount');
  const direction = readDirection(cell('direction'));
  if (amount > 0 && layout.direction !== undefined && !direction && !signed)
    throw refusal('bank_direction_unread', 'direction');
  const balance = cell('balance') ? readBankAmount(cell('balance')) : undefined;
  return {
    day: moment.day,
    time: readClock(cell('time')) ?? moment.time,
    sender: cleanText(cell('sender')),
    amount: direction === 'out' ? -Math.abs(amount) : amount,
    balanceCheck: balance === undefined ? null : balanceCheckOf(balance),
  };
}

function depositsOf(table: BankTable, layout: BankLayout): ReadDeposit[] {
  const signed = hasNegatives(table, layout.amount);
  const deposits = [];
  const cancelled = new Set<string>();
  for (const row of table.rows) {
    const moved = readRow(row, table, layout, signed);
    if (!moved?.amount) continue;
    const says = (word: RegExp) => word.test(fold(row.cells.join()));
    if (says(moved.amount < 0 ? /취소|정정/ : /입금취소/))
      cancelled.add(lookOf({ ...moved, amount: Math.abs(moved.amount) }));
    else if (moved.amount > 0) deposits.push({ ...moved, line: row.line });
  }
  return deposits.map(deposit => ({
    ...deposit,
    reversed: cancelled.has(lookOf(deposit)),
  }));
}

function askForColumns(table: BankTable, layout: BankLayout) {
  const details: ColumnQuestion = {
    columns: placesIn(table).map(at => ({
      header: cleanText(table.headers[at] ?? ''),
      samples: valuesAt(table, at).slice(0, SAMPLES).map(cleanText),
    })),
    layout,
  };
  return new Problem('bank_columns_needed', { details });
}

interface Guidance {
  /** The columns that the branch has picked before for such a table. */
  saved?(signature: string): BankLayout | undefined;
  /** Those that the manager picks now, or her wish to be asked. */
  columns?: BankLayout | 'ask';
}

/** The deposits in a bank's file. What could be misread is refused, with its row and the reason. */
export function readDeposits(
  sheets: Sheet[],
  { saved, columns }: Guidance = {},
) {
  const found = bankTablesIn(sheets);
  if (found.length === 0) throw new Problem('not_a_statement');
  const tables = found
    .filter(table => table.rows.some(row => /\d/.test(row.cells.join())))
    .map(table => {
      const signature = signatureOf(table.headers);
      const layout = saved?.(signature);
      return {
        table,
        signature,
        ...(layout ? { layout, sure: true } : recogniseLayout(table)),
      };
    });
  const [main] = [...tables].sort(
    (a, b) =>
      Number(b.sure) - Number(a.sure) ||
      b.table.rows.length - a.table.rows.length,
  );
  if (main && (columns === 'ask' || !(columns || main.sure)))
    throw askForColumns(main.table, main.layout);

  const deposits: ReadDeposit[] = [];
  const skippedSheets = [];
  for (const { table, signature, layout, sure } of tables) {
    const picked =
      typeof columns === 'object' && signature === main?.signature && columns;
    if (!picked && !sure) {
      if (signature) skippedSheets.push(table.sheet);
      continue;
    }
    // Sheets may overlap, just as files do.
    const read = depositsOf(table, picked || layout);
    const repeated = pairWithKnown(read, deposits);
    deposits.push(...read.filter(deposit => !repeated.has(deposit)));
  }
  return { deposits, skippedSheets, signature: main?.signature ?? '' };
}
