import type { Endpoint, Input, Output } from '@hoopbell/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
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

/** Saves through an endpoint, and has every list show the change. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  reactions?: Reactions<Input<E>, Output<E>>,
) {
  const { call, reread } = useRuntime();
  // A save whose outcome is unknown keeps its key, so that repeating it is safe.
  const unanswered = useRef<{ request: string; key: string } | null>(null);

  return useAction(async (input: Input<E>) => {
    const request = JSON.stringify(input);
    const key =
      unanswered.current?.request === request
        ? unanswered.current.key
        : nanoid();
    unanswered.current = null;
    try {
      const output = await call(
        endpoint,
        input,
        endpoint.idempotent ? { idempotencyKey: key } : {},
      );
      void reread();
      return output;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.inDoubt) unanswered.current = { request, key };
      // A conflict means that the screen is out of date.
      if (error.status === 409) void reread();
      throw error;
    }
  }, reactions);
}
