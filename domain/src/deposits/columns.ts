import type { SheetRow } from '../core/files';
import { fold } from '../core/text';
import { readBankAmount, readDirection, readWrittenMoment } from './cells';

export const NEEDED_COLUMNS = ['date', 'sender', 'amount'] as const;
export const BANK_COLUMNS = [
  ...NEEDED_COLUMNS,
  'direction',
  'time',
  'balance',
] as const;
export type BankColumn = (typeof BANK_COLUMNS)[number];

/** Where each column is, counted from 0. */
export type BankLayout = Partial<Record<BankColumn, number>>;

export interface BankTable {
  sheet: string;
  headers: string[];
  rows: SheetRow[];
}

const MONEY_IN =
  /^(입금(금?액)?|맡기신금액|받은금액|deposits?(amount)?|credit|moneyin)$/;
const MONEY_EITHER_WAY = /^((거래|입출금?)?금액|amount)$/;

/** What banks call each column, the surest first. 적요 is not here: it is the sender at one bank and the channel at the next. */
const HEADERS: Record<Exclude<BankColumn, 'direction'>, RegExp[]> = {
  date: [
    /^(거래|입금)(일시|일자?|날짜)$/,
    /^(일시|일자|날짜|(transaction)?date(time)?)$/,
  ],
  time: [/^((거래|입금)?시[간각]|time)$/],
  sender: [
    /^((보낸분|보낸사람|입금[자인]|(입금)?의뢰인|송금[자인])명?(받는분|수취인명?)?|sender|depositor|payer)$/,
    /^(거래)?(기재내용|기록사항)$/,
    /^내용$/,
  ],
  amount: [MONEY_IN, MONEY_EITHER_WAY],
  balance: [/^((거래후)?잔[액고]|balance)$/],
};

/** A header without its spacing, punctuation and unit. */
export const headerKey = (header: string) =>
  fold(header).replace(/\((원|₩|krw)\)|\P{L}/gu, '');

export function isKnownHeader({ cells }: SheetRow) {
  if (cells.some(cell => /^\d{4}/.test(cell))) return false;
  const keys = cells.map(headerKey);
  return [HEADERS.date, HEADERS.amount].every(names =>
    keys.some(key => names.some(name => name.test(key))),
  );
}

export const valuesAt = ({ rows }: BankTable, at: number | undefined) =>
  rows.flatMap(row => row.cells[at ?? -1] || []);

export const placesIn = ({ headers, rows }: BankTable) =>
  Array.from(
    {
      length: rows.reduce(
        (widest, row) => Math.max(widest, row.cells.length),
        headers.length,
      ),
    },
    (_, at) => at,
  );

export const hasNegatives = (table: BankTable, at: number | undefined) =>
  valuesAt(table, at).some(cell => (readBankAmount(cell) ?? 0) < 0);

/** The column in which most cells pass a test, if at least half of the rows do. */
function columnOf(
  table: BankTable,
  passes: (cell: string) => unknown,
  taken: (number | undefined)[],
) {
  const counts = placesIn(table).map(at =>
    taken.includes(at) ? 0 : valuesAt(table, at).filter(passes).length,
  );
  const most = Math.max(...counts, 1);
  return most * 2 >= table.rows.length && counts.includes(most)
    ? counts.indexOf(most)
    : undefined;
}

/** The columns that a table seems to have. Unless that is `sure`, the manager is asked. */
export function recogniseLayout(table: BankTable) {
  const keys = table.headers.map(headerKey);
  function named(names: RegExp[], usable = (_at: number) => true) {
    const fitting = names
      .map(name =>
        keys.flatMap((key, at) => (name.test(key) && usable(at) ? at : [])),
      )
      .find(places => places.length > 0);
    return fitting?.length === 1 ? fitting[0] : undefined;
  }
  const layout: BankLayout = {
    date: named(HEADERS.date),
    time: named(HEADERS.time),
    sender: named(HEADERS.sender, at => valuesAt(table, at).length > 0),
    amount: named(HEADERS.amount),
    balance: named(HEADERS.balance),
  };
  const keyOf = (column: BankColumn) => keys[layout[column] ?? -1] ?? '';
  const complete = NEEDED_COLUMNS.every(keyOf);
  const onlyIn = MONEY_IN.test(keyOf('amount'));
  if (!onlyIn)
    layout.direction = columnOf(table, readDirection, Object.values(layout));
  layout.date ??= columnOf(table, readWrittenMoment, Object.values(layout));
  const tellsInFromOut =
    onlyIn ||
    layout.direction !== undefined ||
    keyOf('sender').startsWith('입금') ||
    hasNegatives(table, layout.amount);
  return { layout, sure: complete && tellsInFromOut };
}
