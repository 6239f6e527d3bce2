import type { ChatMessage } from './schemas';

/** Someone in a room, with all that decides what they see there. */
export interface Reader {
  id: string;
  /** The authors whom they have blocked. */
  hidden: string[];
  /** For a visitor, the place of the last message before she came. Null for staff and enrolled families. */
  visitorAfter: number | null;
}

/** A long name's length would give it away. */
const MOST_STARS = 3;

/** 이서영 → 이*영, and 이솔 → 이*, as Korean services mask a name. */
export function maskName(name: string) {
  const [first, ...rest] = name;
  if (rest.length === 0) return first ? '*' : '';
  const last = rest.length > 1 ? rest.pop() : '';
  return `${first}${'*'.repeat(Math.min(rest.length, MOST_STARS))}${last}`;
}

/** A pin is the branch's word, so everyone sees it, whoever wrote it. */
export const maySee = (reader: Reader, message: ChatMessage) =>
  message.pinned ||
  message.staff ||
  message.authorId === reader.id ||
  (message.seq > (reader.visitorAfter ?? 0) &&
    !reader.hidden.includes(message.authorId));

/** A message as one reader gets it. Where nothing is kept from them, that is the very same object. */
export function asSeenBy<T extends ChatMessage>(reader: Reader, message: T): T {
  if (!maySee(reader, message))
    return { ...message, authorName: '', body: '', withheld: true };
  const named =
    reader.visitorAfter === null ||
    message.staff ||
    message.authorId === reader.id;
  return named
    ? message
    : { ...message, authorName: maskName(message.authorName) };
}
