import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A way to the database whose connections can be made to die without a word, as behind a failed router. */
export async function proxyTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let failed = false;
  const proxy = createServer(near => {
    const far = connect(Number(port || 5432), hostname);
    for (const socket of [near, far]) socket.on('error', () => {});
    sockets.push(near, far);
    if (!failed) near.pipe(far).pipe(near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    /** No connection made before `outage` ends is ever heard from again. */
    async failDuring(outage) {
      failed = true;
      sockets.forEach(socket => socket.unpipe().pause());
      return outage().finally(() => (failed = false));
    },
    close() {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
