import { strings } from './index';

export const absencesText = strings('absences', {
  cantCome: ["Can't come", '결석 알리기'],
  notComing: ['Not coming', '결석 예정'],
  notComingBecause: ['Not coming: {{reason}}', '결석 예정: {{reason}}'],
  canCome: ['Can come', '결석 취소'],
  tellTitle: ["{{name}} can't come?", '{{name}} 학생이 결석하나요?'],
  tell: ['Tell the coach', '코치에게 알리기'],
  told: ['The coach has been told', '코치에게 결석을 알렸습니다'],
  enter: ["Note that they can't come", '결석 예정 입력'],
  change: ['Change the absence, or take it back', '결석 예정 변경·취소'],
  save: ['Save the absence', '결석 예정 저장'],
  saved: ['Noted on the roster', '출석부에 결석 예정으로 표시됩니다'],
  reason: ['Reason (optional)', '사유 (선택)'],
  usualReasons: ['Usual reasons', '자주 쓰는 사유'],
  unwell: ['Unwell', '아파요'],
  school: ['School event', '학교 행사'],
  trip: ['Trip', '여행'],
  effect: [
    'Once the absence is marked, the family can request a makeup. You can take this back until the class starts.',
    '결석 처리 후 보강을 신청할 수 있습니다. 수업 시작 전까지 취소할 수 있습니다.',
  ],
  noRide: [
    'The shuttle will not wait for {{name}}.',
    '차량은 {{name}} 학생을 기다리지 않습니다.',
  ],
  makeupAtStake: [
    'A missed makeup cannot be made up again. To move it instead, withdraw it under Makeups and request another slot.',
    '보강에 결석하면 다시 보강할 수 없습니다. 시간을 옮기려면 보강 내역에서 철회한 뒤 다시 신청해 주세요.',
  ],
  withdrawTitle: [
    '{{name}} can come after all?',
    '{{name}} 학생이 출석할 수 있나요?',
  ],
  withdraw: ['Coming after all', '결석 알림 취소'],
  withdrawEffect: [
    'The coach will expect {{name}} as usual, and so will any shuttle that has not set off.',
    '코치가 평소대로 {{name}} 학생을 기다립니다. 차량도 아직 출발 전이면 평소대로 정차합니다.',
  ],
  vanHasLeft: [
    "Today's van has set off and may not stop. Please call the branch.",
    '오늘 차량은 이미 출발해 정차하지 못할 수 있습니다. 지점으로 전화해 주세요.',
  ],
  withdrawn: [
    '{{name}} is expected again',
    '{{name}} 학생의 결석 알림을 취소했습니다',
  ],

  away: ['Away for several days', '여러 날 결석'],
  pickDays: [
    'Tap the first day away, then the last. Days with a class are tinted.',
    '결석 시작일과 종료일을 차례로 누르세요. 수업이 있는 날은 색으로 표시됩니다.',
  ],
  pickFirst: ['Pick days with a class', '수업이 있는 날을 선택해 주세요'],
  misses: [
    { one: 'Misses 1 class', other: 'Misses {{count}} classes' },
    '결석할 수업 {{count}}회',
  ],
  alreadyTold: ['Already told', '이미 알린 결석'],
  withdrawAll: ['Take them all back', '모두 취소'],
  withdrawAllMessage: [
    'This takes back all {{count}} of the absences.',
    '결석 예정 {{count}}회를 모두 취소합니다.',
  ],
  noClasses: ['No class coming up', '예정된 수업이 없습니다'],
  noClassesHint: [
    'So there is nothing to tell the coach.',
    '결석을 알릴 수업이 없습니다.',
  ],

  excusedNoMakeup: [
    'An excused absence earns no makeup.',
    '인정 결석은 보강 대상이 아닙니다.',
  ],
  noMakeup: ['Earns no makeup', '보강 대상 아님'],
  excusedCosts: [
    'Excused earns no makeup. Mark {{name}} absent on the day, so that the family keeps it.',
    '인정 결석은 보강 대상이 아닙니다. 보강을 받으려면 수업일에 {{name}} 학생을 결석으로 체크해 주세요.',
  ],
  restAbsent: [
    'Marked absent, as the family said: {{names}}',
    '미리 알린 학생은 결석으로 체크했습니다: {{names}}',
  ],
  toldAt: ['Told {{time}}', '{{time}} 알림'],
});
