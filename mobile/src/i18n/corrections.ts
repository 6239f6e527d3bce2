import { strings } from '.';

export const correctionsText = strings('corrections', {
  undoPayment: ['Undo payment', '수납 기록 취소'],
  undoPaymentTitle: ['Recorded by mistake?', '잘못 입력한 수납인가요?'],
  undoPaymentMessage: [
    '{{amount}} for {{names}} will count as never received. The family is told, and both records stay.',
    '{{names}} 수강료 {{amount}}을 받지 않은 것으로 정정합니다. 보호자에게 알림이 가고, 정정 내역이 남습니다.',
  ],
  owed: ['The invoice is owed again.', '청구서가 다시 미납으로 바뀝니다.'],
  seat_pending: [
    'The invoice is owed again, and the seat is released unless it is paid within seven days.',
    '청구서가 다시 미납으로 바뀌고, 7일 안에 납부하지 않으면 수강 신청이 취소됩니다.',
  ],
  paid_by_other: [
    'The other payment then pays the invoice, and is no longer owed back.',
    '초과 입금된 금액으로 수납 처리되고, 환불 예정에서 빠집니다.',
  ],
  void: [
    'The child has no class that month, so the invoice is cancelled and no refund is owed.',
    '수업이 없는 달이어서 청구가 취소되고, 환불 예정에서도 빠집니다.',
  ],
  refund_dropped: [
    'No refund is owed for it any more.',
    '환불 예정 금액에서 빠집니다.',
  ],
  credit_dropped: [
    'No invoice is owed again.',
    '다시 미납으로 바뀌는 청구서는 없습니다.',
  ],
  reportReopens: [
    'The reported transfer waits for your answer again.',
    '입금 확인 요청이 다시 확인 대기로 돌아갑니다.',
  ],
  autopayCharges: [
    'Auto-pay is on, so the card is charged for it within minutes.',
    '자동 결제 중이어서 곧 카드로 결제됩니다.',
  ],

  undoRefund: ['Undo refund', '환불 기록 취소'],
  undoRefundTitle: ['Recorded by mistake?', '잘못 입력한 환불인가요?'],
  undoRefundMessage: [
    '{{amount}} for {{names}} will count as never returned. The family is told, and both records stay.',
    '{{names}} 수강료 {{amount}}을 환불하지 않은 것으로 정정합니다. 보호자에게 알림이 가고, 정정 내역이 남습니다.',
  ],
  undone: ['The record is corrected', '기록을 정정했습니다'],
  mistake: [
    'Recorded by mistake, and undone: {{signature}}',
    '잘못 입력되어 취소된 기록입니다. {{signature}}',
  ],

  writeOff: ['Write off', '결손 처리'],
  writeOffTitle: ['Give up this debt?', '미납액을 결손 처리할까요?'],
  writeOffMessage: [
    '{{amount}} for {{names}} will no longer be owed. You can undo this.',
    '{{names}} 수강료 {{amount}}을 더 이상 청구하지 않습니다. 나중에 되돌릴 수 있습니다.',
  ],
  writtenOff: ['The debt is written off', '결손 처리했습니다'],
  undoWriteOff: ['Undo write-off', '결손 처리 취소'],
  undoWriteOffTitle: ['Collect it after all?', '다시 청구할까요?'],
  undoWriteOffMessage: [
    '{{amount}} for {{names}} will be owed again.',
    '{{names}} 수강료 {{amount}}이 다시 미납으로 바뀝니다.',
  ],
  staffOnly: [
    'The family is told, but only staff see the reason.',
    '보호자에게 알림이 가며, 사유는 직원만 볼 수 있습니다.',
  ],
  reasonErased: [
    'Only staff see this. It is erased with the name.',
    '직원만 볼 수 있고, 이름과 함께 삭제됩니다.',
  ],
});
