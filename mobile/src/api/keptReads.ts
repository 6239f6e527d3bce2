import {
  attendanceApi,
  branchesApi,
  endpointName,
  endpoints,
  enrollmentApi,
  familiesApi,
  guardiansApi,
  makeupsApi,
  may,
  newsApi,
  type Parent,
  serverApi,
  tuitionApi,
} from '@hoopbell/domain';
import type { QueryKey } from '@tanstack/react-query';
import { newestKept } from './diskCache';
import type { Runtime } from './runtime';
import { pagedQuery, readQuery } from './useRead';

/** Besides the family's records, this many of the views last opened are kept fresh. */
const RECENT_VIEWS = 30;

/** Fetches a family's records ahead, so that they open offline without an earlier visit. */
export async function keepFamilyRecords(
  { queries, call, store }: Runtime,
  month: string,
) {
  const families: Parent['families'] =
    store.getState().session.parent?.families ?? [];
  const paying = families
    .filter(({ access }) => may(access, 'tuition.pay'))
    .map(({ id }) => id);
  const [children, rooms] = await Promise.all([
    queries.fetchQuery(readQuery(call, familiesApi.children, {})),
    queries.fetchQuery(readQuery(call, newsApi.rooms, {})),
  ]);
  const read = queries.prefetchQuery.bind(queries);
  const list = queries.prefetchInfiniteQuery.bind(queries);
  await Promise.all([
    read(readQuery(call, familiesApi.home, {})),
    read(readQuery(call, serverApi.capabilities, {})),
    read(readQuery(call, branchesApi.branches, {})),
    list(pagedQuery(call, makeupsApi.list, {})),
    paying.length < families.length &&
      read(readQuery(call, guardiansApi.schedule, {})),
    ...(paying.length > 0
      ? [
          read(readQuery(call, tuitionApi.autopayOffers, {})),
          list(pagedQuery(call, enrollmentApi.enrollments, {})),
          list(pagedQuery(call, tuitionApi.invoices, { status: 'owed' })),
          list(pagedQuery(call, tuitionApi.payments, { status: 'receipted' })),
          list(
            pagedQuery(call, tuitionApi.subscriptions, { status: 'running' }),
          ),
        ]
      : []),
    ...rooms.items.map(({ branchId: id }) =>
      read(readQuery(call, newsApi.history, { id })),
    ),
    ...children.items.flatMap(({ id, familyId }) => [
      read(readQuery(call, attendanceApi.calendar, { id, month })),
      paying.includes(familyId) &&
        list(pagedQuery(call, enrollmentApi.enrollments, { childId: id })),
    ]),
  ]);
}

/** A read restored from disk has only its key, which names its endpoint and input. */
function readAgain({ queries, call }: Runtime, queryKey: QueryKey) {
  const [name, input, paged] = queryKey;
  const endpoint = endpoints.find(each => endpointName(each) === name) as
    Parameters<typeof pagedQuery>[1] | undefined;
  if (!endpoint) return queries.removeQueries({ queryKey });
  return paged
    ? queries.prefetchInfiniteQuery(pagedQuery(call, endpoint, input as object))
    : queries.prefetchQuery(readQuery(call, endpoint, input as object));
}

const CLOSED_TO_HER = [403, 404];

/** Fetches the kept views that are out of date, and that the server has not refused. */
export const refreshKeptViews = (runtime: Runtime) =>
  Promise.all(
    newestKept(runtime.queries, RECENT_VIEWS)
      .filter(({ state }) => !CLOSED_TO_HER.includes(state.error?.status ?? 0))
      .map(({ queryKey }) => readAgain(runtime, queryKey)),
  );
