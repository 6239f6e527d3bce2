import { Problem } from '@hoopbell/domain';
import { hash } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { availableParallelism } from 'node:os';
import type { CallerContext, Context, RequestContext } from '../../context';
import { keyedHash, plainHash } from '../../hashes';
import {
  assertRoom,
  isOverLimit,
  networkOf,
  spend,
} from '../../limits/throttle';
import { deviceSubject } from './deviceKeys';
import { guessFromAddress } from './guesses';
import { WRONG_PASSWORDS, WRONG_PASSWORDS_FROM_ADDRESS } from './limits';
import { takingTurns } from '../../turns';

/** OWASP's parameters for argon2id, which is the library's default algorithm. */
const ARGON2 = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Bounds one guess's work. Only passwords stored by 1.0.0 give one e-mail several salts. */
const MAX_SALTS = 10;

/**
 * More hashes at once would take the cores that reads need, and the app gives up
 * after 15 seconds. A turn is for hashing alone: a stalled query would hold its slot.
 */
const inTurn = takingTurns({
  slots: Math.ceil(availableParallelism() / 4),
  maxWaiting: 500,
  maxWaitMs: 12_000,
});

const common = new Set(dictionary['passwords-common']);

/** Keyboards differ in how they encode the same Hangul. */
const canonical = (password: string) => password.normalize('NFC');

export function assertUncommon(password: string, path: string) {
  if (common.has(password.toLowerCase()))
    throw Problem.at(path, 'password_common');
}

/**
 * Accounts that claim the same e-mail share a salt, so one hash checks them all and
 * no number of strangers' claims slows its owner down. Without an e-mail it is random.
 */
export const saltFor = (context: Context, email: string | null) =>
  email
    ? Buffer.from(keyedHash(context, 'salt', email), 'base64url')
    : undefined;

export const hashPassword = (password: string, salt?: Buffer) =>
  inTurn(() => hash(canonical(password), { ...ARGON2, salt }));

const saltOf = (stored: string) => stored.split('$').at(-2) ?? '';

/** Those of the stored hashes that a password fits. With none stored it takes as long as with one. */
async function hashesFitting(password: string, stored: string[]) {
  const distinct = [...new Set(stored)];
  if (distinct.length === 0) await hashPassword(password);
  const fitting: string[] = [];
  for (const salt of [...new Set(distinct.map(saltOf))].slice(0, MAX_SALTS)) {
    const made = await hashPassword(password, Buffer.from(salt, 'base64'));
    fitting.push(
      ...distinct.filter(each => plainHash(each) === plainHash(made)),
    );
  }
  return fitting;
}

interface Target {
  account?: { passwordHash: string | null };
  subject: string;
  known: boolean;
}

/**
 * The first target whose password this is. It is a wrong guess at each one before,
 * and the outcome is told only once they have all counted it.
 */
export async function guessPassword<T extends Target>(
  context: RequestContext,
  targets: [T, ...T[]],
  password: string,
) {
  const [first] = targets;
  await assertRoom(context, WRONG_PASSWORDS, first.subject);
  if (!first.known)
    await assertRoom(
      context,
      WRONG_PASSWORDS_FROM_ADDRESS,
      networkOf(context.address),
    );
  const fitting = await hashesFitting(
    password,
    targets.flatMap(({ account }) => account?.passwordHash ?? []),
  );

  async function findOwner(among: T[]) {
    for (const target of among) {
      const refund = await spend(
        context,
        WRONG_PASSWORDS,
        target.subject,
      ).catch((error: unknown) => {
        // What strangers have used up is no reason to tell a known phone to wait.
        if (first.known && !target.known && isOverLimit(error)) return null;
        throw error;
      });
      if (!refund) break;
      if (fitting.includes(target.account?.passwordHash ?? '')) {
        await refund();
        return target;
      }
    }
    return undefined;
  }

  return guessFromAddress(
    context,
    WRONG_PASSWORDS_FROM_ADDRESS,
    targets,
    findOwner,
  );
}

/** For changes that a borrowed, unlocked phone must not be enough for. */
export async function assertOwnPassword(
  context: CallerContext,
  password: string,
  path = 'password',
) {
  const { id, deviceId } = context.caller;
  const account = await context.db
    .selectFrom('parents')
    .select('passwordHash')
    .where('id', '=', id)
    .executeTakeFirst();
  const own = { account, subject: deviceSubject(id, deviceId), known: true };
  if (!(await guessPassword(context, [own], password)))
    throw Problem.at(path, 'wrong_password');
}
