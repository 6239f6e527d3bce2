import type { ProblemTable } from '../core/problems';

export const deskProblems = {
  desk_consent_required: [
    422,
    "Get the guardian's consent first, and tick this.",
    '보호자의 동의를 받은 뒤 체크해 주세요.',
  ],
  gender_needed: [
    422,
    "This class goes by gender. Enter the child's first.",
    '성별이 정해진 수업입니다. 학생의 성별을 먼저 입력해 주세요.',
  ],
  district_needed: [
    422,
    "This team goes by school district. Enter the child's first.",
    '학군별 팀 수업입니다. 학생의 학군을 먼저 입력해 주세요.',
  ],
  family_barred: [
    409,
    'This family is barred at this branch. Lift the bar first.',
    '이용이 제한된 회원입니다. 먼저 제한을 해제해 주세요.',
  ],
  contact_is_theirs: [
    409,
    'This family has joined, so its guardians keep their own name and number.',
    '이미 가입한 가족입니다. 이름과 번호는 보호자가 직접 수정합니다.',
  ],
  contact_corrected: [
    409,
    "A colleague has just changed this family's number. Check it and try again.",
    '방금 다른 직원이 이 가족의 번호를 바꿨습니다. 확인 후 다시 시도해 주세요.',
  ],
  number_of_other_family: [
    409,
    'This is the number of {name}.',
    '이미 {name} 님의 번호로 등록되어 있습니다.',
  ],
  details_are_theirs: [
    409,
    "A guardian has saved this child's details, so only a guardian can change them.",
    '보호자가 확인한 정보입니다. 보호자만 수정할 수 있습니다.',
  ],
  child_has_history: [
    409,
    "This family has joined and follows this child's records, so only a guardian can delete them.",
    '가입한 가족이 기록을 보고 있는 학생입니다. 보호자만 삭제할 수 있습니다.',
  ],
  child_has_open_money: [
    409,
    "Settle this child's tuition first: something is owed, or owed back.",
    '미납 또는 환불할 수강료가 있습니다. 먼저 정산해 주세요.',
  ],
  uniting_on_van: [
    409,
    '{name} is on the van just now. Try again once the ride is over.',
    '{name} 학생이 지금 차량에 타고 있습니다. 하차한 뒤 다시 시도해 주세요.',
  ],
  nobody_to_invite: [
    409,
    'There is no family left to invite.',
    '초대할 가족이 없습니다.',
  ],
} satisfies ProblemTable;
