import { Problem } from '@hoopbell/domain';
import type { RequestContext } from '../context';
import type { RequestMark } from '../db/tables/columns';
import { plainHash } from './auth/hashes';

export const markOf = (
  { idempotencyKey }: RequestContext,
  input: object,
): RequestMark =>
  idempotencyKey
    ? { idempotencyKey, requestHash: plainHash(JSON.stringify(input)) }
    : { idempotencyKey: null, requestHash: null };

/** The row that the same request made before, if any. */
export async function madeBefore<T extends RequestMark>(
  { idempotencyKey, requestHash }: RequestMark,
  withKey: (key: string) => { executeTakeFirst(): Promise<T | undefined> },
) {
  if (!idempotencyKey) return undefined;
  const row = await withKey(idempotencyKey).executeTakeFirst();
  if (row && row.requestHash !== requestHash) throw new Problem('key_reused');
  return row;
}
