import {
  type barsApi,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { recheckRooms } from '../../db/publish';
import { transaction } from '../../db/transaction';
import { lockKnownAccount } from './known';
import { liftRestriction } from './numbers';

export async function listBarred(
  { db }: CallerContext,
  { id, cursor }: Parsed<typeof barsApi.list>,
) {
  return pageOf(
    await db
      .selectFrom('branchBars as bar')
      .innerJoin('parents', 'parents.id', 'parentId')
      .select(['id', 'name', 'deletedAt', 'bar.createdAt as barredAt'])
      .where('branchId', '=', id)
      .$if(Boolean(cursor), query =>
        query.where(
          sql<boolean>`(bar.created_at, id) < (
            select created_at, parent_id from branch_bars where branch_id = ${id} and parent_id = ${cursor})`,
        ),
      )
      .orderBy('bar.createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
}

export const barAccount = (
  { db, clock }: CallerContext,
  { id, parentId }: Parsed<typeof barsApi.bar>,
) =>
  transaction(db, async trx => {
    const { staff } = await lockKnownAccount(trx, id, parentId);
    if (staff) throw new Problem('staff_not_barred');
    await trx
      .insertInto('branchBars')
      .values({ branchId: id, parentId, createdAt: clock.now() })
      .onConflict(twice => twice.doNothing())
      .execute();
    await recheckRooms(trx, parentId);
  });

export const liftBar = (
  { db }: CallerContext,
  { id, parentId }: Parsed<typeof barsApi.lift>,
) =>
  transaction(db, async trx => {
    await liftRestriction(trx, 'branchBars', id, parentId);
  });
