/** Hangul fillers and the empty Braille cell: letters by their code, and blanks to the eye. */
const FILLERS = /[\u115f\u1160\u2800\u3164\uffa0]/g;

/** Zero-width spaces, soft hyphens and direction marks. Joiners are not among them, since emoji need those. */
const STRAY = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Drops the invisible characters that come along when text is pasted. */
export const visible = (text: string) =>
  text.replace(STRAY, '').replace(FILLERS, ' ');

/** Nothing of this text would show on a screen. */
export const isBlank = (text: string) =>
  /^[\s\p{Cf}\p{M}]*$/u.test(visible(text));

/** How a name is stored. NFC leaves lone jamo (ㅎ, ㆍ) as they were typed. */
export const tidy = (text: string) =>
  isBlank(text)
    ? ''
    : visible(text).normalize('NFC').replace(/\s+/g, ' ').trim();

/** The words of a place's name or address, in lower case and without punctuation. */
export const wordsOf = (text: string) =>
  tidy(text)
    .replace(/[！-～]+/g, wide => wide.normalize('NFKC'))
    .toLowerCase()
    .split(/[ ,.·()/\u2010-\u2015-]+/)
    .filter(Boolean);

/** Equal for texts that differ only in case, spacing, invisible characters or Unicode form. */
export const fold = (text: string) =>
  visible(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]|\u034f|[\ufe00-\ufe0f]/gu, '');

/** Counts an emoji once, as PostgreSQL does. */
export const characterCount = (text: string) => [...text].length;

/** Control characters and halves of surrogate pairs, which no keyboard types. */
export const hasUnprintable = (text: string) =>
  /[\p{Cc}\p{Cs}]/u.test(text.replace(/[\n\r\t]/g, ''));
