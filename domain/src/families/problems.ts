import type { ProblemTable } from '../core/problems';

export const familiesProblems = {
  under_age: [
    422,
    'You must be 20 or older to create an account.',
    '만 20세 이상만 가입할 수 있습니다.',
  ],
  adults_only: [
    422,
    'Check the year. You must be 20 or older.',
    '보호자는 만 20세 이상이어야 합니다. 출생 연도를 확인해 주세요.',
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
  not_school_age: [
    422,
    'Check the year. A child born then is not of school age.',
    '초·중·고 학생의 생년월일이 아닙니다. 출생 연도를 확인해 주세요.',
  ],
  grade_outdated: [
    422,
    'Choose the grade again for this school year.',
    '이번 학년도의 학년을 다시 선택해 주세요.',
  ],
  outside_class_rule: [
    409,
    'With this change the child no longer fits {classes}.',
    '이렇게 바꾸면 수강 중인 수업({classes})의 조건과 맞지 않습니다.',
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
  deletion_changed: [
    409,
    'Nothing was deleted, because the details above have just changed. Read them again first.',
    '위 내용이 방금 바뀌어 삭제하지 않았습니다. 다시 확인해 주세요.',
  ],
  child_not_home: [
    409,
    'The shuttle has yet to bring {name} home today. Try again after that.',
    '{name} 학생이 오늘 아직 차량으로 귀가하지 않았습니다. 귀가한 뒤 다시 시도해 주세요.',
  ],
  child_enrolled: [
    409,
    'This child is still enrolled in {classes}. Cancel that first.',
    '수강 중인 수업({classes})을 먼저 취소해 주세요.',
  ],
} satisfies ProblemTable;
