import { visible } from '../core/text';

const MONTH = '(?:0[1-9]|1[0-2])';
const DAY = '[0-3]\\d';
const DIGIT = '[\\d*●○x]';

const ANYWHERE = [
  // With its dash, any thirteen digits.
  `(\\d{6})\\s*\\p{Pd}\\s*\\d${DIGIT}{6}`,
  // A date in any style and a second half, perhaps mistyped. U+1173 is ㅡ, typed for a dash.
  `((?:19|20)?\\d\\d[-./]?${MONTH}[-./]?${DAY})(?:[^\\p{L}\\d]|\\u1173){1,3}[1-8]${DIGIT}{4,7}`,
  // Run together. A spreadsheet may have dropped the leading zero.
  `((?:20\\d\\d|\\d\\d?)${MONTH}${DAY})[\\s._/]*[1-8]${DIGIT}{6}`,
].map(pattern => new RegExp(`(?<!\\d)${pattern}(?!\\d)`, 'giu'));

/** Where a birth date belongs, part of such a number, or a mistyped one, counts too. */
const AS_BIRTH_DATE = /^(\d{6})(?:\s*\p{Pd}.*|\s+\d.*|\d{3,}|\d[*●○x]+)$/iu;

/** Some lists give the second half a column of its own. */
const SECOND_HALF = /^\p{Pd}?\s*[1-8]\d{6}$/u;

/** How a spreadsheet can save thirteen digits in a CSV. */
const SCIENTIFIC = /^\d\.\d{8,}e\+?1[12]$/i;

/** Cuts every resident registration number in a text down to its birth date. */
export function withoutResidentNumbers(text: string, isBirthDate = false) {
  if (!/\p{Nd}{5}/u.test(text)) return text;
  const plain = visible(text).normalize('NFKC');
  if (isBirthDate && SECOND_HALF.test(plain)) return '*******';
  const cut = [...ANYWHERE, ...(isBirthDate ? [AS_BIRTH_DATE] : [])].reduce(
    (rest, number) =>
      rest.replace(number, (_, birth: string) => birth.padStart(6, '0')),
    plain.replace(SCIENTIFIC, number => String(Number(number))),
  );
  return cut === plain ? text : cut;
}
