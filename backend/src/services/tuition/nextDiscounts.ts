import { totalOf } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { priceMonths } from './pricing';
import { nextBilledOn } from './subscriptionState';

/** The enrollment `e` goes on, and the branch of its class `c` gives siblings a discount. */
export const mayBeDiscounted =
  sql<boolean>`(e.status in ('pending', 'active') and exists (
  select from branch_pricing where branch_id = c.branch_id and sibling_percent > 0))`.as(
    'mayBeDiscounted',
  );

/** Adds what a sibling takes off each seat's next month. Where no branch has that rule, it costs no query. */
export async function withSiblingDiscounts<
  T extends {
    enrollmentId: string;
    monthlyFee: number;
    mayBeDiscounted: boolean;
  },
>(db: Db, seats: T[]) {
  const ids = seats
    .filter(seat => seat.mayBeDiscounted)
    .map(seat => seat.enrollmentId);
  const prices =
    ids.length === 0
      ? []
      : await priceMonths(
          db,
          sql`select e.id, to_char(${nextBilledOn}, 'YYYY-MM'), c.monthly_fee
            from enrollments e join classes c on c.id = e.class_id where e.id = any(${ids}) offset 0`,
        );
  const discounts = new Map(
    prices.map(({ enrollmentId, lines }) => [
      enrollmentId,
      -totalOf(lines.filter(line => line.kind === 'sibling')),
    ]),
  );
  return seats.map(seat => ({
    ...seat,
    siblingDiscount: Math.min(
      seat.monthlyFee,
      discounts.get(seat.enrollmentId) ?? 0,
    ),
  }));
}
