import type { codeSentSchema, Endpoint } from '@hoopbell/domain';
import { nanoid } from '@reduxjs/toolkit';
import type * as z from 'zod';
import { ApiError } from '../../api/ApiError';
import { useRuntime } from '../../api/runtime';

export interface CodeRequest {
  resendAt: number;
  /** Nothing new was sent, because one asked for a moment ago still stands. */
  earlier: boolean;
}

/** Asks for a code. Every refusal but "just sent" means that none is coming. */
export function useCodeRequest() {
  const { call } = useRuntime();
  return async <I extends z.ZodType>(
    endpoint: Endpoint<I, typeof codeSentSchema>,
    input: z.input<I>,
  ): Promise<CodeRequest> => {
    try {
      const { resendAfter } = await call(endpoint, input, {
        idempotencyKey: nanoid(),
      });
      return { resendAt: Date.now() + resendAfter * 1000, earlier: false };
    } catch (error) {
      if (error instanceof ApiError && error.code === 'code_just_sent')
        return { resendAt: error.retryAt ?? 0, earlier: true };
      throw error;
    }
  };
}
