import {
  clientEvent,
  CLOSE_SIGNED_OUT,
  parseInput,
  Problem,
  type ServerEvent,
} from '@hoopbell/domain';
import type { RawData, WebSocket } from 'ws';
import type { Caller, Context } from '../context';
import { asProblem } from '../middleware/errors';
import { authenticate } from '../services/auth/authenticate';
import type { Hub } from './hub';
import { topic } from './publish';

const SIGN_IN_WITHIN_MS = 10_000;

function readFrame(frame: RawData): unknown {
  try {
    return JSON.parse(frame.toString());
  } catch {
    throw new Problem('unreadable');
  }
}

/** Serves one socket: it signs in first, and its frames are handled in order. */
export function serveSocket(context: Context, hub: Hub, socket: WebSocket) {
  let caller: Caller | undefined;
  let queue = Promise.resolve();
  const send = (event: ServerEvent) => socket.send(JSON.stringify(event));
  const deadline = setTimeout(() => socket.close(), SIGN_IN_WITHIN_MS);

  async function signIn(token: string) {
    const { id, deviceId } = await authenticate(context, token);
    hub.follow(socket, topic.user(id));
    hub.follow(socket, topic.device(deviceId));
    // Read again, in case a sign-out was broadcast before the topics were followed.
    caller = await authenticate(context, token);
    if (caller.adminBranchId)
      hub.follow(socket, topic.staff(caller.adminBranchId));
    clearTimeout(deadline);
    send({ type: 'ready' });
  }

  async function handle(frame: RawData) {
    const event = parseInput(clientEvent, readFrame(frame));
    if (event.type === 'auth') return caller ? undefined : signIn(event.token);
    if (!caller) throw new Problem('signed_out');
    send({ type: 'pong' });
  }

  function refuse(error: unknown) {
    const problem = asProblem(error, context.log);
    send({ type: 'error', ...problem.body('en') });
    if (problem.code === 'signed_out') socket.close(CLOSE_SIGNED_OUT);
    else if (!caller) socket.close();
  }

  socket
    .on('message', frame => {
      queue = queue.then(() => handle(frame)).catch(refuse);
    })
    .on('error', err =>
      context.log.debug({ err }, 'socket closed on a bad frame'),
    )
    .on('close', () => clearTimeout(deadline));
}
