import { serverApi } from '@hoopbell/domain';
import type NetInfo from '@react-native-community/netinfo';
import type { Ports } from '../ports';

export function networkWatcher(
  netInfo: typeof NetInfo,
  serverUrl: string,
): Ports['watchNetwork'] {
  // Left alone, netinfo polls a Google address. The app probes its own server instead.
  netInfo.configure({
    reachabilityUrl: serverUrl + serverApi.health.path,
    reachabilityShouldRun: () => false,
  });
  return listener =>
    netInfo.addEventListener(state => listener(state.isConnected !== false));
}
