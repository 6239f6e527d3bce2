import {
  field,
  found,
  gradeIn,
  monthOf,
  namesakeHint,
  type Roster,
  rosterRowSchema,
  tripSchema,
} from '@hoopbell/domain';
import { type Expression, sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { hotRead } from '../../db/hotRead';
import { instantText, type Packed, packedRows } from '../../db/packedRows';
import { absenceNoticeOf } from '../absences/records';
import { sessionColumns } from '../classes/sessions';
import { vansAt } from '../shuttle/expected';
import { tripsAtSession } from '../shuttle/trips';

/** Whether `attendance a` at `sessions s` puts a child on the shuttle; the database's side of `isRider`. */
export const rides = sql`(a.shuttle and coalesce(a.status = 'present', ${absenceNoticeOf(sql`a.child_id`)} is null)) is true`;

/** The time of the scan in `attendance a`. */
export const scannedAt = instantText(sql`a.scanned_at`);

const childRows = packedRows(rosterRowSchema.extend({ schoolYear: z.int() }));
const tripRows = packedRows(tripSchema.extend({ childId: field.id }));

type Stored = Roster['session'] & { children: Packed; trips: Packed | null };

/** The children at `sessions s`, given the `previous.riders`. `rosterOf` fills in what is null. */
const packedChildren = childRows.pack(sql`(
  select ch.id as "childId", ch.name, null as "namesakeHint", ch.school, ch.grade, ch.school_year as "schoolYear",
    parent.name as "parentName", parent.phone as "parentPhone", p.unpaid, p.makeup,
    a.status, a.shuttle is true as shuttle, a.scanned_at is not null as scanned,
    case when a.late_scan then ${scannedAt} end as "lateScanAt",
    json_build_object('status', coalesce(a.status_revision, 0),
      'shuttle', coalesce(a.shuttle_revision, 0)) as revisions,
    ${absenceNoticeOf(sql`ch.id`)} as "absenceNotice",
    (ch.id = any(previous.riders)) is true as "rodeLastTime", null as trips
  from places p
  join children ch on ch.id = p.child_id
  join family_contacts parent on parent.id = ch.family_id
  left join (select * from attendance where session_id = s.id offset 0) a on a.child_id = ch.id
  where p.session_id = s.id
  order by ch.name, ch.id)`);

const packedTrips = (sessionId: Expression<string>) =>
  tripRows.pack(sql`(${tripsAtSession(sessionId)} order by direction desc)`);

const rosterWith = (
  tripsOf: (sessionId: Expression<string>) => Expression<unknown>,
) =>
  hotRead(
    { sessionId: 'uuid' },
    ({ sessionId }) => sql<Stored>`
    select ${sessionColumns},
      (select attendance_method from sessions
       where class_id = s.class_id and date < s.date and attendance_method is not null
       order by date desc limit 1) as last_method,
      ${packedChildren} as children,
      case when ${vansAt(sql`c.branch_id`)} then ${tripsOf(sessionId)} end as trips
    from sessions s
    join classes c on c.id = s.class_id
    -- "Last time" is the latest earlier session at which anything was recorded.
    left join lateral (
      select array(select child_id from attendance where session_id = earlier.id and shuttle) as riders
      from sessions earlier
      where class_id = s.class_id and date < s.date and status <> 'cancelled'
        and exists (select from attendance where session_id = earlier.id)
      order by date desc limit 1) previous on true
    where s.id = ${sessionId}`,
  );

const storedRoster = rosterWith(packedTrips);
const storedMarks = rosterWith(() => sql`'[]'::json`);
const storedTrips = hotRead(
  { sessionId: 'uuid' },
  ({ sessionId }) =>
    sql<{ trips: Packed }>`select ${packedTrips(sessionId)} as trips`,
);

function dealTrips(roster: Roster, packed: Packed | null) {
  const trips = packed && tripRows.unpack(packed);
  for (const row of roster.items)
    row.trips = trips?.filter(trip => trip.childId === row.childId);
  return roster;
}

function rosterOf([stored]: Stored[]) {
  const { children, trips, ...session } = found(stored);
  const items = childRows.unpack(children);
  const month = monthOf(session.date);
  for (const row of items) {
    row.grade = gradeIn(row, month);
    row.namesakeHint = namesakeHint(row, items);
  }
  return dealTrips({ session, items }, trips);
}

/** A session and its children, read in one statement so that they agree. */
export const loadRoster = async (db: Db, sessionId: string) =>
  rosterOf(await storedRoster(db, { sessionId }));

/** The same with each child's trips left empty, for a save, which changes them. */
export const loadMarks = async (db: Db, sessionId: string) =>
  rosterOf(await storedMarks(db, { sessionId }));

/** Fills in what `loadMarks` left empty. */
export async function addTrips(db: Db, roster: Roster) {
  if (!roster.items[0]?.trips) return roster;
  const [stored] = await storedTrips(db, { sessionId: roster.session.id });
  return dealTrips(roster, found(stored).trips);
}

export const readRoster = ({ db }: Context, { id }: { id: string }) =>
  loadRoster(db, id);
