import { type Formats, sentences } from '../core/formats';
import { noticeKind, type NoticeLink } from '../core/notice';
import type { MoveTerms } from './effects';
import type { Leave } from './records';

export interface OfPupil {
  childId: string;
  childName: string;
  classTitle: string;
}

/** A guardian who only views is told of no `tuition`, and opens the calendar at `date`. */
interface Change<Tuition = object> extends OfPupil {
  date: string;
  tuition?: Tuition & { enrollmentId: string };
}

const toChange = ({ childId, date, tuition }: Change): NoticeLink =>
  tuition
    ? { to: 'enrollments', enrollmentId: tuition.enrollmentId }
    : { to: 'attendance', childId, date };

const toEnrollment = ({ enrollmentId }: { enrollmentId: string }) =>
  ({ to: 'enrollments', enrollmentId }) as const;

/** February – April, or the one month. */
export const monthRange = (
  { firstMonth, lastMonth }: Omit<Leave, 'id'>,
  f: Formats,
) => [...new Set([firstMonth, lastMonth])].map(f.month).join(' – ');

/** For a child who comes back before the refund has gone out. */
export const refundTakenBack = {
  en: (won: number | undefined, f: Formats) =>
    won ? `The refund of ${f.won(won)} is withdrawn.` : undefined,
  ko: (won: number | undefined, f: Formats) =>
    won ? `안내해 드린 ${f.won(won)} 환불은 취소되었습니다.` : undefined,
};

