import { type GuardianKind, isSameChild } from '@hoopbell/domain';
import { audit } from '../../audit/audit';
import type { CallerContext, RequestContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { guardiansOf, notify } from '../../notices/notify';
import { madeSoFar, once } from '../../repeats/once';
import { lockAccount, readAccount } from '../../services/auth/accounts';
import { recordConsent, updateAccount } from '../../services/auth/records';
import { carryCareNote } from '../../services/care/notes';
import { childrenOf } from '../../services/families/children';
import {
  familiesNow,
  guardiansIn,
  leaveEmptyFamilies,
  storeGuardian,
} from '../../services/families/guardians';
import {
  assertInvited,
  type FoundInvitation,
  invitationWith,
  spendInvitation,
} from '../../services/invitations/redeem';
import { appoint } from '../../services/staff/duties';
import { entriesOfChild } from '../accounts/deletionQuote';
import { retireChild } from '../accounts/erasure';
import {
  childrenInCommon,
  uniteCommonChildren,
  uniteFamilies,
} from '../children/unite';

interface Joining {
  familyId: string;
  parentId: string;
  access: GuardianKind;
}

/** Someone who signed up before being invited had to type in a child, often the very one whose family this is. */
async function dropUnusedCopies(
  context: RequestContext,
  trx: Db,
  ownFamilyId: string,
  familyId: string,
) {
  if (
    ownFamilyId === familyId ||
    (await guardiansIn(trx, ownFamilyId)).length > 1
  )
    return;
  const children = await childrenOf(trx, [familyId]).execute();
  const own = await childrenOf(trx, [ownFamilyId]).execute();
  await lock(trx, { children: idsOf([...own, ...children]) });
  for (const copy of own) {
    const child = children.find(each => isSameChild(each, copy));
    if (!child || (await entriesOfChild(trx, copy.id)).length > 0) continue;
    await carryCareNote(trx, copy.id, child.id);
    await retireChild(context, trx, copy.id);
  }
}

/**
 * A child in common shows that she signed up before the desk entered her family. Without
 * one the families stay apart, so that an invitation to a wrong number can be put right.
 */
async function uniteWithEntered(
  context: RequestContext,
  trx: Db,
  own: string,
  familyId: string,
) {
  const common = await childrenInCommon(trx, own, familyId);
  if (common.length === 0) return;
  const guardians = await guardiansIn(trx, own);
  const entered = await childrenOf(trx, [familyId]).execute();
  // She may have children of whom her family's other guardians are no parents.
  await (guardians.length === 1 || entered.length === common.length
    ? uniteFamilies(context, trx, own, familyId)
    : uniteCommonChildren(context, trx, own, familyId));
}

async function joinFamily(
  context: RequestContext,
  trx: Db,
  invitation: FoundInvitation,
  joining: Joining,
) {
  const { familyId, parentId, access } = joining;
  const now = context.clock.now();
  await lock(trx, { parents: parentId });
  const ownFamilies = await familiesNow(trx, parentId, 'family.edit');
  await lock(trx, { families: [familyId, ...ownFamilies] });
  await spendInvitation(trx, invitation.id);
  // An invitation takes no access away.
  if (ownFamilies.includes(familyId)) return;

  const fromDesk =
    access === 'full' &&
    (await guardiansIn(trx, familyId)).every(guardian => !guardian.first);
  if (access === 'full') {
    await recordConsent(trx, parentId, 'guardian', now);
    for (const own of fromDesk ? [] : ownFamilies)
      await dropUnusedCopies(context, trx, own, familyId);
  }
  if (!(await childrenOf(trx, ownFamilies).executeTakeFirst()))
    await updateAccount(trx, parentId, {
      currentBranchId: invitation.branchId,
    });
  await storeGuardian(trx, joining, now);
  for (const own of fromDesk ? ownFamilies : [])
    await uniteWithEntered(context, trx, own, familyId);

  const { name } = await readAccount(trx, parentId);
  await notify(context, trx, [
    {
      to: { ...guardiansOf(familyId, 'guardians.manage'), except: parentId },
      kind: 'guardian_joined',
      data: { guardianId: parentId, name, access },
    },
  ]);
  await audit(context, trx, {
    action: 'guardian.added',
    familyId,
    parentId,
    actorId: invitation.inviterId,
    after: { access },
  });
}

/** Uses up an invitation for the account that it is addressed to. */
export async function join(
  context: RequestContext,
  trx: Db,
  invitation: FoundInvitation,
  parentId: string,
) {
  const { familyId, access, branchId, duty, inviterId } = invitation;
  if (duty) {
    await appoint(context, trx, {
      parentId,
      branchId,
      duty,
      actorId: inviterId,
      phone: invitation.phone,
    });
    await spendInvitation(trx, invitation.id);
  } else if (familyId && access) {
    await joinFamily(context, trx, invitation, { familyId, parentId, access });
  }
  await leaveEmptyFamilies(trx, parentId);
}

export async function acceptInvitation(
  context: CallerContext,
  { code }: { code: string },
) {
  const { db, caller } = context;
  // A repeat finds its invitation used up, by itself.
  if ((await madeSoFar(context)).length === 0) {
    const invitation = await invitationWith(context, code);
    await assertInvited(
      context,
      invitation,
      (await readAccount(db, caller.id)).phone,
    );
    await once(context, async trx => {
      await join(context, trx, invitation, caller.id);
      await lockAccount(trx, caller);
      return invitation.id;
    });
  }
  return readAccount(db, caller.id);
}
