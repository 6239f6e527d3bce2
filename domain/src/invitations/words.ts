import type { GuardianKind } from '../access';
import { formats } from '../core/formats';
import type { Language } from '../core/language';
import { DUTY_NAMES } from '../staff/words';
import type { InvitationOffer, MadeInvitation } from './schemas';

export const ACCESS_NAMES: Record<GuardianKind, Record<Language, string>> = {
  full: { en: 'Full access', ko: '전체 권한' },
  view: { en: 'View only', ko: '보기 전용' },
};

/** The duty or the access that an invitation gives. */
export const offerName = (
  { access, duty }: InvitationOffer,
  language: Language,
) => (duty ? DUTY_NAMES[duty] : ACCESS_NAMES[access ?? 'view'])[language];

/** The text to send. It names no child, since it may reach a wrong number. */
export function invitationMessage(
  { duty, branchName, url, code, expiresAt }: MadeInvitation,
  language: Language,
) {
  const f = formats[language];
  const branch = f.branch(branchName);
  const until = f.moment(expiresAt);
  const lines = {
    en: [
      duty
        ? `You are invited to the staff of ${branch} (${DUTY_NAMES[duty].en}).`
        : `You are invited as a guardian, to follow classes and attendance at ${branch}.`,
      url,
      `Invitation code: ${code} (until ${until})`,
    ],
    ko: [
      duty
        ? `${branch} 직원(${DUTY_NAMES[duty].ko})으로 초대합니다.`
        : `${branch} 보호자로 초대합니다. 아이의 수업과 출석을 확인해 보세요.`,
      url,
      `초대 코드: ${code} (${until}까지)`,
    ],
  };
  return `[HoopBell] ${lines[language].join('\n')}`;
}
