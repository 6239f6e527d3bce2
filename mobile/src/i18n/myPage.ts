import { strings } from '.';

export const myPageText = strings('myPage', {
  records: ['Classes and tuition', '수강과 결제'],
  Enrollments: ['Enrollment history', '수강 내역'],
  Payments: ['Payments', '결제 내역'],
  Subscriptions: ['Auto-pay', '자동 결제'],
  Makeups: ['Makeups', '보강 내역'],
  Rides: ['Shuttle', '차량 이용'],
  unpaidSeat: ['{{title}} (unpaid)', '{{title}} (결제 대기)'],
  academy: ['Academy', '아카데미'],
  branch: ['My branch', '내 지점'],
  callBranch: ['Call the branch', '지점에 전화'],
  account: ['Account', '계정'],
  editAccount: ['Edit my details', '내 정보 수정'],
  contactChange: [
    'A new number or e-mail needs your password, and has to be confirmed again under Security.',
    '휴대폰 번호나 이메일을 바꾸려면 비밀번호가 필요하며, 바꾼 뒤 보안 메뉴에서 다시 인증해야 합니다.',
  ],
  accountSaved: ['Your details are saved', '내 정보를 저장했습니다'],
  editChild: ["Child's details", '자녀 정보'],
  childSaved: ['{{name}} is saved', '{{name}} 정보를 저장했습니다'],
  misfitTitle: ['This no longer fits a class', '수업 조건과 맞지 않습니다'],
  misfitEffect: [
    '{{name}} stays enrolled, and the branch is told. They may suggest another class.',
    '{{name}} 학생의 수강은 유지되며 지점에 변경 사실이 전달됩니다. 지점에서 반 변경을 안내할 수 있습니다.',
  ],
  saveAnyway: ['Save anyway', '그대로 저장'],
  deleteChild: ['Delete {{name}}', '{{name}} 삭제'],
  deleteChildEffect: [
    'Unpaid seats and makeup requests are cancelled, and attendance is no longer shown. Receipts stay. This cannot be undone.',
    '결제 대기 중인 수강과 보강 신청이 취소되고 출석 기록을 볼 수 없게 됩니다. 영수증은 남으며, 되돌릴 수 없습니다.',
  ],
  unpaidSeatsGo: [
    'Unpaid seats given up: {{classes}}',
    '취소되는 결제 대기 수강: {{classes}}',
  ],
  delete: ['Delete', '삭제'],
  seeEnrollments: ['See enrollments', '수강 내역 보기'],
  childDeleted: ['{{name}} is deleted', '{{name}} 정보를 삭제했습니다'],
  deleteAccount: ['Delete account', '회원 탈퇴'],
  lastAdmin: [
    'You are the only administrator of {{branch}}. Nobody can take attendance, confirm transfers or approve makeups there until the academy appoints another.',
    '{{branch}}의 유일한 관리자입니다. 탈퇴하면 새 관리자가 지정될 때까지 출석 체크, 입금 확인, 보강 승인을 할 사람이 없습니다.',
  ],
  owed: ['{{amount}} stays owed', '미납 수강료 {{amount}}이 남습니다'],
  owedAfterAccount: [
    "The branch is told. It keeps the invoice, your child's name and your number until this is paid or written off.",
    '지점에 미납 사실이 전달됩니다. 납부하거나 지점이 면제할 때까지 청구서, 자녀 이름, 휴대폰 번호가 보관됩니다.',
  ],
  owedAfterChild: [
    'The branch is told, and you can still pay under Payments.',
    '지점에 미납 사실이 전달되며, 결제 내역에서 납부할 수 있습니다.',
  ],
  refundDue: ['{{amount}} is due back to you', '환불받을 금액 {{amount}}'],
  refundDueAfterAccount: [
    "To reach you about it, the branch keeps your child's name and your number until the refund is made, and then erases them.",
    '환불 안내를 위해 자녀 이름과 휴대폰 번호를 환불을 마칠 때까지만 보관한 뒤 파기합니다.',
  ],
  refundDueAfterChild: [
    'Your branch arranges the refund with you.',
    '환불은 지점에서 안내해 드립니다.',
  ],
  unconfirmed: [
    'Your transfer of {{amount}} is not confirmed yet',
    '입금 확인 대기 중인 금액 {{amount}}',
  ],
  unconfirmedAfterAccount: [
    "The branch keeps your child's name and your number until it has checked the transfer and returned what is not owed.",
    '지점에서 입금 확인과 환불을 마칠 때까지 자녀 이름과 휴대폰 번호가 보관됩니다.',
  ],
  unconfirmedAfterChild: [
    'The branch still checks the transfer, and returns what is not owed.',
    '지점에서 입금을 확인한 뒤 초과 납부된 금액은 환불해 드립니다.',
  ],
  subscriptionsStop: [
    'Auto-pay is cancelled first',
    '자동 결제를 먼저 해지합니다',
  ],
  subscriptionsStopHint: [
    'If it cannot be cancelled, your account stays.',
    '해지에 실패하면 탈퇴되지 않습니다.',
  ],
  seatsGo: ['Seats are given up', '수강이 모두 취소됩니다'],
  seatsGoHint: [
    'Shuttle places and makeups go too.',
    '차량 이용과 보강도 취소됩니다.',
  ],
  detailsGo: ['Personal details are erased', '개인정보를 파기합니다'],
  detailsGoHint: [
    "Yours and your children's, with your messages.",
    '보호자와 자녀의 정보, 작성한 메시지가 삭제됩니다.',
  ],
  booksStay: ['Payment records stay', '결제 기록은 보관됩니다'],
  booksStayHint: [
    'Once nothing is owed either way they carry no names. Save any receipts you need now.',
    '미납이나 환불할 금액이 없으면 이름 없이 보관되니 필요한 영수증은 미리 저장하세요.',
  ],
  noWayBack: [
    'This cannot be undone. You can register again with the same number, but nothing comes back.',
    '탈퇴는 되돌릴 수 없습니다. 같은 번호로 다시 가입해도 이전 기록은 복구되지 않습니다.',
  ],
  deleteForGood: ['Delete for good', '탈퇴하기'],
  accountDeleted: ['Your account is deleted', '탈퇴가 완료되었습니다'],
});
