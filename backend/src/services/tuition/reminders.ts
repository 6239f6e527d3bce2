import {
  billsOf,
  isOwed,
  isQuietHour,
  Problem,
  REMINDER_DAYS_BEFORE,
  seoulDay,
  shiftDay,
  whoMay,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import { batches } from '../../batches';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify, payersOf } from '../../notices/notify';
import {
  announceInvoices,
  announceTogether,
  asOne,
  billedFacts,
} from './announce';
import { owed } from './balances';
import {
  checking,
  dueOn,
  oldestOwedFirst,
  onAutopay,
  owedSince,
  updateInvoice,
} from './invoices';
import { readLedgerRow } from './ledger';
import { changeLocked } from './locked';

// A family is reminded once a day at most, and never of a payment that may be on its way.

/** Those that are owed, and that nobody but the family is about to pay. */
export const leftToFamily = ({ billing }: Pick<Context, 'billing'>) =>
  sql<boolean>`(${owed} and not i.claim_open and not ${checking}
    and not (${Boolean(billing)} and i.status = 'unpaid' and ${onAutopay})
    and exists (select from guardians where family_id = ch.family_id and access = any(${whoMay('tuition.pay')})))`;

/** Of an invoice `i` of the child `ch` in the class `c`. */
export const remindable = (
  context: Context,
) => sql<boolean>`(${leftToFamily(context)} and not exists (
  select from children kin join enrollments seat on seat.child_id = kin.id
  join invoices told on told.enrollment_id = seat.id and told.status in ('unpaid', 'failed')
  where kin.family_id = ch.family_id and told.reminded_on = ${seoulDay(context.clock.now())}
    and (select branch_id from classes where id = seat.class_id) = c.branch_id offset 0))`;

const toRemind = (context: Context, db: Db, condition: RawBuilder<boolean>) =>
  billedFacts(db)
    .select(['i.enrollmentId', dueOn.as('dueOn')])
    .where(condition)
    .where(remindable(context))
    .orderBy(oldestOwedFirst)
    .execute();

/** Locks the invoices to remind of and notes today on them, so that of two who try at once one finds none. */
async function takeTurn(
  context: Context,
  trx: Db,
  condition: RawBuilder<boolean>,
) {
  const wanted = await toRemind(context, trx, condition);
  await lock(trx, { enrollments: wanted.map(each => each.enrollmentId) });
  const invoices = await toRemind(context, trx, condition);
  const ids = invoices.map(each => each.invoiceId);
  await sql`update invoices set reminded_on = ${seoulDay(context.clock.now())} where id = any(${ids})`.execute(
    trx,
  );
  return { ids, bills: billsOf(invoices) };
}

export const remind = (context: CallerContext, { id }: { id: string }) =>
  changeLocked(context, id, readLedgerRow, async (trx, row) => {
    const today = seoulDay(context.clock.now());
    if (!isOwed(row)) throw new Problem('nothing_owed');
    if (row.claimOpen) throw new Problem('report_first');
    if (row.remindedOn === today) throw new Problem('reminded_today');
    await updateInvoice(trx, id, { remindedOn: today });
    await announceInvoices(context, trx, 'invoice_reminder', [id]);
  });

export const remindAll = (context: CallerContext, { id }: { id: string }) =>
  transaction(context.db, async trx => {
    const { ids, bills } = await takeTurn(
      context,
      trx,
      sql`c.branch_id = ${id}`,
    );
    await announceTogether(context, trx, 'invoice_reminder', ids);
    return { families: bills.length };
  });

const FAMILIES_AT_ONCE = 200;

/** One reminder shortly before the due day and one after it, for all of a family's invoices together. */
export async function remindOfDueDays(
  context: Context,
  stopping?: AbortSignal,
) {
  const now = context.clock.now();
  if (isQuietHour(now)) return;
  const today = seoulDay(now);
  // On the day that an invoice comes, its own notice is reminder enough.
  const stage = sql`(case when ${owedSince} >= ${today} then 0 when ${dueOn} < ${today} then 2
    when ${dueOn} <= ${shiftDay(today, REMINDER_DAYS_BEFORE)} then 1 else 0 end)`;
  const due = await toRemind(
    context,
    context.db,
    sql`c.branch_id in (select branch_id from branch_pricing where due_day is not null) and i.reminder_stage < ${stage}`,
  );

  for (const some of batches(billsOf(due), FAMILIES_AT_ONCE, stopping))
    await transaction(context.db, async trx => {
      const { ids, bills } = await takeTurn(
        context,
        trx,
        sql`${stage} > 0 and (ch.family_id, c.branch_id) in (
        select * from unnest(${some.map(([each]) => each.familyId)}::uuid[], ${some.map(([each]) => each.branchId)}::uuid[]))`,
      );
      await sql`update invoices i set reminder_stage = ${stage} from enrollments e join classes c on c.id = e.class_id
        where e.id = i.enrollment_id and i.id = any(${ids})`.execute(trx);
      await notify(
        context,
        trx,
        bills.map(bill => {
          const { familyId, ...facts } = asOne(bill);
          const [soonest = today] = bill
            .flatMap(each => each.dueOn ?? [])
            .sort();
          return {
            to: payersOf(familyId),
            kind: soonest < today ? 'tuition_overdue' : 'tuition_due_soon',
            data: { ...facts, dueOn: soonest },
          };
        }),
      );
    });
}
