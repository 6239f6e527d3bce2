import type { Endpoint, Input, Output } from '@hoopbell/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { ApiError } from './ApiError';
import { useRuntime } from './runtime';

export interface Action<I, O> {
  /** Ignored while an earlier run is under way, so a double tap makes one request. */
  run(input: I): void;
  pending: boolean;
  succeeded: boolean;
  data: O | undefined;
  error: ApiError | null;
  reset(): void;
}

interface Reactions<I, O> {
  onSuccess?(output: O, input: I): unknown;
  onError?(error: ApiError): unknown;
}

/** One thing that a person sets off and waits for. */
export function useAction<I, O>(
  perform: (input: I) => Promise<O>,
  reactions: Reactions<I, O> = {},
): Action<I, O> {
  const running = useRef(false);
  const { mutate, isPending, isSuccess, data, error, reset } = useMutation({
    mutationFn: perform,
    ...reactions,
    onSettled: () => {
      running.current = false;
    },
  });
  return {
    run(input) {
      if (running.current) return;
      running.current = true;
      mutate(input);
    },
    pending: isPending,
    succeeded: isSuccess,
    data,
    error,
    reset,
  };
}

/** One write, under the key by which the server knows its repeats. */
interface Attempt<I, O> {
  input: I;
  key: string;
  /** Its answer, once that was lost and has been found. */
  found?: Promise<O>;
}

/**
 * Saves through an endpoint, and has every list show the change. When the answer is
 * lost, it asks the server for it, at once and on reconnecting, and goes on from there.
 */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  reactions?: Reactions<Input<E>, Output<E>>,
) {
  const { call, reread, lostAnswers, unlessSavedBefore } = useRuntime();
  const unanswered = useRef<Attempt<Input<E>, Output<E>>>(undefined);
  const giveUp = useCallback(() => {
    if (unanswered.current) lostAnswers.giveUp(unanswered.current.key);
    unanswered.current = undefined;
  }, [lostAnswers]);
  useEffect(() => giveUp, [giveUp]);

  const action = useAction(async (input: Input<E>) => {
    const last = unanswered.current;
    const attempt =
      last && JSON.stringify(last.input) === JSON.stringify(input)
        ? last
        : { input, key: nanoid() };
    // A retry may itself be stopped for being offline, so the doubt stays until it is answered.
    if (attempt !== last) giveUp();
    const send = () => call(endpoint, input, { idempotencyKey: attempt.key });
    try {
      // The answer was fetched with the first try's token, which may have expired since.
      const output = await unlessSavedBefore(
        endpoint,
        attempt,
        () => attempt.found?.catch(send) ?? send(),
      );
      giveUp();
      void reread();
      return output;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.inDoubt) {
        attempt.found = undefined;
        unanswered.current = attempt;
        lostAnswers.whenFound<Output<E>>(attempt.key, answer => {
          attempt.found = answer;
          action.run(input);
        });
      } else giveUp();
      // A conflict means that the screen is out of date.
      if (error.status === 409) void reread();
      throw error;
    }
  }, reactions);
  return action;
}
