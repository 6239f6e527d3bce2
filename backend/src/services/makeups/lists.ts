import {
  found,
  type Makeup,
  type makeupsApi,
  PAGE_SIZE,
  pageOf,
  type Parsed,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { assertAdminOf } from '../access';
import { seatsLeft } from './slots';

const sessionFields = sql`'title', c.title, 'date', s.date, 'startTime', left(s.start_time::text, 5), 'durationMin', s.duration_min`;

/** The requests `m` that meet a condition on them, their child `ch`, or the missed session `s` and its class `c`. */
export async function makeupsWhere(db: Db, condition: RawBuilder<unknown>) {
  const { rows } = await sql<Makeup>`
    select m.*, ch.name as child_name, ch.parent_id, p.name as parent_name, p.phone as parent_phone,
      c.branch_id, json_build_object(${sessionFields}) as missed,
      (select json_build_object(${sessionFields}, 'seatsLeft', ${seatsLeft})
       from sessions s join classes c on c.id = s.class_id
       where s.id = m.target_session_id) as target
    from makeup_requests m
    join children ch on ch.id = m.child_id
    join parents p on p.id = ch.parent_id
    join sessions s on s.id = m.missed_session_id
    join classes c on c.id = s.class_id
    where ${condition}`.execute(db);
  return rows;
}

export const loadMakeup = async (db: Db, id: string) =>
  found((await makeupsWhere(db, sql`m.id = ${id}`))[0]);

const orders = {
  oldestFirst: { beyond: sql`>`, direction: sql`asc` },
  newestFirst: { beyond: sql`<`, direction: sql`desc` },
};

async function pageWhere(
  db: Db,
  condition: RawBuilder<unknown>,
  order: keyof typeof orders,
  cursor: string | undefined,
) {
  const { beyond, direction } = orders[order];
  const unseen = cursor
    ? sql`(m.created_at, m.id) ${beyond} (select created_at, id from makeup_requests where id = ${cursor})`
    : sql`true`;
  return pageOf(
    await makeupsWhere(
      db,
      sql`${condition} and ch.deleted_at is null and ${unseen}
        order by m.created_at ${direction}, m.id ${direction} limit ${PAGE_SIZE + 1}`,
    ),
  );
}

export const listMakeups = (
  { db, caller }: CallerContext,
  { cursor }: Parsed<typeof makeupsApi.list>,
) => pageWhere(db, sql`ch.parent_id = ${caller.id}`, 'newestFirst', cursor);

export function listBranchMakeups(
  { db, caller }: CallerContext,
  { id, view, cursor }: Parsed<typeof makeupsApi.ofBranch>,
) {
  assertAdminOf(caller, id);
  const waiting = sql`(m.status = 'pending' and m.target_session_id is not null)`;
  const [shown, order] =
    view === 'waiting'
      ? ([waiting, 'oldestFirst'] as const)
      : ([sql`not ${waiting}`, 'newestFirst'] as const);
  return pageWhere(db, sql`c.branch_id = ${id} and ${shown}`, order, cursor);
}
