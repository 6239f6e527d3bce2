import { DAY } from '@hoopbell/domain';
import type { Limit } from '../limits/throttle';

export const daily = (name: string, limit: number): Limit => ({
  name,
  limit,
  windowMs: DAY,
  refusal: 'too_many_codes',
});

/**
 * A number or mailbox gets ten messages a day, over all accounts. They share one
 * count, and the less a sender has proved the sooner it is stopped, so strangers
 * always leave some for the owner.
 */
export const MESSAGES = {
  /** Wants to confirm an e-mail that another account has confirmed. */
  rival: daily('message', 2),
  anyone: daily('message', 7),
  knownPhone: daily('message', 9),
  alert: daily('message', 10),
};

/** News has a count of its own, so that a busy day never costs anyone a sign-in code. */
export const NOTICES_A_DAY = daily('notice', 30);
