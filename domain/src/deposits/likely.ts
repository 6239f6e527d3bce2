import { balanceOf } from '../tuition/rules';
import { paidExactly } from './amounts';
import type { PayingFamily, Verdict } from './matching';
import { addingUpTo, recordedAround } from './recorded';

/** How much speaks for a family, as a number in which each sign outweighs all that follow it. */
function likelihood(
  { deposit, fitting, similar, earlier }: Verdict,
  family: PayingFamily,
) {
  const { day, sender, unbooked, familyId } = deposit;
  const signs = [
    family.id === familyId,
    fitting.includes(family),
    similar.includes(family),
    family.phones.some(phone => sender.includes(phone.slice(-4))),
    addingUpTo(unbooked, recordedAround(day, family.recorded, 'possible')),
    paidExactly(
      unbooked,
      sender,
      family.invoices.filter(invoice => invoice.claimOpen),
    ),
    paidExactly(unbooked, sender, family.invoices),
    balanceOf(family.invoices) > 0,
    earlier.includes(family),
  ];
  return signs.reduce<number>((score, sign) => score * 2 + (sign ? 1 : 0), 0);
}

/** The families that a deposit may be from, the likeliest first. */
export const byLikelihood = (verdict: Verdict, families: PayingFamily[]) =>
  families
    .map(family => ({ family, score: likelihood(verdict, family) }))
    .sort((a, b) => b.score - a.score);

/** The branch's families that the sender points to. */
export const namedBy = ({ fitting, similar }: Verdict) =>
  [...fitting, ...similar].filter(family => !family.elsewhere);

/** Whatever the sender, a family that reported this amount, or has it on record, may have sent it. */
export const expectsAmount = (
  { deposit: { day, unbooked } }: Verdict,
  { invoices, recorded }: PayingFamily,
) =>
  balanceOf(invoices.filter(invoice => invoice.claimOpen)) === unbooked ||
  Boolean(addingUpTo(unbooked, recordedAround(day, recorded, 'sameDay')));
