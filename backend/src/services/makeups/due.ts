import { seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import { transaction } from '../../db/transaction';
import type { SweepStep } from '../../jobs/sweep';
import { lockMakeup } from './change';
import { makeupsWhere } from './lists';
import { takeSlotAway, untaken } from './release';
import { busy, judgeSlot, seatsLeft } from './slots';

/** Hands back the requests whose slot has passed or filled up unapproved, or now clashes with another class of the child's. */
const releaseLapsedSlots: SweepStep = async (context, stopping) => {
  const now = context.clock.now();
  const lapsed = await makeupsWhere(
    context.db,
    sql`m.id in (
      select m.id from makeup_requests m
      join sessions s on s.id = m.target_session_id
      join classes c on c.id = s.class_id
      where m.status = 'pending'
        and ((s.date + s.start_time) at time zone 'Asia/Seoul' <= ${now} or ${seatsLeft} = 0)
      union
      select m.id from makeup_requests m
      join sessions s on s.id = m.target_session_id
      where s.date >= ${seoulDay(now)} and ${busy(sql`m.child_id`, sql`m.missed_session_id`)})
    and ${untaken(now)}
    -- Of two makeups that clash, the first gives way, so an approved one comes last.
    order by m.status = 'approved', m.created_at desc`,
  );
  for (const seen of lapsed) {
    if (stopping?.aborted) return;
    await transaction(context.db, async trx => {
      const { makeup, moved } = await lockMakeup(trx, seen);
      if (moved || makeup.status !== seen.status) return;
      const judged = await judgeSlot(trx, makeup, makeup.targetSessionId, now);
      // An approved makeup holds its seat, however full the session is.
      const seated =
        makeup.status === 'approved' && judged?.bar === 'slot_full';
      if (judged?.bar && !seated)
        await takeSlotAway(context, trx, makeup, judged.bar);
    });
  }
};

export const makeupsDue: SweepStep[] = [releaseLapsedSlots];
