import {
  found,
  isSeated,
  type Parsed,
  Problem,
  seoulMonth,
  totalOf,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { notify, payersOf } from '../../notices/notify';
import { once } from '../../repeats/once';
import { lockBooksOf } from '../enrollment/locking';
import { askConsent } from './fees';
import { agreedAmount, assertAsShown, namedEnrollments } from './invoices';
import { priceMonths } from './pricing';

// Discounts and extras that come on every invoice of one enrollment, such as a shuttle fee.

const MOST_LINES = 8;

export async function readStandingLines(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { id }: { id: string },
) {
  const seat = await namedEnrollments(db)
    .select([
      'e.status',
      'e.childId',
      'ch.familyId',
      'c.monthlyFee',
      agreedAmount.as('agreedAmount'),
    ])
    .select(
      sql<string>`greatest(e.start_month::text, ${seoulMonth(clock.now())}, (
        select to_char(to_date(max(month), 'YYYY-MM') + interval '1 month', 'YYYY-MM') from invoices where enrollment_id = e.id))`.as(
        'month',
      ),
    )
    .where('e.id', '=', id)
    .executeTakeFirstOrThrow();
  const items = await db
    .selectFrom('standingLines')
    .select(['id', 'amount', 'reason'])
    .where('enrollmentId', '=', id)
    .where('endedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
  const [price] = await priceMonths(
    db,
    sql`select ${id}::uuid, ${seat.month}::text, ${seat.monthlyFee}::int`,
  );
  return { ...seat, items, lines: found(price).lines };
}
type Standing = Awaited<ReturnType<typeof readStandingLines>>;

/** Runs `change`, which gives the line's reason, and then tells the family its new price. */
async function changeLines(
  context: CallerContext,
  id: string,
  change: (trx: Db, before: Standing) => Promise<string>,
) {
  await once(context, async trx => {
    const read = () => readStandingLines({ ...context, db: trx }, { id });
    await lockBooksOf(trx, [id]);
    const before = await read();
    const reason = await change(trx, before);
    const { familyId, childId, childName, classTitle, month, lines, items } =
      await read();
    const amount = totalOf(lines);
    const rise = totalOf(items) - totalOf(before.items);

    const data = {
      enrollmentId: id,
      childId,
      childName,
      classTitle,
      month,
      amount,
    };
    await notify(context, trx, [
      { to: payersOf(familyId), kind: 'price_changed', data },
    ]);
    if (rise > 0) await askConsent(context, trx, sql`e.id = ${id}`, rise);
    await audit(context, trx, {
      action: 'standingLine.changed',
      enrollmentId: id,
      before: { monthlyFee: totalOf(before.lines) },
      after: { monthlyFee: amount },
      reason,
    });
    return id;
  });
  return readStandingLines(context, { id });
}

export const addStandingLine = (
  context: CallerContext,
  {
    id,
    amount,
    reason,
    shownAmount,
  }: Parsed<typeof tuitionApi.addStandingLine>,
) =>
  changeLines(context, id, async (trx, seat) => {
    if (!isSeated(seat)) throw new Problem('enrollment_over');
    if (seat.items.length >= MOST_LINES)
      throw new Problem('too_many_standing_lines', {
        values: { most: MOST_LINES },
      });
    assertAsShown(shownAmount, totalOf(seat.lines));
    await trx
      .insertInto('standingLines')
      .values({
        enrollmentId: id,
        amount,
        reason,
        createdAt: context.clock.now(),
      })
      .execute();
    return reason;
  });

export const endStandingLine = (
  context: CallerContext,
  { id, lineId }: Parsed<typeof tuitionApi.endStandingLine>,
) =>
  changeLines(context, id, async (trx, { items }) => {
    const { reason } = found(items.find(line => line.id === lineId));
    await trx
      .updateTable('standingLines')
      .set({ endedAt: context.clock.now() })
      .where('id', '=', lineId)
      .execute();
    return reason;
  });

/** For a child who changes class. */
export const carryStandingLines = (trx: Db, fromId: string, toId: string) =>
  sql`insert into standing_lines (enrollment_id, amount, reason, created_at)
    select ${toId}, amount, reason, created_at from standing_lines where enrollment_id = ${fromId} and ended_at is null`.execute(
    trx,
  );
