import { seatHeldUntil } from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { Context, SweepStep } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import {
  type NewNotice,
  notify,
  payersOf,
  staffOf,
} from '../../notices/notify';
import { staying } from '../../seats/room';
import { startAfresh } from '../../services/attendance/lostDays';
import {
  firstRosterDay,
  refreshProgress,
} from '../../services/attendance/places';
import { addEnrollment } from '../../services/enrollment/records';
import { closePlace, dropFromLine } from '../../services/enrollment/waitlist';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import { billStartMonth } from '../enrollment/enroll';
import { nextInLine } from './line';

type Turn = Awaited<ReturnType<typeof nextInLine>>[number];

async function offerSeat(
  context: Context,
  trx: Db,
  { child, startMonth, wanted }: Turn,
) {
  const { clock } = context;
  const now = clock.now();
  const seat = { childId: child.id, classId: wanted.id, startMonth };
  const firstDay = await firstRosterDay(trx, seat, now);
  const id = await addEnrollment(
    trx,
    { ...seat, firstDay, offered: true },
    now,
  );
  await startAfresh(trx, [seat]);
  const { balance: amount } = await billStartMonth(
    trx,
    id,
    startMonth,
    wanted.monthlyFee,
    now,
  );
  await closePlace(trx, seat, 'offered', now);
  await releaseDisplacedMakeups(context, trx, wanted.id, [child.id]);
  await refreshProgress(trx, wanted.id, now);
  // Whoever freed the seat did not enroll this child, so the entry names no actor.
  await audit({ clock }, trx, {
    action: 'seat.offered',
    enrollmentId: id,
    after: { startMonth, amount },
  });
  const data = {
    enrollmentId: id,
    childId: child.id,
    childName: child.name,
    classTitle: wanted.title,
    month: startMonth,
    amount,
    until: seatHeldUntil(now).toISOString(),
  };
  await notify(context, trx, [
    child.parentId
      ? { to: payersOf(child.familyId), kind: 'seat_offered', data }
      : {
          to: staffOf(wanted.branchId, 'families.manage'),
          kind: 'desk_seat_offered',
          data: { ...data, familyId: child.familyId },
        },
  ]);
}

/** Gives a class's free seats to its line, and names who got them. Call it in the transaction that frees one. */
export async function offerSeats(context: Context, trx: Db, classId: string) {
  await lock(trx, { classes: classId });
  const next = async () =>
    (await nextInLine(trx, classId, context.clock.now()))[0];
  const offered = [];
  for (let turn = await next(), locked; turn; turn = await next()) {
    const { id, familyId, name } = turn.child;
    if (id === locked) {
      await offerSeat(context, trx, turn);
      offered.push({ childId: id, childName: name });
    } else {
      // Who is next is known only under the class's lock, so these come out of order. A transaction
      // that this holds up runs again. The child is judged once more when locked.
      await lock(trx, { families: familyId, children: id });
      locked = id;
    }
  }
  return offered;
}

/** For children who were passed over, and have become able to take a seat that is still free. */
export const offerFreeSeats: SweepStep = async (context, stopping) => {
  const { rows } = await sql<{ id: string }>`
    select id from classes where id in (select class_id from waitlist where outcome is null)
      and capacity > (select count(*) from ${staying})`.execute(context.db);
  for (const { id } of rows) {
    if (stopping?.aborted) return;
    await transaction(context.db, trx => offerSeats(context, trx, id));
  }
};

/** For a locked class that is being retired. */
export async function closeLine(context: Context, trx: Db, classId: string) {
  const places = await trx
    .selectFrom('waitlist as w')
    .innerJoin('children as ch', 'ch.id', 'w.childId')
    .innerJoin('classes as c', 'c.id', 'w.classId')
    .select([
      'w.childId',
      'w.outcome',
      'ch.familyId',
      'ch.name as childName',
      'c.title as classTitle',
    ])
    .where('w.classId', '=', classId)
    .execute();
  await dropFromLine(
    trx,
    classId,
    places.map(place => place.childId),
  );
  await notify(
    context,
    trx,
    places.flatMap<NewNotice>(({ familyId, outcome, ...data }) =>
      outcome
        ? []
        : {
            to: payersOf(familyId),
            kind: 'taken_out_of_line',
            data: { ...data, retired: true },
          },
    ),
  );
}
