export const signIn = `
create index on parents (email);

-- A code belongs to whoever's guesses at it are counted, so an account may have
-- several. One with no account or destination is a decoy, and is never drawn.
alter table codes drop constraint codes_pkey;
alter table codes
  add column subject text,
  add column resend_at timestamptz,
  alter column parent_id drop not null,
  alter column channel drop not null,
  alter column sent_to drop not null;
update codes set subject = parent_id || case when purpose like 'confirm%' then ':confirming' else '' end;
alter table codes
  add primary key (subject, purpose),
  add check (num_nulls(parent_id, channel, sent_to) in (0, 3));
create index on codes (parent_id);
`;
