export const seats = `
-- Of the guests of an overfull session, the last approved gives way. Two approvals can share an instant, so they are numbered.
create sequence makeup_approvals;
alter table makeup_requests add approval_number bigint,
  -- What the request was when a corrected mark withdrew it, and becomes again if the mark goes back to absent.
  add withdrawn_from text check (withdrawn_from in ('pending', 'approved'));

-- A day that a class had cancelled when it moved to another weekday. It is cancelled again if the class moves back.
create table days_off (
  class_id uuid not null references classes on delete cascade,
  date date not null,
  reason text not null,
  primary key (class_id, date)
);
`;
