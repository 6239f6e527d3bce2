import { isEmail } from '@hoopbell/domain';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { knownSubject } from './deviceKeys';
import { keyedHash } from '../../hashes';

export interface Identified {
  identifier: string;
  deviceKeys?: string[];
}

/** Someone whom an identifier may mean. */
export interface Candidate {
  /** Missing from the decoy that stands in when no account holds the identifier. */
  account?: Selectable<Tables['parents']>;
  /** Whose allowance a guess uses. */
  subject: string;
  /** The caller's phone has signed in to this account before. */
  known: boolean;
  /** The account has typed this e-mail in, but not confirmed it. */
  unconfirmed: boolean;
}

/**
 * Any number of accounts can claim one e-mail, so an identifier gives a list: those
 * that know this phone, the one that holds the identifier, then other claims by age.
 * The decoy is counted and answered like an account, so no answer tells the two apart.
 */
export async function candidatesFor(
  context: Context,
  { identifier, deviceKeys = [] }: Identified,
) {
  const byEmail = isEmail(identifier);
  const accounts = await context.db
    .selectFrom('parents')
    .selectAll()
    .where(byEmail ? 'email' : 'phone', '=', identifier)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const candidates = accounts.map((account): Candidate => {
    const own = knownSubject(context, account, deviceKeys);
    return {
      account,
      subject: own ?? account.id,
      known: own !== undefined,
      unconfirmed: byEmail && !account.emailConfirmed,
    };
  });
  if (candidates.every(({ unconfirmed }) => unconfirmed))
    candidates.push({
      subject: keyedHash(context, 'decoy', identifier),
      known: false,
      unconfirmed: false,
    });
  return candidates.sort(
    (a, b) =>
      Number(b.known) - Number(a.known) ||
      Number(a.unconfirmed) - Number(b.unconfirmed),
  ) as [Candidate, ...Candidate[]];
}
