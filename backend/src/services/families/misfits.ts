import {
  type Child,
  type Misfit,
  mismatch,
  Problem,
  SEATED,
  seoulMonth,
} from '@hoopbell/domain';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { notify, staffOf } from '../../notices/notify';

interface Edit {
  before: Child;
  after: Child;
}

/** The child's classes whose rule this edit breaks. One that was outgrown already does not count. */
async function misfitsOf(trx: Db, { before, after }: Edit, thisMonth: string) {
  const seats = await trx
    .selectFrom('enrollments as e')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .selectAll('c')
    .select(['e.id as enrollmentId', 'e.startMonth'])
    .where('e.childId', '=', before.id)
    .where('e.status', 'in', SEATED)
    .orderBy('c.title')
    .execute();
  return seats.flatMap<Misfit & { branchId: string }>(
    ({ enrollmentId, startMonth, ...rule }) => {
      const month = startMonth > thisMonth ? startMonth : thisMonth;
      const reason = mismatch(after, rule, month);
      return reason && reason !== mismatch(before, rule, month)
        ? {
            enrollmentId,
            branchId: rule.branchId,
            classTitle: rule.title,
            reason,
          }
        : [];
    },
  );
}

/**
 * Refuses an edit that breaks a class's rule until the parent has accepted that, and then
 * tells the branch. A caller that gives no `accepted` list has asked for no warning.
 */
export async function reviewClassRules(
  context: Context,
  trx: Db,
  edit: Edit,
  accepted: Pick<Misfit, 'enrollmentId' | 'reason'>[] | undefined,
) {
  const misfits = await misfitsOf(trx, edit, seoulMonth(context.clock.now()));
  const isUnseen = ({ enrollmentId, reason }: Misfit) =>
    accepted?.every(
      seen => seen.enrollmentId !== enrollmentId || seen.reason !== reason,
    );
  if (misfits.some(isUnseen))
    throw new Problem('outside_class_rule', {
      values: { classes: misfits.map(each => each.classTitle).join(', ') },
      details: misfits,
    });

  const { id: childId, name: childName, familyId } = edit.after;
  for (const { branchId, classTitle, reason } of misfits)
    await notify(context, trx, [
      {
        to: staffOf(branchId, 'families.manage'),
        kind: 'child_outside_rule',
        data: { familyId, childId, childName, classTitle, reason },
      },
    ]);
}
