import { type Bill, found, seatHeldUntil } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';

/** Invoices joined to the child, class and branch that they are for. */
export const namedInvoices = (db: Db) =>
  db
    .selectFrom('invoices as i')
    .innerJoin('enrollments as e', 'e.id', 'i.enrollmentId')
    .innerJoin('children as ch', 'ch.id', 'e.childId')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .innerJoin('branches as b', 'b.id', 'c.branchId')
    .select([
      'ch.name as childName',
      'c.title as classTitle',
      'b.name as branchName',
    ]);

export async function readBill(
  { db, caller }: CallerContext,
  { id }: { id: string },
): Promise<Bill> {
  const { enrolledAt, enrollmentStatus, ...bill } = found(
    await namedInvoices(db)
      .selectAll('i')
      .select(['e.createdAt as enrolledAt', 'e.status as enrollmentStatus'])
      .where('i.id', '=', id)
      .where('ch.parentId', '=', caller.id)
      .executeTakeFirst(),
  );
  return {
    ...bill,
    seatHeldUntil:
      enrollmentStatus === 'pending'
        ? seatHeldUntil(enrolledAt).toISOString()
        : null,
  };
}
