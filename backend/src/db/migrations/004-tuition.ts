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
  -- When the parent first reported a transfer, and whether that report still stands.
  claimed_at timestamptz,
  claim_open boolean not null default false,
  reminded_on date,
  created_at timestamptz not null,
  constraint one_invoice_per_month unique (enrollment_id, month),
  check ((status in ('paid', 'refunded')) = (payment_id is not null)),
  check (not claim_open or (claimed_at is not null and status in ('unpaid', 'failed')))
);
create index on invoices (enrollment_id) where status in ('unpaid', 'failed');
create index on invoices (claimed_at) where claim_open;

-- Lets a month that is billed late be billed at the fee of its 1st.
create table past_fees (
  id bigint generated always as identity primary key,
  class_id uuid not null references classes,
  amount int not null,
  ended_at timestamptz not null
);
create index on past_fees (class_id, ended_at);

create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  enrollment_id uuid not null references enrollments,
  provider_ref text not null,
  card_label text,
  status text not null check (status in ('active', 'past_due', 'cancelled')),
  next_charge_date date not null,
  failure_count int not null default 0,
  agreed_amount int not null,
  -- When the parent last agreed to a higher fee.
  fee_agreed_at timestamptz,
  idempotency_key text,
  request_hash text,
  created_at timestamptz not null
);
create unique index one_plan_per_enrollment on subscriptions (enrollment_id)
  where status <> 'cancelled';
create index on subscriptions (enrollment_id);
create index on subscriptions (next_charge_date) where status <> 'cancelled';

-- Saved cards that we no longer charge, until the provider confirms that it has dropped them.
create table discarded_cards (
  subscription_id uuid not null,
  provider_ref text not null,
  primary key (subscription_id, provider_ref)
);

create table payments (
  id uuid primary key default gen_random_uuid(),
  number bigint generated always as identity (start with 100001),
  parent_id uuid not null references parents,
  invoice_id uuid not null references invoices,
  amount int not null check (amount > 0),
  refunded int not null default 0,
  -- Money that came for an invoice already paid or void, and is owed back.
  surplus boolean not null default false,
  method text not null check (method in ('card_once', 'autopay', 'bank_transfer', 'cash')),
  provider_ref text,
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  decline_reason text,
  -- The plan whose scheduled charge this is.
  subscription_id uuid references subscriptions,
  -- The plan that begins if this attempt succeeds.
  new_plan jsonb,
  recorded_by uuid references parents,
  idempotency_key text,
  request_hash text,
  created_at timestamptz not null,
  check (refunded between 0 and amount),
  unique (invoice_id, idempotency_key)
);
create index on payments (invoice_id) where status = 'pending';
create unique index one_attempt_at_a_time on payments (invoice_id)
  where status = 'pending' and recorded_by is null;
create unique index one_payment_per_invoice on payments (invoice_id)
  where status = 'succeeded' and not surplus;
create index on payments (invoice_id) where surplus and refunded < amount;
create index on payments (parent_id, number);
alter table invoices add foreign key (payment_id) references payments;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  amount int not null check (amount > 0),
  reason text not null,
  recorded_by uuid not null references parents,
  idempotency_key text,
  request_hash text,
  created_at timestamptz not null,
  unique (payment_id, idempotency_key)
);
`;
