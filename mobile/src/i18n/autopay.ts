import { strings } from '.';

export const autopayText = strings('autopay', {
  autopay: ['Auto-pay', '자동 결제'],
  monthly: ['Monthly auto-pay', '매월 자동 결제'],
  perMonth: ['{{amount}} / month', '월 {{amount}}'],
  chargedNow: ['Charged now', '지금 결제'],
  total: ['Total', '합계'],
  nothingNow: [
    'Everything so far is paid, so nothing is charged today.',
    '미납 수강료가 없어 오늘은 결제되지 않습니다.',
  ],
  afterThat: ['Then on the 1st of each month', '이후 매월 1일 결제'],
  nextCharge: ['Next charge', '다음 결제일'],
  nextTry: ['Next try', '재결제일'],
  lastMonth: ['Last month charged', '마지막 결제 월'],
  terms: [
    'Cancel at any time. A higher fee is never charged until you agree to it.',
    '언제든 해지할 수 있습니다. 인상된 수강료는 동의 없이 결제되지 않습니다.',
  ],
  siblingDiscount: [
    'A sibling discount of {{discount}} comes off. A month without it costs {{fee}}.',
    '형제 할인 {{discount}}을 빼고 결제합니다. 할인이 없는 달은 {{fee}}입니다.',
  ],
  agreeAndStart: ['Agree and add a card', '동의하고 카드 등록'],
  notStarted: [
    'Auto-pay has not started. Check what is left to pay and try again.',
    '자동 결제가 신청되지 않았습니다. 남은 금액을 확인하고 다시 시도해 주세요.',
  ],
  alreadyCharged: ['Already charged', '결제 완료'],
  partlyCharged: [
    '{{amount}} was charged for {{months}}. Auto-pay has not started.',
    '{{months}} 수강료 {{amount}}은 결제되었고, 자동 결제는 아직 신청되지 않았습니다.',
  ],
  started: [
    'Auto-pay is on. Next charge: {{date}}',
    '자동 결제를 신청했습니다. 다음 결제일은 {{date}}입니다',
  ],

  active: ['On', '이용 중'],
  paused: ['Paused', '일시 중지'],
  needsYou: ['Needs you', '확인 필요'],
  cancelled: ['Cancelled', '해지'],
  none_ending: ['None', '없음'],
  none_paused: ['On hold', '보류 중'],
  none_consent: ['Once you agree', '동의 후 결제'],
  pausedHint: [
    'Nothing is charged until a reported transfer or an earlier payment is cleared up.',
    '입금 또는 이전 결제의 확인이 끝날 때까지 자동 결제되지 않습니다.',
  ],
  skipped: [
    '{{amount}} for {{months}} is unpaid. Auto-pay skips any month above the {{agreed}} that you agreed to.',
    '{{months}} 수강료 {{amount}}이 미납입니다. 동의하신 월 {{agreed}}을 넘는 달은 자동 결제되지 않습니다.',
  ],
  payMonth: ['Pay {{month}} yourself', '{{month}} 수강료 직접 납부'],
  staysOwed: [
    '{{amount}} stays owed, for you to pay yourself.',
    '미납 수강료 {{amount}}은 직접 납부해 주세요.',
  ],
  pastDue: ['Past due', '결제 실패'],
  pastDueHint: [
    {
      one: '{{amount}} could not be charged. Auto-pay ends at the third failure.',
      other:
        '{{amount}} has failed {{count}} times. Auto-pay ends at the third failure.',
    },
    '{{amount}} 결제에 {{count}}회 실패했습니다. 3회 실패하면 자동 결제가 해지됩니다.',
  ],
  payNow: ['Pay now', '지금 납부'],
  changeCard: ['Change card', '카드 변경'],
  cardChanged: ['Card changed', '카드를 변경했습니다'],
  chargeFailed: [
    'Saved, but the card was declined',
    '저장했지만 카드 승인이 거절되었습니다',
  ],
  feeRose: [
    'The fee is now {{amount}}. It is not charged until you agree.',
    '수강료가 {{amount}}으로 인상되었습니다. 동의 전에는 자동 결제되지 않습니다.',
  ],
  reviewFee: ['Review the new fee', '인상 내용 확인'],
  agreeTitle: ['Agree to the new fee?', '인상된 수강료에 동의하시겠어요?'],
  agreeMessage: [
    'If you do not, each month at the new fee stays unpaid for you to pay yourself.',
    '동의하지 않으시면 인상된 달의 수강료는 직접 납부하셔야 합니다.',
  ],
  oldFee: ['Until now', '기존 수강료'],
  newFee: ['New fee', '변경 수강료'],
  agree: ['Agree', '동의'],
  agreed: [
    'Auto-pay goes on at the new fee',
    '변경된 수강료로 자동 결제됩니다',
  ],
  cancelAutopay: ['Cancel auto-pay', '자동 결제 해지'],
  cancelTitle: ['Cancel auto-pay?', '자동 결제를 해지하시겠어요?'],
  cancelMessage: [
    "{{child}}'s enrollment in {{title}} goes on. You will get an invoice on the 1st of each month to pay yourself.",
    '{{child}} 학생의 {{title}} 수강은 계속됩니다. 매월 1일 청구되는 수강료는 직접 납부해 주세요.',
  ],
  cancelDone: [
    'Auto-pay cancelled. The enrollment goes on',
    '자동 결제를 해지했습니다. 수강은 계속됩니다',
  ],
  none: ['No auto-pay yet', '이용 중인 자동 결제가 없습니다'],
  noneHint: [
    'Set it up for a class, and tuition is paid by card on the 1st of each month.',
    '수업별로 신청하시면 매월 1일 카드로 수강료가 결제됩니다.',
  ],
  noCards: [
    'This academy takes bank transfers and cash, so there is no auto-pay.',
    '계좌 이체와 현금으로만 납부할 수 있어 자동 결제는 제공되지 않습니다.',
  ],
  offers: ['Paid month by month', '직접 납부 중인 수업'],
  setUp: ['Set up', '신청'],
  setUpFor: ['Set up auto-pay: {{names}}', '자동 결제 신청: {{names}}'],
});
