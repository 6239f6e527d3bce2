import type { ProblemTable } from '../core/problems';

export const tuitionProblems = {
  card_declined: [
    402,
    'The card was declined. {reason} Try another card.',
    '카드 승인이 거절되었습니다. {reason} 다른 카드로 시도해 주세요.',
  ],
  cards_unavailable: [
    409,
    'This academy does not take cards in the app.',
    '앱에서는 카드 결제를 지원하지 않습니다.',
  ],
  card_not_saved: [
    503,
    'The card company did not answer, and nothing was charged. Please try again.',
    '카드사 응답이 없어 결제되지 않았습니다. 다시 시도해 주세요.',
  ],
  autopay_not_cancelled: [
    409,
    'Auto-pay could not be cancelled, because the card company did not answer. Please try again.',
    '카드사 응답이 없어 자동 결제를 해지하지 못했습니다. 다시 시도해 주세요.',
  ],
  nothing_owed: [
    409,
    'There is nothing left to pay on this invoice.',
    '결제할 금액이 없는 청구서입니다.',
  ],
  payment_checking: [
    409,
    'We are still checking a card payment. It will not be charged twice.',
    '카드 결제 결과를 확인하고 있습니다. 중복으로 결제되지 않습니다.',
  ],
  transfer_claimed: [
    409,
    'The branch is still looking for the transfer that you reported.',
    '알려 주신 입금 내역을 지점에서 확인하고 있습니다.',
  ],
  claim_spent: [
    409,
    'A transfer was already reported for this invoice. Please call the branch.',
    '이미 입금 확인을 요청한 청구서입니다. 지점으로 문의해 주세요.',
  ],
  no_claim: [
    409,
    'No transfer is waiting to be confirmed on this invoice.',
    '확인을 기다리는 입금이 없습니다.',
  ],
  autopay_running: [
    409,
    'Auto-pay is already on for this class.',
    '이미 자동 결제 중인 수업입니다.',
  ],
  autopay_over: [
    409,
    'This auto-pay has been cancelled.',
    '이미 해지된 자동 결제입니다.',
  ],
  no_months_left: [
    409,
    'This enrollment has no later months to pay for.',
    '앞으로 결제할 달이 없는 수강입니다.',
  ],
  amount_changed: [
    409,
    'The amount has changed. Check it and try again.',
    '금액이 변경되었습니다. 확인 후 다시 시도해 주세요.',
  ],
  bad_refund: [
    422,
    'Enter an amount in won, like 30,000.',
    '30,000처럼 원 단위로 입력해 주세요.',
  ],
  refund_too_large: [
    422,
    'At most {amount} can be refunded.',
    '최대 {amount}까지 환불할 수 있습니다.',
  ],
  reminded_today: [
    409,
    'This family has already been reminded today.',
    '오늘은 이미 납부 안내를 보냈습니다.',
  ],
} satisfies ProblemTable;
