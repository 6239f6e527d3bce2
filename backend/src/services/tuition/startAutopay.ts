import {
  type AutopayQuote,
  firstDayOf,
  found,
  isOwed,
  type Parsed,
  Problem,
  shiftMonth,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import type { RequestMark } from '../../db/tables/columns';
import type { NewPlan } from '../../db/tables/tuition';
import { transaction } from '../../db/transaction';
import { checkPayment, settleAttemptsOf } from './attempts';
import { bills, hasPlan, namedEnrollments } from './bills';
import { issueFor, unbilledMonths } from './issue';
import { assertCharged, chargeCard } from './payOnce';
import { readPlan } from './plans';
import { beginPlan } from './planState';
import { madeBefore, markOf } from '../repeats';
import { discardCard, saveCard } from './savedCards';

export const quoteAutopay = (
  { db, caller, clock, billing }: CallerContext,
  { id }: { id: string },
) =>
  transaction(db, async (trx): Promise<AutopayQuote> => {
    // Locked, so that a month being billed just now is counted exactly once.
    await lock(trx, { enrollments: id });
    const { startMonth, status, running, ...enrollment } = found(
      await namedEnrollments(trx)
        .select(['e.startMonth', 'e.endMonth', 'e.status', 'c.monthlyFee'])
        .select(hasPlan.as('running'))
        .where('e.id', '=', id)
        .where('ch.parentId', '=', caller.id)
        .executeTakeFirst(),
    );
    const billed = await bills(trx).where('e.id', '=', id).execute();
    const over = status === 'ended' || status === 'cancelled';
    const unbilled = over
      ? []
      : (await unbilledMonths([id], clock.now()).execute(trx)).rows;

    const months = [...billed.filter(isOwed), ...unbilled]
      .map(({ month, amount }) => ({ month, amount }))
      .sort((a, b) => a.month.localeCompare(b.month));
    const latest = [...billed, ...unbilled]
      .map(each => each.month)
      .sort()
      .at(-1);
    const nextMonth = latest ? shiftMonth(latest, 1) : startMonth;
    const bars = [
      !billing && 'cards_unavailable',
      running && 'autopay_running',
      (over || nextMonth > (enrollment.endMonth ?? nextMonth)) &&
        'no_months_left',
      billed.some(bill => bill.checking) && 'payment_checking',
      billed.some(bill => bill.claimOpen) && 'transfer_claimed',
    ] as const;
    return {
      ...enrollment,
      months,
      total: months.reduce((sum, each) => sum + each.amount, 0),
      nextChargeDate: firstDayOf(nextMonth),
      bar: bars.find(bar => bar !== false) ?? null,
    };
  });

/** The payment on which a plan depends. A failed one has let go of its plan. */
const paymentFor = (db: Db, plan: { id: string; enrollmentId: string }) =>
  db
    .selectFrom('invoices as i')
    .innerJoin('payments as p', 'p.invoiceId', 'i.id')
    .select('p.id')
    .where('i.enrollmentId', '=', plan.enrollmentId)
    .where(sql`p.new_plan->>'id'`, '=', plan.id)
    .executeTakeFirst();

/** The plan rides on the last attempt, so it begins exactly if that succeeds, even after a crash. */
async function payAndBegin(
  context: CallerContext,
  plan: NewPlan,
  mark: RequestMark,
  months: string[],
) {
  const { db, clock } = context;
  const { enrollmentId, providerRef } = plan;
  const locked = <T>(work: (trx: Db) => Promise<T>) =>
    transaction(db, async trx => {
      await lock(trx, { enrollments: enrollmentId });
      return work(trx);
    });
  if (months.length === 0)
    return locked(trx => beginPlan(trx, plan, clock.now()));

  try {
    for (const month of months) {
      // A late first payment activates the enrollment, and only then can later months be billed.
      const invoice = await locked(async trx => {
        await issueFor(trx, [enrollmentId], clock.now());
        return bills(trx)
          .where('e.id', '=', enrollmentId)
          .where('i.month', '=', month)
          .executeTakeFirst();
      });
      if (!invoice) throw new Problem('amount_changed');
      const isLast = month === months.at(-1);
      const paymentId = await chargeCard(context, {
        invoiceId: invoice.id,
        enrollmentId,
        card: { providerRef },
        mark,
        newPlan: isLast ? plan : undefined,
      });
      if (!isLast) await settleAttemptsOf(context, enrollmentId);
      await assertCharged(context, paymentId);
    }
  } finally {
    if (!(await paymentFor(db, plan))) await discardCard(db, plan);
  }
}

export async function startAutopay(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.startAutopay>,
) {
  const { db } = context;
  const { id: enrollmentId, cardToken, shown } = input;
  const mark = markOf(context, input);
  const plans = db
    .selectFrom('subscriptions')
    .selectAll()
    .where('enrollmentId', '=', enrollmentId);
  const fromSameRequest = () =>
    madeBefore(mark, key => plans.where('idempotencyKey', '=', key));

  async function begin(quote: AutopayQuote) {
    const { bar, total, monthlyFee, nextChargeDate, months } = quote;
    if (bar) throw new Problem(bar);
    if (shown && (shown.total !== total || shown.monthlyFee !== monthlyFee))
      throw new Problem('amount_changed');
    const ids = { id: randomUUID(), enrollmentId };
    const card = await saveCard(context, ids, cardToken);
    await payAndBegin(
      context,
      { ...ids, ...card, ...mark, nextChargeDate, agreedAmount: monthlyFee },
      mark,
      months.map(each => each.month),
    );
    return plans.where('id', '=', ids.id).executeTakeFirst();
  }

  await checkPayment(context, input);
  const quote = await quoteAutopay(context, input);
  // Asked twice, because a copy of this request may finish while this one is under way.
  const plan =
    (await fromSameRequest()) ??
    (await begin(quote)) ??
    (await fromSameRequest());
  if (!plan) throw new Problem('autopay_running');
  return {
    subscription: await readPlan(context, plan),
    paymentId: (await paymentFor(db, plan))?.id ?? null,
  };
}
