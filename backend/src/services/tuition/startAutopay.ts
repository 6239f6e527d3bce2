import {
  type AutopayQuote,
  firstDayOf,
  found,
  isOnLeave,
  isOwed,
  type Parsed,
  Problem,
  shiftMonth,
  totalOf,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { madeSoFar } from '../../repeats/once';
import { leavesOfSeat } from '../enrollment/leaves';
import { checkPayment } from './attempts';
import { assertAllCharged, firstCharges, payAndBegin } from './firstCharges';
import { hasSubscription, invoiceEntries, namedEnrollments } from './invoices';
import { unbilledMonths } from './issue';
import { mayBeDiscounted, withSiblingDiscounts } from './nextDiscounts';
import { monthlyCharge } from './pricing';
import { saveCard } from './savedCards';
import { readSubscription } from './subscriptions';

export const quoteAutopay = (
  { db, clock, billing }: CallerContext,
  { id }: { id: string },
) =>
  transaction(db, async (trx): Promise<AutopayQuote> => {
    // Locked, so that a month being billed just now is counted exactly once.
    await lock(trx, { enrollments: id });
    const { startMonth, status, running, leaves, ...enrollment } = found(
      await namedEnrollments(trx)
        .select([
          'e.id as enrollmentId',
          'e.startMonth',
          'e.endMonth',
          'e.status',
          monthlyCharge.as('monthlyFee'),
          mayBeDiscounted,
        ])
        .select([hasSubscription.as('running'), leavesOfSeat.as('leaves')])
        .where('e.id', '=', id)
        .executeTakeFirst(),
    );
    const billed = await invoiceEntries(trx).where('e.id', '=', id).execute();
    const over = status === 'ended' || status === 'cancelled';
    const unbilled = over
      ? []
      : await unbilledMonths(trx, sql`e.id = ${id}`, clock.now());

    const months = [
      ...billed.map(({ month, balance }) => ({ month, amount: balance })),
      ...unbilled,
    ]
      .map(({ month, amount }) => ({ month, amount }))
      .filter(({ amount }) => amount > 0)
      .sort((a, b) => a.month.localeCompare(b.month));
    const latest = [...billed, ...unbilled]
      .map(each => each.month)
      .filter(month => month >= startMonth)
      .sort()
      .at(-1);
    let nextMonth = latest ? shiftMonth(latest, 1) : startMonth;
    while (isOnLeave(leaves, nextMonth)) nextMonth = shiftMonth(nextMonth, 1);
    const refusals = [
      !billing && 'cards_unavailable',
      running && 'autopay_running',
      (over || nextMonth > (enrollment.endMonth ?? nextMonth)) &&
        'no_months_left',
      billed.some(invoice => invoice.checking) && 'payment_checking',
      billed.some(invoice => invoice.claimOpen && isOwed(invoice)) &&
        'transfer_claimed',
    ] as const;
    const [priced] = await withSiblingDiscounts(trx, [enrollment]);
    return {
      ...found(priced),
      months,
      total: totalOf(months),
      nextChargeDate: firstDayOf(nextMonth),
      bar: refusals.find(refusal => refusal !== false) ?? null,
    };
  });

/** The subscription among these records, or riding on one of them, if it has begun. */
async function begunBy(db: Db, recordIds: string[]) {
  const charged = await firstCharges(db, recordIds);
  const ids = [
    ...recordIds,
    ...charged.flatMap(each => each.newSubscription?.id ?? []),
  ];
  const begun = await db
    .selectFrom('subscriptions')
    .select('id')
    .where(sql<boolean>`id = any(${ids})`)
    .executeTakeFirst();
  return begun && { id: begun.id, charged };
}

export async function startAutopay(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.startAutopay>,
) {
  const { db, caller } = context;
  const { id: enrollmentId, cardToken, shown } = input;
  const fromSameRequest = async () => begunBy(db, await madeSoFar(context));

  async function begin(quote: AutopayQuote) {
    const { total, monthlyFee, nextChargeDate, months } = quote;
    await assertAllCharged(context, await madeSoFar(context));
    if (quote.bar) throw new Problem(quote.bar);
    if (shown && (shown.total !== total || shown.monthlyFee !== monthlyFee))
      throw new Problem('amount_changed');
    const ids = { id: randomUUID(), enrollmentId, parentId: caller.id };
    const card = await saveCard(context, ids, cardToken);
    const charged = await payAndBegin(
      context,
      { ...ids, ...card, nextChargeDate, agreedAmount: monthlyFee },
      months,
    );
    return begunBy(db, [ids.id, ...charged.map(each => each.paymentId)]);
  }

  await checkPayment(context, input);
  const quote = await quoteAutopay(context, input);
  // Asked twice, because a copy of this request may finish while this one is under way.
  const begun =
    (await fromSameRequest()) ??
    (await begin(quote)) ??
    (await fromSameRequest());
  if (!begun) throw new Problem('autopay_running');
  return {
    subscription: await readSubscription(context, begun),
    charged: begun.charged,
    paymentId: begun.charged.at(-1)?.paymentId ?? null,
  };
}
