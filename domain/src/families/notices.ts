import { noticeKind } from '../core/notice';
import type { Misfit } from './schemas';

const EDITED: Record<Misfit['reason'], { en: string; ko: string }> = {
  graduated: { en: 'grade', ko: '학년' },
  wrong_grade: { en: 'grade', ko: '학년' },
  wrong_gender: { en: 'gender', ko: '성별' },
  wrong_district: { en: 'school district', ko: '학군' },
};

interface AboutChild {
  childId: string;
  childName: string;
  classTitle: string;
}

interface Debt extends AboutChild {
  deleted: 'account' | 'child';
  amount: number;
  /** The oldest unpaid invoice, and its month. */
  invoiceId: string;
  month: string;
}

export const familiesNotices = {
  child_outside_rule: noticeKind<
    AboutChild & { familyId: string; reason: Misfit['reason'] }
  >({
    en: ({ childName, classTitle, reason }) => [
      `${childName} no longer fits ${classTitle}`,
      `The parent changed the child's ${EDITED[reason].en}. The enrollment stays unless you end it.`,
    ],
    ko: ({ childName, classTitle, reason }) => [
      `${childName} 학생이 ${classTitle} 조건과 맞지 않습니다`,
      `보호자가 ${EDITED[reason].ko}을 변경했습니다. 종료 처리하지 않으면 수강은 유지됩니다.`,
    ],
    link: ({ familyId }) => ({ to: 'family', parentId: familyId }),
  }),
  left_owing: noticeKind<Debt>({
    en: ({ deleted, childName, classTitle, amount }, f) => [
      `${childName} left owing ${f.won(amount)}`,
      deleted === 'account'
        ? `The family deleted its account. You keep the child's name and the number until the tuition for ${classTitle} is paid or written off.`
        : `The parent removed the child from their account. The tuition for ${classTitle} stays owed.`,
    ],
    ko: ({ deleted, childName, classTitle, amount }, f) => [
      `${childName} 학생 퇴원, 미납 ${f.won(amount)}`,
      deleted === 'account'
        ? `보호자가 탈퇴했습니다. ${classTitle} 수강료가 정산될 때까지 학생 이름과 연락처가 보관됩니다.`
        : `보호자가 자녀 정보를 삭제했습니다. ${classTitle} 수강료는 미납으로 남습니다.`,
    ],
    link: ({ invoiceId, month }) => ({ to: 'paymentStatus', invoiceId, month }),
  }),
  contact_changed: noticeKind<{ at: string }>({
    en: ({ at }, f) => [
      'Your number or e-mail was changed',
      `Changed on ${f.moment(at)}. If this was not you, change your password and call your branch.`,
    ],
    ko: ({ at }, f) => [
      '연락처가 변경되었습니다',
      `${f.moment(at)}에 휴대폰 번호 또는 이메일이 변경되었습니다. 본인이 아니라면 비밀번호를 바꾸고 지점에 연락해 주세요.`,
    ],
    link: () => ({ to: 'security' }),
  }),
};
