import { strings } from '.';

export const pricesText = strings('prices', {
  title: ['Prices and due day', '수강료 정책'],
  menuHint: [
    'Sibling discount, first month, reminders',
    '형제 할인, 첫 달 수강료, 납부 기한',
  ],
  fromNow: [
    'A change applies to invoices issued from now on.',
    '변경한 내용은 지금부터 발행되는 청구서에 적용됩니다.',
  ],
  saved: ['Prices saved', '수강료 정책을 저장했습니다'],

  more: ['Show {{count}} more', '{{count}}건 더 보기'],

  sibling: ['Sibling discount', '형제 할인'],
  siblingHint: [
    'Off every child but the one whose fees are highest.',
    '수강료가 가장 높은 자녀를 뺀 형제자매에게 적용됩니다.',
  ],
  percent: ['Percent off', '할인율 (%)'],
  siblingPreview: [
    {
      one: 'In {{month}}: 1 invoice, {{amount}} off',
      other: 'In {{month}}: {{count}} invoices, {{amount}} off in all',
    },
    '{{month}} 기준 {{count}}건, 총 {{amount}} 할인',
  ],
  noSiblings: [
    'No siblings are enrolled for {{month}} yet.',
    '{{month}}에 함께 수강하는 형제자매가 아직 없습니다.',
  ],

  prorate: ['Prorate the first month', '첫 달은 남은 회차만 청구'],
  prorateHint: [
    'A child who joins mid-month pays for the sessions left.',
    '월 중간에 등록하면 남은 수업 횟수만큼만 청구합니다.',
  ],
  proratePreview: [
    'New enrollments only. Joining today would cost:',
    '신규 등록에만 적용됩니다. 오늘 등록할 경우:',
  ],
  nothingToProrate: [
    'New enrollments only. Today no class is part-way through its month.',
    '신규 등록에만 적용됩니다. 오늘은 해당하는 수업이 없습니다.',
  ],
  sessionsLeft: ['{{left}} of {{all}} sessions', '{{all}}회 중 {{left}}회'],

  dueDay: ['Due day and reminders', '납부 기한과 자동 안내'],
  dueDayHint: [
    'A family that owes is reminded three days before it, and the day after.',
    '미납 가족에게 기한 3일 전과 기한 다음 날 안내를 보냅니다.',
  ],
  dayOfMonth: ['Day of the month', '매월 납부 기한 (일)'],
  duePreview: [
    {
      one: 'It also applies to what 1 child owes now:',
      other: 'It also applies to what {{count}} children owe now:',
    },
    '현재 미납 중인 {{count}}명에게도 적용됩니다.',
  ],
  nobodyOwes: [
    'Nobody would be reminded now.',
    '지금은 안내를 받을 가족이 없습니다.',
  ],

  refundRule: ['Refund on leaving early', '중도 퇴원 환불 기준'],
  sports_facility: ['Sports facility', '체육시설'],
  sports_facilityHint: [
    'The fee, less the sessions had and 10%',
    '수강료에서 이용한 회차와 위약금 10%를 공제',
  ],
  academy: ['Academy (학원)', '학원'],
  academyHint: [
    'Two thirds or half of the fee, until half the month is over',
    '교습 시간 1/3 전에는 2/3, 1/2 전에는 1/2 환불',
  ],

  standing: ['Monthly discounts and extras', '매월 할인·추가 항목'],
  from: ['From {{month}}', '{{month}}부터'],
  noLines: ['None yet', '등록된 항목이 없습니다'],
  noLinesHint: [
    'Add a shuttle fee or a scholarship, and it comes on every invoice.',
    '차량비나 장학 할인을 등록하면 매월 청구서에 반영됩니다.',
  ],
  issuedStay: [
    'An invoice that is issued already stays as it is. Adjust it on its own page.',
    '이미 발행된 청구서는 바뀌지 않습니다. 해당 청구서에서 금액을 조정해 주세요.',
  ],
  add: ['Add a discount or extra', '할인·추가 항목 등록'],
  addMessage: [
    'It comes on every invoice of {{names}} from {{month}}. The family is told.',
    '{{month}}부터 {{names}} 청구서에 매월 반영됩니다. 보호자에게 알림이 갑니다.',
  ],
  willCost: [
    '{{month}} will cost {{amount}}.',
    '{{month}} 청구 금액은 {{amount}}입니다.',
  ],
  needsConsent: [
    'Auto-pay waits until the family agrees to more than {{amount}}.',
    '동의 금액 {{amount}}을 넘어, 보호자가 동의할 때까지 자동 결제되지 않습니다.',
  ],
  remove: ['Remove', '삭제'],
  removeTitle: ['Remove this line?', '이 항목을 삭제할까요?'],
  removeMessage: [
    '{{line}} is left off the invoices of {{names}}. The family is told.',
    '{{names}} 청구서에서 {{line}} 항목을 뺍니다. 보호자에게 알림이 갑니다.',
  ],
  lineSaved: ['The monthly price is changed', '월 청구 금액을 변경했습니다'],
});
