import { after } from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { forgive } from '../../limits/throttle';
import type { Destination } from '../../notices/channels';
import { codeHash } from './codes';
import { WRONG_CODES } from './limits';

/** Makes a code that someone in charge hands out the account's only one, with a fresh allowance of guesses. */
export async function storeResetCode(
  context: Context,
  recipient: Destination & { parentId: string },
  code: string,
  lifeMs: number,
) {
  const { db, clock } = context;
  const { parentId } = recipient;
  const requestId = randomUUID();
  await forgive(context, WRONG_CODES, parentId);
  await db.deleteFrom('codes').where('parentId', '=', parentId).execute();
  await db
    .insertInto('codes')
    .values({
      ...recipient,
      subject: parentId,
      purpose: 'reset',
      requestId,
      hash: codeHash(context, requestId, code),
      tries: 0,
      expiresAt: after(clock.now(), lifeMs),
    })
    .execute();
}
