import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  sql,
} from 'kysely';
import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';
import { type Settings, StartupError } from '../settings';
import type { Tables } from './tables';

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
pg.defaults.user ??= userInfo().username;

/** Each connection keeps a plan for every named statement, so their number is capped. */
const MAX_PREPARED = 400;
const statementNames = new Map<string, string>();

function statementName(text: string) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

const preparing = (client: pg.PoolClient) =>
  ({
    query: (text: string, values: unknown[]) =>
      client.query({
        text,
        values,
        types,
        name: values.length ? statementName(text) : undefined,
      }),
    release: () => client.release(),
  }) as unknown as PostgresPoolClient;

export async function connect(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  log: Logger,
) {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    // The default assumes spinning disks, and has one branch's reports scan every branch's rows.
    onConnect: client => client.query('set random_page_cost = 1.1'),
  });
  // The pool replaces a lost connection; unheard, its error would end the process.
  const lost = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', lost).on('connect', client => client.on('error', lost));

  const db: Db = new Kysely({
    dialect: new PostgresDialect({
      pool: {
        connect: async () => preparing(await pool.connect()),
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
