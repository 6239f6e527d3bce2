import { ageOn } from '../core/dates';
import { typedDay } from '../core/fields';
import type { ProblemCode } from '../problems';

const ADULT_AGE = 20;
export const LAST_GRADE = 12;

/** Recorded with each consent. Change it whenever the terms or the privacy notice change. */
export const TERMS_VERSION = '2027-01';

export const isAdult = (birthDate: string, today: string) =>
  ageOn(birthDate, today) >= ADULT_AGE;

type Born = { birthDate: string };

/** The birth dates of a sign-up that today's date rules out, by the path of their field. */
export function birthDateFaults(
  { parent, children }: { parent: Born; children: Born[] },
  today: string,
) {
  const faults: Record<string, ProblemCode> = {};
  if (!isAdult(typedDay.parse(parent.birthDate), today))
    faults['parent.birthDate'] = 'under_age';
  children.forEach(({ birthDate }, index) => {
    if (typedDay.parse(birthDate) > today)
      faults[`children.${index}.birthDate`] = 'not_born';
  });
  return faults;
}

/** The Korean school year starts on 1 March. */
export function schoolYearOf(month: string) {
  const year = Number(month.slice(0, 4));
  return month.slice(5, 7) < '03' ? year - 1 : year;
}

/** The grade in a given month; above LAST_GRADE once school is finished. */
export const gradeIn = (
  child: { grade: number; schoolYear: number },
  month: string,
) => child.grade + schoolYearOf(month) - child.schoolYear;
