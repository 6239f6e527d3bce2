import type { ProblemTable } from '../core/problems';

export const staffProblems = {
  owner_needed: [
    403,
    'Only an owner can appoint or remove a manager or an owner.',
    '지점장과 대표는 대표만 지정하거나 해제할 수 있습니다.',
  ],
  last_owner: [
    409,
    'The academy needs an owner. Make someone else an owner first.',
    '대표가 한 명은 있어야 합니다. 다른 분을 먼저 대표로 지정해 주세요.',
  ],
  duty_changed: [
    409,
    'Someone has just changed this duty. Check it and try again.',
    '방금 다른 분이 직책을 변경했습니다. 확인 후 다시 시도해 주세요.',
  ],
} satisfies ProblemTable;
