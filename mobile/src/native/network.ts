import { serverApi } from '@hoopbell/domain';
import NetInfo from '@react-native-community/netinfo';
import type { Ports } from '../ports';

export function networkWatcher(serverUrl: string): Ports['watchNetwork'] {
  // Left alone, netinfo polls a Google address. The app probes its own server instead.
  NetInfo.configure({
    reachabilityUrl: serverUrl + serverApi.health.path,
    reachabilityShouldRun: () => false,
  });
  return listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false));
}
