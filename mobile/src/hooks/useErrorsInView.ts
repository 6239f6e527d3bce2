import { useEffect } from 'react';

const listeners = new Set<() => unknown>();

/** A form's hook runs above the Screen or Sheet that scrolls it, where no context could reach. */
export function onFormRefused(listener: () => unknown) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** Has an error scrolled into view after each submit, and after each `refusal` that arrives later. */
export function useErrorsInView(submitCount: number, refusal: unknown) {
  useEffect(() => {
    if (submitCount === 0) return undefined;
    // A frame later the errors are laid out, and focusing a field has done its own scrolling.
    const frame = requestAnimationFrame(() =>
      listeners.forEach(listener => listener()),
    );
    return () => cancelAnimationFrame(frame);
  }, [submitCount, refusal]);
}
