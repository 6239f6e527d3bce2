import { strings } from '.';

export const lockedOutText = strings('lockedOut', {
  haveDeskCode: ['I have a code from the desk', '지점에서 인증번호를 받았어요'],
  linkedCodeHint: [
    'Enter your number or e-mail, and choose a password.',
    '휴대폰 번호 또는 이메일과 새 비밀번호를 입력해 주세요.',
  ],
  passwordSet: ['Your password is set', '비밀번호를 설정했습니다'],
  deskCodeHint: [
    'Enter your number and the code that your branch gave you. It works for an hour.',
    '휴대폰 번호와 지점에서 받은 인증번호를 입력해 주세요. 1시간 동안 유효합니다.',
  ],

  notMyAccount: [
    "It's my number, but not my account",
    '제 번호인데 가입한 적이 없어요',
  ],
  claimTitle: ['Get your number back', '내 번호 되찾기'],
  claimByCode: [
    'Someone may have typed {{phone}} by mistake. Show by a texted code that it is yours, and it is taken off their account. If that account may be your own, reset its password instead.',
    '다른 분이 {{phone}} 번호를 잘못 입력했을 수 있습니다. 문자 인증을 마치면 그 계정에서 번호가 해제됩니다. 본인 계정일 수도 있다면 비밀번호를 재설정해 주세요.',
  ],
  claimAtDesk: [
    'Someone may have typed {{phone}} by mistake. Your branch can check that it is yours, and free it.',
    '다른 분이 {{phone}} 번호를 잘못 입력했을 수 있습니다. 지점에서 본인 확인 후 해제해 드립니다.',
  ],
  claimSent: [
    'A code is on its way to {{phone}}, unless that account has confirmed the number. If none comes, call your branch.',
    '{{phone}} 번호로 인증번호를 보냈습니다. 이미 인증을 마친 번호에는 발송되지 않으니, 오지 않으면 지점에 문의해 주세요.',
  ],
  claim: ['Confirm', '확인'],

  enterNumber: ['Enter your mobile number', '휴대폰 번호를 입력해 주세요'],
  noWayBack: [
    'Your account has no mobile number. Enter it first, or you may not get back in.',
    '계정에 휴대폰 번호가 없습니다. 먼저 입력하지 않으면 다시 로그인하지 못할 수 있습니다.',
  ],
  enterNumberWhy: [
    'The one that you signed up with belongs to someone else. You need your own to enroll, and to sign in again.',
    '가입할 때 입력한 번호가 다른 분의 번호로 확인되었습니다. 수강 신청과 다음 로그인에 본인 번호가 필요합니다.',
  ],
});
