import {
  type familyApi,
  isAdult,
  type Parsed,
  Problem,
  seoulDay,
  wordNotice,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { onViolation, transaction } from '../../db/transaction';
import { lockAccount, readAccount } from '../auth/accounts';
import { confirmedDestinationsOf } from '../auth/channels';
import { assertOwnPassword } from '../auth/passwords';
import { sendWorded } from '../notices/deliver';
import { alertOwner } from '../notices/notify';

export async function editAccount(
  context: CallerContext,
  input: Parsed<typeof familyApi.editAccount>,
) {
  const { db, caller, clock } = context;
  const { name, phone, email, birthDate, password } = input;
  const before = await readAccount(db, caller.id);
  if (!birthDate && before.birthDate) throw Problem.at('birthDate', 'required');
  if (birthDate && !isAdult(birthDate, seoulDay(clock.now())))
    throw Problem.at('birthDate', 'under_age');

  const contacts = {
    ...(phone !== before.phone && { phone, phoneConfirmed: false }),
    ...(email !== before.email && { email, emailConfirmed: false }),
  };
  const contactChanged = Object.keys(contacts).length > 0;
  if (contactChanged) {
    if (!password) throw Problem.at('password', 'password_needed');
    await assertOwnPassword(context, password);
  }

  const alert = {
    kind: 'contact_changed',
    data: { at: clock.now().toISOString() },
  } as const;
  const account = await transaction(db, async trx => {
    await lockAccount(trx, caller);
    await trx
      .updateTable('parents')
      .set({ name, birthDate, ...contacts })
      .where('id', '=', caller.id)
      .execute()
      .catch(
        onViolation(
          'one_account_per_phone',
          Problem.at('phone', 'phone_taken'),
        ),
      );
    if (contactChanged)
      await alertOwner(context, trx, {
        parentId: caller.id,
        ...alert,
      });
    return readAccount(trx, caller.id);
  });

  // A replaced address is no longer stored, so it cannot wait in the queue and gets one try.
  for (const old of confirmedDestinationsOf(context, before)) {
    if (old.sentTo === phone || old.sentTo === email) continue;
    sendWorded(context, old, wordNotice(alert, before.language)).catch(
      (err: unknown) => context.log.warn({ err }, 'old contact not told'),
    );
  }
  return account;
}
