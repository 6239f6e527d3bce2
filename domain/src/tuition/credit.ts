/** How much of its family's credit an invoice holds, may hold and asks for. One that gave to it holds less than 0. */
export interface CreditClaim {
  drawn: number;
  /** With less, it would have handed out money that it never had. */
  least: number;
  /** With more, it would hold money that is not its to keep. */
  most: number;
  /** What would leave nothing owed on it. */
  wanted: number;
}

/**
 * Shares out one family's credit at one branch over its invoices, oldest first. Credit stays
 * where it was spent unless the money behind it is gone: then the newest invoices give it up.
 * `credit` is below 0 only if that money has been refunded since.
 */
export function shareCredit<T extends CreditClaim>(invoices: T[]) {
  const shares = invoices.map(invoice => ({
    ...invoice,
    share: Math.min(Math.max(invoice.drawn, invoice.least), invoice.most),
  }));
  let credit = shares.reduce((left, { share }) => left - share, 0);

  for (const invoice of [...shares].reverse()) {
    const back = Math.max(
      0,
      Math.min(-credit, invoice.share - Math.max(invoice.least, 0)),
    );
    invoice.share -= back;
    credit += back;
  }
  for (const invoice of shares) {
    const spent = Math.max(0, Math.min(credit, invoice.wanted - invoice.share));
    invoice.share += spent;
    credit -= spent;
  }
  return { shares, credit };
}

/** Fills each item in turn with as much of `amount` as it has room for, and gives those that got some. */
export function spread<T>(
  amount: number,
  items: T[],
  room: (item: T) => number,
) {
  const parts: { item: T; amount: number }[] = [];
  let left = amount;
  for (const item of items) {
    const part = Math.min(left, room(item));
    if (part > 0) parts.push({ item, amount: part });
    left -= part;
  }
  return { parts, left };
}
