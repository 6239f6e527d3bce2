import * as z from 'zod';
import type { ProblemCode } from '../problems';
import { LANGUAGES } from './language';
import { normalizeMobile } from './phone';
import { characterCount, hasUnprintable, isBlank, tidy, visible } from './text';

// The rules of each kind of input, shared by forms and the server. A message is
// a problem code, which either side turns into the reader's language.

export const because = (code: ProblemCode) => ({ error: code });

/** A string that `read` turns into its clean form, or refuses with `code`. */
export const typed = <T>(
  read: (text: string) => T | undefined,
  code: ProblemCode,
) =>
  z
    .string()
    .max(320, because('too_long'))
    .transform((text, context) => {
      const value = read(visible(text));
      if (value !== undefined) return value;
      context.addIssue({
        code: 'custom',
        message: isBlank(text) ? 'required' : code,
      });
      return z.NEVER;
    });

const printable = (schema: z.ZodString, max: number) =>
  schema
    .refine(text => characterCount(text) <= max, because('too_long'))
    .refine(text => !hasUnprintable(text), because('unprintable'));

/** One required line, such as a name. */
export const line = (max: number) =>
  printable(z.string().overwrite(tidy).min(1, because('required')), max);

/** Free text that may be empty and keeps its line breaks. */
export const paragraph = (max: number) =>
  printable(
    z
      .string()
      .overwrite(text => (isBlank(text) ? '' : text))
      .normalize('NFC')
      .trim(),
    max,
  );

export const id = z.uuid().toLowerCase();
export const day = z.iso
  .date(because('bad_date'))
  .regex(/^(19|20)/, because('bad_date'));
export const month = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, because('bad_month'));
export const time = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, because('bad_time'));
export const instant = z.iso.datetime({ offset: true });
export const language = z.enum(LANGUAGES);
export const mobile = typed(normalizeMobile, 'bad_phone');

const emailAddress = z.email().max(254);
export const email = typed(
  text =>
    emailAddress.safeParse(text.normalize('NFKC').trim().toLowerCase()).data,
  'bad_email',
);

/** Reads a date typed year first. `fullYear` may complete a year of two digits. */
function readDay(text: string, fullYear = (year: string) => year) {
  const clean = text.normalize('NFKC').trim();
  const [, year = '', ...rest] =
    /^(\d{4}|\d{2})(\d{2})(\d{2})$/.exec(clean) ??
    /^(\d{4}|\d{2})[-./년\s]+(\d{1,2})[-./월\s]+(\d{1,2})\s*[.일]?$/.exec(
      clean,
    ) ??
    [];
  return day.safeParse(
    [fullYear(year), ...rest.map(part => part.padStart(2, '0'))].join('-'),
  ).data;
}

/** 19850312, 1985.3.12, 1985-03-12 or 1985년 3월 12일. The year comes first, in full. */
export const typedDay = typed(readDay, 'bad_date');

const birthYear = (year: string) => year.padStart(4, year < '40' ? '20' : '19');

/** A typed day, or 850312 as on a resident card, where the year is one of 1940 to 2039. */
export const birthDay = typed(text => readDay(text, birthYear), 'bad_date');

/** A field that may be left out or left empty; both give null. */
export const blankable = <T>(schema: z.ZodType<T, string>) =>
  z
    .string()
    .nullish()
    .transform(text => (text && !isBlank(text) ? text : null))
    .pipe(schema.nullable());
