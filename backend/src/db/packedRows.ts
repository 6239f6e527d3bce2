import { type Expression, sql } from 'kysely';
import type * as z from 'zod';

/** Each field's values; all are null when there are no rows. */
export type Packed = (unknown[] | null)[];

/** An instant in the API's form, even inside JSON. */
export const instantText = (instant: Expression<unknown>) =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const ownName = (name: string) => sql.raw(`"${name}"`);

/**
 * Carries rows inside JSON as one list for each of a schema's fields. For a long list, naming
 * and converting each value of each row is much of the work, for both PostgreSQL and Node.
 */
export function packedRows<S extends z.ZodObject>(
  { shape }: S,
  columnOf: (name: string) => Expression<unknown> = ownName,
) {
  const names = Object.keys(shape);
  const blank = Object.fromEntries<unknown>(names.map(name => [name, null]));
  const lists = sql.join(names.map(name => sql`json_agg(${columnOf(name)})`));
  return {
    /** `rows` is a subquery that selects each field's column, in the order wanted. */
    pack: (rows: Expression<unknown>) =>
      sql<Packed>`(select json_build_array(${lists}) from ${rows} packed)`,
    unpack: (packed: Packed) =>
      (packed[0] ?? []).map((_, place) => {
        const row = { ...blank };
        names.forEach((name, at) => (row[name] = packed[at]?.[place]));
        return row as z.output<S>;
      }),
  };
}
