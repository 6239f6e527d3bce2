import { type ClientEvent, Problem, type ServerEvent } from '@hoopbell/domain';
import type { WebSocket } from 'ws';
import type { CallerContext } from '../context';
import { hearingOf } from '../services/news/membership';
import { pinMessage, unpinMessage } from '../services/news/pins';
import { postMessage, sentBefore } from '../services/news/post';
import type { Hub } from './hub';
import { topic } from './publish';

/** One signed-in socket's part in the rooms. */
export function openChat(context: CallerContext, hub: Hub, socket: WebSocket) {
  let hearing = new Map<string, string[]>();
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
    if (!hearing.has(branchId)) throw new Problem('not_in_room');
    hub.follow(socket, topic.room(branchId), event => {
      const hidden = hearing.get(branchId);
      if (!hidden) return false;
      return !('authorId' in event && hidden.includes(event.authorId));
    });
  }

  /** Does what a frame asks, and gives the answer meant for this socket alone. */
  async function handle(
    event: Exclude<ClientEvent, { type: 'auth' | 'ping' }>,
  ): Promise<ServerEvent | void> {
    switch (event.type) {
      case 'join':
        await follow(event.branchId);
        lastJoined = event.branchId;
        return { type: 'joined', branchId: event.branchId };
      case 'pin':
        return pinMessage(context, event.id);
      case 'unpin':
        return unpinMessage(context, event.id);
      case 'message': {
        const { body, clientId, branchId = lastJoined } = event;
        if (!branchId) throw new Problem('join_first');
        await follow(branchId);
        const earlier = clientId && (await sentBefore(context, clientId));
        if (earlier) return { type: 'message', ...earlier };
        return postMessage(context, { branchId, body, clientId });
      }
    }
  }

  return { recheck, handle };
}

export type Chat = ReturnType<typeof openChat>;
