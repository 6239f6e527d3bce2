import { noticeKind } from '../core/notice';

export const familyNotices = {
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
