import { type Expression, sql } from 'kysely';

/** The fee at which the invoice `i` was priced. */
export const feeBilled = sql<number>`coalesce((i.lines->0->>'amount')::int, i.amount)`;

/** The fee of the enrollment `e` on the 1st of a month, or when it was made if that is later. For a coming month it is today's. */
export const feeOnFirst = (month: Expression<unknown>) => sql<number>`coalesce(
  (select amount from past_fees
    where class_id = e.class_id and ended_at > (${month} || '-01')::timestamp at time zone 'Asia/Seoul'
      and ended_at >= e.created_at
    order by ended_at, id limit 1),
  (select monthly_fee from classes where id = e.class_id))`;