export const termNotices = {
  seat_offered: noticeKind<
    OfPupil & {
      enrollmentId: string;
      month: string;
      amount: number;
      until: string;
    }
  >({
    en: ({ childName, classTitle, month, amount, until }, f) => [
      `A seat in ${classTitle} for ${childName}`,
      amount > 0
        ? `Pay ${f.won(amount)} for ${f.month(month)} by ${f.moment(until)} to keep it, or turn it down at no cost.`
        : `What you have paid before covers ${f.month(month)}. You can turn the seat down at no cost until ${f.moment(until)}.`,
    ],
    ko: ({ childName, classTitle, month, amount, until }, f) => [
      `${childName}: 대기하신 ${classTitle} 자리가 났습니다`,
      amount > 0
        ? `${f.moment(until)}까지 ${f.month(month)} 수강료 ${f.won(amount)}을 결제하면 확정됩니다. 원하지 않으면 비용 없이 포기할 수 있습니다.`
        : `${f.month(month)} 수강료는 이미 납부하신 금액으로 처리되었습니다. ${f.moment(until)}까지 비용 없이 포기할 수 있습니다.`,
    ],
    link: toEnrollment,
  }),
  put_in_line: noticeKind<OfPupil & { position: number }>({
    en: ({ childName, classTitle, position }) => [
      `${childName} is waiting for ${classTitle}`,
      `The branch has put ${childName} at number ${position} in line. You will hear when a seat is free.`,
    ],
    ko: ({ childName, classTitle, position }) => [
      `${childName}: ${classTitle} 대기 등록`,
      `지점에서 대기 ${position}번으로 등록했습니다. 자리가 나면 알려 드립니다.`,
    ],
    link: () => ({ to: 'enrollments' }),
  }),
  taken_out_of_line: noticeKind<OfPupil & { retired: boolean }>({
    en: ({ childName, classTitle, retired }) => [
      `${childName} no longer waits for ${classTitle}`,
      retired
        ? 'The class is ending, so its waitlist is closed.'
        : 'The branch has changed the waitlist. Call it if you did not expect this.',
    ],
    ko: ({ childName, classTitle, retired }) => [
      `${childName}: ${classTitle} 대기 취소`,
      retired
        ? '폐강으로 대기가 종료되었습니다.'
        : '지점에서 대기를 취소했습니다. 궁금한 점은 지점에 문의해 주세요.',
    ],
    link: () => ({ to: 'enrollments' }),
  }),
  class_changed: noticeKind<
    Change<Pick<MoveTerms, 'fee' | 'feeFrom' | 'autopay'>> & {
      weekday: number;
      startTime: string;
      rideEnds: boolean;
    }
  >({
    en: (
      { childName, classTitle, date, weekday, startTime, rideEnds, tuition },
      f,
    ) => [
      `${childName} moves to ${classTitle}`,
      sentences(
        `From ${f.date(date)}, on ${f.longWeekday(weekday)}s at ${startTime}.`,
        tuition &&
          `Tuition is ${f.won(tuition.fee)} from ${f.month(tuition.feeFrom)}.`,
        tuition?.autopay === 'carried' && 'Auto-pay goes on.',
        tuition?.autopay === 'needs_consent' &&
          'Auto-pay charges this only once you agree to it.',
        rideEnds &&
          'The usual shuttle ride ends, so ask for a new one if you need it.',
      ),
    ],
    ko: (
      { childName, classTitle, date, weekday, startTime, rideEnds, tuition },
      f,
    ) => [
      `${childName}: 반 변경 안내`,
      sentences(
        `${f.date(date)}부터 ${classTitle}(${f.longWeekday(weekday)} ${startTime}) 수업을 듣습니다.`,
        tuition &&
          `${f.month(tuition.feeFrom)}부터 수강료는 ${f.won(tuition.fee)}입니다.`,
        tuition?.autopay === 'carried' && '자동 결제는 그대로 이어집니다.',
        tuition?.autopay === 'needs_consent' &&
          '새 수강료는 동의하신 뒤에 자동 결제됩니다.',
        rideEnds && '기존 차량 탑승은 종료되니 필요하면 다시 신청해 주세요.',
      ),
    ],
    link: toChange,
  }),
  move_undone: noticeKind<Change & { otherTitle: string }>({
    en: ({ childName, classTitle, otherTitle }) => [
      `${childName} stays in ${classTitle}`,
      `The change to ${otherTitle} is called off.`,
    ],
    ko: ({ childName, classTitle, otherTitle }) => [
      `${childName}: 반 변경 취소`,
      `${otherTitle} 수업으로 옮기지 않고 ${classTitle} 수업을 계속 듣습니다.`,
    ],
    link: toChange,
  }),
  offer_withdrawn: noticeKind<OfPupil & { enrollmentId: string }>({
    en: ({ childName, classTitle }) => [
      `The seat in ${classTitle} was offered by mistake`,
      `We are sorry: it is not free after all, so please do not pay for it. ${childName} keeps the same place in line.`,
    ],
    ko: ({ childName, classTitle }) => [
      `${classTitle} 자리 안내가 취소되었습니다`,
      `빈자리를 잘못 안내해 드려 죄송합니다. 수강료는 결제하지 마세요. ${childName} 학생의 대기 순서는 그대로입니다.`,
    ],
    link: toEnrollment,
  }),
  ending_undone: noticeKind<
    Change<{ owed: number; refundWithdrawn: number; autopayStopped: boolean }>
  >({
    en: ({ childName, classTitle, tuition }, f) => [
      `${childName} stays in ${classTitle}`,
      sentences(
        'The branch has undone the end of this enrollment.',
        refundTakenBack.en(tuition?.refundWithdrawn, f),
        !!tuition?.owed && `${f.won(tuition.owed)} is unpaid.`,
        tuition?.autopayStopped &&
          'Auto-pay has stopped, so please set it up again.',
      ),
    ],
    ko: ({ childName, classTitle, tuition }, f) => [
      `${childName}: 수강 종료 취소`,
      sentences(
        `지점에서 수강 종료를 되돌려 ${classTitle} 수업을 계속 듣습니다.`,
        refundTakenBack.ko(tuition?.refundWithdrawn, f),
        !!tuition?.owed && `미납 수강료는 ${f.won(tuition.owed)}입니다.`,
        tuition?.autopayStopped &&
          '자동 결제는 해지되었으니 다시 신청해 주세요.',
      ),
    ],
    link: toChange,
  }),
  left_without_class: noticeKind<
    Change<{ refundDue: number; autopayStopped: boolean }> & {
      otherTitle: string;
    }
  >({
    en: ({ childName, classTitle, otherTitle, date, tuition }, f) => [
      `${childName} needs another class after ${f.date(date)}`,
      sentences(
        `${otherTitle} ends before the move to it, and the seat in ${classTitle} cannot be kept past that day.`,
        tuition &&
          (tuition.refundDue > 0
            ? `Unless another class takes its place, ${f.won(tuition.refundDue)} is refunded.`
            : 'Later lessons are not billed.'),
        tuition?.autopayStopped && 'Auto-pay has stopped.',
        tuition && 'Choose another with Change class, or call the branch.',
      ),
    ],
    ko: ({ childName, classTitle, otherTitle, date, tuition }, f) => [
      `${childName}: ${f.date(date)} 이후 들을 수업을 정해 주세요`,
      sentences(
        `옮기기로 한 ${otherTitle} 수업이 폐강되며, ${classTitle} 수업은 그날까지만 들을 수 있습니다.`,
        tuition &&
          (tuition.refundDue > 0
            ? `다른 수업으로 옮기지 않으면 ${f.won(tuition.refundDue)}을 환불해 드립니다.`
            : '그 이후의 수강료는 받지 않습니다.'),
        tuition?.autopayStopped && '자동 결제는 해지되었습니다.',
        tuition && '반 변경에서 다른 수업을 선택하거나 지점에 문의해 주세요.',
      ),
    ],
    link: toChange,
  }),
  leave_granted: noticeKind<Change<{ credited: number }> & Omit<Leave, 'id'>>({
    en: ({ childName, classTitle, date, tuition, ...leave }, f) => [
      `${childName} is on leave: ${monthRange(leave, f)}`,
      sentences(
        `The seat in ${classTitle} is held, and the leave ends on ${f.date(date)}.`,
        tuition && 'Nothing is billed for that time.',
        tuition &&
          tuition.credited > 0 &&
          `The ${f.won(tuition.credited)} that you paid counts towards other tuition.`,
      ),
    ],
    ko: ({ childName, classTitle, date, tuition, ...leave }, f) => [
      `${childName}: ${monthRange(leave, f)} 휴원`,
      sentences(
        `${f.date(date)}까지 휴원하며 ${classTitle} 자리는 유지됩니다.`,
        tuition && '휴원 기간에는 수강료가 청구되지 않습니다.',
        tuition &&
          tuition.credited > 0 &&
          `납부하신 ${f.won(tuition.credited)}은 예치금으로 적립되어 다른 수강료에서 차감됩니다.`,
      ),
    ],
    link: toChange,
  }),
  leave_shortened: noticeKind<Change<{ owed: number }>>({
    en: ({ childName, classTitle, date, tuition }, f) => [
      `${childName}'s leave has changed`,
      sentences(
        `${childName} is expected at ${classTitle} from ${f.date(date)}.`,
        tuition &&
          tuition.owed > 0 &&
          `${f.won(tuition.owed)} of tuition is now due.`,
      ),
    ],
    ko: ({ childName, classTitle, date, tuition }, f) => [
      `${childName}: 휴원 기간 변경`,
      sentences(
        `${f.date(date)}부터 ${classTitle} 수업에 참여합니다.`,
        tuition &&
          tuition.owed > 0 &&
          `수강료 ${f.won(tuition.owed)}이 청구되었습니다.`,
      ),
    ],
    link: toChange,
  }),
  leave_ending: noticeKind<Change<{ autopay: boolean }> & { leaveId: string }>({
    en: ({ childName, classTitle, date, tuition }, f) => [
      `${childName}'s leave is ending`,
      sentences(
        `${classTitle} resumes from ${f.date(date)}.`,
        tuition &&
          `So does ${tuition.autopay ? 'auto-pay' : 'tuition'}. If you need longer, ask before then.`,
      ),
    ],
    ko: ({ childName, classTitle, date, tuition }, f) => [
      `${childName}: 휴원 종료 안내`,
      sentences(
        `${f.date(date)}부터 ${classTitle} 수업이 다시 시작됩니다.`,
        tuition &&
          `수강료 ${tuition.autopay ? '자동 결제' : '청구'}도 재개됩니다. 연장이 필요하면 그 전에 신청해 주세요.`,
      ),
    ],
    link: toChange,
  }),
  change_declined: noticeKind<
    OfPupil & { enrollmentId: string; leave: boolean; reason?: string }
  >({
    en: ({ childName, classTitle, leave, reason }) => [
      `${childName}: ${leave ? 'leave' : 'change of class'} declined`,
      sentences(`${classTitle} goes on as before.`, reason),
    ],
    ko: ({ childName, classTitle, leave, reason }) => [
      `${childName}: ${leave ? '휴원' : '반 변경'} 신청 반려`,
      sentences(`${classTitle} 수강은 그대로 유지됩니다.`, reason),
    ],
    link: toEnrollment,
  }),
};
