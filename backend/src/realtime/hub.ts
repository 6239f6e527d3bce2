import { CLOSE_SIGNED_OUT, type ServerEvent } from '@hoopbell/domain';
import type { WebSocket } from 'ws';
import type { Broadcast } from './publish';

/** A reader this far behind is dropped. It catches up when it reconnects. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export function sendFrame(socket: WebSocket, frame: Buffer | string) {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** Sees each event of a topic first, and decides whether the socket gets it. */
type Gate = (event: ServerEvent) => boolean;

/** Which of this server's sockets follow which topics. */
export function createHub() {
  const followers = new Map<string, Map<WebSocket, Gate>>();

  return {
    /** Follows a topic until the socket closes. */
    follow(socket: WebSocket, topic: string, gate: Gate = () => true) {
      const sockets = followers.get(topic) ?? new Map<WebSocket, Gate>();
      if (socket.readyState !== socket.OPEN || sockets.has(socket)) return;
      followers.set(topic, sockets.set(socket, gate));
      socket.setMaxListeners(socket.getMaxListeners() + 1).once('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) followers.delete(topic);
      });
    },

    deliver({ topics, event }: Broadcast) {
      // Encoded once, however many sockets get it.
      const frame = Buffer.from(JSON.stringify(event ?? null));
      for (const topic of topics) {
        for (const [socket, admits] of followers.get(topic) ?? []) {
          if (!event) socket.close(CLOSE_SIGNED_OUT);
          else if (admits(event)) sendFrame(socket, frame);
        }
      }
    },
  };
}

export type Hub = ReturnType<typeof createHub>;
