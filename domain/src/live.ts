import * as z from 'zod';
import type { Guarded } from './access';
import { id } from './core/fields';
import { type ChatMessage, messageBodyField } from './news/schemas';
import type { ProblemBody } from './problems';

export const SOCKET_PATH = '/ws';

/** Each side takes two silent heartbeats for a dead connection. */
export const HEARTBEAT_MS = 25_000;

/** The close code for a refused token, an ended sign-in or a changed role. */
export const CLOSE_SIGNED_OUT = 4401;

const reference = z.string().regex(/^[\w-]{1,64}$/);

/** The first frame is `auth`, which keeps the token out of URLs and logs. */
export const clientEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('join'), branchId: id }),
  z.object({
    type: z.literal('message'),
    body: messageBodyField,
    /** By default, the room joined last. */
    branchId: id.optional(),
    clientId: reference.optional(),
  }),
  z.object({
    type: z.literal('pin'),
    id,
    /** The pin that the sender was told would give way, or null for none. Refused if another would. */
    displaces: id.nullish(),
  }),
  z.object({ type: z.literal('unpin'), id }),
]);

export type ClientEvent = z.input<typeof clientEvent>;

const moderating: Guarded = { action: 'news.moderate', on: ['messages', 'id'] };

export const FRAME_ACTIONS: Record<ClientEvent['type'], Guarded> = {
  auth: { action: 'public' },
  ping: { action: 'account.use' },
  join: { action: 'news.use' },
  message: { action: 'news.use' },
  pin: moderating,
  unpin: moderating,
};

const referring = z.object({ clientId: reference, id: reference }).partial();

/** What an `error` calls the frame that it refuses: its `clientId`, or else its `id`. */
export function referenceOf(frame: unknown) {
  const { data } = referring.safeParse(frame);
  return data?.clientId ?? data?.id;
}

/** Each carries the whole message as it now stands. */
export type ChatEvent = ChatMessage & {
  type: 'message' | 'pinned' | 'unpinned' | 'removed';
};

export type ServerEvent =
  | { type: 'ready' }
  | { type: 'pong' }
  | ({ type: 'error'; ref?: string } & ProblemBody)
  | { type: 'roster'; sessionId: string }
  | { type: 'shuttle' }
  | { type: 'notice' }
  | { type: 'careNotes' }
  /** Everything from here on will be heard, so it is the moment to catch up. */
  | { type: 'joined'; branchId: string }
  /** The account's rooms, or its standing in them, may have changed. */
  | { type: 'rooms' }
  | ChatEvent;
