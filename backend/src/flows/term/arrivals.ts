import type { EnrollmentEntry, Impact } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { refundLostLessons } from '../../services/tuition/fallenMoves';
import { lockedEnrollment } from '../enrollment/release';
import { aboutPupil, tellGuardians } from './tell';

/** Says what has become of the children who were to move into these ended seats. A family that is left with no class is refunded and told. */
export async function followArrivals(
  context: CallerContext,
  trx: Db,
  seats: EnrollmentEntry[],
) {
  const lines: Pick<Impact, 'movesCalledOff' | 'leftWithoutClass'> = {
    movesCalledOff: [],
    leftWithoutClass: [],
  };
  for (const { movedFrom, childId, childName, ...seat } of seats) {
    if (!movedFrom?.planned) continue;
    const old = await lockedEnrollment(trx, movedFrom.enrollmentId);
    if (old.movedTo?.planned) continue;
    const { lastDay: date, classTitle: title } = old;
    if (date === null || date === seat.lastDay) {
      lines.movesCalledOff.push({ childId, childName });
      continue;
    }
    lines.leftWithoutClass.push({ childId, childName, title, date });
    const refundDue = await refundLostLessons(context, trx, old.id);
    await tellGuardians(context, trx, old.familyId, {
      kind: 'left_without_class',
      data: {
        ...aboutPupil(old),
        otherTitle: seat.classTitle,
        date,
        tuition: {
          enrollmentId: old.id,
          refundDue,
          autopayStopped: seat.autopay && !old.autopay,
        },
      },
    });
  }
  return lines;
}
