import {
  type familyApi,
  found,
  isSeated,
  type Parsed,
  Problem,
  SEATED,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { releaseLostPlaces } from '../attendance/places';
import { lockAccount } from '../auth/accounts';
import { assertOwnPassword } from '../auth/passwords';
import { enrollmentEntries } from '../enrollment/history';
import { assertSettled, releaseSeat } from '../enrollment/release';
import { withdrawMakeupsOf } from '../makeups/release';
import { eraseMemberFromNews } from '../news/membership';
import { cancelAutopayFor, voidInvoices } from '../tuition/closing';
import { childrenOf } from './children';

/** Stands for an erased name on past rosters and payment records, in either language. */
const NO_NAME = '—';

async function lockedEntries(
  trx: Db,
  entries: ReturnType<typeof enrollmentEntries>,
) {
  await lock(trx, {
    enrollments: (await entries.execute()).map(({ id }) => id),
  });
  return entries.execute();
}

/** The name stays, for the family's receipts and the branch's past rosters. */
async function retireChild(context: Context, trx: Db, childId: string) {
  const now = context.clock.now();
  await withdrawMakeupsOf(context, trx, childId);
  await releaseLostPlaces(trx, childId, now);
  await sql`update children set deleted_at = ${now}, birth_date = null, school = '', district = ''
    where id = ${childId}`.execute(trx);
}

export const deleteChild = (context: CallerContext, { id }: { id: string }) =>
  transaction(context.db, async trx => {
    await lock(trx, { children: id });
    found(
      await childrenOf(trx, context.caller.id)
        .where('id', '=', id)
        .executeTakeFirst(),
    );
    const seats = await lockedEntries(
      trx,
      enrollmentEntries(trx)
        .where('e.childId', '=', id)
        .where('e.status', 'in', SEATED)
        .orderBy('c.title'),
    );
    const active = seats.filter(seat => seat.status === 'active');
    if (active.length > 0)
      throw new Problem('child_enrolled', {
        values: { classes: active.map(seat => seat.classTitle).join(', ') },
      });
    for (const seat of seats) await releaseSeat(trx, seat, context.clock.now());
    await retireChild(context, trx, id);
  });

async function erasePersonalData(context: Context, trx: Db, parentId: string) {
  await eraseMemberFromNews(context, trx, parentId);
  // Notices to staff name the children too.
  await sql`
    with erased as (update children set name = ${NO_NAME} where parent_id = ${parentId} returning id)
    delete from notices where data->>'childId' in (select id::text from erased)`.execute(
    trx,
  );
  // So may the reasons that staff and operators typed.
  await sql`update refunds set reason = ''
    where payment_id in (select id from payments where parent_id = ${parentId})`.execute(
    trx,
  );
  await trx
    .updateTable('operatorActions')
    .set({ reason: null })
    .where('parentId', '=', parentId)
    .execute();
  await sql`update payments set new_plan = new_plan - 'cardLabel' where parent_id = ${parentId}`.execute(
    trx,
  );
  for (const table of ['notices', 'codes', 'consents', 'devices'] as const)
    await trx.deleteFrom(table).where('parentId', '=', parentId).execute();
  await trx
    .updateTable('parents')
    .set({
      name: NO_NAME,
      phone: null,
      email: null,
      phoneConfirmed: false,
      emailConfirmed: false,
      birthDate: null,
      passwordHash: null,
      role: 'parent',
      adminBranchId: null,
      deletedAt: context.clock.now(),
    })
    .where('id', '=', parentId)
    .execute();
}

export async function deleteAccount(
  context: CallerContext,
  { password }: Parsed<typeof familyApi.deleteAccount>,
) {
  const { db, caller, clock } = context;
  const ofFamily = (source: Db) =>
    enrollmentEntries(source).where('ch.parentId', '=', caller.id);
  await assertOwnPassword(context, password);

  // Checked first as well, so that a refusal leaves auto-pay running.
  const entries = await ofFamily(db).execute();
  for (const entry of entries) await assertSettled(db, entry);
  await cancelAutopayFor(
    context,
    entries.map(({ id }) => id),
  );

  await transaction(db, async trx => {
    await lockAccount(trx, caller);
    const children = await childrenOf(trx, caller.id).execute();
    await lock(trx, { children: children.map(({ id }) => id) });
    for (const entry of await lockedEntries(trx, ofFamily(trx))) {
      if (isSeated(entry)) await releaseSeat(trx, entry, clock.now());
      else await assertSettled(trx, entry);
      // Nobody is left who could be asked to pay.
      await voidInvoices(trx, entry.id, null);
    }
    for (const { id } of children) await retireChild(context, trx, id);
    await erasePersonalData(context, trx, caller.id);
  });
}
