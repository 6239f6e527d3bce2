import { strings } from '.';

export const ledgerText = strings('ledger', {
  paymentStatus: ['Payment status', '수납 현황'],
  exportCsv: ['Export as CSV', 'CSV로 내보내기'],
  ofBilled: ['of {{billed}} billed', '전체 청구액 {{billed}}'],
  takings: ['{{collected}} of {{billed}}', '{{billed}} 중 {{collected}}'],
  refundedPart: ['{{amount}} refunded', '환불 {{amount}}'],
  unpaidPart: ['{{amount}} unpaid', '미납 {{amount}}'],
  openIn: ['{{month}}: {{count}} to settle', '{{month}} 미처리 {{count}}건'],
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
    'Record {{amount}} for {{names}} only once the money has arrived. It is kept under your name.',
    '{{names}} 수강료 {{amount}}을 실제로 받은 뒤에 처리해 주세요. 처리자 이름이 함께 기록됩니다.',
  ],
  recorded: ['Payment recorded', '수납 처리했습니다'],
  recordSurplus: ['Record an extra transfer', '초과 입금 기록'],
  surplusMessage: [
    'Nothing is owed on this invoice, so {{amount}} is recorded as a refund owed to the family.',
    '납부할 금액이 없는 청구서여서 {{amount}}이 환불 예정 금액으로 기록됩니다.',
  ],
  confirm: ['Confirm', '입금 확인'],
  reject: ['Reject', '반려'],
  rejectTitle: ['Has no transfer arrived?', '입금 내역이 없나요?'],
  rejectMessage: [
    'The family is told. The seat deadline and any card retries apply again.',
    '보호자에게 알림이 가고, 납부 기한과 카드 재결제가 다시 적용됩니다.',
  ],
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
    'This only records the refund. Return the money itself outside the app: by transfer, in cash or through the card company.',
    '환불 내역만 기록됩니다. 실제 금액은 계좌 이체, 현금, 카드사 취소 등 앱 밖에서 돌려주세요.',
  ],
  refundDone: ['Refund recorded', '환불 내역을 기록했습니다'],
});
