import {
  after,
  BRIEF_SIGN_IN_MS,
  type Instant,
  Problem,
  SIGN_IN_IDLE_MS,
  SIGN_IN_LIFE_MS,
  type SignedIn,
} from '@hoopbell/domain';
import { randomBytes } from 'node:crypto';
import type { Context, RequestContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { networkOf, spend } from '../../limits/throttle';
import { readAccount } from './accounts';
import { signAccessToken } from '../../access/authenticate';
import { deviceKeyFor } from './deviceKeys';
import { keyedHash, plainHash } from '../../hashes';
import { REFRESHES, UNKNOWN_TOKENS_FROM_ADDRESS } from './limits';

/** Begins the tokens of a sign-in at a shared computer. It is hashed with the rest, so it cannot be taken off. */
const BRIEF = 'brief.';
export const isBrief = (refreshToken: string) => refreshToken.startsWith(BRIEF);

const expiry = (createdAt: Instant, now: Date, brief: boolean) =>
  new Date(
    Math.min(
      after(now, SIGN_IN_IDLE_MS).getTime(),
      after(createdAt, brief ? BRIEF_SIGN_IN_MS : SIGN_IN_LIFE_MS).getTime(),
    ),
  );

async function issue(
  context: Context,
  trx: Db,
  device: { id: string; parentId: string },
  refreshToken: string,
  generation: number,
): Promise<SignedIn> {
  await trx
    .insertInto('refreshTokens')
    .values({ hash: plainHash(refreshToken), deviceId: device.id, generation })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const account = await trx
    .selectFrom('parents')
    .select(['id', 'passwordHash'])
    .where('id', '=', device.parentId)
    .executeTakeFirstOrThrow();
  return {
    accessToken: signAccessToken(context, device.id),
    refreshToken,
    deviceKey: deviceKeyFor(context, account, device.id),
    parent: await readAccount(trx, device.parentId),
  };
}

/** Signs a new device in to an account whose owner has been proved. */
export async function admit(
  context: Context & Pick<RequestContext, 'brief'>,
  trx: Db,
  parentId: string,
  deviceName?: string,
) {
  const now = context.clock.now();
  const { brief = false } = context;
  const device = await trx
    .insertInto('devices')
    .values({
      parentId,
      name: deviceName,
      createdAt: now,
      lastSeenAt: now,
      expiresAt: expiry(now, now, brief),
    })
    .returning(['id', 'parentId'])
    .executeTakeFirstOrThrow();
  const token = (brief ? BRIEF : '') + randomBytes(32).toString('base64url');
  return issue(context, trx, device, token, 0);
}

/**
 * A token's successor is derived from it, so a refresh whose answer was lost gives
 * the same token again. Once the successor has been used, the old token can only
 * come from a copy, and presenting it ends the device's sign-in.
 */
export async function refresh(
  context: RequestContext,
  { refreshToken }: { refreshToken: string },
) {
  const now = context.clock.now();
  const brief = isBrief(refreshToken);
  const renewed = await transaction(context.db, async trx => {
    const device = await trx
      .selectFrom('refreshTokens')
      .innerJoin('devices', 'devices.id', 'deviceId')
      .select(['id', 'parentId', 'createdAt', 'generation'])
      .where('hash', '=', plainHash(refreshToken))
      .executeTakeFirst();
    if (!device) return undefined;

    const current = await trx
      .updateTable('devices')
      .set({
        usedGeneration: device.generation,
        lastSeenAt: now,
        expiresAt: expiry(device.createdAt, now, brief),
      })
      .where('id', '=', device.id)
      .where('usedGeneration', '<=', device.generation)
      .where('expiresAt', '>', now.toISOString())
      .returning('id')
      .executeTakeFirst();
    if (current) {
      // Only a good token is counted, so the limit never keeps a replay from ending the sign-in.
      await spend({ ...context, db: trx }, REFRESHES, device.id);
      return issue(
        context,
        trx,
        device,
        (brief ? BRIEF : '') + keyedHash(context, 'successor', refreshToken),
        device.generation + 1,
      );
    }

    await trx.deleteFrom('devices').where('id', '=', device.id).execute();
    return undefined;
  });
  if (renewed) return renewed;
  await spend(context, UNKNOWN_TOKENS_FROM_ADDRESS, networkOf(context.address));
  throw new Problem('signed_out');
}
