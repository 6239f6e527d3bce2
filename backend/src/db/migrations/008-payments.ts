export const payments = `
alter table invoices
  -- The most of its payment that the branch may keep. The rest is a refund due.
  add keepable int check (keepable >= 0),
  -- The latest rejection of a reported transfer, and the end of the days that the first one left.
  add rejected_at timestamptz,
  add grace_until timestamptz,
  add staff_told_at timestamptz,
  -- A report waits for staff even once its invoice is paid or void, as the money may have come.
  drop constraint invoices_check1,
  add constraint report_has_time check (not claim_open or claimed_at is not null);

update invoices i set keepable = 0 from enrollments e join classes c on c.id = e.class_id
where e.id = i.enrollment_id and i.status = 'paid' and i.month > to_char(c.meets_until, 'YYYY-MM');
update invoices set staff_told_at = claimed_at where claimed_at is not null;
update invoices i set rejected_at = told.last, grace_until = told.first + interval '72 hours'
from (
  select data->>'invoiceId' as id, max(created_at) as last,
    min(created_at) filter (where kind = 'transfer_rejected') as first
  from notices where kind in ('transfer_rejected', 'transfer_lapsed') group by 1) told
where i.id::text = told.id;

-- Recording it closed the family's report, which undoing it opens again.
alter table payments add answered_report boolean not null default false;

create table write_offs (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null references invoices,
  amount int not null check (amount > 0),
  reason text not null,
  recorded_by uuid not null references parents,
  created_at timestamptz not null
);
create index on write_offs (invoice_id);

-- Says that one record was made by mistake. That record stays, and no longer counts.
create table corrections (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid unique references payments,
  refund_id uuid unique references refunds,
  write_off_id uuid unique references write_offs,
  reason text not null,
  recorded_by uuid not null references parents,
  created_at timestamptz not null,
  check (num_nonnulls(payment_id, refund_id, write_off_id) = 1)
);
`;
