import {
  isAdult,
  type Parsed,
  Problem,
  type securityApi,
  seoulDay,
  wordNotice,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { transaction } from '../../db/transaction';
import { confirmedDestinationsOf } from '../../notices/channels';
import { sendWorded } from '../../notices/deliver';
import { alertOwner } from '../../notices/notify';
import { lockAccount, readAccount } from '../../services/auth/accounts';
import { isProved } from '../../services/auth/numberProof';
import {
  assertOwnPassword,
  hashPassword,
  saltFor,
} from '../../services/auth/passwords';
import {
  dropCodesSentElsewhere,
  updateAccount,
} from '../../services/auth/records';
import { carryRestrictions } from '../../services/bars/numbers';

/** A field that is left out stays as it is. */
export async function editAccount(
  context: CallerContext,
  input: Parsed<typeof securityApi.changeAccount>,
) {
  const { db, caller, clock } = context;
  const { name, phone, email, birthDate, password } = input;
  const before = await readAccount(db, caller.id);
  if (birthDate === null && before.birthDate)
    throw Problem.at('birthDate', 'required');
  if (birthDate && !isAdult(birthDate, seoulDay(clock.now())))
    throw new Problem('under_age', { fields: { birthDate: 'adults_only' } });

  const emailChanged = email !== undefined && email !== before.email;
  const contacts = {
    ...(phone !== undefined &&
      phone !== before.phone && {
        phone,
        phoneConfirmed: isProved(context, phone, input.phoneProof),
      }),
    ...(emailChanged && { email, emailConfirmed: false }),
  };
  const contactChanged = Object.keys(contacts).length > 0;
  let passwordHash: string | undefined;
  if (contactChanged) {
    if (!password) throw Problem.at('password', 'password_needed');
    await assertOwnPassword(context, password);
    if (emailChanged)
      passwordHash = await hashPassword(password, saltFor(context, email));
  }

  const alert = {
    kind: 'contact_changed',
    data: { at: clock.now().toISOString() },
  } as const;
  const account = await transaction(db, async trx => {
    await lockAccount(trx, caller);
    if (contacts.phone)
      await carryRestrictions(context, trx, caller.id, contacts.phone);
    await updateAccount(trx, caller.id, {
      name,
      birthDate,
      passwordHash,
      ...contacts,
    });
    if (contactChanged)
      await alertOwner(context, trx, {
        to: { parentId: caller.id },
        ...alert,
      });
    const saved = await readAccount(trx, caller.id);
    await dropCodesSentElsewhere(trx, saved);
    return saved;
  });

  // A replaced address is no longer stored, so it cannot wait in the queue and gets one try.
  for (const old of confirmedDestinationsOf(context, before)) {
    if ([account.phone, account.email].includes(old.sentTo)) continue;
    sendWorded(context, old, wordNotice(alert, before.language)).catch(
      (err: unknown) => context.log.warn({ err }, 'old contact not told'),
    );
  }
  return account;
}
