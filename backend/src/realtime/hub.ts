import { CLOSE_SIGNED_OUT } from '@hoopbell/domain';
import type { WebSocket } from 'ws';
import type { Broadcast } from './publish';

/** Which of this server's sockets follow which topics. */
export function createHub() {
  const followers = new Map<string, Set<WebSocket>>();

  return {
    /** Follows a topic until the returned function is called or the socket closes. */
    follow(socket: WebSocket, topic: string) {
      const leave = () => {
        socket.off('close', leave);
        followers.get(topic)?.delete(socket);
        if (followers.get(topic)?.size === 0) followers.delete(topic);
      };
      if (socket.readyState === socket.OPEN) {
        followers.set(topic, (followers.get(topic) ?? new Set()).add(socket));
        socket.on('close', leave);
      }
      return leave;
    },

    deliver({ topics, event }: Broadcast) {
      const frame = event && JSON.stringify(event);
      for (const topic of topics) {
        for (const socket of followers.get(topic) ?? []) {
          if (frame) socket.send(frame);
          else socket.close(CLOSE_SIGNED_OUT);
        }
      }
    },
  };
}

export type Hub = ReturnType<typeof createHub>;
