import { DAY } from '../core/dates';
import { visible } from '../core/text';

export const INVITATION_DAYS = 14;
export const INVITATION_LIFE_MS = INVITATION_DAYS * DAY;

/** Crockford's base 32, which has no two characters that look alike. Ten of them hold 50 bits. */
export const INVITATION_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_LENGTH = 10;

const WHOLE_CODE = new RegExp(
  `^[${INVITATION_ALPHABET}]{${INVITATION_LENGTH}}$`,
);

/** A code as 7KQ2M-XW94D, whether it was typed loosely, or pasted with its link or its whole message. */
export function readInvitationCode(typed: string) {
  const text = visible(typed).normalize('NFKC').toUpperCase();
  const labelled = /(?:CODE|코드)\s*[=:]\s*(\w{5}-?\w{5})\b/.exec(text)?.[1];
  const code = (labelled ?? text)
    .replace(/[\s\p{Pd}.]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return WHOLE_CODE.test(code)
    ? `${code.slice(0, 5)}-${code.slice(5)}`
    : undefined;
}
