import {
  after,
  type ClassAudience,
  type classNoticesApi,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import { idsOf } from '../../db/ids';
import { toAccounts } from '../../db/publish';
import { guardiansOf, notify } from '../../notices/notify';
import { NOTICES_KEPT_MS } from '../../notices/prune';
import { once } from '../../repeats/once';
import { seated } from '../../seats/room';

/** The children `ch` who have a seat in the row of `classes`. */
const pupils = sql`children ch where ch.id in (select e.child_id from ${seated})`;

export async function listAudiences(
  { db }: CallerContext,
  { id }: { id: string },
) {
  const { rows } = await sql<ClassAudience>`
    select id, title, weekday, start_time, audience.*
    from classes, lateral (
      select count(distinct family_id) as families, count(distinct family_id) filter (
        where not exists (select from guardians g where g.family_id = ch.family_id)) as without_account
      from ${pupils}) audience
    where branch_id = ${id} and families > 0
    order by (weekday + 6) % 7, start_time, title`.execute(db);
  return { items: rows };
}

export const sendClassNotice = (
  context: CallerContext,
  {
    id: classId,
    body,
    urgent,
    shownFamilies,
  }: Parsed<typeof classNoticesApi.send>,
) =>
  once(context, async trx => {
    const { rows: children } = await sql<{
      id: string;
      familyId: string;
      title: string;
    }>`
      select pupil.*, title from classes, lateral (select ch.id, ch.family_id from ${pupils}) pupil
      where classes.id = ${classId}`.execute(trx);
    const families = new Map(
      children.map(child => [child.familyId, child.title]),
    );
    if (families.size === 0) throw new Problem('class_empty');
    if (families.size !== (shownFamilies ?? families.size))
      throw new Problem('audience_changed');

    const { id } = await trx
      .insertInto('classNotices')
      .values({
        classId,
        body,
        authorId: context.caller.id,
        childIds: idsOf(children),
        createdAt: context.clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await notify(
      context,
      trx,
      [...families].map(([familyId, title]) => ({
        to: guardiansOf(familyId),
        kind: 'class_notice',
        data: { classNoticeId: id, title, body, urgent },
      })),
    );
    return id;
  });

export async function withdrawClassNotice(
  { db }: CallerContext,
  { id }: { id: string },
) {
  await sql`
    with original as (delete from class_notices where id = ${id}),
    copies as (
      delete from notices where kind = 'class_notice' and data ->> 'classNoticeId' = ${id}
      returning parent_id)
    select (${toAccounts(sql`select parent_id from copies`, { type: 'notice' })})`.execute(
    db,
  );
}

/** It goes when the families' copies do, since nothing could then say who read it. */
export async function forgetClassNotices({ db, clock }: Context) {
  await sql`delete from class_notices where created_at < ${after(clock.now(), -NOTICES_KEPT_MS)}`.execute(
    db,
  );
}
