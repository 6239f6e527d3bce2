import { noticeKind } from '../core/notice';

interface Pinned {
  branchId: string;
  branchName: string;
  messageId: string;
  excerpt: string;
}

export const newsNotices = {
  news_pinned: noticeKind<Pinned>({
    en: data => [`Pinned news from ${data.branchName}`, data.excerpt],
    ko: data => [`${data.branchName} 지점 새 공지`, data.excerpt],
    link: ({ branchId }) => ({ to: 'news', branchId }),
  }),
  message_reported: noticeKind<{ branchName: string }>({
    en: data => [
      'A message was reported',
      `A parent asks you to review it in the ${data.branchName} room.`,
    ],
    ko: data => [
      '메시지 신고가 접수되었습니다',
      `${data.branchName} 지점 소식방의 메시지를 확인해 주세요.`,
    ],
    link: () => ({ to: 'reports' }),
  }),
};
