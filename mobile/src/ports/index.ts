import type { Language, PushService } from '@hoopbell/domain';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Browser } from './browser';
import type { CardCheckoutProps } from './checkout';
import type { CrashReporter } from './crashes';
import type { PickSpreadsheet } from './files';
import type { ScannerProps } from './scanner';
import type { Sharing } from './sharing';
import type { OpenSocket } from './socket';
import type { KeyValueStore, TokenStore } from './storage';

/** The app's outside world, handed in by an entry point. */
export interface Ports {
  http: AxiosInstance;
  openSocket: OpenSocket;
  /** Reports each time the device gains or loses its network, until stopped. */
  watchNetwork(listener: (connected: boolean) => void): () => void;
  tokens: TokenStore;
  storage: KeyValueStore;
  Scanner: ComponentType<ScannerProps>;
  sharing: Sharing;
  copyText(text: string): Promise<void>;
  pickSpreadsheet: PickSpreadsheet;
  setIconBadge(count: number): Promise<void>;
  /** Present where the badge needs the user's permission. The system prompts only once. */
  askForIconBadge?(): void;
  /** Keeps the display from dimming and locking, until stopped. */
  keepAwake(): () => void;
  deviceName: string;
  deviceLanguage: Language;
  browser?: Browser;
  crashes?: CrashReporter;
  push?: Pick<PushService, 'requestPermission' | 'onMessage'>;
  CardCheckout?: ComponentType<CardCheckoutProps>;
}
