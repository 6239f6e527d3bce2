export const invitations = `
-- A family that a desk enters has a contact, and no guardian until its invitation is accepted.
alter table families
  alter first_guardian_id drop not null,
  add contact_name text,
  add contact_phone text,
  add branch_id uuid references branches,
  add constraint family_has_contact check (first_guardian_id is not null or contact_name is not null);

create or replace view family_contacts as
  select f.id, p.id as parent_id, coalesce(p.name, f.contact_name) as name,
    case when p.id is null then f.contact_phone else p.phone end as phone,
    p.debt_phone, f.created_at, p.deleted_at
  from families f left join parents p on p.id = f.first_guardian_id;

-- Such a family pays at the desk, where no account is the payer.
alter table payments alter parent_id drop not null,
  add constraint card_has_payer check (parent_id is not null or recorded_by is not null) not valid;

-- Only open ones are kept. A family's invitation names the branch at which a newcomer starts.
create table invitations (
  id uuid primary key default gen_random_uuid(),
  code_hash text not null unique,
  phone text not null,
  branch_id uuid not null references branches,
  family_id uuid references families on delete cascade,
  access text,
  duty text,
  invited_by uuid not null references parents,
  expires_at timestamptz not null,
  check ((family_id is null) = (access is null) and (access is null) <> (duty is null))
);
create unique index one_invitation_per_number on invitations (phone, coalesce(family_id, branch_id));
create index on invitations (family_id);
create index on invitations (branch_id) where duty is not null;
create index on invitations (invited_by);

create table care_notes (
  child_id uuid primary key references children on delete cascade,
  allergies text not null,
  conditions text not null,
  health_consent_at timestamptz,
  -- The guardian who agreed, or the manager who recorded that one had.
  health_consent_by uuid references parents,
  must_be_met boolean,
  collectors jsonb not null,
  needs_check boolean not null,
  revision int not null,
  check (health_consent_at is not null or allergies || conditions = '')
);

-- The family as whose guardian the reader was told, so that the notice goes when they do.
alter table notices add family_id uuid;
create index on notices ((data ->> 'guardianId')) where kind in ('guardian_joined', 'guardian_left');
`;
