import type { GuardianKind } from '../access';
import { noticeKind } from '../core/notice';
import { ACCESS_NAMES } from '../invitations/words';

interface AboutGuardian {
  guardianId: string;
  /** Erased with the account. */
  name?: string;
}
interface AboutChild {
  childId: string;
  childName: string;
}

const toGuardians = () => ({ to: 'guardians' }) as const;
const koreanSubject = (name?: string) =>
  name ? `${name} 님이` : '보호자 한 분이';

export const guardiansNotices = {
  guardian_joined: noticeKind<AboutGuardian & { access: GuardianKind }>({
    en: ({ name = 'A guardian', access }) => [
      `${name} has joined your family`,
      `${ACCESS_NAMES[access].en}. If you did not expect this, remove them under Guardians.`,
    ],
    ko: ({ name, access }) => [
      `${koreanSubject(name)} 가족에 등록되었습니다`,
      `${ACCESS_NAMES[access].ko} 보호자입니다. 모르는 분이라면 보호자 메뉴에서 해제해 주세요.`,
    ],
    link: toGuardians,
  }),
  guardian_left: noticeKind<AboutGuardian & AboutChild>({
    en: ({ name = 'One of you', childName }) => [
      `Check who may collect ${childName}`,
      `${name} is no longer a guardian in HoopBell.`,
    ],
    ko: ({ name, childName }) => [
      `${childName} 학생을 데려갈 수 있는 분을 확인해 주세요`,
      `${koreanSubject(name)} 가족에서 해제되었습니다.`,
    ],
    link: ({ childId }) => ({ to: 'careNote', childId }),
  }),
  guardian_removed: noticeKind<object>({
    en: () => [
      'You are no longer a guardian of a family',
      'Its children are no longer shown to you. If you did not expect this, ask the family or its branch.',
    ],
    ko: () => [
      '가족의 보호자에서 해제되었습니다',
      '해당 가족의 자녀 정보는 더 이상 표시되지 않습니다. 궁금한 점은 가족이나 지점에 문의해 주세요.',
    ],
    link: toGuardians,
  }),
  access_changed: noticeKind<{ access: GuardianKind }>({
    en: ({ access }) => [
      'Your access to a family has changed',
      `It is now: ${ACCESS_NAMES[access].en}.`,
    ],
    ko: ({ access }) => [
      '보호자 권한이 변경되었습니다',
      `이제 ${ACCESS_NAMES[access].ko} 보호자입니다.`,
    ],
    link: toGuardians,
  }),
  autopay_stopped: noticeKind<AboutChild & { classTitle: string }>({
    en: ({ childName, classTitle }) => [
      'Auto-pay has stopped',
      `${childName} · ${classTitle}. The enrollment goes on: pay each invoice, or start auto-pay on your own card.`,
    ],
    ko: ({ childName, classTitle }) => [
      '자동 결제가 해지되었습니다',
      `${childName} · ${classTitle}. 수강은 계속되니 매월 직접 납부하거나 본인 카드로 자동 결제를 신청해 주세요.`,
    ],
    link: () => ({ to: 'subscriptions' }),
  }),
};
