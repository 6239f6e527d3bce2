import type { Db } from '@hoopbell/backend/db/connect';
import type { Tables } from '@hoopbell/backend/db/tables';
import type { InsertObject } from 'kysely';

/** Counts round a list, which makes the seed varied and yet the same every time. */
export const nth = <T>(list: readonly T[], index: number) =>
  list[index % list.length] as T;

/** Each table comes after those that it refers to. */
const ORDER = [
  'branches',
  'classes',
  'parents',
  'families',
  'guardians',
  'staff',
  'consents',
  'children',
  'enrollments',
  'chatMessages',
] as const;

export function collectRows() {
  const rows = new Map<string, object[]>(ORDER.map(table => [table, []]));
  return {
    add<T extends (typeof ORDER)[number]>(
      table: T,
      row: InsertObject<Tables, T>,
    ) {
      rows.get(table)?.push(row);
    },
    async insert(trx: Db) {
      for (const table of ORDER) {
        await trx
          .insertInto(table)
          .values(rows.get(table) as InsertObject<Tables, typeof table>[])
          .execute();
      }
    },
  };
}

export type Rows = ReturnType<typeof collectRows>;
