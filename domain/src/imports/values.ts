import { formats } from '../core/formats';
import { LANGUAGES } from '../core/language';
import { normalizeMobile } from '../core/phone';
import { characterCount, fold, hasUnprintable, tidy } from '../core/text';
import { canStartSchool, LAST_GRADE } from '../families/rules';
import type { ProblemCode } from '../problems';
import { NOT_ATTENDING } from './attending';
import { readBirthDate } from './birthDates';
import type { ImportField, Typed } from './fields';
import { gradeByAge, readGrade, YEARS_OUT_OF_STEP } from './grades';

/** Why a row cannot be taken. */
export interface Fault {
  /** Null where it is the row as a whole. */
  field: ImportField | null;
  code: ProblemCode;
  values?: Record<string, string | number>;
  /** The two days that a birth date could be. */
  days?: readonly [string, string];
}

/** A row's values in their clean forms. One that is missing or cannot be read is null or ''. */
export interface RowValues {
  name: string;
  grade: number | null;
  phone: string | null;
  guardian: string;
  birthDate: string | null;
  gender: 'M' | 'F' | null;
  school: string;
  district: string;
}

const LONGEST = { name: 40, guardian: 40, school: 60, district: 40 };

/** The mobile numbers in a text such as "010-0000-2005(모)". */
const mobilesIn = (text: string) => [
  ...new Set(
    (
      text
        .normalize('NFKC')
        .replace(/\p{Cf}|\.0$/gu, '')
        .match(/\+?\d[\d ().\p{Pd}]*\d/gu) ?? []
    ).flatMap(digits => normalizeMobile(digits) ?? []),
  ),
];

function readGender(text: string) {
  if (/^(남(자|아|성|학생)?|男|m|male|boy)$/.test(fold(text))) return 'M';
  return /^([여녀](자|아|성|학생)?|女|f|female|girl)$/.test(fold(text))
    ? 'F'
    : null;
}

/** Grade 0, as the export writes it. */
const SCHOOL_STARTER = LANGUAGES.map(language =>
  fold(formats[language].grade(0)),
);

const isGrade = (grade: number) =>
  Number.isInteger(grade) && grade >= 1 && grade <= LAST_GRADE;

/** Reads a row as people type it. What could mean two things is a fault, never a guess. */
export function readValues(
  typed: Typed,
  today: string,
  gradeFromBirth = false,
) {
  const faults: Fault[] = [];
  function refuse(
    field: ImportField,
    code: ProblemCode,
    more?: Partial<Fault>,
  ) {
    faults.push({ field, code, ...more });
    return null;
  }
  function line(field: keyof typeof LONGEST) {
    const text = tidy(typed[field] ?? '');
    if (/^#[A-Z/0]+[!?]?$/.test(text)) refuse(field, 'formula_error');
    else if (characterCount(text) > LONGEST[field]) refuse(field, 'too_long');
    else if (hasUnprintable(text) || text.includes('\ufffd'))
      refuse(field, 'unprintable');
    return text;
  }
  function phone() {
    const [first, second] = mobilesIn(typed.phone ?? '');
    if (second) return refuse('phone', 'two_numbers');
    return first ?? refuse('phone', typed.phone ? 'bad_phone' : 'required');
  }
  function birthDate() {
    if (!typed.birthDate) return null;
    const { day, fault, days } = readBirthDate(typed.birthDate, today);
    return fault ? refuse('birthDate', fault, { days }) : day;
  }

  const values: RowValues = {
    name: line('name'),
    grade: null,
    phone: phone(),
    guardian: line('guardian'),
    birthDate: birthDate(),
    gender: typed.gender
      ? (readGender(typed.gender) ?? refuse('gender', 'bad_gender'))
      : null,
    school: line('school'),
    district: line('district'),
  };

  if (!/\p{L}/u.test(values.name))
    refuse('name', values.name ? 'bad_name' : 'required');
  else if (
    /[가-힣]{2}\s*[,/&+·\n]\s*[가-힣]{2}/.test(
      typed.name?.normalize('NFC') ?? '',
    )
  )
    refuse('name', 'two_names');

  const starts = typed.grade
    ? SCHOOL_STARTER.includes(fold(typed.grade))
    : gradeFromBirth &&
      values.birthDate &&
      gradeByAge(values.birthDate, today) === 0;
  if (starts)
    values.grade = canStartSchool(values.birthDate, today)
      ? 0
      : refuse('grade', 'not_starting_school');
  else if (typed.grade || (gradeFromBirth && values.birthDate)) {
    const grade = typed.grade
      ? readGrade(typed.grade, values, today)
      : gradeByAge(values.birthDate ?? '', today);
    if (typeof grade === 'string') refuse('grade', grade);
    else values.grade = isGrade(grade) ? grade : refuse('grade', 'bad_grade');
  }
  // 10.11.16 was read year first, which the grade can show to be wrong.
  if (
    values.birthDate &&
    values.grade &&
    /^\d\d[-.]\d\d?[-.]\d\d$/.test(typed.birthDate ?? '') &&
    Math.abs(gradeByAge(values.birthDate, today) - values.grade) >=
      YEARS_OUT_OF_STEP
  )
    values.birthDate = refuse('birthDate', 'birth_against_grade');
  if (NOT_ATTENDING.test(typed.status ?? '')) refuse('status', 'not_attending');
  return { values, faults };
}
