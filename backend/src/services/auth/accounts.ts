import { isEmail, type Language, type Parent, Problem } from '@hoopbell/domain';
import type { NotNull } from 'kysely';
import type { Caller, CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';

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
      'role',
      'adminBranchId',
      'createdAt',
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
