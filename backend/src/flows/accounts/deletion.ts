import {
  type Deletion,
  type EnrollmentEntry,
  type familiesApi,
  isSeated,
  type Parsed,
  Problem,
  seoulDay,
  type ShownDeletion,
  shownDeletion,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Caller, CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { lockAccount } from '../../services/auth/accounts';
import { assertOwnPassword } from '../../services/auth/passwords';
import { dropFromAllLines } from '../../services/enrollment/waitlist';
import { childrenOf } from '../../services/families/children';
import {
  eraseDeskContact,
  familiesNow,
} from '../../services/families/guardians';
import { revokeInvitations } from '../../services/invitations/records';
import { assertHandedOver } from '../../services/shuttle/inCare';
import { settleAttemptsBriefly } from '../../services/tuition/attempts';
import {
  stopAutopay,
  stopAutopayAtProvider,
} from '../../services/tuition/closing';
import {
  quoteLeavingEarly,
  settleMonthUnderWay,
} from '../../services/tuition/leavingEarly';
import {
  announceStopped,
  subscriptionsPaidBy,
} from '../../services/tuition/payers';
import { assertNoChargeInDoubt, endSeatNow } from '../enrollment/release';
import { dropGuardian } from '../guardians/departure';
import { announceDebts, eraseUnlessOwed } from './debtors';
import {
  entriesOfChild,
  entriesOfFamily,
  familiesOnDeletion,
  quoteAccountDeletion,
  quoteChildDeletion,
} from './deletionQuote';
import { erasePersonalData, retireChild } from './erasure';

// A deletion reaches into every area, each of which locks rows as it goes. It takes all
// those locks first, in their order, or it would deadlock with a pin or a roster's save.

/** The branches whose rooms an account has written in, or still could. */
async function lockBranches(trx: Db, caller: Caller) {
  const { rows } = await sql<{ id: string }>`
    select branch_id as id from chat_messages where author_id = ${caller.id} and removed_at is null
    union select branch_id from chat_members where parent_id = ${caller.id}`.execute(
    trx,
  );
  await lock(trx, { branches: idsOf(rows) });
}

/** For locked children: their classes and enrollments, today's sessions and those of their makeups. */
async function lockSeats(
  { clock }: Context,
  trx: Db,
  entries: EnrollmentEntry[],
) {
  const classes = entries.filter(isSeated).map(entry => entry.classId);
  await lock(trx, { classes, enrollments: idsOf(entries) });
  const { rows } = await sql<{ id: string }>`
    select id from sessions where class_id = any(${classes}) and date = ${seoulDay(clock.now())}
    union select target_session_id from makeup_requests
    where child_id = any(${entries.map(entry => entry.childId)})
      and status in ('pending', 'approved') and target_session_id is not null`.execute(
    trx,
  );
  await lock(trx, { sessions: idsOf(rows) });
}

function assertAsShown(quote: Deletion, shown: ShownDeletion | undefined) {
  if (shown && !isDeepStrictEqual(shownDeletion(quote), shown))
    throw new Problem('deletion_changed');
}

export const deleteChild = (
  context: CallerContext,
  { id, shown }: Parsed<typeof familiesApi.deleteChild>,
) =>
  transaction(context.db, async trx => {
    const reader = { ...context, db: trx };

    await lock(trx, { children: id });
    await lockSeats(context, trx, await entriesOfChild(trx, id));

    const quote = await quoteChildDeletion(reader, { id });
    const active = quote.seats.filter(seat => seat.active);
    if (active.length > 0)
      throw new Problem('child_enrolled', {
        values: { classes: active.map(seat => seat.classTitle).join(', ') },
      });
    assertAsShown(quote, shown);
    await assertHandedOver(trx, [id], context.clock.now());

    for (const seat of (await entriesOfChild(trx, id)).filter(isSeated)) {
      await assertNoChargeInDoubt(trx, seat);
      await endSeatNow(context, trx, seat);
    }
    await retireChild(context, trx, id);
    await announceDebts(context, trx, await entriesOfChild(trx, id), 'child');
  });

/** Ends seats as cancelling would. All are quoted first, as they were for the sheet that she confirmed. */
async function endSeats(
  context: CallerContext,
  trx: Db,
  seats: EnrollmentEntry[],
) {
  const quotes = [];
  for (const seat of seats)
    quotes.push(await quoteLeavingEarly(trx, seat, context.clock.now()));
  for (const seat of seats) await endSeatNow(context, trx, seat);
  for (const { leavingEarly } of quotes)
    if (leavingEarly) await settleMonthUnderWay(context, trx, leavingEarly);
}

export async function deleteAccount(
  context: CallerContext,
  { password, shown }: Parsed<typeof familiesApi.deleteAccount>,
) {
  const { db, caller } = context;

  await assertOwnPassword(context, password);
  await settleAttemptsBriefly(
    context,
    idsOf(await entriesOfFamily(db, context.scope.familyIds)),
  );

  async function checked(source: Db) {
    const { closing, kept } = await familiesOnDeletion(source, caller.id);
    const entries = await entriesOfFamily(source, idsOf(closing));
    for (const entry of entries) await assertNoChargeInDoubt(source, entry);
    assertAsShown(
      await quoteAccountDeletion({ ...context, db: source }),
      shown,
    );
    const childIds = entries.map(entry => entry.childId);
    await assertHandedOver(source, childIds, context.clock.now());
    return { closing, kept, entries };
  }

  // Checked first as well, so that a refusal leaves auto-pay running.
  const first = await checked(db);
  await stopAutopayAtProvider(context, idsOf(first.entries));
  for (const card of await subscriptionsPaidBy(
    db,
    caller.id,
    idsOf(first.kept),
  )) {
    await stopAutopayAtProvider(context, [card.enrollmentId]);
    await announceStopped(context, db, [card], caller.id);
  }

  await transaction(db, async trx => {
    await lockBranches(trx, caller);
    await lockAccount(trx, caller);
    const familyIds = await familiesNow(trx, caller.id, 'family.read');
    await lock(trx, { families: familyIds });
    await lock(trx, {
      children: idsOf(await childrenOf(trx, familyIds).execute()),
    });
    await lockSeats(context, trx, await entriesOfFamily(trx, familyIds));

    const { closing, kept, entries } = await checked(trx);
    await stopAutopay(trx, idsOf(entries));
    const childIds = idsOf(await childrenOf(trx, idsOf(closing)).execute());
    // First, or one child could be offered the seat that another gives up.
    await dropFromAllLines(trx, childIds);
    await endSeats(context, trx, entries.filter(isSeated));
    for (const id of childIds) await retireChild(context, trx, id);

    await eraseDeskContact(trx, caller.id);
    for (const { id, own } of kept) await dropGuardian(context, trx, id, own);
    for (const { id, viewers } of closing) {
      await revokeInvitations(trx, { familyId: id });
      for (const viewer of viewers)
        await dropGuardian(context, trx, id, viewer);
    }
    await erasePersonalData(context, trx, caller.id);
    await eraseUnlessOwed(trx, caller.id, idsOf(closing));
    await announceDebts(
      context,
      trx,
      await entriesOfFamily(trx, idsOf(closing)),
      'account',
    );
  });
}
