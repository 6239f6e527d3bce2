import type { ProblemTable } from '../core/problems';

export const importsProblems = {
  no_children_in_file: [
    422,
    "No list of children was found in this file. It needs a row for each child, with a name and a guardian's mobile number.",
    '파일에서 원생 명단을 찾지 못했습니다. 학생마다 한 행에 이름과 보호자 휴대폰 번호가 있어야 합니다.',
  ],
  import_committed: [
    409,
    'This file has been imported already.',
    '이미 등록을 마친 파일입니다.',
  ],
  import_expired: [
    409,
    'This preview is no longer kept. Choose the file again.',
    '미리보기 보관 기간이 지났습니다. 파일을 다시 선택해 주세요.',
  ],
  import_changed: [
    409,
    'Nothing was imported, because seats or records have just changed. Check the preview again.',
    '방금 정원이나 원생 정보가 바뀌어 등록하지 않았습니다. 미리보기를 다시 확인해 주세요.',
  ],
  import_not_committed: [
    409,
    'This file has not been imported, so there is nothing to undo.',
    '아직 등록하지 않은 파일이라 취소할 내용이 없습니다.',
  ],
  import_has_marks: [
    409,
    'This import can no longer be undone: {name} has been marked on a roster.',
    '{name} 학생의 출결 기록이 있어 일괄 등록을 취소할 수 없습니다.',
  ],
  import_has_money: [
    409,
    'This import can no longer be undone: tuition has been recorded for {name}.',
    '{name} 학생의 수납 기록이 있어 일괄 등록을 취소할 수 없습니다.',
  ],
  import_has_guardians: [
    409,
    "This import can no longer be undone: {name}'s family has joined.",
    '{name} 학생의 가족이 이미 가입해 일괄 등록을 취소할 수 없습니다.',
  ],
  import_built_on: [
    409,
    "This import can no longer be undone: {name}'s records have been added to since.",
    '등록 이후 {name} 학생에게 추가된 기록이 있어 일괄 등록을 취소할 수 없습니다.',
  ],

  // The rest are said of one row.
  bad_birth_date: [
    422,
    'This is not a date. Write it year first, like 2016.05.01.',
    '날짜로 읽을 수 없습니다. 2016.05.01처럼 연도부터 적어 주세요.',
  ],
  two_dates: [
    422,
    'This could be {one} or {other}. Write it year first, like 2016.05.01.',
    '{one}인지 {other}인지 알 수 없습니다. 2016.05.01처럼 연도부터 적어 주세요.',
  ],
  birth_against_grade: [
    422,
    'Read year first, this does not fit the grade. Write the year in full, like 2016.05.01.',
    '학년과 맞지 않는 생년월일입니다. 2016.05.01처럼 연도를 네 자리로 적어 주세요.',
  ],
  bad_grade: [
    422,
    "Write today's grade, from 1 to 12, or like 초4 or 중1.",
    '초4, 중1처럼 현재 학년을 적어 주세요.',
  ],
  two_grades: [
    422,
    'By the birth date this may be a year of middle or high school. Write it like Grade 7 or 중1.',
    '생년월일로 보면 중·고등학생일 수 있습니다. 초1, 중1처럼 적어 주세요.',
  ],
  bad_gender: [422, 'Write M or F.', '남 또는 여로 적어 주세요.'],
  bad_name: [422, 'This is not a name.', '이름으로 읽을 수 없습니다.'],
  two_names: [
    422,
    'This looks like two children. Give each a row.',
    '두 명이 함께 적혀 있습니다. 한 행에 한 명씩 적어 주세요.',
  ],
  two_numbers: [
    422,
    "There are two numbers here. Keep the one that the family's invitation should go to.",
    '번호가 두 개입니다. 초대를 받을 번호 하나만 남겨 주세요.',
  ],
  formula_error: [
    422,
    "This is a formula's error, not a value.",
    '수식 오류가 들어 있습니다.',
  ],
  not_attending: [
    422,
    'The list says that this child is not attending. Clear the status to import the row anyway.',
    '재원 중이 아닌 학생입니다. 그래도 등록하려면 상태를 지워 주세요.',
  ],
  unknown_class: [
    422,
    'No class has this name. Choose or create one for it.',
    '이 이름의 수업이 없습니다. 수업을 연결하거나 새로 만들어 주세요.',
  ],
  which_class: [
    422,
    'Several classes have this name. Choose which is meant.',
    '이름이 같은 수업이 여러 개입니다. 어느 수업인지 선택해 주세요.',
  ],
  left_class: [
    409,
    'This child has left this class. To bring them back, enroll them from their family page.',
    '이 수업을 그만둔 학생입니다. 다시 다닌다면 회원 정보에서 수강 등록해 주세요.',
  ],
  child_was_deleted: [
    409,
    "This child's record has been deleted since an earlier list.",
    '이전에 등록되었다가 삭제된 학생입니다.',
  ],
  which_namesake: [
    422,
    'This number has two children of this name. Add the birth date.',
    '이 번호에 이름이 같은 학생이 둘 있습니다. 생년월일을 적어 주세요.',
  ],
  other_birth_date: [
    409,
    'This family has a child of this name with another birth date. Clear the date if it is the same child.',
    '이 가족에 이름은 같고 생년월일이 다른 학생이 있습니다. 같은 학생이면 생년월일을 지워 주세요.',
  ],
  other_number: [
    409,
    'A child of this name and birth date is in this class under {phone}. Use that number if it is the same child.',
    '이름과 생년월일이 같은 학생이 {phone} 번호로 이 수업에 등록되어 있습니다. 같은 학생이면 그 번호로 고쳐 주세요.',
  ],
  rows_disagree: [
    422,
    'An earlier row for this child says something else. If they are two children, add their birth dates.',
    '같은 학생의 앞 행과 내용이 다릅니다. 다른 학생이라면 각각 생년월일을 적어 주세요.',
  ],
  same_family_unsure: [
    409,
    'An account at this branch has this number, unconfirmed. Say whether it is the same family.',
    '이 번호로 가입한 회원이 있지만 인증되지 않은 번호입니다. 같은 가족인지 선택해 주세요.',
  ],
  shared_family_unsure: [
    409,
    'The account with this number shares its family with another guardian. Say whether the child belongs to that family.',
    '이 번호의 회원은 다른 보호자와 가족을 함께 이용합니다. 그 가족의 학생인지 선택해 주세요.',
  ],
  number_overused: [
    409,
    'One number can have {most} children at most. Give each family its own.',
    '한 번호에는 {most}명까지 등록할 수 있습니다. 가족마다 실제 번호를 적어 주세요.',
  ],
  left_out: [422, 'You left this row out.', '등록에서 제외한 행입니다.'],
} satisfies ProblemTable;
