import type { ProblemTable } from '../core/problems';

export const enrollmentProblems = {
  already_enrolled: [
    409,
    'This child is already enrolled in this class.',
    '이미 수강 신청한 수업입니다.',
  ],
  class_full: [409, 'This class is full.', '정원이 마감되었습니다.'],
  graduated: [
    422,
    'Classes are for children up to grade 12.',
    '고3까지만 수강 신청할 수 있습니다.',
  ],
  wrong_grade: [
    422,
    'This class is for other grades.',
    '대상 학년이 아닙니다.',
  ],
  wrong_gender: [
    422,
    "This class is not for this child's gender.",
    '대상 성별이 아닙니다.',
  ],
  wrong_district: [
    422,
    'This team is for another school district.',
    '다른 학군의 팀 수업입니다.',
  ],
  bad_start_month: [
    422,
    'Start this month or in one of the next two.',
    '이번 달부터 두 달 뒤까지만 시작할 수 있습니다.',
  ],
  no_sessions_left: [
    422,
    'This class has no sessions left in that month. Start in a later one.',
    '그 달에는 남은 수업이 없습니다. 다른 달을 선택해 주세요.',
  ],
  too_many_unpaid_seats: [
    409,
    'Your family already holds {most} unpaid seats. Pay for one or cancel one first.',
    '결제하지 않은 수강 신청이 {most}건 있습니다. 먼저 결제하거나 취소해 주세요.',
  ],
  enrollment_over: [
    409,
    'This enrollment is already over.',
    '이미 종료되었거나 취소된 수강입니다.',
  ],
  enrollment_unpaid: [
    409,
    'This enrollment has not begun. Cancel it instead.',
    '아직 결제 전인 수강입니다. 신청을 취소해 주세요.',
  ],
  enrollment_unsettled: [
    409,
    'A payment for {title} is still being confirmed. Try again once it is settled.',
    '{title} 수강료 결제를 확인하고 있습니다. 확인이 끝난 뒤 다시 시도해 주세요.',
  ],
  enrollment_changed: [
    409,
    'This enrollment has just changed. Check it and try again.',
    '방금 수강 정보가 바뀌었습니다. 확인 후 다시 시도해 주세요.',
  ],
  end_too_early: [
    422,
    'The last month cannot be before {month}.',
    '마지막 수강 월은 {month}부터 선택할 수 있습니다.',
  ],
  end_set_by_branch: [
    409,
    'The branch has set the last month. Ask them if you would like to stay longer.',
    '지점에서 정한 종료 월입니다. 연장은 지점에 문의해 주세요.',
  ],
} satisfies ProblemTable;
