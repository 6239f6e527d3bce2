import { strings } from '.';

export const leavingText = strings('leaving', {
  paidElsewhere: [
    'Billing here starts in {{month}}, so no refund is worked out for earlier tuition. Settle that with the family yourself.',
    '앱 청구는 {{month}}부터여서 그 전 수강료의 환불액은 계산되지 않습니다. 가족과 직접 정산해 주세요.',
  ],
  paidElsewhereAsk: [
    'Billing here starts in {{month}}. Ask the branch about a refund of earlier tuition.',
    '앱 청구는 {{month}}부터입니다. 그 전 수강료의 환불은 지점에 문의해 주세요.',
  ],
  byRule: ["By the branch's refund rule", '환불 규정에 따른 계산'],
  fee: ['Tuition for {{month}}', '{{month}} 수강료'],
  used: ['{{used}} of {{all}} sessions used', '{{all}}회 중 {{used}}회 이용'],
  first_third: [
    '{{used}} of {{all}} sessions: a third is kept',
    '{{all}}회 중 {{used}}회 경과 (1/3 공제)',
  ],
  first_half: [
    '{{used}} of {{all}} sessions: half is kept',
    '{{all}}회 중 {{used}}회 경과 (1/2 공제)',
  ],
  second_half: [
    '{{used}} of {{all}} sessions: all is kept',
    '{{all}}회 중 {{used}}회 경과 (환불 없음)',
  ],
  penalty: ['Cancellation charge, 10%', '위약금 10%'],
  compensation: ['Compensation, 10%', '배상금 10%'],
  returned: ['Refunded before', '이미 환불한 금액'],
  unpaid: ['Not paid on this invoice', '이 청구서에 납부되지 않은 금액'],
  whole_month: ['{{month}}, in full', '{{month}} 전액'],
  refund: ['Refund', '환불액'],
  reduction: ['Comes off the month', '감액'],
  deadline_sports_facility: [
    'A refund is due within three business days.',
    '환불 기한은 3영업일입니다.',
  ],
  deadline_academy: [
    'A refund is due within five days.',
    '환불 기한은 5일입니다.',
  ],
  askBranch: [
    '{{month}} is unpaid, and stays owed. Ask the branch to lower it for the sessions left.',
    '{{month}} 미납 수강료는 그대로 남습니다. 남은 회차만큼의 감액은 지점에 요청해 주세요.',
  ],
  change: ['Change the sum', '금액 변경'],
  sessionsUsed: ['Sessions to count as used', '이용한 것으로 계산할 회차'],
  atFault: ['The academy is the cause', '아카데미 사정으로 종료'],
  sum: ['Sum to settle on', '정산 금액'],
  returnBy: ['return by {{date}}', '{{date}}까지'],
  wasDue: ['was due {{date}}', '기한 {{date}} 지남'],
});
