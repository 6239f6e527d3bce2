import { type RawBuilder, sql } from 'kysely';

/** What tells the child `ch` from each `namesake` who meets a condition: the guardian's name, or else the end of their number. */
const namesakeWho = (condition: RawBuilder<unknown>) => sql<string | null>`(
  select case when bool_or(theirs.name = own.name) then right(own.phone, 4) else own.name end
  from (select id, family_id from children
      where lower(name) collate "C" = lower(ch.name) and name = ch.name and id <> ch.id offset 0) namesake,
    lateral (select name from family_contacts where id = namesake.family_id offset 0) theirs,
    lateral (select name, phone from family_contacts where id = ch.family_id offset 0) own
  where ${condition}
  group by own.name, own.phone)`;

const namesakeIn = (classIds: RawBuilder<unknown>) =>
  namesakeWho(sql`exists (
    select from enrollments where class_id in (${classIds}) and child_id = namesake.id and status in ('pending', 'active') offset 0)`);

/** On any of a branch's rosters of that day. */
export const namesakeOnDay = (branchId: string, date: string) =>
  namesakeWho(sql`exists (
    select from places p where p.child_id = namesake.id and p.date = ${date}
      and (select branch_id from classes where id = (select class_id from sessions where id = p.session_id)) = ${branchId} offset 0)`);

/** In the class of `e`. */
export const namesakeInClass = namesakeIn(sql`e.class_id`);

/** At the branch of the class `c`. */
export const namesakeAtBranch = namesakeIn(
  sql`select id from classes where branch_id = c.branch_id`,
);
