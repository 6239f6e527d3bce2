import {
  excerptOf,
  type newsApi,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  Problem,
  type ReportReason,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { publish, topic } from '../../db/publish';
import { transaction } from '../../db/transaction';
import { spend } from '../../limits/throttle';
import { notify, staffOf } from '../../notices/notify';
import { messageOfAnother } from './blocks';
import { REPORTS_MADE } from './limits';
import { mutedAt } from './membership';
import {
  announce,
  eraseMessages,
  lockMessage,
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
    const { message, room } = await messageOfAnother(trx, caller.id, id);
    const alreadyWaiting = await openReports(trx, branchId)
      .where('messageId', '=', id)
      .executeTakeFirst();
    const report = { reason, createdAt: clock.now(), closedAt: null };
    await trx
      .insertInto('chatReports')
      .values({ messageId: id, parentId: caller.id, branchId, ...report })
      // A report that staff have closed opens again.
      .onConflict(twice =>
        twice.columns(['messageId', 'parentId']).doUpdateSet(report),
      )
      .execute();
    if (alreadyWaiting) return;

    const data = {
      branchName: room.name,
      messageId: id,
      authorName: message.authorName,
      excerpt: excerptOf(message.body, 60),
      reason,
    };
    await notify(context, trx, [
      {
        to: staffOf(branchId, 'news.moderate'),
        kind: 'message_reported',
        data,
      },
    ]);
  });
}

export async function listReports(
  { db }: CallerContext,
  { id, cursor, only }: Parsed<typeof newsApi.reports>,
) {
  return pageOf(
    await selectMessages(db)
      .innerJoin(openReports(db, id).as('open'), 'open.messageId', 'm.id')
      .select([
        'reportCount',
        'reasons',
        mutedAt(sql`m.author_id`, id).as('authorMuted'),
      ])
      .where(eb => eb.and({ 'm.id': only }))
      .where('m.seq', '<', seqAt(cursor))
      .orderBy('m.seq', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
}

export const keepMessage = (
  { db, clock }: CallerContext,
  { id, reportCount = Infinity }: Parsed<typeof newsApi.keep>,
) =>
  transaction(db, async trx => {
    const { branchId } = await lockMessage(trx, id);
    const open = await openReports(trx, branchId)
      .where('messageId', '=', id)
      .executeTakeFirst();
    if (open && open.reportCount > reportCount)
      throw new Problem('more_reports');
    await trx
      .updateTable('chatReports')
      .set({ closedAt: clock.now() })
      .where('messageId', '=', id)
      .where('closedAt', 'is', null)
      .execute();
    await publish(trx, [topic.staff(branchId)], { type: 'rooms' });
  });

export const removeMessage = (
  { db, clock }: CallerContext,
  { id }: { id: string },
) =>
  transaction(db, async trx => {
    const { removedAt, pinned } = await lockMessage(trx, id);
    if (removedAt) return;
    await eraseMessages(trx, [id], clock.now());
    if (pinned) await announce(trx, 'unpinned', id);
    await announce(trx, 'removed', id);
  });
