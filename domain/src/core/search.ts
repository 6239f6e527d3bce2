import { disassemble, getChoseong } from 'es-hangul';

/** The dots that a Cheonjiin keyboard shows while a vowel is half made. */
const IGNORED = /[\s\u318d\u119e\u11a2]/g;

/**
 * Text spelled out letter by letter, so that 가, 강ㄴ and 강나 all begin 강남.
 * Consonants alone keep their own code points, and so match only initials.
 */
export function searchKey(text: string) {
  const letters = disassemble(text.normalize('NFC')).replace(IGNORED, '');
  return /^[ㄱ-ㅎ]+$/.test(letters)
    ? letters
    : letters.normalize('NFKD').toLowerCase();
}

const searchText = (texts: string[]) =>
  texts
    .flatMap(text => [text, getChoseong(text)])
    .map(searchKey)
    .join('\n');

/** What a branch is found by: its name and district, and the initials of their Hangul. */
export const branchSearchText = (branch: { name: string; district: string }) =>
  searchText([branch.name, branch.district]);

export const matchesSearch = (query: string, ...texts: string[]) =>
  searchText(texts).includes(searchKey(query));
