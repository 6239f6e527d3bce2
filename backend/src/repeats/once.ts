import { Problem } from '@hoopbell/domain';
import type { RequestContext } from '../context';
import type { Db } from '../db/connect';
import { transaction } from '../db/transaction';
import type { Journal } from './journal';

/**
 * A transaction that a repeat of the request does not run again, even after a crash.
 * `make` gives the id of the record that it made, and so does the repeat. A request
 * that makes several records in turn names each `step`.
 */
export async function once(
  { db, journal }: RequestContext,
  make: (trx: Db) => Promise<string>,
  step = '',
  run = transaction,
) {
  if (!journal) return { id: await run(db, make), repeated: false };
  journal.inSteps = true;
  const madeIn = (entries: Journal['earlier']) =>
    entries.find(entry => entry.step === step)?.recordId;

  const earlier = madeIn(journal.earlier);
  if (earlier) return { id: earlier, repeated: true };
  try {
    return await run(db, async trx => {
      const id = await make(trx);
      if (!(await journal.write(trx, step, { recordId: id })))
        throw new Problem('key_reused');
      return { id, repeated: false };
    });
  } catch (error) {
    // Another copy came first.
    const id = madeIn(await journal.read());
    if (!id) throw error;
    return { id, repeated: true };
  }
}

/** The ids of the records that any try of this request has made by now. */
export const madeSoFar = async ({ journal }: RequestContext) =>
  ((await journal?.read()) ?? []).flatMap(entry => entry.recordId ?? []);
