import { sentences } from '../core/formats';
import { noticeKind } from '../core/notice';
import { refundTakenBack } from '../term/notices';

interface Seat {
  childId: string;
  childName: string;
  classTitle: string;
}

export const deskNotices = {
  enrolled_by_branch: noticeKind<
    Seat & { enrollmentId: string; refundWithdrawn?: number }
  >({
    en: ({ childName, classTitle, refundWithdrawn }, f) => [
      `${childName} is enrolled in ${classTitle}`,
      sentences(
        'The branch entered this for you. If it is a mistake, please call them.',
        refundTakenBack.en(refundWithdrawn, f),
      ),
    ],
    ko: ({ childName, classTitle, refundWithdrawn }, f) => [
      `${childName} 학생이 ${classTitle} 수업에 등록되었습니다`,
      sentences(
        '지점에서 대신 등록했습니다. 잘못된 내용이면 지점으로 연락해 주세요.',
        refundTakenBack.ko(refundWithdrawn, f),
      ),
    ],
    link: ({ enrollmentId }) => ({ to: 'enrollments', enrollmentId }),
  }),
  desk_seat_offered: noticeKind<Seat & { familyId: string; until: string }>({
    en: ({ childName, classTitle, until }, f) => [
      `${childName} has a seat from the waitlist`,
      `${classTitle} is held until ${f.moment(until)}. The family has not joined, so please call them.`,
    ],
    ko: ({ childName, classTitle, until }, f) => [
      `대기 중이던 ${childName} 학생에게 자리가 났습니다`,
      `${classTitle} 자리는 ${f.moment(until)}까지 유지됩니다. 앱에 가입하지 않은 가족이니 직접 연락해 주세요.`,
    ],
    link: ({ familyId }) => ({ to: 'family', parentId: familyId }),
  }),
  desk_seat_expiring: noticeKind<Seat & { familyId: string; until: string }>({
    en: ({ childName, classTitle, until }, f) => [
      `${childName}'s unpaid seat is about to go`,
      `${classTitle} is held until ${f.moment(until)}. The family has not joined, so please call them.`,
    ],
    ko: ({ childName, classTitle, until }, f) => [
      `${childName} 학생의 미결제 자리가 곧 취소됩니다`,
      `${classTitle} 자리는 ${f.moment(until)}까지 유지됩니다. 앱에 가입하지 않은 가족이니 직접 연락해 주세요.`,
    ],
    link: ({ familyId }) => ({ to: 'family', parentId: familyId }),
  }),
  paid_without_seat: noticeKind<Seat & { familyId: string; month: string }>({
    en: ({ childName, classTitle, month }, f) => [
      `${childName} has paid, but has no seat`,
      `The unpaid seat in ${classTitle} was gone before the payment was recorded. If the child is staying, enroll them again; ${f.month(month)} is not billed twice.`,
    ],
    ko: ({ childName, classTitle, month }, f) => [
      `${childName} 학생이 납부했지만 수강 자리가 없습니다`,
      `납부가 기록되기 전에 ${classTitle} 미결제 자리가 취소되었습니다. 계속 다니면 다시 등록해 주세요. ${f.month(month)} 수강료는 다시 청구되지 않습니다.`,
    ],
    link: ({ familyId }) => ({ to: 'family', parentId: familyId }),
  }),
};
