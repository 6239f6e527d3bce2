import {
  after,
  DAY,
  DESK_CODE_LIFE_MS,
  NO_NUMBER,
  type Parsed,
  Problem,
  type recoveryApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { transaction } from '../../db/transaction';
import { type Limit, spend } from '../../limits/throttle';
import { linkTo } from '../../links';
import { alertOwner } from '../../notices/notify';
import { storeDeskCode } from '../../services/auth/deskCodes';
import { readBranch } from '../../services/branches/names';
import { lockAccountInReach } from './belonging';

/** Far more than a desk needs, and it bounds what a stolen manager's phone can do. */
export const HELP_AT_DESK: Limit = {
  name: 'desk-help',
  limit: 50,
  windowMs: DAY,
};

/** The account, and every guardian of a family that it is in. */
async function household(db: Db, parentId: string) {
  const { rows } = await sql<{ id: string }>`
    select ${parentId}::uuid as id
    union
    select other.parent_id from guardians own join guardians other using (family_id)
    where own.parent_id = ${parentId}`.execute(db);
  return idsOf(rows);
}

export const giveDeskCode = (
  context: CallerContext,
  { id: branchId, parentId, reason }: Parsed<typeof recoveryApi.giveCode>,
) =>
  transaction(context.db, async trx => {
    const { caller, clock } = context;
    const within = { ...context, db: trx };
    const { name, phone } = await lockAccountInReach(
      trx,
      caller,
      branchId,
      parentId,
    );
    if (phone === NO_NUMBER) throw new Problem('number_needed');
    await spend(within, HELP_AT_DESK, caller.id);

    const now = clock.now();
    const expiresAt = after(now, DESK_CODE_LIFE_MS);
    const code = await storeDeskCode(within, {
      parentId,
      sentTo: phone,
      givenBy: caller.id,
      expiresAt,
    });
    await audit(context, trx, {
      action: 'account.recovered',
      branchId,
      parentId,
      reason,
    });
    const { name: branch } = await readBranch(trx, branchId);
    for (const told of await household(trx, parentId))
      await alertOwner(context, trx, {
        to: { parentId: told },
        kind: 'desk_code_given',
        data: { guardianId: parentId, name, branch, at: now.toISOString() },
      });
    return {
      code,
      url: linkTo(context, 'DeskCode', { code }),
      identifier: phone,
      expiresAt: expiresAt.toISOString(),
    };
  });
