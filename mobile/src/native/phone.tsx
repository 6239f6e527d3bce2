import { languageOf } from '@hoopbell/domain';
import notifee from '@notifee/react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as Picker from '@react-native-documents/picker';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import { Platform, StyleSheet } from 'react-native';
import * as Files from 'react-native-file-access';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import * as Keychain from 'react-native-keychain';
import { getLocales } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import Share from 'react-native-share';
import * as VisionCamera from 'react-native-vision-camera';
import { serverAt } from '../api/server';
import { App } from '../App';
import type { Ports } from '../ports';
import { colors } from '../theme';
import { startBugsnag } from './bugsnag';
import { cameraScanner } from './CameraScanner';
import { filePicker } from './filePicker';
import { iconBadge } from './iconBadge';
import { displayKeeper } from './keepAwake';
import { keychainTokens } from './keychain';
import { networkWatcher } from './network';
import type { BuildSettings } from './settings';
import { shareSheet } from './shareSheet';
import { deviceStorage } from './storage';
import { SystemReader } from './SystemReader';

const deviceName =
  Platform.OS === 'android'
    ? `${Platform.constants.Brand} ${Platform.constants.Model}`
    : 'iPhone';

/** Each adapter is handed its library, so that a test can hand it a stand-in. */
export const phonePorts = ({
  serverUrl,
  bugsnagKey,
}: BuildSettings): Ports => ({
  ...serverAt(serverUrl),
  watchNetwork: networkWatcher(NetInfo, serverUrl),
  tokens: keychainTokens(Keychain, deviceStorage),
  storage: deviceStorage,
  Scanner: cameraScanner(VisionCamera, SystemReader),
  sharing: shareSheet(Share, Files),
  copyText: async text => Clipboard.setString(text),
  pickSpreadsheet: filePicker(Picker, Files, Platform.OS),
  ...iconBadge(notifee, Platform.OS),
  keepAwake: displayKeeper(KeepAwake),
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
