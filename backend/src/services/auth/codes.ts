import {
  after,
  CODE_LIFE_MS,
  CODE_RESEND_MS,
  CODE_TRIES,
  Problem,
} from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { CodePurpose } from '../../db/columns';
import { enqueue } from '../../db/enqueue';
import { transaction } from '../../db/transaction';
import { keyedHash } from '../../hashes';
import { assertRoom, secondsUntil, spend } from '../../limits/throttle';
import type { Destination } from '../../notices/channels';
import { CODES_ASKED, WRONG_CODES } from './limits';

export const CODE_SENT = { resendAfter: CODE_RESEND_MS / 1000 };

export const codeHash = (context: Context, requestId: string, code: string) =>
  keyedHash(context, 'code', `${requestId}:${code}`);

/**
 * Voids the subject's last code and queues a new one. The job draws the digits, so
 * they are never stored, even in the queue. With no recipient the code is a decoy,
 * which takes tries and expires like any other. `context.db` is a transaction, so
 * that a request refused by one limit uses up no other.
 */
export async function offerCode(
  context: Context,
  subject: string,
  purpose: CodePurpose,
  findRecipient: () => Promise<
    (Destination & { parentId: string }) | undefined
  >,
) {
  const { db, clock } = context;
  const now = clock.now();
  await assertRoom(context, WRONG_CODES, subject);

  const fresh = {
    requestId: randomUUID(),
    hash: null,
    tries: 0,
    resendAt: after(now, CODE_RESEND_MS),
    expiresAt: after(now, CODE_LIFE_MS),
  };
  // The idle update locks and returns the last code, so requests sent at once take turns.
  const last = await db
    .insertInto('codes')
    .values({ subject, purpose, ...fresh })
    .onConflict(conflict =>
      conflict.columns(['subject', 'purpose']).doUpdateSet({ subject }),
    )
    .returning(['requestId', 'resendAt'])
    .executeTakeFirstOrThrow();
  const retryAfter = secondsUntil(context, last.resendAt ?? now);
  if (last.requestId !== fresh.requestId && retryAfter > 0)
    throw new Problem('code_just_sent', { retryAfter });
  await spend(context, CODES_ASKED, subject);

  const nobody = { parentId: null, channel: null, sentTo: null };
  const { parentId, channel, sentTo } = (await findRecipient()) ?? nobody;
  await db
    .updateTable('codes')
    .set({ ...fresh, parentId, channel, sentTo })
    .where('requestId', '=', last.requestId)
    .execute();
  await enqueue(db, 'sendCode', {
    requestId: fresh.requestId,
    channel: channel ?? undefined,
  });
}

export type Tried =
  | { result: 'right'; sentTo: string }
  /** A spent code has had all its tries. */
  | { result: 'wrong' | 'spent' | 'none' };

/** Uses up a right code. A wrong one is counted only if there was a live code to guess at. */
export const tryCode = (
  context: Context,
  subject: string,
  purpose: CodePurpose,
  digits: string,
) =>
  transaction(context.db, async (trx): Promise<Tried> => {
    const counting = { ...context, db: trx };
    const code = await trx
      .selectFrom('codes')
      .leftJoin('parents', 'parents.id', 'parentId')
      .select(['requestId', 'hash', 'tries', 'sentTo', 'phone', 'email'])
      .where('subject', '=', subject)
      .where('purpose', '=', purpose)
      .where('expiresAt', '>', context.clock.now().toISOString())
      .forUpdate('codes')
      .executeTakeFirst();
    if (!code || code.tries >= CODE_TRIES) {
      await assertRoom(counting, WRONG_CODES, subject);
      return { result: code ? 'spent' : 'none' };
    }

    const { requestId, sentTo } = code;
    const refund = await spend(counting, WRONG_CODES, subject);
    // A code sent to a number or e-mail that the account has since given up is void.
    const stillTheirs = sentTo && [code.phone, code.email].includes(sentTo);
    if (stillTheirs && code.hash === codeHash(context, requestId, digits)) {
      await refund();
      await trx
        .deleteFrom('codes')
        .where('requestId', '=', requestId)
        .execute();
      return { result: 'right', sentTo };
    }
    const tries = code.tries + 1;
    await trx
      .updateTable('codes')
      .set({ tries })
      .where('requestId', '=', requestId)
      .execute();
    return { result: tries < CODE_TRIES ? 'wrong' : 'spent' };
  });
