import { after, DAY, fold } from '@hoopbell/domain';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { keyedHash } from '../../hashes';

/** Long enough for a list from last school year to turn up. */
const DELETED_KEPT_MS = 365 * DAY;

export const listingKey = (context: Context, phone: string, name: string) =>
  keyedHash(context, 'listed child', `${phone} ${fold(name)}`);

export const vouchingKey = (context: Context, phone: string) =>
  keyedHash(context, 'vouched number', phone);

/** The branch's desk has entered or imported the child. */
export const listedAt = (childId: Expression<unknown>, branchId: string) =>
  sql<boolean>`exists (select from listed_children where child_id = ${childId} and branch_id = ${branchId})`;

interface NewListing {
  childId: string;
  key: string;
  birthDate: string | null;
  vouchedFor: string | null;
}

export async function storeListings(
  trx: Db,
  branchId: string,
  listings: NewListing[],
  importId?: string,
) {
  await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(listings)})
        as listing("childId" uuid, key text, "birthDate" date, "vouchedFor" text)),
    revived as (
      delete from listed_children
      where branch_id = ${branchId} and deleted_at is not null and key in (select key from given))
    insert into listed_children (child_id, key, birth_date, vouched_for, branch_id, import_id)
    select *, ${branchId}, ${importId} from given
    on conflict (child_id, branch_id, key) do update set vouched_for = excluded.vouched_for
      where excluded.vouched_for is not null`.execute(trx);
}

export const unlistChild = (trx: Db, childId: string, now: Date) =>
  trx
    .updateTable('listedChildren')
    .set({
      childId: null,
      birthDate: null,
      vouchedFor: null,
      importId: null,
      deletedAt: now,
    })
    .where('childId', '=', childId)
    .execute();

export async function forgetDeletedListings({ db, clock }: Context) {
  await db
    .deleteFrom('listedChildren')
    .where('deletedAt', '<', after(clock.now(), -DELETED_KEPT_MS).toISOString())
    .execute();
}
