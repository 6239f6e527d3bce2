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
  reported_again: [
    409,
    'The family has reported this transfer again. Check the account once more.',
    '보호자가 입금 확인을 다시 요청했습니다. 계좌를 한 번 더 확인해 주세요.',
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
  amount_too_large: [
    422,
    'Enter at most ₩10,000,000.',
    '10,000,000원 이하로 입력해 주세요.',
  ],
  bad_paid_on: [
    422,
    'Choose today, or a day in the last two years.',
    '오늘 또는 최근 2년 안의 날짜를 선택해 주세요.',
  ],
  bad_percent: [
    422,
    'Enter a whole percentage up to 100, like 10.',
    '10처럼 100 이하의 정수로 입력해 주세요.',
  ],
  bad_due_day: [
    422,
    'Enter a day of the month, from 1 to 31.',
    '1일부터 31일 사이로 입력해 주세요.',
  ],
  lowered_too_far: [
    422,
    'This invoice can be lowered by at most {amount}.',
    '최대 {amount}까지 감액할 수 있습니다.',
  ],
  still_owed: [
    409,
    'This invoice is not paid in full. Lower it instead.',
    '아직 완납되지 않은 청구서입니다. 금액 조정으로 감액해 주세요.',
  ],
  no_refund_owed: [
    409,
    'No refund is owed on this invoice.',
    '환불할 금액이 없는 청구서입니다.',
  ],
  month_not_billed: [
    409,
    'This money was paid ahead, so it has no amount to adjust. Adjust the first invoice once it is issued.',
    '선납금은 금액을 조정할 수 없습니다. 첫 청구서가 나온 뒤에 조정해 주세요.',
  ],
  invoice_void: [
    409,
    'This invoice is cancelled, so it cannot be adjusted.',
    '취소된 청구서는 금액을 조정할 수 없습니다.',
  ],
  month_left: [
    409,
    'This invoice has a refund on it, so nothing can be added. Add it to another invoice.',
    '환불 내역이나 환불할 금액이 있는 청구서에는 금액을 추가할 수 없습니다. 다른 청구서에 추가해 주세요.',
  ],
  change_refund_instead: [
    409,
    'A refund is owed on this invoice. To give more back, change the refund instead.',
    '환불할 금액이 있는 청구서입니다. 더 돌려드리려면 환불 금액을 변경해 주세요.',
  ],
  lowered_since: [
    409,
    'The invoice has been lowered by more than would be left. Undo that first.',
    '감액된 금액이 남는 금액보다 큽니다. 감액 기록을 먼저 취소해 주세요.',
  ],
  credit_refunded: [
    409,
    'The credit that this gave has been refunded since. Undo that refund first.',
    '이 기록으로 생긴 예치금이 이미 환불되었습니다. 환불 기록을 먼저 취소해 주세요.',
  ],
  never_enrolled: [
    409,
    'This family has no class at this branch yet. Enroll its child first.',
    '아직 이 지점에 수강 등록이 없는 가족입니다. 수강 등록을 먼저 해 주세요.',
  ],
  too_many_standing_lines: [
    409,
    'An enrollment has at most {most} monthly discounts and extras.',
    '매월 할인·추가 항목은 {most}개까지 등록할 수 있습니다.',
  ],
  bad_amount: [
    422,
    'Enter an amount in won, like 30,000.',
    '30,000처럼 원 단위로 입력해 주세요.',
  ],
  refund_too_large: [
    422,
    'At most {amount} can be refunded.',
    '최대 {amount}까지 환불할 수 있습니다.',
  ],
  nothing_paid_that_year: [
    409,
    'Nothing was paid for this child in that year.',
    '해당 연도에 납부한 내역이 없습니다.',
  ],
  reminded_today: [
    409,
    'This family has already been reminded today.',
    '오늘은 이미 납부 안내를 보냈습니다.',
  ],
  invoice_changed: [
    409,
    'This invoice has just changed. Check it and try again.',
    '청구서 내용이 방금 바뀌었습니다. 확인 후 다시 시도해 주세요.',
  ],
  already_undone: [
    409,
    'This record has already been undone.',
    '이미 취소된 기록입니다.',
  ],
  paid_by_card: [
    409,
    'A card was really charged, so this cannot be undone. Record a refund instead.',
    '실제로 카드 결제된 건은 기록을 취소할 수 없습니다. 환불로 처리해 주세요.',
  ],
  refunds_first: [
    409,
    'A refund is recorded on this payment. Undo that first.',
    '환불 기록이 있는 수납입니다. 환불 기록을 먼저 취소해 주세요.',
  ],
  report_first: [
    409,
    'The family has reported a transfer. Confirm or reject it first.',
    '입금 확인 요청이 있습니다. 먼저 확인하거나 반려해 주세요.',
  ],
  seat_not_debt: [
    409,
    'This invoice holds a seat that is not confirmed yet. Cancel the enrollment instead.',
    '아직 확정되지 않은 수강의 청구서입니다. 수강 신청을 취소해 주세요.',
  ],
  written_off: [
    409,
    'This invoice was written off. Undo the write-off, then record the payment.',
    '결손 처리된 청구서입니다. 결손 처리를 취소한 뒤 수납해 주세요.',
  ],
  billed_again: [
    409,
    'The child has enrolled again, and this month is on a newer invoice.',
    '재등록하면서 같은 달 수강료가 새로 청구되었습니다.',
  ],
} satisfies ProblemTable;
