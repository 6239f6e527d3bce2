import type { Formats } from '../core/formats';
import { noticeKind } from '../core/notice';

interface Seat {
  childName: string;
  classTitle: string;
}

/** Notices stored by 1.0.0 have none of these fields. */
interface Ending extends Seat {
  enrollmentId?: string;
  owed?: number;
  refund?: number;
  /** Another guardian did it, and not the branch. */
  byGuardian?: boolean;
}

interface BilledMonth extends Seat {
  invoiceId: string;
  month: string;
  amount: number;
}

const stillOwed = {
  en: (owed: number | undefined, f: Formats) =>
    owed ? ` ${f.won(owed)} of tuition is still owed.` : '',
  ko: (owed: number | undefined, f: Formats) =>
    owed ? ` 미납 수강료 ${f.won(owed)}은 납부해 주세요.` : '',
};

const refunded = {
  en: (refund: number | undefined, f: Formats) =>
    refund ? ` The branch will refund ${f.won(refund)}.` : '',
  ko: (refund: number | undefined, f: Formats) =>
    refund ? ` ${f.won(refund)}은 지점에서 환불해 드립니다.` : '',
};

const doer = (byGuardian?: boolean) =>
  byGuardian ? 'Another guardian' : 'Your branch';
const ifUnexpected = {
  en: (byGuardian?: boolean) =>
    byGuardian ? '' : ' Call the branch if you did not expect this.',
  ko: (byGuardian?: boolean) =>
    byGuardian
      ? ' 다른 보호자가 변경했습니다.'
      : ' 궁금한 점은 지점에 문의해 주세요.',
};

const toEnrollment = ({ enrollmentId }: Ending) =>
  ({ to: 'enrollments', enrollmentId }) as const;
const toInvoice = ({ invoiceId }: { invoiceId: string }) =>
  ({ to: 'invoice', invoiceId }) as const;

export const enrollmentNotices = {
  seat_expiring: noticeKind<Seat & { invoiceId: string; until: string }>({
    en: ({ childName, classTitle, until }, f) => [
      'Pay to keep the seat',
      `${childName}'s seat in ${classTitle} is held until ${f.moment(until)}.`,
    ],
    ko: ({ childName, classTitle, until }, f) => [
      '결제 기한이 곧 끝납니다',
      `${childName} 학생의 ${classTitle} 자리는 ${f.moment(until)}까지 유지됩니다.`,
    ],
    link: toInvoice,
  }),
  seat_released: noticeKind<Ending>({
    en: ({ childName, classTitle, owed }, f) => [
      'An unpaid seat was released',
      `${childName}'s enrollment in ${classTitle} was not paid in time.${stillOwed.en(owed, f)} You can enroll again while seats are left.`,
    ],
    ko: ({ childName, classTitle, owed }, f) => [
      '수강 신청이 취소되었습니다',
      `${childName} 학생의 ${classTitle} 수강료가 기한 안에 결제되지 않았습니다.${stillOwed.ko(owed, f)} 자리가 남아 있으면 다시 신청할 수 있습니다.`,
    ],
    link: toEnrollment,
  }),
  ended_by_branch: noticeKind<Ending & { endMonth: string | null }>({
    en: ({ childName, classTitle, endMonth, owed, refund, byGuardian }, f) => [
      `${doer(byGuardian)} is ending an enrollment`,
      `${childName}'s enrollment in ${classTitle} ${endMonth ? `ends after ${f.monthYear(endMonth)}` : 'has ended'}.${stillOwed.en(owed, f)}${refunded.en(refund, f)}${ifUnexpected.en(byGuardian)}`,
    ],
    ko: ({ childName, classTitle, endMonth, owed, refund, byGuardian }, f) => [
      '수강 종료 안내',
      `${childName} 학생의 ${classTitle} 수강이 ${endMonth ? `${f.monthYear(endMonth)} 말에 종료됩니다` : '종료되었습니다'}.${stillOwed.ko(owed, f)}${refunded.ko(refund, f)}${ifUnexpected.ko(byGuardian)}`,
    ],
    link: toEnrollment,
  }),
  extended_by_branch: noticeKind<
    Ending & { endMonth: string | null; autopay: boolean }
  >({
    en: ({ childName, classTitle, endMonth, autopay, byGuardian }, f) => [
      `${doer(byGuardian)} has extended an enrollment`,
      `${childName}'s enrollment in ${classTitle} goes on${endMonth ? ` through ${f.monthYear(endMonth)}` : ''}, and so ${autopay ? 'does auto-pay' : 'do its invoices'}.${ifUnexpected.en(byGuardian)}`,
    ],
    ko: ({ childName, classTitle, endMonth, autopay, byGuardian }, f) => [
      '수강 연장 안내',
      `${childName} 학생의 ${classTitle} 수강이 ${endMonth ? `${f.monthYear(endMonth)}까지 ` : ''}연장되어 매월 수강료가 ${autopay ? '자동 결제' : '청구'}됩니다.${ifUnexpected.ko(byGuardian)}`,
    ],
    link: toEnrollment,
  }),
  attended_month_owed: noticeKind<BilledMonth>({
    en: ({ childName, classTitle, month, amount }, f) => [
      `Tuition for ${f.month(month)} is owed`,
      `${childName} came to ${classTitle} before the enrollment was cancelled, so ${f.won(amount)} is owed.`,
    ],
    ko: ({ childName, classTitle, month, amount }, f) => [
      `${f.month(month)} 수강료 안내`,
      `${childName} 학생이 수강 취소 전 ${classTitle} 수업에 출석하여 수강료 ${f.won(amount)}이 청구되었습니다.`,
    ],
    link: toInvoice,
  }),
  invoice_withdrawn: noticeKind<BilledMonth>({
    en: ({ childName, classTitle, month, amount }, f) => [
      `Tuition for ${f.month(month)} is no longer owed`,
      `The coach corrected ${childName}'s attendance at ${classTitle}, so the invoice for ${f.won(amount)} is withdrawn.`,
    ],
    ko: ({ childName, classTitle, month, amount }, f) => [
      `${f.month(month)} 수강료 청구 취소`,
      `${childName} 학생의 ${classTitle} 출결이 정정되어 ${f.won(amount)} 청구를 취소했습니다.`,
    ],
    link: toInvoice,
  }),
};
