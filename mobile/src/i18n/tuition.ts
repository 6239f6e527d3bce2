import { tuitionWords } from '@hoopbell/domain';
import { strings, useLanguage } from '.';

export const useTuitionWords = () => tuitionWords(useLanguage());

export const tuitionText = strings('tuition', {
  pay: ['Pay', '결제'],
  view: ['View', '보기'],
  tuitionFor: ['{{month}} tuition', '{{month}} 수강료'],
  seatHeld: ['Seat held until {{date}}', '{{date}}까지 자리 유지'],
  autopayFailed: ['Auto-pay failed', '자동 결제 실패'],
  lastDeclined: [
    'The last card payment failed. {{reason}}',
    '지난 카드 결제에 실패했습니다. {{reason}}',
  ],
  payOnce: ['Pay once', '한 번만 결제'],
  setUpAutopay: ['Set up monthly auto-pay', '매월 자동 결제 신청'],
  checking: ['Checking your payment', '결제 확인 중'],
  checkingHint: [
    'The card company has not answered yet. You will not be charged twice, and you can leave: we will tell you the result.',
    '카드사의 응답을 기다리고 있습니다. 중복으로 결제되지 않으며, 화면을 닫으셔도 결과를 알려 드립니다.',
  ],
  nothingToPay: [
    'There is nothing to pay on this invoice.',
    '납부할 금액이 없는 청구서입니다.',
  ],
  viewReceipt: ['View receipt', '영수증 보기'],

  holder: ['Account holder', '예금주'],
  sendAs: ['Sender name', '입금자명'],
  sent: ["I've sent it", '입금했어요'],
  sentHint: [
    'Tell us once you have sent it. The seat is held and no card is charged while the branch looks, for three days at most.',
    '입금 후 알려 주세요. 지점에서 확인하는 동안(최대 3일) 자리가 유지되고 카드 결제는 멈춥니다.',
  ],
  claimed: ['Transfer being confirmed', '입금 확인 중'],
  claimedHint: [
    'The branch is confirming your transfer. Until {{time}} the seat is held and no card is charged.',
    '지점에서 입금을 확인하고 있습니다. {{time}}까지 자리가 유지되고 카드는 결제되지 않습니다.',
  ],
  notSent: ["I haven't sent it", '아직 입금하지 않았어요'],
  claimSpent: [
    'Your transfer was not confirmed. If you sent it, call the branch before paying again.',
    '입금이 확인되지 않았습니다. 이미 보내셨다면 다시 납부하기 전에 지점으로 문의해 주세요.',
  ],
  payAtDesk: [
    'You can pay in cash at the branch, or ask there for its account.',
    '지점에서 현금으로 납부하시거나 입금 계좌를 문의해 주세요.',
  ],
  callBranch: ['Call the branch', '지점에 전화'],

  paid: ['Payment complete', '결제가 완료되었습니다'],
  paidHint: [
    '{{child}} is all set for {{month}}.',
    '{{child}} 학생의 {{month}} 수강료를 납부했습니다.',
  ],
  sharePdf: ['Share PDF', 'PDF 공유'],
  partRefunded: ['Part refunded', '부분 환불'],
  surplusHint: [
    'This invoice was already paid or cancelled, so the branch owes this money back.',
    '이미 납부되었거나 취소된 청구서여서 지점에서 환불할 금액입니다.',
  ],

  payments: ['Payments', '결제 내역'],
  history: ['History', '납부 내역'],
  allPaid: ['Nothing to pay', '미납 수강료가 없습니다'],
  allPaidHint: [
    'Tuition is billed on the 1st of each month, and appears here.',
    '수강료는 매월 1일에 청구되며 이곳에 표시됩니다.',
  ],
  noPayments: ['No payments yet', '결제 내역이 없습니다'],
  noPaymentsHint: [
    'Enroll in a class, and your receipts are kept here.',
    '수강 신청 후 납부하시면 영수증이 이곳에 보관됩니다.',
  ],
  findClass: ['Find a class', '수업 둘러보기'],
});
