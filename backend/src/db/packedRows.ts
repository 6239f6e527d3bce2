import { type Expression, sql } from 'kysely';
import type * as z from 'zod';

/** Each field's values; all are null when there are no rows. */
export type Packed = (unknown[] | null)[];

/**
 * Carries rows inside JSON as one list for each of a schema's fields. Row by row, PostgreSQL
 * would look up the type of every value and write its name, which for a long list is much of the work.
 */
export function packedRows<S extends z.ZodObject>({ shape }: S) {
  const names = Object.keys(shape);
  const blank = Object.fromEntries<unknown>(names.map(name => [name, null]));
  const lists = sql.raw(names.map(name => `json_agg(packed."${name}")`).join());
  return {
    /** `rows` selects a column for each field, under that very name. */
    pack: (
      rows: Expression<unknown>,
      order: Expression<unknown>,
    ) => sql<Packed>`(
      select json_build_array(${lists}) from (${rows} order by ${order}) packed)`,
    unpack: (packed: Packed) =>
      (packed[0] ?? []).map((_, place) => {
        const row = { ...blank };
        names.forEach((name, at) => (row[name] = packed[at]?.[place]));
        return row as z.output<S>;
      }),
  };
}
