import { HOUR, MINUTE } from '@hoopbell/domain';
import type { Limit } from '../../limits/throttle';

// Counted by account, so more sockets or more servers give no more.
export const MESSAGES_SENT: Limit = {
  name: 'chat',
  limit: 30,
  windowMs: MINUTE,
};
/** A pin alerts every family of the branch. */
export const PINS_CHANGED: Limit = { name: 'pin', limit: 20, windowMs: MINUTE };
/** A report alerts its administrators. */
export const REPORTS_MADE: Limit = {
  name: 'report',
  limit: 30,
  windowMs: HOUR,
};
