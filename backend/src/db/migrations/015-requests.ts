export const requests = `
-- What the writes that came with an Idempotency-Key have done: a record for each step, or the whole answer.
create table requests (
  key text not null,
  owner text not null,
  step text not null,
  sender text,
  fingerprint text,
  record_id text,
  answer bytea,
  created_at timestamptz not null,
  primary key (key, owner, step)
);
-- Sealed, so it would not shrink.
alter table requests alter answer set storage external;

insert into requests (key, owner, step, record_id, created_at)
select encode(sha256(convert_to(call || chr(10) || key, 'UTF8')), 'hex'), owner, step, record_id, at
from (
  select 'PATCH /sessions/' || session_id || '/roster', idempotency_key, actor_id, '', id::text, created_at
  from roster_events
  union all
  select 'POST /payments/' || payment_id || '/refunds', idempotency_key, recorded_by, '', id::text, created_at
  from refunds
  union all
  select 'POST /branches/' || c.branch_id || '/classes', idempotency_key, p.id, '', c.id::text, now()
  from classes c join parents p on p.admin_branch_id = c.branch_id
  union all
  select 'POST /enrollments/' || e.id || '/autopay', idempotency_key, ch.parent_id, '', s.id::text, s.created_at
  from subscriptions s join enrollments e on e.id = s.enrollment_id join children ch on ch.id = e.child_id
  union all
  select case method
      when 'autopay' then 'POST /enrollments/' || i.enrollment_id || '/autopay'
      when 'card_once' then 'POST /invoices/' || i.id || '/pay'
      else 'POST /invoices/' || i.id || '/manual-payment' end,
    idempotency_key, coalesce(recorded_by, parent_id),
    case when recorded_by is null then i.id::text else '' end, p.id::text, p.created_at
  from payments p join invoices i on i.id = p.invoice_id
) made (call, key, owner, step, record_id, at)
where key is not null
on conflict do nothing;

alter table roster_events drop idempotency_key, drop request_hash;
alter table refunds drop idempotency_key, drop request_hash;
alter table classes drop idempotency_key, drop request_hash;
alter table subscriptions drop idempotency_key, drop request_hash;
alter table payments drop idempotency_key, drop request_hash;
-- The keys' indexes served these searches too.
create index on roster_events (session_id, id);
create index on refunds (payment_id);
create index on classes (branch_id);
create index on payments (invoice_id);

create index on requests using brin (created_at) with (autosummarize);
create index on notices using brin (created_at) with (autosummarize);

create index on notices (parent_id) where read_at is null;
`;
