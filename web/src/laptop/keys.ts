import type { Key, LaptopPorts } from '../../../mobile/src/ports/laptop';

const PLAIN: Record<string, Key> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  Escape: 'escape',
};

/** By `code`, since a Korean keyboard's K is the key ㅏ. */
function keyOf({ code, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent) {
  if (shiftKey) return undefined;
  if (ctrlKey || metaKey)
    return code === 'KeyK' && !altKey ? 'search' : undefined;
  return altKey
    ? (/^Digit(\d)$/.exec(code)?.[1] as Key | undefined)
    : PLAIN[code];
}

export const keyNames = navigator.userAgent.includes('Mac')
  ? { search: '⌘ K', menu: '⌥ 1…9' }
  : { search: 'Ctrl K', menu: 'Alt 1…9' };

export const watchKeys: LaptopPorts['watchKeys'] = listener => {
  function hear(event: KeyboardEvent) {
    // A key that ends a Hangul syllable is sent twice.
    const key = !event.isComposing && keyOf(event);
    const inSheet = Boolean(key && document.querySelector('[aria-modal]'));
    if (key && listener(key, inSheet)) event.preventDefault();
  }
  // Captured, because a text field lets no key rise.
  window.addEventListener('keydown', hear, true);
  return () => window.removeEventListener('keydown', hear, true);
};
