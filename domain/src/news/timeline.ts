import { PAGE_SIZE } from '../core/endpoint';
import { pinsOf } from './rules';
import type { ChatMessage, Room } from './schemas';

/**
 * Joins copies of messages that came by any route and in any order: each is kept
 * once, at its latest revision, and the newest message comes first.
 */
export function mergeMessages(known: ChatMessage[], incoming: ChatMessage[]) {
  const latest = new Map(known.map(message => [message.id, message]));
  for (const message of incoming) {
    if (message.revision > (latest.get(message.id)?.revision ?? 0))
      latest.set(message.id, message);
  }
  return [...latest.values()].sort((a, b) => b.seq - a.seq);
}

/** A room's newest page and its pins, once one more message or change has been heard. */
export function withHeard<
  P extends { items: ChatMessage[]; pins: ChatMessage[] },
>(page: P, message: ChatMessage): P {
  const onPage = message.seq >= (page.items.at(-1)?.seq ?? 0);
  return {
    ...page,
    items: mergeMessages(page.items, onPage ? [message] : [])
      .filter(each => !each.withheld)
      .slice(0, PAGE_SIZE),
    pins: pinsOf(mergeMessages(page.pins, [message])),
  };
}

/** The messages that can be unread. */
export const saidByOthers = (messages: ChatMessage[], readerId: string) =>
  messages.filter(
    message =>
      message.authorId !== readerId && !message.removedAt && !message.withheld,
  );

/** The server's count, brought up to date with what this phone has heard and read since. */
export const unreadIn = (
  { unread, lastSeq }: Room,
  { messages, readSeq }: { messages: ChatMessage[]; readSeq: number },
  readerId: string,
) =>
  (readSeq < lastSeq ? unread : 0) +
  saidByOthers(messages, readerId).filter(
    ({ seq }) => seq > lastSeq && seq > readSeq,
  ).length;
