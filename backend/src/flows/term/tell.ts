import {
  type EnrollmentEntry,
  found,
  type NoticeContent,
  whoMay,
} from '@hoopbell/domain';
import type { Caller, CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { notify, payersOf, staffOf } from '../../notices/notify';

type ChangeNews = NoticeContent<
  | 'class_changed'
  | 'move_undone'
  | 'ending_undone'
  | 'left_without_class'
  | 'leave_granted'
  | 'leave_shortened'
  | 'leave_ending'
>;

type Seat = Pick<
  EnrollmentEntry,
  'childId' | 'childName' | 'classTitle' | 'familyId'
>;

export const aboutPupil = ({ childId, childName, classTitle }: Seat) => ({
  childId,
  childName,
  classTitle,
});

/** Every guardian hears of a change to the child's days, and only those who pay hear of its money. */
export function tellGuardians(
  context: Context & { caller?: Caller },
  trx: Db,
  familyId: string,
  news: ChangeNews,
) {
  const payers = { ...payersOf(familyId), except: context.caller?.id };
  const standings = whoMay('family.read').filter(
    each => !payers.standings.includes(each),
  );
  const withoutMoney = {
    ...news,
    data: { ...news.data, tuition: undefined },
  } as ChangeNews;
  return notify(context, trx, [
    { ...news, to: payers },
    { ...withoutMoney, to: { familyId, standings } },
  ]);
}

/** Tells the branch's managers of something that a family has done by itself. */
export async function tellDesk(
  context: CallerContext,
  trx: Db,
  news: NoticeContent<'family_leaving' | 'family_staying' | 'change_asked'>,
) {
  const { asStaff, branchId } = context.scope;
  if (!asStaff)
    await notify(context, trx, [
      { ...news, to: staffOf(found(branchId), 'families.manage') },
    ]);
}

export const tellDeskOfLeaving = (
  context: CallerContext,
  trx: Db,
  seat: Seat,
  endMonth: string | null,
  reason?: string | null,
) =>
  tellDesk(context, trx, {
    kind: 'family_leaving',
    data: { ...aboutPupil(seat), familyId: seat.familyId, endMonth, reason },
  });

export const tellDeskOfStaying = (
  context: CallerContext,
  trx: Db,
  seat: Seat,
  instead: 'end' | 'move' | 'leave',
  date: string,
) =>
  tellDesk(context, trx, {
    kind: 'family_staying',
    data: { ...aboutPupil(seat), familyId: seat.familyId, instead, date },
  });
