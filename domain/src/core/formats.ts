import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import {
  after,
  firstDayOf,
  type Instant,
  localNoon,
  MINUTE,
  seoulDay,
  seoulInstant,
  seoulTime,
  shiftDay,
} from './dates';
import type { Language } from './language';

const A_SUNDAY = '2023-01-01';

/** A name that already says what it is. 병점, of two syllables, is a place. */
const SAYS_BRANCH = /(..점|본점|센터|캠퍼스|\b(branch|center|centre|campus))$/i;

function koreanGrade(grade: number) {
  if (grade <= 6) return `초${grade}`;
  return grade <= 9 ? `중${grade - 6}` : `고${grade - 9}`;
}

function formatsFor(language: Language) {
  const pick = <T>(english: T, korean: T) =>
    language === 'ko' ? korean : english;
  const pattern = (english: string, korean: string) => (day: string) =>
    format(localNoon(day), pick(english, korean), { locale: pick(enUS, ko) });
  const shortDate = pattern('d MMM', 'M월 d일');
  const weekdays: string[] = [];
  function grade(value: number) {
    if (value < 1) return pick('Starting school', '예비 초1');
    return value > 12
      ? pick('Graduated', '졸업')
      : pick(`Grade ${value}`, koreanGrade(value));
  }

  return {
    /** 21 Jan */
    shortDate,
    /** 21 January */
    date: pattern('d MMMM', 'M월 d일'),
    /** 21 January 2027 */
    fullDate: pattern('d MMMM yyyy', 'yyyy년 M월 d일'),
    /** Thu 21 Jan */
    day: pattern('EEE d MMM', 'M월 d일 (EEE)'),
    /** Thu, 21 January */
    longDay: pattern('EEE, d MMMM', 'M월 d일 EEEE'),
    /** January */
    month: (month: string) => pattern('MMMM', 'M월')(firstDayOf(month)),
    /** Jan */
    shortMonth: (month: string) => pattern('MMM', 'M월')(firstDayOf(month)),
    /** January 2027 */
    monthYear: (month: string) =>
      pattern('MMMM yyyy', 'yyyy년 M월')(firstDayOf(month)),
    /** Thu */
    weekday: (weekday: number) =>
      (weekdays[weekday] ??= pattern(
        'EEE',
        'EEE',
      )(shiftDay(A_SUNDAY, weekday))),
    /** Thursday */
    longWeekday: (weekday: number) =>
      pattern('EEEE', 'EEEE')(shiftDay(A_SUNDAY, weekday)),
    /** 21 Jan, 16:05 */
    moment: (instant: Instant) =>
      `${shortDate(seoulDay(instant))}${pick(',', '')} ${seoulTime(instant)}`,
    /** 16:00–17:00 */
    timeSpan: (startTime: string, minutes: number) =>
      `${startTime}–${seoulTime(after(seoulInstant(A_SUNDAY, startTime), minutes * MINUTE))}`,
    /** 60 min */
    minutes: (count: number) => pick(`${count} min`, `${count}분`),
    /** ₩140,000 */
    won(amount: number) {
      const digits = String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
      return pick(`₩${digits}`, `${digits}원`);
    },
    /** Gangnam branch; 대치점 stays as it is */
    branch: (name: string) =>
      SAYS_BRANCH.test(name) ? name : `${name} ${pick('branch', '지점')}`,
    /** Grade 4 */
    grade,
    shortGrade: (value: number) => grade(value).replace('Grade ', 'Gr '),
    /** Grades 3–4 */
    grades: (min: number, max: number) =>
      min === max
        ? grade(min)
        : pick(`Grades ${min}–${max}`, `${grade(min)}–${grade(max)}`),
  };
}

export type Formats = ReturnType<typeof formatsFor>;

export const formats: Record<Language, Formats> = {
  en: formatsFor('en'),
  ko: formatsFor('ko'),
};

/** One paragraph, of the sentences that apply. */
export const sentences = (...all: (string | false | null | undefined)[]) =>
  all.filter(Boolean).join(' ');
