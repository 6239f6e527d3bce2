import { fold } from '../core/text';
import { groupsOf } from '../tuition/rules';

/** A deposit as a bank's file gives it. Banks give it no id, so these facts together stand for one. */
export interface Deposit {
  day: string;
  time: string | null;
  sender: string;
  amount: number;
  balanceCheck: number | null;
}

/** Enough of the account's balance to tell two deposits apart, and too little to show the balance or a withdrawal. */
export const balanceCheckOf = (balance: number) => Math.abs(balance) % 9973;

/** Equal for deposits that look alike. */
export const lookOf = ({ day, amount, sender }: Deposit) =>
  [day, amount, fold(sender)].join();

/** Excel drops the seconds when it saves a CSV again. */
function sameTime(one: string, other: string) {
  const [a, b] = [one, other].map(time =>
    time.replace(/^(.{5}):00$/, '$1'),
  ) as [string, string];
  return a.startsWith(b) || b.startsWith(a);
}

const identical = (a: Deposit, b: Deposit) =>
  a.time === b.time && a.balanceCheck === b.balanceCheck;

const compatible = (a: Deposit, b: Deposit) =>
  (!a.time || !b.time || sameTime(a.time, b.time)) &&
  (a.balanceCheck === null ||
    b.balanceCheck === null ||
    a.balanceCheck === b.balanceCheck);

/**
 * For each of a file's deposits, the known one that it is. Each known one serves once, so a
 * file with two that look alike, of which one is known, brings one new deposit.
 */
export function pairWithKnown<D extends Deposit, K extends Deposit>(
  deposits: D[],
  known: K[],
) {
  const free = new Map<string, K[]>(
    groupsOf(known, lookOf).map(group => [lookOf(group[0]), group]),
  );
  const pairs = new Map<D, K>();
  for (const same of [identical, compatible])
    for (const deposit of deposits.filter(each => !pairs.has(each))) {
      const alike = free.get(lookOf(deposit)) ?? [];
      const match = alike.find(each => same(each, deposit));
      if (!match) continue;
      pairs.set(deposit, match);
      alike.splice(alike.indexOf(match), 1);
    }
  return pairs;
}
