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
  recovery_email_attached: noticeKind<{ at: string }>({
    en: ({ at }, f) => [
      'A recovery e-mail was added to your account',
      `The academy added it on ${f.moment(at)} so that you can set a new password. If you did not ask for this, call your branch now.`,
    ],
    ko: ({ at }, f) => [
      '계정에 복구용 이메일이 등록되었습니다',
      `비밀번호를 재설정하실 수 있도록 ${f.moment(at)}에 아카데미에서 등록했습니다. 요청하신 적이 없다면 바로 지점에 연락해 주세요.`,
    ],
    link: () => ({ to: 'security' }),
  }),
  admin_granted: noticeKind<{ branch: string }>({
    en: ({ branch }) => [
      `You are now an administrator of ${branch}`,
      'You can manage its classes, attendance and tuition in the app.',
    ],
    ko: ({ branch }) => [
      `${branch} 관리자로 등록되었습니다`,
      '앱에서 지점의 수업과 출석, 수강료를 관리하실 수 있습니다.',
    ],
    link: () => ({ to: 'security' }),
  }),
  admin_revoked: noticeKind<object>({
    en: () => [
      'You are no longer an administrator',
      'You can go on using your account as a parent.',
    ],
    ko: () => [
      '관리자 권한이 해제되었습니다',
      '학부모 계정으로는 계속 이용하실 수 있습니다.',
    ],
    link: () => ({ to: 'security' }),
  }),
};
