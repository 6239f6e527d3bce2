import {
  absenceRefusal,
  found,
  type Makeup,
  type makeupsApi,
  type MakeupSession,
  type Parsed,
  Problem,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify, staffOf } from '../../notices/notify';
import { about, changeMakeup, WITH_SLOT } from './change';
import { loadMakeup, makeupsWhere } from './lists';
import { judgeSlot, pageOfSlots } from './slots';

type AbsenceKey = Pick<Makeup, 'childId' | 'missedSessionId'>;
type Choice = Parsed<typeof makeupsApi.request>;

async function requestFor(db: Db, { childId, missedSessionId }: AbsenceKey) {
  const [request = null] = await makeupsWhere(
    db,
    sql`m.missed_session_id = ${missedSessionId} and m.child_id = ${childId} and m.status <> 'withdrawn'`,
  );
  return request;
}

/** An absence  for which a slot can be picked, with its pending request. */
async function openAbsence(
  { clock }: CallerContext,
  db: Db,
  { childId, missedSessionId }: AbsenceKey,
) {
  const { rows } = await sql<
    MakeupSession &
      Pick<Makeup, 'childName' | 'branchId'> &
      Record<'absent' | 'makeup', boolean>
  >`
    select ch.name as child_name, c.branch_id, c.title, s.date, s.start_time, s.duration_min,
      (a.status = 'absent' and s.status <> 'cancelled') is true as absent, p.makeup is true as makeup
    from children ch
    cross join sessions s
    join classes c on c.id = s.class_id
    left join places p on p.session_id = s.id and p.child_id = ch.id
    left join attendance a on a.session_id = p.session_id and a.child_id = p.child_id
    where ch.id = ${childId}  and ch.deleted_at is null
      and s.id = ${missedSessionId}`.execute(db);
  const { childName, branchId, absent, makeup, ...missed } = found(rows[0]);
  const request = await requestFor(db, { childId, missedSessionId });
  if (request && request.status !== 'pending')
    throw new Problem('makeup_settled');
  // A request made in time outlives the deadline: losing a slot is not the family's fault.
  const refusal =
    !request &&
    absenceRefusal(
      { absent, makeup, date: missed.date },
      seoulDay(clock.now()),
    );
  if (refusal) throw new Problem(refusal);
  return { childId, missedSessionId, branchId, childName, missed, request };
}

export async function listSlots(
  context: CallerContext,
  { cursor, ...key }: Parsed<typeof makeupsApi.slots>,
) {
  const { db, clock } = context;
  const absence = await openAbsence(context, db, key);
  const { childName, missed, request } = absence;
  const page = await pageOfSlots(db, absence, clock.now(), {
    cursor,
    except: request?.turnedDownSessionId,
  });
  return { childName, missed, request, ...page };
}

/** Checks a choice under lock, has `store` write it, and tells the branch's administrators. */
const choose = (
  context: CallerContext,
  choice: Choice,
  store: (trx: Db, pending: Makeup | null) => Promise<Makeup>,
) =>
  transaction(context.db, async trx => {
    const { childId, missedSessionId, targetSessionId } = choice;
    await lock(trx, { children: childId });
    // The slot that is given up is locked too, or cancelling it could undo this choice.
    const givenUp = (await requestFor(trx, choice))?.targetSessionId ?? [];
    await lock(trx, {
      sessions: [missedSessionId, targetSessionId, givenUp].flat(),
    });
    const absence = await openAbsence(context, trx, choice);
    const now = context.clock.now();
    const judged = await judgeSlot(trx, absence, targetSessionId, now);
    if (!judged) throw new Problem('slot_elsewhere');
    if (targetSessionId === absence.request?.turnedDownSessionId)
      throw new Problem('slot_turned_down');
    if (judged.refusal)
      throw new Problem(judged.refusal, {
        values: { title: judged.clash ?? '' },
      });

    const makeup = await store(trx, absence.request);
    await notify(context, trx, [
      {
        to: staffOf(makeup.branchId, 'makeup.decide'),
        kind: 'makeup_requested',
        data: {
          ...about(makeup),
          session: judged.slot,
          again: absence.request !== null,
        },
      },
    ]);
    return makeup;
  });

export const requestMakeup = (context: CallerContext, choice: Choice) =>
  choose(context, choice, async (trx, pending) => {
    if (pending) throw new Problem('makeup_requested');
    const { id } = await trx
      .insertInto('makeupRequests')
      .values({ ...choice, status: 'pending', createdAt: context.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    return loadMakeup(trx, id);
  });

export const changeSlot = (context: CallerContext, choice: Choice) =>
  choose(context, choice, (trx, pending) =>
    changeMakeup(context, trx, found(pending), { ...choice, ...WITH_SLOT }),
  );
