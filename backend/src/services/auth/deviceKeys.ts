import { deviceOfKey, field } from '@hoopbell/domain';
import type { Context } from '../../context';
import { keyedHash, plainHash } from '../../hashes';

// OWASP's device cookies. A key shows that a phone once signed in to an account,
// which earns it an allowance of guesses that no stranger can use up. It opens
// nothing, and does not tell whose it is.

interface KeyedAccount {
  id: string;
  passwordHash: string | null;
}

/** Changes with the password. */
const eraOf = (context: Context, { id, passwordHash }: KeyedAccount) =>
  keyedHash(context, 'era', `${id}.${passwordHash}`).slice(0, 8);

function sign(
  context: Context,
  parentId: string,
  deviceId: string,
  era: string,
) {
  const label = keyedHash(context, 'label', parentId).slice(0, 8);
  const claim = `${label}.${deviceId}.${era}`;
  return `${claim}.${keyedHash(context, 'device', `${parentId}.${claim}`)}`;
}

export const deviceKeyFor = (
  context: Context,
  account: KeyedAccount,
  deviceId: string,
) => sign(context, account.id, deviceId, eraOf(context, account));

/** The device that a key claims to be from. */
export const deviceNamedBy = (key: string) =>
  field.id.safeParse(deviceOfKey(key)).data;

/** What a key says, if it was given out for this account. */
export function readDeviceKey(context: Context, parentId: string, key: string) {
  const [, deviceId = '', era = ''] = key.split('.');
  // Comparing hashes keeps the time taken from telling how much of a forgery is right.
  return plainHash(key) === plainHash(sign(context, parentId, deviceId, era))
    ? { deviceId, era }
    : undefined;
}

export const deviceSubject = (parentId: string, deviceId: string) =>
  `${parentId}:${deviceId}`;

/**
 * Whose allowance a phone's guesses at an account use, if the account knows it.
 * Phones from before the last change of password share one, or someone who once
 * knew it could have collected any number of allowances.
 */
export function knownSubject(
  context: Context,
  account: KeyedAccount,
  deviceKeys: string[],
) {
  const keys = deviceKeys.flatMap(
    key => readDeviceKey(context, account.id, key) ?? [],
  );
  if (keys.length === 0) return undefined;
  const current = keys.find(({ era }) => era === eraOf(context, account));
  return deviceSubject(account.id, current?.deviceId ?? 'former');
}
