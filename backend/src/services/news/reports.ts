import {
  type newsApi,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  type ReportReason,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { publish, topic } from '../../realtime/publish';
import { assertAdminOf } from '../access';
import { notify } from '../notices/notify';
import { spend } from '../throttle';
import { messageOfAnother } from './blocks';
import { REPORTS_MADE } from './limits';
import {
  announce,
  eraseMessages,
  lockForAdmin,
  messageById,
  selectMessages,
  seqAt,
} from './messages';

const openReports = (db: Db, branchId: string) =>
  db
    .selectFrom('chatReports')
    .select([
      'messageId',
      sql<number>`count(*)`.as('reportCount'),
      sql<ReportReason[]>`array_agg(distinct reason)`.as('reasons'),
    ])
    .where('branchId', '=', branchId)
    .where('closedAt', 'is', null)
    .groupBy('messageId');

export async function reportMessage(
  context: CallerContext,
  { id, reason }: Parsed<typeof newsApi.report>,
) {
  const { db, caller, clock } = context;
  const { branchId } = await messageById(db, id);
  await spend(context, REPORTS_MADE, caller.id);
  await transaction(db, async trx => {
    await lock(trx, { branches: branchId });
    const { room } = await messageOfAnother(trx, caller.id, id);
    const alreadyWaiting = await openReports(trx, branchId)
      .where('messageId', '=', id)
      .executeTakeFirst();
    const added = await trx
      .insertInto('chatReports')
      .values({
        messageId: id,
        parentId: caller.id,
        branchId,
        reason,
        createdAt: clock.now(),
      })
      .onConflict(twice => twice.doNothing())
      .returning('messageId')
      .executeTakeFirst();
    if (!added || alreadyWaiting) return;
    const staff = await trx
      .selectFrom('parents')
      .select('id as parentId')
      .where('adminBranchId', '=', branchId)
      .execute();
    const data = { branchName: room.name };
    await notify(
      context,
      trx,
      staff.map(({ parentId }) => ({
        parentId,
        kind: 'message_reported',
        data,
      })),
    );
  });
}

export async function listReports(
  { db, caller }: CallerContext,
  { id, cursor }: Parsed<typeof newsApi.reports>,
) {
  assertAdminOf(caller, id);
  return pageOf(
    await selectMessages(db)
      .innerJoin(openReports(db, id).as('open'), 'open.messageId', 'm.id')
      .select([
        'reportCount',
        'reasons',
        sql<boolean>`exists (select from chat_mutes where (branch_id, parent_id) = (m.branch_id, m.author_id))`.as(
          'authorMuted',
        ),
      ])
      .where('m.seq', '<', seqAt(cursor))
      .orderBy('m.seq', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
}

export const keepMessage = (
  { db, caller, clock }: CallerContext,
  { id }: { id: string },
) =>
  transaction(db, async trx => {
    const { branchId } = await lockForAdmin(trx, caller, id);
    await trx
      .updateTable('chatReports')
      .set({ closedAt: clock.now() })
      .where('messageId', '=', id)
      .where('closedAt', 'is', null)
      .execute();
    await publish(trx, [topic.staff(branchId)], { type: 'rooms' });
  });

export const removeMessage = (
  { db, caller, clock }: CallerContext,
  { id }: { id: string },
) =>
  transaction(db, async trx => {
    const { removedAt, pinned } = await lockForAdmin(trx, caller, id);
    if (removedAt) return;
    await eraseMessages(trx, [id], clock.now());
    if (pinned) await announce(trx, 'unpinned', id);
    await announce(trx, 'removed', id);
  });
