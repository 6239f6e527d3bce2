import {
  type Child,
  enrollmentBar,
  gradeIn,
  type Offer,
  startMonths,
} from '@hoopbell/domain';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';

/** Says why a child cannot start a class in a month, by the server's own rule; undefined if they can. */
export function useWhyNot(child: Child | undefined) {
  const t = useText(enrollmentText);
  const common = useText(commonText);
  const f = useFormats();
  const months = startMonths(useToday());

  return (offer: Offer, month: string) => {
    if (!child) return t('childNeeded');
    const { id, name } = child;
    const barIn = (start: string) =>
      enrollmentBar(child, offer, start, offer.enrolledChildIds.includes(id));
    const bar = barIn(month);
    if (!bar) return undefined;
    const opening = months.find(later => later > month && !barIn(later));
    if (opening) return t('opensIn', { name, month: f.month(opening) });
    const number = gradeIn(child, month);
    return t(bar, {
      name,
      number,
      grade: f.grade(number),
      gender: common(offer.gender),
      district: offer.district ?? '',
    });
  };
}
