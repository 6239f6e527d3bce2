import {
  type deskApi,
  type enrollmentApi,
  enrollmentRefusal,
  found,
  holdsMostUnpaidSeats,
  MAX_UNPAID_SEATS,
  NO_NUMBER,
  type Parsed,
  Problem,
  seoulDay,
  seoulMonth,
  startMonths,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { authorize } from '../../access/authorize';
import { audit } from '../../audit/audit';
import type { CallerContext, Scope } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { notify, payersOf } from '../../notices/notify';
import { once } from '../../repeats/once';
import { assertNoClash } from '../../seats/clashes';
import { startAfresh } from '../../services/attendance/lostDays';
import {
  firstRosterDay,
  refreshProgress,
} from '../../services/attendance/places';
import { loadClass } from '../../services/classes/classes';
import { lockBooksOf } from '../../services/enrollment/locking';
import { addEnrollment } from '../../services/enrollment/records';
import { childrenOf } from '../../services/families/children';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import { invoiceEntries } from '../../services/tuition/invoices';
import { priceMonths, quoteFirstMonths } from '../../services/tuition/pricing';
import { refundsOwedFor } from '../../services/tuition/refundsDue';
import { storeInvoices } from '../../services/tuition/storeInvoices';
import { resumeRide } from '../shuttle/followRides';
import { claimSeats } from '../term/line';
import { assertNoEndingToUndo } from './beforeEnding';
import { classesFor, isFamilyBarred, seatsOfFamily } from './catalog';
import { lockedEnrollment } from './release';

type Request = Parsed<typeof enrollmentApi.enroll>;

/** A manager enrolls a child who is not her own. */
const isAtDesk = ({ familyId, familyIds }: Scope) =>
  !familyIds.includes(found(familyId));

/** A branch needs a number to call, and an account whose number was freed has none. */
async function assertReachable(trx: Db, familyId: string) {
  const contact = await trx
    .selectFrom('familyContacts')
    .select('phone')
    .where('id', '=', familyId)
    .executeTakeFirst();
  if (contact?.phone === NO_NUMBER) throw new Problem('number_needed');
}

/** Gives the class, unless the child may not join it then. */
async function admit(
  { caller, scope, clock }: CallerContext,
  trx: Db,
  { childId, classId, startMonth }: Request,
) {
  const now = clock.now();
  const family = [found(scope.familyId)];
  const child = found(
    await childrenOf(trx, family).where('id', '=', childId).executeTakeFirst(),
  );
  const chosen = found(
    await classesFor(trx, family, now)
      .where('id', '=', classId)
      .executeTakeFirst(),
  );
  if (await isFamilyBarred(trx, caller.id, family, chosen.branchId))
    throw new Problem(isAtDesk(scope) ? 'family_barred' : 'barred');
  await assertReachable(trx, child.familyId);
  if (!startMonths(seoulDay(now)).includes(startMonth))
    throw Problem.at('startMonth', 'bad_start_month');
  const refusal = enrollmentRefusal(
    child,
    chosen,
    startMonth,
    chosen.enrolledChildIds.includes(childId),
  );
  if (refusal) throw new Problem(refusal);
  if (!chosen.startMonths.includes(startMonth))
    throw Problem.at('startMonth', 'no_sessions_left');
  if (holdsMostUnpaidSeats(await seatsOfFamily(trx, family)))
    throw new Problem('too_many_unpaid_seats', {
      values: { most: MAX_UNPAID_SEATS },
    });
  return chosen;
}

const firstInvoice = (db: Db, enrollmentId: string) =>
  invoiceEntries(db)
    .where('e.id', '=', enrollmentId)
    .orderBy('i.month')
    .executeTakeFirstOrThrow(() => new Problem('enrollment_over'));

/** Bills the start month, and gives its invoice, which may be one that an earlier enrollment has paid. */
export async function billStartMonth(
  trx: Db,
  enrollmentId: string,
  month: string,
  fee: number,
  now: Date,
) {
  await lockBooksOf(trx, [enrollmentId]);
  await storeInvoices(
    trx,
    await priceMonths(
      trx,
      sql`select ${enrollmentId}::uuid, ${month}::text, ${fee}::int`,
      now,
    ),
    now,
  );
  return firstInvoice(trx, enrollmentId);
}

async function takeSeat(context: CallerContext, trx: Db, request: Request) {
  const { childId, classId, startMonth, shown } = request;
  // The family's lock makes its requests count its unpaid seats in turn.
  await lock(trx, {
    families: context.scope.familyId,
    children: childId,
    classes: classId,
  });
  const now = context.clock.now();
  const { monthlyFee } = await admit(context, trx, request);
  const atDesk = isAtDesk(context.scope);
  if (atDesk && startMonth === seoulMonth(now))
    await assertNoEndingToUndo(trx, request, now);
  const firstDay = await firstRosterDay(trx, request, now);
  await assertNoClash(trx, { childId, classId, firstDay });
  await claimSeats(trx, classId, [childId], now, startMonth);
  const id = await addEnrollment(
    trx,
    { childId, classId, startMonth, firstDay },
    now,
  );

  const refundOwed = atDesk ? await refundsOwedFor(trx, childId) : 0;
  const invoice = await billStartMonth(trx, id, startMonth, monthlyFee, now);
  const toPay = invoice.balance;
  if (shown && (monthlyFee > shown.monthlyFee || toPay > shown.amount))
    throw new Problem('amount_changed');

  await releaseDisplacedMakeups(context, trx, classId, [childId]);
  await resumeRide(context, trx, id);
  await startAfresh(trx, [request]);
  await refreshProgress(trx, classId, now);
  if (atDesk) {
    const { familyId, childName, classTitle } = await lockedEnrollment(trx, id);
    const refundWithdrawn = refundOwed - (await refundsOwedFor(trx, childId));
    const data = {
      enrollmentId: id,
      childId,
      childName,
      classTitle,
      refundWithdrawn,
    };
    await notify(context, trx, [
      { to: payersOf(familyId), kind: 'enrolled_by_branch', data },
    ]);
  }
  await audit(context, trx, {
    action: 'enrollment.made',
    enrollmentId: id,
    after: { startMonth, amount: toPay },
  });
  return id;
}

/** The endpoint's own record is the child, who may attend another branch too. */
const assertManagesClass = (
  context: CallerContext,
  input: { classId: string },
) =>
  authorize(
    context,
    context.caller,
    { action: 'families.manage', on: ['classes', 'classId'] },
    input,
  );

export async function quoteAtDesk(
  context: CallerContext,
  input: Parsed<typeof deskApi.prices>,
) {
  const { db, scope, clock } = context;
  await assertManagesClass(context, input);
  const prices = await quoteFirstMonths(
    db,
    await loadClass(db, input.classId),
    [found(scope.familyId)],
    startMonths(seoulDay(clock.now())),
    clock.now(),
  );
  return { items: prices.filter(price => price.childId === input.id) };
}

export async function enroll(context: CallerContext, request: Request) {
  const { db } = context;
  if (isAtDesk(context.scope)) await assertManagesClass(context, request);
  const { id } = await once(context, trx => takeSeat(context, trx, request));
  return {
    enrollment: await db
      .selectFrom('enrollments')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
    invoice: await firstInvoice(db, id),
  };
}
