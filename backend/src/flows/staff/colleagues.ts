import {
  DUTIES,
  type Duty,
  found,
  mayGrant,
  outranks,
  type Parsed,
  Problem,
  type staffApi,
} from '@hoopbell/domain';
import { type NotNull, sql } from 'kysely';
import type { Actor } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify } from '../../notices/notify';
import { forgetStaffNotices } from '../../notices/prune';
import { readAccount } from '../../services/auth/accounts';
import { lockEveryBranch } from '../../services/branches/lockAll';
import { readBranch } from '../../services/branches/names';
import {
  openInvitations,
  revokeInvitations,
} from '../../services/invitations/records';
import { dutyAt, isOnlyOwner, replaceDuty } from '../../services/staff/duties';

export async function listStaff(
  context: CallerContext,
  { id }: { id: string },
) {
  const [items, invitations] = await Promise.all([
    context.db
      .selectFrom('staff')
      .innerJoin('parents', 'parents.id', 'parentId')
      .select(['id', 'name', 'phone', 'duty'])
      .where('branchId', '=', id)
      .orderBy(sql`array_position(${DUTIES}::text[], duty)`, 'desc')
      .orderBy('name')
      .$narrowType<{ phone: NotNull }>()
      .execute(),
    openInvitations(context, { branchId: id }),
  ]);
  return { items, invitations };
}

/** Replaces or ends a duty. What the account was invited to, could invite to or was told by the old one goes with it. */
export async function reassign(
  actor: Actor,
  trx: Db,
  parentId: string,
  branchId: string,
  duty: Duty | null,
) {
  for (const change of await replaceDuty(
    actor,
    trx,
    parentId,
    branchId,
    duty,
  )) {
    const { before, after } = change;
    if (!before || (after && outranks(after, before))) continue;
    await revokeInvitations(trx, {
      branchId: change.branchId,
      invitedBy: parentId,
    });
    // One to the account's own number would give the duty back.
    const { phone } = await readAccount(trx, parentId);
    const open = await openInvitations(
      { ...actor, db: trx },
      { branchId: change.branchId },
    );
    const own = open.find(invitation => invitation.phone === phone);
    if (own) await revokeInvitations(trx, { id: own.id });
    await forgetStaffNotices(trx, parentId, change.branchId);
  }
}

/** Without a duty, it removes the colleague. */
export const changeDuty = (
  context: CallerContext,
  {
    id,
    parentId,
    shownDuty,
    duty,
  }: Parsed<typeof staffApi.remove> & { duty?: Duty },
) =>
  transaction(context.db, async trx => {
    await lockEveryBranch(trx);
    await lock(trx, { parents: parentId });
    // The caller's own duty is read again, or two owners could remove each other at once.
    const own = await dutyAt(trx, context.caller.id, id);
    const held = found(await dutyAt(trx, parentId, id));
    if (!mayGrant(own, held) || (duty && !mayGrant(own, duty)))
      throw new Problem('owner_needed');
    if (held === duty) return;
    if (shownDuty && shownDuty !== held) throw new Problem('duty_changed');
    if (await isOnlyOwner(trx, parentId)) throw new Problem('last_owner');

    await reassign(context, trx, parentId, id, duty ?? null);
    const { name: branch } = await readBranch(trx, id);
    await notify(context, trx, [
      {
        to: { parentId },
        kind: duty ? 'duty_changed' : 'duty_ended',
        data: { branch, duty: duty ?? held },
      },
    ]);
  });
