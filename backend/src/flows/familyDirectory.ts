import {
  type EnrollmentRecord,
  type familiesApi,
  type FamilyRecord,
  found,
  type Parsed,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../audit/audit';
import type { CallerContext } from '../context';
import { isBarred } from '../services/bars/check';
import { childrenOf, inCurrentGrade } from '../services/families/children';
import { guardiansIn } from '../services/families/guardians';
import { listedAt } from '../services/families/listings';
import { openInvitations } from '../services/invitations/records';
import { invoicesOwedBy } from '../services/tuition/invoices';
import { endingUndoable } from './enrollment/beforeEnding';
import { enrollmentEntries } from './enrollment/history';

const ENROLLMENTS_LISTED = 100;
const RECENT_MARKS = 5;

const seated = sql`e.status in ('pending', 'active')`;

/** How often the child of `e` had each mark in its class, and the latest marks. */
const marks = sql<
  Pick<EnrollmentRecord, 'present' | 'absent' | 'excused' | 'recent'>
>`(
  select count(*) filter (where status = 'present') as present, count(*) filter (where status = 'absent') as absent,
    count(*) filter (where status = 'excused') as excused,
    coalesce(json_agg(json_build_object('date', date, 'status', status) order by date) filter (where age <= ${RECENT_MARKS}), '[]') as recent
  from (
    select s.date, a.status, row_number() over (order by s.date desc) as age
    from attendance a join sessions s on s.id = a.session_id
    where a.child_id = e.child_id and a.status is not null and s.class_id = e.class_id and s.status <> 'cancelled'
      and s.date between e.first_day and coalesce(e.last_day, 'infinity')) mark)`;

export async function readFamily(
  context: CallerContext,
  { id, parentId: familyId }: Parsed<typeof familiesApi.family>,
): Promise<FamilyRecord> {
  const { db, clock } = context;
  const {
    mergedInto,
    consentAt,
    firstGuardianId: parentId,
  } = found(
    await db
      .selectFrom('families')
      .selectAll()
      .where('id', '=', familyId)
      .executeTakeFirst(),
  );
  if (mergedInto) return readFamily(context, { id, parentId: mergedInto });
  const enrollments = await enrollmentEntries(db)
    .crossJoinLateral(marks.as('marks'))
    .selectAll('marks')
    .select(endingUndoable(clock.now()).as('endingUndoable'))
    .where('ch.familyId', '=', familyId)
    .where('c.branchId', '=', id)
    .orderBy(seated, 'desc')
    .orderBy('e.createdAt', 'desc')
    .limit(ENROLLMENTS_LISTED)
    .execute();
  const children = (
    await childrenOf(db, [familyId])
      .select(['enteredBy', listedAt(sql.ref('ch.id'), id).as('listed')])
      .orderBy('birthDate')
      .orderBy('name')
      .execute()
  )
    .map(child => ({
      ...inCurrentGrade(child, clock.now()),
      correctable: child.enteredBy === id,
      enrollments: enrollments.filter(entry => entry.childId === child.id),
    }))
    .filter(child => child.listed || child.enrollments.length > 0);
  // A family that was never entered or enrolled here is none of this branch's business.
  found(enrollments[0] ?? children[0]);
  await audit(context, db, { action: 'family.opened', branchId: id, familyId });

  const [parent, invoices, barred, guardians, invitations] = await Promise.all([
    db
      .selectFrom('familyContacts')
      .select(['name', 'phone', 'debtPhone'])
      .where('id', '=', familyId)
      .executeTakeFirstOrThrow(),
    invoicesOwedBy(db, [familyId]),
    parentId !== null && isBarred(db, parentId, id),
    guardiansIn(db, familyId),
    openInvitations({ db, clock }, { familyId }),
  ]);
  const owedHere = invoices.filter(invoice =>
    enrollments.some(entry => entry.id === invoice.enrollmentId),
  );
  return {
    id: familyId,
    name: parent.name,
    // A deleted account is known only to a branch that it owes.
    phone: found(
      parent.phone ?? (owedHere.length > 0 ? parent.debtPhone : null),
    ),
    deleted: parent.phone === null,
    parentId,
    barred,
    guardians,
    invitations,
    consentAt,
    children,
    owed: owedHere,
  };
}
