export class TooSlow extends Error {}

/** Stops waiting after `ms`. The work itself may go on, so its outcome is then unknown. */
export const within = <T>(ms: number, work: Promise<T>) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(new TooSlow('no answer')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** The same, for a caller who goes on without the outcome. */
export const waitAtMost = (ms: number, work: Promise<unknown>) =>
  within(ms, work).catch((error: unknown) => {
    if (!(error instanceof TooSlow)) throw error;
  });
