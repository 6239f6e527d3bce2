import type { PushMessage, ServerEvent } from '@hoopbell/domain';
import type { Ports } from '../../mobile/src/ports';

const ASKED = 'dev.pushAsked';

export interface PushFrame {
  type: 'push';
  message: PushMessage;
}

/** How a device shows alerts. */
export interface Alerts {
  ask(): Promise<unknown>;
  allowed(): Promise<boolean>;
  show(message: PushMessage): Promise<unknown>;
  /** Reports taps until stopped. Stopping takes the alerts down, so the next account sees none of them. */
  onTap(listener: (message: PushMessage) => void): () => void;
}

/** Adds the local push service, whose pushes arrive on the app's socket and so only while the app runs. */
export function withLocalPush(ports: Ports, alerts: Alerts): Ports {
  let receiver: ((message: PushMessage, tapped: boolean) => void) | undefined;

  async function receive(message: PushMessage) {
    receiver?.(message, false);
    if (await alerts.allowed()) await alerts.show(message);
  }

  return {
    ...ports,
    openSocket: listener =>
      ports.openSocket({
        ...listener,
        onEvent: (event: ServerEvent | PushFrame) =>
          event.type === 'push'
            ? receive(event.message)
            : listener.onEvent(event),
      }),
    push: {
      async requestPermission() {
        if (!(await ports.storage.getItem(ASKED))) {
          await ports.storage.setItem(ASKED, 'yes');
          await alerts.ask();
        }
        return alerts.allowed();
      },
      onMessage(_userId, listener) {
        receiver = listener;
        const stopTaps = alerts.onTap(message => listener(message, true));
        return () => {
          receiver = undefined;
          stopTaps();
        };
      },
    },
  };
}
