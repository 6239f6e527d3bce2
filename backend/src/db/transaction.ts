import pg from 'pg';
import type { Db } from './connect';

const DEADLOCK = '40P01';
const TRIES = 3;

/** Runs `work` all or nothing. It may run again after a deadlock, so it must call no provider. */
export async function transaction<T>(
  db: Db,
  work: (trx: Db) => Promise<T>,
): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      const deadlocked =
        error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (!deadlocked || attempt === TRIES) throw error;
    }
  }
}

/** For `.catch`: turns the violation of one constraint into a refusal. */
export const onViolation =
  (constraint: string, refusal: Error) =>
  (error: unknown): never => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint
      ? refusal
      : error;
  };
