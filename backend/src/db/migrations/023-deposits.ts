export const deposits = `
-- Money that a bank's file says came in. It is stored once, however many files hold it.
create table deposits (
  id uuid primary key,
  branch_id uuid not null references branches,
  day date not null,
  -- With the seconds, where the bank gives them.
  time text,
  amount bigint not null check (amount > 0),
  sender text not null,
  -- A keyed hash of the day, amount and sender, by which it is still known once the sender is erased.
  look text not null,
  balance_check int,
  reversed boolean not null,
  decision text check (decision in ('chosen', 'aside', 'held')),
  -- The family that it was booked to, or that a manager chose.
  family_id uuid references families,
  records_seen bigint not null default 0
);
create index on deposits (branch_id, day, amount, time);
create index on deposits (family_id, decision);

create table statements (
  id uuid primary key default gen_random_uuid(),
  number bigint generated always as identity,
  branch_id uuid not null references branches,
  skipped_sheets text[] not null,
  created_at timestamptz not null
);
create index on statements (branch_id, number);

create table statement_rows (
  statement_id uuid not null references statements on delete cascade,
  deposit_id uuid not null references deposits,
  position int not null,
  line int not null,
  primary key (statement_id, deposit_id)
);
create index on statement_rows (deposit_id);

-- The sums in the books that a deposit is, each named by its first payment.
create table deposit_payments (
  payment_id uuid primary key references payments,
  deposit_id uuid not null references deposits on delete cascade,
  -- The tap that booked it. Null if it had been recorded by hand.
  batch_id uuid,
  statement_id uuid references statements on delete set null
);
create index on deposit_payments (deposit_id);
create index on deposit_payments (statement_id);

-- The columns that a manager picked, by a hash of the file's header.
create table bank_layouts (
  branch_id uuid not null references branches on delete cascade,
  signature text not null,
  layout jsonb not null,
  primary key (branch_id, signature)
);

create index on payments (paid_on);
create index on refunds (created_at);

alter table invoices
  -- Of a month that the child left: when its refund must be back, and how the branch's rule worked it out.
  add refund_due_on date,
  add refund_lines jsonb;
create index on invoices (refund_due_on) where refund_due_on is not null;
`;
