import type { Db } from '@hoopbell/backend/db/connect';
import { grantDuty } from '@hoopbell/backend/services/staff/duties';
import { sql } from 'kysely';

/** Gives the owner every branch, and the audit log what hiring and the desk's payments would have written. */
export async function addStaffRecords(trx: Db) {
  const owner = await trx
    .selectFrom('staff')
    .selectAll()
    .where('duty', '=', 'owner')
    .executeTakeFirstOrThrow();
  await grantDuty(trx, owner.parentId, owner.branchId, 'owner');
  await sql`
    insert into audit_entries (branch_id, at, action, actor_id, parent_id, before, after)
    select branch_id, created_at, 'duty.granted',
      (select parent_id from staff where duty = 'owner' and parent_id <> p.id limit 1),
      p.id, '{}', jsonb_build_object('duty', duty)
    from staff join parents p on p.id = parent_id`.execute(trx);
  await sql`
    insert into audit_entries (branch_id, at, action, actor_id, family_id, child_id, class_id, invoice_id, before, after)
    select c.branch_id, p.created_at, 'payment.recorded', p.recorded_by, ch.family_id, ch.id, c.id, i.id,
      jsonb_build_object('balance', p.amount),
      jsonb_build_object('balance', 0, 'amount', p.amount, 'method', p.method)
    from payments p join invoices i on i.id = p.invoice_id join enrollments e on e.id = i.enrollment_id
    join children ch on ch.id = e.child_id join classes c on c.id = e.class_id
    where p.recorded_by is not null`.execute(trx);
}
