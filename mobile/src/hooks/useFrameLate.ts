import { useCallback, useRef, useSyncExternalStore } from 'react';

/** Runs `work` once the next frame has been shown. Returns the way to call it off, as an effect does. */
export function afterNextFrame(work: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(work);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/**
 * `value`, a frame after it has changed. Unlike a deferred value or a state, it then
 * interrupts whatever is being drawn in the background, and nothing interrupts it.
 */
export function useFrameLate<T>(value: T, initial = value) {
  const late = useRef(initial);
  const catchUp = useCallback(
    (changed: () => void) =>
      afterNextFrame(() => {
        late.current = value;
        changed();
      }),
    [value],
  );
  return useSyncExternalStore(catchUp, () => late.current);
}
