import type { Db } from '@hoopbell/backend/db/connect';
import { storeChangeRequest } from '@hoopbell/backend/services/enrollment/changeRequests';
import { addLeave } from '@hoopbell/backend/services/enrollment/leaves';
import {
  after,
  DAY,
  firstDayOf,
  HOUR,
  seoulMonth,
  shiftMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { FULL_BRANCH } from './places';
import { nth } from './rows';

/** A waitlist, a leave, and two requests that wait for the desk. */
export async function addTermChanges(trx: Db, now: Date) {
  const [nextMonth, monthAfter] = [1, 2].map(ahead =>
    shiftMonth(seoulMonth(now), ahead),
  ) as [string, string];
  const classId = (title: string) =>
    sql<string>`(select c.id from classes c join branches b on b.id = c.branch_id where b.name = ${FULL_BRANCH} and c.title = ${title})`;

  /** The paid-up seats of a class, leaving out the login's children. */
  async function seatsIn(title: string) {
    const { rows } = await sql<{ id: string; childId: string }>`
      select e.id, e.child_id from enrollments e join children ch on ch.id = e.child_id join parents p on p.id = ch.family_id
      where e.class_id = ${classId(title)} and e.status = 'active' and e.end_month is null and p.email is null
      order by ch.name`.execute(trx);
    return rows;
  }

  const tigers = await seatsIn('타이거즈');
  await trx
    .insertInto('waitlist')
    .values(
      tigers.slice(0, 3).map(({ childId }, index) => ({
        childId,
        classId: classId('베어스'),
        fromMonth: seoulMonth(now),
        createdAt: after(now, (index * 4 - 11) * DAY),
      })),
    )
    .execute();

  const girls = await seatsIn('걸스 오픈');
  await addLeave(
    trx,
    nth(girls, 0).id,
    {
      firstMonth: nextMonth,
      lastMonth: monthAfter,
      firstDay: firstDayOf(nextMonth),
    },
    now,
  );
  await storeChangeRequest(trx, {
    enrollmentId: nth(girls, 1).id,
    firstMonth: nextMonth,
    lastMonth: nextMonth,
    note: '발목을 다쳐 한 달 쉬어야 합니다.',
    createdAt: after(now, -DAY),
  });
  await storeChangeRequest(trx, {
    enrollmentId: nth(tigers, 3).id,
    classId: (
      await trx
        .selectNoFrom(classId('주니어 리그').as('id'))
        .executeTakeFirstOrThrow()
    ).id,
    firstDay: firstDayOf(nextMonth),
    note: '다음 달부터 영어 학원 시간과 겹칩니다.',
    createdAt: after(now, -3 * HOUR),
  });
}
