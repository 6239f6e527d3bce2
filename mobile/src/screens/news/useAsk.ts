import {
  type ClientEvent,
  Problem,
  referenceOf,
  type ServerEvent,
} from '@hoopbell/domain';
import { ApiError } from '../../api/ApiError';
import { useRuntime } from '../../api/runtime';
import { useAccount } from '../../hooks/useAccount';
import { useLanguage } from '../../i18n';

const ANSWER_WITHIN_MS = 15_000;
const ANSWERS = {
  message: 'message',
  pin: 'pinned',
  unpin: 'unpinned',
} as const;

type Request = Exclude<ClientEvent, { type: 'auth' | 'ping' | 'join' }>;

/**
 * Sends a frame and waits for its answer. If the socket drops meanwhile, the frame
 * goes again on reconnecting; the server acts on it once.
 */
export function useAsk() {
  const { live, store, assertOnline } = useRuntime();
  const { id: senderId } = useAccount();
  const language = useLanguage();

  return async (request: Request) => {
    await assertOnline();
    const ref = referenceOf(request);
    const problem = await new Promise<Problem | undefined>(resolve => {
      const timer = setTimeout(
        () => end(new Problem('timeout')),
        ANSWER_WITHIN_MS,
      );
      const stopListening = live.subscribe(hear);
      live.send(request);

      function end(refusal?: Problem) {
        clearTimeout(timer);
        stopListening();
        resolve(refusal);
      }

      function hear(event: ServerEvent) {
        if (store.getState().session.parent?.id !== senderId)
          end(new Problem('signed_out'));
        else if (event.type === 'ready') live.send(request);
        else if (event.type === 'error' && event.ref === ref)
          end(new Problem(event.code, { retryAfter: event.retryAfter }));
        else if (
          event.type === ANSWERS[request.type] &&
          (event.id === ref || event.clientId === ref)
        )
          end();
      }
    });
    // Silence means a dead socket, and Retry should not have to wait for the heartbeat to find out.
    if (problem?.code === 'timeout' && store.getState().connection.live)
      live.connect();
    if (problem) throw new ApiError(problem.status, problem.body(language));
  };
}
