import { sql } from 'kysely';
import type { Db } from '../db/connect';

// When two records become one, the notices about the first go on to open the second.

export const readdressNotices = (
  trx: Db,
  fromFamilyId: string,
  toFamilyId: string,
) =>
  sql`update notices set family_id = ${toFamilyId} where family_id = ${fromFamilyId}
    and parent_id in (select parent_id from guardians where family_id = ${toFamilyId})`.execute(
    trx,
  );

export const relinkNotices = (
  trx: Db,
  familyId: string,
  fromChildId: string,
  toChildId: string,
) =>
  sql`update notices set data = data || jsonb_build_object('childId', ${toChildId}::text)
    where data->>'childId' = ${fromChildId}
      and parent_id in (select parent_id from guardians where family_id = ${familyId})`.execute(
    trx,
  );
