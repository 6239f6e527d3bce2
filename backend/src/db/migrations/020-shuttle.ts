export const shuttle = `
create table vans (
  id uuid primary key default gen_random_uuid(),
  branch_id uuid not null references branches,
  name text not null,
  seats int not null check (seats > 0),
  plate text,
  retired boolean not null default false
);
create index on vans (branch_id);

create table stops (
  id uuid primary key default gen_random_uuid(),
  branch_id uuid not null references branches,
  name text not null,
  retired boolean not null default false
);
create index on stops (branch_id);

-- An enrollment's usual ride, in one direction.
create table rides (
  enrollment_id uuid not null references enrollments on delete cascade,
  direction text not null check (direction in ('to_class', 'home')),
  van_id uuid not null references vans,
  stop_id uuid not null references stops,
  time time not null,
  -- The class's weekday, and its start or end, when the ride was set. If either has changed, the ride needs a look.
  weekday int not null,
  class_time time not null,
  -- Sessions have been ticked up to and including this day.
  ticked_through date not null,
  primary key (enrollment_id, direction)
);
create index on rides (van_id);

create table ride_requests (
  enrollment_id uuid primary key references enrollments on delete cascade,
  to_class boolean not null,
  to_class_stop_id uuid references stops,
  home boolean not null,
  home_stop_id uuid references stops,
  note text not null,
  -- Null while it waits. A request that is granted is deleted.
  decline_reason text
);

-- One child's planned way to or from one session. Usual rides are copied here, so that changing one leaves the past alone.
create table trips (
  session_id uuid not null,
  child_id uuid not null,
  direction text not null check (direction in ('to_class', 'home')),
  van_id uuid not null references vans,
  stop_id uuid not null references stops,
  time time not null,
  class_time time not null,
  -- False once staff have planned this day by hand; the usual ride then leaves it be.
  usual boolean not null,
  primary key (session_id, child_id, direction),
  foreign key (session_id, child_id) references attendance on delete cascade on update cascade
);

-- A family's word that a child will not ride.
create table ride_skips (
  session_id uuid not null,
  child_id uuid not null,
  direction text not null check (direction in ('to_class', 'home')),
  primary key (session_id, child_id, direction),
  foreign key (session_id, child_id) references attendance on delete cascade on update cascade
);

create table runs (
  id uuid primary key default gen_random_uuid(),
  van_id uuid not null references vans,
  date date not null,
  direction text not null check (direction in ('to_class', 'home')),
  class_time time not null,
  -- As its events stood when the last of them arrived.
  status text not null default 'planned' check (status in ('planned', 'started', 'finished')),
  unique (van_id, date, direction, class_time)
);

-- Rows are only ever added. A mistake is taken back by a further event.
create table run_events (
  run_id uuid not null references runs,
  id text not null,
  event jsonb not null,
  child_id uuid references children,
  sent_by uuid not null references parents,
  received_at timestamptz not null,
  primary key (run_id, id)
);
create index on run_events (child_id);

-- What a run's events say of each child, for the queries of rosters and Home. It depends on no tick, session or enrollment.
create table run_riders (
  run_id uuid not null references runs,
  child_id uuid not null references children,
  date date not null,
  direction text not null check (direction in ('to_class', 'home')),
  session_id uuid references sessions on delete set null,
  stop_id uuid references stops,
  time time,
  state text not null check (state in ('aboard', 'got_off', 'returned', 'no_show')),
  at timestamptz not null,
  boarded_at timestamptz,
  not_met_at timestamptz,
  met_by text,
  primary key (run_id, child_id)
);
create index on run_riders (session_id, child_id);
create index on run_riders (child_id, date);

-- The alerts that staff have been sent, so that none is sent twice.
create table run_alerts (
  run_id uuid not null references runs,
  alert text not null,
  primary key (run_id, alert)
);

-- The history entry in which cancelling or moving the session took the tick away. Unlike a coach's, that untick may be overruled by a usual ride.
alter table attendance add cleared_revision bigint not null default 0;
`;
