import type { Endpoint, Page } from '@hoopbell/domain';
import type * as z from 'zod';
import { type Read, useRead } from './useRead';

export interface GivenRecord<T> {
  id: string;
  read: Read<Page<T>>;
}

/**
 * The one record that a list was opened at, for `PagedList` to show first. It is
 * asked for by the list's `only` filter, since it may lie on any page or tab.
 */
export function useGivenRecord<
  I extends z.ZodType<{ only?: string }, object>,
  T,
>(
  endpoint: Endpoint<I, z.ZodType<Page<T>>>,
  input: z.input<I>,
  id: string | undefined,
): GivenRecord<T> | undefined {
  const read = useRead(endpoint, id ? { ...input, only: id } : null);
  return id ? { id, read } : undefined;
}
