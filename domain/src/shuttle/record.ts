import * as z from 'zod';
import { firstDayOf, lastDayOf, shiftMonth } from '../core/dates';
import type { Language } from '../core/language';
import { type Run, runSchema } from './runs';

export const quarterField = z.string().regex(/^20\d\d-Q[1-4]$/);

export const quarterOf = (month: string) =>
  `${month.slice(0, 4)}-Q${Math.ceil(Number(month.slice(5, 7)) / 3)}`;

const firstMonthOf = (quarter: string) =>
  shiftMonth(`${quarter.slice(0, 4)}-01`, (Number(quarter.at(-1)) - 1) * 3);

export const shiftQuarter = (quarter: string, by: number) =>
  quarterOf(shiftMonth(firstMonthOf(quarter), by * 3));

export const daysOfQuarter = (quarter: string) => ({
  firstDay: firstDayOf(firstMonthOf(quarter)),
  lastDay: lastDayOf(shiftMonth(firstMonthOf(quarter), 2)),
});

export function quarterName(quarter: string, language: Language) {
  const [year, number] = quarter.split('-Q');
  return language === 'ko' ? `${year}년 ${number}분기` : `Q${number} ${year}`;
}

/** One line of a van's record. What nobody recorded is null, and is never filled in from the plan. */
export const recordedRunSchema = runSchema
  .pick({
    date: true,
    direction: true,
    classTime: true,
    driver: true,
    attendant: true,
    startedAt: true,
    finishedAt: true,
  })
  .extend({
    /** Only a `complete` run has had its belts and its empty van confirmed. */
    result: z.enum(['complete', 'unfinished', 'missing']),
    boarded: z.int().nullable(),
    gotOff: z.int().nullable(),
  });
export type RecordedRun = z.infer<typeof recordedRunSchema>;

/** The words that the record's screen and files share with notices. */
const WORDS = {
  record: ['Safe-operation record', '안전운행 기록'],
  to_class: ['To class', '등원'],
  home: ['Home', '하원'],
  date: ['Date', '운행일'],
  run: ['Run', '구분'],
  driver: ['Driver', '운전자'],
  attendant: ['Attendant', '동승 보호자'],
  startedAt: ['Left', '출발'],
  finishedAt: ['Finished', '종료'],
  boarded: ['Boarded', '승차'],
  gotOff: ['Got off', '하차'],
  belts: ['Belts', '안전띠 착용'],
  emptyVan: ['Empty van', '하차 확인'],
  checked: ['Checked', '확인'],
  result: ['Record', '기록 상태'],
  complete: ['Complete', '완료'],
  unfinished: ['Unfinished', '미종료'],
  missing: ['Missing', '기록 없음'],
  source: [
    'Made only from what staff recorded in HoopBell. It is not an official form.',
    '직원이 훕벨에 기록한 내용만으로 작성했으며, 법정 서식이 아닙니다.',
  ],
} as const;

export type ShuttleWord = keyof typeof WORDS;

export const shuttleWords =
  (language: Language) =>
  (word: ShuttleWord): string =>
    WORDS[word][language === 'ko' ? 1 : 0];

/** Van 1 · Home */
export const runName = (
  { vanName, direction }: Pick<Run, 'vanName' | 'direction'>,
  language: Language,
) => `${vanName} · ${shuttleWords(language)(direction)}`;
