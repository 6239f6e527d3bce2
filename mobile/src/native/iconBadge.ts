import type Notifee from '@notifee/react-native';
import type { PlatformOSType } from 'react-native';
import type { Ports } from '../ports';

export function iconBadge(
  notifee: typeof Notifee,
  system: PlatformOSType,
): Pick<Ports, 'setIconBadge' | 'askForIconBadge'> {
  // Android's launchers count the alerts in the tray and take no number from an app.
  if (system !== 'ios') return { setIconBadge: async () => undefined };

  let latest = 0;
  return {
    async setIconBadge(count) {
      latest = count;
      await notifee.setBadgeCount(count);
    },
    askForIconBadge() {
      // iOS prompts only once, so asking for the badge alone would shut out alerts for good.
      notifee
        .requestPermission()
        // A count that was set before the answer was dropped.
        .then(() => notifee.setBadgeCount(latest))
        .catch(() => undefined);
    },
  };
}
