import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { recheckRooms } from '../../db/publish';
import { keyedHash } from '../../hashes';

// A restriction is a mute or a bar. It stays on its account, even a deleted one,
// and passes to any account that later takes a number which that one gave up.

const hashOf = (context: Context, phone: string) =>
  keyedHash(context, 'restricted number', phone);

const isRestricted = (parentId: string) => sql<boolean>`(
  exists (select from branch_bars where parent_id = ${parentId})
  or exists (select from chat_mutes where parent_id = ${parentId}))`;

const restrictedAccount = (trx: Db, parentId: string) =>
  trx
    .selectFrom('parents')
    .select(['id', 'phone'])
    .where('id', '=', parentId)
    .where(isRestricted(parentId));

async function remember(
  context: Context,
  trx: Db,
  query: ReturnType<typeof restrictedAccount>,
) {
  const account = await query.executeTakeFirst();
  if (!account?.phone) return;
  await trx
    .insertInto('restrictedNumbers')
    .values({
      parentId: account.id,
      numberHash: hashOf(context, account.phone),
    })
    .onConflict(twice => twice.doNothing())
    .execute();
}

/** For an account that is being deleted, while its number is still stored. */
export const keepRestrictions = (context: Context, trx: Db, parentId: string) =>
  remember(context, trx, restrictedAccount(trx, parentId));

/** For an account that takes a number. */
export async function inheritRestrictions(
  context: Context,
  trx: Db,
  parentId: string,
  phone: string,
) {
  const formerHolders = await trx
    .selectFrom('restrictedNumbers')
    .innerJoin('parents', 'parents.id', 'parentId')
    .select(['id', 'deletedAt'])
    .where('numberHash', '=', hashOf(context, phone))
    .where('id', '<>', parentId)
    .execute();
  for (const { id, deletedAt } of formerHolders) {
    await sql`
      with mutes as (
        insert into chat_mutes (branch_id, parent_id)
        select branch_id, ${parentId} from chat_mutes where parent_id = ${id} on conflict do nothing)
      insert into branch_bars (branch_id, parent_id, created_at)
      select branch_id, ${parentId}, created_at from branch_bars where parent_id = ${id}
      on conflict do nothing`.execute(trx);
    if (deletedAt) await replaceDeleted(trx, id, parentId);
    await recheckRooms(trx, parentId);
  }
}

/** Leaves staff one entry to lift, under the account that now exists. */
async function replaceDeleted(trx: Db, deletedId: string, parentId: string) {
  await sql`
    insert into restricted_numbers (number_hash, parent_id)
    select number_hash, ${parentId} from restricted_numbers where parent_id = ${deletedId}
    on conflict do nothing`.execute(trx);
  for (const table of ['restrictedNumbers', 'branchBars', 'chatMutes'] as const)
    await trx.deleteFrom(table).where('parentId', '=', deletedId).execute();
}

/**
 * For an account about to change its number. Of unconfirmed numbers only the first
 * is remembered, or it could type in strangers' numbers one by one and bar them all.
 */
export async function carryRestrictions(
  context: Context,
  trx: Db,
  parentId: string,
  newPhone: string,
) {
  await remember(
    context,
    trx,
    restrictedAccount(trx, parentId).where(
      sql<boolean>`(phone_confirmed or not exists (select from restricted_numbers where parent_id = ${parentId}))`,
    ),
  );
  await inheritRestrictions(context, trx, parentId, newPhone);
}

export async function muteAccount(trx: Db, branchId: string, parentId: string) {
  await trx
    .insertInto('chatMutes')
    .values({ branchId, parentId })
    .onConflict(twice => twice.doNothing())
    .execute();
  await recheckRooms(trx, parentId);
}

/** Lifts a mute or a bar. The account's numbers are forgotten with its last restriction. */
export async function liftRestriction(
  trx: Db,
  table: 'branchBars' | 'chatMutes',
  branchId: string,
  parentId: string,
) {
  await lock(trx, { parents: parentId });
  await trx
    .deleteFrom(table)
    .where('branchId', '=', branchId)
    .where('parentId', '=', parentId)
    .execute();
  await trx
    .deleteFrom('restrictedNumbers')
    .where('parentId', '=', parentId)
    .where(eb => eb.not(isRestricted(parentId)))
    .execute();
  await recheckRooms(trx, parentId);
}
