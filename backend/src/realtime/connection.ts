import {
  clientEvent,
  CLOSE_SIGNED_OUT,
  parseInput,
  Problem,
  referenceOf,
  type ServerEvent,
} from '@hoopbell/domain';
import type { RawData, WebSocket } from 'ws';
import type { RequestContext } from '../context';
import { asProblem } from '../middleware/errors';
import { readAccount } from '../services/auth/accounts';
import { authenticate } from '../access/authenticate';
import { createAllowance } from './allowance';
import { type Chat, openChat } from './chat';
import { type Hub, sendFrame } from './hub';
import { topic } from '../db/publish';
import type { UnderWay } from '../underWay';

const SIGN_IN_WITHIN_MS = 10_000;

function readFrame(data: RawData): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
}

/** Serves one socket: it signs in first, and its frames are handled in order. */
export function serveSocket(
  context: RequestContext,
  hub: Hub,
  socket: WebSocket,
  underWay: UnderWay,
) {
  let { language } = context;
  let chat: Chat | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  const send = (event: ServerEvent) => sendFrame(socket, JSON.stringify(event));
  const drop = () => socket.terminate();
  const deadline = setTimeout(drop, SIGN_IN_WITHIN_MS);
  const countFrame = createAllowance(drop);

  function inTurn(work: () => Promise<void>, frame?: unknown) {
    waiting++;
    underWay.begin(work);
    queue = queue
      .then(work)
      .catch(error => refuse(frame, error))
      .finally(() => {
        waiting--;
        underWay.end(work);
      });
  }

  async function signIn(token: string) {
    const { id, deviceId } = await authenticate(context, token);
    hub.follow(socket, topic.device(deviceId));
    hub.follow(socket, topic.user(id), event => {
      if (event.type !== 'rooms') return event;
      // The client is told once the change holds.
      inTurn(async () => chat?.recheck().then(() => send(event)));
      return undefined;
    });
    // Read again, in case a sign-out was broadcast before the topics were followed.
    const caller = await authenticate(context, token);
    for (const branchId of Object.keys(caller.duties))
      hub.follow(socket, topic.staff(branchId));
    ({ language } = await readAccount(context.db, id));
    chat = openChat({ ...context, language, caller }, hub, socket);
    clearTimeout(deadline);
    send({ type: 'ready' });
  }

  async function handle(frame: unknown) {
    if (frame === undefined) throw new Problem('unreadable');
    const event = parseInput(clientEvent, frame);
    if (event.type === 'auth') return chat ? undefined : signIn(event.token);
    if (!chat) throw new Problem('signed_out');
    if (event.type === 'ping') return send({ type: 'pong' });
    const answer = await chat.handle(event);
    if (answer) send(answer);
  }

  function refuse(frame: unknown, error: unknown) {
    const problem = asProblem(error, context.log);
    send({ type: 'error', ref: referenceOf(frame), ...problem.body(language) });
    if (problem.code === 'signed_out') socket.close(CLOSE_SIGNED_OUT);
    else if (!chat) socket.close();
  }

  socket
    .on('message', data => {
      const refusal = countFrame(waiting);
      if (socket.readyState !== socket.OPEN) return;
      const frame = readFrame(data);
      if (refusal) refuse(frame, refusal);
      else inTurn(() => handle(frame), frame);
    })
    .on('ping', () => countFrame(waiting))
    .on('pong', () => countFrame(waiting))
    .on('error', err =>
      context.log.debug({ err }, 'socket closed on a bad frame'),
    )
    .on('close', () => clearTimeout(deadline));
}
