export const duties = `
-- An owner holds that duty at every branch, also at one that is added later.
create function seat_owners() returns trigger language plpgsql as $$
begin
  insert into staff (branch_id, parent_id, duty)
    select distinct new.id, parent_id, duty from staff where duty = 'owner';
  return null;
end $$;
create trigger branch_added after insert on branches
  for each row execute function seat_owners();

-- An account whose number was freed for its owner has an empty one until it gives its own.
alter table parents drop constraint one_account_per_phone;
create unique index one_account_per_phone on parents (phone) where phone <> '';
create index on parents (phone);
-- A phone reads its account whenever its socket opens, and so learns at once what the desk did.
create trigger number_changed after update on parents for each row when (old.phone <> new.phone)
  execute function close_sockets('user:');

-- The manager who gave a reset code at the desk.
alter table codes add given_by uuid references parents;
create index on notices ((data ->> 'guardianId')) where kind = 'desk_code_given';

-- A notice to staff names its branch, so that it opens there and goes when the duty does.
update notices set data = data || jsonb_build_object('workplaceId', admin_branch_id)
  from parents where parents.id = parent_id and admin_branch_id is not null
  and kind in ('child_outside_rule', 'left_owing', 'makeup_requested', 'message_reported',
    'refund_owed', 'transfer_reported', 'transfer_waiting');

-- It has no foreign keys, because an entry outlives the records that it names.
create table audit_entries (
  id bigint generated always as identity primary key,
  branch_id uuid not null,
  at timestamptz not null,
  action text not null,
  -- Null for the operator's command.
  actor_id uuid,
  -- The network address that staff acted from.
  origin text,
  parent_id uuid,
  family_id uuid,
  child_id uuid,
  class_id uuid,
  invoice_id uuid,
  before jsonb not null,
  after jsonb not null,
  reason text
);
create index on audit_entries (branch_id, at, id);
create index on audit_entries (branch_id, action, at);
create index on audit_entries (at);
create index on audit_entries (actor_id, at);
create index on audit_entries (parent_id) where parent_id is not null;
create index on audit_entries (family_id) where family_id is not null;
create index on audit_entries (child_id) where child_id is not null;
create index on audit_entries ((before ->> 'phone')) where before ->> 'phone' is not null;
create index on audit_entries ((after ->> 'phone')) where after ->> 'phone' is not null;

-- Erasing a person takes details out of an entry. Nothing else may change one.
create function refuse_audit_edit() returns trigger language plpgsql as $$
begin
  raise 'The audit log cannot be edited';
end $$;
create trigger audit_edited before update on audit_entries for each row when (
  to_jsonb(new) - 'origin' - 'reason' #- '{before,phone}' #- '{after,phone}'
    <> to_jsonb(old) - 'origin' - 'reason' #- '{before,phone}' #- '{after,phone}'
  or not to_jsonb(old) @> jsonb_strip_nulls(to_jsonb(new)))
  execute function refuse_audit_edit();
`;
