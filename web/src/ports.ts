import { languageOf } from '@hoopbell/domain';
import { serverAt } from '../../mobile/src/api/server';
import type { Ports } from '../../mobile/src/ports';
import { browserAddresses } from './addresses';
import { BrowserScanner } from './BrowserScanner';
import { BrowserStack } from './BrowserStack';
import { BrowserTabs } from './BrowserTabs';
import { deviceNameOf } from './deviceName';
import { pickSpreadsheet } from './filePicker';
import { otherTabs } from './otherTabs';
import { browserSharing } from './sharing';
import { cookieTokens, stayChoice, withCookie } from './signIn';
import { browserStorage } from './storage';
import { holdPage } from './unsaved';
import { keepAwake } from './wakeLock';

const { http, openSocket } = serverAt(location.origin);

export const browserPorts: Ports = {
  http: withCookie(http),
  openSocket,
  watchNetwork(listener) {
    const stop = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), {
        signal: stop.signal,
      });
    }
    return () => stop.abort();
  },
  tokens: cookieTokens(http),
  storage: browserStorage,
  Scanner: BrowserScanner,
  sharing: browserSharing,
  copyText: async text => navigator.clipboard.writeText(text),
  async setIconBadge(count) {
    document.title = count > 0 ? `(${count}) HoopBell` : 'HoopBell';
    await navigator.setAppBadge?.(count);
  },
  keepAwake,
  pickSpreadsheet,
  deviceName: deviceNameOf(navigator.userAgent),
  deviceLanguage: languageOf(navigator.language),
  browser: {
    addresses: browserAddresses(),
    Stack: BrowserStack,
    Tab: BrowserTabs,
    otherTabs: otherTabs(),
    stay: stayChoice,
    holdPage,
    reload: () => location.reload(),
  },
};
