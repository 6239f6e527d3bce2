const WORD_JOINER = '\u2060';

/** Hangul's letters and syllables, and Hanja. */
const KOREAN = '\\u3131-\\u318E\\uAC00-\\uD7A3\\u4E00-\\u9FFF\\uF900-\\uFAFF';
const INSIDE_WORD = new RegExp(
  `[${KOREAN}](?=[${KOREAN}A-Za-z\\d])|[A-Za-z\\d](?=[${KOREAN}])`,
  'g',
);

/**
 * Android ends a line after any Korean syllable, and React Native has no setting
 * against that. An unseen joiner between syllables keeps each word on one line.
 */
export const joinSyllables = (text: string) =>
  text.replace(INSIDE_WORD, `$&${WORD_JOINER}`);

/** Lets an e-mail address that is too long for its line wrap before a dot of its name, or the @. */
export const wrappingAddress = (address: string) =>
  address.replace(/\.(?=.*@)|@/g, '\u200B$&');
