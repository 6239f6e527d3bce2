import {
  type ClientEvent,
  HEARTBEAT_MS,
  securityApi,
  type ServerEvent,
} from '@hoopbell/domain';
import type { Ports } from '../ports';
import type { Socket } from '../ports/socket';
import type { AppStore } from '../store';
import { liveChanged } from '../store/connection';
import { accountUpdated } from '../store/session';
import type { Session } from './session';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** Jittered, so that phones do not all come back to a restarted server at once. */
const retryDelay = (failures: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) *
  (0.5 + Math.random() / 2);

/** The socket of a signed-in user. `ready` comes after every reconnection: catch up on it. */
export function createLive(
  { openSocket }: Ports,
  store: AppStore,
  session: Session,
) {
  const listeners = new Set<(event: ServerEvent) => void>();
  let socket: Socket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  /** Rises at every hang-up, so that late news of an older socket is ignored. */
  let attempt = 0;

  function later(action: () => void, ms: number) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function hangUp() {
    attempt++;
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
    store.dispatch(liveChanged(false));
  }

  function retry() {
    hangUp();
    later(connect, retryDelay(failures++));
  }

  function ping() {
    later(retry, HEARTBEAT_MS);
    socket?.send({ type: 'ping' });
  }

  function receive(event: ServerEvent) {
    later(ping, HEARTBEAT_MS);
    if (event.type === 'ready') {
      failures = 0;
      store.dispatch(liveChanged(true));
    }
    listeners.forEach(listener => listener(event));
  }

  function connect() {
    hangUp();
    const mine = attempt;
    const ifCurrent =
      <A extends unknown[]>(handle: (...args: A) => void) =>
      (...args: A) => {
        if (mine === attempt) handle(...args);
      };
    // Reading the account first renews an expired token, and notices a sign-out or a new role.
    session.send(securityApi.account, {}).then(
      ifCurrent(parent => {
        store.dispatch(accountUpdated(parent));
        later(retry, HEARTBEAT_MS);
        socket = openSocket({
          onOpen: ifCurrent(() =>
            socket?.send({ type: 'auth', token: session.accessToken() ?? '' }),
          ),
          onEvent: ifCurrent(receive),
          onClose: ifCurrent(retry),
        });
      }),
      ifCurrent(retry),
    );
  }

  return {
    connect,
    hangUp,

    /** False when the socket is down; nothing is queued. */
    send(event: ClientEvent) {
      const { live } = store.getState().connection;
      if (live) socket?.send(event);
      return live;
    },

    subscribe(listener: (event: ServerEvent) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
