export const lostDays = `
-- What had been marked, planned or said for a child at a coming session where they have lost their place.
-- mark, trips and skips are whole rows of attendance, trips and ride_skips, so a required column added there goes in here too.
create table lost_days (
  session_id uuid not null references sessions on delete cascade,
  child_id uuid not null references children on delete cascade,
  -- How long after the session's end its last stop is.
  ride_home_min int not null,
  mark jsonb not null,
  trips jsonb not null,
  skips jsonb not null,
  primary key (session_id, child_id)
);
create index on lost_days (child_id);
`;
