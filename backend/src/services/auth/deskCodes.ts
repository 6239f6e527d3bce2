import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { forgive } from '../../limits/throttle';
import { codeHash } from './codes';
import { WRONG_CODES } from './limits';
import { randomCode } from './sendCode';

/** Apart from the account's own subject, so that nobody's "Send code" voids a code from the desk. */
export const deskSubject = (parentId: string) => `${parentId}:desk`;

/** Draws a reset code that replaces the desk's last one, with a fresh allowance of guesses. */
export async function storeDeskCode(
  context: Context,
  given: { parentId: string; sentTo: string; givenBy: string; expiresAt: Date },
) {
  const subject = deskSubject(given.parentId);
  const [requestId, code] = [randomUUID(), randomCode()];
  await forgive(context, WRONG_CODES, subject);
  await context.db.deleteFrom('codes').where('subject', '=', subject).execute();
  await context.db
    .insertInto('codes')
    .values({
      ...given,
      subject,
      purpose: 'reset',
      channel: 'sms',
      requestId,
      hash: codeHash(context, requestId, code),
      tries: 0,
    })
    .execute();
  return code;
}

/** A code was allowed by two accounts' duties, so it is void once either's change. */
export const voidDeskCodes = (trx: Db, parentId: string) =>
  trx
    .deleteFrom('codes')
    .where(eb => eb.or({ subject: deskSubject(parentId), givenBy: parentId }))
    .execute();
