import {
  formats,
  type Parsed,
  seoulDay,
  seoulMonth,
  type tuitionApi,
  type TuitionWord,
  tuitionWords,
} from '@hoopbell/domain';
import { stringify } from 'csv-stringify/sync';
import type { CallerContext } from '../../context';
import { assertAdminOf } from '../access';
import { ledgerRows } from './ledger';

const COLUMNS = [
  'month',
  'class',
  'child',
  'parent',
  'phone',
  'status',
  'amount',
  'collected',
  'refund',
  'refundOwed',
  'method',
  'date',
  'number',
] satisfies TuitionWord[];

export async function exportLedger(
  { db, caller, clock, language }: CallerContext,
  {
    id,
    month = seoulMonth(clock.now()),
  }: Parsed<typeof tuitionApi.paymentStatusCsv>,
) {
  assertAdminOf(caller, id);
  const word = tuitionWords(language);
  const f = formats[language];
  const rows = await ledgerRows(db)
    .leftJoin('payments as p', 'p.id', 'i.paymentId')
    .select([
      'c.weekday',
      'c.startTime',
      'p.number',
      'p.method',
      'p.refunded',
      'p.createdAt',
    ])
    .where('b.id', '=', id)
    .where('i.month', '=', month)
    .orderBy('c.weekday')
    .orderBy('c.startTime')
    .orderBy('c.id')
    .orderBy('ch.name')
    .execute();

  const csv = stringify(
    rows.map(row => ({
      month: f.monthYear(month),
      class: `${row.classTitle} (${f.weekday(row.weekday)} ${row.startTime})`,
      child: row.childName,
      parent: row.parentName,
      // Stored with hyphens, which keep Excel from dropping the leading zero.
      phone: row.parentPhone,
      status: word(row.status),
      amount: row.status === 'void' ? 0 : row.amount,
      collected: row.refunded === null ? 0 : row.amount - row.refunded,
      refund: row.refunded ?? 0,
      refundOwed: row.refundOwed,
      method: row.method && word(row.method),
      date: row.createdAt && seoulDay(row.createdAt),
      number: row.number,
    })),
    {
      columns: COLUMNS.map(key => ({ key, header: word(key) })),
      header: true,
      // Without the mark, Korean Excel reads the file as CP949.
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
    },
  );
  return {
    name: `hoopbell-tuition-${month}.csv`,
    type: 'text/csv',
    base64: Buffer.from(csv).toString('base64'),
  };
}
