import {
  absenceBar,
  found,
  type Makeup,
  type MakeupSession,
  type makeupsApi,
  type Parsed,
  Problem,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify } from '../notices/notify';
import { about, changeMakeup } from './change';
import { loadMakeup, makeupsWhere } from './lists';
import { judgeSlot, judgeSlots } from './slots';

type AbsenceKey = Parsed<typeof makeupsApi.slots>;
type Choice = Parsed<typeof makeupsApi.request>;

async function requestFor(db: Db, { childId, missedSessionId }: AbsenceKey) {
  const [request = null] = await makeupsWhere(
    db,
    sql`m.missed_session_id = ${missedSessionId} and m.child_id = ${childId} and m.status <> 'withdrawn'`,
  );
  return request;
}

/** An absence of the caller's child for which a slot can be picked, with its pending request. */
async function openAbsence(
  { caller, clock }: CallerContext,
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
    where ch.id = ${childId} and ch.parent_id = ${caller.id} and ch.deleted_at is null
      and s.id = ${missedSessionId}`.execute(db);
  const { childName, branchId, absent, makeup, ...missed } = found(rows[0]);
  const request = await requestFor(db, { childId, missedSessionId });
  if (request && request.status !== 'pending')
    throw new Problem('makeup_settled');
  // A request made in time outlives the deadline: losing a slot is not the family's fault.
  const bar =
    !request &&
    absenceBar({ absent, makeup, date: missed.date }, seoulDay(clock.now()));
  if (bar) throw new Problem(bar);
  return { childId, missedSessionId, branchId, childName, missed, request };
}

export async function listSlots(context: CallerContext, key: AbsenceKey) {
  const { db, clock } = context;
  const now = clock.now();
  const absence = await openAbsence(context, db, key);
  const coming = sql`s.date >= ${seoulDay(now)}`;
  const judged = await judgeSlots(db, absence, coming, now);
  const { childName, missed, request } = absence;
  const items = judged.flatMap(({ slot, bar }) => (bar ? [] : [slot]));
  return { childName, missed, request, items };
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
    if (judged.bar) throw new Problem(judged.bar);

    const makeup = await store(trx, absence.request);
    const staff = await trx
      .selectFrom('parents')
      .select('id')
      .where('adminBranchId', '=', makeup.branchId)
      .execute();
    await notify(
      context,
      trx,
      staff.map(({ id }) => ({
        parentId: id,
        kind: 'makeup_requested',
        data: { ...about(makeup), session: judged.slot },
      })),
    );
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
    changeMakeup(context, trx, found(pending), { ...choice, slotLost: null }),
  );
