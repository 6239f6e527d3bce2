import type { ProblemTable } from '../core/problems';

export const barsProblems = {
  barred: [
    403,
    'This branch has barred your account from enrolling and from its room. Please call the branch.',
    '이 지점의 수강 신청과 소식방 이용이 제한된 계정입니다. 지점에 문의해 주세요.',
  ],
  staff_not_barred: [
    409,
    "The branch's own staff cannot be barred.",
    '지점 운영진은 이용을 제한할 수 없습니다.',
  ],
} satisfies ProblemTable;
