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
}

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
      `${data.title} · ${f.day(data.date)}`,
    ],
    ko: (data, f) => [
      headline(data, {
        present: '출석',
        absent: '결석',
        excused: '공결',
        cleared: '출결 기록 취소',
        riding: '차량 탑승',
        notRiding: '차량 탑승 취소',
      }),
      `${data.title} · ${f.day(data.date)}`,
    ],
    link: ({ childId, date }) => ({ to: 'attendance', childId, date }),
  }),
};
