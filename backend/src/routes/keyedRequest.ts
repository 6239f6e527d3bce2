import { type Endpoint, field, parseInput } from '@hoopbell/domain';
import type { Request } from 'express';
import * as z from 'zod';
import type { SentRequest } from '../repeats/answers';

const keyHeader = z.compile(
  z.object({ 'idempotency-key': field.line(200).optional() }),
);

/** With no sign-in, a key that can be guessed would let a stranger try codes past their limit. */
const MIN_PUBLIC_KEY_LENGTH = 20;

export function keyedRequest(
  endpoint: Endpoint,
  { headers, method, path, body }: Request,
): SentRequest | undefined {
  if (method === 'GET') return undefined;
  const key = parseInput(keyHeader, headers)['idempotency-key'];
  const shortest = endpoint.action === 'public' ? MIN_PUBLIC_KEY_LENGTH : 1;
  if (!key || key.length < shortest) return undefined;
  return {
    call: `${method} ${path}`,
    key,
    sent: () => JSON.stringify([headers.authorization, body]),
  };
}
