import { noticeKind } from '../core/notice';

interface AtDesk {
  branch: string;
  at: string;
}

export const recoveryNotices = {
  desk_code_given: noticeKind<AtDesk & { guardianId: string; name: string }>({
    en: ({ branch, at, name }, f) => [
      `${name} was given a code to reset the password`,
      `${f.branch(branch)} gave it on ${f.moment(at)}. If ${name} did not ask for it, call the branch now.`,
    ],
    ko: ({ branch, at, name }, f) => [
      `${name} 님의 비밀번호 재설정 인증번호가 발급되었습니다`,
      `${f.moment(at)}에 ${f.branch(branch)}에서 발급했습니다. ${name} 님이 요청한 적이 없다면 바로 지점에 연락해 주세요.`,
    ],
    link: () => ({ to: 'security' }),
  }),
  number_corrected: noticeKind<AtDesk & { phone: string }>({
    en: ({ branch, at, phone }, f) => [
      `You now sign in with ${phone}`,
      `${f.branch(branch)} corrected your number on ${f.moment(at)}. If it is not yours, call the branch now.`,
    ],
    ko: ({ branch, at, phone }, f) => [
      `이제 ${phone} 번호로 로그인합니다`,
      `${f.moment(at)}에 ${f.branch(branch)}에서 번호를 정정했습니다. 본인 번호가 아니라면 바로 지점에 연락해 주세요.`,
    ],
    link: () => ({ to: 'myPage' }),
  }),
  number_freed: noticeKind<object>({
    en: () => [
      'Enter your right mobile number',
      'The number that you signed up with belongs to someone else, and was taken off your account. Everything else stays. You need a number to sign in again.',
    ],
    ko: () => [
      '본인의 휴대폰 번호를 입력해 주세요',
      '가입할 때 입력한 번호가 다른 분의 번호로 확인되어 계정에서 해제되었습니다. 다른 정보는 그대로이며, 다시 로그인하려면 번호가 필요합니다.',
    ],
    link: () => ({ to: 'editAccount' }),
  }),
};
