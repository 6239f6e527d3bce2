import { ACCESS_TOKEN_LIFE_MS, Problem } from '@hoopbell/domain';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import type { Caller, Context } from '../../context';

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

export async function callerOn({ db, clock }: Context, deviceId: string) {
  const {
    rows: [caller],
  } = await sql<Caller>`
    select p.id, d.id as device_id, p.name, p.current_branch_id, p.admin_branch_id
    from devices d join parents p on p.id = d.parent_id
    where d.id = ${deviceId} and d.expires_at > ${clock.now()}`.execute(db);
  if (!caller) throw new Problem('signed_out');
  return caller;
}

export const authenticate = async (context: Context, token = '') =>
  callerOn(context, deviceIn(context, token));
