import {
  type CompiledQuery,
  type Expression,
  type RawBuilder,
  sql,
} from 'kysely';
import type { Db } from './connect';
import { sharedStatement } from './sharedTransaction';

/** A value for a piece of SQL, or the SQL that gives it. */
export type Given<T = string> = T | Expression<T>;

type Types = Record<
  string,
  'uuid' | 'uuid[]' | 'text' | 'date' | 'time' | 'timestamptz'
>;
type ValueOf<Type> = Type extends 'uuid[]' ? string[] : string;

/**
 * For the reads that many ask for at once. The SQL is built once, and callers who arrive
 * together share one statement, in which each gets only the rows for their own arguments.
 * `build` gets each argument as SQL of the declared type; an undefined one is null there.
 */
export function hotRead<T extends Types, Row>(
  types: T,
  build: (
    args: { [Name in keyof T]: RawBuilder<ValueOf<T[Name]>> },
    db: Db,
  ) => Expression<Row>,
  mostTogether?: number,
) {
  type Args = { [Name in keyof T]: ValueOf<T[Name]> | undefined };
  let query: CompiledQuery<Row & { turn: number }> | undefined;

  function compile(db: Db) {
    const names = Object.keys(types);
    const columns = names.map(name => `"${name}" ${types[name]}`);
    const args = Object.fromEntries(
      names.map(name => [name, sql.raw(`asked."${name}"`)]),
    ) as Parameters<typeof build>[0];
    return sql<Row & { turn: number }>`
      select asked.turn, answer.*
      from json_to_recordset(${null}) asked (turn int, ${sql.raw(columns.join())}),
        lateral (select * from (${build(args, db)}) own offset 0) answer`.compile(
      db,
    );
  }

  async function readAll(db: Db, callers: readonly Args[]) {
    query ??= compile(db);
    const asked = callers.map((args, turn) => ({ turn, ...args }));
    const { rows } = await db.executeQuery({
      ...query,
      parameters: [JSON.stringify(asked), ...query.parameters.slice(1)],
    });
    const answers = callers.map((): Row[] => []);
    for (const row of rows as (Row & { turn: number })[])
      answers[row.turn]?.push(row);
    return answers;
  }

  return sharedStatement(readAll, mostTogether);
}
