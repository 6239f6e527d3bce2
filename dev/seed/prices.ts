import type { Db } from '@hoopbell/backend/db/connect';
import { idsOf } from '@hoopbell/backend/db/ids';
import { followSiblings } from '@hoopbell/backend/services/tuition/siblings';
import { sql } from 'kysely';
import { FULL_BRANCH } from './places';

/** One branch has its prices on, and the others show the app with none. Call it before any invoice is paid. */
export async function addPrices(trx: Db) {
  await sql`insert into branch_pricing (branch_id, sibling_percent, prorate_first_month, due_day)
    select id, 10, true, 25 from branches where name = ${FULL_BRANCH}`.execute(
    trx,
  );
  // As if they had been reminded, so that starting the server sends nothing.
  const invoices = await trx
    .updateTable('invoices')
    .set({ reminderStage: 2 })
    .returning('id')
    .execute();
  await followSiblings(trx, 'billed', idsOf(invoices));
}
