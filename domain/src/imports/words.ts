import { formats } from '../core/formats';
import type { Language } from '../core/language';
import { problemText } from '../problems';
import type { ImportField } from './fields';
import type { Fault } from './values';

export function faultText({ code, values, days }: Fault, language: Language) {
  const [one = '', other = ''] = days?.map(formats[language].fullDate) ?? [];
  const text = problemText(code, language, { ...values, one, other });
  return values?.className ? `${values.className}: ${text}` : text;
}

/** How each column may be filled in, for the template and the import screen. */
export const FIELD_EXAMPLES: Partial<
  Record<ImportField, Record<Language, string>>
> = {
  name: { en: 'Kim Minjun', ko: '김민준' },
  grade: { en: '4, Grade 7, 초4, 중1', ko: '초4, 4학년, 중1' },
  phone: { en: '010-1234-5678', ko: '010-1234-5678' },
  classes: { en: 'One, or several with commas', ko: '여러 개는 쉼표로 구분' },
  guardian: { en: 'Lee Jiyoung', ko: '이지영' },
  birthDate: { en: '2016.5.1, 160501', ko: '2016.5.1, 160501' },
  gender: { en: 'M, F', ko: '남, 여' },
  school: { en: 'Hanbit Elementary', ko: '한빛초' },
  district: { en: 'Gangnam-gu', ko: '강남구' },
};

const WORDS = {
  children: { en: 'Children', ko: '원생 명단' },
  guide: { en: 'How to fill it in', ko: '작성 방법' },
  column: { en: 'Column', ko: '항목' },
  example: { en: 'For example', ko: '예시' },
  required: { en: 'Required', ko: '필수' },
  branchClasses: { en: "This branch's classes", ko: '우리 지점 수업 목록' },
  problemRows: { en: 'Rows to mend', ko: '확인할 행' },
  row: { en: 'Row', ko: '행' },
  reason: { en: 'Reason', ko: '사유' },
  app: { en: 'App', ko: '앱 가입' },
  joined: { en: 'Joined', ko: '가입' },
  invited: { en: 'Invited', ko: '초대함' },
  not_invited: { en: 'Not invited', ko: '초대 전' },
  invitations: { en: 'Invitations', ko: '초대 문자' },
  recipient: { en: 'Number', ko: '수신번호' },
  message: { en: 'Message', ko: '메시지' },
  M: { en: 'M', ko: '남' },
  F: { en: 'F', ko: '여' },
};

/** The words of the files about children, which the screens share. */
export const listWords = (language: Language) => (word: keyof typeof WORDS) =>
  WORDS[word][language];

/** What a family is called until someone gives its guardian's name. */
export const guardianOf = (childName: string, language: Language) =>
  language === 'ko'
    ? `${[...childName].slice(0, 28).join('')} 보호자`
    : `${[...childName].slice(0, 28).join('')}'s guardian`;
