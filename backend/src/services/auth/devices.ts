import { type authApi, found, type Parsed } from '@hoopbell/domain';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { plainHash } from '../../hashes';
import { candidatesFor, type Identified } from './candidates';
import { deviceNamedBy, readDeviceKey } from './deviceKeys';

/** "Sign out all others" also reaches any beyond these. */
const DEVICES_LISTED = 50;

export async function signOut(
  { db }: Context,
  { refreshToken }: { refreshToken: string },
) {
  await db
    .deleteFrom('devices')
    .where(
      'id',
      '=',
      db
        .selectFrom('refreshTokens')
        .select('deviceId')
        .where('hash', '=', plainHash(refreshToken)),
    )
    .execute();
}

/** For a phone that signed out offline, and so has no token left to show. */
export async function signOutLate(
  context: Context,
  { deviceKey }: Parsed<typeof authApi.signOutLate>,
) {
  const id = deviceNamedBy(deviceKey);
  if (!id) return;
  const device = await context.db
    .selectFrom('devices')
    .select('parentId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (device && readDeviceKey(context, device.parentId, deviceKey))
    await context.db.deleteFrom('devices').where('id', '=', id).execute();
}

export async function recognize(context: Context, identified: Identified) {
  const [{ known }] = await candidatesFor(context, identified);
  return { known };
}

export async function listDevices({ db, caller, clock }: CallerContext) {
  const items = await db
    .selectFrom('devices')
    .select(eb => [
      'id',
      'name',
      'createdAt',
      'lastSeenAt',
      eb('id', '=', caller.deviceId).$castTo<boolean>().as('current'),
    ])
    .where('parentId', '=', caller.id)
    .where('expiresAt', '>', clock.now().toISOString())
    .orderBy('current', 'desc')
    .orderBy('lastSeenAt', 'desc')
    .limit(DEVICES_LISTED)
    .execute();
  return { items };
}

export async function signOutDevice(
  { db, caller }: CallerContext,
  { id }: { id: string },
) {
  found(
    await db
      .deleteFrom('devices')
      .where('id', '=', id)
      .where('parentId', '=', caller.id)
      .returning('id')
      .executeTakeFirst(),
  );
}

export async function signOutOthers({
  db,
  caller,
}: Pick<CallerContext, 'db' | 'caller'>) {
  await db
    .deleteFrom('devices')
    .where('parentId', '=', caller.id)
    .where('id', '<>', caller.deviceId)
    .execute();
}

export const signOutEverywhere = (trx: Db, parentId: string) =>
  trx.deleteFrom('devices').where('parentId', '=', parentId).execute();

export async function forgetExpired({ db, clock }: Context) {
  for (const table of ['devices', 'codes', 'throttles'] as const) {
    await db
      .deleteFrom(table)
      .where('expiresAt', '<=', clock.now().toISOString())
      .execute();
  }
}
