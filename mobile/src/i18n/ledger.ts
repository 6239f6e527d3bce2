import { strings } from '.';

export const ledgerText = strings('ledger', {
  paymentStatus: ['Payment status', '수납 현황'],
  exportCsv: ['Export as CSV', 'CSV로 내보내기'],
  ofBilled: ['of {{billed}} billed', '전체 청구액 {{billed}}'],
  takings: ['{{collected}} of {{billed}}', '{{billed}} 중 {{collected}}'],
  refundedPart: ['{{amount}} refunded', '환불 {{amount}}'],
  unpaidPart: ['{{amount}} unpaid', '미납 {{amount}}'],
  openIn: ['{{month}}: {{count}} to settle', '{{month}} 미처리 {{count}}건'],
  search: ['Find a child, parent or number', '학생, 보호자, 전화번호 검색'],
  noMatch: ['No invoice matches', '검색 결과가 없습니다'],
  noMatchHint: [
    'This looks in {{month}}, and at what is open in any month.',
    '{{month}} 청구서와 모든 달의 미처리 내역에서 찾습니다.',
  ],
  needsYou: [
    'Waiting for the branch · {{count}}',
    '먼저 처리할 일 {{count}}건',
  ],
  openCount: ['{{count}} to settle', '미처리 {{count}}건'],
  showSettled: ['Show {{count}} classes', '수업 {{count}}개 보기'],
  remindAll: [
    { one: 'Remind all (1 family)', other: 'Remind all ({{count}} families)' },
    '미납 {{count}}가정에 모두 안내',
  ],
  remindedAll: [
    { one: '1 family reminded', other: '{{count}} families reminded' },
    '{{count}}가정에 납부 안내를 보냈습니다',
  ],
  toSettle: ['To settle', '미처리'],
  settled: ['Fully paid', '수납 완료'],
  everyone: ['Everyone', '전체'],
  more: ['Show {{count}} more', '{{count}}건 더 보기'],
  noInvoices: ['Nothing billed this month', '이 달에는 청구 내역이 없습니다'],
  noInvoicesHint: [
    'Invoices appear when a family enrolls, and on the 1st of each month.',
    '수강 신청 시, 그리고 매월 1일에 청구서가 만들어집니다.',
  ],
  nothingOpen: ['Nothing to settle', '미처리 내역이 없습니다'],
  nothingOpenHint: [
    'Receipts and refunds are under Everyone.',
    '영수증과 환불은 전체 탭에서 확인할 수 있습니다.',
  ],
  invoice: ['Invoice', '청구서'],
  formerMember: ['Former member', '탈퇴 회원'],
  saysSent: ['Transfer reported {{date}}', '{{date}} 입금 확인 요청'],
  cardChecking: ['Card payment being checked', '카드 결제 확인 중'],
  received: ['Money received', '수납 내역'],

  remind: ['Remind', '납부 안내'],
  reminded: ['Reminded', '안내 완료'],
  remindedDone: [
    'Reminder sent. One a day at most',
    '납부 안내를 보냈습니다. 하루 한 번 보낼 수 있습니다',
  ],
  record: ['Record', '수납'],
  recordPayment: ['Record payment', '수납 처리'],
  recordMessage: [
    'Record a payment for {{names}} only once the money has arrived. It is kept under your name.',
    '{{names}} 수강료를 실제로 받은 뒤에 처리해 주세요. 처리자 이름이 함께 기록됩니다.',
  ],
  recorded: ['Payment recorded', '수납 처리했습니다'],
  recordSurplus: ['Record an extra payment', '추가 입금 기록'],
  erasesDebtor: [
    "This account is deleted. Once nothing is owed either way, the child's name and the number are erased for good.",
    '탈퇴한 회원입니다. 미납과 환불이 모두 정리되면 수강생 이름과 연락처가 삭제되며 복구할 수 없습니다.',
  ],
  confirm: ['Confirm', '입금 확인'],
  reject: ['Reject', '반려'],
  rejectTitle: ['Has no transfer arrived?', '입금 내역이 없나요?'],
  rejectMessage: [
    'The family is told that {{amount}} for {{names}} was not found.',
    '{{names}} 수강료 {{amount}}의 입금 내역이 없다고 보호자에게 알립니다.',
  ],
  seatGrace: [
    'The seat is held for at least three more days.',
    '자리는 최소 3일 더 유지됩니다.',
  ],
  noMoreGrace: [
    "A report was rejected before, so the seat's deadline stays.",
    '이미 반려한 적이 있어 납부 기한은 늘어나지 않습니다.',
  ],
  cardGrace: [
    'Auto-pay waits three more days.',
    '자동 결제는 3일 뒤부터 다시 진행됩니다.',
  ],
  reportedAt: ['Reported', '요청 일시'],
  rejected: ['The family has been told', '보호자에게 알렸습니다'],

  recordRefund: ['Record a refund', '환불 처리'],
  refundAmount: ['Amount to refund', '환불 금액'],
  refundAtMost: ['Up to {{amount}}', '최대 {{amount}}'],
  reason: ['Reason', '사유'],
  reasonHint: [
    'The family sees this on the receipt.',
    '보호자의 영수증에 표시됩니다.',
  ],
  refundOutside: [
    'This only records the refund. Return the money itself outside the app, the way that it came.',
    '환불 내역만 기록됩니다. 실제 금액은 납부받은 방법대로 앱 밖에서 돌려주세요.',
  ],
  refundOrUndo: [
    'A refund does not make the invoice owed again. If the money never came, go back and undo the payment instead.',
    '환불해도 미납으로 돌아가지 않습니다. 잘못 입력한 수납이라면 이전 화면에서 수납 기록을 취소해 주세요.',
  ],
  creditFirst: [
    'The {{amount}} of credit that it left goes back before any tuition.',
    '이 수납으로 생긴 예치금 {{amount}}에서 먼저 환불됩니다.',
  ],
  refundDone: ['Refund recorded', '환불 내역을 기록했습니다'],
});
