import {
  holidaysOf,
  type Language,
  lastClosableDay,
  seoulDay,
  weekdayOf,
} from '@hoopbell/domain';
import * as gazette from '@hyunbinseo/holidays-kr/all';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { closuresFrom } from './closures';

/** Every public holiday that had been gazetted when this server was built, in order. */
const GAZETTED = Object.values<Record<string, readonly string[]>>(gazette)
  .flatMap(year => Object.entries(year))
  .map(([date, names]) => ({ date, gazetted: names.join(', ') }));

export const isPublicHoliday = (day: string) =>
  GAZETTED.some(({ date }) => date === day);

const LAST_GAZETTED_DAY = `${GAZETTED.at(-1)?.date.slice(0, 4)}-12-31`;

/** The public holidays that a branch could close, from today to a year ahead. */
export async function holidaysAhead(
  db: Db,
  branchId: string,
  today: string,
  language: Language,
) {
  const [closures, classes] = await Promise.all([
    closuresFrom(db, branchId, today).execute(),
    db
      .selectFrom('classes')
      .select(['weekday', 'active', 'meetsUntil'])
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('branchId', '=', branchId)
      .groupBy(['weekday', 'active', 'meetsUntil'])
      .execute(),
  ]);
  const lastDate = lastClosableDay(today);
  const days = GAZETTED.filter(({ date }) => today <= date && date <= lastDate);
  return holidaysOf(
    days.map(({ date, gazetted }) => ({
      date,
      gazetted,
      lessons: classes
        .filter(
          ({ weekday, active, meetsUntil }) =>
            weekday === weekdayOf(date) &&
            (active || date <= (meetsUntil ?? '')),
        )
        .reduce((lessons, { count }) => lessons + count, 0),
      closure:
        closures.find(
          ({ firstDay, lastDay }) => firstDay <= date && date <= lastDay,
        ) ?? null,
    })),
    language,
  );
}

export async function listHolidays(
  { db, clock, language }: CallerContext,
  { id }: { id: string },
) {
  const today = seoulDay(clock.now());
  const lastDay = lastClosableDay(today);
  return {
    items: await holidaysAhead(db, id, today, language),
    knownUntil: lastDay < LAST_GAZETTED_DAY ? lastDay : LAST_GAZETTED_DAY,
  };
}
