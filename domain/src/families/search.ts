import { matchesSearch } from '../core/search';
import { dialledDigits } from '../core/typing';
import type { FamilySummary } from './directory';

/** The part of a number that was typed, if that is what it is. */
export const searchedDigits = (query: string) =>
  /^\d+$/.exec(dialledDigits(query))?.[0];

/** Part of a name, its Hangul initials, or part of the number however that is written. */
export function matchesFamily(
  query: string,
  family: Pick<FamilySummary, 'name' | 'phone' | 'childNames'>,
) {
  const digits = searchedDigits(query);
  return digits
    ? family.phone.replaceAll('-', '').includes(digits)
    : matchesSearch(query, family.name, ...family.childNames);
}
