import {
  type managementApi,
  type Parsed,
  seoulDay,
  shiftDay,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { assertAdminOf } from '../access';
import { extendSchedule } from '../attendance/schedule';
import { classesWithSeats } from '../enrollment/catalog';

export const createClass = (
  { db, caller, clock }: CallerContext,
  { id: branchId, ...offer }: Parsed<typeof managementApi.createClass>,
) =>
  transaction(db, async trx => {
    assertAdminOf(caller, branchId);
    const now = clock.now();
    await lock(trx, { branches: branchId });
    const { id } = await trx
      .insertInto('classes')
      .values({
        ...offer,
        branchId,
        scheduledThrough: shiftDay(seoulDay(now), -1),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await extendSchedule(trx, [id], now);
    return classesWithSeats(trx).where('id', '=', id).executeTakeFirstOrThrow();
  });
