import { after, DAY } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connect';

export const NOTICES_KEPT_MS = 365 * DAY;
/** A backlog goes over several sweeps, so that no statement is long. */
const AT_ONCE = 20_000;

export async function forgetOldNotices({ db, clock }: Context) {
  await sql`delete from notices where id = any(array(
    select id from notices where created_at < ${after(clock.now(), -NOTICES_KEPT_MS)} limit ${AT_ONCE}))`.execute(
    db,
  );
}

export const forgetNoticesTo = (trx: Db, parentId: string) =>
  trx.deleteFrom('notices').where('parentId', '=', parentId).execute();

/** Those of marks are found through the children's guardians, and the rest by an index. */
export const forgetNoticesAbout = (trx: Db, childIds: string[]) =>
  sql`delete from notices where data->>'childId' = any(${childIds}) and (kind <> 'attendance_changed' or parent_id = any(array(
    select parent_id from children join guardians using (family_id) where children.id = any(${childIds}::text[]::uuid[]))))`.execute(
    trx,
  );

/** Why a child left, or was refused a change, as it was typed. Only the family and staff were told. */
export const eraseReasonsAbout = (trx: Db, childId: string) =>
  sql`
  update notices set data = data - 'reason'
  where kind in ('family_leaving', 'change_declined') and data->>'childId' = ${childId}`.execute(
    trx,
  );

/** What one account was told of a family. Older notices, and those about a saved card, name only the child. */
export const forgetFamilyNotices = (
  trx: Db,
  parentId: string,
  familyId: string,
) =>
  sql`delete from notices where parent_id = ${parentId} and (family_id = ${familyId}
    or data->>'childId' in (select id::text from children where family_id = ${familyId}))`.execute(
    trx,
  );

/** What one account was told as staff of a branch. */
export const forgetStaffNotices = (
  trx: Db,
  parentId: string,
  branchId: string,
) =>
  sql`delete from notices where parent_id = ${parentId} and data->>'workplaceId' = ${branchId}`.execute(
    trx,
  );

export async function eraseGuardianName(trx: Db, parentId: string) {
  await sql`update notices set data = data - 'name'
    where kind in ('guardian_joined', 'guardian_left') and data->>'guardianId' = ${parentId}`.execute(
    trx,
  );
  await sql`delete from notices where kind = 'desk_code_given' and data->>'guardianId' = ${parentId}`.execute(
    trx,
  );
}

/** For children, enrollments and invoices that are removed as if they had never been. No notice of them is older than `since`. */
export const forgetNoticesOfRecords = (trx: Db, ids: string[], since: Date) =>
  sql`with gone as (select unnest(${ids}::text[]))
    delete from notices
    where created_at >= ${since}
      and (data->>'childId' in (table gone) or data->>'enrollmentId' in (table gone) or data->>'invoiceId' in (table gone))`.execute(
    trx,
  );
