import pg from 'pg';
import type { Logger } from 'pino';
import { boundedConnection } from '../db/pool';
import { type Broadcast, LIVE_CHANNEL } from '../db/publish';

const RECONNECT_MS = 500;
/** A listener sends nothing, so only asking shows that its connection has died. */
const CHECK_EVERY_MS = 5000;

interface Listener {
  onBroadcast(broadcast: Broadcast): void;
  /** Listening has resumed, and broadcasts may have been missed. */
  onGap(): void;
}

/** Hears every server's broadcasts, and reconnects by itself. */
export async function listen(
  connectionString: string,
  log: Logger,
  listener: Listener,
) {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  function later(action: () => unknown, ms: number) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(action, ms);
  }

  function reopenLater() {
    void client.off('end', reopenLater).end();
    later(() => open().then(listener.onGap, reopenLater), RECONNECT_MS);
  }

  function checkLater() {
    later(
      () => client.query('select').then(checkLater, reopenLater),
      CHECK_EVERY_MS,
    );
  }

  async function open() {
    client = new pg.Client(boundedConnection(connectionString));
    client
      .on('error', err => log.warn({ err }, 'live events interrupted'))
      .on('end', reopenLater)
      .on(
        'notification',
        ({ payload }) =>
          payload && listener.onBroadcast(JSON.parse(payload) as Broadcast),
      );
    await client.connect();
    await client.query(`listen ${LIVE_CHANNEL}`);
    checkLater();
  }

  await open();
  return {
    stop() {
      stopped = true;
      clearTimeout(timer);
      return client.end();
    },
  };
}
