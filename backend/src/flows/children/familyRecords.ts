import {
  type FamilyOfNumber,
  type FamilyRecords,
  groupBy,
  type GuardianKind,
  maskName,
  type StoredChild,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { barredAt } from '../../services/bars/check';
import {
  listedAt,
  listingKey,
  vouchingKey,
} from '../../services/families/listings';
import { mapInSlices } from '../../slices';

interface Link {
  phone: string;
  id: string;
  name: string;
  /** Null for a family that has not joined. */
  access: GuardianKind | null;
  confirmed: boolean;
  /** The account joined by a desk's invitation to this number. */
  invited: boolean;
  barred: boolean;
  sharedWith: string[];
}

async function linksOf(db: Db, branchId: string, phones: string[]) {
  const { rows } = await sql<Link>`
    select contact_phone as phone, id, contact_name as name, null as access,
      false as confirmed, false as invited, false as barred, '{}'::text[] as shared_with
    from families
    where branch_id = ${branchId} and first_guardian_id is null and contact_phone in (select unnest(${phones}::text[]))
    union all (
      select p.phone, f.id, p.name, g.access, p.phone_confirmed, (f.contact_phone = p.phone) is true,
        ${barredAt(sql.ref('f.first_guardian_id'), branchId)},
        array(select (select name from parents where id = parent_id) from guardians
          where family_id = f.id and parent_id <> p.id order by created_at)
      from parents p join guardians g on g.parent_id = p.id join families f on f.id = g.family_id
      where p.phone in (select unnest(${phones}::text[]))
      order by g.created_at)`.execute(db);
  return rows;
}

async function storedChildren(
  db: Db,
  branchId: string,
  familyIds: string[],
  childIds: string[],
) {
  const { rows } = await sql<StoredChild & { vouchedFor: string[] }>`
    select ch.id, family_id, name, birth_date, gender, school, district, grade, school_year,
      deleted_at is not null as deleted, taken.seats, taken.left_class_ids,
      taken.here or ${listedAt(sql.ref('ch.id'), branchId)} as here,
      array(select vouched_for from listed_children where child_id = ch.id and branch_id = ${branchId}) as vouched_for
    from (
      select id from children where family_id in (select unnest(${familyIds}::uuid[]))
      union select unnest(${childIds}::uuid[])) wanted
    join children ch using (id)
    cross join lateral (
      select coalesce(json_agg(json_build_object('id', c.id, 'title', c.title, 'weekday', c.weekday,
          'startTime', left(c.start_time::text, 5), 'durationMin', c.duration_min))
          filter (where e.status in ('pending', 'active')), '[]') as seats,
        coalesce(json_agg(c.id) filter (where e.status not in ('pending', 'active')), '[]') as left_class_ids,
        bool_or(c.branch_id = ${branchId}) is true as here
      from enrollments e, lateral (select * from classes where id = e.class_id offset 0) c
      where e.child_id = ch.id) taken
    order by ch.id`.execute(db);
  return rows;
}

function linkOf(
  { access, confirmed, invited }: Link,
  isHere: boolean,
  vouched: boolean,
): FamilyOfNumber['link'] | undefined {
  if (!access) return 'own';
  if (access === 'view') return confirmed ? 'follows' : undefined;
  return confirmed || vouched || (invited && isHere) ? 'own' : 'unconfirmed';
}

const isKnownHere = ({ children }: Pick<FamilyOfNumber, 'children'>) =>
  children.some(child => child.here);

/** Whom these numbers and names stand for at a branch, in three queries however many they are. */
export async function familyRecords(
  context: Context,
  db: Db,
  branchId: string,
  people: { phone: string; name: string }[],
) {
  const links = await linksOf(db, branchId, [
    ...new Set(people.map(({ phone }) => phone)),
  ]);
  const keys = await mapInSlices(people, ({ phone, name }) =>
    listingKey(context, phone, name),
  );
  const listings = await db
    .selectFrom('listedChildren')
    .select(['key', 'childId', 'birthDate'])
    .where('branchId', '=', branchId)
    .where(sql<boolean>`key in (select unnest(${keys}::text[]))`)
    .execute();
  const children = await storedChildren(
    db,
    branchId,
    idsOf(links),
    listings.flatMap(listing => listing.childId ?? []),
  );

  const childById = new Map(children.map(child => [child.id, child]));
  const childrenByFamily = groupBy(children, child => child.familyId);
  const linksByPhone = groupBy(links, link => link.phone);
  const listingsByKey = groupBy(listings, listing => listing.key);

  const records: FamilyRecords = {
    familiesOf: phone =>
      (linksByPhone.get(phone) ?? [])
        .flatMap(each => {
          const family = {
            ...each,
            children: childrenByFamily.get(each.id) ?? [],
          };
          const vouched = family.children.some(child =>
            child.vouchedFor.some(
              key => key && key === vouchingKey(context, phone),
            ),
          );
          const link = linkOf(each, isKnownHere(family), vouched);
          return link ? { ...family, link } : [];
        })
        .sort((a, b) => Number(isKnownHere(b)) - Number(isKnownHere(a))),
    listingsOf: (phone, name) =>
      (listingsByKey.get(listingKey(context, phone, name)) ?? []).map(
        ({ childId, birthDate }) => ({
          birthDate,
          child: childById.get(childId ?? ''),
        }),
      ),
  };
  return {
    ...records,
    /** What to lock before acting on them. */
    rows: {
      families: [...idsOf(links), ...childrenByFamily.keys()],
      children: idsOf(children),
    },
  };
}

/** What a manager is told of a number's holder. Of someone who is not the branch's own, she learns only masked names. */
export function asToldToDesk(family: FamilyOfNumber) {
  const told = (name: string) => (isKnownHere(family) ? name : maskName(name));
  return {
    name: told(family.name),
    childNames: family.children
      .filter(child => child.here && !child.deleted)
      .map(child => child.name)
      .sort(),
    sharedWith: family.sharedWith.map(told),
    confirmed: family.link !== 'unconfirmed',
  };
}
