import { monthOf } from '../core/dates';
import { fold } from '../core/text';
import { schoolYearOf } from '../families/rules';
import type { ProblemCode } from '../problems';
import type { Typed } from './fields';

/** The grades before each level of school, and how many it has. */
const LEVELS: Record<string, [before: number, length: number]> = {
  초: [0, 6],
  중: [6, 3],
  고: [9, 3],
};
const LEVEL = '([초중고])등?(?:학교|학생|부)?';
const KOREAN_GRADE = new RegExp(
  `^(?:([가-힣]*)${LEVEL}[/,]?)?(\\d\\d?)(?:학년(?:\\d+반)?|년|-\\d\\d?)?$`,
);
const SCHOOL_LEVEL = new RegExp(`${LEVEL}(?:\\(.*)?$`);

function levelOfSchool(school = '') {
  const name = fold(school);
  if (/(middle|juniorhigh)(school)?$/.test(name)) return '중';
  return /high(school)?$/.test(name) ? '고' : SCHOOL_LEVEL.exec(name)?.[1];
}

const LEVEL_HEADER = /학교급|학교\s*구분|초.?중/;

/**
 * A bare 1학년 with the level that its row or one of its `headings` names, such as a
 * sheet called 중등부. A lone 중 counts only under a header like 학교급, since it is also a skill.
 */
export function gradeWithLevel(
  { grade, school }: Typed,
  cells: string[],
  headers: string[],
  headings: string[],
) {
  if (!/^[1-3](?!\d)/.test(grade ?? '') || levelOfSchool(school)) return grade;
  const named = [
    ...cells.filter(
      (cell, at) =>
        /^[초중고](등부?|등?학[교생])$/.test(cell) ||
        (/^[초중고]$/.test(cell) && LEVEL_HEADER.test(headers[at] ?? '')),
    ),
    ...headings.flatMap(
      text =>
        text
          .match(/([초중고][·/,.]?)*([초중고]등(?!학교)|중학생)/g)
          ?.join('') ?? [],
    ),
  ][0];
  const [level, other] = new Set(named?.match(/[초중고]/g));
  return level && level !== '초' && !other ? `${level}${grade}` : grade;
}

/** Children start school in the year in which they turn seven. */
export const gradeByAge = (birthDate: string, today: string) =>
  schoolYearOf(monthOf(today)) - Number(birthDate.slice(0, 4)) - 6;

/** More years than any child starts early or is held back. */
export const YEARS_OUT_OF_STEP = 4;

export function readGrade(
  typed: string,
  { school, birthDate }: { school: string; birthDate: string | null },
  today: string,
): number | ProblemCode {
  const text = fold(typed).replace(/^\d+[.e][\de+]+$/, number =>
    String(Number(number)),
  );
  const english =
    /^g(?:r|rade)?\.?(\d+)$|^(\d+)(?:st|nd|rd|th)(?:grade)?$/.exec(text);
  if (english) return Number(english[1] ?? english[2]);

  const [, prefix = '', level = levelOfSchool(school), digits] =
    KOREAN_GRADE.exec(text) ?? [];
  const grade = Number(digits);
  // 예비 중1 is next year's grade, or this year's in a list that was made last winter.
  if (!digits || prefix.includes('예비')) return 'bad_grade';
  const [before, length] = LEVELS[level ?? ''] ?? [];
  if (before !== undefined && length) {
    if (grade >= 1 && grade <= length) return before + grade;
    return /^\d/.test(text) ? grade : 'bad_grade';
  }
  const behind =
    birthDate && grade <= 3 ? gradeByAge(birthDate, today) - grade : 0;
  return behind > YEARS_OUT_OF_STEP ? 'two_grades' : grade;
}
