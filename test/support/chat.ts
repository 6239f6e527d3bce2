import { vi } from 'vitest';
import { socketFor } from './http';

/** A socket in a room. `heard(type)` lists its events, and `hears(type, count)` waits for them. */
export async function joinRoom(url, account, branch) {
  const socket = await socketFor(url, account.accessToken);
  const heard = type => socket.events.filter(event => event.type === type);
  const hears = (type, count = 1) =>
    vi.waitUntil(() => heard(type)[count - 1], {
      timeout: 15_000,
      interval: 5,
    });
  if (branch) {
    socket.send({ type: 'join', branchId: branch.id });
    await hears('joined');
  }
  return { ...socket, heard, hears };
}
