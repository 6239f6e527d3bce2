import {
  authApi,
  type Endpoint,
  type Input,
  type Output,
  type Parent,
  securityApi,
  type SignedIn,
  signedInSchema,
} from '@hoopbell/domain';
import type { Ports } from '../ports';
import type { TabNews } from '../ports/browser';
import type { AppStore } from '../store';
import { keyReceived } from '../store/device';
import {
  accountUpdated,
  identifierOutdated,
  signedIn,
  signedOut,
  signInExpired,
} from '../store/session';
import { ApiError } from './ApiError';
import type { DiskCache } from './diskCache';
import { createSignOuts } from './signOuts';
import type { SendOptions, Transport } from './transport';

/** One sign-in. A call belongs to the one that it began under, and dies with it. */
interface SignIn {
  tokens: SignedIn;
  refreshing?: Promise<void>;
  writes: Set<Promise<unknown>>;
}

/** Holds the tokens: signs calls, refreshes them, and begins and ends sign-ins. */
export function createSession(
  ports: Ports,
  store: AppStore,
  transport: Transport,
  cache: DiskCache,
) {
  const { send, failure } = transport;
  const signOuts = createSignOuts(store, transport);
  const report = (error: Error) => ports.crashes?.report(error);
  const tabs = ports.browser?.otherTabs;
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
      .catch(report));

  function keepKey({ deviceKey }: SignedIn) {
    if (deviceKey) store.dispatch(keyReceived(deviceKey));
  }

  const forgetRecords = () =>
    Promise.all([cache.close(), ports.sharing.forgetFiles().catch(report)]);

  function forget(expired: boolean) {
    current = undefined;
    store.dispatch(expired ? signInExpired() : signedOut());
    return Promise.all([keep(null), forgetRecords()]);
  }

  function end({ expired }: { expired: boolean }) {
    tabs?.tell({ type: 'signedOut', expired });
    return forget(expired);
  }

  async function begin(answer: SignedIn, identifier: string) {
    current = { tokens: answer, writes: new Set() };
    keepKey(answer);
    await Promise.all([keep(answer), cache.open(answer.parent.id)]);
    store.dispatch(signedIn({ parent: answer.parent, identifier }));
  }

  /** Takes newer tokens. A browser's tabs share one cookie, so they may be another account's. */
  async function adopt(answer: SignedIn) {
    if (current?.tokens.parent.id !== answer.parent.id) {
      if (current) await forget(false);
      return begin(answer, answer.parent.phone);
    }
    current.tokens = answer;
    store.dispatch(accountUpdated(answer.parent));
    keepKey(answer);
    await keep(answer);
  }

  /** The number may have been replaced on another device while this one was away. */
  async function checkOfferedIdentifier() {
    const { session, device } = store.getState();
    if (device.keys.length === 0) return;
    const { identifier } = session;
    const answer = await send(authApi.recognize, {
      identifier,
      deviceKeys: device.keys,
    }).catch(() => undefined);
    if (answer?.known === false) store.dispatch(identifierOutdated(identifier));
  }

  async function refresh(signIn: SignIn) {
    try {
      const answer = await send(authApi.refresh, {
        refreshToken: signIn.tokens.refreshToken,
      });
      if (signIn !== current) return;
      tabs?.tell({ type: 'signedIn', answer });
      await adopt(answer);
    } catch (error) {
      // Only the server's own refusal signs anyone out; a network failure never does.
      if (!isRefusal(error)) throw error;
      // A deletion still on its way back may be what has ended the sign-in.
      await Promise.allSettled([...signIn.writes]);
      if (signIn === current)
        await Promise.all([end({ expired: true }), checkOfferedIdentifier()]);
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
    if (endpoint === (securityApi.account as Endpoint))
      store.dispatch(accountUpdated(output as Parent));
    return output;
  }

  return {
    accessToken: () => current?.tokens.accessToken,

    async send<E extends Endpoint>(
      endpoint: E,
      input: Input<E>,
      options?: SendOptions,
    ): Promise<Output<E>> {
      if (endpoint.action === 'public') return send(endpoint, input, options);
      const signIn = current;
      if (!signIn) throw failure('signed_out');
      const used = signIn.tokens;
      const sending = sendAs(signIn, endpoint, input, options);
      if (options?.idempotencyKey) signIn.writes.add(sending);
      try {
        return await sending.finally(() => signIn.writes.delete(sending));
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
      tabs?.tell({ type: 'signedIn', answer });
      await begin(answer, identifier);
    },

    /** Does as another tab has done. */
    async follow(news: Exclude<TabNews, { type: 'stored' }>) {
      if (news.type === 'signedIn') await adopt(news.answer);
      // This tab may have met the server's refusal first, and taken her sign-out for an expiry.
      else if (current || !news.expired) await forget(news.expired);
    },

    /** The token store alone decides who is signed in, so damage to anything else signs nobody out. */
    async restore() {
      void signOuts.tellOwed();
      const kept = await ports.tokens
        .read()
        .then(secret => signedInSchema.parse(JSON.parse(secret ?? '')))
        .catch(() => undefined);
      const { parent } = store.getState().session;
      if (!kept) {
        if (parent) store.dispatch(signInExpired());
        await forgetRecords();
        return;
      }
      current = { tokens: kept, writes: new Set() };
      keepKey(kept);
      await cache.open(kept.parent.id);
      if (parent?.id !== kept.parent.id)
        store.dispatch(
          signedIn({ parent: kept.parent, identifier: kept.parent.phone }),
        );
    },

    async signOut() {
      const tokens = current?.tokens;
      await Promise.all([
        end({ expired: false }),
        tokens && signOuts.tell(tokens),
      ]);
    },
  };
}

const isRefusal = (error: unknown) =>
  error instanceof ApiError && error.status === 401;

export type Session = ReturnType<typeof createSession>;
