import { noticeKind } from '../core/notice';

export const careNotices = {
  care_note_saved: noticeKind<{
    childId: string;
    childName: string;
    byStaff: boolean;
  }>({
    en: ({ childName, byStaff }) => [
      `${childName}'s care note has changed`,
      `${byStaff ? 'The branch' : 'Another guardian'} saved it. Please check that it is right.`,
    ],
    ko: ({ childName, byStaff }) => [
      `${childName} 학생의 돌봄 메모가 변경되었습니다`,
      `${byStaff ? '지점에서' : '다른 보호자가'} 수정했습니다. 내용이 맞는지 확인해 주세요.`,
    ],
    link: ({ childId }) => ({ to: 'careNote', childId }),
  }),
};
