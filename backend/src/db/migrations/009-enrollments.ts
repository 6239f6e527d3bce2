export const enrollments = `
-- When an unpaid seat is released. Where it is null, that is seven days after enrolling.
alter table enrollments add seat_held_until timestamptz;

alter table invoices
  -- What makes up the amount. Where it is null, the one line is the fee.
  add lines jsonb,
  -- Its enrollment is over, and it is owed only if the child came: what the roster last said.
  add attended boolean,
  -- The earlier enrollment whose debt it is, to which it returns if this one ends unpaid.
  add carried_from uuid references enrollments;
`;
