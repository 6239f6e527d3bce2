export const imports = `
-- The desk needs only a child's name and grade.
alter table children
  drop constraint children_check,
  alter gender drop not null,
  -- The branch whose desk entered these details, until a guardian saves them.
  add entered_by uuid references branches;

alter table families
  -- When a manager recorded the guardian's consent, and who she was.
  add consent_at timestamptz,
  add consent_by uuid references parents,
  add merged_into uuid references families;
create unique index one_family_per_number on families (branch_id, contact_phone) where first_guardian_id is null;
create index on families (merged_into) where merged_into is not null;

-- The child attended before the branch's list was imported, so first_day is not when they joined.
alter table enrollments add imported boolean not null default false;

create table imports (
  id uuid primary key default gen_random_uuid(),
  branch_id uuid not null references branches,
  created_by uuid not null references parents,
  created_at timestamptz not null,
  number bigint generated always as identity,
  bill_from year_month not null,
  -- What the file's class names stand for, which the branch's next import starts from.
  class_choices json not null,
  -- These four hold personal data, and are emptied within a day.
  draft json,
  choices json,
  leftovers json,
  phones text[],
  committed_at timestamptz,
  -- The ids of the families, children and enrollments that its commit made.
  made json,
  undone_at timestamptz
);
create index on imports (branch_id, number);
create index on imports (created_at) where phones is not null;

-- A child as a branch's list or desk had them, so that the same row is known after a parent's
-- corrections. Of a deleted child only the key stays, so that an old list does not bring them back.
create table listed_children (
  branch_id uuid not null references branches,
  -- A keyed hash of the number and the name.
  key text not null,
  birth_date date,
  child_id uuid references children on delete cascade,
  -- A keyed hash of the unconfirmed number that a manager said is this family's.
  vouched_for text,
  import_id uuid,
  deleted_at timestamptz,
  unique (child_id, branch_id, key)
);
create index on listed_children (branch_id, key);
create index on listed_children (deleted_at) where deleted_at is not null;

-- Undoing an import deletes enrollments, and each deletion looks for these.
create index on invoices (carried_from) where carried_from is not null;

-- Hands whatever refers to one row over to another row of its table. It goes by the foreign keys,
-- so that no table is forgotten. Where the other has such a record already, this one's stays behind.
create function hand_over(parent regclass, giver uuid, taker uuid, left_alone text[]) returns void
language plpgsql as $$
declare
  link record;
  place tid;
begin
  for link in
    select conrelid::regclass as child, attname from pg_constraint
    join pg_attribute on attrelid = conrelid and array[attnum] = conkey
    where confrelid = parent and conrelid::regclass::text <> all (left_alone)
  loop
    for place in execute format('select ctid from %s where %I = $1 for update', link.child, link.attname) using giver loop
      begin
        execute format('update %s set %I = $1 where ctid = $2', link.child, link.attname) using taker, place;
      exception when unique_violation then null;
      end;
    end loop;
  end loop;
end $$;
`;
