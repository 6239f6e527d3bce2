import {
  formats,
  type Parsed,
  seoulMonth,
  statusWord,
  type tuitionApi,
  type TuitionWord,
  tuitionWords,
} from '@hoopbell/domain';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import { spend } from '../../limits/throttle';
import { movements } from './balances';
import { holdsAdvance, paidAheadFor } from './invoices';
import { ledgerRows } from './ledger';
import { LEDGER_CSVS } from './limits';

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
  'received',
  'returned',
  'writtenOff',
  'movements',
  'balance',
  'creditUsed',
  'credited',
] satisfies TuitionWord[];

export async function exportLedger(
  context: CallerContext,
  {
    id,
    month = seoulMonth(context.clock.now()),
  }: Parsed<typeof tuitionApi.paymentStatusCsv>,
) {
  const { db, caller, language } = context;
  await spend(context, LEDGER_CSVS, caller.id);
  const word = tuitionWords(language);
  const f = formats[language];
  const rows = await ledgerRows(db)
    .leftJoin('payments as p', 'p.id', 'i.paymentId')
    .select([
      'c.weekday',
      'c.startTime',
      'p.number',
      'p.method',
      'p.paidOn',
      'm.billed',
      'm.collected',
      'm.received',
      'm.returned',
      'm.drawn',
      movements.as('movements'),
      paidAheadFor.as('paidAheadFor'),
    ])
    .where('b.id', '=', id)
    .where('i.month', '=', month)
    .where(sql<boolean>`(m.received > 0 or not ${holdsAdvance})`)
    .orderBy('c.weekday')
    .orderBy('c.startTime')
    .orderBy('c.id')
    .orderBy('ch.name')
    .execute();

  await audit(context, db, {
    action: 'tuition.exported',
    branchId: id,
    after: { month, count: rows.length },
  });

  const csv = stringify(
    rows.map(row => ({
      month: f.monthYear(month),
      class: `${row.classTitle} (${f.weekday(row.weekday)} ${row.startTime})`,
      child: row.childName,
      parent: row.parentName,
      // Stored with hyphens, which keep Excel from dropping the leading zero.
      phone: row.parentPhone,
      status: word(statusWord(row)),
      amount: row.billed,
      collected: row.collected,
      refund: row.refunded,
      refundOwed: row.refundOwed,
      method: row.method && word(row.method),
      date: row.paidOn,
      number: row.number,
      received: row.received,
      returned: row.returned,
      writtenOff: row.writtenOff,
      movements: row.movements
        .map(({ day, kind, amount }) => `${day} ${word(kind)} ${amount}`)
        .join('; '),
      balance: row.balance,
      creditUsed: Math.max(row.drawn, 0),
      credited: Math.max(-row.drawn, 0),
      ...(row.paidAheadFor && {
        class: null,
        child: row.paidAheadFor,
        status: word('paidAhead'),
      }),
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
