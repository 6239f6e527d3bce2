import { endOf, found, monthOf, seoulDay, startMonths } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';

const seated = sql`enrollments e where e.class_id = classes.id and e.status in ('pending', 'active')`;

export const classesWithSeats = (db: Db) =>
  db
    .selectFrom('classes')
    .select([
      'id',
      'branchId',
      'type',
      'title',
      'weekday',
      'startTime',
      'durationMin',
      'gradeMin',
      'gradeMax',
      'gender',
      'district',
      'capacity',
      'monthlyFee',
      'active',
    ])
    .select(
      sql<number>`capacity - (select count(*) from ${seated})`.as('seatsLeft'),
    );

/** Classes open for enrollment, with those of a parent's children who have a seat in each. */
export const classesFor = (db: Db, parentId: string) =>
  classesWithSeats(db)
    .select(
      sql<
        string[]
      >`array(select child_id from ${seated} and child_id in (select id from children where parent_id = ${parentId}))`.as(
        'enrolledChildIds',
      ),
    )
    .where('active', 'is', true);

export async function listClasses(
  { db, caller }: CallerContext,
  { id }: { id: string },
) {
  return {
    items: await classesFor(db, caller.id)
      .where('branchId', '=', id)
      .orderBy('weekday')
      .orderBy('startTime')
      .execute(),
  };
}

export async function readOffer(
  { db, caller, clock }: CallerContext,
  { id }: { id: string },
) {
  const now = clock.now();
  const offer = found(
    await classesFor(db, caller.id).where('id', '=', id).executeTakeFirst(),
  );
  const sessions = await db
    .selectFrom('sessions')
    .select(['date', 'startTime', 'durationMin'])
    .where('classId', '=', id)
    .where('date', '>=', seoulDay(now))
    .where('status', '<>', 'cancelled')
    .execute();
  const starts = startMonths(seoulDay(now)).map(month => ({
    month,
    sessionsLeft: sessions.filter(
      session => monthOf(session.date) === month && now < endOf(session),
    ).length,
  }));
  return { ...offer, starts };
}
