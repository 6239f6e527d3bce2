import {
  asSeenBy,
  type ClientEvent,
  FRAME_ACTIONS,
  maySee,
  Problem,
  type Reader,
  type ServerEvent,
} from '@hoopbell/domain';
import type { WebSocket } from 'ws';
import { authorize } from '../access/authorize';
import type { CallerContext } from '../context';
import { topic } from '../db/publish';
import { hearingOf, roomRefusal } from '../services/news/membership';
import { pinMessage, unpinMessage } from '../services/news/pins';
import { postMessage, sentBefore } from '../services/news/post';
import type { Hub } from './hub';

/** One signed-in socket's part in the rooms. */
export function openChat(
  context: Omit<CallerContext, 'scope'>,
  hub: Hub,
  socket: WebSocket,
) {
  let hearing = new Map<string, Reader>();
  let lastJoined: string | undefined;

  async function recheck() {
    try {
      hearing = await hearingOf(context.db, context.caller.id);
    } catch (error) {
      // Left open, it would hear too much or nothing. The client reconnects and joins again.
      socket.close();
      throw error;
    }
  }

  async function follow(branchId: string) {
    await recheck();
    if (!hearing.has(branchId))
      throw await roomRefusal(context.db, context.caller.id, branchId);
    hub.follow(socket, topic.room(branchId), event => {
      const reader = hearing.get(branchId);
      if (!reader) return undefined;
      if (!('authorId' in event)) return event;
      return event.type === 'unpinned' || maySee(reader, event)
        ? asSeenBy(reader, event)
        : undefined;
    });
  }

  /** Does what a frame asks, and gives the answer meant for this socket alone. */
  async function handle(
    event: Exclude<ClientEvent, { type: 'auth' | 'ping' }>,
  ): Promise<ServerEvent | void> {
    const scope = await authorize(
      context,
      context.caller,
      FRAME_ACTIONS[event.type],
      event,
    );
    const allowed = { ...context, scope };
    switch (event.type) {
      case 'join':
        await follow(event.branchId);
        lastJoined = event.branchId;
        return { type: 'joined', branchId: event.branchId };
      case 'pin':
        return pinMessage(allowed, event.id, event.displaces);
      case 'unpin':
        return unpinMessage(allowed, event.id);
      case 'message': {
        const { body, clientId, branchId = lastJoined } = event;
        if (!branchId) throw new Problem('join_first');
        await follow(branchId);
        const earlier = clientId && (await sentBefore(allowed, clientId));
        if (earlier) return { type: 'message', ...earlier };
        return postMessage(allowed, { branchId, body, clientId });
      }
    }
  }

  return { recheck, handle };
}

export type Chat = ReturnType<typeof openChat>;
