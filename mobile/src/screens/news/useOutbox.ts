import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { ApiError } from '../../api/ApiError';
import { useAppDispatch, useAppSelector } from '../../store';
import { discarded, submitted, type Unsent } from '../../store/outbox';
import { useAsk } from './useAsk';

export interface Outgoing extends Unsent {
  /** Unset for one left over from before a restart. */
  state: 'sending' | ApiError | undefined;
  /** On the newest of those that failed. It sends them all. */
  retry?: { count: number; run(): void };
  discard(): void;
}

/** A room's messages on their way. Each leaves the outbox when the room is seen to have it. */
export function useOutbox(branchId: string) {
  const ask = useAsk();
  const dispatch = useAppDispatch();
  const [states, setStates] = useState<Record<string, Outgoing['state']>>({});
  const unsent = useAppSelector(state => state.outbox.unsent).filter(
    message => message.branchId === branchId,
  );
  const failed = unsent.filter(each => states[each.clientId] !== 'sending');

  const mark = (messages: Unsent[], state: Outgoing['state']) =>
    setStates(others => ({
      ...others,
      ...Object.fromEntries(messages.map(each => [each.clientId, state])),
    }));

  /** One at a time and no further than the first failure, so that the room gets them in the order written. */
  async function deliver(oldestFirst: Unsent[]) {
    mark(oldestFirst, 'sending');
    for (const [index, message] of oldestFirst.entries()) {
      try {
        await ask({ type: 'message', ...message });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return mark(oldestFirst.slice(index), error);
      }
    }
  }

  const retry = {
    count: failed.length,
    run: () => deliver([...failed].reverse()),
  };

  return {
    outgoing: unsent.map((message): Outgoing => ({
      ...message,
      state: states[message.clientId],
      retry: message === failed[0] ? retry : undefined,
      discard: () => dispatch(discarded(message.clientId)),
    })),

    send(body: string) {
      const message = { clientId: nanoid(), branchId, body };
      dispatch(submitted(message));
      void deliver([message]);
    },
  };
}
