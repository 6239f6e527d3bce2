import { noticeKind } from '../core/notice';

interface Seat {
  childName: string;
  classTitle: string;
}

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
    link: ({ invoiceId }) => ({ to: 'invoice', invoiceId }),
  }),
  seat_released: noticeKind<Seat>({
    en: ({ childName, classTitle }) => [
      'An unpaid seat was released',
      `${childName}'s enrollment in ${classTitle} was not paid in 7 days. You can enroll again while seats are left.`,
    ],
    ko: ({ childName, classTitle }) => [
      '수강 신청이 취소되었습니다',
      `${childName} 학생의 ${classTitle} 수강료가 7일 안에 결제되지 않았습니다. 자리가 남아 있으면 다시 신청할 수 있습니다.`,
    ],
    link: () => ({ to: 'enrollments' }),
  }),
  ended_by_branch: noticeKind<Seat & { endMonth: string | null }>({
    en: ({ childName, classTitle, endMonth }, f) => [
      'Your branch is ending an enrollment',
      `${childName}'s enrollment in ${classTitle} ${endMonth ? `ends after ${f.monthYear(endMonth)}` : 'has ended'}. Call the branch if you did not expect this.`,
    ],
    ko: ({ childName, classTitle, endMonth }, f) => [
      '수강 종료 안내',
      `${childName} 학생의 ${classTitle} 수강이 ${endMonth ? `${f.monthYear(endMonth)} 말에 종료됩니다` : '종료되었습니다'}. 궁금한 점은 지점에 문의해 주세요.`,
    ],
    link: () => ({ to: 'enrollments' }),
  }),
};
