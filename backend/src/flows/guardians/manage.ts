import {
  found,
  type guardiansApi,
  may,
  type Parsed,
  Problem,
  type Removal,
} from '@hoopbell/domain';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { notify } from '../../notices/notify';
import {
  guardiansIn,
  storeGuardian,
  successorOf,
} from '../../services/families/guardians';
import {
  openInvitations,
  revokeInvitations,
} from '../../services/invitations/records';
import { subscriptionsPaidBy } from '../../services/tuition/payers';
import { dropGuardian, lockFamily, withdrawPowers } from './departure';

type Chosen = Parsed<typeof guardiansApi.remove>;

export async function quoteRemoval(
  { db, clock, scope }: CallerContext,
  { id: familyId, parentId }: Chosen,
): Promise<Removal> {
  const guardians = await guardiansIn(db, familyId);
  const { first } = found(guardians.find(({ id }) => id === parentId));
  const autopay = await subscriptionsPaidBy(db, parentId, [familyId]);
  const open = await openInvitations({ db, clock }, { familyId });
  return {
    // A branch learns nothing of the family's classes at another.
    autopay: scope.familyIds.includes(familyId)
      ? autopay
      : autopay.filter(({ branchId }) => branchId === scope.branchId),
    invitations: open.filter(({ inviterId }) => inviterId === parentId).length,
    successor: first ? (successorOf(guardians, parentId)?.name ?? null) : null,
  };
}

/** Locks the family and finds the guardian. Of two who remove each other at once, only the first succeeds. */
async function lockedGuardian(context: CallerContext, trx: Db, chosen: Chosen) {
  const { caller, scope } = context;
  await lockFamily(trx, chosen.id);
  const guardians = await guardiansIn(trx, chosen.id);
  const guardian = found(guardians.find(({ id }) => id === chosen.parentId));
  const own = guardians.find(({ id }) => id === caller.id);
  if (
    !scope.asStaff &&
    own !== guardian &&
    !may(own?.access, 'guardians.manage')
  )
    throw new Problem('not_found');

  if (chosen.shownAutopays !== undefined) {
    const { autopay } = await quoteRemoval({ ...context, db: trx }, chosen);
    if (autopay.length !== chosen.shownAutopays)
      throw new Problem('removal_changed');
  }
  return { guardian, successor: successorOf(guardians, guardian.id) };
}

/** A family that a desk entered can go back to its contact, as when a wrong number accepted. */
async function assertDeskHasContact(trx: Db, familyId: string) {
  await trx
    .selectFrom('families')
    .select('id')
    .where('id', '=', familyId)
    .where('contactPhone', 'is not', null)
    .executeTakeFirstOrThrow(() => new Problem('last_guardian'));
}

export const removeGuardian = (context: CallerContext, chosen: Chosen) =>
  transaction(context.db, async trx => {
    const { guardian, successor } = await lockedGuardian(context, trx, chosen);
    if (guardian.first && !context.scope.asStaff)
      throw new Problem(
        guardian.id === context.caller.id
          ? 'first_cannot_leave'
          : 'first_guardian',
      );
    if (guardian.first && !successor)
      await assertDeskHasContact(trx, chosen.id);
    await dropGuardian(context, trx, chosen.id, guardian);
  });

export const leaveFamily = (
  context: CallerContext,
  family: Parsed<typeof guardiansApi.leave>,
) => removeGuardian(context, { ...family, parentId: context.caller.id });

export const setAccess = (
  context: CallerContext,
  { access, ...chosen }: Parsed<typeof guardiansApi.setAccess>,
) =>
  transaction(context.db, async trx => {
    const { id: familyId, parentId } = chosen;
    const { guardian } = await lockedGuardian(context, trx, chosen);
    if (guardian.access === access) return;
    if (guardian.first) throw new Problem('first_guardian');

    if (access === 'view')
      await withdrawPowers(context, trx, familyId, parentId);
    if (guardian.phone)
      await revokeInvitations(trx, { familyId, phone: guardian.phone });
    await storeGuardian(
      trx,
      { familyId, parentId, access },
      context.clock.now(),
    );
    await notify(context, trx, [
      { to: { parentId }, kind: 'access_changed', data: { access } },
    ]);
    await audit(context, trx, {
      action: 'guardian.changed',
      familyId,
      parentId,
      before: { access: guardian.access },
      after: { access },
    });
  });
