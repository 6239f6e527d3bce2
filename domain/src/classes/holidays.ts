import * as z from 'zod';
import { shiftDay } from '../core/dates';
import * as field from '../core/fields';
import type { Language } from '../core/language';
import { closureSchema } from './schemas';

export const holidaySchema = z.object({
  firstDay: field.day,
  lastDay: field.day,
  name: z.string(),
  /** How many lessons the timetable puts on these days. */
  lessons: z.int(),
  /** The closure that covers them, which may be longer. */
  closure: closureSchema.nullable(),
});
export type Holiday = z.infer<typeof holidaySchema>;

/** By the gazette's name: what people call the day. A name that is not here is shown as gazetted. */
const NAMES: Record<string, Record<Language, string>> = {
  '1월 1일': { en: "New Year's Day", ko: '신정' },
  설날: { en: 'Seollal', ko: '설 연휴' },
  '3ㆍ1절': { en: 'March First Day', ko: '삼일절' },
  노동절: { en: 'Labour Day', ko: '노동절' },
  어린이날: { en: "Children's Day", ko: '어린이날' },
  '부처님 오신 날': { en: "Buddha's Birthday", ko: '부처님 오신 날' },
  현충일: { en: 'Memorial Day', ko: '현충일' },
  제헌절: { en: 'Constitution Day', ko: '제헌절' },
  광복절: { en: 'Liberation Day', ko: '광복절' },
  추석: { en: 'Chuseok', ko: '추석 연휴' },
  개천절: { en: 'National Foundation Day', ko: '개천절' },
  한글날: { en: 'Hangul Day', ko: '한글날' },
  기독탄신일: { en: 'Christmas', ko: '성탄절' },
  선거: { en: 'Election day', ko: '선거일' },
  임시공휴일: { en: 'Special holiday', ko: '임시공휴일' },
};

const feastOf = (gazetted: string, language: Language) =>
  Object.entries(NAMES).find(([name]) => gazetted.includes(name))?.[1][
    language
  ] ?? gazetted;

const SUBSTITUTE = { en: ' (substitute day)', ko: ' 대체공휴일' };

export interface GazettedDay extends Pick<Holiday, 'lessons' | 'closure'> {
  date: string;
  gazetted: string;
}

/** Joins the days of one feast, in order of date, unless only some of them are closed. */
export function holidaysOf(days: GazettedDay[], language: Language) {
  const holidays: Holiday[] = [];
  for (const { date, gazetted, lessons, closure } of days) {
    const feast = feastOf(gazetted, language);
    const last = holidays.at(-1);
    if (
      last?.name === feast &&
      last.lastDay === shiftDay(date, -1) &&
      last.closure?.id === closure?.id
    ) {
      last.lastDay = date;
      last.lessons += lessons;
      continue;
    }
    const name = gazetted.startsWith('대체공휴일')
      ? feast + SUBSTITUTE[language]
      : feast;
    holidays.push({ firstDay: date, lastDay: date, name, lessons, closure });
  }
  return holidays;
}
