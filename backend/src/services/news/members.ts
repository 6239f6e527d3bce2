import {
  found,
  type newsApi,
  type Output,
  PAGE_SIZE,
  pageOf,
  type Parsed,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import { barredAt } from '../bars/check';
import { knownAccount } from '../bars/known';
import { worksAt } from '../staff/duties';
import { mutedAt, visitorAfter } from './membership';

export async function readMember(
  { db }: CallerContext,
  { id, memberId }: Parsed<typeof newsApi.member>,
) {
  return found(
    await knownAccount(db, id, memberId)
      .select([
        mutedAt(memberId, id).as('muted'),
        barredAt(memberId, id).as('barred'),
      ])
      .executeTakeFirst(),
  );
}

export async function listVisitors(
  { db }: CallerContext,
  { id, cursor }: Parsed<typeof newsApi.visitors>,
) {
  const newestPage = sql`order by p.created_at desc, p.id desc limit ${sql.lit(PAGE_SIZE + 1)}`;
  const newestAmong = (accounts: RawBuilder<unknown>) => sql`(
    select id, name, created_at from parents p where ${accounts}
      and ${cursor ? sql`(created_at, id) < (select created_at, id from parents where id = ${cursor})` : sql`true`}
      and exists (
        select from chat_members room where room.parent_id = p.id and room.branch_id = ${id} and ${visitorAfter} is not null offset 0)
    ${newestPage})`;
  // These are read apart, in the order of their index, so that only a page of them needs judging.
  const choseBranch = sql`current_branch_id = ${id}`;
  const onlyHoldsSeat = sql`not ${choseBranch} and id = any(array(
    select parent_id from classes c join enrollments e on e.class_id = c.id and e.status = 'pending'
    join children ch on ch.id = e.child_id join guardians using (family_id) where c.branch_id = ${id}))`;
  const { rows } = await sql<Output<typeof newsApi.visitors>['items'][number]>`
    select p.id, p.name, p.created_at as signed_up_at,
      (select count(*) from chat_messages where author_id = p.id and branch_id = ${id}) as messages
    from (${newestAmong(choseBranch)} union all ${newestAmong(onlyHoldsSeat)}) p
    ${newestPage}`.execute(db);
  return pageOf(rows);
}

export async function listRemoved(
  { db }: CallerContext,
  { id, cursor }: Parsed<typeof newsApi.removed>,
) {
  return pageOf(
    await db
      .selectFrom('chatMessages as m')
      .innerJoin('parents as author', 'author.id', 'm.authorId')
      .select([
        'm.id',
        'm.authorId',
        'author.name as authorName',
        'm.createdAt',
      ])
      .where('m.branchId', '=', id)
      .where('m.removedAt', 'is not', null)
      .where('author.deletedAt', 'is', null)
      .where(eb => eb.not(worksAt(eb.ref('m.authorId'), id)))
      .$if(Boolean(cursor), query =>
        query.where(
          sql<boolean>`m.revision < (select revision from chat_messages where id = ${cursor})`,
        ),
      )
      .orderBy('m.revision', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
}
