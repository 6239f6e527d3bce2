/** How a name is stored. NFC leaves lone jamo (ㅎ, ㆍ) as they were typed. */
export const tidy = (text: string) =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Equal for texts that differ only in case, spacing or Unicode form. */
export const fold = (text: string) =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');

/** Counts an emoji once, as PostgreSQL does. */
export const characterCount = (text: string) => [...text].length;

/** Control characters and halves of surrogate pairs, which no keyboard types. */
export const hasUnprintable = (text: string) =>
  /[\p{Cc}\p{Cs}]/u.test(text.replace(/[\n\r\t]/g, ''));
