import pg from 'pg';

// A wait for a lock holds a connection, so it is short, and is tried again without one. Even so,
// a crowd behind one stuck lock would take every connection in turn, and stall all other calls.

export const USUAL_LOCK_WAIT = "set lock_timeout = '400ms'";
const HURRIED_LOCK_WAIT = "set lock_timeout = '5ms'";

/** How long a lock counts as stuck, once a usual wait for it has run out. */
const STUCK_MS = 3000;

let stuckUntil = 0;
const hurried = new WeakSet<pg.PoolClient>();

export function noteLockTimeout(client: pg.PoolClient, error: unknown) {
  const timedOut = error instanceof pg.DatabaseError && error.code === '55P03';
  if (timedOut && !hurried.has(client))
    stuckUntil = performance.now() + STUCK_MS;
}

/** While a lock is stuck and connections are short, this one hardly waits for any. */
export async function fitLockWait(pool: pg.Pool, client: pg.PoolClient) {
  const hurry = pool.idleCount === 0 && performance.now() < stuckUntil;
  if (hurry === hurried.has(client)) return;
  await client.query(hurry ? HURRIED_LOCK_WAIT : USUAL_LOCK_WAIT);
  if (hurry) hurried.add(client);
  else hurried.delete(client);
}
