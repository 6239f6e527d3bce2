import pg from 'pg';
import type { Db } from './connect';
import { whenUnlocked } from './waits';

/** Runs `work` all or nothing. It may run again when a lock is taken, so it must call no provider. */
export const transaction = <T>(db: Db, work: (trx: Db) => Promise<T>) =>
  whenUnlocked(() => db.transaction().execute(work));

/** For `.catch`: turns the violation of one constraint into a refusal. */
export const onViolation =
  (constraint: string, refusal: Error) =>
  (error: unknown): never => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint
      ? refusal
      : error;
  };
