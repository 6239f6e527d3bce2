import { isEmail, type Language, type Parent } from '@hoopbell/domain';
import type { NotNull } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';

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
