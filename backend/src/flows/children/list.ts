import {
  type deskApi,
  JOIN_STATES,
  type ListedChild,
  matchesFamily,
  PAGE_SIZE,
  pageOf,
  type Parsed,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { childAmong, shortlist } from '../../db/shortlist';
import { inCurrentGrade } from '../../services/families/children';

const AFTER_EVERY_NAME = '\u{10ffff}';
const byName = sql`lower(ch.name) collate "C", ch.id`;

/** Those with a seat at the branch, and those whom its desk has entered and not yet enrolled. With `most`, the rest may be left out. */
export async function branchChildren(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { id, q, classId, joinState, cursor }: Parsed<typeof deskApi.children>,
  most?: number,
) {
  const enrolled = sql`enrollments e join classes c on c.id = e.class_id where e.child_id = ch.id and c.branch_id = ${id}`;
  const seats = sql`${enrolled} and e.status in ('pending', 'active')`;
  const stateOfFamily = sql`(
    select case when first_guardian_id is not null then 'joined'
      when exists (select from invitations where family_id = f.id and expires_at > ${clock.now()}) then 'invited'
      else 'not_invited' end
    from families f where f.id = ch.family_id)`;
  const mayMatch = childAmong('ch.id', (await shortlist(db, q))?.familyIds);
  const paged = most && !q;
  const limit = sql.lit(paged ? most : null);
  // For a page, asking child by child is quicker than reading every enrollment.
  const oneByOne = paged ? sql`offset 0` : sql``;
  const firstWho = (tie: RawBuilder<unknown>) => sql`(
    select * from children ch where deleted_at is null and ${tie} and ${mayMatch}
      and ${classId ? sql`exists (select from ${seats} and c.id = ${classId})` : sql`true`}
      and ${joinState ? sql`${stateOfFamily} = ${joinState}` : sql`true`}
      and ${cursor ? sql`(${byName}) > (select ${byName} from children ch where id = ${cursor})` : sql`true`}
    order by ${byName} limit ${limit})`;
  // Few are only entered, so they are looked for no further than the seated ones fill the list.
  const lastName = sql`(select case when count(*) = ${limit} then max(lower(name) collate "C") else ${AFTER_EVERY_NAME} end from seated)`;
  const onlyEntered = sql`lower(ch.name) collate "C" <= ${lastName} and ch.id in (
    select child_id from listed_children listed where branch_id = ${id} and not exists (
      select from enrollments e join classes c on c.id = e.class_id
      where e.child_id = listed.child_id and c.branch_id = ${id} ${oneByOne}))`;

  const { rows } = await sql<ListedChild>`
    with seated as ${firstWho(sql`exists (select from ${seats})`)}
    select ch.id, ch.family_id, ch.name, birth_date, gender, school, district, grade, school_year,
      (select coalesce(json_agg(c.id order by (weekday + 6) % 7, start_time), '[]') from ${seats}) as class_ids,
      p.parent_id, p.name as guardian_name, coalesce(p.phone, '') as phone, ${stateOfFamily} as join_state
    from (table seated union all ${firstWho(onlyEntered)}) ch
    cross join lateral (select * from family_contacts where id = ch.family_id offset 0) p
    order by ${byName}`.execute(db);
  return rows
    .filter(
      ({ name, guardianName, phone }) =>
        !q ||
        matchesFamily(q, { name: guardianName, phone, childNames: [name] }),
    )
    .map(child => inCurrentGrade(child, clock.now()));
}

export const listBranchChildren = async (
  context: CallerContext,
  filter: Parsed<typeof deskApi.children>,
) => pageOf(await branchChildren(context, filter, PAGE_SIZE + 1));

export async function countBranchChildren(
  context: CallerContext,
  filter: Parsed<typeof deskApi.childCounts>,
) {
  const all = await branchChildren(context, filter);
  const items = JOIN_STATES.map(joinState => {
    const children = all.filter(child => child.joinState === joinState);
    return {
      joinState,
      children: children.length,
      families: new Set(children.map(child => child.familyId)).size,
    };
  });
  return { items };
}

/** The classes that a branch's children can be in: a retired one counts while it still meets. */
export const currentClasses = (db: Db, branchId: string, today: string) =>
  db
    .selectFrom('classes')
    .select(['id', 'title', 'weekday', 'startTime', 'active'])
    .where('branchId', '=', branchId)
    .where(sql<boolean>`(active or meets_until >= ${today})`)
    .orderBy(sql`(weekday + 6) % 7, start_time, id`)
    .execute();
