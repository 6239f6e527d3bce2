import type { ClientEvent, ServerEvent } from '@hoopbell/domain';

export interface Socket {
  send(event: ClientEvent): void;
  close(): void;
}

export type OpenSocket = (listener: {
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  onClose(): void;
}) => Socket;
