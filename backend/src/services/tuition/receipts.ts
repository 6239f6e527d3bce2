import { found } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { namedInvoices } from './bills';

export async function readReceipt(
  { db, caller }: CallerContext,
  { id }: { id: string },
) {
  return found(
    await namedInvoices(db)
      .innerJoin('payments as p', 'p.invoiceId', 'i.id')
      .selectAll('p')
      .select('i.month')
      .where('p.id', '=', id)
      .where('p.parentId', '=', caller.id)
      .where('p.status', '=', 'succeeded')
      .executeTakeFirst(),
  );
}
