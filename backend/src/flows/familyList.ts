import {
  type familiesApi,
  type FamilyGroup,
  type FamilySummary,
  matchesFamily,
  PAGE_SIZE,
  pageOf,
  type Parsed,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../context';
import type { Db } from '../db/connect';
import { idsOf } from '../db/ids';
import { childAmong, enrollmentsAt, shortlist } from '../db/shortlist';
import { amountOwed, owed } from '../services/tuition/balances';

type Asked = Parsed<typeof familiesApi.families>;

/** The family `p` is in the group asked for, after the cursor. `among` are the only families that it can be, if that is known. */
function isListed({ id, group, cursor }: Asked, among?: string[]) {
  const enrollments = sql`children kin join enrollments seat on seat.child_id = kin.id
    join classes taken on taken.id = seat.class_id and taken.branch_id = ${id}`;
  const has = (condition: RawBuilder<unknown>) =>
    sql`exists (select from ${enrollments} where kin.family_id = p.id and ${condition})`;
  const enrolled = has(sql`seat.status in ('pending', 'active')`);
  const groups: Record<FamilyGroup, unknown> = {
    enrolled,
    // Few owe, so they are found first. Left free, the planner reads every family.
    owing: sql`p.id = any(array(
      select family_id from children where id = any(array(
        select child_id from enrollments seat join classes taken on taken.id = seat.class_id
        where taken.branch_id = ${id} and ${childAmong('seat.child_id', among)}
          and exists (select from invoices i where enrollment_id = seat.id and ${owed})))))`,
    former: sql`${has(sql`kin.deleted_at is null`)} and not ${enrolled}`,
  };
  return sql`${groups[group]}
    and ${cursor ? sql`(p.name, p.id) > (select name, id from family_contacts where id = ${cursor})` : sql`true`}`;
}

/** The row of `families` has only a contact. Written out, so that the partial index applies. */
const deskContact = sql`first_guardian_id is null and contact_name is not null`;

/** Accounts and desk contacts are read apart, since each have an index by name. */
async function firstByName(db: Db, asked: Asked) {
  const firstOf = (contacts: RawBuilder<unknown>) =>
    sql`(select id from (${contacts}) p where ${isListed(asked)} order by name, id limit ${sql.lit(PAGE_SIZE + 1)})`;
  const { rows } = await sql<{ id: string }>`
    ${firstOf(sql`select f.id, name from families f join parents on parents.id = first_guardian_id where coalesce(phone, debt_phone) is not null`)}
    union all
    ${firstOf(sql`select id, contact_name as name from families where ${deskContact} and contact_phone is not null`)}`.execute(
    db,
  );
  return idsOf(rows);
}

export async function listFamilies({ db }: CallerContext, asked: Asked) {
  const { id, q } = asked;
  const familyIds = q
    ? (await shortlist(db, q))?.familyIds
    : await firstByName(db, asked);
  const { rows } = await sql<FamilySummary>`
    select p.id, p.name, coalesce(p.phone, p.debt_phone) as phone, p.phone is null as deleted,
      coalesce(sum(${amountOwed}), 0) as owed,
      coalesce(array_agg(distinct ch.name) filter (where ch.deleted_at is null or i.id is not null), '{}') as child_names
    from ${enrollmentsAt(id, familyIds)}
    cross join lateral (select * from family_contacts where id = ch.family_id offset 0) p
    left join lateral (select * from invoices i where enrollment_id = e.id and ${owed} offset 0) i on true
    where coalesce(p.phone, p.debt_phone) is not null
    group by p.id, p.name, p.phone, p.debt_phone having ${q ? isListed(asked, familyIds) : sql`true`}
    order by p.name, p.id`.execute(db);
  return pageOf(q ? rows.filter(family => matchesFamily(q, family)) : rows);
}
