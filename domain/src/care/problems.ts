import type { ProblemTable } from '../core/problems';

export const careProblems = {
  health_consent_required: [
    422,
    'Health details are kept only with this consent. Agree, or empty both fields.',
    '건강 정보는 별도 동의가 있어야 저장됩니다. 동의하거나 두 항목을 비워 주세요.',
  ],
  care_note_changed: [
    409,
    'Someone else has just changed this note, so nothing was saved. Check it and save again.',
    '방금 다른 분이 메모를 수정해 저장하지 않았습니다. 확인 후 다시 저장해 주세요.',
  ],
} satisfies ProblemTable;
