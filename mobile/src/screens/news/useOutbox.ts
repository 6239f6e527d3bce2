import type { ProblemCode } from '@hoopbell/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import type { ApiError } from '../../api/ApiError';
import { useAppDispatch, useAppSelector } from '../../store';
import { discarded, submitted, type Unsent } from '../../store/outbox';
import { useAsk } from './useAsk';

export interface Outgoing extends Unsent {
  /** Unset for one left over from before a restart. */
  state: 'sending' | ProblemCode | undefined;
  retry(): void;
  discard(): void;
}

/** A room's messages on their way. Each leaves the outbox when the room is seen to have it. */
export function useOutbox(branchId: string) {
  const ask = useAsk();
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(state => state.outbox.unsent);
  const [states, setStates] = useState<Record<string, Outgoing['state']>>({});

  function deliver(message: Unsent) {
    const set = (state: Outgoing['state']) =>
      setStates(others => ({ ...others, [message.clientId]: state }));
    set('sending');
    ask({ type: 'message', ...message }).catch(({ code }: ApiError) =>
      set(code),
    );
  }

  return {
    outgoing: unsent
      .filter(message => message.branchId === branchId)
      .map((message): Outgoing => ({
        ...message,
        state: states[message.clientId],
        retry: () => deliver(message),
        discard: () => dispatch(discarded(message.clientId)),
      })),

    send(body: string) {
      const message = { clientId: nanoid(), branchId, body };
      dispatch(submitted(message));
      deliver(message);
    },
  };
}
