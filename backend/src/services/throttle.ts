import { after, Problem } from '@hoopbell/domain';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from '../context';
import { keyedHash } from './auth/hashes';

/** At most `limit` hits for one subject in any stretch of `windowMs`. */
export interface Limit {
  name: string;
  limit: number;
  windowMs: number;
}

/** One subscriber holds a whole IPv6 /64, so that counts as one address. */
export function networkOf(address: string) {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

const keyOf = (context: Context, { name }: Limit, subject: string) =>
  keyedHash(context, name, subject);

/**
 * Counts a hit, or refuses with the time to wait. The hit is counted before the
 * guess is checked, so guesses sent at once get no extra tries; call the
 * returned function to take back one that turned out right.
 */
export async function spend(context: Context, rule: Limit, subject: string) {
  const { db, clock } = context;
  const key = keyOf(context, rule, subject);
  const now = clock.now();
  const recent = sql<
    Date[]
  >`array(select hit from unnest(throttles.hits) hit where hit > ${after(now, -rule.windowMs)} order by hit)`;

  const counted = await db
    .insertInto('throttles')
    .values({ key, hits: [now], expiresAt: after(now, rule.windowMs) })
    .onConflict(conflict =>
      conflict
        .column('key')
        .doUpdateSet({
          hits: sql`${recent} || excluded.hits`,
          expiresAt: sql`excluded.expires_at`,
        })
        .where(sql`cardinality(${recent})`, '<', rule.limit),
    )
    .returning('key')
    .executeTakeFirst();

  if (!counted) {
    const full = await db
      .selectFrom('throttles')
      .select(recent.as('hits'))
      .where('key', '=', key)
      .executeTakeFirst();
    const waitMs =
      after(full?.hits[0] ?? 0, rule.windowMs).getTime() - now.getTime();
    throw new Problem('throttled', {
      retryAfter: Math.max(1, Math.ceil(waitMs / 1000)),
    });
  }

  return async () => {
    const position = sql`array_position(hits, ${now})`;
    await sql`update throttles set hits = hits[:${position} - 1] || hits[${position} + 1:]
      where key = ${key} and ${position} is not null`.execute(db);
  };
}

/** Runs a guess under several limits, which count it only if it is wrong. */
export async function guess(
  context: Context,
  limits: [Limit, string][],
  isRight: () => Promise<boolean>,
) {
  const refunds: (() => Promise<void>)[] = [];
  let wrong = false;
  try {
    for (const [rule, subject] of limits)
      refunds.push(await spend(context, rule, subject));
    wrong = !(await isRight());
    return !wrong;
  } finally {
    if (!wrong) await Promise.all(refunds.map(refund => refund()));
  }
}

export async function forgive(context: Context, rule: Limit, subject: string) {
  await context.db
    .deleteFrom('throttles')
    .where('key', '=', keyOf(context, rule, subject))
    .execute();
}
