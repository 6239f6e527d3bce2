import {
  type CatalogClass,
  type Child,
  type FamilyStanding,
  foreseenRefusal,
  gradeIn,
  MAX_UNPAID_SEATS,
} from '@hoopbell/domain';
import { useFamiliesFor } from '../../hooks/useFamilies';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';
import { guardiansText } from '../../i18n/guardians';

/** Says why a child cannot start a class in a month, by the server's own rules; undefined if they can. */
export function useWhyNot(child: Child | undefined, { atDesk = false } = {}) {
  const t = useText(enrollmentText);
  const common = useText(commonText);
  const f = useFormats();
  const guardians = useText(guardiansText);
  const enrolling = useFamiliesFor('enrollment.request');

  return (
    academyClass: CatalogClass,
    month: string,
    family: FamilyStanding,
  ) => {
    if (!child) return t('childNeeded');
    if (!atDesk && !enrolling.includes(child.familyId))
      return guardians('othersEnroll');
    const { name } = child;
    const refusalIn = (start: string) =>
      foreseenRefusal(child, academyClass, start, family);
    const refusal = refusalIn(month);
    if (!refusal) return undefined;
    const opening = academyClass.startMonths.find(
      later => later > month && !refusalIn(later),
    );
    if (opening) return t('opensIn', { name, month: f.month(opening) });
    const number = gradeIn(child, month);
    if (refusal.code === 'wrong_grade' && number < 1)
      return t('beforeSchool', { name });
    return t(refusal.code, {
      name,
      number,
      grade: f.grade(number),
      gender: common(academyClass.gender),
      district: academyClass.district ?? '',
      month: f.month(month),
      title: refusal.title ?? '',
      most: MAX_UNPAID_SEATS,
    });
  };
}
