export const absences = `
-- A family's word that a child cannot come. It is about a day, so a session that moves to another leaves it behind.
create table absence_notices (
  child_id uuid not null references children on delete cascade,
  date date not null,
  -- Null covers every session of that day, also one that the child gets later.
  session_id uuid references sessions on delete cascade,
  reason text,
  created_at timestamptz not null
);
create unique index one_absence_notice on absence_notices (child_id, date, coalesce(session_id, child_id));
create index on absence_notices (session_id);

alter table makeup_requests
  add withdrawn_by_family boolean not null default false,
  -- The slot for which staff have asked another, and why, until the parent picks one.
  add turned_down_session_id uuid references sessions on delete set null,
  add turned_down_reason text;

-- Whether families are credited a cancelled lesson's share.
alter table sessions add credited boolean not null default false;
alter table closures add credited boolean not null default false;
alter table days_off add credited boolean not null default false;

create index on sessions (class_id, date) where credited;

-- The shares in force, so that holding the lesson after all can take them back.
create table lesson_credits (
  session_id uuid not null references sessions on delete cascade,
  invoice_id uuid not null references invoices,
  adjustment_id uuid not null references adjustments,
  primary key (session_id, invoice_id)
);
create index on lesson_credits (invoice_id);
-- A share also goes with a change of class, which the server itself may call off.
alter table corrections alter recorded_by drop not null;

-- The notices that also go out by text or e-mail.
create table outgoing_notices (
  notice_id bigint primary key references notices on delete cascade,
  -- The family that was told, or else the one account.
  household uuid not null,
  topic text not null,
  urgent boolean not null,
  state text not null default 'waiting' check (state in ('waiting', 'addressed', 'sent'))
);
create index on outgoing_notices (urgent, household) where state = 'waiting';

-- Holds only the switches that the account has touched.
create table notice_settings (
  parent_id uuid primary key references parents,
  switches jsonb not null
);

create table class_notices (
  id uuid primary key default gen_random_uuid(),
  class_id uuid not null references classes on delete cascade,
  author_id uuid not null references parents,
  body text not null,
  -- The children who were in the class then.
  child_ids uuid[] not null,
  created_at timestamptz not null
);
create index on class_notices (class_id, created_at);
create index on notices ((data ->> 'classNoticeId')) where kind = 'class_notice';

create index on makeup_requests (created_at, id);
`;
