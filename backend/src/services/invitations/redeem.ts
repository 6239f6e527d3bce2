import { DAY, MINUTE, Problem } from '@hoopbell/domain';
import type { RequestContext } from '../../context';
import type { Db } from '../../db/connect';
import { type Limit, networkOf, spend } from '../../limits/throttle';
import { hashOfCode, unexpired } from './records';

/** One address may be a gym's Wi-Fi, on the day that every family is invited. */
const WRONG_CODES_FROM_ADDRESS: Limit = {
  name: 'invitation-address',
  limit: 100,
  windowMs: 15 * MINUTE,
};
/** Keeps whoever holds a code from finding out its number by trying. */
const WRONG_NUMBERS: Limit = {
  name: 'invitation-number',
  limit: 10,
  windowMs: DAY,
};

/** The open invitation with this code. Call it outside a transaction, so that a wrong guess stays counted. */
export async function invitationWith(
  context: RequestContext,
  code: string,
  path = 'code',
) {
  const refund = await spend(
    context,
    WRONG_CODES_FROM_ADDRESS,
    networkOf(context.address),
  );
  const invitation = await unexpired(context)
    .innerJoin('parents as inviter', 'inviter.id', 'invitedBy')
    .select('inviter.name as invitedBy')
    .where('codeHash', '=', hashOfCode(context, code))
    .executeTakeFirstOrThrow(() => Problem.at(path, 'invitation_unknown'));
  await refund();
  return invitation;
}
export type FoundInvitation = Awaited<ReturnType<typeof invitationWith>>;

export const previewInvitation = (
  context: RequestContext,
  { code }: { code: string },
) => invitationWith(context, code);

/** Likewise outside a transaction. */
export async function assertInvited(
  context: RequestContext,
  invitation: FoundInvitation,
  phone: string | null,
  path = 'code',
) {
  const refund = await spend(context, WRONG_NUMBERS, invitation.id);
  if (phone !== invitation.phone)
    throw Problem.at(path, 'invitation_other_number');
  await refund();
}

/** Refuses if someone else has used or revoked it since it was found. */
export async function spendInvitation(trx: Db, id: string) {
  await trx
    .deleteFrom('invitations')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Problem('invitation_unknown'));
}
