export const books = `
alter table invoices
  -- An invoice of nothing is paid, and so is one that credit covers. Neither has a payment.
  drop constraint invoices_amount_check,
  add constraint amount_not_negative check (amount >= 0),
  drop constraint invoices_check,
  add constraint payment_settles check (payment_id is null or status in ('paid', 'refunded')),
  -- The invoices that one transfer was reported for share an id, and each keeps its part of the sum.
  add report_id uuid,
  add claimed_amount int,
  -- When it last became owed again, from which it is due anew.
  add reopened_at timestamptz,
  -- The latest automatic reminder: 1 before the due day, 2 after it.
  add reminder_stage int not null default 0;
create index on invoices (report_id) where claim_open;

-- A payment made the seat active, so undoing that payment makes it pending again.
alter table enrollments add paid_in boolean not null default true;
alter table enrollments alter paid_in set default false;

drop index one_payment_per_invoice;
alter table payments
  drop constraint payments_method_check,
  add constraint payments_method_check
    check (method in ('card_once', 'autopay', 'bank_transfer', 'cash', 'card_terminal', 'voucher')),
  -- One sum that pays several invoices has a row for each, and the later ones name the first.
  add part_of uuid references payments,
  -- The day that the money came, where it was recorded on a later one.
  add backdated_to date;
alter table payments add paid_on date not null
  generated always as (coalesce(backdated_to, (created_at at time zone 'Asia/Seoul')::date)) stored;
create index on payments (part_of) where part_of is not null;
create index on payments (invoice_id) where surplus;

alter table refunds
  -- Whose money goes back. If credit paid that invoice, it goes back on a payment of another.
  add invoice_id uuid references invoices,
  -- With no payment nothing went back: the family keeps the sum as credit.
  alter payment_id drop not null,
  -- The part that had paid the invoice, and is not owed again. The rest had been paid too much.
  add of_price int;
update refunds r set invoice_id = p.invoice_id, of_price = case when p.surplus then 0 else r.amount end
from payments p where p.id = r.payment_id;
alter table refunds alter invoice_id set not null, alter of_price set not null,
  add check (of_price between 0 and amount);
create index on refunds (invoice_id);

-- A line added to an invoice after it was issued.
create table adjustments (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null references invoices,
  kind text not null check (kind in ('adjustment', 'write_off', 'cancelled_lesson', 'leave', 'leaving')),
  amount int not null check (amount <> 0),
  reason text not null default '',
  date date,
  recorded_by uuid references parents,
  created_at timestamptz not null
);
create index on adjustments (invoice_id);
insert into adjustments (id, invoice_id, kind, amount, reason, recorded_by, created_at)
select id, invoice_id, 'write_off', -amount, reason, recorded_by, created_at from write_offs;
drop table write_offs cascade;
alter table corrections rename write_off_id to adjustment_id;
alter table corrections add foreign key (adjustment_id) references adjustments;

-- Whatever is written, an invoice's amount is the sum of its price's lines and the adjustments that stand.
create function total_invoice() returns trigger language plpgsql as $$
begin
  new.lines = coalesce(new.lines, jsonb_build_array(jsonb_build_object('kind', 'fee', 'amount', new.amount)));
  new.amount = (select sum((line->>'amount')::int) from jsonb_array_elements(new.lines) line) + (
    select coalesce(sum(amount), 0) from adjustments a
    where invoice_id = new.id and not exists (select from corrections where adjustment_id = a.id));
  return new;
end $$;
create trigger totalled before update of amount, lines on invoices
  for each row execute function total_invoice();

create function total_adjusted() returns trigger language plpgsql as $$
begin
  update invoices set lines = lines
  where id = (select invoice_id from adjustments where id = (to_jsonb(new)->>tg_argv[0])::uuid);
  return null;
end $$;
create trigger adjusted after insert on adjustments
  for each row execute function total_adjusted('id');
create trigger adjustment_undone after insert on corrections
  for each row when (new.adjustment_id is not null) execute function total_adjusted('adjustment_id');
update invoices set lines = lines where id in (select invoice_id from adjustments);

-- Money that an invoice drew from its family's credit at its branch or, if negative, gave to it.
-- No credit is stored: it is what those invoices have given and not drawn.
create table credit_moves (
  id bigint generated always as identity primary key,
  invoice_id uuid not null references invoices,
  amount int not null check (amount <> 0),
  created_at timestamptz not null
);
create index on credit_moves (invoice_id);

-- A branch with no row has every rule off.
create table branch_pricing (
  branch_id uuid primary key references branches,
  sibling_percent int not null default 0 check (sibling_percent between 0 and 100),
  prorate_first_month boolean not null default false,
  due_day int check (due_day between 1 and 31),
  refund_rule text not null default 'sports_facility' check (refund_rule in ('sports_facility', 'academy'))
);

-- A discount or an extra on every invoice that an enrollment is issued until it is ended.
create table standing_lines (
  id uuid primary key default gen_random_uuid(),
  enrollment_id uuid not null references enrollments on delete cascade,
  amount int not null check (amount <> 0),
  reason text not null,
  created_at timestamptz not null,
  ended_at timestamptz
);
create index on standing_lines (enrollment_id);

-- The few, among years of settled ones, that may be owed either way.
create index on invoices (enrollment_id) where status in ('unpaid', 'failed', 'void') or claim_open or keepable is not null;
`;
