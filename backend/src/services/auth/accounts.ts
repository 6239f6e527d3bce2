import {
  type Duty,
  type familiesApi,
  isEmail,
  type Language,
  type Parent,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { type NotNull, sql } from 'kysely';
import type { Caller, CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { recheckRooms } from '../../db/publish';
import { onViolation, transaction } from '../../db/transaction';

export const roleOfAccount = sql<
  Parent['role']
>`case when admin_branch_id is null then 'parent' else 'admin' end`;

export const readAccount = (db: Db, id: string): Promise<Parent> =>
  db
    .selectFrom('parents')
    .select([
      'id',
      'authId',
      'name',
      'phone',
      'email',
      'phoneConfirmed',
      'emailConfirmed',
      'birthDate',
      'language',
      'currentBranchId',
      'adminBranchId',
      'createdAt',
      roleOfAccount.as('role'),
      sql<Parent['workplaces']>`(
        select coalesce(json_agg(json_build_object('id', b.id, 'name', b.name, 'duty', duty) order by b.name), '[]')
        from staff join branches b on b.id = branch_id where parent_id = parents.id)`.as(
        'workplaces',
      ),
      sql<Parent['families']>`(
        select coalesce(json_agg(json_build_object('id', family_id, 'access', access) order by g.created_at), '[]')
        from guardians g where parent_id = parents.id)`.as('families'),
      sql<Duty | null>`(select duty from staff where parent_id = parents.id and branch_id = admin_branch_id)`.as(
        'duty',
      ),
    ])
    .where('id', '=', id)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow();

/** The account with this mobile number or confirmed e-mail. */
export const findAccount = (db: Db, identifier: string) =>
  db
    .selectFrom('parents')
    .selectAll()
    .where(eb =>
      isEmail(identifier)
        ? eb('email', '=', identifier).and(eb.ref('emailConfirmed'))
        : eb('phone', '=', identifier),
    )
    .executeTakeFirst();

/** Locks the caller's account for a change. A reset or deletion since the request began has signed them out, and wins. */
export async function lockAccount(trx: Db, { id, deviceId }: Caller) {
  await lock(trx, { parents: id });
  const device = await trx
    .selectFrom('devices')
    .select('id')
    .where('id', '=', deviceId)
    .executeTakeFirst();
  if (!device) throw new Problem('signed_out');
}

export async function setLanguage(
  { db, caller }: CallerContext,
  { language }: { language: Language },
) {
  await db
    .updateTable('parents')
    .set({ language })
    .where('id', '=', caller.id)
    .execute();
  return readAccount(db, caller.id);
}

export const refuseUnknownBranch = onViolation(
  'parents_current_branch_id_fkey',
  Problem.at('branchId', 'invalid'),
);

export const setBranch = (
  { db, caller }: CallerContext,
  { branchId }: Parsed<typeof familiesApi.setBranch>,
) =>
  transaction(db, async trx => {
    await trx
      .updateTable('parents')
      .set({ currentBranchId: branchId })
      .where('id', '=', caller.id)
      .execute()
      .catch(refuseUnknownBranch);
    await recheckRooms(trx, caller.id);
    return readAccount(trx, caller.id);
  });
