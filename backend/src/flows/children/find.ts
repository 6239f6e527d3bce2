import {
  CHILD_TIES,
  type deskApi,
  dialledDigits,
  type FoundChild,
  gradeIn,
  matchesFamily,
  type Parsed,
  seoulMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { branchesFor } from '../../access/authorize';
import type { CallerContext } from '../../context';
import { childAmong, enrollmentsAt, shortlist } from '../../db/shortlist';
import { amountOwed, owed } from '../../services/tuition/balances';

const MOST_FOUND = 8;

type Contact = FoundChild['contact'];
type Known = Omit<FoundChild, 'contact' | 'branchId'> & {
  schoolYear: number;
  contacts: Contact[];
};

/** Every child whom a branch has enrolled, entered or put in a line, found by name or by any guardian. */
async function findAtBranch(
  { db, clock }: CallerContext,
  id: string,
  q: string,
  familyIds: string[] | undefined,
) {
  const mayMatch = childAmong('child_id', familyIds);
  const { rows } = await sql<Known>`
    with ties as (
      select e.child_id, case when e.status in ('pending', 'active') then 'seated' else 'former' end as tie, c.id as class_id, c.title,
        (select sum(${amountOwed}) from invoices i where enrollment_id = e.id and ${owed}) as owed
      from ${enrollmentsAt(id, familyIds)}
      union all
      select child_id, 'entered', null, null, null from listed_children where branch_id = ${id} and ${mayMatch}
      union all
      select child_id, 'waiting', c.id, c.title, null
      from classes c join waitlist w on w.class_id = c.id and w.outcome is null where c.branch_id = ${id} and ${mayMatch}),
    known as (
      select child_id, (array_agg(tie order by array_position(${CHILD_TIES}::text[], tie)))[1] as tie,
        coalesce(json_agg(title order by title) filter (where tie = 'seated'), '[]') as class_titles,
        (array_agg(class_id) filter (where tie = 'waiting'))[1] as waits_for, coalesce(sum(owed), 0)::int as owed
      from ties group by child_id)
    select ch.id, ch.family_id, ch.name, grade, school_year, tie, class_titles, waits_for, owed,
      (select coalesce(json_agg(json_build_object('name', name, 'phone', phone) order by later), '[]') from (
         select false as later, name, coalesce(phone, debt_phone) as phone from family_contacts where id = ch.family_id
         union all
         select true, p.name, p.phone from guardians g join parents p on p.id = g.parent_id
         where g.family_id = ch.family_id and tie <> 'waiting') people
       where phone is not null) as contacts
    from known cross join lateral (select * from children where id = child_id offset 0) ch
    where ch.deleted_at is null or owed > 0
    order by array_position(${CHILD_TIES}::text[], tie), lower(ch.name) collate "C", ch.id`.execute(
    db,
  );

  return rows.flatMap(({ contacts, ...child }) => {
    const contact = contacts.find(each =>
      matchesFamily(q, { ...each, childNames: [child.name] }),
    );
    return contact
      ? {
          ...child,
          branchId: id,
          grade: gradeIn(child, seoulMonth(clock.now())),
          contact,
        }
      : [];
  });
}

export async function findChildren(
  context: CallerContext,
  { id, q, allBranches }: Parsed<typeof deskApi.find>,
) {
  const familyIds = (await shortlist(context.db, q))?.familyIds;
  const others = allBranches
    ? branchesFor(context.caller, 'families.manage')
    : [];
  const matches: FoundChild[] = [];
  for (const branchId of new Set([id, ...others]))
    matches.push(...(await findAtBranch(context, branchId, q, familyIds)));
  // Four digits are nearly always a number's last four.
  const isExact = ({ name, contact }: FoundChild) =>
    Number(name === q || contact.phone.endsWith(dialledDigits(q)));
  return {
    items: matches.sort((a, b) => isExact(b) - isExact(a)).slice(0, MOST_FOUND),
    total: matches.length,
  };
}
