import { strings } from '.';

export const fleetText = strings('fleet', {
  fleet: ['Vans and stops', '차량·정류장'],
  fleetHint: [
    'Usual rides, and the quarterly record',
    '정기 차량 배정, 분기별 운행 기록',
  ],
  vans: ['Vans', '차량'],
  stops: ['Stops', '정류장'],
  noVans: ['No van yet', '등록된 차량이 없습니다'],
  noVansHint: [
    'Add a van and its stops to plan runs, record who boards, and let families follow the ride.',
    '차량과 정류장을 등록하면 운행을 계획하고 승하차를 기록하며, 보호자도 이동 상황을 볼 수 있습니다.',
  ],
  addVan: ['Add a van', '차량 추가'],
  addStop: ['Add a stop', '정류장 추가'],
  addNamedStop: ['Add the stop “{{name}}”', '“{{name}}” 정류장 추가'],
  name: ['Name', '이름'],
  vanNameHint: ['As families know it, such as Van 1.', '예: 1호차'],
  stopNameHint: [
    'A spot that a driver can find, such as a gate or a block.',
    '예: 대치초 후문, 은마아파트 3동 앞',
  ],
  nameTaken: ['This name is already in the list.', '이미 등록된 이름입니다.'],
  seats: ['Seats for children', '학생 좌석 수'],
  seatsHint: [
    "Without the driver's and the attendant's.",
    '운전자와 동승자 좌석은 제외합니다.',
  ],
  seatCount: [{ one: '1 seat', other: '{{count}} seats' }, '{{count}}석'],
  plate: ['Number plate (optional)', '차량 번호 (선택)'],
  saved: ['Saved: {{name}}', '저장했습니다: {{name}}'],
  retired: ['Not in use', '사용 중지'],
  retire: ['Take out of use', '사용 중지'],
  retireHint: [
    'It can no longer be chosen. Its past runs stay, and you can put it back.',
    '더 이상 배정할 수 없습니다. 지난 운행 기록은 남으며 다시 사용할 수 있습니다.',
  ],
  restore: ['Put back in use', '다시 사용'],
  usualHint: [
    'Who rides to each class, and from where',
    '수업별 탑승 학생과 정류장',
  ],

  previousQuarter: ['Previous quarter', '이전 분기'],
  nextQuarter: ['Next quarter', '다음 분기'],
  noRuns: ['No runs in this quarter', '이 분기에는 운행이 없습니다'],
  noRunsHint: [
    'Each run appears here once its time has come.',
    '운행 시각이 지나면 여기에 표시됩니다.',
  ],
  carried: [
    '{{boarded}} boarded, {{gotOff}} got off',
    '승차 {{boarded}}명, 하차 {{gotOff}}명',
  ],
  pdf: ['PDF', 'PDF'],
  xlsx: ['Excel', '엑셀'],

  waiting: ['Waiting for you', '확인이 필요한 배정'],
  ridesWaiting: [
    {
      one: '1 usual ride is waiting for you',
      other: '{{count}} usual rides are waiting for you',
    },
    '확인이 필요한 정기 차량 {{count}}건',
  ],
  checkTimes: ['Check times', '시간 확인'],
  moveRides: [
    {
      one: 'Move 1 ride with the class',
      other: 'Move {{count}} rides with the class',
    },
    '차량 배정 {{count}}건 수업에 맞춰 옮기기',
  ],
  moveRidesTitle: ['Move rides with the class', '차량 시간 함께 옮기기'],
  moveRidesMessage: [
    'Vans and stops stay, and each time moves as far as the class did, on days changed by hand too. The families are told, so check that the vans are free then.',
    '차량과 정류장은 그대로 두고, 따로 바꾼 날을 포함해 수업이 옮겨진 만큼 시간을 옮깁니다. 가족에게 알림이 가니 그 시간에 운행할 수 있는지 확인해 주세요.',
  ],
  moveAndTell: ['Move and tell', '옮기고 알리기'],
  ridesMoved: ['The rides are moved', '차량 시간을 옮겼습니다'],
  checkTimesHint: [
    'The class has moved, or these times do not fit it. Check them and save.',
    '수업 시간이 바뀌었거나 차량 시간이 수업과 맞지 않습니다. 확인 후 저장해 주세요.',
  ],
  byWeekday: ['By weekday', '요일별'],
  noPupils: [
    'Nobody is enrolled on this weekday',
    '이 요일에는 수강생이 없습니다',
  ],
  noPupilsHint: ['Choose another day.', '다른 요일을 선택해 주세요.'],
  usualRide: ['Usual ride', '정기 차량'],
  familyAsks: ['The family asks', '보호자 신청'],
  useRequest: ['Fill in as asked', '신청대로 채우기'],
  decline: ['Decline', '반려'],
  declineTitle: ['Decline the request', '신청 반려'],
  declineMessage: [
    "{{name}}'s rides stay as they are.",
    '{{name}} 학생의 차량 배정은 바뀌지 않습니다.',
  ],
  declineHint: ['The family will read this.', '보호자에게 전달됩니다.'],
  declined: ['The family has been told', '보호자에게 안내했습니다'],
  van: ['Van', '차량'],
  time_to_class: ['Pick-up time', '승차 시간'],
  time_home: ['Drop-off time', '하차 시간'],
  load: [
    '{{riders}} of {{seats}} seats, with this child',
    '이 학생 포함 {{seats}}석 중 {{riders}}석',
  ],
  usualEffect: [
    'Saving ticks the shuttle box in every coming session, except where someone has unticked it, and tells the family.',
    '저장하면 앞으로의 모든 수업에 차량 칸이 체크되고(직접 해제한 날 제외) 보호자에게 안내됩니다.',
  ],
  dayEffect: [
    'For this day only, and the family is told. To take the child off altogether, a coach unticks the roster.',
    '이날만 적용되며 보호자에게 안내됩니다. 아예 타지 않으면 코치가 출석부에서 체크를 해제합니다.',
  ],
  rideSaved: [
    "{{name}}'s ride is saved",
    '{{name}} 학생의 차량 배정을 저장했습니다',
  ],
  end: ['End the usual ride', '정기 차량 종료'],
  endMessage: [
    '{{name}} comes off the coming runs for {{title}}, and the family is told. A day that a coach ticked by hand stays ticked, and will need a stop.',
    '{{name}} 학생이 앞으로의 {{title}} 차량에서 빠지고 보호자에게 안내됩니다. 코치가 직접 체크한 날은 체크가 남으며 정류장을 다시 정해야 합니다.',
  ],
  ended: [
    "{{name}}'s usual ride has ended",
    '{{name}} 학생의 정기 차량을 종료했습니다',
  ],
  backToUsual: ['Back to the usual ride', '정기 배정으로 되돌리기'],
});
