import type { Context } from '@hoopbell/backend/context';
import type { Db } from '@hoopbell/backend/db/connect';
import { keyedHash } from '@hoopbell/backend/hashes';
import { settle } from '@hoopbell/backend/services/tuition/settle';
import { lookOf, seoulDay, seoulMonth } from '@hoopbell/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Cast } from './branch';

/** A shuttle fee for the private lessons' riders from next month, and one family that has sent too much. */
export async function addExtrasAndCredit(
  trx: Db,
  { branchId }: Cast,
  now: Date,
) {
  await sql`
    insert into standing_lines (enrollment_id, amount, reason, created_at)
    select e.id, 20000, '차량비', ${now} from enrollments e join classes c on c.id = e.class_id
    where c.branch_id = ${branchId} and c.type = 'private' and exists (select from rides where enrollment_id = e.id)`.execute(
    trx,
  );

  const { rows } = await sql<{ invoiceId: string }>`
    update payments set amount = amount + 20000 where id = (
      select (array_agg(p.id))[1] from invoices i join enrollments e on e.id = i.enrollment_id
      join classes c on c.id = e.class_id join children ch on ch.id = e.child_id left join payments p on p.id = i.payment_id
      where c.branch_id = ${branchId} and i.month = ${seoulMonth(now)}
      group by ch.family_id having count(*) = 1 and bool_and(p.method = 'bank_transfer')
      order by min(ch.name) limit 1)
    returning invoice_id`.execute(trx);
  await settle(
    trx,
    rows.map(row => row.invoiceId),
    now,
  );
}

/** Today's file from the bank, not yet booked: what three families owe, one of them short, and a stranger's deposit. */
export async function addStatement(
  context: Context,
  trx: Db,
  { branchId }: Cast,
) {
  const now = context.clock.now();
  const { rows: owed } = await sql<{ sender: string; amount: number }>`
    select ch.name as sender, i.amount from invoices i join enrollments e on e.id = i.enrollment_id
    join classes c on c.id = e.class_id join children ch on ch.id = e.child_id
    where c.branch_id = ${branchId} and i.status = 'unpaid' and e.status = 'active'
    order by ch.name limit 3`.execute(trx);
  const deposits = [
    ...owed.map((each, at) => (at === 2 ? { ...each, amount: 100_000 } : each)),
    { sender: '(주)한빛', amount: 55_000 },
  ].map(each => ({
    ...each,
    id: randomUUID(),
    day: seoulDay(now),
    time: null,
    balanceCheck: null,
  }));
  const statementId = randomUUID();

  await trx
    .insertInto('deposits')
    .values(
      deposits.map(deposit => ({
        ...deposit,
        branchId,
        reversed: false,
        look: keyedHash(context, 'deposit', lookOf(deposit)),
      })),
    )
    .execute();
  await trx
    .insertInto('statements')
    .values({ id: statementId, branchId, skippedSheets: [], createdAt: now })
    .execute();
  await trx
    .insertInto('statementRows')
    .values(
      deposits.map(({ id }, position) => ({
        statementId,
        depositId: id,
        position,
        line: position + 2,
      })),
    )
    .execute();
}
