import { strings } from '.';

export const securityText = strings('security', {
  security: ['Security', '보안'],
  securityHint: [
    'Password, recovery and devices',
    '비밀번호, 계정 복구, 로그인 기기',
  ],
  changePassword: ['Change password', '비밀번호 변경'],
  changePasswordHint: [
    'This signs out your other devices.',
    '다른 기기에서는 로그아웃됩니다.',
  ],
  currentPassword: ['Current password', '현재 비밀번호'],
  recovery: ['Where codes can reach you', '인증번호를 받을 연락처'],
  sms: ['Mobile number', '휴대폰 번호'],
  email: ['E-mail', '이메일'],
  confirmed: ['Confirmed', '인증 완료'],
  confirm: ['Confirm', '인증하기'],
  confirm_sms: ['Confirm your number', '휴대폰 번호 인증하기'],
  confirm_email: ['Confirm your e-mail', '이메일 인증하기'],
  confirmWhy: [
    'Then a code can get you back in if you forget your password.',
    '인증해 두면 비밀번호를 잊어도 인증번호로 로그인할 수 있습니다.',
  ],
  addEmail: ['Add an e-mail', '이메일 등록'],
  codeSentTo: [
    'We sent a code to {{address}}. It works for 10 minutes.',
    '{{address}}에 보낸 인증번호를 10분 안에 입력해 주세요.',
  ],
  nowConfirmed: [
    'Confirmed. Codes can now reach you there.',
    '인증이 완료되었습니다.',
  ],
  devices: ['Signed-in devices', '로그인한 기기'],
  unnamedDevice: ['Another device', '다른 기기'],
  thisDevice: ['This device', '현재 기기'],
  lastUsed: ['Last used {{time}}', '최근 사용 {{time}}'],
  signOut: ['Sign out', '로그아웃'],
  signOutDevice: ['Sign out {{name}}', '{{name}} 로그아웃'],
  signOutOthers: ['Sign out all other devices', '다른 기기 모두 로그아웃'],
  signOutWarning: [
    'Signing in there again will need your password or a code.',
    '해당 기기에서는 비밀번호나 인증번호로 다시 로그인해야 합니다.',
  ],
  signOutReach: [
    'Signing out: {{names}}. Any device that has only just signed in goes too.',
    '로그아웃할 기기: {{names}}. 방금 새로 로그인한 기기가 있다면 함께 로그아웃됩니다.',
  ],
  signedOutThere: ['Signed out there.', '해당 기기에서 로그아웃했습니다.'],
  signOutHere: [
    'What this phone has saved for offline reading will be removed.',
    '이 휴대폰에 저장된 오프라인 정보가 삭제됩니다.',
  ],
  signOutUnsent: [
    'What you wrote in News and have not sent will be lost.',
    '소식에서 아직 보내지 않은 메시지는 삭제됩니다.',
  ],
  // Each names the language that it is not written in.
  textsInOtherLanguage: [
    'Your texts and notifications come in Korean.',
    '문자와 알림은 영어로 발송되고 있습니다.',
  ],
  textsInThisLanguage: ['Get them in English', '한국어로 받기'],
  signOutDrafts: [
    'You have unsaved attendance. It is kept for your next sign-in, unless someone else signs in here first.',
    '저장하지 않은 출석이 있습니다. 다시 로그인하면 이어서 저장할 수 있지만, 다른 계정이 먼저 로그인하면 삭제됩니다.',
  ],
});
