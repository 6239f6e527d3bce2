import type { Formats } from '../core/formats';
import { noticeKind } from '../core/notice';
import { creditGiven, type CreditNews, creditTakenBack } from './credit';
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

type SessionName = Pick<Place, 'title' | 'date' | 'startTime'>;

/** The id is missing from notices stored by 1.0.0. */
interface OfEnrollment {
  enrollmentId?: string;
}

const enrollment = ({ enrollmentId }: OfEnrollment) =>
  ({ to: 'enrollments', enrollmentId }) as const;

const session = (place: SessionName, f: Formats) =>
  `${place.title} · ${f.day(place.date)} ${place.startTime}`;

const sessions = (list: SessionName[], f: Formats) =>
  list.map(each => session(each, f)).join(', ');

const days = ({ date, lastDay }: Days, f: Formats) =>
  dayRange(date, lastDay, f);

/** Sat 6 Feb – Tue 9 Feb, or the one day. */
export const dayRange = (firstDay: string, lastDay: string, f: Formats) =>
  [...new Set([firstDay, lastDay])].map(f.day).join(' – ');

export const classesNotices = {
  session_cancelled: noticeKind<Place & CreditNews & { reason: string }>({
    en: (data, f) => [
      `${data.childName}: class cancelled`,
      `${session(data, f)} · ${data.reason}${creditGiven.en(data, f)}`,
    ],
    ko: (data, f) => [
      `${data.childName}: 휴강 안내`,
      `${session(data, f)} · ${data.reason}${creditGiven.ko(data, f)}`,
    ],
    link: calendar,
  }),
  session_restored: noticeKind<Place & CreditNews>({
    en: (data, f) => [
      `${data.childName}: class is back on`,
      session(data, f) + creditTakenBack.en(data, f),
    ],
    ko: (data, f) => [
      `${data.childName}: 휴강 취소, 정상 수업`,
      session(data, f) + creditTakenBack.ko(data, f),
    ],
    link: calendar,
  }),
  days_closed: noticeKind<
    CreditNews & Days & { branchName: string; reason: string }
  >({
    en: (data, f) => [
      `No classes at ${data.branchName}`,
      `${days(data, f)} · ${data.reason}${creditGiven.en(data, f)}`,
    ],
    ko: (data, f) => [
      `${f.branch(data.branchName)} 휴관 안내`,
      `${days(data, f)} · ${data.reason}${creditGiven.ko(data, f)}`,
    ],
    link: calendar,
  }),
  days_reopened: noticeKind<
    CreditNews & Days & { branchName: string; stillCancelled?: SessionName[] }
  >({
    en: (data, f) => [
      `${data.branchName} is open after all`,
      `${days(data, f)} · ${data.stillCancelled?.length ? `Still cancelled: ${sessions(data.stillCancelled, f)}` : 'Classes meet as usual'}${creditTakenBack.en(data, f)}`,
    ],
    ko: (data, f) => [
      `${f.branch(data.branchName)} 휴관 취소`,
      `${days(data, f)} · ${data.stillCancelled?.length ? `다음 수업은 그대로 휴강합니다: ${sessions(data.stillCancelled, f)}` : '정상 수업합니다'}${creditTakenBack.ko(data, f)}`,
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
  fee_changed: noticeKind<
    OfEnrollment & { title: string; from: number; to: number }
  >({
    en: ({ title, from, to }, f) => [
      `New fee for ${title}`,
      `From your next invoice it is ${f.won(to)} a month, in place of ${f.won(from)}.${to < from ? ' Any unpaid invoice for a coming month is lowered too.' : ''}`,
    ],
    ko: ({ title, from, to }, f) => [
      `${title} 수강료 변경 안내`,
      `다음 청구분부터 월 수강료가 ${f.won(from)}에서 ${f.won(to)}으로 바뀝니다.${to < from ? ' 이미 청구된 다음 달 이후의 미납 수강료에도 적용됩니다.' : ''}`,
    ],
    link: enrollment,
  }),
  class_retired: noticeKind<
    OfEnrollment & {
      childName: string;
      title: string;
      lastMonth: string | null;
      /** Only in notices that 1.0.0 stored, which left a paid month's refund to the branch. */
      prepaid?: boolean;
      /** What the branch owes back for lessons that will not be held. */
      refundDue?: number;
    }
  >({
    en: ({ childName, title, lastMonth, prepaid, refundDue }, f) => [
      `${title} ${lastMonth ? `ends after ${f.month(lastMonth)}` : 'has ended'}`,
      `${childName}'s enrollment ends with it, and no later month is billed.${refundDue ? ` The branch owes you a refund of ${f.won(refundDue)}.` : ''}${prepaid ? ' Ask the branch about a refund for the classes you have paid for.' : ''}`,
    ],
    ko: ({ childName, title, lastMonth, prepaid, refundDue }, f) => [
      `${title} 폐강 안내`,
      `${lastMonth ? `${f.month(lastMonth)} 수업을 끝으로` : '오늘부로'} 폐강되어 ${childName} 학생의 수강이 종료되며, 이후 수강료는 청구되지 않습니다.${refundDue ? ` 납부하신 ${f.won(refundDue)}은 지점에서 환불해 드립니다.` : ''}${prepaid ? ' 이미 납부한 수강료의 환불은 지점에 문의해 주세요.' : ''}`,
    ],
    link: enrollment,
  }),
};
