import { languageOf } from '@hoopbell/domain';
import notifee from '@notifee/react-native';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getLocales } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { serverAt } from '../api/server';
import { App } from '../App';
import type { Ports } from '../ports';
import { colors } from '../theme';
import { startBugsnag } from './bugsnag';
import { CameraScanner } from './CameraScanner';
import { keychain } from './keychain';
import { networkWatcher } from './network';
import type { BuildSettings } from './settings';
import { shareSheet } from './shareSheet';
import { deviceStorage } from './storage';

const deviceName =
  Platform.OS === 'android'
    ? `${Platform.constants.Brand} ${Platform.constants.Model}`
    : 'iPhone';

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
  deviceName,
  deviceLanguage: languageOf(getLocales()[0]?.languageTag),
  crashes: bugsnagKey ? startBugsnag() : undefined,
});

export const phoneApp = (ports: Ports) =>
  function PhoneApp() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <App ports={ports} initialMetrics={initialWindowMetrics} />
      </GestureHandlerRootView>
    );
  };

const styles = StyleSheet.create({
  // Covers the native launch screen, which would otherwise show between screens.
  root: { flex: 1, backgroundColor: colors.white },
});
