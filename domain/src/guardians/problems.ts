import type { ProblemTable } from '../core/problems';

export const guardiansProblems = {
  view_only: [
    403,
    'Only a guardian with full access can do that.',
    '전체 권한이 있는 보호자만 할 수 있습니다.',
  ],
  not_your_card: [
    403,
    "This auto-pay is on another guardian's card. Cancel it to start one on your own.",
    '다른 보호자의 카드로 신청한 자동 결제입니다. 내 카드로 바꾸려면 해지한 뒤 다시 신청해 주세요.',
  ],
  no_child_to_enroll: [
    409,
    'Add a child of your own to see what a class offers.',
    '내 자녀를 등록한 뒤 수업 정보를 확인할 수 있습니다.',
  ],
  already_guardian: [
    409,
    'This number already belongs to a guardian of this family.',
    '이미 이 가족의 보호자로 등록된 번호입니다.',
  ],
  too_many_guardians: [
    409,
    'A family can have {most} guardians, counting those who are invited.',
    '보호자는 초대 중인 분을 포함해 {most}명까지 등록할 수 있습니다.',
  ],
  first_guardian: [
    403,
    'The first guardian keeps full access until the branch removes them. Please call your branch.',
    '대표 보호자는 지점에서만 변경할 수 있습니다. 지점에 문의해 주세요.',
  ],
  first_cannot_leave: [
    409,
    'You are the first guardian. Ask your branch to take you out of the family.',
    '대표 보호자는 직접 나갈 수 없습니다. 지점에 해제를 요청해 주세요.',
  ],
  last_guardian: [
    409,
    'Nobody else has full access, so the children would be left with no guardian.',
    '전체 권한이 있는 다른 보호자가 없어 해제할 수 없습니다.',
  ],
  removal_changed: [
    409,
    'Nothing was changed, because their auto-pay has just changed. Read the above again first.',
    '자동 결제 내역이 방금 바뀌어 처리하지 않았습니다. 위 내용을 다시 확인해 주세요.',
  ],
} satisfies ProblemTable;
