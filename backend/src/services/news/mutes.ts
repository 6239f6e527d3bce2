import {
  type newsApi,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { transaction } from '../../db/transaction';
import { lockKnownAccount } from '../bars/known';
import { liftRestriction, muteAccount } from '../bars/numbers';

export async function listMuted(
  { db }: CallerContext,
  { id, cursor }: Parsed<typeof newsApi.muted>,
) {
  const muted = await db
    .selectFrom('chatMutes')
    .innerJoin('parents', 'parents.id', 'parentId')
    .select(['id', 'name', 'deletedAt'])
    .where('branchId', '=', id)
    .$if(Boolean(cursor), query =>
      query.where(
        sql<boolean>`(name, id) > (select name, id from parents where id = ${cursor})`,
      ),
    )
    .orderBy('name')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(
    muted.map(each => ({ ...each, deletedAt: each.deletedAt ?? undefined })),
  );
}

export const muteMember = (
  { db }: CallerContext,
  { id, memberId }: Parsed<typeof newsApi.mute>,
) =>
  transaction(db, async trx => {
    const { staff } = await lockKnownAccount(trx, id, memberId);
    if (staff) throw new Problem('staff_always_heard');
    await muteAccount(trx, id, memberId);
  });

export const unmuteMember = (
  { db }: CallerContext,
  { id, memberId }: Parsed<typeof newsApi.unmute>,
) =>
  transaction(db, async trx => {
    await liftRestriction(trx, 'chatMutes', id, memberId);
  });
