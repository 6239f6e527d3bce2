export const rooms = `
create table branch_bars (
  branch_id uuid not null references branches,
  parent_id uuid not null references parents,
  created_at timestamptz not null,
  primary key (branch_id, parent_id)
);

-- Numbers that a muted or barred account has given up, as keyed hashes.
create table restricted_numbers (
  number_hash text not null,
  parent_id uuid not null references parents,
  primary key (number_hash, parent_id)
);

create or replace view chat_members as
  select id as parent_id, current_branch_id as branch_id from parents
  where deleted_at is null and not exists (
    select from branch_bars bar where (bar.branch_id, bar.parent_id) = (current_branch_id, parents.id))
  union
  select id, admin_branch_id from parents where admin_branch_id is not null and deleted_at is null
  union
  select children.parent_id, classes.branch_id
  from enrollments
  join children on children.id = child_id
  join classes on classes.id = class_id
  where enrollments.status in ('pending', 'active') and not exists (
    select from branch_bars bar where (bar.branch_id, bar.parent_id) = (classes.branch_id, children.parent_id));

alter table chat_messages
  add visitor boolean not null default false,
  -- Whoever could see it only as a pin must learn that it no longer is one.
  add was_pinned boolean not null default false;
update chat_messages m set visitor = true
where not exists (
    select from enrollments e
    join children on children.id = e.child_id
    join classes on classes.id = e.class_id
    where children.parent_id = m.author_id and classes.branch_id = m.branch_id and e.status in ('active', 'ended'))
  and not exists (select from parents where id = m.author_id and admin_branch_id = m.branch_id)
  and not exists (select from operator_actions where parent_id = m.author_id and branch_id = m.branch_id);

-- A visitor's history starts where she chose the branch or took a seat there. That is kept
-- as a place among the messages, which unlike a time does not depend on any server's clock.
create index on chat_messages (seq);
create function last_message_seq() returns bigint language sql stable
  as 'select coalesce(max(seq), 0) from chat_messages';
alter table parents add news_after bigint not null default last_message_seq();
alter table enrollments add news_after bigint not null default last_message_seq();

-- 1.0.0 did not record when a branch was chosen, so sign-up stands in for it.
create index messages_by_time on chat_messages (created_at, seq);
update parents p set news_after = coalesce((
  select seq from chat_messages where created_at < p.created_at order by created_at desc, seq desc limit 1), 0);
update enrollments e set news_after = coalesce((
  select seq from chat_messages where created_at < e.created_at order by created_at desc, seq desc limit 1), 0)
where status in ('pending', 'active');
drop index messages_by_time;

create function start_visit() returns trigger language plpgsql as $$
begin
  new.news_after := last_message_seq();
  return new;
end $$;
create trigger branch_chosen before update of current_branch_id on parents
  for each row when (old.current_branch_id <> new.current_branch_id)
  execute function start_visit();

-- However an enrollment becomes or stops being active, the family's sockets look again at what they may hear.
create function recheck_rooms() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', format('{"topics":["user:%s"],"event":{"type":"rooms"}}', parent_id))
  from children where id = new.child_id;
  return null;
end $$;
create trigger standing_changed after update of status on enrollments
  for each row when ((old.status = 'active') <> (new.status = 'active'))
  execute function recheck_rooms();

create index on notices ((data ->> 'messageId')) where kind = 'message_reported';
create index on chat_messages (branch_id, revision) where removed_at is not null;
`;
