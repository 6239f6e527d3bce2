import {
  extrasOf,
  type InvoiceLine,
  type Leave,
  seoulMonth,
  totalOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Actor } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { grantCredit, revokeCredit } from './adjustments';
import { collected } from './balances';
import { feeOnFirst } from './classFees';
import { waiveLostLessons } from './fallenMoves';
import { unbilledMonths } from './issue';
import { creditNewInvoices } from './lessonCredits';
import { invoiceLines } from './lines';
import { priceMonths } from './pricing';
import { storeInvoices } from './storeInvoices';
import { realignSubscriptions } from './subscriptionState';

// What a leave does to the money of a term's enrollments. The caller holds the family's locks.

type Months = Omit<Leave, 'id'>;

const invoicesDuring = (
  enrollmentIds: string[],
  { firstMonth, lastMonth }: Months,
) =>
  sql`i.enrollment_id = any(${enrollmentIds}) and i.month between ${firstMonth} and ${lastMonth}`;

/** Takes the tuition off the months that are billed already, and gives how much of it had been paid. An extra, such as a uniform, stays. */
export async function waiveLeaveMonths(
  actor: Actor,
  trx: Db,
  enrollmentIds: string[],
  months: Months,
) {
  const { rows } = await sql<{
    invoiceId: string;
    lines: InvoiceLine[];
    paid: number;
  }>`
    select i.id as invoice_id, ${invoiceLines} as lines, ${collected} as paid from invoices i
    where ${invoicesDuring(enrollmentIds, months)}`.execute(trx);
  const waived = rows.map(({ invoiceId, lines, paid }) => {
    const extras = extrasOf(lines);
    return {
      invoiceId,
      kind: 'leave' as const,
      amount: totalOf(lines) - extras,
      freed: Math.max(0, paid - extras),
    };
  });
  await grantCredit(actor, trx, waived);
  await realignSubscriptions(trx, enrollmentIds);
  return waived.reduce((sum, { freed }) => sum + freed, 0);
}

/** For months that are no longer on leave. If this one has no invoice it is billed now, and prorated as a first month would be. */
export async function billMonthsAgain(
  context: CallerContext,
  trx: Db,
  enrollmentIds: string[],
  months: Months,
) {
  const now = context.clock.now();
  const month = seoulMonth(now);
  const { rows: waivers } = await sql<{ id: string; invoiceId: string }>`
    select a.id, a.invoice_id from invoices i join adjustments a on a.invoice_id = i.id
    where a.kind = 'leave' and ${invoicesDuring(enrollmentIds, months)}`.execute(
    trx,
  );
  await revokeCredit(context, trx, idsOf(waivers), '');
  // A lesson that was cancelled during the leave is the child's again.
  const restored = waivers.map(each => each.invoiceId);
  await creditNewInvoices(trx, restored, now);

  // The monthly run looks only for the latest month, so any that it has yet to bill go first.
  const ofTerm = sql`e.id = any(${enrollmentIds})`;
  const earlier = await storeInvoices(
    trx,
    await unbilledMonths(
      trx,
      sql`${ofTerm} and e.status = 'active' and month < ${month}`,
      now,
    ),
    now,
  );
  const unbilled = sql`
    select e.id, ${month}::text, ${feeOnFirst(sql.val(month))} from enrollments e
    where ${ofTerm} and ${months.firstMonth === month} and ${month} between e.start_month and coalesce(e.end_month, ${month})
      and (e.status = 'active' or e.end_month is not null)
      and not exists (select from invoices where enrollment_id = e.id and month = ${month})`;
  const latest = await storeInvoices(
    trx,
    await priceMonths(trx, unbilled, now),
    now,
  );
  await waiveLostLessons(
    trx,
    enrollmentIds,
    [...restored, ...earlier, ...latest],
    now,
  );
  await realignSubscriptions(trx, enrollmentIds);
}
