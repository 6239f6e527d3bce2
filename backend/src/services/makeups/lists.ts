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
import { sessionSeatsLeft } from '../../seats/room';
import { ofFamilies } from '../families/children';

const sessionFields = sql`'title', c.title, 'date', s.date, 'startTime', left(s.start_time::text, 5), 'durationMin', s.duration_min`;

/** The requests `m` that meet a condition on them, their child `ch`, or the missed session `s` and its class `c`. */
export async function makeupsWhere(db: Db, condition: RawBuilder<unknown>) {
  const { rows } = await sql<Makeup>`
    select m.id, m.child_id, m.missed_session_id, m.target_session_id, m.slot_lost, m.note, m.status,
      m.decline_reason, m.turned_down_session_id, m.turned_down_reason,
      m.withdrawn_by_family, m.created_at,
      ch.name as child_name, ch.family_id, p.parent_id, p.name as parent_name, p.phone as parent_phone,
      c.branch_id, json_build_object(${sessionFields}) as missed,
      (select json_build_object(${sessionFields}, 'seatsLeft', ${sessionSeatsLeft})
       from sessions s join classes c on c.id = s.class_id
       where s.id = m.target_session_id) as target
    from makeup_requests m
    join children ch on ch.id = m.child_id
    join family_contacts p on p.id = ch.family_id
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

/** Found first: left free, the planner may walk everyone's makeups in order until it has a page. */
const askedBy = (familyIds: string[]) => sql`m.id = any(array(
  select id from makeup_requests where child_id = any(array(select id from children ch where ${ofFamilies(familyIds)}))))`;

export const listMakeups = (
  { db, scope }: CallerContext,
  { cursor, only }: Parsed<typeof makeupsApi.list>,
) =>
  pageWhere(
    db,
    sql`${askedBy(scope.familyIds)} and ${only ? sql`m.id = ${only}` : sql`true`}`,
    'newestFirst',
    cursor,
  );

export function listBranchMakeups(
  { db }: CallerContext,
  { id, view, cursor, only }: Parsed<typeof makeupsApi.ofBranch>,
) {
  const waiting = sql`(m.status = 'pending' and m.target_session_id is not null)`;
  const [inView, order] =
    view === 'waiting'
      ? ([waiting, 'oldestFirst'] as const)
      : ([sql`not ${waiting}`, 'newestFirst'] as const);
  const shown = only ? sql`m.id = ${only}` : inView;
  return pageWhere(db, sql`c.branch_id = ${id} and ${shown}`, order, cursor);
}
