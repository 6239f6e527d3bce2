export const endings = `
-- What an active enrollment and its invoices were before it was ended at once, by which that can be undone.
alter table enrollments add column before_ending jsonb;
create index on enrollments (last_day) where before_ending is not null;
`;
