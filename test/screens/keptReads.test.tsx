import { endpointName, newsApi } from '@hoopbell/domain';
import { QueryClient } from '@tanstack/react-query';
import { refreshKeptViews } from '../../mobile/src/api/keptReads';

test('a kept view is fetched again after an outage, but not once it has been refused', async () => {
  const queries = new QueryClient();
  const statuses = { closed: 403, gone: 404, busy: 503 };
  for (const id in statuses)
    queries.setQueryData([endpointName(newsApi.history), { id }], {});
  const asked = [];
  async function call(_endpoint, { id }) {
    asked.push(id);
    throw Object.assign(new Error(id), { status: statuses[id] });
  }

  await refreshKeptViews({ queries, call });
  expect(asked.splice(0).sort()).toEqual(['busy', 'closed', 'gone']);
  await refreshKeptViews({ queries, call });
  expect(asked).toEqual(['busy']);
});
