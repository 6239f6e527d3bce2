import {
  childNames,
  type fleetApi,
  found,
  type Parsed,
  Problem,
  scheduleHorizon,
  SEATED,
  seoulDay,
  type Stop,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { once } from '../../repeats/once';
import { announceRides } from './announce';
import { heldAt, stillAhead } from './expected';

export async function readFleet(
  { db }: Pick<Context, 'db'>,
  { id }: { id: string },
) {
  const byName = new Intl.Collator('ko', { numeric: true });
  const inOrder = <T extends Stop>(rows: T[]) =>
    rows.sort(
      (a, b) =>
        Number(a.retired) - Number(b.retired) || byName.compare(a.name, b.name),
    );
  return {
    vans: inOrder(
      await db
        .selectFrom('vans')
        .selectAll()
        .where('branchId', '=', id)
        .execute(),
    ),
    stops: inOrder(
      await db
        .selectFrom('stops')
        .selectAll()
        .where('branchId', '=', id)
        .execute(),
    ),
  };
}

export async function fleetInUse(db: Db, branchId: string) {
  const { vans, stops } = await readFleet({ db }, { id: branchId });
  return {
    vans: vans.filter(van => !van.retired),
    stops: stops.filter(stop => !stop.retired),
  };
}

type Kind = 'vans' | 'stops';
type Fields = Parsed<typeof fleetApi.addVan> | Parsed<typeof fleetApi.addStop>;

const stored = async <K extends Kind>(
  context: CallerContext,
  kind: K,
  id: string,
) => {
  const fleet = await readFleet(context, { id: found(context.scope.branchId) });
  return found<(typeof fleet)[K][number]>(
    fleet[kind].find(each => each.id === id),
  );
};

export const addToFleet =
  <K extends Kind>(kind: K) =>
  async (context: CallerContext, { id: branchId, ...fields }: Fields) => {
    const { id } = await once(context, async trx => {
      await announceRides(trx, branchId);
      const added = await trx
        .insertInto<Kind>(kind)
        .values({ branchId, ...fields })
        .returning('id')
        .executeTakeFirstOrThrow();
      return added.id;
    });
    return stored(context, kind, id);
  };

const change = async (
  { scope }: CallerContext,
  trx: Db,
  kind: Kind,
  { id, ...fields }: Fields | { id: string; retired: boolean },
) => {
  await trx.updateTable(kind).set(fields).where('id', '=', id).execute();
  await announceRides(trx, found(scope.branchId));
};

export const editInFleet =
  <K extends Kind>(kind: K) =>
  async (context: CallerContext, fields: Fields) => {
    await transaction(context.db, trx => change(context, trx, kind, fields));
    return stored(context, kind, fields.id);
  };

/** The children who usually ride a van or use a stop, are planned to, or are aboard now. */
async function usersOf(
  { scope, clock }: CallerContext,
  trx: Db,
  kind: Kind,
  id: string,
) {
  const now = clock.now();
  const today = seoulDay(now);
  const uses = sql`${sql.ref(kind === 'vans' ? 'vanId' : 'stopId')} = ${id}`;
  const { rows } = await sql<{ childId: string; childName: string }>`
    select id as child_id, name as child_name from children where id in (
      select child_id from rides join enrollments e on e.id = enrollment_id where ${uses} and e.status = any(${SEATED})
      union select child_id from sessions s join trips t on t.session_id = s.id
      where ${uses} and ${heldAt(found(scope.branchId), today, scheduleHorizon(today))}
        and s.status <> 'cancelled' and ${stillAhead('t.direction', now)}
      union select child_id from runs r join run_riders on run_id = r.id where ${uses} and r.date = ${today} and state = 'aboard')
    order by name`.execute(trx);
  return rows;
}

/** Nothing is deleted, since past runs name their vans and stops. Planning takes the branch's lock too. */
export const retireFromFleet =
  (kind: Kind) =>
  (context: CallerContext, input: Parsed<typeof fleetApi.retireVan>) =>
    transaction(context.db, async trx => {
      await lock(trx, { branches: context.scope.branchId });
      const users = input.retired
        ? await usersOf(context, trx, kind, input.id)
        : [];
      if (users.length > 0)
        throw new Problem('still_ridden', {
          values: { names: childNames(users) },
        });
      await change(context, trx, kind, input);
    });

/** Neither the van nor the stop of a ride or trip is retired. */
export const inUse = (leg: RawBuilder<unknown>) => sql<boolean>`(
  exists (select from vans where id = ${leg}.van_id and not retired)
  and exists (select from stops where id = ${leg}.stop_id and not retired))`;
