import pg from 'pg';
import type { Logger } from 'pino';
import { type Broadcast, LIVE_CHANNEL } from './publish';

const RECONNECT_MS = 500;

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
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  function reopenLater() {
    clearTimeout(retry);
    if (!stopped)
      retry = setTimeout(
        () => open().then(listener.onGap, reopenLater),
        RECONNECT_MS,
      );
  }

  async function open() {
    client = new pg.Client({ connectionString, keepAlive: true });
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
  }

  await open();
  return {
    stop() {
      stopped = true;
      clearTimeout(retry);
      return client.end();
    },
  };
}
