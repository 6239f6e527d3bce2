import {
  type FamilyStanding,
  judgeWaiting,
  lastDayOf,
  latestOf,
  MAX_UNPAID_SEATS,
  NO_NUMBER,
  Problem,
  seatsIn,
  seoulMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { barredAt } from '../../services/bars/check';
import {
  dropFromLine,
  positionInLine,
} from '../../services/enrollment/waitlist';
import { sessionsIn } from '../../services/tuition/pricing';
import { classesFor } from '../enrollment/catalog';

// Who may have a class's next free seat.

/** The seats that the family of the child `ch` holds, at every branch. */
export const familySeats = sql<FamilyStanding['seats']>`(
  select coalesce(json_agg(json_build_object('childId', kin.id, 'classId', taken.id, 'status', seat.status,
    'lastDay', seat.last_day, 'title', taken.title, 'weekday', taken.weekday,
    'startTime', left(taken.start_time::text, 5), 'durationMin', taken.duration_min)), '[]')
  from children kin
  cross join lateral (select * from enrollments where child_id = kin.id and status in ('pending', 'active') offset 0) seat
  join classes taken on taken.id = seat.class_id
  where kin.family_id = ch.family_id)`;

/** Children `ch`, with all that decides whether a class of this branch would take them. */
export const applicants = (db: Db, branchId: string) =>
  db
    .selectFrom('children as ch')
    .innerJoin('familyContacts as contact', 'contact.id', 'ch.familyId')
    .select([
      'ch.id',
      'ch.familyId',
      'ch.name',
      'ch.birthDate',
      'ch.gender',
      'ch.school',
      'ch.district',
      'ch.grade',
      'ch.schoolYear',
    ])
    .select(['contact.parentId', 'contact.name as parentName', 'contact.phone'])
    .select([
      barredAt(sql.ref('contact.parent_id'), branchId).as('barred'),
      familySeats.as('seats'),
    ])
    .where('ch.deletedAt', 'is', null);

export type ApplicantRow = Awaited<
  ReturnType<ReturnType<typeof applicants>['executeTakeFirstOrThrow']>
>;

/** A class that is open for enrollment, as its line sees it. */
export const classOnOffer = (db: Db, id: string, now: Date) =>
  classesFor(db, [], now)
    .select(
      sql<boolean>`(
        select not exists (
            select from sessions s where class_id = c.id and date <= ${lastDayOf(seoulMonth(now))}
              and status <> 'cancelled' and (date + s.start_time) at time zone 'Asia/Seoul' > ${now})
          or (sessions->>'left')::int * 2 < (sessions->>'all')::int
          and not exists (select from branch_pricing where branch_id = c.branch_id and prorate_first_month)
        from (select classes.id, classes.branch_id) c, lateral ${sessionsIn(sql.val(seoulMonth(now)), now)} counted (sessions))`.as(
        'monthMostlyOver',
      ),
    )
    .where('id', '=', id)
    .executeTakeFirst();

export type ClassOnOffer = NonNullable<
  Awaited<ReturnType<typeof classOnOffer>>
>;

/** The month from which a free seat would be the child's, or else what is in the way. */
export function verdictOn(
  child: ApplicantRow,
  wanted: ClassOnOffer,
  fromMonth: string,
  now: Date,
): { startMonth?: string; obstacle?: Problem } {
  if (child.phone === NO_NUMBER)
    return { obstacle: new Problem('number_needed') };
  // The family does not choose the day, so it is not asked a whole fee for the end of a month.
  const lastResort = (month: string) =>
    Number(wanted.monthMostlyOver && month === seoulMonth(now));
  const months = wanted.startMonths
    .filter(month => month >= fromMonth)
    .sort((a, b) => lastResort(a) - lastResort(b));
  const enrolledChildIds = child.seats
    .filter(seat => seat.classId === wanted.id)
    .map(seat => seat.childId);
  const { startMonth, refusal } = judgeWaiting(
    child,
    { ...wanted, enrolledChildIds },
    months,
    child,
  );
  if (!refusal) return { startMonth };
  const title = refusal.code === 'time_clash' ? refusal.title : '';
  return {
    obstacle: new Problem(refusal.code, {
      values: { childName: child.name, title, most: MAX_UNPAID_SEATS },
    }),
  };
}

/** A class's line in order, with those who have lately left it. */
export async function lineOf(db: Db, wanted: ClassOnOffer, now: Date) {
  const rows = await applicants(db, wanted.branchId)
    .innerJoin('waitlist as w', 'w.childId', 'ch.id')
    .select([
      'w.fromMonth',
      'w.outcome',
      'w.createdAt as since',
      positionInLine.as('position'),
    ])
    .where('w.classId', '=', wanted.id)
    .orderBy('w.place')
    .execute();
  return rows.map(row => ({
    ...row,
    ...verdictOn(row, wanted, row.fromMonth, now),
  }));
}

/** The waiting children to whom a locked class's free seats belong. One who could not take a seat is passed over, and keeps their place. */
export async function nextInLine(trx: Db, classId: string, now: Date) {
  const anyone = await trx
    .selectFrom('waitlist')
    .select('childId')
    .where('classId', '=', classId)
    .where('outcome', 'is', null)
    .limit(1)
    .executeTakeFirst();
  const wanted = anyone && (await classOnOffer(trx, classId, now));
  if (!wanted) return [];
  const freeFrom = (taken: number) =>
    wanted.startMonths.find(month => seatsIn(wanted, month) > taken);
  const turns = [];
  for (const child of freeFrom(0) ? await lineOf(trx, wanted, now) : []) {
    const month = freeFrom(turns.length);
    if (!month) break;
    const { startMonth } = verdictOn(
      child,
      wanted,
      latestOf(month, child.fromMonth),
      now,
    );
    if (startMonth && !child.outcome) turns.push({ child, startMonth, wanted });
  }
  return turns;
}

/** Call before seating children in a locked class by any other way than its line, which nobody passes. */
export async function claimSeats(
  trx: Db,
  classId: string,
  childIds: string[],
  now: Date,
  month = seoulMonth(now),
) {
  const ahead = (await nextInLine(trx, classId, now)).filter(
    ({ child }) => !childIds.includes(child.id),
  );
  const wanted = ahead[0]?.wanted;
  if (
    wanted &&
    wanted.startMonths.some(
      each =>
        each >= month &&
        seatsIn(wanted, each) -
          ahead.filter(turn => turn.startMonth <= each).length <
          childIds.length,
    )
  )
    throw new Problem('line_first', { values: { title: wanted.title } });
  await dropFromLine(trx, classId, childIds);
}
