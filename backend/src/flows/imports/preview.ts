import {
  faultText,
  fold,
  found,
  groupBy,
  type ImportPreview,
  type Language,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { plainHash } from '../../hashes';
import { type OpenImport, openImport } from '../../services/imports/records';
import { mapInSlices } from '../../slices';
import { asToldToDesk } from '../children/familyRecords';
import { type Judged, judgeImport } from './judge';

/** All of the outcome that the manager has seen, and none of the ids that a plan draws. */
export const digestOf = ({ rows, plan, classes }: Judged) =>
  plainHash(
    JSON.stringify([
      plan.families.length,
      classes.map(({ id, monthlyFee }) => id + monthlyFee).sort(),
      plan.seats.map(seat => seat.classId),
      plan.children.map(({ isNew, vouched }) => [isNew, vouched]),
      rows.map(({ typed }, at) => plan.verdicts[at]?.result === 'new' && typed),
    ]),
  );

function shortOfSeats({ plan, classes }: Judged) {
  const refused = groupBy(
    plan.verdicts
      .flatMap(verdict => verdict.faults)
      .filter(fault => fault.code === 'class_full'),
    fault => fault.values?.classId,
  );
  return classes
    .map(({ id, title }) => ({
      classId: id,
      title,
      lacking: refused.get(id)?.length ?? 0,
    }))
    .filter(each => each.lacking > 0);
}

function making({ plan: { families, children, seats }, classes }: Judged) {
  const fees = new Map(classes.map(each => [each.id, each.monthlyFee]));
  const added = children.filter(each => each.isNew);
  return {
    families: families.length,
    children: added.length,
    enrollments: seats.length,
    withoutClass: added.filter(({ child }) => child.seats.length === 0).length,
    monthlyFees: seats.reduce(
      (sum, seat) => sum + (fees.get(seat.classId) ?? 0),
      0,
    ),
  };
}

export async function previewOf(
  record: OpenImport,
  judged: Judged,
  language: Language,
): Promise<ImportPreview> {
  const { id, billFrom, draft, choices } = record;
  const unclear = groupBy(
    judged.rows.flatMap(row => row.unclearClasses),
    each => fold(each.name),
  );
  return {
    id,
    billFrom,
    gradeFromBirth: choices.gradeFromBirth,
    numberFromAbove: choices.numberFromAbove,
    rows: await mapInSlices(
      judged.rows,
      ({ key, table, line, typed, values, classIds, asNew, leftOut }, at) => {
        const { result, faults, account } = found(judged.plan.verdicts[at]);
        const { sheet, columns } = found(draft.origins[table]);
        const { name, birthDate, gender, grade, phone } = values;
        return {
          key,
          sheet,
          line,
          result,
          typed,
          asNew,
          leftOut,
          name,
          birthDate,
          gender,
          grade,
          phone,
          classIds,
          problems: faults.map(fault => ({
            ...fault,
            column: (fault.field && columns[fault.field]) ?? null,
            message: faultText(fault, language),
          })),
          account: account && {
            ...asToldToDesk(account),
            sameFamily: choices.sameFamily[phone ?? ''] ?? null,
          },
        };
      },
    ),
    classNames: [...unclear.values()].map(same => ({
      ...found(same[0]),
      rows: same.length,
    })),
    shortOfSeats: shortOfSeats(judged),
    making: making(judged),
    digest: digestOf(judged),
  };
}

export async function readPreview(
  context: CallerContext,
  { id }: { id: string },
) {
  const record = await openImport(context.db, id);
  return previewOf(
    record,
    await judgeImport(context, context.db, record),
    context.language,
  );
}
