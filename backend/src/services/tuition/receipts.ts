import {
  found,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  paymentSchema,
  type Receipt,
  refundable,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { hotRead } from '../../db/hotRead';
import { instantText, type Packed, packedRows } from '../../db/packedRows';
import { ofFamilies } from '../families/children';
import { creditUsed, familyCredit, money, owedBackOfPayment } from './balances';
import { correctionOf, deskRecords } from './corrections';
import {
  namedInvoices,
  paidAheadFor,
  type Reader,
  sameSumAs,
} from './invoices';
import { invoiceLines } from './lines';

/** The payment `p` succeeded or was undone, which is the only way for one that staff recorded to fail. */
export const receipted = sql<boolean>`(p.status = 'succeeded' or p.recorded_by is not null)`;

export const namedPayments = (db: Db) =>
  namedInvoices(db)
    .innerJoin('payments as p', 'p.invoiceId', 'i.id')
    .select([
      'p.id',
      'p.number',
      'p.parentId',
      'p.invoiceId',
      'i.month',
      paidAheadFor.as('paidAheadFor'),
      'p.amount',
      'p.refunded',
      // It may have come to pay the invoice since, in place of a payment that was undone or refunded.
      sql<boolean>`p.surplus and p.id is distinct from i.payment_id`.as(
        'surplus',
      ),
      'p.method',
      'p.providerRef',
      'p.status',
      'p.createdAt',
      'p.paidOn',
      owedBackOfPayment.as('refundOwed'),
      correctionOf('paymentId', 'p').as('undone'),
    ]);

const paymentRows = packedRows(paymentSchema, name =>
  name === 'createdAt' ? instantText(sql.ref(name)) : sql.ref(name),
);

const paymentsPage = hotRead(
  { familyIds: 'uuid[]', status: 'text', cursor: 'uuid' },
  ({ familyIds, status, cursor }, db) => {
    const page = namedPayments(db)
      .where(ofFamilies(familyIds))
      .where(
        sql<boolean>`case when ${status} = 'receipted' then ${receipted} else p.status = coalesce(${status}, p.status) end`,
      )
      .where(
        sql<boolean>`(${cursor} is null or p.number < (select number from payments where id = ${cursor}))`,
      )
      .orderBy('p.number', 'desc')
      .limit(sql.lit(PAGE_SIZE + 1));
    return sql<{ page: Packed }>`select ${paymentRows.pack(page)} as page`;
  },
);

export async function listPayments(
  { db, scope: { familyIds } }: CallerContext,
  { status, cursor }: Parsed<typeof tuitionApi.payments>,
) {
  const [stored] = await paymentsPage(db, { familyIds, status, cursor });
  return pageOf(paymentRows.unpack(found(stored).page));
}

export async function readReceipt(
  { db }: Reader,
  { id }: { id: string },
): Promise<Receipt> {
  const payment = found(
    await namedPayments(db)
      .leftJoin('parents as staff', 'staff.id', 'p.recordedBy')
      .crossJoin('academy')
      .crossJoinLateral(money.as('m'))
      .select([
        invoiceLines.as('lines'),
        creditUsed.as('creditUsed'),
        familyCredit.as('credit'),
        'm.owed as balance',
        'm.held',
        'm.drawn',
        'c.branchId',
        'academy.businessName',
        'academy.registrationNumber',
        'academy.representative',
        'b.address as branchAddress',
        'b.phone as branchPhone',
        'staff.name as recordedBy',
      ])
      .where('p.id', '=', id)
      .where(receipted)

      .executeTakeFirst(),
  );
  const refunds = await deskRecords(db, 'refunds', sql`payment_id = ${id}`);
  const parts = await namedPayments(db)
    .where(sameSumAs(id))
    .orderBy('p.number')
    .execute();
  const credited = Math.max(-payment.drawn, 0);
  const creditLeft = Math.min(credited, payment.credit);
  return {
    ...payment,
    credited,
    creditLeft,
    refundable: Math.min(refundable(payment), payment.held + creditLeft),
    together: parts.length > 1 ? parts : [],
    refunds: refunds.filter(refund => !refund.undone),
    undoneRefunds: refunds.filter(refund => refund.undone),
  };
}
