import { noticeKind } from '../core/notice';

export const authNotices = {
  password_changed: noticeKind<{ at: string }>({
    en: ({ at }, f) => [
      'Your password was changed',
      `Changed on ${f.moment(at)}. Your other devices were signed out. If this was not you, reset it now and call your branch.`,
    ],
    ko: ({ at }, f) => [
      '비밀번호가 변경되었습니다',
      `${f.moment(at)}에 변경되어 다른 기기는 모두 로그아웃되었습니다. 본인이 아니라면 바로 재설정하고 지점에 연락해 주세요.`,
    ],
    link: () => ({ to: 'security' }),
  }),
};
