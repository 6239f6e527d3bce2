import { seoulDay, seoulTime, shiftDay } from '../core/dates';
import { typedDay } from '../core/fields';
import { fold, tidy } from '../core/text';
import { readWon } from '../core/typing';

// Each reader takes a cell as a bank writes it or Excel saves it again, and gives its clean form or undefined.

const plain = (cell: string) =>
  tidy(cell).normalize('NFKC').toLowerCase().replace(/^'/, '');

const EXCEL_DAY_ZERO = '1899-12-30';
const SECONDS_A_DAY = 86_400;

/** 08:31:10, or 08:31 where the seconds are not given. */
export function readClock(cell: string) {
  const text = plain(cell);
  if (/^0?\.\d+$/.test(text))
    return new Date(Math.round(Number(text) * SECONDS_A_DAY) * 1000)
      .toISOString()
      .slice(11, 19);
  const bare = text.replace(/오전|오후|[ap]\.?m\.?|\s/g, '');
  const [, hours, ...rest] =
    /^(\d\d?)[:시]([0-5]?\d)(?:[:분]([0-5]?\d)(?:\.\d+)?초?|분)?$/.exec(bare) ??
    /^(\d\d?)([0-5]\d)([0-5]\d)$/.exec(bare) ??
    [];
  let hour = Number(hours);
  if (!hours || hour > 23) return undefined;
  if (/오전|a/.test(text)) hour %= 12;
  if (/오후|p/.test(text)) hour = (hour % 12) + 12;
  return [String(hour), ...rest.filter(Boolean)]
    .map(part => part.padStart(2, '0'))
    .join(':');
}

const WITH_ZONE = /^\d{4}-\d\d-\d\d[t ][\d:.]+(z|[+-]\d\d:\d\d)$/;
const YEAR_FIRST =
  /^(20\d{6}|(?:20\d\d ?[-./년]|[2-9]\d[-.]) ?\d\d? ?[-./월] ?\d\d?(?: ?[.일])?)[ t]*(.*)$/;

/** A day, with or without its time. The year comes first, since 01/02/2027 could be two days. */
export function readWrittenMoment(cell: string) {
  const text = plain(cell).replace(
    /\([월화수목금토일]\)|[월화수목금토일]요일/,
    ' ',
  );
  const instant =
    WITH_ZONE.test(text) && Date.parse(text.toUpperCase().replace(' ', 'T'));
  if (instant)
    return {
      day: seoulDay(instant),
      time: seoulTime(instant) + new Date(instant).toISOString().slice(16, 19),
    };
  const [, date, clock] = YEAR_FIRST.exec(text) ?? [];
  const day = date && typedDay.safeParse(date.replace(/^\d\d\D/, '20$&')).data;
  const time = clock ? readClock(clock) : null;
  return day && time !== undefined ? { day, time } : undefined;
}

/** The same in a column that is known to hold dates, where a bare number is Excel's count of days. */
export function readMoment(cell: string) {
  const [, days, fraction] = /^(4\d{4})(\.\d+)?$/.exec(plain(cell)) ?? [];
  if (!days) return readWrittenMoment(cell);
  return {
    day: shiftDay(EXCEL_DAY_ZERO, Number(days)),
    time: (Number(fraction) > 0 && readClock(fraction ?? '')) || null,
  };
}

/** Whole won, below 0 for money that went out. An empty cell or a dash is 0. */
export function readBankAmount(cell: string) {
  // CP949 has the won sign where ASCII has the backslash.
  const text = fold(cell)
    .replace(/['’₩\\원]|krw/g, '')
    .replace(/[\p{Pd}−△▲]/gu, '-');
  if (/^-?$/.test(text)) return 0;
  const unsigned = text.replace(/^\((.*)\)$/, '$1').replace(/^-|-$/, '');
  const amount = readWon(unsigned.replace(/^\+|[.,]00?$/g, ''));
  if (amount === undefined || !Number.isSafeInteger(amount)) return undefined;
  return unsigned === text ? amount : -amount;
}

export function readDirection(cell: string) {
  if (/출금|지급|withdraw|debit|^(출|out)$/.test(fold(cell))) return 'out';
  return /입금|이자|deposit|credit|^(입|in)$/.test(fold(cell))
    ? 'in'
    : undefined;
}
