import { type Impact, impactSchema, Problem } from '@hoopbell/domain';
import { createHash } from 'node:crypto';
import type { Db } from '../../db/connect';
import { type Reach, type Snapshot, takeSnapshot } from './snapshot';

// A sheet learns what a change will do by having it made and rolled back. So what it
// says cannot drift from what happens, and no rule is written a second time to foretell it.

export const twinIn = <T extends { id: string }>(
  rows: T[],
  { id }: { id: string },
) => rows.find(row => row.id === id);

export const gone = <T extends { id: string }>(before: T[], after: T[]) =>
  before.filter(row => !twinIn(after, row));

function onSessions(before: Snapshot, after: Snapshot) {
  const makeupsWithdrawn = gone(before.requests, after.requests);
  const cancelledOnlyIn = (one: Snapshot, other: Snapshot) =>
    one.sessions.filter(row => {
      const moved = twinIn(other.sessions, row);
      return (
        row.cancelled && moved?.cancelled === false && moved.date !== row.date
      );
    });
  return {
    slotsLost: gone(before.slots, [...after.slots, ...makeupsWithdrawn]),
    makeupsWithdrawn,
    pickedUp: gone(after.pickedUpInVain, before.pickedUpInVain),
    ridesCleared: gone(before.rides, after.rides),
    ridesOutdated: after.seats.filter(
      seat =>
        seat.rideNeedsReview && !twinIn(before.seats, seat)?.rideNeedsReview,
    ),
    marksCleared: gone(before.marks, after.marks),
    sessionsCancelled: cancelledOnlyIn(after, before),
    sessionsBackOn: cancelledOnlyIn(before, after),
  };
}

function onTuition(before: Snapshot, after: Snapshot) {
  const ended = after.seats.filter(
    seat => seat.lastDay !== twinIn(before.seats, seat)?.lastDay,
  );
  const invoices = after.invoices.map(invoice => {
    const { owed = 0, owedBack = 0 } = twinIn(before.invoices, invoice) ?? {};
    return { ...invoice, was: owed, dueBack: invoice.owedBack - owedBack };
  });
  const amounts = (key: 'owed' | 'dueBack') =>
    invoices.map(invoice => ({ ...invoice, amount: invoice[key] }));
  return {
    enrollmentsEnded: ended,
    consentsNeeded: after.seats.filter(
      seat =>
        (seat.feeToAgree ?? 0) > (twinIn(before.seats, seat)?.feeToAgree ?? 0),
    ),
    invoicesChanged: amounts('owed').filter(({ amount, was }) => amount < was),
    stillOwed: amounts('owed').filter(
      ({ amount, childId }) =>
        amount > 0 && ended.some(seat => seat.childId === childId),
    ),
    refundsDue: amounts('dueBack').filter(({ amount }) => amount > 0),
  };
}

/** By how much each child's credit for each month has grown from one reading to the other. */
function creditsGained(from: Snapshot, to: Snapshot) {
  const lines = new Map<string, Impact['creditsGiven'][number]>();
  const lost = from.credits.map(credit => ({
    ...credit,
    amount: -credit.amount,
  }));
  for (const { childId, childName, month, amount } of [
    ...to.credits,
    ...lost,
  ]) {
    const soFar = lines.get(childId + month)?.amount ?? 0;
    lines.set(childId + month, { childName, month, amount: soFar + amount });
  }
  return [...lines.values()].filter(line => line.amount > 0);
}

export const digestOfLines = (lines: object) =>
  createHash('sha256').update(JSON.stringify(lines)).digest('base64url');

const impactLines = impactSchema.omit({ digest: true });

/** Makes a change, and gives what it did to the records in its reach, with any lines that it gave itself. */
export async function impactOf(
  trx: Db,
  reach: Reach,
  change: () => Promise<Partial<Impact> | void>,
  clashes: Impact['clashes'] = [],
): Promise<Impact> {
  const before = await takeSnapshot(trx, reach);
  const own = await change();
  const after = await takeSnapshot(trx, reach);
  // Parsing drops the ids, some of which are new each time that the change is made.
  const lines = impactLines.parse({
    ...own,
    clashes,
    ...onSessions(before, after),
    ...onTuition(before, after),
    creditsGiven: creditsGained(before, after),
    creditsTakenBack: creditsGained(after, before),
  });
  return { ...lines, digest: digestOfLines(lines) };
}

/** Rolls a change back if it did anything other than what its sheet said. */
export function assertAsShown(
  { digest }: Pick<Impact, 'digest'>,
  shown: string | undefined,
) {
  if (shown && shown !== digest) throw new Problem('impact_changed');
}
