import type { ProblemTable } from '../core/problems';

export const makeupsProblems = {
  not_an_absence: [
    422,
    'Only a class marked absent can be made up.',
    '결석으로 기록된 수업만 보강을 신청할 수 있습니다.',
  ],
  missed_makeup: [
    422,
    'A missed makeup cannot be made up again.',
    '보강 수업은 다시 보강할 수 없습니다.',
  ],
  makeup_too_late: [
    422,
    'A makeup must be requested within 30 days of the absence.',
    '보강은 결석일로부터 30일 안에 신청할 수 있습니다.',
  ],
  makeup_requested: [
    409,
    'A makeup was already requested for this absence.',
    '이 결석은 이미 보강을 신청했습니다.',
  ],
  makeup_settled: [
    409,
    'This request has already been decided or withdrawn.',
    '이미 처리되었거나 철회된 신청입니다.',
  ],
  makeup_moved: [
    409,
    'This request is no longer for that slot. Look at it again before you decide.',
    '신청한 보강 시간이 변경되었습니다. 신청 내용을 다시 확인해 주세요.',
  ],
  makeup_taken: [
    409,
    'This makeup has already started.',
    '이미 시작된 보강입니다.',
  ],
  slot_turned_down: [
    409,
    'The branch has asked for another slot than this one.',
    '지점에서 다른 시간을 요청한 수업입니다.',
  ],
  slot_elsewhere: [
    422,
    'Pick a slot at the branch of the missed class.',
    '결석한 수업과 같은 지점의 수업을 선택해 주세요.',
  ],
  slot_cancelled: [
    409,
    'The chosen class was cancelled or moved.',
    '선택한 수업이 휴강되었거나 시간이 바뀌었습니다.',
  ],
  slot_passed: [
    409,
    'The time of the chosen class has passed.',
    '선택한 수업 시간이 지났습니다.',
  ],
  slot_unsuited: [
    409,
    "The chosen class is not for the child's grade or gender.",
    '선택한 수업이 학생의 학년이나 성별에 맞지 않습니다.',
  ],
  slot_joined: [
    409,
    'The child already has {title} at that time.',
    '그 시간에는 이미 {title} 수업이 있습니다.',
  ],
  slot_full: [
    409,
    'The chosen class has filled up.',
    '선택한 수업의 정원이 찼습니다.',
  ],
} satisfies ProblemTable;
