import type { ProblemTable } from '../core/problems';

export const shuttleProblems = {
  bad_seats: [
    422,
    'Enter 1 to 60 seats.',
    '좌석 수는 1~60 사이로 입력해 주세요.',
  ],
  pick_up_too_late: [
    422,
    'Pick-up must be before the class starts.',
    '승차 시간은 수업 시작 전이어야 합니다.',
  ],
  drop_off_too_early: [
    422,
    'Drop-off must be after the class ends.',
    '하차 시간은 수업 종료 후여야 합니다.',
  ],
  unknown_van: [
    422,
    "Choose one of this branch's vans that is in use.",
    '이 지점에서 운행 중인 차량을 선택해 주세요.',
  ],
  unknown_stop: [
    422,
    "Choose one of this branch's stops that is in use.",
    '이 지점에서 사용 중인 정류장을 선택해 주세요.',
  ],
  say_where: [
    422,
    'Say where the van should stop.',
    '원하는 승하차 장소를 적어 주세요.',
  ],
  no_direction: [
    422,
    'Choose at least one direction.',
    '등원과 하원 중 하나 이상을 선택해 주세요.',
  ],
  no_vans: [
    409,
    'This branch runs no van at present.',
    '이 지점은 현재 차량을 운행하지 않습니다.',
  ],
  still_ridden: [
    409,
    'This is still used for {names}. Change their rides first.',
    '{names} 학생이 이용 중입니다. 차량 배정을 먼저 바꿔 주세요.',
  ],
  ride_changed: [
    409,
    'This ride, its request or its class has just changed, so nothing was saved. Check it and try again.',
    '방금 차량 배정, 신청 내용 또는 수업 시간이 바뀌어 저장하지 않았습니다. 확인 후 다시 시도해 주세요.',
  ],
  not_a_rider: [
    409,
    'This child is not down for the shuttle at this session.',
    '이 수업의 차량 이용 학생이 아닙니다.',
  ],
  ride_over: [
    409,
    'That ride is over, so it cannot be changed.',
    '이미 끝난 운행은 바꿀 수 없습니다.',
  ],
  already_boarded: [
    409,
    'Your child has already boarded. Please call the branch.',
    '자녀가 이미 탑승했습니다. 지점으로 전화해 주세요.',
  ],
  van_under_way: [
    409,
    'The van is already under way and may not stop. Please call the branch.',
    '차량이 이미 출발해 정차하지 못할 수 있습니다. 지점으로 전화해 주세요.',
  ],
  unknown_rider: [
    422,
    'This child has never been enrolled at this branch.',
    '이 지점에 등록된 적이 없는 학생입니다.',
  ],
  event_in_future: [
    422,
    "This is dated in the future. Check the phone's clock.",
    '미래 시각으로 기록되었습니다. 휴대폰의 시계를 확인해 주세요.',
  ],
  too_many_events: [
    422,
    'This run holds as many records as it can.',
    '이 운행에는 기록을 더 추가할 수 없습니다.',
  ],
} satisfies ProblemTable;
