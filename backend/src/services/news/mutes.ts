import {
  found,
  type newsApi,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { transaction } from '../../db/transaction';
import { assertAdminOf } from '../access';
import { recheckRooms } from './membership';
import { selectMessages } from './messages';

export async function listMuted(
  { db, caller }: CallerContext,
  { id, cursor }: Parsed<typeof newsApi.muted>,
) {
  assertAdminOf(caller, id);
  return pageOf(
    await db
      .selectFrom('chatMutes')
      .innerJoin('parents', 'parents.id', 'parentId')
      .select(['id', 'name'])
      .where('branchId', '=', id)
      .$if(Boolean(cursor), query =>
        query.where(
          sql<boolean>`(name, id) > (select name, id from parents where id = ${cursor})`,
        ),
      )
      .orderBy('name')
      .orderBy('id')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
}

export const muteMember = (
  { db, caller }: CallerContext,
  { id, memberId }: Parsed<typeof newsApi.mute>,
) =>
  transaction(db, async trx => {
    assertAdminOf(caller, id);
    // Anyone who has written here counts, so that stepping out of the branch dodges nothing.
    const { staff } = found(
      await selectMessages(trx)
        .where('m.branchId', '=', id)
        .where('m.authorId', '=', memberId)
        .limit(1)
        .executeTakeFirst(),
    );
    if (staff) throw new Problem('staff_always_heard');
    await trx
      .insertInto('chatMutes')
      .values({ branchId: id, parentId: memberId })
      .onConflict(twice => twice.doNothing())
      .execute();
    await recheckRooms(trx, memberId);
  });

export const unmuteMember = (
  { db, caller }: CallerContext,
  { id, memberId }: Parsed<typeof newsApi.unmute>,
) =>
  transaction(db, async trx => {
    assertAdminOf(caller, id);
    await trx
      .deleteFrom('chatMutes')
      .where('branchId', '=', id)
      .where('parentId', '=', memberId)
      .execute();
    await recheckRooms(trx, memberId);
  });
