import type { ProblemTable } from '../core/problems';

export const newsProblems = {} satisfies ProblemTable;
