import {
  type Child,
  isSameChild,
  isSeated,
  looksLikeSameChild,
  Problem,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { handOver } from '../../db/references';
import { relinkNotices } from '../../notices/merged';
import { dropDoubleMarks } from '../../services/attendance/mistaken';
import { refreshProgress } from '../../services/attendance/places';
import { carryCareNote } from '../../services/care/notes';
import { absorbEnrollment } from '../../services/enrollment/imported';
import { dropFromLine } from '../../services/enrollment/waitlist';
import { childrenOf } from '../../services/families/children';
import { mergeFamily, updateChild } from '../../services/families/entered';
import { revokeInvitations } from '../../services/invitations/records';
import { carryRides } from '../../services/shuttle/united';
import { invoicesOwedBy } from '../../services/tuition/invoices';
import { dropDoubleMonths } from '../../services/tuition/mistaken';
import { settle } from '../../services/tuition/settle';
import {
  closeSubscription,
  realignSubscriptions,
} from '../../services/tuition/subscriptionState';
import { entriesOfChild, entriesOfFamily } from '../accounts/deletionQuote';
import { retireChild } from '../accounts/erasure';
import { assertNoChargeInDoubt, lockedEnrollment } from '../enrollment/release';
import { offerSeats } from '../term/offers';

// Two records of one family, or of one child, become one.

/** Two enrollments of these two records that would put one child on a roster twice. The stronger is kept. */
async function doubleSeat(trx: Db, childId: string, copyId: string) {
  const strength = (e: string) =>
    sql`(${sql.ref(`${e}.status`)} = 'active', ${sql.ref(`${e}.status`)} = 'pending', ${sql.ref(`${e}.child_id`)} = ${childId})`;
  const { rows } = await sql<{ keptId: string; otherId: string }>`
    select kept.id as kept_id, other.id as other_id
    from enrollments kept join enrollments other on other.class_id = kept.class_id and other.child_id <> kept.child_id
    where kept.child_id in (${childId}, ${copyId}) and other.child_id in (${childId}, ${copyId})
      and ${strength('kept')} > ${strength('other')}
      and (other.status in ('pending', 'active')
        or greatest(kept.first_day, other.first_day) <= least(kept.last_day, other.last_day))
    limit 1`.execute(trx);
  return rows[0];
}

/** The kept seat takes over the other's days, auto-pay and rides, and no month is billed twice. */
async function uniteSeats(
  context: Context,
  trx: Db,
  keptId: string,
  otherId: string,
) {
  const [kept, other] = [
    await lockedEnrollment(trx, keptId),
    await lockedEnrollment(trx, otherId),
  ];
  for (const seat of [kept, other]) await assertNoChargeInDoubt(trx, seat);
  await absorbEnrollment(trx, keptId, otherId);
  await handOver(trx, 'enrollments', { from: otherId, to: keptId }, [
    'invoices',
  ]);
  for (const { id } of await trx
    .selectFrom('subscriptions')
    .select('id')
    .where('enrollmentId', '=', otherId)
    .execute())
    await closeSubscription(trx, id);
  await dropDoubleMonths(context, trx, keptId, other);
  await realignSubscriptions(trx, [keptId]);
  return kept.classId;
}

type Entered = Child & { enteredBy: string | null };

async function uniteChildren(
  context: Context,
  trx: Db,
  child: Entered,
  copy: Entered,
) {
  // The attendant's list must keep showing the child until the van has set them down.
  if (
    await trx
      .selectFrom('runRiders')
      .select('childId')
      .where(eb =>
        eb.and({
          childId: copy.id,
          state: 'aboard',
          date: seoulDay(context.clock.now()),
        }),
      )
      .executeTakeFirst()
  )
    throw new Problem('uniting_on_van', { values: { name: child.name } });
  const classIds = [];
  for (let pair; (pair = await doubleSeat(trx, child.id, copy.id));)
    classIds.push(await uniteSeats(context, trx, pair.keptId, pair.otherId));
  await dropDoubleMarks(trx, [child.id, copy.id]);
  await carryCareNote(trx, copy.id, child.id);
  await carryRides(trx, copy.id, child.id);
  await handOver(trx, 'children', { from: copy.id, to: child.id });
  // A parent who finds her child's own class full puts the copy in its line.
  for (const seat of (await entriesOfChild(trx, child.id)).filter(isSeated))
    await dropFromLine(trx, seat.classId, [child.id]);
  await relinkNotices(trx, copy.familyId, copy.id, child.id);
  // Where a parent typed in the copy, hers are the details to trust.
  await updateChild(trx, child.id, {
    name: copy.name.length < child.name.length ? child.name : copy.name,
    birthDate: copy.birthDate ?? child.birthDate,
    gender: copy.gender ?? child.gender,
    school: copy.school || child.school,
    district: copy.district || child.district,
    grade: copy.grade,
    schoolYear: copy.schoolYear,
    enteredBy: copy.enteredBy,
  });
  await retireChild(context, trx, copy.id);
  for (const classId of classIds) {
    await refreshProgress(trx, classId, context.clock.now());
    await offerSeats(context, trx, classId);
  }
}

/** The children who are in both of two locked families. A child who resembles two is paired with neither. */
export async function childrenInCommon(trx: Db, from: string, to: string) {
  await lock(trx, {
    children: idsOf(await childrenOf(trx, [from, to]).execute()),
  });
  const [copies, children] = [
    await childrenOf(trx, [from]).select('enteredBy').execute(),
    await childrenOf(trx, [to]).select('enteredBy').execute(),
  ];
  const alike = copies.flatMap(copy =>
    children
      .filter(child => looksLikeSameChild(child, copy))
      .map(child => ({ child, copy, sure: isSameChild(child, copy) })),
  );
  return alike.filter(pair =>
    alike.every(
      other =>
        other === pair ||
        (other.child !== pair.child && other.copy !== pair.copy) ||
        (pair.sure && !other.sure),
    ),
  );
}

/**
 * Unites the children whom a desk's family has in common with a shared one, and leaves them in the
 * shared one. Its other children stay where they are, unseen by the shared family's guardians.
 */
export async function uniteCommonChildren(
  context: Context,
  trx: Db,
  shared: string,
  entered: string,
) {
  const doubles = await childrenInCommon(trx, shared, entered);
  const enrollments = idsOf(await entriesOfFamily(trx, [shared, entered]));
  await lock(trx, { enrollments });
  for (const { child, copy } of doubles) {
    await updateChild(trx, child.id, { familyId: shared });
    await uniteChildren(context, trx, child, copy);
  }
  // Credit that has passed between children who are now in two families goes back.
  const invoices = await trx
    .selectFrom('invoices')
    .select('id')
    .where(sql<boolean>`enrollment_id = any(${enrollments})`)
    .execute();
  await settle(trx, idsOf(invoices), context.clock.now());
}

/** Moves all of one locked family into another. A child who is in both ends as one, with both histories. */
export async function uniteFamilies(
  context: Context,
  trx: Db,
  from: string,
  to: string,
) {
  const doubles = await childrenInCommon(trx, from, to);
  await lock(trx, {
    enrollments: idsOf(await entriesOfFamily(trx, [from, to])),
  });
  for (const { child, copy } of doubles)
    await uniteChildren(context, trx, child, copy);
  await mergeFamily(trx, from, to);
  await revokeInvitations(trx, { familyId: from });
  // The credit of either now pays what the other owes.
  await settle(
    trx,
    idsOf(await invoicesOwedBy(trx, [to])),
    context.clock.now(),
  );
}
