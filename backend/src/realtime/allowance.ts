import { Problem } from '@hoopbell/domain';

/** Far more than a person causes; a reconnection sends a handful. */
const FRAMES_PER_WINDOW = 60;
const WINDOW_MS = 10_000;
/** A client that sends this many in one window is not listening to refusals. */
const FLOOD = 5 * FRAMES_PER_WINDOW;

/** Counts one socket's frames in memory, so that refusing them costs the database nothing. */
export function createAllowance(onFlood: () => void) {
  let windowEnd = 0;
  let frames = 0;

  /** Counts a frame, and gives the refusal if it is one too many. */
  return (stillWaiting: number) => {
    const now = performance.now();
    if (now >= windowEnd) {
      windowEnd = now + WINDOW_MS;
      // Frames not yet handled count again, so a slow database cannot grow the queue.
      frames = stillWaiting;
    }
    if (++frames <= FRAMES_PER_WINDOW) return undefined;
    if (frames === FLOOD) onFlood();
    return new Problem('throttled', {
      retryAfter: Math.ceil((windowEnd - now) / 1000),
    });
  };
}
