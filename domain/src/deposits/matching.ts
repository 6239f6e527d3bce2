import { spread } from '../tuition/credit';
import { balanceOf, isBookableDay } from '../tuition/rules';
import { couldBeFor, type OwedInvoice, paidExactly } from './amounts';
import { type Deposit, lookOf } from './identity';
import {
  addingUpTo,
  type Closeness,
  recordedAround,
  type RecordedSum,
} from './recorded';
import type { DepositDecision, DepositDoubt } from './schemas';
import { type Fit, type NamedFamily, senderFinder } from './senders';

export interface PayingFamily extends NamedFamily {
  id: string;
  phones: string[];
  /** It is of another branch that uses the same bank account. */
  elsewhere: boolean;
  /** Those owed or reported, oldest first. */
  invoices: OwedInvoice[];
  recorded: RecordedSum[];
}

/** A stored deposit, with what has become of it. */
export interface KeptDeposit extends Deposit {
  unbooked: number;
  decision: DepositDecision | null;
  familyId: string | null;
  /** The number of the family's latest record when she chose it. She has ruled out those up to it. */
  recordsSeen: number;
  reversed: boolean;
  /** It was booked, and that payment was undone. */
  undone: boolean;
  /** The families that were booked a deposit of this amount and moment from another file. */
  twinFamilyIds: string[];
}

export interface Verdict<
  D extends KeptDeposit = KeptDeposit,
> extends Fit<PayingFamily> {
  deposit: D;
  /** Whose it is, by its sender or by her choice. */
  family?: PayingFamily;
  /** It is in the books already, as these. */
  recorded?: RecordedSum[];
  /** It is matched, and would pay these. */
  parts?: { item: OwedInvoice; amount: number }[];
  /** Of a match, what is left over or, below 0, still owed. */
  difference?: number;
  doubt?: DepositDoubt;
}

/** Why a deposit is hers to choose whatever its amount. */
function doubtAbout(
  deposit: KeptDeposit,
  { fitting, similar }: Fit<PayingFamily>,
  repeated: boolean,
): DepositDoubt | undefined {
  if (deposit.undone) return 'undone';
  if (deposit.reversed) return 'reversed';
  if (repeated || fitting.some(({ id }) => deposit.twinFamilyIds.includes(id)))
    return 'repeated';
  if (fitting.some(family => family.elsewhere)) return 'other_branch';
  if (deposit.decision || deposit.unbooked < deposit.amount)
    return 'unconfirmed';
  if (fitting.length > 1) return 'namesakes';
  return fitting.length === 0 && similar.some(family => !family.elsewhere)
    ? 'similar_name'
    : undefined;
}

const recordsOf = (
  { day, unbooked, recordsSeen }: KeptDeposit,
  { recorded }: PayingFamily,
  closeness: Closeness,
) =>
  addingUpTo(
    unbooked,
    recordedAround(
      day,
      recorded.filter(record => record.number > recordsSeen),
      closeness,
    ),
  );

function linkRecords(verdicts: Verdict[]) {
  function link(
    verdict: Verdict,
    closeness: Closeness,
    family = verdict.family,
  ) {
    const recorded =
      family &&
      !verdict.recorded &&
      recordsOf(verdict.deposit, family, closeness);
    if (!recorded) return;
    Object.assign(verdict, { family, recorded, doubt: undefined });
    family.recorded = family.recorded.filter(
      record => !recorded.includes(record),
    );
  }
  for (const verdict of verdicts) link(verdict, 'sameDay');
  // A record follows its deposit, so the latest deposit before it has the best claim.
  for (const verdict of [...verdicts].reverse()) link(verdict, 'sure');

  // Between namesakes, a record decides only if no other deposit of its day could be the one recorded.
  const unowned = verdicts.filter(verdict => !verdict.family);
  for (const verdict of unowned.filter(each => each.doubt === 'namesakes')) {
    const { deposit, fitting } = verdict;
    const [family, ...others] = fitting.filter(each =>
      recordsOf(deposit, each, 'sameDay'),
    );
    const isRival = (other: Verdict) =>
      other !== verdict &&
      other.deposit.day === deposit.day &&
      other.deposit.amount === deposit.amount;
    if (family && others.length === 0 && !unowned.some(isRival))
      link(verdict, 'sameDay', family);
  }
}

