import { Problem } from '@hoopbell/domain';
import type { Context, RequestContext } from '../../context';
import { transaction } from '../../db/transaction';
import { isOverLimit, orSkip } from '../../limits/throttle';
import { confirmedDestinationsOf, countMessage } from '../../notices/channels';
import { type Candidate, candidatesFor, type Identified } from './candidates';
import { CODE_SENT, offerCode, tryCode } from './codes';
import { deskSubject } from './deskCodes';
import { guessFromAddress, spendFromAddress } from './guesses';
import { CODES_ASKED_FROM_ADDRESS, WRONG_CODES_FROM_ADDRESS } from './limits';

type Purpose = 'sign_in' | 'reset';

/** A confirmed e-mail means its owner. Until then it means each claimant that a code can reach. */
async function addressees(context: Context, identified: Identified) {
  const all = await candidatesFor(context, identified);
  const owned = all.some(({ account, unconfirmed }) => account && !unconfirmed);
  const [first, ...rest] = all;
  const others = rest.filter(
    ({ account, known, unconfirmed }) =>
      account &&
      (known || !unconfirmed || !owned) &&
      confirmedDestinationsOf(context, account).length > 0,
  );
  return { first, others };
}

/** The confirmed channel that was typed, or else another that can still take a message today. */
async function recipientFor(
  context: Context,
  { account, known }: Candidate,
  identifier: string,
) {
  if (!account) return undefined;
  const destinations = confirmedDestinationsOf(context, account).sort(
    (a, b) => Number(b.sentTo === identifier) - Number(a.sentTo === identifier),
  );
  for (const destination of destinations) {
    const counting = countMessage(
      context,
      destination,
      known ? 'knownPhone' : 'anyone',
    );
    // A refusal would tell anyone else that the account exists.
    const mayRefuse = known && destination === destinations.at(-1);
    if (await (mayRefuse ? counting : orSkip(counting)))
      return { ...destination, parentId: account.id };
  }
  return undefined;
}

/** The answer is the first candidate's, so it tells nothing of the others. */
export const requestCode =
  (purpose: Purpose) =>
  async (context: RequestContext, identified: Identified) => {
    const { first, others } = await addressees(context, identified);
    const send = (candidate: Candidate) =>
      transaction(context.db, async trx => {
        const counting = { ...context, db: trx };
        await offerCode(counting, candidate.subject, purpose, () =>
          recipientFor(counting, candidate, identified.identifier),
        );
        await spendFromAddress(
          counting,
          CODES_ASKED_FROM_ADDRESS,
          candidate.known,
        );
      });
    await send(first);
    for (const other of others) await orSkip(send(other));
    return CODE_SENT;
  };

/** A known phone may also hold a code that was asked for elsewhere, or sent by the operator. */
const withCodesFromElsewhere = (candidate: Candidate) =>
  candidate.known && candidate.account
    ? [candidate, { ...candidate, subject: candidate.account.id }]
    : [candidate];

/** A decoy is given one too, so that an unknown number is answered as slowly as an account. */
const deskCodeOf = (candidate: Candidate) => ({
  ...candidate,
  subject: deskSubject(candidate.account?.id ?? candidate.subject),
});

/** The account that a code proves. */
export async function proveByCode(
  context: RequestContext,
  purpose: Purpose,
  { code, ...identified }: Identified & { code: string },
) {
  const { first, others } = await addressees(context, identified);
  let refusal: Problem | undefined;

  async function findOwner(among: Candidate[]) {
    const fromDesk = purpose === 'reset' ? among.map(deskCodeOf) : [];
    for (const each of [
      ...among.flatMap(withCodesFromElsewhere),
      ...fromDesk,
    ]) {
      try {
        const { result } = await tryCode(context, each.subject, purpose, code);
        if (result === 'right') return each.account;
        if (result === 'spent') refusal ??= Problem.at('code', 'code_spent');
        if (result === 'wrong') refusal ??= Problem.at('code', 'wrong_code');
      } catch (error) {
        if (!isOverLimit(error)) throw error;
        if (each === first) refusal = error;
      }
    }
    return undefined;
  }

  const account = await guessFromAddress(
    context,
    WRONG_CODES_FROM_ADDRESS,
    [first, ...others],
    findOwner,
  );
  if (!account) throw refusal ?? Problem.at('code', 'wrong_code');
  // Left behind, the decoy would answer the next request with "just sent".
  if (!first.account)
    await context.db
      .deleteFrom('codes')
      .where('subject', '=', first.subject)
      .execute();
  return account;
}
