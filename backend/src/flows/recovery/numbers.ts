import {
  NO_NUMBER,
  type Parsed,
  Problem,
  type recoveryApi,
} from '@hoopbell/domain';
import { audit } from '../../audit/audit';
import type { CallerContext, Context, RequestContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { spend } from '../../limits/throttle';
import { alertOwner } from '../../notices/notify';
import { findAccount, readAccount } from '../../services/auth/accounts';
import { proveNumber } from '../../services/auth/numberProof';
import {
  dropCodesSentElsewhere,
  updateAccount,
} from '../../services/auth/records';
import { inheritRestrictions } from '../../services/bars/numbers';
import { readBranch } from '../../services/branches/names';
import { accountsAtDesk, lockAccountInReach, whyKept } from './belonging';
import { HELP_AT_DESK } from './deskCode';

// Anyone can sign up with any number, so an unconfirmed one must not shut out its owner.

/** The holder keeps everything else, signed-in phones included. Its mutes and bars stay with it, and not with the number. */
async function takeFromHolder(context: Context, trx: Db, phone: string) {
  await lock(trx, { parents: (await findAccount(trx, phone))?.id });
  const holder = await accountsAtDesk(trx)
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow(() => new Problem('number_unused'));
  const refusal = whyKept(holder);
  if (refusal) throw new Problem(refusal);
  await updateAccount(trx, holder.id, { phone: NO_NUMBER });
  await dropCodesSentElsewhere(trx, await readAccount(trx, holder.id));
  await alertOwner(context, trx, {
    to: { parentId: holder.id },
    kind: 'number_freed',
    data: {},
  });
  return holder;
}

export const freeNumber = (
  context: CallerContext,
  { id: branchId, phone, reason }: Parsed<typeof recoveryApi.freeNumber>,
) =>
  transaction(context.db, async trx => {
    const holder = await takeFromHolder(context, trx, phone);
    await spend({ ...context, db: trx }, HELP_AT_DESK, context.caller.id);
    // Only its own branch may learn who held the number, and only this one what was typed about its owner.
    await audit(
      context,
      trx,
      [...new Set([branchId, holder.currentBranchId])].map(logged => ({
        action: 'number.freed',
        branchId: logged,
        parentId: logged === holder.currentBranchId ? holder.id : undefined,
        before: { phone },
        reason: logged === branchId ? reason : null,
      })),
    );
  });

export async function claimNumber(
  context: RequestContext,
  { phone, code }: Parsed<typeof recoveryApi.claimNumber>,
) {
  const phoneProof = await proveNumber(context, phone, code);
  await transaction(context.db, async trx => {
    const holder = await takeFromHolder(context, trx, phone);
    await audit(context, trx, {
      action: 'number.claimed',
      branchId: holder.currentBranchId,
      parentId: holder.id,
      before: { phone },
    });
  });
  return { phoneProof };
}

export const correctNumber = (
  context: CallerContext,
  input: Parsed<typeof recoveryApi.correctNumber>,
) =>
  transaction(context.db, async trx => {
    const { caller, clock } = context;
    const { id: branchId, parentId, phone, reason, shownPhone } = input;
    const was = await lockAccountInReach(trx, caller, branchId, parentId);
    if (was.phone === phone) return;
    if (was.phoneConfirmed) throw new Problem('number_confirmed');
    if ((shownPhone ?? was.phone) !== was.phone)
      throw new Problem('number_replaced');
    await spend({ ...context, db: trx }, HELP_AT_DESK, caller.id);

    await updateAccount(trx, parentId, { phone });
    await inheritRestrictions(context, trx, parentId, phone);
    await dropCodesSentElsewhere(trx, await readAccount(trx, parentId));
    await audit(context, trx, {
      action: 'number.corrected',
      branchId,
      parentId,
      before: { phone: was.phone },
      after: { phone },
      reason,
    });
    const { name: branch } = await readBranch(trx, branchId);
    await alertOwner(context, trx, {
      to: { parentId },
      kind: 'number_corrected',
      data: { branch, phone, at: clock.now().toISOString() },
    });
  });
