import { lastDayOf, monthOf } from '../core/dates';
import { formats } from '../core/formats';
import type { Language } from '../core/language';
import { attendanceRate } from './rules';
import type { ReportList, ReportRow } from './schemas';
import { type ReportWord, reportWords } from './words';

/** One column of a list: `value` goes into a spreadsheet, and `text` on a screen. */
export interface ReportFact {
  name: ReportWord;
  numeric?: boolean;
  value(row: ReportRow): string | number;
  text(row: ReportRow): string;
}

/** "Tigers · Thu 16:00" */
export const classAndSlot = (
  { title, weekday, startTime }: Omit<ReportRow['classes'][number], 'id'>,
  language: Language,
) => `${title} · ${formats[language].weekday(weekday)} ${startTime}`;

export function reasonsToCall(
  { absentRunning, unpaidMonths, owed = 0, leavesOn }: ReportRow,
  language: Language,
) {
  const f = formats[language];
  const korean = language === 'ko';
  const last =
    leavesOn &&
    (leavesOn === lastDayOf(monthOf(leavesOn))
      ? f.month(monthOf(leavesOn))
      : f.date(leavesOn));
  return [
    absentRunning && (korean ? '3회 연속 결석' : 'Absent three times running'),
    unpaidMonths &&
      `${unpaidMonths}${korean ? '개월 미납' : ' months unpaid,'} ${f.won(owed)}`,
    last && (korean ? `${last}까지 수강 후 퇴원` : `Leaves after ${last}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What a list says of each child, beyond who they are. */
export function factsOfList(
  list: ReportList,
  language: Language,
): ReportFact[] {
  const f = formats[language];
  const word = reportWords(language);
  const fact = <V extends string | number>(
    name: ReportWord,
    value: (row: ReportRow) => V,
    show: (value: V) => string = String,
  ) => ({ name, value, text: (row: ReportRow) => show(value(row)) });
  const numeric = (each: ReportFact) => ({ ...each, numeric: true });
  const day = (name: ReportWord) =>
    fact(name, row => row.day ?? '', f.fullDate);

  switch (list) {
    case 'billed':
    case 'collected':
    case 'refunded':
    case 'owed':
      return (['billed', 'collected', 'refunded', 'owed'] as const).map(name =>
        numeric(fact(name, row => row[name] ?? 0, f.won)),
      );
    case 'children':
    case 'seats':
      return [fact('standing', row => word(row.standing ?? 'enrolled'))];
    case 'joined':
      return [day('firstDay')];
    case 'left':
      return [day('lastDay')];
    case 'attendance':
      return [
        ...(['present', 'absent', 'excused'] as const).map(name =>
          fact(name, row => row[name] ?? 0),
        ),
        fact('attendance', attendanceRate),
      ].map(numeric);
    case 'waiting':
      return [fact('position', row => row.position ?? 0), day('since')];
    case 'calls':
      return [fact('why', row => reasonsToCall(row, language))];
  }
}
