import { onlyAdditionsAround } from './additions';
import { nameKey } from './senders';

const LONGEST_CLUE = 3;

/** The clue of a name that is too unusual to be looked up. Every sender holds it. */
const ANYONE = '';

/**
 * The pieces of a sender by which people are looked up. Each family that `senderFinder` can find
 * for it has a name with one of these among its `sender_clues`, which the database indexes.
 */
export function cluesIn(sender: string) {
  const key = nameKey(sender);
  const clues = [ANYONE];
  for (let start = 0; start < key.length; start++) {
    const last = Math.min(key.length, start + LONGEST_CLUE);
    for (let end = start + 1; end <= last; end++) {
      const piece = key.slice(start, end);
      if (/\d/.test(piece)) break;
      clues.push(piece);
      // A given name counts only where it could stand alone, so 김민준 does not call up every 민준.
      if (
        piece.length === 2 &&
        onlyAdditionsAround(key, start, end, () => true)
      )
        clues.push(`~${piece}`);
    }
  }
  return clues;
}
