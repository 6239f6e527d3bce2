/** The source of all business time. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
