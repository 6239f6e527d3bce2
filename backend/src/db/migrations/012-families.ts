export const families = `
-- The number of a deleted account, kept only while it owes tuition.
alter table parents add debt_phone text check (debt_phone is null or deleted_at is not null);
create index on parents (id) where debt_phone is not null;
`;
