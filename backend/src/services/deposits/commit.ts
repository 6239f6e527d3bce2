import { randomUUID } from 'node:crypto';
import {
  type depositsApi,
  found,
  groupsOf,
  type Parsed,
  Problem,
  totalOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import { batches } from '../../batches';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { once } from '../../repeats/once';
import { bookAmount, bookSums } from '../tuition/booking';
import { assertAsShown, namedInvoices } from '../tuition/invoices';
import { lockInvoices } from '../tuition/locked';
import { undoBooking } from '../tuition/undoPayment';
import {
  type DepositLink,
  depositsOf,
  lockBankAccount,
  storeLinks,
} from './records';
import {
  bookedFrom,
  digestOf,
  type Judged,
  judgeStatement,
  linksIn,
  matchesIn,
  readStatement,
} from './review';

const BATCH = 250;
const method = 'bank_transfer';

/** Books in the order in which they were matched: first those that pay exactly, together, and then her choices. */
async function bookMatches(context: CallerContext, trx: Db, judged: Judged) {
  const matches = matchesIn(judged);
  const links: DepositLink[] = [];
  for (const ofDay of groupsOf(
    matches.filter(match => !match.deposit.decision),
    match => match.deposit.day,
  ))
    for (const some of batches(ofDay, BATCH)) {
      const ids = await bookSums(
        context,
        trx,
        { method, paidOn: ofDay[0].deposit.day },
        some.map(match => match.parts),
      );
      links.push(
        ...some.map(({ deposit, family }, at) => ({
          depositId: deposit.id,
          familyId: family.id,
          paymentId: found(ids[at]),
        })),
      );
    }
  for (const { deposit, family, parts, difference } of matches.filter(
    match => match.deposit.decision,
  )) {
    const paymentId = await bookAmount(context, trx, {
      familyId: family.id,
      branchId: judged.branchId,
      amount: deposit.unbooked,
      method,
      paidOn: deposit.day,
      invoiceIds:
        difference === 0 ? parts.map(part => part.item.id) : undefined,
    });
    links.push({ depositId: deposit.id, familyId: family.id, paymentId });
  }
  return {
    links,
    amount: matches.reduce((sum, match) => sum + match.deposit.unbooked, 0),
  };
}

export async function commitStatement(
  context: CallerContext,
  { id, shown }: Parsed<typeof depositsApi.commit>,
) {
  const { id: batchId } = await once(context, async trx => {
    await lockBankAccount(trx, context.scope.branchId);
    const judged = await judgeStatement(context, trx, id, { locking: true });
    if (shown && shown !== digestOf(judged))
      throw new Problem('statement_changed');
    await storeLinks(trx, linksIn(judged));
    const batch = { id: randomUUID(), statementId: id };
    const { links, amount } = await bookMatches(context, trx, judged);
    await storeLinks(trx, links, batch);
    if (links.length > 0)
      await audit(context, trx, {
        action: 'deposits.booked',
        branchId: judged.branchId,
        after: { count: links.length, amount },
      });
    return batch.id;
  });
  return context.db
    .selectFrom('depositPayments')
    .select(sql<number>`count(*)`.as('booked'))
    .where('statementId', '=', id)
    .where('batchId', '=', batchId)
    .executeTakeFirstOrThrow();
}

export async function undoStatement(
  context: CallerContext,
  { id, reason, shownAmount }: Parsed<typeof depositsApi.undo>,
) {
  const { branchId } = context.scope;
  await once(context, async trx => {
    await lockBankAccount(trx, branchId);
    const booked = async () => bookedFrom(id, await depositsOf(trx, id));
    await lockInvoices(
      trx,
      (await booked()).map(part => part.invoiceId),
    );
    const parts = await booked();
    if (parts.length === 0) throw new Problem('already_undone');
    assertAsShown(shownAmount, totalOf(parts));
    const refunded = parts.find(part => part.refunded > 0);
    if (refunded) {
      const { childName } = await namedInvoices(trx)
        .where('i.id', '=', refunded.invoiceId)
        .executeTakeFirstOrThrow();
      throw new Problem('deposit_refunded', { values: { names: childName } });
    }
    const sumIds = [...new Set(parts.map(part => part.sumId))];
    await undoBooking(context, trx, sumIds, reason);
    // The deposits stand as they did before the tap, with her choices.
    await sql`delete from deposit_payments where payment_id = any(${sumIds})`.execute(
      trx,
    );
    await audit(context, trx, {
      action: 'deposits.undone',
      branchId,
      before: { count: sumIds.length, amount: totalOf(parts) },
    });
    return id;
  });
  return readStatement(context, { id });
}
