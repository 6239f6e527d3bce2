export const tuition = `
create table invoices (
  id uuid primary key default gen_random_uuid(),
  enrollment_id uuid not null references enrollments,
  month year_month not null,
  amount int not null check (amount > 0),
  status text not null default 'unpaid'
    check (status in ('unpaid', 'paid', 'failed', 'refunded', 'void')),
  paid_at timestamptz,
  payment_id uuid,
  created_at timestamptz not null,
  constraint one_invoice_per_month unique (enrollment_id, month),
  check ((status in ('paid', 'refunded')) = (payment_id is not null))
);
create index on invoices (enrollment_id) where status in ('unpaid', 'failed');

create table payments (
  id uuid primary key default gen_random_uuid(),
  number bigint generated always as identity (start with 100001),
  parent_id uuid not null references parents,
  invoice_id uuid not null references invoices,
  amount int not null check (amount > 0),
  method text not null check (method in ('card_once', 'autopay', 'bank_transfer', 'cash')),
  provider_ref text,
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  created_at timestamptz not null
);
create unique index one_charge_per_invoice on payments (invoice_id)
  where status <> 'failed' and method in ('card_once', 'autopay');
create index on payments (invoice_id);
create index on payments (parent_id, number);
alter table invoices add foreign key (payment_id) references payments;

create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  enrollment_id uuid not null references enrollments,
  provider_ref text not null,
  status text not null check (status in ('active', 'past_due', 'cancelled')),
  next_charge_date date not null,
  failure_count int not null default 0,
  agreed_amount int not null,
  created_at timestamptz not null
);
create unique index one_plan_per_enrollment on subscriptions (enrollment_id)
  where status <> 'cancelled';
`;