function pay(verdict: Verdict, family: PayingFamily, invoices: OwedInvoice[]) {
  const { unbooked } = verdict.deposit;
  const { parts } = spread(unbooked, invoices, invoice => invoice.balance);
  Object.assign(verdict, { parts, difference: unbooked - balanceOf(invoices) });
  family.invoices = family.invoices.flatMap(invoice => {
    const paid = parts.find(part => part.item === invoice)?.amount;
    if (!paid) return invoice;
    return paid < invoice.balance
      ? { ...invoice, balance: invoice.balance - paid, claimOpen: false }
      : [];
  });
}

function matchByAmount(verdict: Verdict, family: PayingFamily) {
  const { deposit } = verdict;
  const among = (invoices: OwedInvoice[]) =>
    paidExactly(deposit.amount, deposit.sender, invoices);
  const invoices = among(
    family.invoices.filter(invoice => couldBeFor(deposit, invoice)),
  );
  if (recordsOf(deposit, family, 'possible')) verdict.doubt = 'maybe_recorded';
  else if (invoices) pay(verdict, family, invoices);
  else verdict.doubt = among(family.invoices) ? 'early' : 'amount';
}

/**
 * Decides what each deposit is, oldest first. One that has neither `parts` nor `recorded` is hers to choose.
 * `families` come back with what they would still owe once the matched ones are booked.
 */
export function matchDeposits<D extends KeptDeposit>(
  deposits: D[],
  known: PayingFamily[],
  { today, branchWords }: { today: string; branchWords: string[] },
) {
  const families = known.map(family => ({ ...family }));
  const own = new Map(
    families
      .filter(family => !family.elsewhere)
      .map(family => [family.id, family]),
  );
  const fitOf = senderFinder(families, branchWords);
  const seen = new Set<string>();
  const momentOf = ({ day, time }: Deposit) => day + (time ?? '');

  const verdicts = [...deposits]
    .sort(
      (a, b) =>
        Number(momentOf(a) > momentOf(b)) - Number(momentOf(a) < momentOf(b)),
    )
    .map((deposit): Verdict<D> => {
      const fit = fitOf(deposit.sender);
      // Two real deposits cannot leave the same balance at the same moment.
      const print = [
        lookOf(deposit),
        deposit.time,
        deposit.balanceCheck,
      ].join();
      const repeated = deposit.balanceCheck !== null && seen.has(print);
      seen.add(print);
      if (deposit.unbooked === 0 || deposit.decision === 'aside')
        return { deposit, ...fit };
      if (!isBookableDay(deposit.day, today))
        return { deposit, ...fit, doubt: 'bad_day' };
      const chosen =
        deposit.decision === 'chosen' &&
        !deposit.undone &&
        own.get(deposit.familyId ?? '');
      if (chosen) return { deposit, ...fit, family: chosen };
      const doubt = doubtAbout(deposit, fit, repeated);
      return {
        deposit,
        ...fit,
        doubt,
        family: doubt ? undefined : fit.fitting[0],
      };
    });

  linkRecords(verdicts);
  const owned = verdicts.flatMap(verdict =>
    verdict.family && !verdict.recorded
      ? { verdict, family: verdict.family, ...verdict.deposit }
      : [],
  );
  // Her own choices come last, so that none of them unsettles a deposit that had matched.
  for (const { verdict, family } of owned.filter(each => !each.decision))
    matchByAmount(verdict, family);
  for (const { verdict, family, unbooked, sender } of owned.filter(
    each => each.decision,
  ))
    pay(
      verdict,
      family,
      paidExactly(unbooked, sender, family.invoices) ?? family.invoices,
    );
  return { verdicts, families: [...own.values()] };
}
