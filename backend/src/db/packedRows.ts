import { type Expression, sql } from 'kysely';
import type * as z from 'zod';

export type Packed = unknown[][];

/**
 * Carries rows inside JSON as lists of a schema's fields, without their names. For a long
 * list, PostgreSQL writing those names and Node reading them is much of the work.
 */
export function packedRows<S extends z.ZodObject>({ shape }: S) {
  const names = Object.keys(shape);
  const blank = Object.fromEntries<unknown>(names.map(name => [name, null]));
  const columns = sql.raw(names.map(name => `packed."${name}"`).join());
  return {
    /** `rows` selects a column for each field, under that very name. */
    pack: (
      rows: Expression<unknown>,
      order: Expression<unknown>,
    ) => sql<Packed>`(
      select coalesce(json_agg(json_build_array(${columns}) order by ${order}), '[]') from (${rows}) packed)`,
    unpack: (packed: Packed) =>
      packed.map(values => {
        const row = { ...blank };
        names.forEach((name, at) => (row[name] = values[at]));
        return row as z.output<S>;
      }),
  };
}
