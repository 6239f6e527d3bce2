import type { Ports } from '../../mobile/src/ports';

export const keepAwake: Ports['keepAwake'] = () => {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;

  function request() {
    if (document.hidden) return;
    // Plain HTTP has no wake lock, and a battery saver may refuse one.
    lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  }

  request();
  // The browser lets go of the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then(held => held?.release());
  };
};
