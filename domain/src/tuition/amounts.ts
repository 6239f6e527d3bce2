import * as z from 'zod';
import * as field from '../core/fields';
import { readWon } from '../core/typing';

/** Far above any tuition, so that a slip of several zeros is caught. */
export const MOST_WON = 10_000_000;

/** An amount sent as a number, or typed as 30,000원 or 3만. */
const typedWon = (read: (text: string) => number | undefined) =>
  z
    .union([z.string(), z.number().transform(String)])
    .pipe(field.typed(read, 'bad_amount'))
    .refine(
      amount => Math.abs(amount) <= MOST_WON,
      field.because('amount_too_large'),
    );

function readSigned(text: string) {
  const [, sign, digits = ''] =
    /^\s*([-−+]?)(.*)$/s.exec(text.normalize('NFKC')) ?? [];
  const amount = readWon(digits) || undefined;
  return amount && (sign && sign !== '+' ? -amount : amount);
}

export const wonOrNothing = typedWon(readWon);
export const someWon = typedWon(text => readWon(text) || undefined);
export const signedWon = typedWon(readSigned);
