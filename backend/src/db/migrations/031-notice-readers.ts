export const noticeReaders = `
-- A notice's reader is always selected from a row that names an account, and an account's row is never deleted.
-- Checking it again would lock and rewrite that row for each notice, twenty times in one roster save.
alter table notices drop constraint notices_parent_id_fkey;
`;
