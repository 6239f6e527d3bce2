import { BRIEF_SIGN_IN_MS, HOUR, STAY_HEADER } from '@hoopbell/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { isFromOtherSite } from '@hoopbell/backend/middleware/otherSites';
import { openAcademy } from '../support/academy';

const PUBLIC_URL = 'https://hoopbell.example';

let academy, parent;
beforeAll(async () => {
  academy = await openAcademy({ env: { PUBLIC_URL } });
  parent = await academy.addParent(await academy.addBranch());
});
afterAll(() => academy.close());

/** A page of ours, with its cookies. */
function browser(stay = 'lasting') {
  let cookie = '';
  async function post(path, body = {}, headers = {}) {
    const answer = await fetch(academy.url + path, {
      method: 'POST',
      body: JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        origin: PUBLIC_URL,
        [STAY_HEADER]: stay,
        cookie,
        ...headers,
      },
    });
    const set = answer.headers.getSetCookie();
    if (set.length) cookie = set.map(each => each.split(';')[0]).join('; ');
    return { status: answer.status, text: await answer.text(), set };
  }
  const { phone: identifier, password } = parent;
  return { post, signIn: () => post('/auth/login', { identifier, password }) };
}

test("a browser's refresh token is only ever in its cookie", async () => {
  const { post, signIn } = browser();
  for (const answer of [await signIn(), await post('/auth/refresh')]) {
    expect(JSON.parse(answer.text).refreshToken).toBe('');
    expect(answer.set[0]).toMatch(
      /^__Host-hoopbell=[\w-]{40,}; Max-Age=2592000; Path=\/; .*HttpOnly; Secure; SameSite=Strict$/,
    );
  }
  const devices = () => academy.sql`select from devices`;
  const before = await devices();
  expect((await post('/auth/logout')).set[0]).toMatch(/^__Host-hoopbell=;/);
  expect(await devices()).toHaveLength(before.length - 1);
  expect((await post('/auth/refresh')).status).toBe(401);
});

test('the cookie does nothing from another origin, or without the header', async () => {
  const { post, signIn } = browser();
  await signIn();
  for (const [headers, status] of [
    [{ origin: 'https://other.hoopbell.example' }, 403],
    [{ origin: 'null' }, 403],
    [{ 'sec-fetch-site': 'same-site' }, 403],
    [{ [STAY_HEADER]: '' }, 422],
  ]) {
    for (const path of ['/auth/refresh', '/auth/logout'])
      expect(await post(path, {}, headers)).toMatchObject({ status, set: [] });
  }
  expect((await post('/auth/refresh')).status).toBe(200);
});

test('the socket opens for our own pages and for phones only', async () => {
  const opens = origin =>
    new Promise(resolve => {
      const socket = new WebSocket(`${academy.url}/ws`, { origin });
      socket.on('error', () => resolve(false));
      socket.on('open', () => {
        socket.close();
        resolve(true);
      });
    });
  for (const origin of [undefined, PUBLIC_URL, academy.url])
    expect(await opens(origin), origin).toBe(true);
  expect(await opens('https://other.example')).toBe(false);
});

test("phones keep their socket behind 1.0.0's proxy, which hides the host", () => {
  const proxied = { origin: PUBLIC_URL, 'x-forwarded-for': '192.0.2.7' };
  const refused = (host, publicUrl?) =>
    isFromOtherSite({ ...proxied, host }, publicUrl);
  expect(refused('127.0.0.1:4000')).toBe(false);
  expect(refused('127.0.0.1:4000', 'https://ours.example')).toBe(true);
  expect(refused('ours.example')).toBe(true);
});

test('a link in a mail comes from the setting, whatever host the request names', async () => {
  const other = await academy.addParent(
    await academy.addBranch({ name: 'Mapo' }),
  );
  await fetch(`${academy.url}/me/password`, {
    method: 'PUT',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${other.accessToken}`,
      'x-forwarded-host': 'other.example',
    },
    body: JSON.stringify({
      currentPassword: other.password,
      password: 'three point line',
    }),
  });
  expect((await academy.sentTo(other.email))[0]).toContain(
    `\n${PUBLIC_URL}/app/security`,
  );
});

test('a brief sign-in has session cookies, and ends on time however it is renewed', async () => {
  const { post, signIn } = browser('brief');
  const renew = () => post('/auth/refresh', {}, { [STAY_HEADER]: 'lasting' });
  const first = await signIn();
  await academy.advance(BRIEF_SIGN_IN_MS - HOUR);
  const cookies = [...first.set, ...(await renew()).set];
  expect(cookies).toHaveLength(4);
  expect(cookies.join()).not.toMatch(/Max-Age|Expires/);
  await academy.advance(HOUR);
  expect((await renew()).status).toBe(401);
});
