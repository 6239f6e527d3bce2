import { strings } from '.';

export const myPageText = strings('myPage', {
  records: ['Classes and tuition', '수강과 결제'],
  Enrollments: ['Enrollment history', '수강 내역'],
  Payments: ['Payments', '결제 내역'],
  Subscriptions: ['Auto-pay', '자동 결제'],
  Makeups: ['Makeups', '보강 내역'],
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
  deleteChild: ['Delete {{name}}', '{{name}} 삭제'],
  deleteChildEffect: [
    'Unpaid seats and makeup requests are cancelled, and attendance is no longer shown. Receipts stay. This cannot be undone.',
    '결제 대기 중인 수강과 보강 신청이 취소되고 출석 기록을 볼 수 없게 됩니다. 영수증은 남으며, 되돌릴 수 없습니다.',
  ],
  delete: ['Delete', '삭제'],
  seeEnrollments: ['See enrollments', '수강 내역 보기'],
  childDeleted: ['{{name}} is deleted', '{{name}} 정보를 삭제했습니다'],
  deleteAccount: ['Delete account', '회원 탈퇴'],
  plansStop: ['Auto-pay is cancelled first', '자동 결제를 먼저 해지합니다'],
  plansStopHint: [
    'If a plan cannot be cancelled, your account stays.',
    '해지에 실패하면 탈퇴되지 않습니다.',
  ],
  seatsGo: ['Seats are given up', '수강이 모두 취소됩니다'],
  seatsGoHint: [
    'So are shuttle places and makeups. Settle refunds and unpaid tuition with your branch first.',
    '차량 탑승과 보강도 취소됩니다. 환불과 미납 수강료는 먼저 지점과 정산해 주세요.',
  ],
  detailsGo: ['Personal details are erased', '개인정보를 파기합니다'],
  detailsGoHint: [
    "Yours and your children's, with your messages.",
    '보호자와 자녀의 정보, 작성한 메시지가 삭제됩니다.',
  ],
  booksStay: ['Payment records stay', '결제 기록은 보관됩니다'],
  booksStayHint: [
    'They carry no names. Save any receipts you need now.',
    '이름 없이 보관되니 필요한 영수증은 미리 저장하세요.',
  ],
  noWayBack: [
    'This cannot be undone. You can register again with the same number, but nothing comes back.',
    '탈퇴는 되돌릴 수 없습니다. 같은 번호로 다시 가입해도 이전 기록은 복구되지 않습니다.',
  ],
  deleteForGood: ['Delete for good', '탈퇴하기'],
  accountDeleted: ['Your account is deleted', '탈퇴가 완료되었습니다'],
});
