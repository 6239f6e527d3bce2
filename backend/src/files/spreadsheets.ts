import { MEGABYTE, Problem, SHEET_LIMITS } from '@hoopbell/domain';
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { Ports } from '../context';
import { takingTurns } from '../turns';
import type {
  ReadLimits,
  Sheet,
  SheetJob,
  SheetOutcome,
  SheetToWrite,
} from './sheets/jobs';

export type { Sheet, SheetRow, SheetToWrite } from './sheets/jobs';

export type SheetProgram = string[];

declare module '../context' {
  interface Ports {
    /** Node's arguments for the sheet process, for a server that is run from source. */
    sheetProgram?: SheetProgram;
  }
}

const BUILT_PROGRAM = [fileURLToPath(new URL('sheets.js', import.meta.url))];
const HEAP_MEGABYTES = 256;
const TIME_LIMIT_MS = 12_000;
/** Titles, headers and totals, which the limit on rows does not count. */
const OTHER_ROWS = 1000;

const LIMITS: ReadLimits = {
  unpackedBytes: SHEET_LIMITS.unpackedMegabytes * MEGABYTE,
  rows: SHEET_LIMITS.rows + OTHER_ROWS,
  columns: SHEET_LIMITS.columns,
};

const inTurn = takingTurns({ slots: 2, maxWaiting: 16, maxWaitMs: 8000 });

/**
 * Each file gets a process of its own, so it stalls no request and leaves nothing in
 * the server's memory. A thread would not do: one that runs out of memory can take
 * the server down with it.
 */
const inProcess = <T>({ sheetProgram = BUILT_PROGRAM }: Ports, job: SheetJob) =>
  new Promise<SheetOutcome<T>>((resolve, reject) => {
    const child = spawn(
      process.execPath,
      [`--max-old-space-size=${HEAP_MEGABYTES}`, ...sheetProgram],
      {
        env: { TZ: 'UTC' },
        stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
        serialization: 'advanced',
        timeout: TIME_LIMIT_MS,
      },
    );
    child.on('error', reject);
    child.on('message', (outcome: SheetOutcome<T>) => {
      resolve(outcome);
      child.kill();
    });
    child.on('exit', (code, signal) =>
      // A signal means that it ran out of time or memory.
      signal
        ? resolve({ refused: 'file_too_dense' })
        : reject(new Error(`The sheet process ended with code ${code}`)),
    );
    child.send(job);
  });

async function run<T>(ports: Ports, job: SheetJob) {
  const outcome = await inTurn(() => inProcess<T>(ports, job));
  if ('done' in outcome) return outcome.done;
  throw new Problem(outcome.refused, {
    values: { line: outcome.line ?? '' },
  });
}

/** Reads an xlsx, an xls, an HTML table or a CSV, or refuses with the reason. */
export async function readSpreadsheet(
  ports: Ports,
  { file, password }: { file: string; password?: string },
) {
  if (!file) throw new Problem('empty_file');
  return run<Sheet[]>(ports, { read: file, password, limits: LIMITS });
}

/** For the reader's caller, which alone can tell a record from a title. */
export function assertWithinRows(records: number) {
  if (records > SHEET_LIMITS.rows) throw new Problem('too_many_rows');
}

/** Makes an xlsx. `name` has no extension. */
export const writeSpreadsheet = async (
  ports: Ports,
  name: string,
  sheets: SheetToWrite[],
) => ({
  name: `${name}.xlsx`,
  type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  base64: await run<string>(ports, { write: sheets }),
});
