import {
  found,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  type Payment,
  type Receipt,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { compiledOnce } from '../../db/compiledOnce';
import type { Db } from '../../db/connect';
import { namedInvoices, type Reader } from './bills';

export const namedPayments = (db: Db) =>
  namedInvoices(db)
    .innerJoin('payments as p', 'p.invoiceId', 'i.id')
    .select([
      'p.id',
      'p.number',
      'p.parentId',
      'p.invoiceId',
      'i.month',
      'p.amount',
      'p.refunded',
      'p.surplus',
      'p.method',
      'p.providerRef',
      'p.status',
      'p.createdAt',
    ]);

const paymentsPage = compiledOnce(
  (db, parentId: string, status?: Payment['status'], cursor?: string) => {
    let query = namedPayments(db).where('p.parentId', '=', parentId);
    if (status) query = query.where('p.status', '=', status);
    if (cursor)
      query = query.where('p.number', '<', eb =>
        eb.selectFrom('payments').select('number').where('id', '=', cursor),
      );
    return query.orderBy('p.number', 'desc').limit(sql.lit(PAGE_SIZE + 1));
  },
);

export const listPayments = async (
  { db, caller }: CallerContext,
  { status, cursor }: Parsed<typeof tuitionApi.payments>,
) => pageOf(await paymentsPage(db, caller.id, status, cursor));

export async function readReceipt(
  { db, caller }: Reader,
  { id }: { id: string },
): Promise<Receipt> {
  const payment = found(
    await namedPayments(db)
      .leftJoin('parents as staff', 'staff.id', 'p.recordedBy')
      .select([
        'c.branchId',
        'b.address as branchAddress',
        'b.phone as branchPhone',
        'staff.name as recordedBy',
      ])
      .where('p.id', '=', id)
      .where('p.status', '=', 'succeeded')
      .where(eb =>
        eb('p.parentId', '=', caller.id).or('b.id', '=', caller.adminBranchId),
      )
      .executeTakeFirst(),
  );
  const refunds = await db
    .selectFrom('refunds as r')
    .innerJoin('parents as staff', 'staff.id', 'r.recordedBy')
    .select([
      'r.id',
      'r.amount',
      'r.reason',
      'r.createdAt',
      'staff.name as recordedBy',
    ])
    .where('r.paymentId', '=', id)
    .orderBy('r.createdAt')
    .execute();
  return { ...payment, refunds };
}
