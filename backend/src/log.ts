import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * An error's message can quote a name, number or address (PostgreSQL and SMTP
 * servers both do), so only its kind, code and stack frames are logged.
 */
function withoutMessage(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: error.stack
      ?.split('\n')
      .filter(line => /^\s+at /.test(line))
      .join('\n'),
  };
}

export const createLog = (level: string, destination?: DestinationStream) =>
  pino({ level, serializers: { err: withoutMessage } }, destination);

/** graphile-worker prints some of its faults on the console, whatever logger it is given. */
export function logConsoleFaults(log: Logger) {
  console.error = console.trace = (...printed: unknown[]) =>
    log.warn(
      { err: printed.find(each => each instanceof Error) },
      'a library reported a fault',
    );
}
