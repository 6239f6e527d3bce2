import { strings } from '.';

export const booksText = strings('books', {
  amountReceived: ['Amount received', '받은 금액'],
  paidOn: ['Paid on', '납부일'],
  paysInFull: ['This pays it in full.', '완납 처리됩니다.'],
  leavesOwed: [
    '{{amount}} will be left to pay.',
    '{{amount}}이 미납으로 남습니다.',
  ],
  becomesCredit: [
    "{{amount}} becomes the family's credit, and pays its next invoice.",
    '{{amount}}은 예치금으로 적립되어 다음 수강료에서 차감됩니다.',
  ],
  becomesRefund: [
    'The invoice is cancelled, so {{amount}} becomes a refund owed.',
    '취소된 청구서여서 {{amount}}은 환불 예정 금액이 됩니다.',
  ],

  adjust: ['Adjust the amount', '금액 조정'],
  adjustMessage: [
    '{{names}} is {{amount}} now. The family is told.',
    '{{names}} 청구 금액은 현재 {{amount}}입니다. 보호자에게 알림이 갑니다.',
  ],
  direction: ['Discount or extra', '할인 또는 추가'],
  lower: ['Discount', '할인'],
  raise: ['Extra', '추가'],
  whatChanges: ['What changes', '조정 항목'],
  lowerFee: ['Discount', '수강료 할인'],
  raiseFee: ['Higher fee', '수강료 증액'],
  addExtra: ['Extra', '별도 비용'],
  lowerExtra: ['Lower the extra', '별도 비용 감액'],
  about_adjustment: [
    "Changes this month's tuition, and so any refund of it.",
    '이달 수강료가 바뀌며, 환불도 바뀐 금액으로 계산합니다.',
  ],
  about_extra: [
    'Such as a uniform. Leaving in mid-month does not refund it.',
    '유니폼비 등으로, 중도 퇴원 환불에서 제외됩니다.',
  ],
  lineHint: [
    'The family sees this on the invoice.',
    '보호자의 청구서에 표시됩니다.',
  ],
  becomes: [
    'The invoice becomes {{amount}}.',
    '청구 금액이 {{amount}}으로 바뀝니다.',
  ],
  creditPays: [
    "The family's credit pays {{amount}} of it.",
    '이 중 {{amount}}은 예치금에서 차감됩니다.',
  ],
  notOnAutopay: [
    'Auto-pay is agreed up to {{amount}}, so it will not pay this invoice.',
    '자동 결제 동의 금액 {{amount}}을 넘어 이 청구서는 자동 결제되지 않습니다.',
  ],
  adjusted: ['The invoice is adjusted', '청구 금액을 조정했습니다'],
  undo_adjustment: ['Undo adjustment', '금액 조정 취소'],
  undo_conversion: ['Make it a refund again', '예치금 전환 취소'],
  undoTitle: ['Undo this?', '기록을 취소할까요?'],
  undoMessage_adjustment: [
    'The adjustment of {{amount}} comes off {{names}}. The family is told, and both records stay.',
    '{{names}} 청구서의 {{amount}} 조정을 취소합니다. 보호자에게 알림이 가고, 정정 내역이 남습니다.',
  ],
  undoMessage_conversion: [
    '{{amount}} for {{names}} stops being credit, and is owed back again. The family is told.',
    '{{names}} 예치금 {{amount}}을 다시 환불 예정 금액으로 돌립니다. 보호자에게 알림이 갑니다.',
  ],
  owedAgain: ['Owed again', '다시 미납되는 금액'],
  creditFalls: [
    "The family's credit falls by {{amount}}.",
    '예치금이 {{amount}} 줄어듭니다.',
  ],
  creditRises: [
    "The family's credit rises by {{amount}}.",
    '예치금이 {{amount}} 늘어납니다.',
  ],

  returned: ['Record as returned', '환불 완료 처리'],
  usualRefundReason: ['Tuition refund', '수강료 환불'],
  returnMessage: [
    'Record {{amount}} for {{names}} only once it has gone back. The app moves no money.',
    '{{names}} 환불 금액 {{amount}}을 실제로 돌려준 뒤에 처리해 주세요. 앱에서는 송금되지 않습니다.',
  ],
  convert: ['Keep as credit', '예치금으로 전환'],
  convertMessage: [
    '{{amount}} for {{names}} is no longer refunded. It pays what the family owes now or next, and the family is told.',
    '{{names}} 환불 금액 {{amount}}을 돌려주지 않고 미납액이나 다음 수강료에서 차감합니다. 보호자에게 알림이 갑니다.',
  ],
  converted: ['The refund is now credit', '예치금으로 전환했습니다'],
  changeRefund: ['Change the sum', '환불 금액 변경'],
  oweRefund: ['Owe a refund', '환불 예정 등록'],
  changeRefundMessage: [
    'The branch holds {{amount}} for {{names}}. Enter how much of it goes back; 0 ends the refund.',
    '{{names}} 수납액은 {{amount}}입니다. 이 중 돌려줄 금액을 입력해 주세요. 0원이면 환불 예정에서 빠집니다.',
  ],
  branchKeeps: [
    'The branch keeps {{amount}}.',
    '{{amount}}은 환불하지 않습니다.',
  ],
  refundChanged: [
    'The refund owed is changed',
    '환불 예정 금액을 변경했습니다',
  ],

  familyBooks: ['Payments and credit', '가족 수납·예치금'],
  owes: ['Owes', '미납액'],
  nothingOwed: ['Nothing is owed', '미납액이 없습니다'],
  paysNext: ['It pays the next invoice', '다음 수강료에서 차감됩니다'],
  familyPaymentMessage: [
    'One sum from {{name}} pays the oldest invoice first. Record it only once the money has arrived.',
    '{{name}} 님에게 받은 금액을 오래된 청구서부터 수납합니다. 실제로 받은 뒤에 처리해 주세요.',
  ],
  refundCredit: ['Refund credit', '예치금 환불'],
  refundCreditMessage: [
    '{{name}} has {{amount}} of credit. Record a refund only once it has gone back.',
    '{{name}} 님의 예치금은 {{amount}}입니다. 실제로 돌려준 뒤에 처리해 주세요.',
  ],
  creditLeft: [
    '{{amount}} of credit will be left.',
    '예치금 {{amount}}이 남습니다.',
  ],
  earlierInvoices: ['Recent invoices', '최근 청구서'],
  credits: ["Families' credit", '예치금 현황'],
  noSeatLeft: ['No seat left to use it on', '수강 중인 수업 없음'],
  noCredits: ['No family has credit', '예치금이 있는 가족이 없습니다'],
  noCreditsHint: [
    'What a family pays too much waits here for its next invoice.',
    '초과 납부한 금액은 다음 청구 때까지 이곳에 표시됩니다.',
  ],
});
