export const accounts = `
create table branches (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  district text not null,
  search_text text not null,
  phone text,
  address text,
  bank_name text,
  bank_account text,
  bank_holder text,
  check (num_nulls(bank_name, bank_account, bank_holder) in (0, 3))
);

create table parents (
  id uuid primary key default gen_random_uuid(),
  auth_id text not null unique default gen_random_uuid(),
  name text not null,
  phone text constraint one_account_per_phone unique,
  email text check (email = lower(email)),
  phone_confirmed boolean not null default false,
  email_confirmed boolean not null default false,
  birth_date date,
  password_hash text,
  language text not null check (language in ('en', 'ko')),
  current_branch_id uuid not null references branches,
  role text not null default 'parent' check (role in ('parent', 'admin')),
  admin_branch_id uuid references branches,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((role = 'admin') = (admin_branch_id is not null)),
  check ((phone is null) = (deleted_at is not null)),
  check (email is not null or not email_confirmed)
);
-- An address that was only typed in cannot keep its real owner out.
create unique index one_account_per_email on parents (email) where email_confirmed;
create index on parents (current_branch_id);
create index on parents (admin_branch_id) where admin_branch_id is not null;

create table consents (
  parent_id uuid not null references parents,
  kind text not null check (kind in ('terms', 'guardian')),
  version text not null,
  given_at timestamptz not null,
  primary key (parent_id, kind, version)
);

create table children (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid not null references parents,
  name text not null,
  birth_date date check (birth_date is not null or deleted_at is not null),
  gender text not null check (gender in ('M', 'F')),
  school text not null,
  district text not null,
  grade int not null check (grade between 1 and 12),
  school_year int not null,
  deleted_at timestamptz
);
create index on children (parent_id);

create table devices (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid not null references parents,
  name text,
  -- The newest generation of refresh token that has been presented.
  used_generation int not null default 0,
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  expires_at timestamptz not null
);
create index on devices (parent_id);
create index on devices (expires_at);

create table refresh_tokens (
  hash text primary key,
  device_id uuid not null references devices on delete cascade,
  generation int not null
);
create index on refresh_tokens (device_id);

create table codes (
  parent_id uuid not null references parents,
  purpose text not null check (purpose in ('sign_in', 'reset', 'confirm_sms', 'confirm_email')),
  request_id uuid not null unique,
  channel text not null check (channel in ('sms', 'email')),
  sent_to text not null,
  -- Null until the code has been drawn and sent.
  hash text,
  tries int not null,
  expires_at timestamptz not null,
  primary key (parent_id, purpose)
);

create table throttles (
  key text primary key,
  hits timestamptz[] not null,
  expires_at timestamptz not null
);

create table notices (
  id bigint generated always as identity primary key,
  parent_id uuid not null references parents,
  kind text not null,
  data jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notices (parent_id, id);

-- However a sign-in ends or a role changes, every server closes the sockets concerned.
create function close_sockets() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', json_build_object('topics', array[tg_argv[0] || old.id])::text);
  return null;
end $$;
create trigger signed_out after delete on devices
  for each row execute function close_sockets('device:');
create trigger role_changed after update on parents
  for each row when (old.admin_branch_id is distinct from new.admin_branch_id)
  execute function close_sockets('user:');
`;
