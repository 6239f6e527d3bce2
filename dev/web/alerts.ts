import type { PushMessage } from '@hoopbell/domain';
import type { Alerts } from '../app/localPush';

const shown: Notification[] = [];
let onTap: ((message: PushMessage) => void) | undefined;

export const browserAlerts: Alerts = {
  ask: async () => window.Notification?.requestPermission(),
  allowed: async () => window.Notification?.permission === 'granted',
  async show(message) {
    const { title, body, noticeId } = message;
    const alert = new Notification(title, { body, tag: String(noticeId) });
    shown.push(alert);
    alert.onclick = () => {
      alert.close();
      window.focus();
      onTap?.(message);
    };
  },
  onTap(listener) {
    onTap = listener;
    return () => shown.splice(0).forEach(alert => alert.close());
  },
};
