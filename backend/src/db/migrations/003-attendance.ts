export const attendance = `
create table sessions (
  id uuid primary key default gen_random_uuid(),
  class_id uuid not null references classes,
  date date not null,
  -- Copied from the class, so that a new timetable leaves past sessions alone.
  start_time time not null,
  duration_min int not null,
  status text not null default 'scheduled' check (status in ('scheduled', 'done', 'cancelled')),
  cancel_reason text,
  attendance_method text check (attendance_method in ('manual', 'qr')),
  qr_token text unique,
  unique (class_id, date)
);

create table attendance (
  id uuid not null unique default gen_random_uuid(),
  session_id uuid not null references sessions,
  child_id uuid not null references children,
  status text check (status in ('present', 'absent', 'excused')),
  method text check (method in ('manual', 'qr')),
  shuttle boolean not null default false,
  marked_by uuid references parents,
  marked_at timestamptz,
  scanned_at timestamptz,
  primary key (session_id, child_id)
) with (fillfactor = 85);
create index on attendance (child_id);

-- One row for each save or scan: the change history, and what makes a save safe to repeat.
create table roster_events (
  id bigint generated always as identity primary key,
  session_id uuid not null references sessions,
  actor_id uuid not null references parents,
  method text not null check (method in ('manual', 'qr')),
  changes json not null,
  idempotency_key text,
  request_hash text,
  created_at timestamptz not null,
  unique (session_id, actor_id, idempotency_key)
);

create table makeup_requests (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references children,
  missed_session_id uuid not null references sessions,
  target_session_id uuid references sessions on delete set null,
  -- Why the request lost its target, until the parent picks another.
  slot_lost text check (slot_lost is null or target_session_id is null),
  note text not null,
  status text not null check (status in ('pending', 'approved', 'declined', 'withdrawn')),
  decline_reason text,
  created_at timestamptz not null,
  check (status <> 'approved' or target_session_id is not null)
);
create unique index one_makeup_per_absence on makeup_requests (missed_session_id, child_id)
  where status <> 'withdrawn';
create unique index one_makeup_per_slot on makeup_requests (child_id, target_session_id)
  where status in ('pending', 'approved');
create index on makeup_requests (child_id);
create index on makeup_requests (target_session_id);
create index on makeup_requests (created_at) where status = 'pending';

-- Who belongs at which session. Rosters, calendars and seat counts all read it.
create view places as
  select s.id as session_id, s.date, e.child_id, false as makeup, e.status = 'pending' as unpaid
  from sessions s
  join enrollments e on e.class_id = s.class_id
    and s.date between e.first_day and coalesce(e.last_day, 'infinity')
  union all
  select s.id, s.date, m.child_id, true, false
  from makeup_requests m
  join sessions s on s.id = m.target_session_id
  where m.status = 'approved' and not exists (
    select from enrollments e
    where e.child_id = m.child_id and e.class_id = s.class_id
      and s.date between e.first_day and coalesce(e.last_day, 'infinity'));
`;
