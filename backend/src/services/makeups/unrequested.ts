import {
  absenceRefusal,
  MAKEUP_WINDOW_DAYS,
  type makeupsApi,
  type Output,
  seoulDay,
  shiftDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { ofFamilies } from '../families/children';

type Absence = Output<typeof makeupsApi.unrequested>['items'][number];

export async function listUnrequested({ db, clock, scope }: CallerContext) {
  const today = seoulDay(clock.now());
  const { rows } = await sql<Absence & { makeup: boolean }>`
    select ch.id as child_id, ch.name as child_name, s.id as missed_session_id, s.date, p.makeup,
      (select title from classes where id = s.class_id)
    from children ch,
      lateral (select * from places
        where child_id = ch.id and date between ${shiftDay(today, -MAKEUP_WINDOW_DAYS)} and ${today} offset 0) p,
      lateral (select * from sessions where id = p.session_id limit 1) s,
      lateral (select * from attendance where (session_id, child_id) = (s.id, ch.id) limit 1) a
    where ${ofFamilies(scope.familyIds)} and ch.deleted_at is null and a.status = 'absent' and s.status <> 'cancelled'
      and not exists (select from makeup_requests
        where (child_id, missed_session_id) = (ch.id, s.id) and status <> 'withdrawn' offset 0)
    order by s.date, s.start_time, ch.name`.execute(db);
  return {
    items: rows.filter(row => !absenceRefusal({ ...row, absent: true }, today)),
  };
}
