import {
  found,
  groupBy,
  type importsApi,
  type Parsed,
  type Plan,
  Problem,
  seoulMonth,
} from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { type NewNotice, notify, payersOf } from '../../notices/notify';
import { once } from '../../repeats/once';
import { startAfresh } from '../../services/attendance/lostDays';
import {
  firstRosterDay,
  refreshProgress,
} from '../../services/attendance/places';
import { addActiveEnrollments } from '../../services/enrollment/imported';
import {
  markCommitted,
  type OpenImport,
  openImport,
  outcomeOfImport,
} from '../../services/imports/records';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import { issueFor } from '../../services/tuition/issue';
import { enterPlanned } from '../children/enter';
import { claimSeats } from '../term/line';
import { assertBillable } from './draft';
import { leftoversOf } from './files';
import { type Judged, judgeImport } from './judge';
import { digestOf } from './preview';

/** A caller that gives no digest is held to the problems of its last preview. */
function assertAsPreviewed(
  record: OpenImport,
  judged: Judged,
  shown: string | undefined,
) {
  const seen = new Set(record.choices.seenProblems);
  if (
    shown
      ? shown !== digestOf(judged)
      : judged.problemKeys.some(key => !seen.has(key))
  )
    throw new Problem('import_changed');
}

/** Seats a plan's children from today, bills any month that is due, and gives the enrollments' ids. */
async function seatPlanned(
  context: CallerContext,
  trx: Db,
  plan: Plan,
  billFrom: string,
) {
  const now = context.clock.now();
  const byClass = groupBy(plan.seats, seat => seat.classId);
  const seats = [];
  for (const [classId, ofClass] of byClass) {
    await claimSeats(
      trx,
      classId,
      ofClass.map(seat => seat.childId),
      now,
    );
    const firstDay = await firstRosterDay(
      trx,
      { ...found(ofClass[0]), startMonth: seoulMonth(now) },
      now,
    );
    seats.push(
      ...ofClass.map(seat => ({ ...seat, id: randomUUID(), firstDay })),
    );
  }
  await addActiveEnrollments(trx, seats, billFrom, now);
  await startAfresh(trx, seats);
  await issueFor(trx, idsOf(seats), now);

  for (const [classId, ofClass] of byClass) {
    await releaseDisplacedMakeups(
      context,
      trx,
      classId,
      ofClass.map(seat => seat.childId),
    );
    await refreshProgress(trx, classId, now);
  }

  const children = new Map(plan.children.map(({ child }) => [child.id, child]));
  const withoutGuardian = new Set(idsOf(plan.families));
  await notify(
    context,
    trx,
    seats.flatMap<NewNotice>(({ id: enrollmentId, childId, classId }) => {
      const {
        familyId,
        name: childName,
        seats: classes,
      } = found(children.get(childId));
      if (withoutGuardian.has(familyId)) return [];
      const classTitle = found(classes.find(each => each.id === classId)).title;
      return {
        to: payersOf(familyId),
        kind: 'enrolled_by_branch',
        data: { enrollmentId, childId, childName, classTitle },
      };
    }),
  );
  return idsOf(seats);
}

export async function commitImport(
  context: CallerContext,
  { id, shown, consent, ...input }: Parsed<typeof importsApi.commit>,
) {
  const { db, clock, scope } = context;
  await once(context, async trx => {
    // The branch's lock makes imports, and families entered at the desk, take turns.
    await lock(trx, { branches: scope.branchId });
    const record = await openImport(trx, id);
    const { branchId, draft } = record;
    const billFrom = input.billFrom ?? record.billFrom;
    assertBillable(billFrom, clock.now());
    const judged = await judgeImport(context, trx, record, { locking: true });
    assertAsPreviewed(record, judged, shown);

    const { plan } = judged;
    await enterPlanned(context, trx, branchId, plan, { consent, importId: id });
    const made = {
      families: idsOf(plan.families),
      children: plan.children
        .filter(each => each.isNew)
        .map(({ child }) => child.id),
      enrollments: await seatPlanned(context, trx, plan, billFrom),
    };
    await markCommitted(
      trx,
      { id, billFrom },
      made,
      leftoversOf(draft, judged),
      clock.now(),
    );
    await audit(context, trx, {
      action: 'import.committed',
      branchId,
      after: { count: made.children.length, startMonth: billFrom },
    });
    return id;
  });
  const { families, children, enrollments } = found(
    (await outcomeOfImport(db, id)).made,
  );
  return {
    families: families.length,
    children: children.length,
    enrollments: enrollments.length,
  };
}
