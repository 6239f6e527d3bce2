import { strings } from '.';

export const reportsText = strings('reports', {
  title: ['Reports', '운영 리포트'],
  menuHint: [
    'Tuition, children, attendance and seats',
    '수납, 원생, 출석률, 정원 현황',
  ],
  allBranches: ['All branches', '전체 지점'],
  reportOn: ['Report on', '조회할 지점'],
  excel: ['Excel', '엑셀'],
  export: ['Export to Excel', '엑셀 파일로 내보내기'],
  ofBilled: ['{{share}} of billed', '청구액의 {{share}}'],
  nothingBilled: ['Nothing billed', '청구 내역 없음'],
  unpaid: ['{{amount}} unpaid', '미납 {{amount}}'],
  refunded: ['{{amount}} refunded', '환불 {{amount}}'],
  heads: ['{{count}}', '{{count}}명'],
  joined: ['{{count}} joined', '신규 {{count}}명'],
  left: ['{{count}} left', '퇴원 {{count}}명'],
  rateIn: ['{{share}} in {{month}}', '{{month}} {{share}}'],
  noMarksIn: ['No marks in {{month}}', '{{month}} 기록 없음'],
  seatsFilled: ['Seats filled today', '현재 충원율'],
  waiting: [
    { one: '1 child waiting', other: '{{count}} children waiting' },
    '대기 {{count}}명',
  ],
  seatsOf: ['{{seats}} of {{capacity}}', '{{seats}}/{{capacity}}명'],
  attending: ['{{share}} attendance', '출석률 {{share}}'],
  chart: ['Tuition by month', '월별 수강료'],
  chartInUnits: ['Tuition by month, ₩ million', '월별 수강료 (만 원)'],
  noTuition: [
    'No tuition in these twelve months',
    '최근 12개월 청구 내역이 없습니다',
  ],
  noTuitionHint: [
    'Each month gets its bar once a child is billed for it.',
    '수강료가 청구되면 월별 그래프가 표시됩니다.',
  ],
  monthInWords: [
    '{{month}}: {{billed}} billed, {{collected}} collected, {{refunded}} refunded, {{owed}} unpaid',
    '{{month}}: 청구 {{billed}}, 수납 {{collected}}, 환불 {{refunded}}, 미납 {{owed}}',
  ],
  collectedOf: [
    '{{collected}} of {{billed}}',
    '청구 {{billed}} 중 {{collected}} 수납',
  ],
  showFigures: ['Show the figures', '월별 수치 보기'],
  hideFigures: ['Hide the figures', '월별 수치 접기'],
  seeAll: ['See all {{count}}', '{{count}}명 모두 보기'],
  noCalls: ['Nobody needs a call', '상담이 필요한 원생이 없습니다'],
  noCallsHint: [
    'Children show here when they are absent three times running, two months unpaid or about to leave.',
    '3회 연속 결석, 2개월 이상 미납, 퇴원 예정인 원생이 여기에 표시됩니다.',
  ],
  noClasses: ['No classes yet', '개설된 수업이 없습니다'],
  noClassesHint: [
    'Open a class to follow its seats, its line and its attendance.',
    '수업을 개설하면 정원, 대기, 출석률을 수업별로 볼 수 있습니다.',
  ],
  nobody: ['Nobody is on this list', '해당하는 원생이 없습니다'],
  nobodyHint: [
    'Go back for another figure or month.',
    '이전 화면에서 다른 항목이나 월을 선택해 보세요.',
  ],
});
