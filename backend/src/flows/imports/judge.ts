import {
  type Lookalike,
  planRows,
  rowReader,
  seoulDay,
  seoulMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { classesWithSeats } from '../../seats/room';
import type { OpenImport } from '../../services/imports/records';
import { inSlices, mapInSlices } from '../../slices';
import { familyRecords } from '../children/familyRecords';
import { currentClasses } from '../children/list';

async function lookalikesOf(db: Db, classIds: string[]) {
  const { rows } = await sql<Lookalike>`
    select ch.id, ch.name, ch.birth_date, e.class_id, (select phone from family_contacts where id = ch.family_id)
    from enrollments e, lateral (select * from children where id = e.child_id offset 0) ch
    where e.class_id = any(${classIds}) and e.status in ('pending', 'active') and ch.birth_date is not null`.execute(
    db,
  );
  return rows;
}

/**
 * What an import would do to its branch as that stands now. The preview and the commit both
 * come here; the commit, which holds the branch's lock, also locks all that it decides on.
 */
export async function judgeImport(
  context: Context,
  db: Db,
  { branchId, draft, choices }: OpenImport,
  { locking = false } = {},
) {
  const now = context.clock.now();
  const today = seoulDay(now);
  const read = rowReader(
    await currentClasses(db, branchId, today),
    choices,
    today,
  );
  const rows = await mapInSlices(draft.entries, read);

  const people = rows.flatMap(({ values: { phone, name } }) =>
    phone ? { phone, name } : [],
  );
  const classIds = [...new Set(rows.flatMap(row => row.classIds))];
  if (locking)
    await lock(db, {
      ...(await familyRecords(context, db, branchId, people)).rows,
      classes: classIds,
    });
  const records = {
    ...(await familyRecords(context, db, branchId, people)),
    classes: await classesWithSeats(db)
      .where(sql<boolean>`id = any(${classIds})`)
      .execute(),
    lookalikes: await lookalikesOf(db, classIds),
  };
  const plan = await inSlices(
    planRows(rows, records, {
      month: seoulMonth(now),
      schoolYear: draft.schoolYear,
      sameFamily: choices.sameFamily,
      newId: randomUUID,
    }),
  );
  return {
    rows,
    plan,
    classes: records.classes,
    phones: [...new Set(people.map(person => person.phone))],
    problemKeys: rows
      .filter((_, at) => plan.verdicts[at]?.result === 'problem')
      .map(row => row.key),
  };
}

export type Judged = Awaited<ReturnType<typeof judgeImport>>;
