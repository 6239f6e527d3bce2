import type { ProblemTable } from '../core/problems';

export const recoveryProblems = {
  out_of_reach: [
    403,
    'This account is your own, or has a duty that you could not give. Ask an owner.',
    '본인 계정이거나 직접 지정할 수 없는 직책의 계정입니다. 대표에게 요청해 주세요.',
  ],
  number_confirmed: [
    409,
    'The account has confirmed this number by code, so only its holder can change it.',
    '인증을 마친 번호는 계정 본인만 바꿀 수 있습니다.',
  ],
  number_in_use: [
    409,
    'The account with this number has enrollments or a duty, so only its own branch can act. Ask the academy to correct its number.',
    '이 번호의 계정에는 수강 또는 근무 내역이 있어 소속 지점만 처리할 수 있습니다. 아카데미에 번호 정정을 요청해 주세요.',
  ],
  number_unused: [
    409,
    'No account has this number, so it is free already.',
    '이 번호를 쓰는 계정이 없어 바로 가입할 수 있습니다.',
  ],
  number_replaced: [
    409,
    "The account's number has just been changed. Check it first.",
    '방금 이 계정의 번호가 바뀌었습니다. 먼저 확인해 주세요.',
  ],
  number_needed: [
    409,
    'The account has no mobile number. Enter its right one first.',
    '계정에 휴대폰 번호가 없습니다. 올바른 번호를 먼저 입력해 주세요.',
  ],
} satisfies ProblemTable;
