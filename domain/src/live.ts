import * as z from 'zod';
import type { ProblemBody } from './problems';

export const SOCKET_PATH = '/ws';

/** Each side takes two silent heartbeats for a dead connection. */
export const HEARTBEAT_MS = 25_000;

/** The close code for a refused token, an ended sign-in or a changed role. */
export const CLOSE_SIGNED_OUT = 4401;

/** The first frame is `auth`, which keeps the token out of URLs and logs. */
export const clientEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);

export type ClientEvent = z.input<typeof clientEvent>;

export type ServerEvent =
  | { type: 'ready' }
  | { type: 'pong' }
  | ({ type: 'error' } & ProblemBody)
  | { type: 'roster'; sessionId: string }
  | { type: 'notice' };
