import { once } from 'node:events';
import { createServer } from 'node:net';

/**
 * A port that this process can give up and take again. It lies below those that
 * the system hands out by itself, and other test processes start from other numbers.
 */
export async function freePort(port = 10_000 + (process.pid % 20_000)) {
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return freePort(port + 1);
  }
  await once(probe.close(), 'close');
  return port;
}
