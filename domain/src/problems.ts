import * as z from 'zod';
import { attendanceProblems } from './attendance/problems';
import { authProblems } from './auth/problems';
import { barsProblems } from './bars/problems';
import { branchesProblems } from './branches/problems';
import { careProblems } from './care/problems';
import { classesProblems } from './classes/problems';
import type { Language } from './core/language';
import { coreProblems } from './core/problems';
import { depositsProblems } from './deposits/problems';
import { enrollmentProblems } from './enrollment/problems';
import { deskProblems } from './families/deskProblems';
import { familiesProblems } from './families/problems';
import { guardiansProblems } from './guardians/problems';
import { importsProblems } from './imports/problems';
import { invitationsProblems } from './invitations/problems';
import { makeupsProblems } from './makeups/problems';
import { newsProblems } from './news/problems';
import { recoveryProblems } from './recovery/problems';
import { shuttleProblems } from './shuttle/problems';
import { staffProblems } from './staff/problems';
import { termProblems } from './term/problems';
import { tuitionProblems } from './tuition/problems';

const problems = {
  ...coreProblems,
  ...attendanceProblems,
  ...authProblems,
  ...branchesProblems,
  ...enrollmentProblems,
  ...termProblems,
  ...familiesProblems,
  ...deskProblems,
  ...importsProblems,
  ...guardiansProblems,
  ...invitationsProblems,
  ...careProblems,
  ...tuitionProblems,
  ...depositsProblems,
  ...classesProblems,
  ...newsProblems,
  ...barsProblems,
  ...makeupsProblems,
  ...shuttleProblems,
  ...staffProblems,
  ...recoveryProblems,
};

export type ProblemCode = keyof typeof problems;
type Values = Record<string, string | number>;

export const isProblemCode = (text: string): text is ProblemCode =>
  Object.hasOwn(problems, text);

export function problemText(
  code: ProblemCode,
  language: Language,
  values: Values = {},
) {
  const [, english, korean] = problems[code];
  return (language === 'ko' ? korean : english).replace(
    /\{(\w+)\}/g,
    (_, name: string) => String(values[name] ?? ''),
  );
}

/** The body of every error answer. */
export const problemSchema = z.object({
  code: z.enum(Object.keys(problems) as ProblemCode[]),
  message: z.string(),
  /** A message for each refused field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** Seconds until a throttled call may be tried again. */
  retryAfter: z.number().optional(),
  details: z.unknown().optional(),
});
export type ProblemBody = z.infer<typeof problemSchema>;

interface Particulars {
  values?: Values;
  fields?: Record<string, ProblemCode>;
  retryAfter?: number;
  details?: unknown;
}

/** A refusal that the person can be told about. */
export class Problem extends Error {
  readonly code: ProblemCode;
  readonly status: number;
  readonly particulars: Particulars;

  constructor(code: ProblemCode, particulars: Particulars = {}) {
    super(code);
    this.code = code;
    this.status = problems[code][0];
    this.particulars = particulars;
  }

  /** A refusal that a form shows beside one field. */
  static at(path: string, code: ProblemCode, values?: Values) {
    return new Problem(code, { fields: { [path]: code }, values });
  }

  body(language: Language): ProblemBody {
    const { values, fields, ...rest } = this.particulars;
    const say = (code: ProblemCode) => problemText(code, language, values);
    return {
      code: this.code,
      message: say(this.code),
      fields:
        fields &&
        Object.fromEntries(
          Object.entries(fields).map(([path, code]) => [path, say(code)]),
        ),
      ...rest,
    };
  }
}

/** Gives a problem code to the issues whose schema names none. */
export const issueCodes = {
  error: (issue: z.core.$ZodRawIssue): ProblemCode =>
    issue.input === undefined || issue.input === '' ? 'required' : 'invalid',
};

export function parseInput<S extends z.ZodType>(
  schema: S,
  input: unknown,
): z.output<S> {
  const result = schema.safeParse(input, issueCodes);
  if (result.success) return result.data;
  const fields: Record<string, ProblemCode> = {};
  for (const issue of result.error.issues) {
    const { path, message } = issue;
    if (issue.code === 'unrecognized_keys') {
      for (const key of issue.keys)
        fields[[...path, key].join('.')] = 'unknown_field';
    } else {
      fields[path.join('.')] ??= isProblemCode(message) ? message : 'invalid';
    }
  }
  throw new Problem('invalid_input', { fields });
}

/** The record, or a 404 that does not tell "missing" from "not yours". */
export function found<T>(record: T | undefined | null): T {
  if (record === undefined || record === null) throw new Problem('not_found');
  return record;
}
