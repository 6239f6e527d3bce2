export const news = `
create table chat_messages (
  id uuid primary key default gen_random_uuid(),
  branch_id uuid not null references branches,
  author_id uuid not null references parents,
  body text not null check (char_length(body) <= 1000),
  pinned boolean generated always as (pinned_at is not null) stored,
  pinned_at timestamptz,
  removed_at timestamptz,
  created_at timestamptz not null
);
create index on chat_messages (branch_id, pinned_at) where pinned_at is not null;
`;
