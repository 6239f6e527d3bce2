import {
  type AuditAction,
  type Duty,
  outranks,
  whoMay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { type Actor, audit } from '../../audit/audit';
import type { Db } from '../../db/connect';
import type { Given } from '../../db/hotRead';
import { lock } from '../../db/locks';
import { voidDeskCodes } from '../auth/deskCodes';
import { updateAccount } from '../auth/records';
import { lockEveryBranch } from '../branches/lockAll';

export const worksAt = (parentId: Given, branchId: Given) =>
  sql<boolean>`exists (select from staff where staff.parent_id = ${parentId} and staff.branch_id = ${branchId})`;

/** The ids of those who speak for a branch in its room. An attendant writes there like any member. */
export const voicesOf = (branchId: Given) =>
  sql<string[]>`array(select parent_id from staff
    where staff.branch_id = ${branchId} and duty = any(${whoMay('news.moderate')}))`;

export const dutiesOf = (db: Db, parentId: string) =>
  db
    .selectFrom('staff')
    .select(['branchId', 'duty'])
    .where('parentId', '=', parentId)
    .orderBy('branchId')
    .execute();

export const dutyAt = async (db: Db, parentId: string, branchId: string) =>
  (await dutiesOf(db, parentId)).find(held => held.branchId === branchId)?.duty;

const storeDuty = (trx: Db, parentId: string, branchId: string, duty: Duty) =>
  sql`insert into staff (branch_id, parent_id, duty)
    select id, ${parentId}, ${duty} from branches where id = ${branchId} or ${duty === 'owner'}
    on conflict (branch_id, parent_id) do update set duty = excluded.duty`.execute(
    trx,
  );

/** Gives an account a duty at a branch, and makes that the one it works at. An owner gets it at every branch. */
export async function grantDuty(
  trx: Db,
  parentId: string,
  branchId: string,
  duty: Duty,
) {
  await storeDuty(trx, parentId, branchId, duty);
  await updateAccount(trx, parentId, { adminBranchId: branchId });
}

function actionFor(before?: Duty, after?: Duty): AuditAction {
  if (!after) return 'duty.removed';
  return before ? 'duty.changed' : 'duty.granted';
}

/** Runs a change to an account's duties. It logs, and gives, what that did at each branch. */
async function changeDuties(
  actor: Actor,
  trx: Db,
  { parentId, actorId, phone }: Omit<Appointment, 'branchId' | 'duty'>,
  change: (held: Map<string, Duty>) => Promise<unknown>,
) {
  const read = async () =>
    new Map(
      (await dutiesOf(trx, parentId)).map(held => [held.branchId, held.duty]),
    );
  await lock(trx, { parents: parentId });
  const had = await read();
  await change(had);
  const has = await read();

  const { adminBranchId } = await trx
    .selectFrom('parents')
    .select('adminBranchId')
    .where('id', '=', parentId)
    .executeTakeFirstOrThrow();
  if (adminBranchId && !has.has(adminBranchId))
    await updateAccount(trx, parentId, {
      adminBranchId: [...has.keys()][0] ?? null,
    });

  const changes = [...new Set([...had.keys(), ...has.keys()])]
    .map(branchId => ({
      branchId,
      before: had.get(branchId),
      after: has.get(branchId),
    }))
    .filter(({ before, after }) => before !== after);
  if (changes.length > 0) await voidDeskCodes(trx, parentId);
  await audit(
    actor,
    trx,
    changes.map(({ branchId, before, after }) => ({
      action: actionFor(before, after),
      branchId,
      parentId,
      actorId,
      before: { duty: before },
      after: { duty: after, phone },
    })),
  );
  return changes;
}

interface Appointment {
  parentId: string;
  branchId: string;
  duty: Duty;
  /** Who invited them, when the caller is the one who accepts. */
  actorId?: string;
  /** The number that was invited, which ties the log's invitation to the account. */
  phone?: string;
}

/** Adds a duty and logs it. A higher one that is held there stays, so an invitation demotes nobody. */
export async function appoint(actor: Actor, trx: Db, wanted: Appointment) {
  const { parentId, branchId, duty } = wanted;
  if (duty === 'owner') await lockEveryBranch(trx);
  await changeDuties(actor, trx, wanted, held => {
    const had = held.get(branchId);
    const kept = had && outranks(had, duty) ? had : duty;
    return grantDuty(trx, parentId, branchId, kept);
  });
}

/** Replaces the duty at one branch, or with null ends it. An owner thereby stops being one anywhere. */
export const replaceDuty = (
  actor: Actor,
  trx: Db,
  parentId: string,
  branchId: string,
  duty: Duty | null,
) =>
  changeDuties(actor, trx, { parentId }, async () => {
    await sql`delete from staff
      where parent_id = ${parentId} and (branch_id = ${branchId} or duty = 'owner')`.execute(
      trx,
    );
    if (duty) await storeDuty(trx, parentId, branchId, duty);
  });

export const endDuties = (actor: Actor, trx: Db, parentId: string) =>
  changeDuties(actor, trx, { parentId }, () =>
    trx.deleteFrom('staff').where('parentId', '=', parentId).execute(),
  );

/** The name of a branch that would have no manager without this account. */
export async function branchRunAlone(db: Db, parentId: string) {
  const { rows } = await sql<{ name: string }>`
    select b.name from branches b join staff on staff.branch_id = b.id and duty = any(${whoMay('branch.manage')})
    group by b.id having bool_and(parent_id = ${parentId})`.execute(db);
  return rows[0]?.name ?? null;
}

export async function isOnlyOwner(db: Db, parentId: string) {
  const { rows } = await sql<{ alone: boolean | null }>`
    select bool_and(parent_id = ${parentId}) as alone from staff where duty = 'owner'`.execute(
    db,
  );
  return rows[0]?.alone === true;
}
