import {
  type Closure,
  type CreditNews,
  groupBy,
  scheduleHorizon,
  SEATED,
  seoulDay,
  type Session,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { notify } from '../../notices/notify';
import { creditNews, type LessonCredit, withCredit } from './creditNews';

/** Each child with a place at these sessions, and the first of them that they will attend. */
export const pupilsAt = (trx: Db, sessions: Pick<Session, 'id'>[]) =>
  trx
    .selectFrom('places as p')
    .innerJoin('sessions as s', 's.id', 'p.sessionId')
    .innerJoin('classes as c', 'c.id', 's.classId')
    .innerJoin('children as ch', 'ch.id', 'p.childId')
    .distinctOn('p.childId')
    .select([
      'ch.familyId',
      'p.childId',
      'ch.name as childName',
      'c.title',
      's.date',
      's.startTime',
    ])
    .where(sql<boolean>`p.session_id = any(${idsOf(sessions)})`)
    .where('ch.deletedAt', 'is', null)
    .orderBy(sql`p.child_id, s.status = 'cancelled', s.date`)
    .execute();

const newsFor = ({ childId }: { childId: string }, credits: LessonCredit[]) =>
  creditNews(credits.filter(credit => credit.childId === childId));

export const tellCancelled = async (
  context: CallerContext,
  trx: Db,
  session: Pick<Session, 'id'>,
  reason: string,
  credits: LessonCredit[],
) =>
  notify(
    context,
    trx,
    (await pupilsAt(trx, [session])).flatMap(({ familyId, ...place }) =>
      withCredit(
        familyId,
        { kind: 'session_cancelled', data: { ...place, reason } },
        newsFor(place, credits),
      ),
    ),
  );

export const tellRestored = async (
  context: CallerContext,
  trx: Db,
  session: Pick<Session, 'id'>,
  takenBack: LessonCredit[],
) =>
  notify(
    context,
    trx,
    (await pupilsAt(trx, [session])).flatMap(({ familyId, ...data }) =>
      withCredit(
        familyId,
        { kind: 'session_restored', data },
        newsFor(data, takenBack),
      ),
    ),
  );

/** Every family enrolled during a closure, since a session may yet be added or moved into it. */
async function familiesDuring(
  trx: Db,
  { branchId, firstDay, lastDay, reason }: Closure,
) {
  const families = await trx
    .selectFrom('enrollments as e')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .innerJoin('branches as b', 'b.id', 'c.branchId')
    .innerJoin('children as ch', 'ch.id', 'e.childId')
    .distinctOn('ch.familyId')
    .select(['ch.familyId', 'e.childId', 'b.name as branchName'])
    .where('b.id', '=', branchId)
    .where('e.status', 'in', SEATED)
    .where('e.firstDay', '<=', lastDay)
    .where(sql`coalesce(e.last_day, 'infinity')`, '>=', firstDay)
    .execute();
  return families.map(({ familyId, ...family }) => ({
    familyId,
    data: { ...family, date: firstDay, lastDay, reason },
  }));
}

/** The sessions of a closure's days that are cancelled, once for each family with a child in them. */
const cancelledDuring = (trx: Db, { branchId, firstDay, lastDay }: Closure) =>
  trx
    .selectFrom('sessions as s')
    .innerJoin('classes as c', 'c.id', 's.classId')
    .innerJoin('places as p', 'p.sessionId', 's.id')
    .innerJoin('children as ch', 'ch.id', 'p.childId')
    .distinct()
    .select(['ch.familyId', 'c.title', 's.date', 's.startTime'])
    .where('c.branchId', '=', branchId)
    .where('s.status', '=', 'cancelled')
    .where(eb => eb.between('s.date', firstDay, lastDay))
    .orderBy(sql`s.date, s.start_time`)
    .execute();

/** Gives what each family is told of its credit. */
function closureNews(
  { clock }: CallerContext,
  closure: Closure,
  credits: LessonCredit[],
) {
  const unscheduled = closure.lastDay > scheduleHorizon(seoulDay(clock.now()));
  const byFamily = groupBy(credits, credit => credit.familyId);
  return (familyId: string): CreditNews =>
    closure.credited && unscheduled
      ? { credit: 'later' }
      : creditNews(byFamily.get(familyId) ?? []);
}

export async function tellClosed(
  context: CallerContext,
  trx: Db,
  closure: Closure,
  credits: LessonCredit[],
) {
  const newsOf = closureNews(context, closure, credits);
  await notify(
    context,
    trx,
    (await familiesDuring(trx, closure)).flatMap(({ familyId, data }) =>
      withCredit(familyId, { kind: 'days_closed', data }, newsOf(familyId)),
    ),
  );
}

export async function tellReopened(
  context: CallerContext,
  trx: Db,
  closure: Closure,
  takenBack: LessonCredit[],
) {
  const cancelled = groupBy(
    await cancelledDuring(trx, closure),
    row => row.familyId,
  );
  const newsOf = closureNews(context, closure, takenBack);
  await notify(
    context,
    trx,
    (await familiesDuring(trx, closure)).flatMap(({ familyId, data }) => {
      const stillCancelled = cancelled.get(familyId) ?? [];
      return withCredit(
        familyId,
        { kind: 'days_reopened', data: { ...data, stillCancelled } },
        newsOf(familyId),
      );
    }),
  );
}
