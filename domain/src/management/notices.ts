import type { Formats } from '../core/formats';
import { noticeKind } from '../core/notice';
import type { Timetable } from './rules';

interface Dated {
  childId: string;
  date: string;
}

interface Place extends Dated {
  childName: string;
  title: string;
  startTime: string;
}

interface Days extends Dated {
  lastDay: string;
}

const calendar = ({ childId, date }: Dated) =>
  ({ to: 'attendance', childId, date }) as const;

const session = (place: Place, f: Formats) =>
  `${place.title} · ${f.day(place.date)} ${place.startTime}`;

const days = ({ date, lastDay }: Days, f: Formats) =>
  dayRange(date, lastDay, f);

/** Sat 6 Feb – Tue 9 Feb, or the one day. */
export const dayRange = (firstDay: string, lastDay: string, f: Formats) =>
  [...new Set([firstDay, lastDay])].map(f.day).join(' – ');

export const managementNotices = {
  session_cancelled: noticeKind<Place & { reason: string }>({
    en: (data, f) => [
      `${data.childName}: class cancelled`,
      `${session(data, f)} · ${data.reason}`,
    ],
    ko: (data, f) => [
      `${data.childName}: 휴강 안내`,
      `${session(data, f)} · ${data.reason}`,
    ],
    link: calendar,
  }),
  session_restored: noticeKind<Place>({
    en: (data, f) => [`${data.childName}: class is back on`, session(data, f)],
    ko: (data, f) => [
      `${data.childName}: 휴강 취소, 정상 수업`,
      session(data, f),
    ],
    link: calendar,
  }),
  days_closed: noticeKind<Days & { branchName: string; reason: string }>({
    en: (data, f) => [
      `No classes at ${data.branchName}`,
      `${days(data, f)} · ${data.reason}`,
    ],
    ko: (data, f) => [
      `${data.branchName} 지점 휴원 안내`,
      `${days(data, f)} · ${data.reason}`,
    ],
    link: calendar,
  }),
  days_reopened: noticeKind<Days & { branchName: string }>({
    en: (data, f) => [
      `${data.branchName} is open after all`,
      `${days(data, f)} · Classes meet as usual`,
    ],
    ko: (data, f) => [
      `${data.branchName} 지점 휴원 취소`,
      `${days(data, f)} · 정상 수업합니다`,
    ],
    link: calendar,
  }),
  timetable_changed: noticeKind<Place & Timetable>({
    en: (data, f) => [
      `${data.childName}: new class time`,
      `From ${f.date(data.date)}, ${data.title} meets on ${f.longWeekday(data.weekday)}s, ${f.timeSpan(data.startTime, data.durationMin)}.`,
    ],
    ko: (data, f) => [
      `${data.childName}: 수업 시간 변경`,
      `${f.date(data.date)}부터 ${data.title} 수업은 매주 ${f.longWeekday(data.weekday)} ${f.timeSpan(data.startTime, data.durationMin)}에 진행됩니다.`,
    ],
    link: calendar,
  }),
  fee_changed: noticeKind<{ title: string; from: number; to: number }>({
    en: ({ title, from, to }, f) => [
      `New fee for ${title}`,
      `From your next invoice it is ${f.won(to)} a month, in place of ${f.won(from)}.`,
    ],
    ko: ({ title, from, to }, f) => [
      `${title} 수강료 변경 안내`,
      `다음 청구분부터 월 수강료가 ${f.won(from)}에서 ${f.won(to)}으로 바뀝니다.`,
    ],
    link: () => ({ to: 'enrollments' }),
  }),
  class_retired: noticeKind<{
    childName: string;
    title: string;
    lastMonth: string | null;
    /** The family has paid for classes that will not be held. */
    prepaid: boolean;
  }>({
    en: ({ childName, title, lastMonth, prepaid }, f) => [
      `${title} ${lastMonth ? `ends after ${f.month(lastMonth)}` : 'has ended'}`,
      `${childName}'s enrollment ends with it, and no later month is billed.${prepaid ? ' Ask the branch about a refund for the classes you have paid for.' : ''}`,
    ],
    ko: ({ childName, title, lastMonth, prepaid }, f) => [
      `${title} 폐강 안내`,
      `${lastMonth ? `${f.month(lastMonth)} 수업을 끝으로` : '오늘부로'} 폐강되어 ${childName} 학생의 수강이 종료되며, 이후 수강료는 청구되지 않습니다.${prepaid ? ' 이미 납부한 수강료의 환불은 지점에 문의해 주세요.' : ''}`,
    ],
    link: () => ({ to: 'enrollments' }),
  }),
};
