import { strings } from '.';

export const barsText = strings('bars', {
  title: ['Visitors and bars', '방문자·이용 제한'],
  menuHint: [
    'Who reads the room without a class, and who is barred',
    '수강 없이 소식방을 보는 계정과 이용 제한 계정',
  ],
  visitors: ['Visitors', '방문자'],
  visitorsHint: [
    'They have chosen your branch or hold an unpaid seat, and have no active enrollment here.',
    '우리 지점을 선택했거나 결제 대기 중이며, 수강 중인 수업은 없는 계정입니다.',
  ],
  noVisitors: ['No visitors', '방문자가 없습니다'],
  noVisitorsHint: [
    'Anyone who chooses your branch is listed here until their first enrollment is paid.',
    '우리 지점을 선택한 계정은 첫 수강료를 납부할 때까지 여기에 표시됩니다.',
  ],
  signedUp: ['Signed up {{date}}', '{{date}} 가입'],
  messages: [
    { one: '1 message', other: '{{count}} messages' },
    '메시지 {{count}}개',
  ],

  barred: ['Barred', '이용 제한'],
  barredOn: ['Barred {{date}}', '{{date}} 제한'],
  noBarred: ['Nobody is barred', '이용이 제한된 계정이 없습니다'],
  noBarredHint: [
    "You can bar a visitor here, or anyone from one of their messages or their family's page.",
    '방문자 목록이나 메시지, 회원 정보에서 이용을 제한할 수 있습니다.',
  ],
  deletedAccount: ['A deleted account', '탈퇴한 계정'],
  deletedOn: [
    'Deleted {{date}}. Applies again if its number signs up.',
    '{{date}} 탈퇴. 같은 번호로 가입하면 다시 적용됩니다.',
  ],

  bar: ['Bar', '이용 제한'],
  barTitle: ['Bar {{name}} from the branch', '{{name}} 님 지점 이용 제한'],
  barWarning: [
    '{{name}} can no longer enroll here or enter the room, even after signing up again with the same number.',
    '{{name}} 님은 우리 지점의 수강 신청과 소식방을 이용할 수 없게 됩니다. 탈퇴 후 같은 번호로 가입해도 제한은 유지됩니다.',
  ],
  barLeaves: [
    'Their enrollments, unpaid seats and invoices stay as they are. You can lift the bar under Visitors and bars.',
    '수강 중인 수업과 결제 대기 자리, 청구서는 그대로 남습니다. 방문자·이용 제한에서 해제할 수 있습니다.',
  ],
  barDone: ['{{name}} is barred', '{{name}} 님의 이용을 제한했습니다'],
  lift: ['Lift bar', '제한 해제'],
  liftTitle: ['Lift the bar: {{name}}', '이용 제한 해제: {{name}}'],
  liftWarning: [
    'They can enroll here and enter the room again.',
    '우리 지점의 수강 신청과 소식방을 다시 이용할 수 있게 됩니다.',
  ],
  liftDone: ['The bar is lifted', '이용 제한을 해제했습니다'],
});
