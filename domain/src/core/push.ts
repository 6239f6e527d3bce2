import type { NoticeLink } from './notice';

export interface PushMessage {
  noticeId: number;
  title: string;
  body: string;
  link: NoticeLink;
  workplaceId?: string;
}

/** The server calls `notify`; the app calls the other two. */
export interface PushService {
  /** Asks the system once, and tells whether alerts are allowed. */
  requestPermission(): Promise<boolean>;
  notify(userId: string, message: PushMessage): Promise<void>;
  /** Listens for one account's pushes, and for taps on their alerts, until stopped. */
  onMessage(
    userId: string,
    listener: (message: PushMessage, tapped: boolean) => void,
  ): () => void;
}
