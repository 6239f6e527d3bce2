import { dialledDigits, matchesSearch, searchedDigits } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from './connect';
import { idsOf } from './ids';

interface Person {
  id: string;
  name: string;
  phone: string | null;
  familyIds: string[];
}

/** With more than this over all branches, reading the one branch is as quick. */
export const LONGEST_SHORTLIST = 1000;

/**
 * The accounts, children and desk contacts of any branch that a search may find, and their families.
 * The caller still applies its own rule. Undefined if too little was typed to narrow much.
 */
export async function shortlist(db: Db, typed: string | undefined) {
  if (!typed) return undefined;
  const digits = searchedDigits(typed);
  const pairs = sql`letter_pairs(${digits ?? typed})`;
  const { rows } = await sql<{ people: Person[] | null }>`
    select case when cardinality(${pairs}) > 0 then (select coalesce(json_agg(person), '[]') from (
      select id, name, null as phone, array[family_id] as "familyIds" from children where person_pairs(name, null) @> ${pairs}
      union all
      select id, name, coalesce(phone, debt_phone),
        array(select family_id from guardians where parent_id = p.id union select id from families where first_guardian_id = p.id)
      from parents p where person_pairs(name, coalesce(phone, debt_phone)) @> ${pairs}
      union all
      select id, contact_name, contact_phone, array[id] from families
      where contact_name is not null and person_pairs(contact_name, contact_phone) @> ${pairs}
      limit ${sql.lit(LONGEST_SHORTLIST + 1)}) person) end as people`.execute(
    db,
  );
  const alike = rows[0]?.people;
  if (!alike || alike.length > LONGEST_SHORTLIST) return undefined;
  const people = alike.filter(
    ({ name, phone }) =>
      matchesSearch(typed, name) ||
      (digits && dialledDigits(phone ?? '').includes(digits)),
  );
  return {
    ids: idsOf(people),
    familyIds: [...new Set(people.flatMap(person => person.familyIds))],
  };
}

/** The classes `c`, enrollments `e` and children `ch` of a branch, or only of these families there. */
export const enrollmentsAt = (branchId: string, familyIds?: string[]) =>
  // `offset 0` keeps each join on its index; left free, the planner scans every branch's children.
  familyIds
    ? sql`(select * from children where family_id = any(${familyIds}) offset 0) ch
      cross join lateral (select * from enrollments where child_id = ch.id offset 0) e
      cross join lateral (select * from classes where id = e.class_id and branch_id = ${branchId} offset 0) c`
    : sql`(select * from classes where branch_id = ${branchId}) c
      cross join lateral (select * from enrollments where class_id = c.id offset 0) e
      cross join lateral (select * from children where id = e.child_id offset 0) ch`;

/** The child is of one of these families, if any are given. */
export const childAmong = (childId: string, familyIds?: string[]) =>
  familyIds
    ? sql<boolean>`${sql.ref(childId)} = any(array(select id from children where family_id = any(${familyIds})))`
    : sql<boolean>`true`;
