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
  not_born: [
    422,
    'This date is in the future.',
    '오늘 이후의 날짜는 입력할 수 없습니다.',
  ],
  password_needed: [
    422,
    'Enter your password to change your number or e-mail.',
    '연락처를 바꾸려면 비밀번호를 입력해 주세요.',
  ],
  child_exists: [
    409,
    'You have already added this child.',
    '이미 등록된 자녀입니다.',
  ],
  too_many_children: [
    409,
    'An account can hold {most} children at most.',
    '자녀는 {most}명까지 등록할 수 있습니다.',
  ],
  child_enrolled: [
    409,
    'This child is still enrolled in {classes}. Cancel that first.',
    '수강 중인 수업({classes})을 먼저 취소해 주세요.',
  ],
} satisfies ProblemTable;
