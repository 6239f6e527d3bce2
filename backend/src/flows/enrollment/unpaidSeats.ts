import {
  type Guarded,
  MOST_SEATS_AT_ONCE,
  type Parsed,
  Problem,
  type SeatHolder,
  totalOf,
  type unpaidSeatsApi,
} from '@hoopbell/domain';
import { type NotNull, sql } from 'kysely';
import { authorize } from '../../access/authorize';
import type { CallerContext } from '../../context';
import { barredAt } from '../../services/bars/check';
import { quoteLeaving } from '../../services/tuition/leaving';
import { cancelEnrollment } from './ending';
import { enrollmentEntries } from './history';

type Release = Parsed<typeof unpaidSeatsApi.releaseSeats>;

const reported = sql<boolean>`exists (select from invoices where enrollment_id = e.id and claim_open)`;

/** Payments to other branches are none of this one's business. */
const neverPaid = sql<boolean>`not exists (
  select from children kin,
    lateral (select * from enrollments where child_id = kin.id offset 0) earlier,
    lateral (select id from invoices where enrollment_id = earlier.id offset 0) billed
  where kin.family_id = ch.family_id and (select branch_id from classes where id = earlier.class_id) = c.branch_id
    and exists (select from payments where invoice_id = billed.id and status = 'succeeded' offset 0) offset 0)`;

export async function listUnpaidSeats(
  { db, clock }: CallerContext,
  { id: branchId }: { id: string },
) {
  const seats = await enrollmentEntries(db)
    .innerJoin('familyContacts as holder', 'holder.id', 'ch.familyId')
    .select(eb => [
      'holder.name',
      'holder.phone',
      'holder.createdAt as signedUpAt',
      barredAt(eb.ref('holder.parentId').$notNull(), branchId).as('barred'),
      reported.as('reported'),
      sql<number>`count(*) over ()`.as('seatCount'),
    ])
    .where('c.branchId', '=', branchId)
    .where('e.status', '=', 'pending')
    .where(neverPaid)
    .orderBy(sql`count(*) over (partition by holder.id)`, 'desc')
    .orderBy(sql`holder.name, holder.id, ch.name, c.title`)
    .limit(MOST_SEATS_AT_ONCE)
    .$narrowType<{ phone: NotNull }>()
    .execute();

  const holders = new Map<string, SeatHolder>();
  for (const seat of seats) {
    const { familyId: id, parentId, name, phone, signedUpAt, barred } = seat;
    const holder: SeatHolder = holders.get(id) ?? {
      id,
      parentId,
      name,
      phone,
      signedUpAt,
      barred,
      seats: [],
    };
    holder.seats.push({
      id: seat.id,
      childName: seat.childName,
      classTitle: seat.classTitle,
      seatHeldUntil: seat.seatHeldUntil,
      reported: seat.reported,
      owed: totalOf((await quoteLeaving(db, seat, clock.now())).owed),
    });
    holders.set(id, holder);
  }
  return { items: [...holders.values()], seatCount: seats[0]?.seatCount ?? 0 };
}

/** Tells whether the seat is free afterwards. */
async function releaseAsShown(
  context: CallerContext,
  { id, ...shown }: Release['seats'][number],
) {
  const seat = await context.db
    .selectFrom('enrollments as e')
    .select(reported.as('reported'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (seat.reported && !shown.reported) return false;
  try {
    await cancelEnrollment(context, {
      id,
      shown: { status: 'pending', owed: shown.owed },
    });
    return true;
  } catch (error) {
    if (!(error instanceof Problem) || error.status !== 409) throw error;
    return error.code === 'enrollment_over';
  }
}

const RELEASING: Guarded = {
  action: 'families.manage',
  on: ['enrollments', 'id'],
};

/** Each seat has a transaction of its own, so one that was paid meanwhile holds up no other. */
export async function releaseSeats(context: CallerContext, { seats }: Release) {
  const wanted = new Map(seats.map(seat => [seat.id, seat]));
  await Promise.all(
    seats.map(seat => authorize(context, context.caller, RELEASING, seat)),
  );

  const released: string[] = [];
  const kept: string[] = [];
  for (const seat of wanted.values())
    ((await releaseAsShown(context, seat)) ? released : kept).push(seat.id);
  return { released, kept };
}
