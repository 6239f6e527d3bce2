export const news = `
-- Drawn only while the branch is locked, so a room's revisions commit in rising order.
create sequence chat_revisions;

create table chat_messages (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  revision bigint not null default nextval('chat_revisions'),
  branch_id uuid not null references branches,
  author_id uuid not null references parents,
  client_id text,
  body text not null check (char_length(body) <= 1000),
  pinned boolean generated always as (pinned_at is not null) stored,
  pinned_at timestamptz,
  removed_at timestamptz,
  created_at timestamptz not null,
  unique (author_id, client_id),
  check (removed_at is null or (body = '' and pinned_at is null))
);
create index on chat_messages (branch_id, seq);
create index on chat_messages (branch_id, revision);
create index on chat_messages (branch_id, pinned_at) where pinned_at is not null;

-- A removed message takes the notices that quote it along.
create index on notices ((data ->> 'messageId')) where kind = 'news_pinned';

create table chat_reads (
  parent_id uuid not null references parents,
  branch_id uuid not null references branches,
  seq bigint not null,
  primary key (parent_id, branch_id)
);

create table chat_blocks (
  parent_id uuid not null references parents,
  blocked_id uuid not null references parents check (blocked_id <> parent_id),
  primary key (parent_id, blocked_id)
);

create table chat_mutes (
  branch_id uuid not null references branches,
  parent_id uuid not null references parents,
  primary key (branch_id, parent_id)
);

create table chat_reports (
  message_id uuid not null references chat_messages,
  parent_id uuid not null references parents,
  branch_id uuid not null references branches,
  reason text not null check (reason in ('abuse', 'spam', 'privacy', 'other')),
  created_at timestamptz not null,
  closed_at timestamptz,
  primary key (message_id, parent_id)
);
create index on chat_reports (branch_id) where closed_at is null;

create view chat_members as
  select id as parent_id, current_branch_id as branch_id from parents where deleted_at is null
  union
  select id, admin_branch_id from parents where admin_branch_id is not null and deleted_at is null
  union
  select children.parent_id, classes.branch_id
  from enrollments
  join children on children.id = child_id
  join classes on classes.id = class_id
  where status in ('pending', 'active');
`;
