import type { Db } from '@hoopbell/backend/db/connect';
import { firstDayOf, seoulMonth } from '@hoopbell/domain';
import { sql } from 'kysely';

/** Bills every month so far. All of it is paid but pending seats and a few of this month's invoices. */
export async function addTuition(trx: Db, now: Date) {
  const month = seoulMonth(now);
  await sql`
    insert into invoices (enrollment_id, month, amount, created_at)
    select e.id, to_char(first, 'YYYY-MM'), c.monthly_fee, greatest(e.created_at, first at time zone 'Asia/Seoul')
    from enrollments e join classes c on c.id = e.class_id,
      generate_series((e.start_month || '-01')::timestamp, ${firstDayOf(month)}::timestamp, '1 month') first`.execute(
    trx,
  );

  await sql`
    with paid as (
      insert into payments (parent_id, invoice_id, amount, method, status, created_at)
      select p.id, i.id, i.amount, case when hashtext(ch.name) % 7 = 0 then 'cash' else 'bank_transfer' end,
        'succeeded', least(${now}, i.created_at + interval '10 hours 25 minutes')
      from invoices i
      join enrollments e on e.id = i.enrollment_id
      join children ch on ch.id = e.child_id
      join parents p on p.id = ch.parent_id
      where e.status = 'active' and (i.month < ${month} or p.email is not null or hashtext(ch.name) % 23 <> 0)
      order by i.created_at
      returning id, invoice_id, created_at)
    update invoices set status = 'paid', payment_id = paid.id, paid_at = paid.created_at
    from paid where paid.invoice_id = invoices.id`.execute(trx);
}
