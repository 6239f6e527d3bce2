import type { Context } from '../context';
import { keyedHash } from '../hashes';
import {
  entriesOf,
  type Journal,
  type KeyedRequest,
  openJournal,
} from './journal';
import { seal, unseal } from './seal';

const WHOLE_ANSWER = 'answer';

/** `sent` gives the request's token and body, as they came. */
export type SentRequest = KeyedRequest & { sent(): string };

/** Lets any write be repeated: it is done once, and the repeat gets the same answer. */
export function repeatsOf<T>(context: Context, request: SentRequest) {
  const hash = (use: string) =>
    keyedHash(context, use, `${request.call}\n${request.key}`);
  const sender = () => hash(request.sent());
  // An answer may hold tokens, or a name that is later erased. The client's key
  // is not stored, so only the client can have its answer opened.
  const cipherKey = () => Buffer.from(hash('answer'), 'base64url');

  function answerIn(entries: Journal['earlier']) {
    const answer = entries.find(entry => entry.answer)?.answer;
    return answer && (JSON.parse(unseal(cipherKey(), answer)) as { result: T });
  }

  return {
    /** The answer to this very request, although its sign-in has ended since. */
    answerToSender: async () =>
      answerIn(
        (await entriesOf(context, request)).filter(
          entry => entry.sender === sender(),
        ),
      ),

    journalOf: (callerId: string | undefined, input: unknown) =>
      openJournal(context, request, callerId ?? sender(), input),

    async serve(journal: Journal, service: (journal: Journal) => Promise<T>) {
      journal.earlier = await journal.read();
      const earlier = answerIn(journal.earlier);
      if (earlier) return earlier.result;

      const result = await service(journal);
      if (!journal.inSteps)
        await journal.write(context.db, WHOLE_ANSWER, {
          sender: sender(),
          answer: seal(cipherKey(), JSON.stringify({ result })),
        });
      return result;
    },
  };
}
