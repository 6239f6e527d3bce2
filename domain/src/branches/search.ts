import { romanize } from 'es-hangul';
import { matchesSearch, searchKey } from '../core/search';
import { wordsOf } from '../core/text';
import { shortCities, withoutUnit } from './districts';
import type { Branch } from './schemas';

type Card = Pick<Branch, 'name' | 'district' | 'address'>;

const BRANCH_WORDS = ['지점', '점', 'branch'];
const BRANCH_ENDING = /(..) ?(지점|branch)$|(..)점$/;

const withoutBranchWord = (text: string) => text.replace(BRANCH_ENDING, '$1$3');
const words = (text: string) => wordsOf(text).map(shortCities);
const inBothScripts = (texts: string[]) => [...texts, ...texts.map(romanize)];

/** A typed word, the same without its ending, and whole Hangul names in Latin letters. */
function readings(word: string) {
  const forms = [word, withoutUnit(withoutBranchWord(word))];
  const names = forms.filter(form => /^[가-힣]{2,}$/.test(form));
  return [...forms, ...names.map(romanize)];
}

const begins = (text: string, word: string) =>
  searchKey(text).startsWith(searchKey(word));

function isNamedBy({ name, district }: Card, word: string) {
  const bare = withoutBranchWord(words(name).join(' '));
  const names = inBothScripts([bare]).flatMap(spelling =>
    BRANCH_WORDS.map(ending => spelling + ending),
  );
  const own = inBothScripts([name, district].map(text => words(text).join('')));
  return (
    names.some(full => begins(full, word)) ||
    readings(word).some(reading => matchesSearch(reading, ...own))
  );
}

const isAt = ({ address }: Card, word: string) =>
  inBothScripts(words(address ?? '')).some(place =>
    readings(word).some(reading => begins(place, reading)),
  );

/** The branches whose card has every word of a query, in Hangul or Latin letters. Those found only by their address come last. */
export function findBranches<B extends Card>(query: string, branches: B[]) {
  if (!query.trim()) return branches;
  // Taken word by word, "District A" would also find District B.
  const byPhrase = branches.filter(({ name, district }) =>
    matchesSearch(query, name, district),
  );
  if (words(query).length > 1 && byPhrase.length > 0) return byPhrase;

  const typed = words(query).filter(
    (word, index) =>
      index === 0 ||
      !BRANCH_WORDS.some(ending => word === 'ㅈ' || begins(ending, word)),
  );
  if (typed.length === 0) return [];
  const named = branches.filter(branch =>
    typed.every(word => isNamedBy(branch, word)),
  );
  const located = branches.filter(
    branch =>
      !named.includes(branch) &&
      typed.every(word => isNamedBy(branch, word) || isAt(branch, word)),
  );
  return [...named, ...located];
}
