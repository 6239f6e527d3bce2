import { strings } from '.';

export const recoveryText = strings('recovery', {
  title: ['Sign-in help', '로그인 지원'],
  menuHint: [
    'Forgotten password, wrong or taken number',
    '비밀번호 분실, 잘못 등록된 번호',
  ],
  search: ['Name, child or mobile number', '이름, 자녀 이름 또는 휴대폰 번호'],
  start: ["Who can't sign in?", '누가 로그인을 못 하고 있나요?'],
  startHint: [
    "Find a guardian or a colleague. If sign-up says that someone's number is taken, type the whole number.",
    '보호자나 직원을 검색해 주세요. 이미 가입된 번호라고 나온다면 번호 전체를 입력해 주세요.',
  ],
  noMatch: [
    'Nobody at this branch matches',
    '이 지점에는 일치하는 분이 없습니다',
  ],
  noMatchHint: [
    'Check the spelling, or type the whole mobile number.',
    '이름을 확인하거나 휴대폰 번호 전체를 입력해 보세요.',
  ],
  confirmed: ['Number confirmed', '번호 인증됨'],
  unconfirmed: ['Number not confirmed', '번호 미인증'],
  noNumber: ['No number', '번호 없음'],
  checked: ['How you checked who they are', '본인 확인 방법'],
  checkedHint: [
    'Such as "Showed her ID at the desk". It goes into the audit log.',
    '예: 데스크에서 신분증 확인. 활동 기록에 남습니다.',
  ],

  giveCode: ['Give a reset code', '재설정 인증번호 발급'],
  codeFor: ['Reset code for {{name}}', '{{name}} 님의 재설정 인증번호'],
  giveMessage: [
    "Whoever has the code can take over {{name}}'s account for an hour. Using it signs out the account's other phones, and all the family's guardians are told now.",
    '인증번호가 있으면 1시간 동안 {{name}} 님의 비밀번호를 바꿀 수 있습니다. 사용하면 다른 기기는 로그아웃되며, 가족의 모든 보호자에게 지금 알림이 갑니다.',
  ],
  give: ['Give the code', '발급'],
  worksUntil: [
    'It works once, until {{time}}, and is not shown again.',
    '{{time}}까지 한 번만 쓸 수 있으며, 이 창을 닫으면 다시 볼 수 없습니다.',
  ],
  steps: [
    'Scan this, or in HoopBell tap "Sign in", "Forgot password?" and "I have a code from the desk". The number to enter is {{identifier}}.',
    'QR 코드를 스캔하거나 HoopBell에서 "로그인", "비밀번호 찾기", "지점에서 인증번호를 받았어요"를 차례로 눌러 주세요. 입력할 번호는 {{identifier}}입니다.',
  ],
  qr: ['QR code of the reset link', '재설정 링크 QR 코드'],

  correct: ['Correct the number', '번호 정정'],
  correctTitle: ["Correct {{name}}'s number", '{{name}} 님의 번호 정정'],
  correctMessage: [
    'They will sign in with the new number and the same password, and will be told. The old number becomes free.',
    '새 번호와 기존 비밀번호로 로그인하게 되며 본인에게 알림이 갑니다. 이전 번호는 다른 분이 쓸 수 있습니다.',
  ],
  rightNumber: ['Right mobile number', '올바른 휴대폰 번호'],
  corrected: ['Number corrected', '번호를 정정했습니다'],

  free: ['Free the number', '번호 연결 해제'],
  freeTitle: ['Free {{phone}}?', '{{phone}} 연결을 해제할까요?'],
  freeMessage: [
    'Do this only when the number belongs to someone other than the person who signed up with it. That account keeps its data and its signed-in phones, and is asked for its right number.',
    '가입한 사람이 아닌 다른 분의 번호일 때만 해제해 주세요. 기존 계정의 정보와 로그인한 기기는 그대로 유지되고, 올바른 번호를 입력하라는 안내가 갑니다.',
  ],
  freed: ['The number is free', '번호 연결을 해제했습니다'],
  number_unused: [
    'No account has this number. Its owner can sign up with it now.',
    '이 번호를 쓰는 계정이 없습니다. 바로 가입할 수 있습니다.',
  ],
  number_freeable: [
    'Someone signed up with this number and never confirmed it. Call it, to check that it rings in the hand of the person asking.',
    '누군가 이 번호로 가입했지만 인증하지 않았습니다. 전화를 걸어 요청하신 분의 번호가 맞는지 확인해 주세요.',
  ],
  number_confirmed: [
    'An account at another branch has confirmed this number. Its owner can use "Forgot password?", or ask that branch.',
    '다른 지점의 계정이 인증한 번호입니다. "비밀번호 찾기"를 이용하거나 해당 지점에 문의하도록 안내해 주세요.',
  ],
  number_elsewhere: [
    'An account with enrollments or a duty at another branch has this number. Only that branch can correct it.',
    '다른 지점에 수강 또는 근무 내역이 있는 계정의 번호입니다. 해당 지점에서만 정정할 수 있습니다.',
  ],
});
