import {
  clientEvent,
  parseInput,
  Problem,
  referenceOf,
} from '@hoopbell/domain';
import { authenticate } from './accounts';
import { enterRoom, post, setPin } from './news';

function handle(shared, socket, event) {
  const state = { ...shared, caller: socket.caller };
  const { type } = event;
  if (type === 'auth') {
    socket.caller = authenticate(state, event.token);
    return socket.hear({ type: 'ready' });
  }
  if (!socket.caller) throw new Problem('signed_out');
  if (type === 'ping') return socket.hear({ type: 'pong' });
  if (type === 'pin' || type === 'unpin')
    return setPin(state, event.id, type === 'pin');

  const { branchId = socket.rooms.at(-1) } = event;
  if (!branchId) throw new Problem('join_first');
  const earlier = enterRoom(state, branchId).find(
    ({ clientId }) => clientId === event.clientId,
  );
  socket.rooms.push(branchId);
  if (type === 'join') socket.hear({ type: 'joined', branchId });
  else if (earlier) socket.hear({ type, ...earlier });
  else post(state, { ...event, branchId });
}

/** The app's `openSocket`. As on a network, nothing is heard before the sender's code has run on. */
export const fakeSocket =
  state =>
  ({ onOpen, onEvent, onClose }) => {
    const soon = action =>
      Promise.resolve().then(() => state.sockets.has(socket) && action());
    const socket = {
      caller: undefined,
      rooms: [],
      hear: event => soon(() => onEvent(event)),
      drop() {
        state.sockets.delete(socket);
        onClose();
      },
    };
    state.sockets.add(socket);
    soon(onOpen);

    return {
      close: () => state.sockets.delete(socket),
      send(frame) {
        try {
          handle(state, socket, parseInput(clientEvent, frame));
        } catch (error) {
          if (!(error instanceof Problem)) throw error;
          socket.hear({
            type: 'error',
            ref: referenceOf(frame),
            ...error.body(socket.caller?.language),
          });
          if (!socket.caller) soon(socket.drop);
        }
      },
    };
  };
