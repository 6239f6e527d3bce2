import { HEARTBEAT_MS, languageOf, SOCKET_PATH } from '@hoopbell/domain';
import type { Server } from 'node:http';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Context } from '../context';
import { isFromOtherSite } from '../middleware/otherSites';
import type { UnderWay } from '../underWay';
import { serveSocket } from './connection';
import { createHub } from './hub';
import { listen } from './listen';

/** Room for a full message in which every character is escaped. */
const MAX_FRAME_BYTES = 16 * 1024;

export async function startRealtime(
  context: Context,
  http: Server,
  databaseUrl: string,
  underWay: UnderWay,
) {
  const hub = createHub();
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
    verifyClient: ({ req }, answer) =>
      answer(!isFromOtherSite(req.headers, context.publicUrl), 403),
  });
  const silent = new WeakSet<WebSocket>();
  const dropAll = () => sockets.clients.forEach(socket => socket.terminate());

  // Clients catch up whenever they reconnect, so dropping them repairs a gap.
  const listener = await listen(databaseUrl, context.log, {
    onBroadcast: hub.deliver,
    onGap: dropAll,
  });

  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, socket => {
      socket.on('pong', () => silent.delete(socket));
      const language = languageOf(request.headers['accept-language']);
      const address = request.socket.remoteAddress ?? '';
      serveSocket({ ...context, language, address }, hub, socket, underWay);
    }),
  );

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS);

  return {
    stop() {
      clearInterval(heartbeat);
      sockets.close();
      dropAll();
      return listener.stop();
    },
  };
}
