export const management = `
create table closures (
  id uuid primary key default gen_random_uuid(),
  branch_id uuid not null references branches,
  first_day date not null,
  last_day date not null check (last_day >= first_day),
  reason text not null
);
create index on closures (branch_id, last_day);

-- Reopening restores the sessions that the closure cancelled, and none cancelled on its own.
alter table sessions add closure_id uuid references closures on delete set null,
  add check (closure_id is null or status = 'cancelled');
create index on sessions (closure_id) where closure_id is not null;

-- A retired class takes nobody new, and meets up to and including this day.
alter table classes add meets_until date,
  add check (meets_until is null or not active);
`;
