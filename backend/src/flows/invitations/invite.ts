import {
  type Duty,
  found,
  type invitationsApi,
  MAX_GUARDIANS,
  may,
  mayGrant,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { once } from '../../repeats/once';
import { lockAccount } from '../../services/auth/accounts';
import { guardiansIn } from '../../services/families/guardians';
import {
  issueInvitations,
  madeInvitations,
  type NewInvitation,
  openInvitations,
  revokeInvitations,
  unexpired,
} from '../../services/invitations/records';
import { dutiesOf } from '../../services/staff/duties';

// The inviter's standing is read again under a lock, so that no invitation slips past their removal.

const MAX_STAFF_INVITATIONS = 50;

/** Issues the invitation that `decide` allows, once for a request and its repeats. */
async function inviteOnce(
  context: CallerContext,
  decide: (trx: Db) => Promise<NewInvitation>,
) {
  const { id } = await once(context, async trx => {
    const [issued] = await issueInvitations(context, trx, [await decide(trx)]);
    return found(issued).id;
  });
  return found((await madeInvitations(context, [id]))[0]);
}

/** Staff could otherwise let anyone, themselves included, into any family's records. */
async function assertDeskMayInvite(trx: Db, familyId: string, phone: string) {
  const family = await trx
    .selectFrom('families')
    .select(['firstGuardianId', 'contactPhone'])
    .where('id', '=', familyId)
    .executeTakeFirstOrThrow();
  if (family.firstGuardianId) throw new Problem('family_has_joined');
  if (family.contactPhone !== phone)
    throw Problem.at('phone', 'invite_own_number');
}

export const inviteGuardian = (
  context: CallerContext,
  { id: familyId, phone, access }: Parsed<typeof invitationsApi.inviteGuardian>,
) =>
  inviteOnce(context, async trx => {
    const { caller, scope, clock } = context;
    await lockAccount(trx, caller);
    await lock(trx, { families: familyId });
    const guardians = await guardiansIn(trx, familyId);
    const own = guardians.find(guardian => guardian.id === caller.id);
    if (!may(own?.access, 'guardians.manage')) {
      if (!scope.asStaff) throw new Problem('not_found');
      await assertDeskMayInvite(trx, familyId, phone);
    }

    const held = guardians.find(guardian => guardian.phone === phone)?.access;
    if (held === access || held === 'full')
      throw Problem.at('phone', 'already_guardian');
    const invited = await openInvitations({ db: trx, clock }, { familyId });
    const others = [...guardians, ...invited].filter(
      each => each.phone !== phone,
    );
    if (others.length >= MAX_GUARDIANS)
      throw new Problem('too_many_guardians', {
        values: { most: MAX_GUARDIANS },
      });

    await audit(context, trx, {
      action: 'guardian.invited',
      familyId,
      branchId: scope.branchId,
      after: { access },
    });
    const branchId = scope.branchId ?? caller.currentBranchId;
    return { phone, branchId, familyId, access };
  });

async function assertMayGrant(
  { caller }: CallerContext,
  trx: Db,
  branchId: string,
  duty: Duty,
) {
  const held = await dutiesOf(trx, caller.id);
  if (!mayGrant(held.find(each => each.branchId === branchId)?.duty, duty))
    throw new Problem('duty_above_inviter');
}

export const inviteStaff = (
  context: CallerContext,
  { id: branchId, phone, duty }: Parsed<typeof invitationsApi.inviteStaff>,
) =>
  inviteOnce(context, async trx => {
    await lock(trx, { branches: branchId });
    await lockAccount(trx, context.caller);
    await assertMayGrant(context, trx, branchId, duty);

    const open = await openInvitations({ ...context, db: trx }, { branchId });
    const replaced = open.find(each => each.phone === phone)?.duty;
    if (replaced) await assertMayGrant(context, trx, branchId, replaced);
    else if (open.length >= MAX_STAFF_INVITATIONS)
      throw new Problem('too_many_invitations', {
        values: { most: MAX_STAFF_INVITATIONS },
      });

    await audit(context, trx, {
      action: 'staff.invited',
      branchId,
      after: { duty, phone },
    });
    return { phone, branchId, duty };
  });

export const revokeInvitation = (
  context: CallerContext,
  { id }: { id: string },
) =>
  transaction(context.db, async trx => {
    const { branchId, familyId, access, duty, phone } = found(
      await unexpired({ ...context, db: trx })
        .where('invitations.id', '=', id)
        .forUpdate('invitations')
        .executeTakeFirst(),
    );
    if (duty) await assertMayGrant(context, trx, branchId, duty);
    await revokeInvitations(trx, { id });
    await audit(
      context,
      trx,
      familyId
        ? {
            action: 'guardian.uninvited',
            familyId,
            branchId: context.scope.branchId,
            before: { access },
          }
        : { action: 'staff.uninvited', branchId, before: { duty, phone } },
    );
  });
