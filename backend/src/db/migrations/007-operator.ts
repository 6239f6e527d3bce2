export const operator = `
create table operator_actions (
  id bigint generated always as identity primary key,
  command text not null,
  parent_id uuid references parents,
  branch_id uuid references branches,
  reason text,
  done_by text not null,
  done_at timestamptz not null
);
`;
