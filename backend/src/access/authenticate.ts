import type { KeyObject } from 'node:crypto';
import { ACCESS_TOKEN_LIFE_MS, Problem } from '@hoopbell/domain';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import type { Caller, Context } from '../context';
import { LIGHT } from '../db/batched';
import { hotRead } from '../db/hotRead';

const seconds = (instant: Date) => Math.floor(instant.getTime() / 1000);

/** The token names only the device. Who that is, and their role, is read on every request. */
export const signAccessToken = ({ secret, clock }: Context, deviceId: string) =>
  jwt.sign({ iat: seconds(clock.now()) }, secret, {
    subject: deviceId,
    expiresIn: ACCESS_TOKEN_LIFE_MS / 1000,
  });

/** Checking a signature costs as much as a small read, so a token's is checked once. */
const checked = new WeakMap<KeyObject, Map<string, jwt.JwtPayload>>();
const MOST_CHECKED = 10_000;

function claimsOf(secret: KeyObject, token: string) {
  const known = checked.get(secret) ?? new Map<string, jwt.JwtPayload>();
  const claims =
    known.get(token) ??
    (jwt.verify(token, secret, {
      algorithms: ['HS256'],
      ignoreExpiration: true,
    }) as jwt.JwtPayload);
  if (known.size >= MOST_CHECKED) known.clear();
  checked.set(secret, known.set(token, claims));
  return claims;
}

function deviceIn({ secret, clock }: Context, token: string) {
  try {
    const { sub, exp = 0 } = claimsOf(secret, token);
    return seconds(clock.now()) < exp ? sub : undefined;
  } catch {
    return undefined;
  }
}

/** Reads who is on a device, so a sign-out or a lost duty holds from the next request. */
const callerOn = hotRead(
  { deviceId: 'uuid', now: 'timestamptz' },
  ({ deviceId, now }) => sql<Caller>`
    select p.id, d.id as device_id, p.name, p.current_branch_id, p.admin_branch_id,
      (select coalesce(json_object_agg(family_id, access order by created_at), '{}')
       from guardians where parent_id = p.id) as families,
      (select coalesce(json_object_agg(branch_id, duty), '{}') from staff where parent_id = p.id) as duties
    from devices d join parents p on p.id = d.parent_id
    where d.id = ${deviceId} and d.expires_at > ${now}`,
  LIGHT,
);

export async function authenticate(context: Context, token = '') {
  const deviceId = deviceIn(context, token);
  const now = context.clock.now().toISOString();
  const [caller] = deviceId
    ? await callerOn(context.db, { deviceId, now })
    : [];
  if (!caller) throw new Problem('signed_out');
  return caller;
}
