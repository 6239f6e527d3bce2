import {
  after,
  type Instant,
  Problem,
  type ProblemCode,
} from '@hoopbell/domain';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from '../context';
import { keyedHash } from '../hashes';

/** At most `limit` hits for one subject in any stretch of `windowMs`. */
export interface Limit {
  name: string;
  limit: number;
  windowMs: number;
  /** A 429 that says more than "too many tries". */
  refusal?: ProblemCode;
}

/** One subscriber holds a whole IPv6 /64, so that counts as one address. */
export function networkOf(address: string) {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

const keyOf = (context: Context, { name }: Limit, subject: string) =>
  keyedHash(context, name, subject);

export const secondsUntil = ({ clock }: Context, instant: Instant) =>
  Math.ceil((new Date(instant).getTime() - clock.now().getTime()) / 1000);

export const isOverLimit = (error: unknown): error is Problem =>
  error instanceof Problem && error.status === 429;

/** For work that is left undone, with no refusal, when it is over a limit. */
export const orSkip = <T>(work: Promise<T>) =>
  work.catch((error: unknown) => {
    if (isOverLimit(error)) return undefined;
    throw error;
  });

const recentHits = ({ clock }: Context, { windowMs }: Limit) =>
  sql<
    Date[]
  >`array(select hit from unnest(throttles.hits) hit where hit > ${after(clock.now(), -windowMs)} order by hit)`;

/** The hit that must leave the window before there is room for another. */
async function hitInTheWay(context: Context, rule: Limit, subject: string) {
  const counted = await context.db
    .selectFrom('throttles')
    .select(recentHits(context, rule).as('hits'))
    .where('key', '=', keyOf(context, rule, subject))
    .executeTakeFirst();
  return counted?.hits.at(-rule.limit);
}

const overLimit = (context: Context, rule: Limit, hit: Instant = 0) =>
  new Problem(rule.refusal ?? 'throttled', {
    retryAfter: Math.max(1, secondsUntil(context, after(hit, rule.windowMs))),
  });

/** Refuses as `spend` would, but counts nothing. */
export async function assertRoom(
  context: Context,
  rule: Limit,
  subject: string,
) {
  const hit = await hitInTheWay(context, rule, subject);
  if (hit) throw overLimit(context, rule, hit);
}

/**
 * Counts a hit, or refuses with the time to wait. The hit is counted before the
 * guess is checked, so guesses sent at once get no extra tries; call the
 * returned function to take back one that turned out right.
 */
export async function spend(context: Context, rule: Limit, subject: string) {
  const { db, clock } = context;
  const key = keyOf(context, rule, subject);
  const now = clock.now();
  const recent = recentHits(context, rule);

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

  if (!counted)
    throw overLimit(context, rule, await hitInTheWay(context, rule, subject));

  return async () => {
    const position = sql`array_position(hits, ${now})`;
    await sql`update throttles set hits = hits[:${position} - 1] || hits[${position} + 1:]
      where key = ${key} and ${position} is not null`.execute(db);
  };
}

export async function forgive(context: Context, rule: Limit, subject: string) {
  await context.db
    .deleteFrom('throttles')
    .where('key', '=', keyOf(context, rule, subject))
    .execute();
}
