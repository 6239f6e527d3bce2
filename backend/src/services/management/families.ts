import {
  type EnrollmentRecord,
  type FamilyGroup,
  type FamilyRecord,
  type FamilySummary,
  found,
  gradeIn,
  type managementApi,
  matchesFamily,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  seoulMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { assertAdminOf } from '../access';
import { enrollmentEntries } from '../enrollment/history';
import { childrenOf } from '../family/children';
import { owed, owedBills } from '../tuition/bills';

const ENROLLMENTS_LISTED = 100;
const RECENT_MARKS = 5;

const seated = sql`e.status in ('pending', 'active')`;

const groups: Record<FamilyGroup, unknown> = {
  enrolled: sql`bool_or(${seated})`,
  owing: sql`count(i.id) > 0`,
  former: sql`not bool_or(${seated}) and bool_or(ch.deleted_at is null)`,
};

export async function listFamilies(
  { db, caller }: CallerContext,
  { id, q, group, cursor }: Parsed<typeof managementApi.families>,
) {
  assertAdminOf(caller, id);
  // Hangul is matched letter by letter, which SQL cannot do, so a search reads the whole branch.
  // `offset 0` keeps each join on its index; left free, the planner scans every branch's families.
  const { rows } = await sql<FamilySummary>`
    select p.id, p.name, p.phone, coalesce(sum(i.amount), 0) as owed,
      coalesce(array_agg(distinct ch.name) filter (where ch.deleted_at is null), '{}') as child_names
    from classes c
    cross join lateral (select * from enrollments where class_id = c.id offset 0) e
    cross join lateral (select * from children where id = e.child_id offset 0) ch
    cross join lateral (select * from parents where id = ch.parent_id and deleted_at is null offset 0) p
    left join lateral (select * from invoices i where enrollment_id = e.id and ${owed} offset 0) i on true
    where c.branch_id = ${id}
      and ${cursor ? sql`(p.name, p.id) > (select name, id from parents where id = ${cursor})` : sql`true`}
    group by p.id, p.name, p.phone having ${groups[group]}
    order by p.name, p.id limit ${q ? null : PAGE_SIZE + 1}`.execute(db);
  return pageOf(q ? rows.filter(family => matchesFamily(q, family)) : rows);
}

const marksOfEnrollment = sql`
  from attendance a join sessions s on s.id = a.session_id
  where a.child_id = e.child_id and a.status is not null
    and s.class_id = e.class_id and s.status <> 'cancelled'
    and s.date between e.first_day and coalesce(e.last_day, 'infinity')`;

const tally = <M extends string>(mark: M) =>
  sql<number>`(select count(*) ${marksOfEnrollment} and a.status = ${mark})`.as(
    mark,
  );

const recentMarks = sql<EnrollmentRecord['recent']>`(
  select coalesce(json_agg(mark order by date), '[]')
  from (select s.date, a.status ${marksOfEnrollment} order by s.date desc limit ${RECENT_MARKS}) mark)`;

export async function readFamily(
  { db, caller, clock }: CallerContext,
  { id, parentId }: Parsed<typeof managementApi.family>,
): Promise<FamilyRecord> {
  assertAdminOf(caller, id);
  const enrollments = await enrollmentEntries(db)
    .select([
      tally('present'),
      tally('absent'),
      tally('excused'),
      recentMarks.as('recent'),
    ])
    .where('ch.parentId', '=', parentId)
    .where('c.branchId', '=', id)
    .orderBy(seated, 'desc')
    .orderBy('e.createdAt', 'desc')
    .limit(ENROLLMENTS_LISTED)
    .execute();
  // A family that never enrolled here is none of this branch's business.
  found(enrollments[0]);

  const [parent, children, bills] = await Promise.all([
    db
      .selectFrom('parents')
      .select(['name', 'phone'])
      .where('id', '=', parentId)
      .executeTakeFirstOrThrow(),
    childrenOf(db, parentId).orderBy('birthDate').orderBy('name').execute(),
    owedBills(db, parentId),
  ]);
  return {
    id: parentId,
    name: parent.name,
    // Only a deleted account has no number.
    phone: found(parent.phone),
    children: children
      .map(child => ({
        id: child.id,
        name: child.name,
        school: child.school,
        grade: gradeIn(child, seoulMonth(clock.now())),
        enrollments: enrollments.filter(entry => entry.childId === child.id),
      }))
      .filter(child => child.enrollments.length > 0),
    owed: bills.filter(bill =>
      enrollments.some(entry => entry.id === bill.enrollmentId),
    ),
  };
}
