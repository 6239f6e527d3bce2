import { languageOf } from '@hoopbell/domain';
import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getLocales } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { serverAt } from '../api/server';
import { App } from '../App';
import type { Ports } from '../ports';
import { startBugsnag } from './bugsnag';
import { CameraScanner } from './CameraScanner';
import { keychain } from './keychain';
import { networkWatcher } from './network';
import type { BuildSettings } from './settings';
import { shareSheet } from './shareSheet';
import { deviceStorage } from './storage';

function deviceName() {
  if (Platform.OS === 'android')
    return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const phonePorts = ({
  serverUrl,
  bugsnagKey,
}: BuildSettings): Ports => ({
  ...serverAt(serverUrl),
  watchNetwork: networkWatcher(serverUrl),
  tokens: keychain,
  storage: deviceStorage,
  Scanner: CameraScanner,
  sharing: shareSheet,
  setIconBadge: count => notifee.setBadgeCount(count),
  deviceName: deviceName(),
  deviceLanguage: languageOf(getLocales()[0]?.languageTag),
  crashes: bugsnagKey ? startBugsnag() : undefined,
});

export const phoneApp = (ports: Ports) =>
  function PhoneApp() {
    return (
      <GestureHandlerRootView>
        <App ports={ports} initialMetrics={initialWindowMetrics} />
      </GestureHandlerRootView>
    );
  };
