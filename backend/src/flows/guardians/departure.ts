import type { Guardian } from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { guardiansOf, notify } from '../../notices/notify';
import { forgetFamilyNotices } from '../../notices/prune';
import { doubtCollectors } from '../../services/care/notes';
import { childrenOf } from '../../services/families/children';
import { deleteGuardian } from '../../services/families/guardians';
import { revokeInvitations } from '../../services/invitations/records';
import {
  announceStopped,
  subscriptionsPaidBy,
} from '../../services/tuition/payers';
import { closeSubscription } from '../../services/tuition/subscriptionState';

/** Takes the locks that the steps below need. With its enrollments locked, no card is saved or charged meanwhile. */
export async function lockFamily(trx: Db, familyId: string) {
  await lock(trx, { families: familyId });
  await lock(trx, {
    children: idsOf(await childrenOf(trx, [familyId]).execute()),
  });
  const { rows } = await sql<{ id: string }>`
    select e.id from children ch join enrollments e on e.child_id = ch.id where ch.family_id = ${familyId}`.execute(
    trx,
  );
  await lock(trx, { enrollments: idsOf(rows) });
}

/** Ends what a guardian set going, and takes back what they were told. */
export async function withdrawPowers(
  context: CallerContext,
  trx: Db,
  familyId: string,
  parentId: string,
) {
  await revokeInvitations(trx, { familyId, invitedBy: parentId });
  const stopped = await subscriptionsPaidBy(trx, parentId, [familyId]);
  for (const { id } of stopped) await closeSubscription(trx, id);
  await announceStopped(context, trx, stopped, parentId);
  await forgetFamilyNotices(trx, parentId, familyId);
}

/** The one way in which a guardian goes: removed, of their own accord, or with their account. */
export async function dropGuardian(
  context: CallerContext,
  trx: Db,
  familyId: string,
  { id: parentId, name, phone, access }: Guardian,
) {
  await withdrawPowers(context, trx, familyId, parentId);
  // One to fuller access would let them back in.
  if (phone) await revokeInvitations(trx, { familyId, phone });
  await deleteGuardian(trx, familyId, parentId);

  const children = await childrenOf(trx, [familyId]).execute();
  await doubtCollectors(trx, idsOf(children));
  await notify(
    context,
    trx,
    children.map(child => ({
      to: guardiansOf(familyId, 'care.edit'),
      kind: 'guardian_left',
      data: {
        guardianId: parentId,
        name,
        childId: child.id,
        childName: child.name,
      },
    })),
  );
  if (parentId !== context.caller.id)
    await notify(context, trx, [
      { to: { parentId }, kind: 'guardian_removed', data: {} },
    ]);
  await audit(context, trx, {
    action: 'guardian.removed',
    familyId,
    parentId,
    branchId: context.scope.branchId,
    before: { access },
  });
}
