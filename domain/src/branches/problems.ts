import type { ProblemTable } from '../core/problems';

export const branchesProblems = {
  bad_branch_phone: [
    422,
    'Enter the number with its area code, like 02-555-0134.',
    '02-555-0134처럼 지역 번호부터 입력해 주세요.',
  ],
  bad_registration_number: [
    422,
    'Enter its ten digits, like 123-45-67890.',
    '123-45-67890처럼 숫자 10자리를 입력해 주세요.',
  ],
  bad_bank_account: [
    422,
    'An account number has 8 to 16 digits.',
    '계좌번호는 숫자 8~16자리입니다.',
  ],
  bank_incomplete: [
    422,
    'Families need this too to make a transfer.',
    '계좌 이체를 받으려면 이 항목도 필요합니다.',
  ],
  branch_name_taken: [
    409,
    'Another branch has this name.',
    '같은 이름의 지점이 있습니다.',
  ],
  branch_in_use: [
    409,
    'This branch has classes, families, messages or staff, so it cannot be removed. You can rename it.',
    '수업, 회원, 소식 또는 직원이 있는 지점은 삭제할 수 없습니다. 이름은 바꿀 수 있습니다.',
  ],
} satisfies ProblemTable;
