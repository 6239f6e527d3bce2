import type { Language, PushService } from '@hoopbell/domain';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { CardCheckoutProps } from './checkout';
import type { CrashReporter } from './crashes';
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
  setIconBadge(count: number): Promise<void>;
  deviceName: string;
  deviceLanguage: Language;
  crashes?: CrashReporter;
  push?: Pick<PushService, 'requestPermission' | 'onMessage'>;
  CardCheckout?: ComponentType<CardCheckoutProps>;
}
