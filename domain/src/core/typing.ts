import { time } from './fields';
import { fold } from './text';

// Each reader takes a value as an administrator types or pastes it, and gives
// its clean form or undefined.

const visible = (text: string) => text.replace(/\p{Cf}/gu, '');
const squeezed = (text: string) => fold(visible(text));

/** An hour typed as on a wall clock is taken to fall between 09:00 and 20:59. */
const FIRST_CLASS_HOUR = 9;

const MORNING = /^오전|a\.?m\.?$/;
const AFTERNOON = /^(오후|저녁)|p\.?m\.?$/;

/** 16:30, 1630, 4:30, 4.30 pm or 오후 4시 반. A leading zero, as in 07:30, means the morning. */
export function readTime(typed: string) {
  const text = squeezed(typed).replace('시반', ':30');
  const half = [MORNING, AFTERNOON].find(words => words.test(text));
  const [, hours, minutes = '00'] =
    /^(\d{1,2})(?:시|[:.시]?(\d{2})분?)?$/.exec(text.replace(half ?? '', '')) ??
    [];
  if (!hours) return undefined;

  let hour = Number(hours);
  if (half === MORNING) {
    if (hour > 12) return undefined;
    hour %= 12;
  } else if (half ? hour < 12 : hours[0] !== '0' && hour < FIRST_CLASS_HOUR) {
    hour += 12;
  }
  return time.safeParse(`${String(hour).padStart(2, '0')}:${minutes}`).data;
}

/** 160000, ₩160,000, 160,000원, 16.5만 or 16만 5천원. */
export function readWon(typed: string) {
  const text = squeezed(typed).replace(/^(₩|krw)|(원|won|krw)$/g, '');
  if (/^(\d+|\d{1,3}([,.]\d{3})+)$/.test(text))
    return Number(text.replace(/\D/g, ''));
  const [, myriads, thousands = 0] =
    /^(\d+(?:\.\d{1,4})?)만(?:(\d)천)?$/.exec(text) ?? [];
  return myriads
    ? Math.round(Number(myriads) * 10_000) + Number(thousands) * 1000
    : undefined;
}

/** 12, 12명, 60분 or 60 min. */
export function readCount(typed: string) {
  const digits = /^(\d{1,4})(명|분|min(ute)?s?)?$/.exec(squeezed(typed))?.[1];
  return digits ? Number(digits) : undefined;
}

/** A number, or part of one, as it is dialled within Korea. */
export const dialledDigits = (typed: string) =>
  squeezed(typed)
    .replace(/[\p{Pd}().]/gu, '')
    .replace(/^\+820?/, '0');

/** Any Korean number: 02-555-0134, 1588-0134 or a mobile. */
export function readPhone(typed: string) {
  const digits = dialledDigits(typed);
  const parts =
    /^0?(1[5-8]\d\d)(\d{4})$/.exec(digits) ??
    /^(02|050\d|0[13-8]\d)(\d{3,4})(\d{4})$/.exec(digits);
  return parts?.slice(1).join('-');
}

/** Each bank groups its digits in its own way, so the groups are kept. */
export function readBankAccount(typed: string) {
  const account = visible(typed)
    .normalize('NFKC')
    .trim()
    .replace(/[\s\p{Pd}]+/gu, '-');
  return /^\d(-?\d){7,15}$/.test(account) ? account : undefined;
}
