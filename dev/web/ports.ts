import { languageOf } from '@hoopbell/domain';
import { serverAt } from '../../mobile/src/api/server';
import { deviceStorage } from '../../mobile/src/native/storage';
import type { Ports } from '../../mobile/src/ports';
import { CardSheet } from '../app/CardSheet';
import { withLocalPush } from '../app/localPush';
import { browserAlerts } from './alerts';
import { BrowserScanner } from './BrowserScanner';

const TOKENS = 'hoopbell.tokens';

function download(name: string, href: string) {
  Object.assign(document.createElement('a'), { download: name, href }).click();
}

const ports: Ports = {
  ...serverAt(`${window.location.origin}/api`),
  watchNetwork(listener) {
    const stop = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), {
        signal: stop.signal,
      });
    }
    return () => stop.abort();
  },
  tokens: {
    read: async () => localStorage.getItem(TOKENS),
    write: async secret => localStorage.setItem(TOKENS, secret),
    clear: async () => localStorage.removeItem(TOKENS),
  },
  storage: deviceStorage,
  Scanner: BrowserScanner,
  sharing: {
    shareText: async text =>
      download(
        'hoopbell.txt',
        `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
      ),
    shareFile: async ({ name, type, base64 }) =>
      download(name, `data:${type};base64,${base64}`),
  },
  async setIconBadge(count) {
    document.title = count > 0 ? `(${count}) HoopBell` : 'HoopBell';
  },
  deviceName: 'Web browser',
  deviceLanguage: languageOf(navigator.language),
  crashes: {
    report: error => console.error(error),
    failedCall: call => console.debug('Failed call', call),
  },
  CardCheckout: CardSheet,
};

export const browserPorts = withLocalPush(ports, browserAlerts);
