import {
  NO_NUMBER,
  type Parent,
  Problem,
  TERMS_VERSION,
} from '@hoopbell/domain';
import { type Insertable, sql, type Updateable } from 'kysely';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { onViolation } from '../../db/transaction';
import { refuseUnknownBranch } from './accounts';

const phoneTaken = (path: string) =>
  onViolation('one_account_per_phone', Problem.at(path, 'phone_taken'));

export const recordConsent = (
  trx: Db,
  parentId: string,
  kind: Tables['consents']['kind'],
  givenAt: Date | string,
) =>
  trx
    .insertInto('consents')
    .values({ parentId, kind, version: TERMS_VERSION, givenAt })
    .onConflict(given => given.doNothing())
    .execute();

/** Stores an account that has agreed to the terms. */
export async function addAccount(
  trx: Db,
  account: Insertable<Tables['parents']>,
) {
  const { id } = await trx
    .insertInto('parents')
    .values(account)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(phoneTaken('parent.phone'))
    .catch(refuseUnknownBranch);
  await recordConsent(trx, id, 'terms', account.createdAt);
  return id;
}

/** Stores an account that has no password yet, or corrects one. Gives nothing if the number is in use. */
export const addInvitedAccount = (
  trx: Db,
  { createdAt, ...account }: Insertable<Tables['parents']>,
) =>
  trx
    .insertInto('parents')
    .values({ ...account, createdAt })
    .onConflict(conflict =>
      conflict
        .column('phone')
        .where('phone', '<>', sql.lit(NO_NUMBER))
        .doUpdateSet(account)
        .where('parents.passwordHash', 'is', null),
    )
    .returning(['id', 'language'])
    .executeTakeFirst();

export const updateAccount = (
  trx: Db,
  id: string,
  changes: Updateable<Tables['parents']>,
) =>
  trx
    .updateTable('parents')
    // An update must set something, even when nothing was changed.
    .set({ id, ...changes })
    .where('id', '=', id)
    .execute()
    .catch(phoneTaken('phone'));

/** With the code sent to a mistyped address gone, the right one need not wait its minute. */
export const dropCodesSentElsewhere = (trx: Db, { id, phone, email }: Parent) =>
  trx
    .deleteFrom('codes')
    .where('parentId', '=', id)
    .where('sentTo', 'not in', [phone, email ?? ''])
    .execute();

/** Stands for an erased name on past rosters and payment records, in either language. */
export const NO_NAME = '—';

/** The number is set aside, for a debt that may need it. */
export async function eraseAccount(trx: Db, id: string, now: Date) {
  // The reasons that operators typed may name the family.
  await trx
    .updateTable('operatorActions')
    .set({ reason: null })
    .where('parentId', '=', id)
    .execute();
  for (const table of ['codes', 'consents', 'devices'] as const)
    await trx.deleteFrom(table).where('parentId', '=', id).execute();
  await trx
    .updateTable('parents')
    .set(eb => ({
      name: NO_NAME,
      phone: null,
      debtPhone: eb.ref('phone'),
      email: null,
      phoneConfirmed: false,
      emailConfirmed: false,
      birthDate: null,
      passwordHash: null,
      deletedAt: now,
    }))
    .where('id', '=', id)
    .execute();
}
