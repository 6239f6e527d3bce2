import { seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { SweepStep } from '../../context';
import { transaction } from '../../db/transaction';
import { lockMakeup } from './change';
import { makeupsAtRisk, releaseIfLost } from './displaced';

/** Hands back the requests whose slot has passed unapproved, has no seat for them, or clashes with another class of the child's. */
const releaseLapsedSlots: SweepStep = async (context, stopping) => {
  const now = context.clock.now();
  // Naming the slots keeps years of past makeups unread.
  const open = sql`m.target_session_id = any(array(
    select target_session_id from makeup_requests where status = 'pending'
    union all
    select coming.id from classes, lateral (select id from sessions where class_id = classes.id and date >= ${seoulDay(now)} offset 0) coming))`;
  for (const seen of await makeupsAtRisk(context.db, now, open)) {
    if (stopping?.aborted) return;
    await transaction(context.db, async trx => {
      const { makeup, moved } = await lockMakeup(trx, seen);
      if (!moved && makeup.status === seen.status)
        await releaseIfLost(context, trx, makeup);
    });
  }
};

export const makeupsDue: SweepStep[] = [releaseLapsedSlots];
