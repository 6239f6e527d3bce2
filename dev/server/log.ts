import { createLog } from '@hoopbell/backend/log';

interface Entry {
  level: number;
  msg?: string;
  err?: { type: string; code?: string; stack?: string };
  [fact: string]: unknown;
}

const ERROR = 50;
const UNSAID = ['time', 'pid', 'hostname'];
const BUGS = ['TypeError', 'RangeError', 'ReferenceError'];

/** A warning or a failed delivery is in a day's work, so only other faults keep their stack. */
export function plainLine({ level, msg, err, ...facts }: Entry) {
  const details = Object.entries(facts)
    .filter(([name]) => !UNSAID.includes(name))
    .map(
      ([name, value]) =>
        `${name} ${typeof value === 'string' ? value : JSON.stringify(value)}`,
    );
  if (err && err.type !== 'undefined') details.push(err.code ?? err.type);
  const line = details.length > 0 ? `${msg} (${details.join(', ')})` : `${msg}`;
  const expected =
    level < ERROR || (msg === 'job failed' && !BUGS.includes(err?.type ?? ''));
  return expected || !err?.stack ? line : `${line}\n${err.stack}`;
}

/** The server's log, for a person at a terminal. */
export const plainLog = (level: string) =>
  createLog(level, {
    write: entry => console.log(plainLine(JSON.parse(entry))),
  });
