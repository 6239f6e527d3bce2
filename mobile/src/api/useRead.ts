import {
  type Endpoint,
  endpointName,
  type Input,
  type Output,
  type Page,
} from '@hoopbell/domain';
import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type * as z from 'zod';
import type { ApiError } from './ApiError';
import { useWhileInView } from './inView';
import { type Runtime, useRuntime } from './runtime';

/** What the UI kit needs to know of a read. */
export interface Read<T = unknown> {
  data: T | undefined;
  error: ApiError | null;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

export interface PagedRead<T> extends Read<T[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

export const readKey = <E extends Endpoint>(
  endpoint: E,
  input: Input<E> | null,
) => [endpointName(endpoint), input];

export const readQuery = <E extends Endpoint>(
  call: Runtime['call'],
  endpoint: E,
  input: Input<E> | null,
) =>
  queryOptions<Output<E>>({
    queryKey: readKey(endpoint, input),
    queryFn: input === null ? skipToken : () => call(endpoint, input),
  });

/** Reads an endpoint while its screen is in view. A null input waits. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: Input<E> | null,
): Read<Output<E>> {
  const { call } = useRuntime();
  return useQuery(useWhileInView(readQuery(call, endpoint, input)));
}

const allItems = <T>({ pages }: { pages: Page<T>[] }) =>
  pages.flatMap(page => page.items);

export const pagedQuery = <
  I extends z.ZodType<object, object>,
  P extends Page<unknown>,
>(
  call: Runtime['call'],
  endpoint: Endpoint<I, z.ZodType<P>>,
  input: z.input<I> | null,
) =>
  infiniteQueryOptions({
    queryKey: [...readKey(endpoint, input), 'pages'],
    queryFn:
      input === null
        ? skipToken
        : ({ pageParam }) => call(endpoint, { ...input, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });

/** Reads a list that has a `cursor`, a page at a time. A null input waits. */
export function usePagedRead<I extends z.ZodType<object, object>, T>(
  endpoint: Endpoint<I, z.ZodType<Page<T>>>,
  input: z.input<I> | null,
): PagedRead<T> {
  const { call } = useRuntime();
  return useInfiniteQuery({
    ...useWhileInView(pagedQuery(call, endpoint, input)),
    select: allItems<T>,
  });
}

/** What a list's answer holds beside its items. It shares the request of `usePagedRead`. */
export function useFirstPage<
  I extends z.ZodType<object, object>,
  P extends Page<unknown>,
>(endpoint: Endpoint<I, z.ZodType<P>>, input: z.input<I>): P | undefined {
  const { call } = useRuntime();
  return useInfiniteQuery(useWhileInView(pagedQuery(call, endpoint, input)))
    .data?.pages[0];
}
