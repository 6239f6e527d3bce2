import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

/** The database cannot serve this now, but may in a moment. */
export class DatabaseBusy extends Error {
  readonly code: string | undefined;

  constructor(cause?: unknown) {
    super(cause instanceof Error ? cause.message : 'busy', { cause });
    this.code = cause instanceof pg.DatabaseError ? cause.code : undefined;
  }
}

/** SQLSTATEs of a lost connection, a lack of resources, a timeout or a shutdown. */
const UNAVAILABLE = /^(08|53|57|25P03)/;
/** SQLSTATEs of a lock that was not granted in time, and of a deadlock. */
const CONTENDED = /^(55P03|40P01)/;

const PATIENCE_MS = 8000;
const FIRST_PAUSE_MS = 200;
const LONGEST_PAUSE_MS = 3000;

/** For `.catch`: tells trouble with the database apart from its refusal of a statement. */
export function asBusy(error: unknown): never {
  const refused =
    error instanceof pg.DatabaseError && !UNAVAILABLE.test(error.code ?? '');
  throw refused ? error : new DatabaseBusy(error);
}

/** Runs all-or-nothing `work` again while another transaction is in its way, for a few seconds. */
export async function whenUnlocked<T>(work: () => Promise<T>): Promise<T> {
  const deadline = performance.now() + PATIENCE_MS;
  for (let pause = FIRST_PAUSE_MS; ; pause *= 4) {
    try {
      return await work();
    } catch (error) {
      const contended =
        error instanceof pg.DatabaseError && CONTENDED.test(error.code ?? '');
      if (!contended) throw error;
      if (performance.now() > deadline) throw new DatabaseBusy(error);
      await setTimeout(Math.random() * Math.min(pause, LONGEST_PAUSE_MS));
    }
  }
}
