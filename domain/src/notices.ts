import { attendanceNotices } from './attendance/notices';
import { authNotices } from './auth/notices';
import { careNotices } from './care/notices';
import { classesNotices } from './classes/notices';
import { classNoticesNotices } from './classNotices/notices';
import { formats } from './core/formats';
import type { Language } from './core/language';
import type { NoticeKind } from './core/notice';
import { enrollmentNotices } from './enrollment/notices';
import { deskNotices } from './families/deskNotices';
import { familiesNotices } from './families/notices';
import { guardiansNotices } from './guardians/notices';
import { makeupsNotices } from './makeups/notices';
import { newsNotices } from './news/notices';
import { recoveryNotices } from './recovery/notices';
import { shuttleNotices } from './shuttle/notices';
import { staffNotices } from './staff/notices';
import { termDeskNotices } from './term/deskNotices';
import { termNotices } from './term/notices';
import { tuitionNotices } from './tuition/notices';

const kinds = {
  ...attendanceNotices,
  ...authNotices,
  ...classesNotices,
  ...classNoticesNotices,
  ...newsNotices,
  ...makeupsNotices,
  ...shuttleNotices,
  ...tuitionNotices,
  ...enrollmentNotices,
  ...termNotices,
  ...termDeskNotices,
  ...familiesNotices,
  ...deskNotices,
  ...staffNotices,
  ...recoveryNotices,
  ...guardiansNotices,
  ...careNotices,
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
  // `notify` adds this to the data of any notice to a branch's staff.
  const { workplaceId } = data as { workplaceId?: string };
  return { title, body, link: wordings[kind].link(data), workplaceId };
}
