import { shiftDay } from '../core/dates';
import { birthDay } from '../core/fields';
import { childBirthFault } from '../families/rules';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const EXCEL_DAY_ZERO = '1899-12-30';

/** Every way in which a text can be meant, each written year first. */
function readingsOf(text: string) {
  // Excel's count of days, or 090501 without its zero.
  if (/^\d{5}$/.test(text))
    return [shiftDay(EXCEL_DAY_ZERO, Number(text)), `0${text}`];

  const named = MONTHS.findIndex(month => text.includes(month)) + 1;
  const [a = '', b = '', c = '', ...more] = text.match(/\d+/g) ?? [];
  if (named && !c)
    return [a.length === 4 ? `${a}.${named}.${b}` : `${b}.${named}.${a}`];
  if (!c || more.length > 0 || /\p{L}/u.test(text)) return [text];

  const yearLast = [`${c}.${b}.${a}`, `${c}.${a}.${b}`];
  if (c.length === 4) return yearLast;
  // 16.5.1 is the Korean way, with the year first. Slashes are written in every order.
  return text.includes('/') ? [text, ...yearLast] : [text];
}

/** A pupil's birth date, if the text can mean only one. */
export function readBirthDate(typed: string, today: string) {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\st]+(오전 ?)?\d\d?:\d\d.*$|\s*생$|^'|(?<=^\d+)\.0$/g, '')
    .replace(/\p{Pd}/gu, '-');
  const days = [
    ...new Set(
      readingsOf(text).flatMap(
        reading => birthDay.safeParse(reading).data ?? [],
      ),
    ),
  ];
  const [day, other] = days
    .filter(each => !childBirthFault(each, today))
    .sort();
  if (day && other) return { fault: 'two_dates', days: [day, other] } as const;
  if (day) return { day };
  return {
    fault: (days[0] && childBirthFault(days[0], today)) || 'bad_birth_date',
  } as const;
}
