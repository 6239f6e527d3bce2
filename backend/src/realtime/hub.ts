import { CLOSE_SIGNED_OUT, type ServerEvent } from '@hoopbell/domain';
import type { WebSocket } from 'ws';
import type { Broadcast } from '../db/publish';

/** A reader this far behind is dropped. It catches up when it reconnects. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export function sendFrame(socket: WebSocket, frame: Buffer | string) {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** Sees each event of a topic first, and gives what the socket is to get of it, if anything. */
type Gate = (event: ServerEvent) => ServerEvent | undefined;

/** Which of this server's sockets follow which topics. */
export function createHub() {
  const followers = new Map<string, Map<WebSocket, Gate>>();

  return {
    /** Follows a topic until the socket closes. */
    follow(socket: WebSocket, topic: string, gate: Gate = event => event) {
      const sockets = followers.get(topic) ?? new Map<WebSocket, Gate>();
      if (socket.readyState !== socket.OPEN || sockets.has(socket)) return;
      followers.set(topic, sockets.set(socket, gate));
      socket.setMaxListeners(socket.getMaxListeners() + 1).once('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) followers.delete(topic);
      });
    },

    deliver({ topics, event }: Broadcast) {
      // Encoded once, however many sockets get it unchanged.
      const frame = Buffer.from(JSON.stringify(event ?? null));
      for (const topic of topics) {
        for (const [socket, gate] of followers.get(topic) ?? []) {
          if (!event) socket.close(CLOSE_SIGNED_OUT);
          const passed = event && gate(event);
          if (passed)
            sendFrame(
              socket,
              passed === event ? frame : JSON.stringify(passed),
            );
        }
      }
    },
  };
}

export type Hub = ReturnType<typeof createHub>;
