import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import WebSocket from 'ws';

/** The global agent takes the newest socket, and Node 20 passes over a destroyed one only among the oldest. */
const agent = new Agent({ keepAlive: true, timeout: 5000, scheduling: 'fifo' });
const lastAnswers = new WeakMap();

/**
 * A server hangs up on a connection that has been idle for five seconds. Node's timer
 * gives it up sooner, but is late when the thread was busy, and the next call is then reset.
 */
function dropIdleConnections() {
  for (const socket of Object.values(agent.freeSockets).flat())
    if (performance.now() - lastAnswers.get(socket) > 1000) socket.destroy();
}

/** A plain HTTP client, lighter than `fetch`. Each call gives `{status, body, headers}`. Bytes are sent as they are. */
export function clientFor(url, accessToken?) {
  const send =
    method =>
    async (path, body?, headers = {}) => {
      dropIdleConnections();
      const call = request(url + path, {
        agent,
        method,
        headers: {
          'content-type': 'application/json',
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...headers,
        },
      });
      const sent = body instanceof Uint8Array ? body : JSON.stringify(body);
      if (sent) call.setHeader('content-length', Buffer.byteLength(sent));
      const response = await new Promise((resolve, reject) =>
        call.on('response', resolve).on('error', reject).end(sent),
      );
      lastAnswers.set(call.socket, performance.now());
      const answer = await text(response);
      const isJson = response.headers['content-type']?.includes('json');
      return {
        status: response.statusCode,
        get headers() {
          return new Headers(
            Object.entries(response.headersDistinct).flatMap(([name, values]) =>
              values.map(value => [name, value]),
            ),
          );
        },
        body: isJson ? JSON.parse(answer) : answer,
      };
    };
  return {
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

/** A signed-in socket that keeps every event it hears. */
export async function socketFor(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const events = [];
  const send = event => socket.send(JSON.stringify(event));
  const closed = new Promise(resolve => socket.on('close', resolve));
  socket.on('message', frame => events.push(JSON.parse(String(frame))));
  await once(socket, 'open');
  send({ type: 'auth', token });
  await Promise.race([once(socket, 'message'), closed]);
  return { raw: socket, events, send, closed, close: () => socket.close() };
}
