import type { ProblemTable } from '../core/problems';

export const invitationsProblems = {
  bad_invitation_code: [
    422,
    'Enter the ten English letters and digits of the code, or paste the whole message.',
    '영문과 숫자로 된 초대 코드 10자리를 입력하거나, 받은 메시지를 그대로 붙여 넣어 주세요.',
  ],
  invitation_unknown: [
    422,
    'This invitation is mistyped, used, revoked or expired. Check it, or ask for a new one.',
    '잘못 입력했거나 이미 사용, 취소 또는 만료된 초대입니다. 코드를 확인하거나 초대를 다시 요청해 주세요.',
  ],
  invitation_other_number: [
    422,
    'This invitation is for another mobile number. Use the one that was invited, or ask for a new invitation.',
    '다른 휴대폰 번호로 보낸 초대입니다. 초대받은 번호를 사용하거나 초대를 다시 요청해 주세요.',
  ],
  invite_own_number: [
    422,
    "An invitation goes to the family's own number. Correct that first if it is wrong.",
    '초대는 등록된 보호자 번호로만 보낼 수 있습니다. 번호가 틀렸다면 먼저 수정해 주세요.',
  ],
  family_has_joined: [
    409,
    'This family has joined, so its own guardians invite others.',
    '이미 가입한 가족입니다. 다른 보호자는 가족이 직접 초대합니다.',
  ],
  duty_above_inviter: [
    403,
    'Only the owner invites managers and owners.',
    '지점장과 대표 초대는 대표만 관리할 수 있습니다.',
  ],
  too_many_invitations: [
    409,
    'A branch can have {most} open staff invitations. Revoke one first.',
    '대기 중인 직원 초대는 {most}건까지 가능합니다. 기존 초대를 먼저 취소해 주세요.',
  ],
} satisfies ProblemTable;
