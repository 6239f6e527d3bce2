import type { ProblemTable } from '../core/problems';

export const familyProblems = {
  under_age: [
    422,
    'You must be 20 or older to create an account.',
    '만 20세 이상만 가입할 수 있습니다.',
  ],
  consent_required: [
    422,
    'We need your agreement to continue.',
    '계속하려면 동의가 필요합니다.',
  ],
  phone_taken: [
    409,
    'This number already has an account.',
    '이미 가입된 번호입니다.',
  ],
} satisfies ProblemTable;
