import type { InvoiceLine } from './lines';

export interface MonthFacts extends Pick<InvoiceLine, 'sessions' | 'sibling'> {
  fee: number;
  standing?: Pick<InvoiceLine, 'amount' | 'reason'>[];
  /** What the child's earlier enrollments in the class have paid for the month, and still owe for it. */
  paid?: number;
  owed?: number;
}

export const totalOf = (items: { amount: number }[]) =>
  items.reduce((sum, { amount }) => sum + amount, 0);

/** The part of an invoice that is not tuition, such as a uniform. Neither a leave nor leaving early takes it off. */
export const extrasOf = (lines: InvoiceLine[]) =>
  totalOf(lines.filter(line => line.kind === 'extra'));

/** What comes off a price so that `part` in `whole` of it is left, rounded down to ten won. */
const offToLeave = (price: number, part: number, whole: number) =>
  part >= whole ? 0 : Math.floor((price * part) / (whole * 10)) * 10 - price;

/** What one child's month in one class costs. The amount is the sum of the lines, and never below 0. */
export function priceMonth({
  fee,
  sessions,
  sibling,
  standing = [],
  paid = 0,
  owed = 0,
}: MonthFacts) {
  const lines: InvoiceLine[] = [{ kind: 'fee', amount: fee }];
  function add(line: InvoiceLine) {
    const amount = Math.max(line.amount, -totalOf(lines));
    if (amount !== 0) lines.push({ ...line, amount });
  }

  if (sessions)
    add({
      kind: 'proration',
      sessions,
      amount: offToLeave(fee, sessions.left, sessions.all),
    });
  if (sibling)
    add({
      kind: 'sibling',
      sibling,
      amount: offToLeave(totalOf(lines), 100 - sibling.percent, 100),
    });
  // Extras come first, so that a discount can come off them too.
  for (const { amount, reason } of [...standing].sort(
    (a, b) => b.amount - a.amount,
  ))
    add({ kind: 'standing', amount, reason });
  add({ kind: 'already_paid', amount: -paid });
  add({ kind: 'already_owed', amount: -owed });
  return { lines, amount: totalOf(lines) };
}

/** The facts behind a price, so that it can be worked out again with one of them changed. */
export function factsOf(lines: InvoiceLine[]): MonthFacts {
  const of = (kind: InvoiceLine['kind']) =>
    lines.filter(line => line.kind === kind);
  return {
    fee: totalOf(of('fee')),
    sessions: of('proration')[0]?.sessions,
    sibling: of('sibling')[0]?.sibling,
    standing: of('standing'),
    paid: -totalOf(of('already_paid')),
    owed: -totalOf(of('already_owed')),
  };
}

/**
 * Of one family's seats in a month, the child who gets no sibling discount: the one whose
 * fees are highest, or the first of equals. A class counts once however often it was joined.
 */
export function childPayingInFull(
  seats: { childId: string; classId: string; fee: number }[],
) {
  const fees = new Map<string, number>();
  const distinct = new Map(
    seats.map(seat => [seat.childId + seat.classId, seat]),
  );
  for (const { childId, fee } of distinct.values())
    fees.set(childId, (fees.get(childId) ?? 0) + fee);
  const highest = Math.max(...fees.values());
  return [...fees].find(([, total]) => total === highest)?.[0];
}
