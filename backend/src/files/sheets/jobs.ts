import type { ProblemCode } from '@hoopbell/domain';

export type { Sheet, SheetRow } from '@hoopbell/domain';

export interface SheetToWrite {
  name: string;
  /** A string stays text, whatever it looks like. */
  rows: (string | number | null | undefined)[][];
}

export interface ReadLimits {
  unpackedBytes: number;
  rows: number;
  columns: number;
}

export type SheetJob =
  | { read: string; password?: string; limits: ReadLimits }
  | { write: SheetToWrite[] };

export type SheetOutcome<T> =
  { done: T } | { refused: ProblemCode; line?: number };

/** Stands for a `Problem` in the sheet process, which starts faster without the domain's code. */
export class Refusal extends Error {
  readonly code: ProblemCode;
  readonly line: number | undefined;

  constructor(code: ProblemCode, line?: number) {
    super(code);
    this.code = code;
    this.line = line;
  }
}
