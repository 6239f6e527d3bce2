import { noticeKind } from '../core/notice';

interface InRoom {
  branchId: string;
  branchName: string;
}

const link = ({ branchId }: InRoom) => ({ to: 'news', branchId }) as const;

export const newsNotices = {
  news_pinned: noticeKind<InRoom & { messageId: string; excerpt: string }>({
    en: data => [`Pinned news from ${data.branchName}`, data.excerpt],
    ko: data => [`${data.branchName} 지점 새 공지`, data.excerpt],
    link,
  }),
  message_reported: noticeKind<InRoom>({
    en: data => [
      'A message was reported',
      `Review it under Reports in the ${data.branchName} room.`,
    ],
    ko: data => [
      '메시지 신고가 접수되었습니다',
      `${data.branchName} 지점 소식방의 신고 관리에서 확인해 주세요.`,
    ],
    link,
  }),
};
