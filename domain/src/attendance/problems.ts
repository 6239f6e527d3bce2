import type { ProblemTable } from '../core/problems';

export const attendanceProblems = {
  session_cancelled: [409, 'This session was cancelled.', '휴강된 수업입니다.'],
  left_roster: [
    422,
    'A child is no longer on this roster{names}, so nothing was saved. Check the list and save again.',
    '명단에 없는 학생{names}이 있어 저장하지 않았습니다. 명단을 확인하고 다시 저장해 주세요.',
  ],
  child_repeated: [
    422,
    'A child is listed twice.',
    '같은 학생이 두 번 들어 있습니다.',
  ],
  too_early_to_mark: [
    422,
    'A later day takes only riders and excused marks.',
    '수업일 전에는 차량 이용과 인정 결석만 저장할 수 있습니다.',
  ],
  roster_clash: [
    409,
    'Someone else marked the same child, so nothing was saved.',
    '다른 사람이 같은 학생의 출결을 바꿔 저장하지 않았습니다.',
  ],
  makeup_at_stake: [
    409,
    'This would withdraw a makeup for {names}, so nothing was saved.',
    '{names} 학생의 보강이 취소되는 변경이라 저장하지 않았습니다.',
  ],
  qr_unknown: [
    404,
    'This is not a HoopBell check-in code. Scan the one your coach is showing.',
    '훕벨 출석 코드가 아닙니다. 코치가 보여 주는 코드를 스캔해 주세요.',
  ],
  qr_expired: [
    409,
    "This code is not valid now. Ask the coach for today's code.",
    '지금은 사용할 수 없는 코드입니다. 코치에게 오늘의 코드를 요청해 주세요.',
  ],
  not_on_roster: [
    404,
    'Your child is not on the list for this class. Please ask the coach.',
    '이 수업 명단에 자녀가 없습니다. 코치에게 문의해 주세요.',
  ],
  session_over: [
    409,
    'This class has ended and the coach has recorded attendance. Ask the coach to change it.',
    '수업이 끝나 코치가 출결을 기록했습니다. 변경은 코치에게 문의해 주세요.',
  ],
  session_begun: [
    409,
    'This class has already started. Please call the branch.',
    '이미 시작된 수업입니다. 지점으로 연락해 주세요.',
  ],
  on_the_way: [
    409,
    'Your child has already boarded the van to this class. Please call the branch.',
    '자녀가 이미 등원 차량에 탔습니다. 지점으로 연락해 주세요.',
  ],
  no_class_in_days: [
    422,
    'No class is still to come on these days.',
    '선택한 기간에는 남은 수업이 없습니다.',
  ],
  absence_out_of_reach: [
    422,
    'Choose days in this month or the next two.',
    '이번 달부터 두 달 뒤까지의 날짜를 선택해 주세요.',
  ],
} satisfies ProblemTable;
