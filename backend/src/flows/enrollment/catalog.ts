import {
  found,
  lastDayOf,
  Problem,
  SEATED,
  seesMoney,
  seoulDay,
  seoulMonth,
  startMonths,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { familiesFor } from '../../access/authorize';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { classesWithSeats, seated } from '../../seats/room';
import { barredAt } from '../../services/bars/check';
import { lineLength, placesOf } from '../../services/enrollment/waitlist';
import { ofFamilies } from '../../services/families/children';
import {
  cover,
  quoteFirstMonths,
  stillToCome,
} from '../../services/tuition/pricing';

/** The `sessions s` of the row of `classes` that a child who enrolls now can still come to. */
function sessionsLeft(now: Date) {
  const today = seoulDay(now);
  const until = startMonths(today).map(lastDayOf).at(-1);
  return sql`sessions s where s.class_id = classes.id and s.date between ${today} and ${until} and ${stillToCome(now)}`;
}

const monthOfSession = sql`to_char(s.date, 'YYYY-MM')`;

/** Classes open for enrollment, with those of a parent's children who have a seat in each. */
export const classesFor = (db: Db, familyIds: string[], now: Date) =>
  classesWithSeats(db)
    .select([
      sql<string[]>`array(select child_id from ${seated}
        and child_id in (select id from children where family_id = any(${familyIds})))`.as(
        'enrolledChildIds',
      ),
      sql<
        string[]
      >`array(select distinct ${monthOfSession} from ${sessionsLeft(now)} order by 1)`.as(
        'startMonths',
      ),
      lineLength.as('waiting'),
      placesOf(familyIds).as('places'),
    ])
    .where('active', 'is', true);

/** The seats that a family holds, at every branch. */
export const seatsOfFamily = (db: Db, familyIds: string[]) =>
  db
    .selectFrom('children as ch')
    .innerJoin('enrollments as e', 'e.childId', 'ch.id')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .select(['e.childId', 'e.classId', 'e.status', 'e.lastDay', 'c.title'])
    .select(['c.weekday', 'c.startTime', 'c.durationMin'])
    .where(ofFamilies(familyIds))
    .where('e.status', 'in', SEATED)
    .orderBy('e.createdAt')
    .execute();

/** A bar on the guardian who asks holds, and so does one on the first guardian, or she could invite her way round it. */
export async function isFamilyBarred(
  db: Db,
  parentId: string,
  familyIds: string[],
  branchId: string,
) {
  const { barred } = await db
    .selectFrom('families')
    .select(
      sql<boolean>`${barredAt(parentId, branchId)}
        or bool_and(${barredAt(sql.ref('first_guardian_id'), branchId)}) is true`.as(
        'barred',
      ),
    )
    .where(sql<boolean>`id = any(${familyIds})`)
    .executeTakeFirstOrThrow();
  return barred;
}

/** Whether a seat is paid for is no business of a guardian who only views. */
const enrolling = ({ caller }: CallerContext) =>
  familiesFor(caller, 'enrollment.request');

const seesFees = ({ caller }: CallerContext) =>
  seesMoney([
    ...Object.values(caller.families),
    ...Object.values(caller.duties),
  ]);

const standingAt = async (context: CallerContext, branchId: string) => ({
  barred: await isFamilyBarred(
    context.db,
    context.caller.id,
    enrolling(context),
    branchId,
  ),
  seats: await seatsOfFamily(context.db, enrolling(context)),
});

export async function listClasses(
  context: CallerContext,
  { id }: { id: string },
) {
  const { db, clock } = context;
  return {
    items: seesFees(context)
      ? await classesFor(db, enrolling(context), clock.now())
          .where('branchId', '=', id)
          .orderBy('weekday')
          .orderBy('startTime')
          .execute()
      : [],
    family: await standingAt(context, id),
  };
}

export async function readClassToEnroll(
  context: CallerContext,
  { id }: { id: string },
) {
  const { db, caller, clock } = context;
  if (!seesFees(context)) throw new Problem('no_child_to_enroll');
  const now = clock.now();
  const chosen = found(
    await classesFor(db, enrolling(context), now)
      .select(
        sql<{ month: string; sessionsLeft: number }[]>`(
          select coalesce(json_agg(start order by month), '[]') from (
            select ${monthOfSession} as month, count(*) as "sessionsLeft"
            from ${sessionsLeft(now)} group by 1) start)`.as('starts'),
      )
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const covered = await db
    .selectFrom('children as ch')
    .innerJoin('enrollments as e', 'e.childId', 'ch.id')
    .innerJoin('invoices as i', 'i.enrollmentId', 'e.id')
    .select(['e.childId', 'i.month'])
    .select([
      sql<number>`sum(${cover.paid})::int`.as('paid'),
      sql<number>`sum(${cover.owed})::int`.as('owed'),
    ])
    .where(ofFamilies(familiesFor(caller, 'tuition.pay')))
    .where('e.classId', '=', id)
    .where('i.month', '>=', seoulMonth(now))
    .groupBy(['e.childId', 'i.month'])
    .execute();
  return {
    ...chosen,
    covered,
    prices: await quoteFirstMonths(
      db,
      chosen,
      enrolling(context),
      chosen.startMonths,
      now,
    ),
    family: await standingAt(context, chosen.branchId),
  };
}
