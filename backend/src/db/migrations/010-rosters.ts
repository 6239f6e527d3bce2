export const rosters = `
alter table attendance
  -- Nothing looks a row up by its random id, and every save had to index it.
  drop constraint attendance_id_key,
  -- The roster_events row that last changed each value; 0 before any that is known.
  add column status_revision bigint not null default 0,
  add column shuttle_revision bigint not null default 0,
  -- The mark comes from a scan after the session's end, and no coach has settled it.
  add column late_scan boolean not null default false;

update attendance a set late_scan = true
from sessions s
where s.id = a.session_id and a.method = 'qr' and a.status = 'present'
  and a.scanned_at >= (s.date + s.start_time + s.duration_min * interval '1 minute') at time zone 'Asia/Seoul';

create index on attendance (session_id) where late_scan;
create index on makeup_requests (missed_session_id);
`;
