import { writerFor } from '@hoopbell/backend/routes/writer';
import { branchesApi, endpointName, endpoints, may } from '@hoopbell/domain';
import { expect, test } from 'vitest';

test("every action of a branch's staff is on a record, so that it is checked against that branch", () => {
  const unbound = endpoints.filter(
    ({ action, on }) => may('manager', action) && !on,
  );
  expect(unbound.map(endpointName)).toEqual([]);
});

test('an answer holds only what its schema declares', () => {
  const branch = {
    id: 'a',
    name: '강남',
    district: '강남구',
    phone: null,
    address: null,
  };
  const write = writerFor(branchesApi.branches.output);
  expect(
    JSON.parse(write({ items: [{ ...branch, bankAccount: '1' }], secret: 1 })),
  ).toEqual({ items: [branch] });
});
