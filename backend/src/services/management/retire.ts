import {
  type EnrollmentEntry,
  isCutShort,
  lastDayOf,
  type managementApi,
  type Parsed,
  Problem,
  seoulDay,
  shiftDay,
  startMonths,
  startOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { assertSettled, limitSeat, releaseSeat } from '../enrollment/release';
import { type NewNotice, notify } from '../notices/notify';
import { cancelAutopayFor, stopAutopayPastEnd } from '../tuition/closing';
import { ownClass, seatsOf } from './classes';
import { idsOf, lockSessions, refreshToday, vacate } from './sessions';

type Retirement = Parsed<typeof managementApi.retireClass>;

/** Locks the class, and gives the seats that would outlast it. A last month can be brought forward but not put off. */
async function seatsToEnd(
  { caller, clock }: CallerContext,
  trx: Db,
  { id, lastMonth }: Retirement,
) {
  await lock(trx, { classes: id });
  const { active, meetsUntil } = await ownClass(trx, caller, id);
  if (lastMonth && !startMonths(seoulDay(clock.now())).includes(lastMonth))
    throw Problem.at('lastMonth', 'bad_last_month');
  if (lastMonth && !active && lastDayOf(lastMonth) > (meetsUntil ?? ''))
    throw new Problem('class_retired');

  await lock(trx, { enrollments: idsOf(await seatsOf(trx, id)) });
  const seats = (await seatsOf(trx, id)).filter(
    ({ endMonth }) => !endMonth || isCutShort(endMonth, lastMonth),
  );
  for (const seat of seats) await assertSettled(trx, seat);
  return seats;
}

/** They are removed, not cancelled, so that a class that is gone leaves the calendars. */
async function removeSessionsAfter(
  context: CallerContext,
  trx: Db,
  classId: string,
  day: string,
) {
  const now = context.clock.now();
  const sessions = (
    await lockSessions(trx, sql`c.id = ${classId} and s.date > ${day}`)
  ).filter(session => !session.held && now < startOf(session));
  const ids = idsOf(sessions);
  await vacate(context, trx, sessions);
  await sql`
    with marks as (delete from attendance where session_id = any(${ids})),
      history as (delete from roster_events where session_id = any(${ids})),
      missed as (delete from makeup_requests where missed_session_id = any(${ids}))
    delete from sessions where id = any(${ids})`.execute(trx);
  await refreshToday(trx, sessions, now);
}

const farewell = (
  { parentId, childName, classTitle, lastPaidMonth }: EnrollmentEntry,
  lastMonth: string | null,
  meetsUntil: string,
): NewNotice => ({
  parentId,
  kind: 'class_retired',
  data: {
    childName,
    title: classTitle,
    lastMonth,
    prepaid: lastPaidMonth !== null && lastDayOf(lastPaidMonth) > meetsUntil,
  },
});

/** The class and its enrollments end in one transaction, so no family is left paying for it. */
export async function retireClass(context: CallerContext, input: Retirement) {
  const { db, clock } = context;
  const { id, lastMonth } = input;

  // Checked first as well, so that a refusal leaves auto-pay running.
  const planned = await transaction(db, trx => seatsToEnd(context, trx, input));
  await cancelAutopayFor(
    context,
    idsOf(planned.filter(seat => isCutShort(seat.startMonth, lastMonth))),
  );

  const ended = await transaction(db, async trx => {
    const now = clock.now();
    const seats = await seatsToEnd(context, trx, input);
    const meetsUntil = lastMonth
      ? lastDayOf(lastMonth)
      : shiftDay(seoulDay(now), -1);
    await trx
      .updateTable('classes')
      .set({ active: false, meetsUntil })
      .where('id', '=', id)
      .execute();
    await removeSessionsAfter(context, trx, id, meetsUntil);
    for (const seat of seats) {
      const status = seat.status === 'active' ? 'ended' : 'cancelled';
      await (lastMonth && seat.startMonth <= lastMonth
        ? limitSeat(trx, seat, lastMonth, now)
        : releaseSeat(trx, seat, now, status));
    }
    await notify(
      context,
      trx,
      seats.map(seat => farewell(seat, lastMonth, meetsUntil)),
    );
    return seats;
  });
  for (const seat of ended)
    if (seat.autopay) await stopAutopayPastEnd(context, seat.id);
}
