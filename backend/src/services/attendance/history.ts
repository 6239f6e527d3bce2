import {
  type attendanceApi,
  distinctName,
  PAGE_SIZE,
  pageOf,
  type Parsed,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { readRoster } from './roster';

export async function readHistory(
  context: CallerContext,
  { id, cursor }: Parsed<typeof attendanceApi.history>,
) {
  const { db } = context;
  const { items } = await readRoster(context, { id });
  const events = await db
    .selectFrom('rosterEvents as e')
    .innerJoin('parents', 'parents.id', 'e.actorId')
    .select([
      'e.id',
      'parents.name as by',
      'e.createdAt as at',
      'e.method',
      'e.changes',
    ])
    .where('e.sessionId', '=', id)
    .where('e.id', '<', Number(cursor ?? Number.MAX_SAFE_INTEGER))
    .where(sql`json_array_length(e.changes)`, '>', 0)
    .orderBy('e.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  // Names are not kept in the history, so erasing a child erases them here too.
  const childIds = events.flatMap(event =>
    event.changes.map(change => change.childId),
  );
  const children = await db
    .selectFrom('children')
    .select(['id', 'name'])
    .where(eb => eb('id', '=', eb.fn.any(eb.val(childIds))))
    .execute();
  const names = new Map(children.map(child => [child.id, child.name]));
  for (const row of items) names.set(row.childId, distinctName(row));
  return pageOf(
    events.map(event => ({
      ...event,
      changes: event.changes.map(change => ({
        ...change,
        name: names.get(change.childId) ?? '',
      })),
    })),
  );
}
