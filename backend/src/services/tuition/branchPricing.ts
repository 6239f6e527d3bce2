import {
  type Parsed,
  type Pricing,
  Problem,
  type tuitionApi,
} from '@hoopbell/domain';
import { isDeepStrictEqual } from 'node:util';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';

const NOTHING_SET: Pricing = {
  siblingPercent: 0,
  prorateFirstMonth: false,
  dueDay: null,
  refundRule: 'sports_facility',
};

export const pricingOf = async (db: Db, branchId: string): Promise<Pricing> =>
  (await db
    .selectFrom('branchPricing')
    .select(['siblingPercent', 'prorateFirstMonth', 'dueDay', 'refundRule'])
    .where('branchId', '=', branchId)
    .executeTakeFirst()) ?? NOTHING_SET;

export const readPricing = ({ db }: CallerContext, { id }: { id: string }) =>
  pricingOf(db, id);

export async function setPricing(
  context: CallerContext,
  {
    id,
    shown,
    siblingPercent,
    ...changes
  }: Parsed<typeof tuitionApi.setPricing>,
) {
  await transaction(context.db, async trx => {
    await lock(trx, { branches: id });
    const before = await pricingOf(trx, id);
    const pricing = { ...before, ...changes };
    if (siblingPercent !== undefined)
      pricing.siblingPercent = siblingPercent ?? 0;
    if (isDeepStrictEqual(pricing, before)) return;
    if (shown && !isDeepStrictEqual(shown, before))
      throw new Problem('edited_meanwhile');
    await trx
      .insertInto('branchPricing')
      .values({ branchId: id, ...pricing })
      .onConflict(conflict => conflict.column('branchId').doUpdateSet(pricing))
      .execute();
    await audit(context, trx, {
      action: 'pricing.changed',
      branchId: id,
      before,
      after: pricing,
    });
  });
  return readPricing(context, { id });
}
