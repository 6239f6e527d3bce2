import { useEffect, useState } from 'react';
import { afterNextFrame } from '../../mobile/src/hooks/useFrameLate';

const focusIsLost = ({ activeElement, body }: Document) =>
  activeElement === body || activeElement?.closest('[data-covered=true]');

const raisesKeyboard = (control: HTMLElement) =>
  control.matches('input, textarea') && matchMedia('(pointer: coarse)').matches;

/**
 * When a screen comes to the front again, so does the control that last had the focus
 * in it. Gives the function to call with a screen's key when something in it takes the focus.
 */
export function useReturningFocus(front = '') {
  const [controls] = useState(() => new Map<string, HTMLElement>());
  useEffect(() => {
    for (const [screen, control] of controls)
      if (!control.isConnected) controls.delete(screen);
    const control = controls.get(front);
    if (!control || raisesKeyboard(control)) return;
    // Focusing lays the page out, which Back must not wait for.
    return afterNextFrame(() => {
      if (focusIsLost(document)) control.focus({ preventScroll: true });
    });
  }, [controls, front]);

  return (screen: string) => {
    const control = document.activeElement;
    // A sheet is gone by then, so the control that opened it counts.
    if (control instanceof HTMLElement && control.closest('#root'))
      controls.set(screen, control);
  };
}
