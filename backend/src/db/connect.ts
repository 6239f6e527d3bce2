import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  sql,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { type Settings, StartupError } from '../settings';
import { systemUserName } from '../systemUser';
import { fitLockWait, noteLockTimeout } from './lockWaits';
import { openPool } from './pool';
import type { Tables } from './tables';
import { asBusy, DatabaseBusy, whenUnlocked } from './waits';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

// Rows arrive in the API's own forms, so they need no mapping on the way out.
const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseInstant: (text: string) => Date = getTypeParser(
  builtins.TIMESTAMPTZ,
);
setTypeParser(builtins.DATE, day => day);
setTypeParser(builtins.TIME, time => time.slice(0, 5));
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.TIMESTAMPTZ, text =>
  parseInstant(text).toISOString(),
);

// As psql does, sign in as the system user when the address names none.
pg.defaults.user ??= systemUserName();

/** Each connection keeps a plan for every named statement, so their number is capped. */
const MAX_PREPARED = 800;
/** Long statements take the longest to plan, so short ones leave them half the room. */
const LONG_STATEMENT = 1000;

/** Names the statements of one pool. */
function statementNamer() {
  const names = new Map<string, string>();
  return (text: string) => {
    const room = text.length < LONG_STATEMENT ? MAX_PREPARED / 2 : MAX_PREPARED;
    if (!names.has(text) && names.size < room)
      names.set(text, `s${names.size}`);
    return names.get(text);
  };
}

/** More callers than this could not all be served before they give up. */
const MAX_WAITING = 2000;

async function borrow(pool: pg.Pool) {
  if (pool.waitingCount >= MAX_WAITING) throw new DatabaseBusy();
  const client = await pool.connect().catch(asBusy);
  await fitLockWait(pool, client).catch((error: unknown) => {
    client.release(true);
    asBusy(error);
  });
  return client;
}

const send = (client: pg.PoolClient, statement: pg.QueryConfig) =>
  client.query(statement).catch((error: unknown) => {
    noteLockTimeout(client, error);
    return asBusy(error);
  });

/**
 * What Kysely takes for a connection. A transaction keeps a real one to its end;
 * a lone statement has one only while it runs, and not while it waits to try again.
 */
function lend(pool: pg.Pool, nameOf: ReturnType<typeof statementNamer>) {
  let kept: pg.PoolClient | undefined;
  return {
    async query(text: string, values: unknown[]) {
      const name = values.length ? nameOf(text) : undefined;
      const statement = { text, values, types, name };
      if (/^(begin|start transaction)/.test(text)) kept = await borrow(pool);
      if (kept) return send(kept, statement);
      return whenUnlocked(async () => {
        const client = await borrow(pool);
        return send(client, statement).finally(() => client.release());
      });
    },
    release: () => kept?.release(),
  } as unknown as PostgresPoolClient;
}

export async function connect(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  log: Logger,
) {
  const pool = openPool(settings, log);
  const nameOf = statementNamer();
  const db: Db = new Kysely({
    dialect: new PostgresDialect({
      pool: {
        connect: async () => lend(pool, nameOf),
        end: () => pool.end(),
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await sql`select 1`.execute(db);
  } catch (cause) {
    await pool.end();
    throw unreachable(cause);
  }
  return { db, pool };
}

export function unreachable(cause: unknown) {
  const reason = (cause instanceof Error && cause.message) || 'no answer';
  return new StartupError(
    `Cannot use PostgreSQL (${reason}): start it, or set DATABASE_URL to a database that you can sign in to.`,
    { cause },
  );
}
