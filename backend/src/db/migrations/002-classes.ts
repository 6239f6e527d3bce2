export const classes = `
create domain year_month as char(7) check (value ~ '^[0-9]{4}-(0[1-9]|1[0-2])$');

create table classes (
  id uuid primary key default gen_random_uuid(),
  branch_id uuid not null references branches,
  type text not null check (type in ('team', 'open', 'private')),
  title text not null,
  weekday int not null check (weekday between 0 and 6),
  start_time time not null,
  duration_min int not null check (duration_min > 0),
  grade_min int not null,
  grade_max int not null,
  gender text not null check (gender in ('M', 'F', 'mixed')),
  district text,
  capacity int not null check (capacity > 0),
  monthly_fee int not null check (monthly_fee > 0),
  active boolean not null default true,
  -- Sessions have been generated up to and including this day.
  scheduled_through date not null,
  idempotency_key text,
  request_hash text,
  check (1 <= grade_min and grade_min <= grade_max and grade_max <= 12),
  check (type <> 'team' or (district is not null and gender <> 'mixed')),
  check (type <> 'private' or capacity <= 4)
);
create unique index on classes (branch_id, idempotency_key);

create table enrollments (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references children,
  class_id uuid not null references classes,
  start_month year_month not null,
  end_month year_month check (end_month >= start_month),
  -- An end that the branch has set, which the parent cannot put off.
  branch_end_month year_month,
  status text not null check (status in ('pending', 'active', 'ended', 'cancelled')),
  -- The child is on the rosters from first_day to last_day, both included.
  first_day date not null,
  last_day date,
  -- The family has been told that the unpaid seat is about to go.
  reminded boolean not null default false,
  created_at timestamptz not null,
  check (status in ('pending', 'active') or last_day is not null)
);
create unique index one_seat_per_child on enrollments (class_id, child_id)
  where status in ('pending', 'active');
create index on enrollments (class_id);
create index on enrollments (child_id);
create index on enrollments (created_at) where status = 'pending';
create index on enrollments (end_month) where status = 'active' and end_month is not null;

-- Services check seats first, to explain a refusal; this makes overselling impossible.
create function keep_to_capacity() returns trigger language plpgsql as $$
declare seats int;
begin
  select capacity into seats from classes where id = new.class_id for no key update;
  if (select count(*) from enrollments
      where class_id = new.class_id and status in ('pending', 'active')) > seats then
    raise check_violation using constraint = 'within_capacity';
  end if;
  return null;
end $$;
create trigger within_capacity after insert on enrollments
  for each row when (new.status in ('pending', 'active'))
  execute function keep_to_capacity();
`;
