import {
  authApi,
  type Endpoint,
  type Input,
  type Output,
  type SignedIn,
  signedInSchema,
  type Tokens,
} from '@hoopbell/domain';
import type { Ports } from '../ports';
import type { AppStore } from '../store';
import {
  accountUpdated,
  signedIn,
  signedOut,
  signInExpired,
} from '../store/session';
import { ApiError } from './ApiError';
import type { DiskCache } from './diskCache';
import type { SendOptions, Transport } from './transport';

/** One sign-in. A call belongs to the one that it began under, and dies with it. */
interface SignIn {
  tokens: Tokens;
  refreshing?: Promise<void>;
}

/** Holds the tokens: signs calls, refreshes them, and begins and ends sign-ins. */
export function createSession(
  ports: Ports,
  store: AppStore,
  { send, failure }: Transport,
  cache: DiskCache,
) {
  let current: SignIn | undefined;
  let writing = Promise.resolve();

  /** In order, so that a slow write cannot bring tokens back after a sign-out. */
  const keep = (answer: SignedIn | null) =>
    (writing = writing
      .then(() =>
        answer
          ? ports.tokens.write(JSON.stringify(answer))
          : ports.tokens.clear(),
      )
      .catch((error: Error) => ports.crashes?.report(error)));

  function end(action: ReturnType<typeof signedOut | typeof signInExpired>) {
    current = undefined;
    store.dispatch(action);
    return Promise.all([keep(null), cache.close()]);
  }

  async function refresh(signIn: SignIn) {
    try {
      const answer = await send(authApi.refresh, {
        refreshToken: signIn.tokens.refreshToken,
      });
      if (signIn !== current) return;
      signIn.tokens = answer;
      store.dispatch(accountUpdated(answer.parent));
      await keep(answer);
    } catch (error) {
      // Only the server's own refusal signs anyone out; a network failure never does.
      if (isRefusal(error) && signIn === current) await end(signInExpired());
      throw error;
    } finally {
      signIn.refreshing = undefined;
    }
  }

  async function sendAs<E extends Endpoint>(
    signIn: SignIn,
    endpoint: E,
    input: Input<E>,
    options?: SendOptions,
  ) {
    if (signIn !== current) throw failure('signed_out');
    const output = await send(endpoint, input, {
      ...options,
      accessToken: signIn.tokens.accessToken,
    });
    if (signIn !== current) throw failure('signed_out');
    return output;
  }

  return {
    accessToken: () => current?.tokens.accessToken,

    async send<E extends Endpoint>(
      endpoint: E,
      input: Input<E>,
      options?: SendOptions,
    ): Promise<Output<E>> {
      if (endpoint.access === 'public') return send(endpoint, input, options);
      const signIn = current;
      if (!signIn) throw failure('signed_out');
      const used = signIn.tokens;
      try {
        return await sendAs(signIn, endpoint, input, options);
      } catch (error) {
        if (!isRefusal(error) || signIn !== current) throw error;
        if (signIn.tokens === used)
          await (signIn.refreshing ??= refresh(signIn));
        return sendAs(signIn, endpoint, input, options);
      }
    },

    async begin(answer: SignedIn, identifier: string) {
      // An attempt that was given up may be answered after a later one.
      if (current) return;
      current = { tokens: answer };
      await Promise.all([keep(answer), cache.open(answer.parent.id)]);
      store.dispatch(signedIn({ parent: answer.parent, identifier }));
    },

    /** The token store alone decides who is signed in, so damage to anything else signs nobody out. */
    async restore() {
      const kept = await ports.tokens
        .read()
        .then(secret => signedInSchema.parse(JSON.parse(secret ?? '')))
        .catch(() => undefined);
      const { parent } = store.getState().session;
      if (!kept) {
        if (parent) store.dispatch(signInExpired());
        return cache.close();
      }
      current = { tokens: kept };
      await cache.open(kept.parent.id);
      if (parent?.id !== kept.parent.id)
        store.dispatch(
          signedIn({ parent: kept.parent, identifier: kept.parent.phone }),
        );
    },

    async signOut() {
      const refreshToken = current?.tokens.refreshToken;
      await end(signedOut());
      // Offline, the server cannot be told; the tokens are gone from the phone either way.
      if (refreshToken)
        await send(authApi.signOut, { refreshToken }).catch(() => undefined);
    },
  };
}

const isRefusal = (error: unknown) =>
  error instanceof ApiError && error.status === 401;

export type Session = ReturnType<typeof createSession>;
