import type { LedgerRow } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { once } from '../../repeats/once';
import { eraseReasons } from './erasure';
import { readLedgerRow } from './ledger';
import { readLocked } from './locked';

/** Changes the money of a locked invoice, once for a request and its repeats. Gives the id of what `change` made. */
export async function changeAtDesk(
  context: CallerContext,
  id: string,
  change: (trx: Db, invoice: LedgerRow) => Promise<string | void>,
) {
  const made = await once(context, async trx => {
    const invoice = await readLocked(trx, id, readLedgerRow);
    const madeId = await change(trx, invoice);
    // With its number gone it has been erased already, so nothing else would reach this reason.
    if (invoice.accountDeleted && !invoice.parentPhone)
      await eraseReasons(trx, invoice.familyId);
    return madeId ?? id;
  });
  return made.id;
}
