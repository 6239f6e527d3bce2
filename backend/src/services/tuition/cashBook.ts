import {
  CASH_RECEIPT_NUMBER,
  cashReceiptDeadline,
  cashReceiptNeed,
  firstDayOf,
  groupsOf,
  lastDayOf,
  normalizeMobile,
  paperworkWords,
  type Parsed,
  type Payment,
  paymentSchema,
  type tuitionApi,
  tuitionWords,
  seoulInstant,
  shiftDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { writeSpreadsheet } from '../../files/spreadsheets';
import { spend } from '../../limits/throttle';
import { holdsAdvance, paidAheadFor } from './invoices';
import { LEDGER_CSVS } from './limits';

// Money by the day that it moved, as the bank and the till saw it. Credit and undone records moved none.

interface Movement {
  day: string;
  number: number;
  method: Payment['method'];
  received: number;
  returned: number;
  /** All that it is part of: its invoices, or more if more was paid. */
  sale: number;
  children: string;
  /** Both are null for money that was paid ahead. */
  classes: string | null;
  months: string | null;
  payer: string | null;
  phone: string | null;
  recordedBy: string | null;
  reason: string | null;
}

/** `period` is a month or a year. One sum that paid several invoices is one movement. */
async function movementsIn(db: Db, branchId: string, period: string) {
  const [first, last] = period.includes('-')
    ? [firstDayOf(period), lastDayOf(period)]
    : [`${period}-01-01`, `${period}-12-31`];
  const invoicesAtBranch = sql`classes c join enrollments e on e.class_id = c.id and c.branch_id = ${branchId}
    join children ch on ch.id = e.child_id join invoices i on i.enrollment_id = e.id`;
  const paidFor = sql`ch.family_id, coalesce(${paidAheadFor}, ch.name) as child_name, i.amount as price,
    case when not ${holdsAdvance} then c.title end as title, case when not ${holdsAdvance} then i.month end as month`;
  const { rows } = await sql<Movement>`
    select moved.day, min(moved.number) as number, moved.method, sum(moved.received) as received, sum(moved.returned) as returned,
      sum(greatest(moved.price, moved.paid)) as sale, string_agg(distinct moved.child_name, ', ') as children,
      string_agg(distinct moved.title, ', ') as classes, string_agg(distinct moved.month, ', ') as months, min(moved.reason) as reason,
      min(family.name) as payer, min(family.phone) as phone, (select name from parents where id = moved.recorded_by) as recorded_by
    from (
      select coalesce(p.part_of, p.id) as id, p.paid_on as day, p.number, p.method, p.amount as received, 0 as returned,
        p.amount as paid, p.recorded_by, null as reason, ${paidFor}
      from ${invoicesAtBranch} join payments p on p.invoice_id = i.id
      where p.status = 'succeeded' and p.paid_on between ${first} and ${last}
      union all
      select r.id, (r.created_at at time zone 'Asia/Seoul')::date, p.number, p.method, 0, r.amount,
        (select sum(amount)::int from payments where id = coalesce(p.part_of, p.id) or part_of = coalesce(p.part_of, p.id)),
        r.recorded_by, r.reason, ${paidFor}
      from ${invoicesAtBranch} join refunds r on r.invoice_id = i.id join payments p on p.id = r.payment_id
      where r.created_at >= ${seoulInstant(first)} and r.created_at < ${seoulInstant(shiftDay(last, 1))}
        and not exists (select from corrections where refund_id = r.id)) moved
    join family_contacts family on family.id = moved.family_id
    group by moved.id, moved.day, moved.method, moved.recorded_by order by moved.day, returned, number`.execute(
    db,
  );
  return rows.map(row => ({
    ...row,
    cashReceipt: cashReceiptNeed(row.method, row.sale),
  }));
}

const sumOf = (movements: Movement[], side: 'received' | 'returned') =>
  movements.reduce((sum, each) => sum + each[side], 0);

export async function readCashBook(
  { db }: CallerContext,
  { id, month }: Parsed<typeof tuitionApi.cashBook>,
) {
  const days = groupsOf(await movementsIn(db, id, month), each => each.day);
  return {
    items: days.reverse().map(movements => ({
      day: movements[0].day,
      received: sumOf(movements, 'received'),
      returned: sumOf(movements, 'returned'),
      movements: movements.length,
      cashReceipts: movements.filter(
        each => each.received > 0 && each.cashReceipt,
      ).length,
    })),
  };
}

export async function exportCashBook(
  context: CallerContext,
  { id, period }: Parsed<typeof tuitionApi.cashBookFile>,
) {
  const { db, caller, language } = context;
  await spend(context, LEDGER_CSVS, caller.id);
  const [word, paper] = [tuitionWords(language), paperworkWords(language)];
  const movements = await movementsIn(db, id, period);
  await audit(context, db, {
    action: 'cashBook.exported',
    branchId: id,
    after: { count: movements.length, amount: sumOf(movements, 'received') },
  });

  function cashReceiptCells({
    cashReceipt,
    returned,
    day,
    phone,
  }: (typeof movements)[number]) {
    if (!cashReceipt) return [null, null, null];
    if (returned > 0) return [paper('cancelReceipt'), null, null];
    return [
      paper(cashReceipt),
      cashReceiptDeadline(day),
      normalizeMobile(phone ?? '') ?? CASH_RECEIPT_NUMBER,
    ];
  }
  const methods = paymentSchema.shape.method.options.filter(method =>
    movements.some(each => each.method === method),
  );
  function totals(label: string, some: Movement[]) {
    const [received, returned] = [
      sumOf(some, 'received'),
      sumOf(some, 'returned'),
    ];
    return [
      label,
      ...methods.map(method =>
        sumOf(
          some.filter(each => each.method === method),
          'received',
        ),
      ),
      received,
      returned,
      received - returned,
    ];
  }

  return writeSpreadsheet(context, `hoopbell-money-${period}`, [
    {
      name: paper('cashBook'),
      rows: [
        [
          paper('day'),
          paper('moneyIn'),
          paper('moneyOut'),
          ...(
            ['method', 'child', 'parent', 'class', 'month', 'number'] as const
          ).map(word),
          ...(['cashReceipt', 'issueBy', 'issueTo'] as const).map(paper),
          word('recordedBy'),
          paper('reason'),
        ],
        ...movements.map(each => [
          each.day,
          each.received || null,
          each.returned || null,
          word(each.method),
          each.children,
          each.payer,
          each.classes,
          each.months ?? word('paidAhead'),
          String(each.number),
          ...cashReceiptCells(each),
          each.recordedBy,
          each.reason,
        ]),
      ],
    },
    {
      name: paper('byDay'),
      rows: [
        [
          paper('day'),
          ...methods.map(word),
          paper('moneyIn'),
          paper('moneyOut'),
          paper('net'),
        ],
        ...groupsOf(movements, each => each.day).map(some =>
          totals(some[0].day, some),
        ),
        totals(word('total'), movements),
      ],
    },
  ]);
}
