import { once } from 'node:events';
import WebSocket from 'ws';

/** A plain HTTP client. Each call gives `{status, body, headers}`. */
export function clientFor(url, accessToken?) {
  const send =
    method =>
    async (path, body?, headers = {}) => {
      const response = await fetch(url + path, {
        method,
        body: body === undefined ? undefined : JSON.stringify(body),
        headers: {
          'content-type': 'application/json',
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...headers,
        },
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? await response.json() : await response.text(),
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
