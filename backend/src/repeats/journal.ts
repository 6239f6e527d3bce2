import { after, DAY, Problem } from '@hoopbell/domain';
import { type Selectable, sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Context } from '../context';
import { batched, LIGHT } from '../db/batched';
import type { Db } from '../db/connect';
import { sharedStatement } from '../db/sharedTransaction';
import type { Tables } from '../db/tables';
import { keyedHash } from '../hashes';

const KEPT_MS = 30 * DAY;

/** A write that came with an Idempotency-Key. */
export interface KeyedRequest {
  /** Its method and path. */
  call: string;
  key: string;
}

const hashOf = ({ call, key }: KeyedRequest) =>
  createHash('sha256').update(`${call}\n${key}`).digest('hex');

type Stored = Selectable<Tables['requests']>;

const entriesWith = batched(async (db, keys: readonly string[]) => {
  // With no parameter it is planned each time. A plan kept from when the table was empty would scan all of it.
  const { rows } = await sql<Stored>`
    select * from requests where key in (${sql.join(keys.map(sql.lit))})`.execute(
    db,
  );
  return keys.map(key => rows.filter(row => row.key === key));
}, LIGHT);

/** What anyone's requests with this key have done. */
export const entriesOf = ({ db }: Context, request: KeyedRequest) =>
  entriesWith(db, hashOf(request));

interface Done {
  recordId?: string;
  answer?: Buffer;
  sender?: string;
}

type Name = Record<'key' | 'owner' | 'step', string>;
type Entry = Name & Done & { fingerprint: string; createdAt: string };

const addEntry = sharedStatement(async (db, entries: readonly Entry[]) => {
  const all = (field: keyof Entry) => entries.map(entry => entry[field]);
  const { rows } = await sql<Name>`
    insert into requests (key, owner, step, fingerprint, record_id, answer, sender, created_at)
    select * from unnest(${all('key')}::text[], ${all('owner')}::text[], ${all('step')}::text[],
      ${all('fingerprint')}::text[], ${all('recordId')}::text[], ${all('answer')}::bytea[],
      ${all('sender')}::text[], ${all('createdAt')}::timestamptz[])
    on conflict do nothing returning key, owner, step`.execute(db);
  const nameOf = ({ key, owner, step }: Name) => `${key} ${owner} ${step}`;
  const added = new Set(rows.map(nameOf));
  // Of two copies in one statement, only the first was added.
  return entries.map(entry => added.delete(nameOf(entry)));
});

/** What one caller's request has done, in this try or an earlier one. */
export function openJournal(
  context: Context,
  request: KeyedRequest,
  owner: string,
  input: unknown,
) {
  const key = hashOf(request);
  const fingerprint = keyedHash(context, request.key, JSON.stringify(input));

  async function read() {
    const entries = (await entriesOf(context, request)).filter(
      entry => entry.owner === owner,
    );
    if (
      entries.some(entry => (entry.fingerprint ?? fingerprint) !== fingerprint)
    )
      throw new Problem('key_reused');
    return entries;
  }

  return {
    /** As it stood when this try began, if that was looked up. */
    earlier: [] as Stored[],
    read,
    /** Set by `once`: the service knows its own repeats, and answers them afresh. */
    inSteps: false,

    /** False when a copy of the request has written this step first. */
    write: (db: Db, step: string, done: Done) =>
      addEntry(db, {
        key,
        owner,
        step,
        fingerprint,
        ...done,
        createdAt: context.clock.now().toISOString(),
      }),
  };
}

export type Journal = ReturnType<typeof openJournal>;

export async function forgetOldRequests({ db, clock }: Context) {
  await db
    .deleteFrom('requests')
    .where('createdAt', '<', after(clock.now(), -KEPT_MS).toISOString())
    .execute();
}
