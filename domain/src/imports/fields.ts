import type { Language } from '../core/language';
import { fold } from '../core/text';

/** What an import reads from a row, in the order of the template's columns. */
export const IMPORT_FIELDS = [
  'name',
  'grade',
  'phone',
  'classes',
  'guardian',
  'birthDate',
  'gender',
  'school',
  'district',
  'status',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The columns of the template and of the export, where every child attends. */
export const LIST_FIELDS = IMPORT_FIELDS.filter(field => field !== 'status');

export const REQUIRED_FIELDS: ImportField[] = ['name', 'grade', 'phone'];

/** A row's values as they were written. An empty one is left out. */
export type Typed = Partial<Record<ImportField, string>>;

export const FIELD_NAMES: Record<ImportField, Record<Language, string>> = {
  name: { en: "Child's name", ko: '학생 이름' },
  grade: { en: 'Grade', ko: '학년' },
  phone: { en: "Guardian's mobile", ko: '보호자 연락처' },
  classes: { en: 'Classes', ko: '수강반' },
  guardian: { en: "Guardian's name", ko: '보호자 이름' },
  birthDate: { en: 'Birth date', ko: '생년월일' },
  gender: { en: 'Gender', ko: '성별' },
  school: { en: 'School', ko: '학교' },
  district: { en: 'School district', ko: '학군' },
  status: { en: 'Status', ko: '재원 상태' },
};

const CHILD =
  '(학생|원생|회원|수강생|아동|자녀|아이|선수|(child|student|pupil|player|kid)s?)';
const GUARDIAN =
  '(((주|대표)?보호자|학부[모형]|부모|어머니?|아버지?|엄마|아빠|[모부母父]친?)님?|(guardian|parent|mother|father|m[ou]m|dad)s?){1,2}\\d?';
const NAME = '(이름|성명|성함|명|(full)?name)';
const PHONE =
  '(연락처|전화|휴대폰|핸드폰|휴대전화|폰|(tele)?phone|mobile|cell|tel|contact|hp){1,2}(번호|number|no)?';
const BIRTH = '(생년월일|생일|출생일|birth(date|day)?|dateofbirth|dob|born)';

/** A header's meanings. Of the columns that mean one field, those of the highest rank are read. */
const HEADERS = (
  [
    // A child's own number, or a guardian's birth date, must not pass for the other's.
    [
      null,
      0,
      `${CHILD}${PHONE}|${PHONE}(${CHILD}|본인)|${GUARDIAN}(${BIRTH}|성별)|(${BIRTH}|성별)${GUARDIAN}`,
    ],
    ['name', 3, `${CHILD}${NAME}|${NAME}${CHILD}`],
    ['name', 2, NAME],
    ['name', 1, CHILD],
    ['grade', 2, `(${CHILD}|학교및?|현재)?(학년|grade(level)?)`],
    ['phone', 3, `${GUARDIAN}(${PHONE}|번호|number)|${PHONE}${GUARDIAN}`],
    ['phone', 2.25, `${GUARDIAN}(대표|비상|긴급)${PHONE}`],
    ['phone', 2, PHONE],
    ['phone', 1, `(비상|긴급|emergency)${PHONE}`],
    [
      'classes',
      3,
      '(수강|수업|등록|소속)반명?|(수강)?(수업|클래스|강좌)명?|반(명|이름)|classes|(class|course|lesson)(name|title)',
    ],
    ['classes', 2, '반|class|course|lesson'],
    ['classes', 1, '팀명?|과목|프로그램|team|group|program(me)?'],
    ['guardian', 3, `${GUARDIAN}${NAME}|${NAME}${GUARDIAN}`],
    ['guardian', 2, GUARDIAN],
    ['birthDate', 3, `${CHILD}?${BIRTH}`],
    [
      'birthDate',
      2,
      `${CHILD}?(주민(등록)?번호(앞6?자리)?|resident(registration)?(number|no)|rrn)`,
    ],
    ['gender', 2, `${CHILD}?(성별|남여|남녀|gender|sex)`],
    ['school', 2, `(${CHILD}|재학|소속)?(학교|school)(명|이름|name)?`],
    ['district', 3, '학군|(school)?district'],
    ['district', 2, '(거주)?지역|area'],
    [
      'status',
      2,
      '(재원|수강|등록|원생|회원)?상태|재원(여부|구분)?|(수강|등록)여부|[퇴휴]원(일자?|여부)?|status',
    ],
  ] satisfies [ImportField | null, number, string][]
).map(([field, rank, pattern]) => ({
  field,
  rank,
  pattern: new RegExp(`^(${pattern})\\d?$`),
}));

const LONGEST_HEADER = 60;

/** The letters and digits of a text, for comparing it however it is spaced or punctuated. */
export const lettersOf = (text: string) =>
  fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** What a column's header means, if it is one that we know. */
export function recognise(text: string) {
  if (text.length > LONGEST_HEADER) return undefined;
  // An online form numbers its questions.
  const header = text.replace(/^\d\d?[.)]/, '');
  const meaningOf = (letters: string) =>
    HEADERS.find(({ pattern }) => pattern.test(letters));
  const whole = meaningOf(lettersOf(header));
  // 이름(영문) counts for less than 이름, but 생년월일(6자리) is still a birth date.
  const bare = whole
    ? undefined
    : meaningOf(lettersOf(fold(header).replace(/[([].*/, '')));
  return whole ?? (bare && { ...bare, rank: bare.rank - 0.5 });
}
