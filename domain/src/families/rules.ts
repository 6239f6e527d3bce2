import { ageOn } from '../core/dates';
import { birthDay } from '../core/fields';
import { fold } from '../core/text';
import type { ProblemCode } from '../problems';
import type { Child } from './schemas';

const ADULT_AGE = 20;
export const LAST_GRADE = 12;

/** The day recorded with each consent. Change it whenever the terms or the privacy notice change. */
export const TERMS_VERSION = '2027-01-08';

export const isAdult = (birthDate: string, today: string) =>
  ageOn(birthDate, today) >= ADULT_AGE;

/** Wide enough for a pupil who starts school early or finishes late. */
const CHILD_AGES = { youngest: 3, oldest: 22 };

/** Why no pupil can have been born on this day, or null. */
export function childBirthFault(birthDate: string, today: string) {
  if (birthDate > today) return 'not_born';
  const age = ageOn(birthDate, today);
  return age < CHILD_AGES.youngest || age > CHILD_AGES.oldest
    ? 'not_school_age'
    : null;
}

type Person = { name: string; birthDate: string | null };

/** Within one family. Twins differ in name, and namesakes in birth date. */
export const isSameChild = (one: Person, other: Person) =>
  one.birthDate === other.birthDate && fold(one.name) === fold(other.name);

/** What rules out a sign-up whose fields are each well formed, by the path of the field. */
export function signUpFaults(
  { parent, children }: { parent: Person; children: Person[] },
  today: string,
) {
  const faults: Record<string, ProblemCode> = {};
  if (!isAdult(birthDay.parse(parent.birthDate), today))
    faults['parent.birthDate'] = 'under_age';
  children
    .map(child => ({ ...child, birthDate: birthDay.parse(child.birthDate) }))
    .forEach((child, index, all) => {
      const fault = childBirthFault(child.birthDate, today);
      if (fault) faults[`children.${index}.birthDate`] = fault;
      if (all.slice(0, index).some(earlier => isSameChild(earlier, child)))
        faults[`children.${index}.name`] = 'child_exists';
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

/** From December to February, a child who starts school in March can be entered, in grade 0. */
export const takesSchoolStarters = (today: string) =>
  ['12', '01', '02'].includes(today.slice(5, 7));

const SCHOOL_STARTER_AGES = [5, 6, 7];

export const canStartSchool = (
  birthDate: string | null | undefined,
  today: string,
) =>
  takesSchoolStarters(today) &&
  (!birthDate || SCHOOL_STARTER_AGES.includes(ageOn(birthDate, today)));

/** A grade was chosen this school year, or before 1 March in a form that stayed open. */
export const isRecentSchoolYear = (schoolYear: number, month: string) =>
  [0, 1].includes(schoolYearOf(month) - schoolYear);

type Pupil = Pick<Child, 'name' | 'birthDate' | 'grade' | 'schoolYear'>;

/**
 * For a parent's and a desk's record within one family. A parent often types only the
 * given name, and the desk may lack the birth date or have it wrong.
 */
export function looksLikeSameChild(one: Pupil, other: Pupil) {
  const [short = '', long = ''] = [one, other]
    .map(({ name }) => fold(name))
    .sort((a, b) => a.length - b.length);
  const bothDated = Boolean(one.birthDate && other.birthDate);
  const sameBirth = bothDated && one.birthDate === other.birthDate;
  const sameYear =
    one.grade - one.schoolYear === other.grade - other.schoolYear;
  if (short === long) return sameBirth || sameYear || !bothDated;
  return (
    short.length > 1 &&
    long.endsWith(short) &&
    (bothDated ? sameBirth : sameYear)
  );
}
