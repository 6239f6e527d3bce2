import { tidy } from '../core/text';

export const MESSAGE_MAX = 1000;
export const MAX_PINS = 3;
export const MAX_BLOCKS = 100;

interface Pinnable {
  pinnedAt: string | null;
  revision: number;
}

/** The pinned ones among `messages`, the latest pin first. */
export const pinsOf = <T extends Pinnable>(messages: T[]) =>
  messages
    .filter(message => message.pinnedAt)
    .sort(
      (a, b) =>
        Date.parse(b.pinnedAt ?? '') - Date.parse(a.pinnedAt ?? '') ||
        b.revision - a.revision,
    );

/** The pins that give way to one more. */
export const displacedPins = <T extends Pinnable>(messages: T[]) =>
  pinsOf(messages).slice(MAX_PINS - 1);

/** The start of a message, on one line. */
export function excerptOf(body: string, length = 100) {
  const characters = [...tidy(body)];
  return (
    characters.slice(0, length).join('') +
    (characters.length > length ? '…' : '')
  );
}
