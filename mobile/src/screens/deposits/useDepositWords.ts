import type { DepositRow } from '@hoopbell/domain';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';

/** How a deposit is put in a list or above its chooser. */
export function useDepositWords() {
  const t = useText(depositsText);
  const f = useFormats();
  const today = useToday();
  const dateOf = (day: string) =>
    day.slice(0, 4) === today.slice(0, 4) ? f.shortDate(day) : f.fullDate(day);

  function purpose(row: DepositRow) {
    const { result, doubt, difference, bookedBy } = row;
    const names = row.childNames.join(', ');
    const amount = f.won(Math.abs(difference));
    const after = (...more: (string | false)[]) =>
      [names, ...more].filter(Boolean).join(' · ');
    if (row.decision === 'aside') return t('notTuition');
    if (bookedBy === 'another_branch') return t(bookedBy);
    if (result === 'matched' || result === 'booked')
      return after(
        row.months.map(month => f.month(month)).join(', '),
        difference !== 0 &&
          t(difference < 0 ? 'short' : 'toCredit', { amount }),
        bookedBy === 'hand' && t('byHand'),
      );
    if (!doubt || (doubt === 'unconfirmed' && !names)) return t('noFamily');
    if (doubt !== 'amount') return t(doubt, { names });
    if (difference === 0) return t('unconfirmed', { names });
    return after(
      difference === row.unbooked
        ? t('owesNothing')
        : t(difference < 0 ? 'short' : 'over', { amount }),
    );
  }

  return {
    when: ({ day, time }: DepositRow) =>
      [dateOf(day), time].filter(Boolean).join(' '),
    sender: ({ sender }: DepositRow) => sender || t('noSender'),
    /** What it is for, or why that is not known. */
    purpose,
    period: (firstDay: string, lastDay: string) =>
      [...new Set([firstDay, lastDay])].map(dateOf).join(' – '),
  };
}
