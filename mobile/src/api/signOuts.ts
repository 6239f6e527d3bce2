import { authApi, type SignedIn } from '@hoopbell/domain';
import type { AppState, AppStore } from '../store';
import { signOutOwed, signOutTold } from '../store/device';
import type { Transport } from './transport';

const owedIn = ({ device }: AppState) => device.signOutsOwed;

/**
 * Tells the server of each sign-out, as soon as it can be reached. Only the device's
 * key waits on the phone: it can end a sign-in, but unlike a token cannot resume one.
 */
export function createSignOuts(store: AppStore, { send }: Transport) {
  const tellOwed = () =>
    Promise.allSettled(
      owedIn(store.getState()).map(async deviceKey => {
        await send(authApi.signOutLate, { deviceKey });
        store.dispatch(signOutTold(deviceKey));
      }),
    );

  let last = store.getState().connection;
  store.subscribe(() => {
    const [before, now] = [last, store.getState().connection];
    last = now;
    if ((before.offline && !now.offline) || (now.live && !before.live))
      void tellOwed();
  });

  return {
    tellOwed,

    async tell({ refreshToken, deviceKey }: SignedIn) {
      if (deviceKey) store.dispatch(signOutOwed(deviceKey));
      await send(authApi.signOut, { refreshToken }).then(
        () => deviceKey && store.dispatch(signOutTold(deviceKey)),
        () => undefined,
      );
    },
  };
}
