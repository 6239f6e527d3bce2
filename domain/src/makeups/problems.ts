import type { ProblemTable } from '../core/problems';

export const makeupsProblems = {} satisfies ProblemTable;
