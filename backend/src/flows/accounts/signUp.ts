import {
  type familiesApi,
  found,
  type Parsed,
  Problem,
  seoulDay,
  signUpFaults,
} from '@hoopbell/domain';
import type { RequestContext } from '../../context';
import { transaction } from '../../db/transaction';
import { networkOf, spend } from '../../limits/throttle';
import { SIGN_UPS_FROM_ADDRESS } from '../../services/auth/limits';
import { isProved } from '../../services/auth/numberProof';
import {
  assertUncommon,
  hashPassword,
  saltFor,
} from '../../services/auth/passwords';
import { addAccount, recordConsent } from '../../services/auth/records';
import { admit } from '../../services/auth/tokens';
import { inheritRestrictions } from '../../services/bars/numbers';
import { schoolYearFor } from '../../services/families/children';
import { foundFamily, storeChildren } from '../../services/families/records';
import {
  assertInvited,
  invitationWith,
} from '../../services/invitations/redeem';
import { join } from '../invitations/join';

type SignUp = Parsed<typeof familiesApi.signUp>;

async function invitationFor(
  context: RequestContext,
  code: string,
  parent: SignUp['parent'],
) {
  const invitation = await invitationWith(context, code, 'invitation');
  await assertInvited(context, invitation, parent.phone, 'parent.phone');
  if (invitation.access === 'full' && !parent.guardianConsent)
    throw Problem.at('parent.guardianConsent', 'consent_required');
  return invitation;
}

export async function signUp(
  context: RequestContext,
  {
    parent,
    children,
    branchId,
    deviceName,
    phoneProof,
    invitation: code,
  }: SignUp,
) {
  const now = context.clock.now();
  const { name, phone, email, birthDate, password } = parent;
  const fields = signUpFaults({ parent, children }, seoulDay(now));
  const [fault] = Object.values(fields);
  if (fault) throw new Problem(fault, { fields });
  const pupils = children.map((child, index) => ({
    ...child,
    schoolYear: schoolYearFor(child, now, `children.${index}.grade`),
  }));
  assertUncommon(password, 'parent.password');
  const invitation = code
    ? await invitationFor(context, code, parent)
    : undefined;
  await spend(context, SIGN_UPS_FROM_ADDRESS, networkOf(context.address));
  const passwordHash = await hashPassword(password, saltFor(context, email));

  return transaction(context.db, async trx => {
    const parentId = await addAccount(trx, {
      name,
      phone,
      phoneConfirmed: isProved(context, phone, phoneProof),
      email,
      birthDate,
      passwordHash,
      language: context.language,
      currentBranchId: found(branchId ?? invitation?.branchId),
      createdAt: now,
    });
    await inheritRestrictions(context, trx, parentId, phone);
    if (children.length > 0) {
      await recordConsent(trx, parentId, 'guardian', now);
      const familyId = await foundFamily(trx, parentId, now);
      await storeChildren(
        trx,
        pupils.map(child => ({ ...child, familyId })),
      );
    }
    if (invitation) await join(context, trx, invitation, parentId);
    return admit(context, trx, parentId, deviceName);
  });
}
