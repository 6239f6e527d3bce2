import { dayRange } from '../classes/notices';
import type { Formats } from '../core/formats';
import { noticeKind } from '../core/notice';
import type { Mark } from './schemas';

interface Changed {
  childId: string;
  childName: string;
  title: string;
  date: string;
  /** Each is left out when it did not change. */
  status?: Mark | null;
  shuttle?: boolean;
  /** The session was over by then, so a ride is a record and no longer a plan. */
  ended?: boolean;
  /** Of an absence that earns a makeup: the last day to request it. */
  makeupBy?: string;
}

interface Told extends Pick<
  Changed,
  'childId' | 'childName' | 'title' | 'date'
> {
  startTime: string;
  byStaff: boolean;
  /** The day of the last session, when it is about several. */
  lastDay?: string;
  coming: boolean;
}

const toldSessions = ({ title, date, startTime, lastDay }: Told, f: Formats) =>
  lastDay
    ? dayRange(date, lastDay, f)
    : `${title} · ${f.day(date)} ${startTime}`;

const calendar = ({ childId, date }: Pick<Changed, 'childId' | 'date'>) =>
  ({ to: 'attendance', childId, date }) as const;

type Phrases = Record<Mark | 'cleared' | 'riding' | 'notRiding', string>;

function headline({ childName, status, shuttle }: Changed, phrases: Phrases) {
  const parts = [
    status !== undefined && phrases[status ?? 'cleared'],
    shuttle !== undefined && phrases[shuttle ? 'riding' : 'notRiding'],
  ];
  return `${childName}: ${parts.filter(Boolean).join(', ')}`;
}

export const attendanceNotices = {
  attendance_changed: noticeKind<Changed>({
    en: (data, f) => [
      headline(data, {
        present: 'present',
        absent: 'absent',
        excused: 'excused',
        cleared: 'mark removed',
        riding: 'on the shuttle',
        notRiding: 'off the shuttle',
      }),
      `${data.title} · ${f.day(data.date)}${data.makeupBy ? `. You can request a makeup until ${f.date(data.makeupBy)}.` : ''}`,
    ],
    ko: (data, f) => [
      headline(data, {
        present: '출석',
        absent: '결석',
        excused: '인정 결석',
        cleared: '출결 기록 취소',
        riding: data.ended ? '차량 이용' : '차량 이용 예정',
        notRiding: '차량 이용 취소',
      }),
      `${data.title} · ${f.day(data.date)}${data.makeupBy ? `. ${f.date(data.makeupBy)}까지 보강을 신청할 수 있습니다.` : ''}`,
    ],
    link: calendar,
  }),
  absence_told: noticeKind<Told>({
    en: (data, f) => [
      `${data.childName} ${data.coming ? 'is coming after all' : "can't come"}`,
      `${toldSessions(data, f)}. ${data.byStaff ? 'The academy has noted it for you.' : 'Another guardian has told the coach.'}`,
    ],
    ko: (data, f) => [
      `${data.childName}: ${data.coming ? '결석 알림 취소' : '결석 예정'}`,
      `${toldSessions(data, f)}. ${data.byStaff ? '지점에서 대신 입력했습니다.' : '다른 보호자가 코치에게 알렸습니다.'}`,
    ],
    link: calendar,
  }),
};
