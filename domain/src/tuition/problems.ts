import type { ProblemTable } from '../core/problems';

export const tuitionProblems = {
  card_declined: [
    402,
    'The card was declined. Try another card.',
    '카드 승인이 거절되었습니다. 다른 카드로 결제해 주세요.',
  ],
  cards_unavailable: [
    409,
    'This academy does not take cards in the app.',
    '앱에서는 카드 결제를 지원하지 않습니다.',
  ],
  nothing_owed: [
    409,
    'There is nothing left to pay on this invoice.',
    '결제할 금액이 없는 청구서입니다.',
  ],
  payment_checking: [
    409,
    'We are still checking an earlier payment.',
    '이전 결제 결과를 확인하고 있습니다.',
  ],
} satisfies ProblemTable;
