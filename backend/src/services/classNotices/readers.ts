import {
  type ClassNotice,
  type ClassNoticeReader,
  type classNoticesApi,
  found,
  PAGE_SIZE,
  pageOf,
  type Parsed,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';

/** The families that `class_notices cn` was for, each with how far it has come. */
const readers = sql`
  select f.id as "familyId", pupils.names as "childNames", f.name, f.phone, copies.messaged is true as messaged,
    case when copies.read then 'read' when f.parent_id is null then 'no_account' else 'unread' end as state
  from (
    select family_id, array_agg(name order by name) as names from children
    where id = any(cn.child_ids) and deleted_at is null group by family_id) pupils
  join family_contacts f on f.id = pupils.family_id
  left join (
    select family_id, bool_or(read_at is not null) as read,
      bool_or((select state = 'sent' from outgoing_notices where notice_id = notices.id)) as messaged
    from notices where kind = 'class_notice' and data ->> 'classNoticeId' = cn.id::text
    group by family_id) copies on copies.family_id = f.id`;

/** The notices `cn`, to classes `c`, that meet a condition, newest first. */
async function noticesWhere(db: Db, condition: RawBuilder<unknown>) {
  const { rows } = await sql<ClassNotice & { readers: ClassNoticeReader[] }>`
    select cn.id, cn.class_id, cn.title, cn.body, cn.created_at, tally.*,
      (select name from parents where id = cn.author_id) as author_name
    from (
      select cn.*, c.title from class_notices cn join classes c on c.id = cn.class_id
      where ${condition} order by cn.created_at desc, cn.id desc limit ${sql.lit(PAGE_SIZE + 1)}) cn,
    lateral (
      select count(*) as families, count(*) filter (where state = 'read') as read,
        coalesce(json_agg(reader order by "childNames"), '[]') as readers
      from (${readers}) reader) tally
    order by cn.created_at desc, cn.id desc`.execute(db);
  return rows;
}

export async function listClassNotices(
  { db }: CallerContext,
  { id, cursor }: Parsed<typeof classNoticesApi.list>,
) {
  const unseen = cursor
    ? sql`(cn.created_at, cn.id) < (select created_at, id from class_notices where id = ${cursor})`
    : sql`true`;
  return pageOf(await noticesWhere(db, sql`c.branch_id = ${id} and ${unseen}`));
}

export const readClassNotice = async (
  { db }: CallerContext,
  { id }: { id: string },
) => found((await noticesWhere(db, sql`cn.id = ${id}`))[0]);
