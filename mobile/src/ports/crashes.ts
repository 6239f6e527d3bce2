import type { ProblemCode } from '@hoopbell/domain';

export interface CrashReporter {
  report(error: Error): void;
  /** `route` is the path's pattern, so it holds no id or query. */
  failedCall(call: { route: string; status: number; code: ProblemCode }): void;
}
