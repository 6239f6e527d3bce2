import type { PushMessage } from '@hoopbell/domain';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alerts } from '../app/localPush';

let onTap: ((message: PushMessage) => void) | undefined;

/** Android reads an alert's texts as HTML. */
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

function tapped(alert: Notification | undefined) {
  const message = alert?.data?.message;
  if (typeof message === 'string') onTap?.(JSON.parse(message) as PushMessage);
}

async function hear({ type, detail }: Event) {
  if (type === EventType.PRESS) tapped(detail.notification);
}

// Notifee wants its background handler set before the app's first render.
notifee.onBackgroundEvent(hear);

export const notifeeAlerts: Alerts = {
  ask: () => notifee.requestPermission(),
  async allowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async show(message) {
    const channelId = await notifee.createChannel({
      id: 'notices',
      name: 'HoopBell',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id: String(message.noticeId),
      title: asText(message.title),
      body: asText(message.body),
      data: { message: JSON.stringify(message) },
      android: {
        channelId,
        smallIcon: 'ball_outline',
        pressAction: { id: 'default' },
      },
    });
  },
  onTap(listener) {
    onTap = listener;
    // iOS reports the tap that launched the app as a foreground event.
    if (Platform.OS === 'android') {
      void notifee
        .getInitialNotification()
        .then(launch => tapped(launch?.notification));
    }
    const stop = notifee.onForegroundEvent(hear);
    return () => {
      stop();
      void notifee.cancelDisplayedNotifications();
    };
  },
};
