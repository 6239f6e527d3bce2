import {
  after,
  type Instant,
  Problem,
  SIGN_IN_IDLE_MS,
  SIGN_IN_LIFE_MS,
  type SignedIn,
} from '@hoopbell/domain';
import { randomBytes } from 'node:crypto';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { readAccount } from './accounts';
import { signAccessToken } from './authenticate';
import { keyedHash, plainHash } from './hashes';

const expiry = (createdAt: Instant, now: Date) =>
  new Date(
    Math.min(
      after(now, SIGN_IN_IDLE_MS).getTime(),
      after(createdAt, SIGN_IN_LIFE_MS).getTime(),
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
  return {
    accessToken: signAccessToken(context, device.id),
    refreshToken,
    parent: await readAccount(trx, device.parentId),
  };
}

/** Signs a new device in to an account whose owner has been proved. */
export async function admit(
  context: Context,
  trx: Db,
  parentId: string,
  deviceName?: string,
) {
  const now = context.clock.now();
  const device = await trx
    .insertInto('devices')
    .values({
      parentId,
      name: deviceName,
      createdAt: now,
      lastSeenAt: now,
      expiresAt: expiry(now, now),
    })
    .returning(['id', 'parentId'])
    .executeTakeFirstOrThrow();
  return issue(context, trx, device, randomBytes(32).toString('base64url'), 0);
}

/**
 * A token's successor is derived from it, so a refresh whose answer was lost gives
 * the same token again. Once the successor has been used, the old token can only
 * come from a copy, and presenting it ends the device's sign-in.
 */
export async function refresh(
  context: Context,
  { refreshToken }: { refreshToken: string },
) {
  const now = context.clock.now();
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
        expiresAt: expiry(device.createdAt, now),
      })
      .where('id', '=', device.id)
      .where('usedGeneration', '<=', device.generation)
      .where('expiresAt', '>', now.toISOString())
      .returning('id')
      .executeTakeFirst();
    if (current)
      return issue(
        context,
        trx,
        device,
        keyedHash(context, 'successor', refreshToken),
        device.generation + 1,
      );

    await trx.deleteFrom('devices').where('id', '=', device.id).execute();
    return undefined;
  });
  if (!renewed) throw new Problem('signed_out');
  return renewed;
}
