import { useContext, useDeferredValue } from 'react';
import { Prepared } from './opening';

/** A long list opens with the rows that fill a screen. The rest follow at once, in work that a tap interrupts. */
export function useFirstRows<T>(rows: T[], screenful: number) {
  const short = rows.length <= screenful;
  const whole = useDeferredValue(!useContext(Prepared) || short, short);
  return { drawn: whole ? rows : rows.slice(0, screenful), whole };
}
