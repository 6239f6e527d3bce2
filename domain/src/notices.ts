import { attendanceNotices } from './attendance/notices';
import { authNotices } from './auth/notices';
import { formats } from './core/formats';
import type { Language } from './core/language';
import type { NoticeKind } from './core/notice';
import { enrollmentNotices } from './enrollment/notices';
import { familyNotices } from './family/notices';
import { makeupsNotices } from './makeups/notices';
import { managementNotices } from './management/notices';
import { newsNotices } from './news/notices';
import { tuitionNotices } from './tuition/notices';

const kinds = {
  ...attendanceNotices,
  ...authNotices,
  ...managementNotices,
  ...newsNotices,
  ...makeupsNotices,
  ...tuitionNotices,
  ...enrollmentNotices,
  ...familyNotices,
};

type Kinds = typeof kinds;
type NoticeData = { [K in keyof Kinds]: Parameters<Kinds[K]['link']>[0] };

export type NoticeContent<K extends keyof Kinds = keyof Kinds> = {
  [P in K]: { kind: P; data: NoticeData[P] };
}[K];

const wordings: { [K in keyof Kinds]: NoticeKind<NoticeData[K]> } = kinds;

export function wordNotice<K extends keyof Kinds>(
  { kind, data }: NoticeContent<K>,
  language: Language,
) {
  const [title, body] = wordings[kind][language](data, formats[language]);
  return { title, body, link: wordings[kind].link(data) };
}
