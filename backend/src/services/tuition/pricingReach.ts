import {
  childPayingInFull,
  SEATED,
  seoulMonth,
  shiftMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { namedEnrollments, namedInvoices } from './invoices';
import { sessionsIn } from './pricing';
import { leftToFamily } from './reminders';
import { siblingSeats } from './siblings';

async function seatsOfSiblings(db: Db, branchId: string, month: string) {
  const families = await namedEnrollments(db)
    .clearSelect()
    .select('ch.familyId')
    .where('c.branchId', '=', branchId)
    .where('e.status', 'in', SEATED)
    .groupBy('ch.familyId')
    .having(sql<boolean>`count(distinct ch.id) > 1`)
    .execute();
  const months = families.map(({ familyId }) => ({
    familyId,
    branchId,
    month,
  }));
  const seatsIn = await siblingSeats(db, months);
  return months
    .map(seatsIn)
    .flatMap(seats =>
      seats.filter(
        seat => !seat.invoice && seat.childId !== childPayingInFull(seats),
      ),
    )
    .sort((a, b) => a.childName.localeCompare(b.childName));
}

export async function readPricingReach(
  context: CallerContext,
  { id }: { id: string },
) {
  const { db } = context;
  const now = context.clock.now();
  const month = seoulMonth(now);
  const classes = await db
    .selectFrom('classes as c')
    .select([
      'title',
      'monthlyFee as fee',
      sessionsIn(sql.val(month), now).as('sessions'),
    ])
    .where('branchId', '=', id)
    .where('active', 'is', true)
    .orderBy(sql`weekday, start_time`)
    .execute();
  const owing = await namedInvoices(db)
    .clearSelect()
    .select(['ch.id', 'ch.name'])
    .distinct()
    .where('c.branchId', '=', id)
    .where(leftToFamily(context))
    .orderBy('ch.name')
    .execute();
  return {
    siblingSeats: await seatsOfSiblings(db, id, shiftMonth(month, 1)),
    classesUnderWay: classes.filter(
      ({ sessions }) => sessions.left > 0 && sessions.left < sessions.all,
    ),
    owingChildren: owing.map(child => child.name),
  };
}
