import { strings } from '.';

export const invitationsText = strings('invitations', {
  invitation: ['Invitation', '초대'],
  ready: ['Send the invitation', '초대 보내기'],
  worksOnce: [
    'For this number only, once, until {{time}}',
    '이 번호로 {{time}}까지 한 번만 사용할 수 있습니다',
  ],
  qr: ['QR code of the invitation', '초대 QR 코드'],
  code: ['Invitation code', '초대 코드'],
  howTo: [
    'They open the link, point a camera at this, or type the code into the app. It is shown only now.',
    '받는 분이 링크를 열거나, QR 코드를 카메라로 찍거나, 앱에 코드를 입력하면 됩니다. 코드는 지금만 표시됩니다.',
  ],
  share: ['Share', '공유하기'],
  text: ['Text', '문자'],
  textTo: ['Text it to {{phone}}', '{{phone}} 번호로 문자 보내기'],
  cannotText: [
    'This device cannot send texts. Use Share.',
    '이 기기에서는 문자를 보낼 수 없습니다. 공유하기를 이용해 주세요.',
  ],

  waiting: ['Invited', '초대 중'],
  until: ['{{offer}} · until {{date}}', '{{offer}} · {{date}}까지'],
  notYet: [
    'Not accepted yet. Sending it again makes a new code, and revoking makes none; either way the old one stops working.',
    '아직 수락하지 않은 초대입니다. 다시 보내거나 취소하면 이전 코드와 링크는 사용할 수 없습니다.',
  ],
  sendAgain: ['Send again', '다시 보내기'],
  revoke: ['Revoke', '초대 취소'],
  revoked: ['The invitation is revoked', '초대를 취소했습니다'],

  haveCode: ['I have an invitation code', '초대 코드 입력'],
  codeHint: [
    'Ten letters and digits. You can paste the whole message.',
    '영문과 숫자 10자리입니다. 받은 메시지를 그대로 붙여 넣어도 됩니다.',
  ],
  wasInvited: ['Were you invited?', '초대를 받으셨나요?'],
  wasInvitedHint: [
    'A family or a branch sends a code with its link.',
    '가족이나 지점에서 보낸 초대 코드를 입력해 주세요.',
  ],
  joinedBefore: ['Already accepted it?', '이미 초대를 수락하셨나요?'],
  joinedBeforeHint: [
    'Then you need no new invitation.',
    '수락하셨다면 새 초대는 필요하지 않습니다.',
  ],
  next: ['Continue', '다음'],

  from: ['From {{name}}', '{{name}} 님의 초대'],
  asGuardian: ['Join as a guardian', '보호자로 함께해요'],
  asStaff: ['Join the staff', '직원으로 함께해요'],
  follow: ['Follow the children', '아이의 하루 확인'],
  followHint: [
    'The schedule, attendance, rides and check-in.',
    '수업 일정, 출석, 차량 운행, QR 출석',
  ],
  manage: ['Enroll and pay', '수강 신청과 결제'],
  manageHint: [
    "You see the family's invoices and receipts.",
    '가족의 청구서와 영수증을 함께 봅니다.',
  ],
  ownSignIn: ['A sign-in of your own', '나만의 계정'],
  ownSignInHint: [
    'With your own password, language and notices.',
    '비밀번호, 언어, 알림을 따로 사용합니다.',
  ],
  dutyHint: [
    "Your branch's work appears on the first tab.",
    '첫 번째 탭에서 지점 업무를 볼 수 있습니다.',
  ],
  useNumber: [
    'Use the mobile number that was invited, by {{time}}.',
    '초대받은 휴대폰 번호로 {{time}}까지 수락해 주세요.',
  ],
  signedInAs: [
    'You are signed in as {{name}}, {{phone}}.',
    '지금 {{name}}({{phone}}) 계정으로 로그인되어 있습니다.',
  ],
  haveAccount: ['I already have an account', '이미 계정이 있어요'],
  accept: ['Accept', '초대 수락'],
  accepted: ['You have joined', '초대를 수락했습니다'],
  finish: ['Create account and join', '가입하고 초대 수락'],
});
