import { noticeKind } from '../core/notice';

interface ClassNoticeData {
  classNoticeId: string;
  title: string;
  body: string;
  /** Staff asked that its text or e-mail not wait for the morning. */
  urgent: boolean;
}

export const classNoticesNotices = {
  class_notice: noticeKind<ClassNoticeData>({
    en: ({ title, body }) => [`Notice for ${title}`, body],
    ko: ({ title, body }) => [`${title} 반 공지`, body],
    link: () => ({ to: 'inbox' }),
  }),
};
