import { strings } from '.';

export const runsText = strings('runs', {
  runs: ['Shuttle runs', '차량 운행'],
  otherRuns: ['Other runs', '다른 운행'],
  nextRun: ['Next run', '다음 운행'],
  openRun: ['Open the run', '운행 화면 열기'],
  noRunsHint: [
    'Runs appear once a child has a usual ride, or is ticked on a roster and given a stop.',
    '정기 차량을 배정하거나, 출석부에서 차량 칸을 체크하고 정류장을 정하면 표시됩니다.',
  ],
  shareVan: ['Share with the driver of {{van}}', '{{van}} 기사님께 공유'],
  planned: ['Later', '예정'],
  started: ['Under way', '운행 중'],
  finished: ['Finished', '종료'],
  notStarted: ['Not started', '미출발'],
  nobody: ['No riders', '탑승 없음'],
  leftAt: ['Left {{time}}', '{{time}} 출발'],
  dueAt: ['Due {{time}}', '{{time}} 예정'],
  gone: ['This run has no riders now', '이 운행에는 탑승 학생이 없습니다'],
  goneHint: [
    'Its class or its rides have changed.',
    '수업이나 차량 배정이 변경되었습니다.',
  ],
  notYetDue: [
    'This run is not due until {{time}}. Check that it is the one you mean: families hear of every tap.',
    '{{time}}에 출발하는 운행입니다. 누르면 보호자에게 알림이 가니, 맞는 운행인지 확인해 주세요.',
  ],
  laterDay: [
    'This run can be recorded on its day.',
    '운행 당일부터 기록할 수 있습니다.',
  ],

  waiting: ['Waiting', '탑승 전'],
  aboard: ['Aboard', '탑승 중'],
  got_off: ['Got off', '하차'],
  returned: ['Returned', '복귀'],
  not_riding: ['Not riding', '미탑승'],
  boarded: ['Boarded', '승차'],
  noShow_to_class: ['Not at the stop', '정류장에 없음'],
  noShow_home: ['Did not board', '타지 않음'],
  notMet: ['Nobody came', '마중 없음'],
  staysAboard: ['Nobody came · still aboard', '마중 없음 · 차량에 있음'],
  metBy: ['Met by {{name}}', '{{name}} 님께 인계'],
  returnedTo: ['At the gym with {{name}}', '체육관에서 {{name}} 님께 인계'],
  walked: ['Walked home alone', '혼자 귀가함'],
  onTheSpot: ['Not planned for this run', '배정 외 탑승'],
  noStop: ['No stop', '정류장 미정'],
  nextStop: ['Next · {{stop}}', '다음 · {{stop}}'],
  forRider: ['{{name}}: {{what}}', '{{name}}: {{what}}'],
  lesson: ['Class', '수업'],
  stop: ['Stop', '정류장'],

  not_started: ['Has not started', '출발 기록이 없습니다'],
  still_open: [
    'Still open: check the van and finish',
    '아직 종료되지 않았습니다. 차량 확인 후 종료해 주세요',
  ],
  stranded: [
    'No class or ride home: call the family',
    '휴강, 하원 차량 없음: 보호자에게 연락',
  ],
  classOff: ['Class is off', '휴강'],
  not_marked: ['Not marked present', '출석 미확인'],
  not_boarded: ['Present, but not aboard', '출석했으나 미탑승'],
  reopened: [
    'This run is open again: after it was finished, a child turned out to be aboard or unaccounted for. Check the van, and finish again.',
    '종료 후 하차나 탑승 여부가 확인되지 않은 학생이 있어 운행이 다시 열렸습니다. 차량을 확인하고 다시 종료해 주세요.',
  ],
  reopenedShort: [
    'Open again: check the van',
    '다시 열림: 차량을 확인해 주세요',
  ],
  overSeats: [
    '{{van}} has {{riders}} riders, and seats for {{seats}}.',
    '{{van}} 좌석은 {{seats}}석인데 {{riders}}명이 배정되었습니다.',
  ],
  oldTimes: [
    'The class has moved, but the stops still have their old times. Check them with a manager.',
    '수업 시간이 바뀌었는데 정류장 시간은 예전 그대로입니다. 지점장에게 확인해 주세요.',
  ],
  unplaced: [
    {
      one: '1 ticked child has no stop',
      other: '{{count}} ticked children have no stop',
    },
    '정류장이 정해지지 않은 학생 {{count}}명',
  ],
  place: ['Place', '배정'],

  start: ['Start the run', '운행 시작'],
  startNow: ['Start', '출발'],
  crew: ['Driver and attendant', '운전자와 동승자'],
  driver: ['Driver', '운전자'],
  attendant: ['Attendant', '동승자'],
  suggestions: ['{{label}}: suggestions', '{{label}}: 추천'],
  unstart: ['Take back the start', '운행 시작 취소'],
  all_to_class: ['Everybody off at the gym', '체육관에서 모두 하차'],
  all_home: ['Everybody boarded', '모두 승차'],
  stillAboard: [
    {
      one: '1 child is still aboard',
      other: '{{count}} children are still aboard',
    },
    '아직 {{count}}명이 타고 있습니다',
  ],
  stillWaiting: [
    {
      one: '1 child has yet to board',
      other: '{{count}} children have yet to board',
    },
    '아직 {{count}}명이 타지 않았습니다',
  ],
  accountedFor: ['Every child is accounted for', '모든 학생이 확인되었습니다'],
  finish: ['Check the van and finish', '차량 확인 후 운행 종료'],
  finishTitle: ['Check the van', '차량 확인'],
  belts: ['Every child wore a seat belt', '모든 학생이 안전띠를 착용했습니다'],
  emptyVan: [
    'I have checked every seat, and the van is empty',
    '맨 뒷좌석까지 확인했고 남은 학생이 없습니다',
  ],
  confirmBoth: ['Confirm both to finish', '두 항목을 모두 확인해 주세요'],
  finishNow: ['Finish the run', '운행 종료'],
  finishedAt: [
    'Finished {{time}}, with belts and van checked',
    '{{time}} 종료 · 안전띠와 하차 확인 완료',
  ],
  reopen: ['Open the run again', '운행 다시 열기'],
  undo: ['Undo', '되돌리기'],
  undoStep: ['Undo: {{what}}', '되돌리기: {{what}}'],
  undone: ['Taken back: {{what}}', '되돌렸습니다: {{what}}'],

  unsent: ['Unsent', '전송 전'],
  unsentCount: ['{{count}} unsent', '전송 전 {{count}}건'],
  unsentKept: [
    {
      one: '1 shuttle record is unsent. It stays on this phone, and goes by itself once staff are signed in with a signal.',
      other:
        '{{count}} shuttle records are unsent. They stay on this phone, and go by themselves once staff are signed in with a signal.',
    },
    '아직 보내지 못한 운행 기록이 {{count}}건 있습니다. 이 휴대폰에 보관되며, 직원이 로그인한 상태에서 연결되면 자동으로 전송됩니다.',
  ],
  refused: [
    {
      one: '1 record was not accepted. {{reason}}',
      other: '{{count}} records were not accepted. {{reason}}',
    },
    '기록 {{count}}건이 접수되지 않았습니다. {{reason}}',
  ],
  discard: ['Discard', '기록 버리기'],
  discardHint: [
    'They will be gone from this phone, and the branch will never see them.',
    '이 휴대폰에서 지워지며 지점에도 전달되지 않습니다.',
  ],

  whoMeets: [
    'Who is meeting {{name}}?',
    '{{name}} 학생을 누구에게 인계하나요?',
  ],
  handOver: ['Hand over', '인계'],
  handToSomeone: ['Hand to someone', '보호자에게 인계'],
  otherPerson: ['Someone else', '그 밖의 인계자'],
  otherPersonHint: [
    'Their name. Call the family first.',
    '성함을 적어 주세요. 먼저 보호자에게 전화로 확인하세요.',
  ],
  returnToStaff: ['Return to staff at the gym', '체육관 직원에게 인계'],
  whoTakes: [
    'Who takes {{name}} at the gym?',
    '{{name}} 학생을 어느 직원에게 인계하나요?',
  ],
  staffName: ['Member of staff', '직원 이름'],
  callTitle: ['Call the family', '보호자에게 전화해 주세요'],
  callNoShow: [
    '{{name}} is not on the van. A notice may reach nobody, so please call.',
    '{{name}} 학생이 차량에 타지 않았습니다. 알림을 못 볼 수 있으니 전화로 확인해 주세요.',
  ],
  callNotMet: [
    '{{name}} stays aboard. A notice may reach nobody, so please call. If nobody comes, bring the child back to staff at the gym.',
    '{{name}} 학생은 차량에 그대로 태워 주세요. 알림을 못 볼 수 있으니 전화하고, 아무도 나오지 않으면 체육관 직원에게 인계해 주세요.',
  ],
  noNumber: [
    "This phone does not have the family's number. Ask the desk.",
    '이 휴대폰에 보호자 연락처가 없습니다. 데스크에 문의해 주세요.',
  ],
  boardAnother: ['Board another child', '다른 학생 태우기'],
  boardAnotherHint: [
    'The roster will show it. No tick changes.',
    '출석부에 표시되며 차량 체크는 바뀌지 않습니다.',
  ],
  findChild: ['Find a child', '학생 찾기'],
  noSuchPupil: [
    "No other child on this day's rosters matches.",
    '이날 출석부에 해당하는 학생이 없습니다.',
  ],

  // A roster's row has room for about sixteen letters.
  flag_returned: ['Back at the gym', '체육관 복귀'],
  flag_noShow: ['Not at the stop', '정류장에 없었음'],
  flag_onTheVan: ['Still on the van', '차량으로 오는 중'],
  flag_cameByVan: ['But took the van', '등원 차량 탔음'],
  flag_unplanned: ['Rode, no tick', '체크 없이 탑승'],
  flag_unplaced: ['No stop yet', '정류장 미정'],
  flag_skips_both: ['Not riding', '차량 안 탐'],
  flag_skips_to_class: ['No ride to class', '등원 차량 안 탐'],
  flag_skips_home: ['No ride home', '하원 차량 안 탐'],
  leftUnmarked: [
    'Not at the stop, so left unmarked: {{names}}',
    '정류장에 없었던 학생은 제외했습니다: {{names}}',
  ],
  changeDay: ["Change this day's ride", '이날 차량 변경'],
  chooseStop: ['Choose a stop', '정류장 정하기'],
});
