import {
  found,
  type Guarded,
  MOST_WAITS,
  type Parsed,
  Problem,
  SEATED,
  seatsIn,
  seoulDay,
  seoulMonth,
  startMonths,
  type waitlistApi,
} from '@hoopbell/domain';
import { authorize } from '../../access/authorize';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify, payersOf } from '../../notices/notify';
import {
  addToLine,
  closePlace,
  positionInLine,
  storeLine,
} from '../../services/enrollment/waitlist';
import { isFamilyBarred } from '../enrollment/catalog';
import {
  type ApplicantRow,
  applicants,
  type ClassOnOffer,
  classOnOffer,
  lineOf,
  nextInLine,
  verdictOn,
} from './line';
import { offerSeats } from './offers';

const MANAGING: Guarded = { action: 'classes.manage', on: ['classes', 'id'] };

const placesOfChild = (db: Db, childId: string) =>
  db
    .selectFrom('waitlist as w')
    .select(['w.classId', positionInLine.as('position')])
    .where('w.childId', '=', childId)
    .where('w.outcome', 'is', null)
    .execute();

/** Records a manager's change to a line. The family hears of entering or leaving it, and not of each step within. */
async function noteLineChange(
  context: CallerContext,
  trx: Db,
  child: ApplicantRow,
  wanted: ClassOnOffer,
  [before, position]: [number | null, number | null],
) {
  await audit(context, trx, {
    action: 'waitlist.changed',
    classId: wanted.id,
    childId: child.id,
    before: { position: before },
    after: { position },
  });
  if (before && position) return;
  const to = payersOf(child.familyId);
  const about = {
    childId: child.id,
    childName: child.name,
    classTitle: wanted.title,
  };
  await notify(context, trx, [
    position
      ? { to, kind: 'put_in_line', data: { ...about, position } }
      : { to, kind: 'taken_out_of_line', data: { ...about, retired: false } },
  ]);
}

export async function joinLine(
  context: CallerContext,
  { id, childId, startMonth }: Parsed<typeof waitlistApi.join>,
) {
  const { caller, scope, clock } = context;
  const familyId = found(scope.familyId);
  const byDesk = !scope.familyIds.includes(familyId);
  if (byDesk) await authorize(context, caller, MANAGING, { id });

  return transaction(context.db, async trx => {
    await lock(trx, { children: childId, classes: id });
    const now = clock.now();
    const wanted = found(await classOnOffer(trx, id, now));
    const child = found(
      await applicants(trx, wanted.branchId)
        .where('ch.id', '=', childId)
        .executeTakeFirst(),
    );
    const places = await placesOfChild(trx, childId);
    const own = places.find(place => place.classId === id);
    if (own) return own;

    const fromMonth = startMonth ?? seoulMonth(now);
    if (!startMonths(seoulDay(now)).includes(fromMonth))
      throw Problem.at('startMonth', 'bad_start_month');
    if (await isFamilyBarred(trx, caller.id, [familyId], wanted.branchId))
      throw new Problem('barred');
    const { obstacle } = verdictOn(child, wanted, fromMonth, now);
    if (obstacle) throw obstacle;
    if (seatsIn(wanted, fromMonth) > (await nextInLine(trx, id, now)).length)
      throw new Problem('class_has_seats');
    if (places.length >= MOST_WAITS)
      throw new Problem('too_many_waits', { values: { most: MOST_WAITS } });

    await addToLine(trx, { classId: id, childId }, fromMonth, now);
    const position = wanted.waiting + 1;
    if (byDesk)
      await noteLineChange(context, trx, child, wanted, [null, position]);
    return { position };
  });
}

export const leaveLine = (
  { db, clock }: CallerContext,
  { id, childId }: Parsed<typeof waitlistApi.leave>,
) =>
  transaction(db, async trx => {
    await lock(trx, { classes: id });
    const seat = await trx
      .selectFrom('enrollments')
      .select('id')
      .where('classId', '=', id)
      .where('childId', '=', childId)
      .where('status', 'in', SEATED)
      .executeTakeFirst();
    if (seat) throw new Problem('seat_given');
    await closePlace(trx, { classId: id, childId }, 'left', clock.now());
  });

export const placeInLine = (
  context: CallerContext,
  { id, childId, position, shown }: Parsed<typeof waitlistApi.place>,
) =>
  transaction(context.db, async trx => {
    await lock(trx, { children: childId, classes: id });
    const now = context.clock.now();
    const wanted = found(await classOnOffer(trx, id, now));
    const line = await lineOf(trx, wanted, now);
    const child = found(line.find(each => each.id === childId));
    const before = child.outcome ? null : child.position;
    if (shown && shown.position !== before) throw new Problem('line_changed');

    const order = idsOf(line.filter(each => !each.outcome && each !== child));
    const next = position && Math.min(position, order.length + 1);
    if (next === before) return;
    if (!before && child.obstacle?.code === 'already_enrolled')
      throw child.obstacle;
    await (next
      ? storeLine(trx, id, [
          ...order.slice(0, next - 1),
          childId,
          ...order.slice(next - 1),
        ])
      : closePlace(trx, { classId: id, childId }, 'removed', now));
    await noteLineChange(context, trx, child, wanted, [before, next]);
    await offerSeats(context, trx, id);
  });
