import {
  byChild,
  clashesSchema,
  distinctName,
  leftRoster,
  type Makeup,
  type MakeupAtStake,
  type mergeSave,
  Problem,
  type Roster,
  type RosterChange,
  type RosterRow,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';

// Each says whom it is about, so that the coach can decide and save again.

export async function clashRefusal(
  trx: Db,
  sessionId: string,
  clashes: ReturnType<typeof mergeSave<RosterRow>>['clashes'],
) {
  const { rows: authors } = await sql<{ childId: string; field: string }>`
    select a.child_id, set.field, set.at, set.method, p.name as by
    from attendance a
    left join roster_events ticked on ticked.id = a.shuttle_revision
    cross join lateral (values
      ('status', a.marked_by, a.marked_at, a.method),
      ('shuttle', ticked.actor_id, ticked.created_at, ticked.method)) set(field, actor_id, at, method)
    left join parents p on p.id = set.actor_id
    where a.session_id = ${sessionId}`.execute(trx);
  const details = clashes.map(({ row, field, mine }) => ({
    childId: row.childId,
    name: distinctName(row),
    field,
    mine,
    theirs: row[field],
    revision: row.revisions[field],
    by: null,
    at: null,
    method: null,
    ...authors.find(
      each => each.childId === row.childId && each.field === field,
    ),
  }));
  return new Problem('roster_clash', { details: clashesSchema.parse(details) });
}

/** Names only children who have been enrolled at this branch, since a save can hold any id. */
export async function departureRefusal(
  trx: Db,
  branchId: string,
  childIds: string[],
  changes: RosterChange[],
) {
  const known = byChild(
    await trx
      .selectFrom('children')
      .innerJoin('enrollments', 'enrollments.childId', 'children.id')
      .innerJoin('classes', 'classes.id', 'enrollments.classId')
      .select(['enrollments.childId', 'children.name'])
      .where(sql<boolean>`children.id = any(${childIds})`)
      .where('classes.branchId', '=', branchId)
      .execute(),
  );
  return leftRoster(
    childIds.map(childId => ({
      childId,
      name: known.get(childId)?.name ?? '',
    })),
    changes,
  );
}

export function makeupRefusal({ items }: Roster, makeups: Makeup[]) {
  const rows = byChild(items);
  const details = makeups.map(
    ({ id, childId, childName, status, target }): MakeupAtStake => ({
      id,
      childId,
      name: distinctName(
        rows.get(childId) ?? { name: childName, namesakeHint: null },
      ),
      approved: status === 'approved',
      slot: target && {
        title: target.title,
        date: target.date,
        startTime: target.startTime,
      },
    }),
  );
  return new Problem('makeup_at_stake', {
    values: { names: details.map(makeup => makeup.name).join(', ') },
    details,
  });
}
