export const browser = `
-- The legal details that the public pages give. The table has exactly one row.
create table academy (
  id boolean primary key default true check (id),
  business_name text,
  representative text,
  registration_number text,
  address text,
  phone text,
  email text,
  privacy_officer text
);
insert into academy default values;
`;
