import { tuitionWords } from '@hoopbell/domain';
import { strings, useLanguage } from '.';

export const useTuitionWords = () => tuitionWords(useLanguage());

export const tuitionText = strings('tuition', {
  pay: ['Pay', '결제'],
  payAll: ['Pay all', '모두 결제'],
  view: ['View', '보기'],
  invoices: [
    { one: '1 invoice', other: '{{count}} invoices' },
    '청구서 {{count}}건',
  ],
  due: ['Due {{date}}', '{{date}}까지 납부'],
  overdue: ['Was due {{date}}', '납부 기한 {{date}} 지남'],
  creditFrom: ['Credit from {{month}}', '{{month}} 예치금 사용'],
  hasCredit: [
    'You have {{amount}} of credit at {{branch}}. It pays your next invoice or, if there is none, is returned.',
    '{{branch}} 예치금 {{amount}}은 다음 수강료에서 차감되며, 낼 수강료가 없으면 환불됩니다.',
  ],
  awaited: ['Being confirmed', '확인 중인 청구서'],
  whichClass: [
    'Auto-pay is set up class by class.',
    '자동 결제는 수업별로 신청합니다.',
  ],
  tuitionFor: ['{{month}} tuition', '{{month}} 수강료'],
  seatHeld: ['Seat held until {{date}}', '{{date}}까지 자리 유지'],
  autopayFailed: ['Auto-pay failed', '자동 결제 실패'],
  lastDeclined: [
    'The last card payment failed. {{reason}}',
    '지난 카드 결제에 실패했습니다. {{reason}}',
  ],
  payOnce: ['Pay once', '이번 달만 결제'],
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
  viewInvoice: ['View invoice', '청구서 보기'],
  viewReceipt: ['View receipt', '영수증 보기'],

  account: ['Account number', '계좌번호'],
  copy: ['Copy', '복사'],
  copied: ['{{what}} copied', '{{what}} 복사 완료'],
  cannotCopy: [
    'Copying did not work. Press and hold the text instead.',
    '복사하지 못했습니다. 글자를 길게 눌러 복사해 주세요.',
  ],
  coversAll: [
    'One transfer covers these {{count}} invoices.',
    '청구서 {{count}}건을 한 번에 입금하시면 됩니다.',
  ],
  sendAs: ['Sender name', '입금자명'],
  oneSenderName: [
    'Your family has one sender name for all its children. Use it as it is for {{names}}.',
    '형제자매는 입금자명 하나를 함께 씁니다. {{names}} 학생의 수강료도 이 이름 그대로 보내 주세요.',
  ],
  sent: ["I've sent it", '입금했어요'],
  sentHint: [
    'Tell us once you have sent it, and the branch will look for it.',
    '입금 후 알려 주시면 지점에서 확인합니다.',
  ],
  claimed: ['Transfer being confirmed', '입금 확인 중'],
  claimedHint: [
    'The branch is confirming your transfer.',
    '지점에서 입금을 확인하고 있습니다.',
  ],
  holdsSeat: [
    'The seat is held until it answers.',
    '확인이 끝날 때까지 자리가 유지됩니다.',
  ],
  holdsNoSeat: [
    "Reporting again does not move the seat's deadline.",
    '다시 요청해도 납부 기한은 늘어나지 않습니다.',
  ],
  pausesAutopay: [
    'Auto-pay waits for the answer.',
    '그동안 자동 결제는 멈춥니다.',
  ],
  pausesNoAutopay: [
    'Reporting again does not pause auto-pay.',
    '다시 요청해도 자동 결제는 멈추지 않습니다.',
  ],
  refundedIfFound: [
    'If it has arrived, it will be refunded or kept as credit.',
    '입금이 확인되면 환불하거나 예치금으로 적립해 드립니다.',
  ],
  notSent: ["I haven't sent it", '아직 입금하지 않았어요'],
  withdrawTitle: ['Take back your report?', '확인 요청을 취소할까요?'],
  withdrawMessage: [
    'The branch stops looking for {{amount}} for {{names}}.',
    '{{names}} 수강료 {{amount}}의 입금 확인 요청을 취소합니다.',
  ],
  seatGoesAt: [
    'Unless it is paid, the seat is released at {{time}}.',
    '{{time}}까지 납부하지 않으면 수강 신청이 취소됩니다.',
  ],
  seatGoesNow: [
    'The deadline has passed, so the seat is released at once.',
    '납부 기한이 지나 수강 신청이 바로 취소됩니다.',
  ],
  autopayResumes: [
    'Auto-pay will charge your card for it.',
    '이 금액은 자동 결제로 청구됩니다.',
  ],
  withdraw: ['Take it back', '요청 취소'],
  notConfirmed: ['Transfer not found', '입금 확인 안 됨'],
  notConfirmedHint: [
    'The branch had not found your transfer by {{time}}. If you sent it, call before paying again.',
    '{{time}} 기준으로 입금이 확인되지 않았습니다. 이미 보내셨다면 다시 납부하기 전에 지점으로 문의해 주세요.',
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
  paidAllHint: [
    'You paid {{amount}} for {{count}} invoices.',
    '청구서 {{count}}건, {{amount}}을 납부했습니다.',
  ],
  together: [
    'Part of one payment of {{amount}}, with',
    '함께 납부한 내역 (총 {{amount}})',
  ],
  sharePdf: ['Share PDF', 'PDF 공유'],
  partRefunded: ['Part refunded', '부분 환불'],
  surplusHint: [
    'This invoice was already paid or cancelled, so the branch owes this money back.',
    '이미 납부되었거나 취소된 청구서여서 지점에서 환불할 금액입니다.',
  ],
  refundDueHint: [
    'The branch owes {{amount}} of this back.',
    '이 중 {{amount}}은 지점에서 환불할 금액입니다.',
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
