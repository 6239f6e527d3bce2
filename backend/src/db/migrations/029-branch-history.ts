export const branchHistory = `
-- Deleting a session looks here for the requests that were turned down for it.
create index on makeup_requests (turned_down_session_id) where turned_down_session_id is not null;

-- The auto-pay that stops when a guardian leaves.
create index on subscriptions (parent_id);

-- A room's visitors are listed newest first.
drop index parents_current_branch_id_idx;
create index on parents (current_branch_id, created_at, id);
`;
