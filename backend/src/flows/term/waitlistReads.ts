import {
  type Applicant,
  found,
  gradeIn,
  matchesFamily,
  NO_NUMBER,
  type Parsed,
  type PlaceInLine,
  Problem,
  seoulMonth,
  type waitlistApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { idsOf } from '../../db/ids';
import { childAmong, enrollmentsAt, shortlist } from '../../db/shortlist';
import { classesWithSeats, seatsLeft } from '../../seats/room';
import { lineLength, positionInLine } from '../../services/enrollment/waitlist';
import { ofFamilies } from '../../services/families/children';
import {
  type ApplicantRow,
  applicants,
  classOnOffer,
  lineOf,
  verdictOn,
} from './line';

const MOST_CANDIDATES = 20;

const shownTo = (
  { language, clock }: CallerContext,
  child: ApplicantRow & { obstacle?: Problem },
): Applicant => ({
  childId: child.id,
  childName: child.name,
  grade: gradeIn(child, seoulMonth(clock.now())),
  parentName: child.parentName,
  phone: child.phone === NO_NUMBER ? null : child.phone,
  obstacle: child.obstacle?.body(language).message ?? null,
});

type Place = Awaited<ReturnType<typeof lineOf>>[number];

function outcomeOf(
  { id, outcome, seats }: Place,
  classId: string,
): PlaceInLine['outcome'] {
  if (outcome !== 'offered') return outcome;
  const seat = seats.find(
    each => each.childId === id && each.classId === classId,
  );
  if (!seat) return 'declined';
  return seat.status === 'active' ? 'taken' : 'offered';
}

export async function readLine(context: CallerContext, { id }: { id: string }) {
  const { db, clock } = context;
  const academyClass = found(await classOnOffer(db, id, clock.now()));
  const line = await lineOf(db, academyClass, clock.now());
  return {
    academyClass,
    items: line.map(place => ({
      ...place,
      ...shownTo(context, place),
      outcome: outcomeOf(place, id),
    })),
  };
}

export const listLines = async (
  { db }: CallerContext,
  { id }: { id: string },
) => ({
  items: await classesWithSeats(db)
    .select(lineLength.as('waiting'))
    .where('branchId', '=', id)
    .where('active', 'is', true)
    .where(
      sql<boolean>`(${seatsLeft} <= 0 or exists (select from waitlist where class_id = classes.id))`,
    )
    .orderBy(sql`waiting desc, (weekday + 6) % 7, start_time`)
    .execute(),
});

export async function listCandidates(
  context: CallerContext,
  { id, q }: Parsed<typeof waitlistApi.candidates>,
) {
  const { db, clock } = context;
  const now = clock.now();
  const wanted = found(await classOnOffer(db, id, now));
  const familyIds = (await shortlist(db, q))?.familyIds;
  const { rows: known } = await sql<{
    id: string;
    childName: string;
    name: string;
    phone: string;
  }>`
    select ch.id, ch.name as child_name, contact.name, contact.phone
    from (
      select e.child_id from ${enrollmentsAt(wanted.branchId, familyIds)}
      union select ch.id from families f join children ch on ch.family_id = f.id
      where f.branch_id = ${wanted.branchId} and ${childAmong('ch.id', familyIds)}
      except select child_id from waitlist where class_id = ${id} and outcome is null) known
    cross join lateral (select * from children where id = known.child_id and deleted_at is null offset 0) ch
    cross join lateral (select * from family_contacts where id = ch.family_id and phone is not null offset 0) contact
    order by ch.name`.execute(db);
  const matches = known
    .filter(each => matchesFamily(q, { ...each, childNames: [each.childName] }))
    .slice(0, MOST_CANDIDATES);
  const children = await applicants(db, wanted.branchId)
    .where(sql<boolean>`ch.id = any(${idsOf(matches)})`)
    .orderBy('ch.name')
    .execute();
  return {
    items: children.map(child =>
      shownTo(context, {
        ...child,
        ...verdictOn(child, wanted, seoulMonth(now), now),
      }),
    ),
  };
}

export async function listOwnPlaces(context: CallerContext) {
  const { db, scope, clock } = context;
  const now = clock.now();
  const places = await db
    .selectFrom('children as ch')
    .innerJoin('waitlist as w', 'w.childId', 'ch.id')
    .innerJoin('classes as c', 'c.id', 'w.classId')
    .innerJoin('branches as b', 'b.id', 'c.branchId')
    .select([
      'w.childId',
      'w.classId',
      'w.fromMonth',
      positionInLine.as('position'),
    ])
    .select([
      'c.title as classTitle',
      'c.weekday',
      'c.startTime',
      'b.name as branchName',
    ])
    .where(ofFamilies(scope.familyIds))
    .where('w.outcome', 'is', null)
    .orderBy(sql`ch.birth_date, ch.name, c.title`)
    .execute();
  const items = [];
  for (const place of places) {
    const wanted = found(await classOnOffer(db, place.classId, now));
    const child = found(
      await applicants(db, wanted.branchId)
        .where('ch.id', '=', place.childId)
        .executeTakeFirst(),
    );
    items.push({
      ...place,
      ...shownTo(context, {
        ...child,
        ...verdictOn(child, wanted, place.fromMonth, now),
      }),
    });
  }
  return { items };
}
