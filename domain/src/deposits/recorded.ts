import { DAY } from '../core/dates';

/** A transfer that staff recorded by hand, and that no deposit accounts for yet. */
export interface RecordedSum {
  id: string;
  number: number;
  amount: number;
  paidOn: string;
  recordedOn: string;
}

/**
 * How many days before and after a deposit its record may be dated. Staff who chose a day were
 * reading it off the bank. Otherwise it is the day on which they got round to it, which can be weeks later.
 */
const WINDOWS = {
  sameDay: { chosen: [0, 0], unchosen: [0, 0] },
  sure: { chosen: [-1, 1], unchosen: [0, 25] },
  possible: { chosen: [-7, 7], unchosen: [-1, 45] },
} as const;

export type Closeness = keyof typeof WINDOWS;

/** No record that is dated further before a deposit is taken for it. */
export const RECORDED_DAYS_BEFORE = -WINDOWS.possible.chosen[0];

/** More than a family has invoices in a month, and few enough to try every combination. */
const MOST_TRIED = 8;

/** The records that are dated close enough to a deposit's day, the closest first. */
export function recordedAround<R extends RecordedSum>(
  day: string,
  records: R[],
  closeness: Closeness,
) {
  const gapOf = ({ paidOn }: R) => (Date.parse(paidOn) - Date.parse(day)) / DAY;
  return records
    .filter(record => {
      const chosen = record.paidOn !== record.recordedOn;
      const [least, most] = WINDOWS[closeness][chosen ? 'chosen' : 'unchosen'];
      return (
        gapOf(record) >= least &&
        gapOf(record) <= most &&
        !(chosen && record.recordedOn < day)
      );
    })
    .sort((a, b) => Math.abs(gapOf(a)) - Math.abs(gapOf(b)))
    .slice(0, MOST_TRIED);
}

/** One record of this amount or, as one transfer is often recorded invoice by invoice, several that add up to it. */
export function addingUpTo<R extends { amount: number }>(
  amount: number,
  records: R[],
): R[] | undefined {
  const single = records.find(record => record.amount === amount);
  if (single) return [single];
  for (const [at, first] of records.entries()) {
    const others =
      first.amount < amount &&
      addingUpTo(amount - first.amount, records.slice(at + 1));
    if (others) return [first, ...others];
  }
  return undefined;
}
