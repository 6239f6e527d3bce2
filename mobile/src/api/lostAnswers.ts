import {
  authApi,
  type Endpoint,
  type Input,
  type Output,
  serverApi,
} from '@hoopbell/domain';
import { ApiError } from './ApiError';
import { address, type SendOptions, type Transport } from './transport';

const ASK_TIMEOUT_MS = 3000;
/** A busy server may finish the write later, with no reconnection to prompt the question. */
const ASK_AGAIN_MS = [2000, 8000, 20_000];

interface Doubt {
  wasReceived(): Promise<boolean>;
  repeat(): Promise<unknown>;
  onFound?(answer: Promise<unknown>): void;
}

/** Finds out what became of writes whose answer never came. Only one that the server has received is sent again, so nothing is saved unasked. */
export function createLostAnswers(transport: Transport) {
  const doubts = new Map<string, Doubt>();

  async function write<E extends Endpoint>(
    endpoint: E,
    input: Input<E>,
    options: SendOptions,
    key: string,
  ) {
    const repeat = () => transport.send(endpoint, input, options);
    const call = `${endpoint.method} ${address(endpoint, input).url}`;
    const wasReceived = () =>
      transport
        .send(serverApi.received, { key, call }, { timeout: ASK_TIMEOUT_MS })
        .then(
          ({ received }) => received,
          () => false,
        );
    doubts.delete(key);
    try {
      return await repeat();
    } catch (error) {
      if (!(error instanceof ApiError && error.inDoubt)) throw error;
      if (error.code === 'offline' && (await wasReceived())) return repeat();
      doubts.set(key, { wasReceived, repeat });
      throw error;
    }
  }

  const askAgain = () =>
    Promise.all(
      [...doubts].map(async ([key, { wasReceived, repeat, onFound }]) => {
        if (!onFound || !(await wasReceived()) || !doubts.delete(key)) return;
        const answer = repeat();
        onFound(answer);
        await Promise.allSettled([answer]);
      }),
    );

  async function send<E extends Endpoint>(
    endpoint: E,
    input: Input<E>,
    options: SendOptions = {},
  ): Promise<Output<E>> {
    if (options.idempotencyKey)
      return write(endpoint, input, options, options.idempotencyKey);
    try {
      return await transport.send(endpoint, input, options);
    } catch (error) {
      // Before a sign-in counts as expired: her own write, a deletion, may have ended it.
      if (endpoint.path === authApi.refresh.path) await askAgain();
      throw error;
    }
  }

  return {
    transport: { ...transport, send },
    askAgain,
    giveUp: (key: string) => doubts.delete(key),

    whenFound<O>(key: string, onFound: (answer: Promise<O>) => void) {
      const doubt = doubts.get(key);
      if (!doubt) return;
      doubt.onFound = onFound;
      for (const ms of ASK_AGAIN_MS) setTimeout(askAgain, ms);
    },
  };
}
