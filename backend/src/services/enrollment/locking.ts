import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';

/** Prices and credit depend on all of a family's enrollments at a branch, so those are locked together. */
export async function lockBooksOf(trx: Db, enrollmentIds: string[]) {
  const { rows } = await sql<{ id: string }>`
    select same.id from enrollments e,
      lateral (select id from children
        where family_id = (select family_id from children where id = e.child_id) offset 0) kin,
      lateral (select id, class_id from enrollments where child_id = kin.id offset 0) same
    where e.id = any(${enrollmentIds}) and (same.class_id = e.class_id
      or (select branch_id from classes where id = same.class_id) = (select branch_id from classes where id = e.class_id))`.execute(
    trx,
  );
  await lock(trx, { enrollments: rows.map(row => row.id) });
}
