import type { ProblemBody, ProblemCode } from '@hoopbell/domain';

/** A failed call. Its message is in the app's language and fit to show. */
export class ApiError extends Error {
  readonly code: ProblemCode;
  /** 0 when no answer came. */
  readonly status: number;
  readonly fields: Record<string, string>;
  readonly details: unknown;
  /** When, by this device's clock, a throttled call may be tried again. */
  readonly retryAt: number | undefined;

  constructor(status: number, body: ProblemBody) {
    super(body.message);
    this.code = body.code;
    this.status = status;
    this.fields = body.fields ?? {};
    this.details = body.details;
    this.retryAt = body.retryAfter && Date.now() + body.retryAfter * 1000;
  }

  /** The server may have done what was asked, although no good answer came. */
  get inDoubt() {
    return this.status === 0 || this.status >= 500;
  }
}
