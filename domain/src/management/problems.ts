import type { ProblemTable } from '../core/problems';

export const managementProblems = {} satisfies ProblemTable;
