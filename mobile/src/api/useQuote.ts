import type { Endpoint, Input, Output } from '@hoopbell/domain';
import { useQuery } from '@tanstack/react-query';
import { useWhileInView } from './inView';
import { useRuntime } from './runtime';
import { type Read, readQuery } from './useRead';

/** Reads what an action would do. Nothing is kept once it is out of view, so a sheet never opens on an earlier answer. */
export function useQuote<E extends Endpoint>(
  endpoint: E,
  input: Input<E> | null,
): Read<Output<E>> {
  const { call } = useRuntime();
  return useQuery({
    ...useWhileInView(readQuery(call, endpoint, input)),
    gcTime: 0,
  });
}
