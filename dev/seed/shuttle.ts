import type { Db } from '@hoopbell/backend/db/connect';
import { idsOf } from '@hoopbell/backend/db/ids';
import { followUsualRides } from '@hoopbell/backend/flows/shuttle/followRides';
import { storeRunEvents } from '@hoopbell/backend/services/shuttle/events';
import { classTime } from '@hoopbell/backend/services/shuttle/expected';
import { loadRuns } from '@hoopbell/backend/services/shuttle/runs';
import {
  after,
  DIRECTIONS,
  MINUTE,
  passengersOf,
  ridersIn,
  type Run,
  type RunEvent,
  seoulDay,
  seoulInstant,
  shiftDay,
  timesOfRun,
  weekdayOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Cast } from './branch';
import type { Place } from './places';
import { nth } from './rows';

/** 분당 has no van, and so shows a branch without the shuttle's screens. */
const FLEETS: Record<
  string,
  Record<'vans' | 'stops' | 'drivers' | 'attendants', string[]> &
    Record<'note' | 'granny' | 'relation' | 'allergy', string>
> = {
  Songdo: {
    vans: ['Van 1', 'Van 2'],
    stops: [
      'Haesong School gate',
      'Central Park, block 103',
      'Lake Town, north gate',
      'Sinjeong School',
    ],
    drivers: ['Park Youngsik', 'Cho Byungho'],
    attendants: ['Oh Miyoung', 'Shin Kyungae'],
    granny: 'Kim Soonja',
    relation: 'grandmother',
    allergy: 'Peanuts',
    note: 'After-school care ends just before, at the main gate.',
  },
  강남: {
    vans: ['1호차', '2호차'],
    stops: ['도곡초 정문', '은마아파트 3동 앞', '개포타운 북문', '대치초 후문'],
    drivers: ['박영식', '조병호'],
    attendants: ['오미영', '신경애'],
    granny: '김순자',
    relation: '할머니',
    allergy: '땅콩',
    note: '돌봄교실 끝나고 정문에서 기다리겠습니다.',
  },
};

const DAYS_RECORDED = 2;

/** A run that goes to plan, as far as it has got by now. */
function eventsOf(
  run: Run,
  crew: { driver: string; attendant: string },
  now: Date,
) {
  const { date, classTime: gym } = run;
  const { first, last } = timesOfRun(run);
  const home = run.direction === 'home';
  const at = (time: string, minutes: number) => ({
    id: randomUUID(),
    at: after(seoulInstant(date, time), minutes * MINUTE).toISOString(),
  });
  const events: RunEvent[] = [
    { ...at(first, home ? 10 : -8), type: 'started', ...crew },
    ...ridersIn(run, 'waiting').flatMap(({ childId, time }): RunEvent[] => [
      { ...(home ? at(gym, 8) : at(time ?? gym, 0)), type: 'boarded', childId },
      {
        ...(home ? at(time ?? gym, 1) : at(gym, -6)),
        type: 'got_off',
        childId,
      },
    ]),
    {
      ...(home ? at(last, 9) : at(gym, -4)),
      type: 'finished',
      beltsChecked: true,
      vanChecked: true,
    },
  ];
  return events.filter(event => new Date(event.at) <= now);
}

/** Gives the children who rode last time a usual ride, and records their runs of the last days, all but one. */
export async function addShuttle(
  trx: Db,
  place: Place,
  { branchId, staffId, son }: Cast,
  now: Date,
) {
  const fleet = FLEETS[place.name];
  if (!fleet) return;
  const today = seoulDay(now);
  const vans = fleet.vans.map((name, index) => ({
    id: randomUUID(),
    branchId,
    name,
    seats: 12,
    plate: `00가 000${index + 1}`,
  }));
  const stops = fleet.stops.map(name => ({ id: randomUUID(), branchId, name }));
  await trx.insertInto('vans').values(vans).execute();
  await trx.insertInto('stops').values(stops).execute();

  // The vans take the day's classes in turn.
  await sql`
    insert into rides (enrollment_id, direction, van_id, stop_id, time, weekday, class_time, ticked_through)
    select e.id, direction, (${idsOf(vans)}::uuid[])[case when c.type = 'open' then 2 else 1 end],
      (${idsOf(stops)}::uuid[])[case when direction = 'to_class' and stop = 1 then 4 else stop + 1 end],
      ${classTime('direction', 'c')} + case direction when 'home' then 18 + 8 * stop else 6 * stop - 25 end * interval '1 minute',
      c.weekday, ${classTime('direction', 'c')}, c.scheduled_through
    from classes c join enrollments e on e.class_id = c.id join children ch on ch.id = e.child_id,
      unnest(${DIRECTIONS}::text[]) direction,
      lateral (select case when ch.id = ${son} then 1 else abs(hashtext(ch.name || 'stop') % 3) end as stop) chosen
    where c.branch_id = ${branchId} and exists (
      select from sessions s join attendance a on a.session_id = s.id
      where s.class_id = c.id and s.date > ${shiftDay(today, -7)} and a.child_id = ch.id and a.shuttle)`.execute(
    trx,
  );

  await sql`
    insert into ride_requests (enrollment_id, to_class, to_class_stop_id, home, note)
    select e.id, true, ${nth(stops, 0).id}, false, ${fleet.note}
    from classes c join enrollments e on e.class_id = c.id join children ch on ch.id = e.child_id
    where c.branch_id = ${branchId} and c.type = 'team' and c.weekday = ${weekdayOf(today)}
      and not exists (select from rides where enrollment_id = e.id)
    order by ch.name limit 1`.execute(trx);

  await sql`
    insert into care_notes (child_id, must_be_met, collectors, allergies, conditions, health_consent_at, health_consent_by, needs_check, revision)
    select id, met, case when met then ${JSON.stringify([{ name: fleet.granny, relation: fleet.relation, phone: null }])}::jsonb else '[]' end,
      case when allergic then ${fleet.allergy} else '' end, '',
      case when allergic then ${now}::timestamptz end, case when allergic then family_id end, false, 1
    from children, lateral (select id = ${son} or grade <= 2 as met, id <> ${son} and hashtext(name) % 4 = 0 as allergic) facts
    where id in (
      select child_id from enrollments e join rides on enrollment_id = e.id where van_id = any(${idsOf(vans)}))`.execute(
    trx,
  );

  const firstDay = shiftDay(today, -DAYS_RECORDED);
  const classes = await trx
    .selectFrom('classes')
    .select('id')
    .where('branchId', '=', branchId)
    .execute();
  await followUsualRides(trx, idsOf(classes), seoulInstant(firstDay));

  for (let date = firstDay; date <= today; date = shiftDay(date, 1)) {
    const runs = await loadRuns(trx, branchId, date);
    for (const run of runs.slice(date === firstDay ? 1 : 0)) {
      const van = vans.findIndex(({ id }) => id === run.vanId);
      const events = eventsOf(
        run,
        {
          driver: nth(fleet.drivers, van),
          attendant: nth(fleet.attendants, van),
        },
        now,
      );
      if (passengersOf(run).length > 0 && events.length > 0)
        await storeRunEvents(trx, run, events, staffId, now);
    }
  }

  // Today's team class is left for the developer to mark, which should raise no alarm at the first sweep.
  await sql`
    insert into run_alerts select run_id, 'not_marked ' || child_id from run_riders
    where direction = 'to_class' and state = 'got_off' on conflict do nothing`.execute(
    trx,
  );
}
