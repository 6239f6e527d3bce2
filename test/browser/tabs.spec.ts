import { ACCESS_TOKEN_LIFE_MS, MINUTE } from '@hoopbell/domain';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '../support/browser';
import { onDisk, signIn } from '../support/phone';

/** Coming back to a tab reads nothing while its last read is still ending, so it is done until Home answers. */
const readHomeAgain = ({ page }) =>
  expect(() =>
    Promise.all([
      page.waitForResponse(
        answer => answer.url().endsWith('/home') && answer.ok(),
        { timeout: 5000 },
      ),
      page.evaluate(() =>
        document.dispatchEvent(new Event('visibilitychange')),
      ),
    ]),
  ).toPass({ timeout: 20_000 });

test('two tabs stay signed in through ten expiries, and sign in and out together', async ({
  academy,
  open,
}) => {
  const {
    children: [{ parent }],
  } = await academy.addRoster(['Aram']);
  const first = await open();
  const tabs = [first, await first.newTab()];
  await tabs[1].button('Sign in').waitFor();
  await signIn(first, parent);
  await expect(tabs[1].text('Hello')).toBeVisible();

  for (let expiry = 0; expiry < 10; expiry++) {
    await academy.advance(ACCESS_TOKEN_LIFE_MS + MINUTE);
    await Promise.all(tabs.map(readHomeAgain));
  }
  const [{ renewals }] =
    await academy.sql`select max(generation) as renewals from refresh_tokens`;
  expect(renewals).toBeGreaterThanOrEqual(10);

  const { cookies, origins } = JSON.parse(await onDisk(first));
  const token = cookies.find(cookie => cookie.httpOnly);
  expect(token.sameSite).toBe('Strict');
  expect(
    JSON.stringify([origins, await first.page.evaluate(() => document.cookie)]),
  ).not.toContain(token.value);

  await first.tab('My page');
  await first.tap('Sign out');
  await first.page.getByRole('dialog').getByText('Sign out').last().click();
  for (const tab of tabs) await expect(tab.button('Sign in')).toBeVisible();
  await expect.poll(() => first.context.cookies()).toEqual([]);
  await expect.poll(() => onDisk(first)).not.toMatch(/Aram|accessToken/);
});

test("one tab's writes keep another's draft", async ({ academy, open }) => {
  const { coach } = await academy.addRoster(['Aram']);
  const roster = await open(coach);
  await roster.tap('Take attendance');
  const news = await roster.newTab('/app/news');
  await news.field('Message').waitFor();
  await roster.choose('Aram: Absent');
  await news.fill('Message', 'Half a thought');
  await expect.poll(() => onDisk(roster)).toContain('Half a thought');

  await roster.page.reload();
  await expect(roster.role('radio', 'Aram: Absent')).toBeChecked();
});

test('on a shared computer, nothing of hers outlasts the browser', async ({
  academy,
  open,
}) => {
  const {
    children: [{ parent }],
  } = await academy.addRoster(['Aram']);
  const library = await open(undefined, { path: '/app/sign-in' });
  await library.fill('Mobile number or e-mail', parent.phone);
  await library.fill('Password', parent.password);
  await library.role('checkbox', 'Stay signed in').click();
  await library.tap('Sign in');
  await expect(library.text('Aram')).toBeVisible();
  const second = await library.newTab();
  await expect(second.text('Aram')).toBeVisible();
  await expect
    .poll(() => second.page.evaluate(() => sessionStorage.reads))
    .toContain('Aram');

  const { cookies, origins } = JSON.parse(await onDisk(library));
  expect(cookies.map(cookie => cookie.expires)).toEqual([-1, -1]);
  for (const trace of ['Aram', 'accessToken', parent.id, parent.phone])
    expect(JSON.stringify(origins)).not.toContain(trace);
});

test('a page on another origin can neither act, read, frame the app nor open the socket', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch());
  const phone = await open(parent);
  await expect(phone.text('Hello')).toBeVisible();
  const signIns = () =>
    academy.sql`select device_id, generation from refresh_tokens order by 1, 2`;
  const before = await signIns();

  // Another port is the same site, so even a SameSite cookie goes with its requests.
  const neighbour = createServer((_request, response) => response.end('Hi'));
  await once(neighbour.listen(0, '127.0.0.1'), 'listening');
  const page = await phone.context.newPage();
  await page.goto(`http://127.0.0.1:${neighbour.address().port}`);
  neighbour.close();

  const outcomes = await page.evaluate(async server => {
    const post = (path, options) =>
      fetch(server + path, {
        method: 'POST',
        credentials: 'include',
        ...options,
      })
        .then(answer => answer.text())
        .catch(() => '');
    const read = [];
    for (const path of ['/auth/refresh', '/auth/logout']) {
      read.push(await post(path, { mode: 'no-cors', body: '{}' }));
      read.push(
        await post(path, { headers: { 'x-sign-in-cookie': 'lasting' } }),
      );
    }
    const socket = new WebSocket(`${server.replace('http', 'ws')}/ws`);
    const frame = document.createElement('iframe');
    frame.src = `${server}/app/`;
    document.body.append(frame);
    const [{ type }] = await Promise.all([
      new Promise(done => {
        socket.onopen = socket.onerror = done;
      }),
      new Promise(done => (frame.onload = done)),
    ]);
    return { read: read.join(''), socket: type };
  }, academy.url);

  expect(outcomes).toEqual({ read: '', socket: 'error' });
  await expect(page.frameLocator('iframe').locator('#root')).toHaveCount(0);
  expect(await signIns()).toEqual(before);
  expect(await phone.context.cookies()).toHaveLength(2);
  // Chromium reports each refusal on that page's console.
  for (const fault of phone.faults.splice(0))
    expect(fault).toMatch(/CORS|frame-ancestors/);
});
