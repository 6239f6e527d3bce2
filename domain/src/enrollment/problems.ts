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
} satisfies ProblemTable;
