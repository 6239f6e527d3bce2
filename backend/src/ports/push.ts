import type { PushService } from '@hoopbell/domain';

/** The server's half of the push service. */
export type PushSender = Pick<PushService, 'notify'>;
