import { refundDeadline, type RefundRule, seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { isPublicHoliday } from '../classes/holidays';
import { isOwedBack } from './balances';

/** Starts the days that the branch has to return what it now owes back on these invoices. */
export async function startRefundDeadlines(
  trx: Db,
  invoiceIds: string[],
  now: Date,
) {
  if (invoiceIds.length === 0) return;
  const by = (rule: RefundRule) =>
    refundDeadline(rule, seoulDay(now), isPublicHoliday);
  await sql`
    update invoices i set refund_due_on = case when exists (
        select from enrollments e join classes c on c.id = e.class_id join branch_pricing using (branch_id)
        where e.id = i.enrollment_id and refund_rule = 'academy' offset 0)
      then ${by('academy')}::date else ${by('sports_facility')}::date end
    where id = any(${invoiceIds}) and ${isOwedBack}`.execute(trx);
}
