import { languageOf, Problem } from '@hoopbell/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { DatabaseBusy } from '../db/waits';
import { TooSlow } from '../timeLimit';

const BUSY_RETRY_SECONDS = 2;

/** What to tell the caller about an error. Unexpected ones are logged. */
export function asProblem(error: unknown, log: Logger, route?: string) {
  if (error instanceof Problem) return error;
  if (error instanceof DatabaseBusy || error instanceof TooSlow) {
    log.warn({ err: error, route }, 'request not served');
    return new Problem('busy', { retryAfter: BUSY_RETRY_SECONDS });
  }
  // Express and its body parser put a 4xx status on what they cannot read.
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Problem('too_large');
  if (status >= 400 && status < 500) return new Problem('unreadable');
  log.error({ err: error, route }, 'request failed');
  return new Problem('server_fault');
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const problem = asProblem(error, log, request.route?.path);
    const body = problem.body(languageOf(request.headers['accept-language']));
    if (body.retryAfter) response.setHeader('retry-after', body.retryAfter);
    response.status(problem.status).json(body);
  };
