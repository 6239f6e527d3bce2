import { noticeKind } from '../core/notice';
import type { ReportReason } from './schemas';
import { reportReasonWords } from './words';

interface Pinned {
  branchId: string;
  branchName: string;
  messageId: string;
  excerpt: string;
}

/** It quotes the message, and so is erased with it. Those stored by 1.0.0 name only the branch. */
type Reported = { branchName: string } & (
  | {
      messageId: string;
      authorName: string;
      excerpt: string;
      reason: ReportReason;
    }
  | { messageId?: undefined }
);

export const newsNotices = {
  news_pinned: noticeKind<Pinned>({
    en: data => [`Pinned news from ${data.branchName}`, data.excerpt],
    ko: (data, f) => [`${f.branch(data.branchName)} 새 공지`, data.excerpt],
    link: ({ branchId, messageId }) => ({ to: 'news', branchId, messageId }),
  }),
  message_reported: noticeKind<Reported>({
    en: data =>
      data.messageId === undefined
        ? [
            'A message was reported',
            `A parent asks you to review it in the ${data.branchName} room.`,
          ]
        : [
            `${data.authorName}: message reported`,
            `${reportReasonWords[data.reason][0]} · “${data.excerpt}”`,
          ],
    ko: (data, f) =>
      data.messageId === undefined
        ? [
            '메시지 신고가 접수되었습니다',
            `${f.branch(data.branchName)} 소식방의 메시지를 확인해 주세요.`,
          ]
        : [
            `${data.authorName} 님의 메시지가 신고되었습니다`,
            `${reportReasonWords[data.reason][1]} · “${data.excerpt}”`,
          ],
    link: ({ messageId }) => ({ to: 'reports', messageId }),
  }),
};
