import { expect, test } from 'vitest';
import { clientFor } from '../support/http';
import { firstRelease } from '../support/release';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy({ release: firstRelease });
const { accounts, keyed } = firstRelease;
const as = account => clientFor(academy.url, account.accessToken);

/** Where a new answer differs from an old one, leaving aside the fields that it has gained. */
function differences(before, now, at) {
  if (typeof before !== 'object' || !before || !now)
    return before === now
      ? []
      : [`${at}: ${JSON.stringify(before)} → ${JSON.stringify(now)}`];
  if (before.length !== now.length)
    return [`${at}: ${before.length} → ${now.length} items`];
  // A list of ids has no order.
  if (at.endsWith('Ids')) [before, now].forEach(ids => ids.sort());
  return Object.keys(before).flatMap(key =>
    differences(before[key], now[key], `${at} ${key}`),
  );
}

/** Changed on purpose, and named in the changelog. */
const INTENDED = [
  // Notices are worded when they are read.
  /^\/notices items \d+ (title|body|link)/,
  // The desk no longer stops counting at twenty.
  /desk unmarked: 20 → 25 items$/,
  // A visitor to the room sees parents' names masked.
  /authorName: "이지영" → "이\*영"$/,
];

test.each(accounts)('$name gets the answers that 1.0.0 gave', async account => {
  const found = [];
  for (const [path, before] of Object.entries(account.answers)) {
    const { status, body } = await as(account).get(path);
    expect(status, path).toBe(200);
    found.push(...differences(before, body, path));
  }
  expect(
    found.filter(each => !INTENDED.some(change => change.test(each))),
  ).toEqual([]);
});

test('a write sent before the upgrade is not made again after it', async () => {
  const moved = () =>
    academy.sql`select (select count(*) from payments) as paid, (select count(*) from refunds) as refunded`;
  const before = await moved();
  for (const { path, body, key } of keyed)
    await as(accounts[0]).post(path, body, { 'idempotency-key': key });
  expect(await moved()).toEqual(before);
});

test('phones stay signed in, and the next month is billed and charged', async () => {
  await academy.setClock('2027-01-20T09:00:00+09:00');
  for (const { refreshToken } of accounts)
    expect(
      (await academy.anyone.post('/auth/refresh', { refreshToken })).status,
    ).toBe(200);
  await academy.setClock('2027-02-01T09:00:00+09:00');
  await academy.runJobs();
  expect(
    await academy.sql`select status, sum(amount) from invoices where month = '2027-02' group by 1 order by 1`,
  ).toEqual([
    { status: 'paid', sum: 160_000 },
    { status: 'unpaid', sum: 460_000 },
  ]);
});
