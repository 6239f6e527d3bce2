import { ACCESS_TOKEN_LIFE_MS, Problem } from '@hoopbell/domain';
import DataLoader from 'dataloader';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import type { Caller, Context } from '../../context';
import type { Db } from '../../db/connect';
import type { Clock } from '../../ports/clock';

const seconds = (instant: Date) => Math.floor(instant.getTime() / 1000);

/** The token names only the device. Who that is, and their role, is read on every request. */
export const signAccessToken = ({ secret, clock }: Context, deviceId: string) =>
  jwt.sign({ iat: seconds(clock.now()) }, secret, {
    subject: deviceId,
    expiresIn: ACCESS_TOKEN_LIFE_MS / 1000,
  });

function deviceIn({ secret, clock }: Context, token: string) {
  try {
    return String(
      jwt.verify(token, secret, {
        algorithms: ['HS256'],
        clockTimestamp: seconds(clock.now()),
      }).sub,
    );
  } catch {
    throw new Problem('signed_out');
  }
}

/**
 * Reads who is on a device. Requests that arrive together share one query, and
 * nothing is cached, so a sign-out or a lost role holds from the next request.
 */
export const callerLookup = (db: Db, clock: Clock): Context['callers'] =>
  new DataLoader(
    async deviceIds => {
      const { rows } = await sql<Caller>`
        select p.id, d.id as device_id, p.name, p.current_branch_id, p.admin_branch_id
        from devices d, lateral (select * from parents where id = d.parent_id limit 1) p
        where d.id = any(${deviceIds}) and d.expires_at > ${clock.now()}`.execute(
        db,
      );
      return deviceIds.map(id => rows.find(caller => caller.deviceId === id));
    },
    { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 100 },
  );

export async function authenticate(context: Context, token = '') {
  const caller = await context.callers.load(deviceIn(context, token));
  if (!caller) throw new Problem('signed_out');
  return caller;
}
