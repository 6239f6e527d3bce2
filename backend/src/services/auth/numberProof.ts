import { after, HOUR, Problem } from '@hoopbell/domain';
import type { Context, RequestContext } from '../../context';
import { transaction } from '../../db/transaction';
import { keyedHash, plainHash } from '../../hashes';
import { networkOf, orSkip, spend } from '../../limits/throttle';
import { countMessage } from '../../notices/channels';
import { findAccount } from './accounts';
import { CODE_SENT, offerCode, tryCode } from './codes';
import { CODES_ASKED_FROM_ADDRESS, WRONG_CODES_FROM_ADDRESS } from './limits';

// Someone with no account shows by a texted code that a number is hers.

const PROOF_LIFE_MS = HOUR;

const subjectOf = (context: Context, phone: string) =>
  keyedHash(context, 'number claim', phone);

const proofOf = (context: Context, phone: string, until: number) =>
  `${until}.${keyedHash(context, 'proved number', `${phone}.${until}`)}`;

async function recipientFor(context: Context, phone: string) {
  const holder = await findAccount(context.db, phone);
  if (!holder || holder.phoneConfirmed) return undefined;
  const destination = { channel: 'sms', sentTo: phone } as const;
  const counted = await orSkip(countMessage(context, destination, 'anyone'));
  return counted && { ...destination, parentId: holder.id };
}

export async function requestNumberCode(
  context: RequestContext,
  { phone }: { phone: string },
) {
  if (!context.sms) throw new Problem('channel_unavailable');
  await transaction(context.db, async trx => {
    const counting = { ...context, db: trx };
    await offerCode(counting, subjectOf(context, phone), 'confirm_sms', () =>
      recipientFor(counting, phone),
    );
    await spend(counting, CODES_ASKED_FROM_ADDRESS, networkOf(context.address));
  });
  return CODE_SENT;
}

/** Uses up the code, and gives a proof that spares her confirming the number again. */
export async function proveNumber(
  context: RequestContext,
  phone: string,
  code: string,
) {
  const refund = await spend(
    context,
    WRONG_CODES_FROM_ADDRESS,
    networkOf(context.address),
  );
  const subject = subjectOf(context, phone);
  const { result } = await tryCode(context, subject, 'confirm_sms', code);
  if (result === 'spent') throw Problem.at('code', 'confirmation_spent');
  if (result !== 'right') throw Problem.at('code', 'wrong_confirmation');
  await refund();
  const until = after(context.clock.now(), PROOF_LIFE_MS).getTime();
  return proofOf(context, phone, until);
}

export function isProved(context: Context, phone: string, proof = '') {
  const until = parseInt(proof, 10);
  return (
    until > context.clock.now().getTime() &&
    plainHash(proof) === plainHash(proofOf(context, phone, until))
  );
}
