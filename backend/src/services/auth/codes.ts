import {
  after,
  CODE_LIFE_MS,
  CODE_RESEND_MS,
  CODE_TRIES,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context, RequestContext } from '../../context';
import type { Db } from '../../db/connect';
import type { CodePurpose } from '../../db/tables/accounts';
import { transaction } from '../../db/transaction';
import { enqueue } from '../../jobs/enqueue';
import { guess, networkOf, spend } from '../throttle';
import type { Destination } from './channels';
import { keyedHash } from './hashes';
import {
  CODE_RESEND,
  CODES_ASKED_FROM_ADDRESS,
  CODES_SENT,
  WRONG_CODES,
  WRONG_CODES_FROM_ADDRESS,
} from './limits';

export const codeHash = (context: Context, requestId: string, code: string) =>
  keyedHash(context, 'code', `${requestId}:${code}`);

/**
 * Voids the last code and queues a new one. The job draws the digits, so they are
 * never stored, even in the queue. With no recipient, the job finds nothing to send.
 */
async function queueCode(
  context: Context,
  trx: Db,
  purpose: CodePurpose,
  recipient?: Destination & { parentId: string },
) {
  const requestId = randomUUID();
  if (recipient) {
    const { parentId, channel, sentTo } = recipient;
    const fresh = {
      requestId,
      channel,
      sentTo,
      hash: null,
      tries: 0,
      expiresAt: after(context.clock.now(), CODE_LIFE_MS),
    };
    await trx
      .insertInto('codes')
      .values({ parentId, purpose, ...fresh })
      .onConflict(conflict =>
        conflict.columns(['parentId', 'purpose']).doUpdateSet(fresh),
      )
      .execute();
  }
  await enqueue(trx, 'sendCode', { requestId });
}

/** Sends a code under the limits. `subject` is the account's id, or an identifier that has no account. */
export async function offerCode(
  context: RequestContext,
  subject: string,
  purpose: CodePurpose,
  destination?: Destination,
) {
  await transaction(context.db, async trx => {
    // Counted in the transaction, so a request refused by one limit uses up no other.
    const counting = { ...context, db: trx };
    await spend(counting, CODE_RESEND, `${purpose}:${subject}`);
    await spend(counting, CODES_SENT, subject);
    await spend(counting, CODES_ASKED_FROM_ADDRESS, networkOf(context.address));
    await queueCode(
      context,
      trx,
      purpose,
      destination && { ...destination, parentId: subject },
    );
  });
  return { resendAfter: CODE_RESEND_MS / 1000 };
}

/** Uses up a right code and tells where it was sent; a wrong one costs a try. */
export async function redeemCode(
  context: RequestContext,
  subject: string,
  parentId: string | undefined,
  purpose: CodePurpose,
  code: string,
) {
  let sentTo: string | undefined;
  const limits: Parameters<typeof guess>[1] = [
    [WRONG_CODES, subject],
    [WRONG_CODES_FROM_ADDRESS, networkOf(context.address)],
  ];
  await guess(context, limits, () =>
    transaction(context.db, async trx => {
      // A code sent to a number or e-mail that the account has since given up is void.
      const {
        rows: [live],
      } = await sql<{ requestId: string; hash: string | null; sentTo: string }>`
        update codes set tries = tries + 1 from parents p
        where p.id = parent_id and parent_id = ${parentId ?? null} and purpose = ${purpose}
          and tries < ${CODE_TRIES} and expires_at > ${context.clock.now()}
          and sent_to in (p.phone, p.email)
        returning request_id, hash, sent_to`.execute(trx);
      if (!live || live.hash !== codeHash(context, live.requestId, code))
        return false;
      await trx
        .deleteFrom('codes')
        .where('requestId', '=', live.requestId)
        .execute();
      sentTo = live.sentTo;
      return true;
    }),
  );
  return sentTo;
}
