import { factsOf, type InvoiceLine, priceMonth } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { lockBooksOf } from '../enrollment/locking';
import { owed } from './balances';
import { feeBilled, feeOnFirst } from './classFees';
import { unresolved } from './invoices';
import { priceLines, storePrices } from './lines';
import { settle } from './settle';

// An invoice issued ahead of its month follows a cut that is made before the 1st.
// It waits while a payment of its old amount may be on the way.

const feeDue = feeOnFirst(sql.ref('i.month'));
const overpriced = sql<boolean>`${owed} and ${feeBilled} > ${feeDue} and not ${unresolved}
  and i.month > to_char(i.created_at at time zone 'Asia/Seoul', 'YYYY-MM')`;

export async function followFeeCut(
  trx: Db,
  enrollmentIds: string[],
  now: Date,
) {
  await lockBooksOf(trx, enrollmentIds);
  const { rows } = await sql<{ id: string; lines: InvoiceLine[]; fee: number }>`
    select i.id, ${priceLines} as lines, ${feeDue} as fee from enrollments e join invoices i on i.enrollment_id = e.id
    where e.id = any(${enrollmentIds}) and ${overpriced}`.execute(trx);
  const prices = rows.map(({ id, lines, fee }) => ({
    id,
    ...priceMonth({ ...factsOf(lines), fee }),
  }));
  await settle(trx, await storePrices(trx, prices), now);
}

/** Lowers the invoices that had to wait when their fee was cut. */
export async function followFeeCuts({ db, clock }: Context) {
  const due = await db
    .selectFrom('enrollments as e')
    .innerJoin('invoices as i', 'i.enrollmentId', 'e.id')
    .select('e.id')
    .where('e.status', '=', sql.lit('pending'))
    .where(overpriced)
    .execute();
  for (const { id } of due)
    await transaction(db, trx => followFeeCut(trx, [id], clock.now()));
}
