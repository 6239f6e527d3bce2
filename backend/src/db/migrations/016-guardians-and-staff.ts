export const guardiansAndStaff = `
-- A family that an account founds takes that account's id.
create table families (
  id uuid primary key default gen_random_uuid(),
  first_guardian_id uuid not null references parents,
  created_at timestamptz not null
);
insert into families select id, id, created_at from parents;
create index on families (first_guardian_id);

create table guardians (
  family_id uuid not null references families,
  parent_id uuid not null references parents,
  access text not null,
  created_at timestamptz not null,
  primary key (family_id, parent_id)
);
insert into guardians select id, id, 'full', created_at from parents where deleted_at is null;
create index on guardians (parent_id);

alter table children rename parent_id to family_id;
alter table children drop constraint children_parent_id_fkey,
  add foreign key (family_id) references families;

-- Whom a branch calls about a family.
create view family_contacts as
  select f.id, p.id as parent_id, p.name, p.phone, p.debt_phone, f.created_at, p.deleted_at
  from families f join parents p on p.id = f.first_guardian_id;

-- A duty means only what the table of actions says, so no list of them is kept here.
create table staff (
  branch_id uuid not null references branches,
  parent_id uuid not null references parents,
  duty text not null,
  primary key (branch_id, parent_id)
);
insert into staff select admin_branch_id, id, 'manager' from parents where role = 'admin';
create index on staff (parent_id);

-- admin_branch_id is the branch being worked at, and grants nothing.
alter table parents drop role;

create or replace view chat_members as
  select parent_id, branch_id from (
    select id as parent_id, current_branch_id as branch_id from parents where deleted_at is null
    union all
    select guardians.parent_id, classes.branch_id
    from enrollments
    join children on children.id = child_id
    join guardians using (family_id)
    join classes on classes.id = class_id
    where enrollments.status in ('pending', 'active')) member
  where not exists (
    select from branch_bars bar where (bar.branch_id, bar.parent_id) = (member.branch_id, member.parent_id))
  union
  select parent_id, branch_id from staff;

-- A socket keeps the standing that it signed in with, so any change to that closes it.
create function close_sockets_of_account() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', format('{"topics":["user:%s"]}', coalesce(old.parent_id, new.parent_id)));
  return null;
end $$;
create trigger duty_changed after insert or update or delete on staff
  for each row execute function close_sockets_of_account();
create trigger guardian_changed after insert or update or delete on guardians
  for each row execute function close_sockets_of_account();

-- However a seat is taken, paid for or given up, the family's sockets look again at what they may hear.
create or replace function recheck_rooms() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', format('{"topics":["user:%s"],"event":{"type":"rooms"}}', parent_id))
  from children join guardians using (family_id) where children.id = new.child_id;
  return null;
end $$;
create or replace trigger standing_changed after insert or update of status on enrollments
  for each row execute function recheck_rooms();

-- A saved card is its payer's own.
alter table subscriptions add parent_id uuid references parents;
update subscriptions s set parent_id = ch.family_id
  from enrollments e join children ch on ch.id = e.child_id where e.id = s.enrollment_id;
alter table subscriptions alter parent_id set not null;
alter table payments rename new_plan to new_subscription;
update payments
  set new_subscription = new_subscription - 'idempotencyKey' - 'requestHash' || jsonb_build_object('parentId', parent_id)
  where new_subscription is not null;
`;
