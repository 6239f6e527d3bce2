import type { Db } from '@hoopbell/backend/db/connect';
import { firstDayOf, seoulMonth, shiftMonth } from '@hoopbell/domain';
import { sql } from 'kysely';
import { cardLabel } from '../cards';
import { addPrices } from './prices';

const families = sql`enrollments e
  join children ch on ch.id = e.child_id
  join parents p on p.id = ch.family_id`;

/** Of the seeded families, only those that can be signed in to have an e-mail. */
const isLogin = sql`p.email is not null`;

/**
 * Bills every month so far. All of it is paid but pending seats and a few of this month's
 * invoices, of which one at each branch has a transfer reported. Each login has one subscription.
 */
export async function addTuition(trx: Db, now: Date) {
  const month = seoulMonth(now);
  await sql`
      insert into invoices (enrollment_id, month, amount, created_at)
    select e.id, to_char(first, 'YYYY-MM'), c.monthly_fee, greatest(e.created_at, first at time zone 'Asia/Seoul')
    from enrollments e join classes c on c.id = e.class_id,
      generate_series((e.start_month || '-01')::timestamp, ${firstDayOf(month)}::timestamp, '1 month') first
    where e.status <> 'cancelled' and to_char(first, 'YYYY-MM') <= coalesce(e.end_month, ${month})`.execute(
    trx,
  );
  await addPrices(trx);

  const statements = [
    sql`
    insert into subscriptions (enrollment_id, parent_id, provider_ref, card_label, status, next_charge_date, agreed_amount, created_at)
    select distinct on (p.id) e.id, p.id, 'test_ok:' || e.id, ${cardLabel('test_ok')}, 'active',
      ${firstDayOf(shiftMonth(month, 1))}::date, c.monthly_fee, e.created_at
    from ${families} join classes c on c.id = e.class_id
    where e.status = 'active' and e.end_month is null and ${isLogin}
    order by p.id, c.start_time`,

    sql`
    with due as (
      select p.id as parent_id, p.current_branch_id, i.*, case
        when exists (select from subscriptions where enrollment_id = e.id) then 'autopay'
        when hashtext(ch.name || i.month) % 9 = 0 then 'cash'
        when hashtext(ch.name || i.month) % 3 = 0 then 'bank_transfer'
        else 'card_once' end as method
      from ${families} join invoices i on i.enrollment_id = e.id
      where e.status <> 'pending' and (i.month < ${month} or ${isLogin} or hashtext(ch.name) % 23 <> 0)),
    paid as (
      insert into payments (parent_id, invoice_id, amount, method, recorded_by, status, created_at)
      select parent_id, id, amount, method,
        (select id from parents
         where admin_branch_id = due.current_branch_id and method in ('cash', 'bank_transfer') order by phone limit 1),
        'succeeded', least(${now}, created_at + interval '10 hours 25 minutes')
      from due order by created_at
      returning id, invoice_id, created_at)
    update invoices set status = 'paid', payment_id = paid.id, paid_at = paid.created_at
    from paid where paid.invoice_id = invoices.id`,

    // Local billing knows the card payments too, so that the two sets of books agree.
    sql`
    with charged as (
      insert into dev.charges (attempt_id, invoice_id, amount)
      select id, invoice_id, amount from payments where method in ('card_once', 'autopay') order by number
      returning id, attempt_id)
    update payments set provider_ref = 'local_' || charged.id from charged where attempt_id = payments.id`,

    sql`
    update invoices set claim_open = true, staff_told_at = ${now}, claimed_at = ${now}::timestamptz - interval '2 hours'
    where id in (
      select distinct on (p.current_branch_id) i.id
      from ${families} join invoices i on i.enrollment_id = e.id
      where i.status = 'unpaid' and e.status = 'active'
      order by p.current_branch_id, ch.name)`,
  ];
  for (const statement of statements) await statement.execute(trx);
}
