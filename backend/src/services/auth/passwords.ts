import { Problem } from '@hoopbell/domain';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import type { CallerContext, RequestContext } from '../../context';
import { guess, networkOf } from '../throttle';
import { WRONG_PASSWORDS, WRONG_PASSWORDS_FROM_ADDRESS } from './limits';

/** OWASP's parameters for argon2id, which is the library's default algorithm. */
const ARGON2 = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** More hashes at once would take the cores that reads need. */
const hashing = pLimit(2);
/** About as many as can be hashed before the app gives up waiting. */
const MAX_WAITING = 500;

const common = new Set(dictionary['passwords-common']);

function inTurn<T>(work: () => Promise<T>) {
  if (hashing.pendingCount >= MAX_WAITING)
    throw new Problem('throttled', { retryAfter: 10 });
  return hashing(work);
}

/** Keyboards differ in how they encode the same Hangul. */
const canonical = (password: string) => password.normalize('NFC');

export function assertUncommon(password: string, path: string) {
  if (common.has(password.toLowerCase()))
    throw Problem.at(path, 'password_common');
}

export const hashPassword = async (password: string) =>
  inTurn(() => hash(canonical(password), ARGON2));

/**
 * Checks a password under the limits on guessing. Without a stored hash it does
 * the same work, so the time taken does not tell whether the account exists.
 */
export const guessPassword = async (
  context: RequestContext,
  subject: string,
  stored: string | null | undefined,
  password: string,
) =>
  inTurn(() =>
    guess(
      context,
      [
        [WRONG_PASSWORDS, subject],
        [WRONG_PASSWORDS_FROM_ADDRESS, networkOf(context.address)],
      ],
      () =>
        stored
          ? verify(stored, canonical(password))
          : hash(password, ARGON2).then(() => false),
    ),
  );

/** For changes that a borrowed, unlocked phone must not be enough for. */
export async function assertOwnPassword(
  context: CallerContext,
  password: string,
  path = 'password',
) {
  const { id } = context.caller;
  const account = await context.db
    .selectFrom('parents')
    .select('passwordHash')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!(await guessPassword(context, id, account?.passwordHash, password)))
    throw Problem.at(path, 'wrong_password');
}
