import { matchesSearch } from '../core/search';
import { dialledDigits } from '../core/typing';
import type { LedgerRow } from './schemas';

const HANGUL = /^[가-힣]+$/;

/**
 * What a family puts as the sender of a transfer: a child's name and the end of its number,
 * as in 김민준1001. Banks cut a long one short, so in Hangul it has seven characters at most.
 */
export function senderName(childName: string, phone: string | null) {
  const words = childName.match(/\p{L}+/gu) ?? [];
  const whole = words.join('');
  const name = HANGUL.test(whole)
    ? whole.slice(whole.length > 3 ? -2 : 0)
    : [...(words.at(-1) ?? '')].slice(0, 10).join('');
  return name + (phone?.slice(-4) ?? '');
}

/** Whether a family's sender name holds this child's name, and not a sibling's. */
export const isNamedAfter = (sender: string, childName: string) =>
  sender.replace(/\d+$/, '') === senderName(childName, null);

/** What was typed, read as a sender name. It has no digits unless it ends in some. */
export function asSender(query: string) {
  const [, name = '', digits] = /^(\D*)(\d+)$/.exec(dialledDigits(query)) ?? [];
  return { name, digits };
}

/** Part of a child's, parent's or class's name, of the number, or both as a sender name has them. */
export function matchesInvoice(query: string, row: LedgerRow) {
  const names = [row.childName, row.parentName, row.classTitle];
  const { name, digits } = asSender(query);
  const numbered =
    digits !== undefined &&
    Boolean(row.parentPhone?.replaceAll('-', '').includes(digits));
  return (
    matchesSearch(query, ...names) ||
    (numbered && matchesSearch(name, ...names))
  );
}
