import { expect } from '@playwright/test';
import { isApi } from './phone';

/**
 * A connection that loses the first answer to every write that the server accepts.
 * Refusals get through, since a scene that meets one is there to show it.
 * Give `attach` the phone's browser context before the app loads.
 */
export function lossyLine(academy) {
  /** For each write, what the server answered to each copy of it and had done by then. */
  const writes = new Map();
  let down = false;
  let held;

  async function effects() {
    const [{ notices }] =
      await academy.sql`select count(*) as notices from notices`;
    return { notices, charges: (await academy.charges()).length };
  }

  async function carry(route) {
    await held;
    if (down) return route.abort();
    const request = route.request();
    // A test's browser starts with only its cookie, which it trades for an access token.
    if (request.method() === 'GET' || request.url().endsWith('/auth/refresh'))
      return route.continue();
    const response = await route.fetch();
    const write = `${request.method()} ${request.url()} ${request.postData()}`;
    const copy = {
      key: request.headers()['idempotency-key'],
      status: response.status(),
      answer: await response.text(),
      ...(await effects()),
    };
    writes.get(write)?.push(copy);
    if (writes.has(write) || !response.ok()) return route.fulfill({ response });
    writes.set(write, [copy]);
    down = line.staysDown;
    return route.abort();
  }

  const line = {
    /** Whether the next loss takes the whole connection with it. */
    staysDown: false,

    attach: context => context.route(isApi, carry),

    /** The app looks for the server by itself, so requests wait until `act` has been done. */
    async restore(act) {
      line.staysDown = down = false;
      await (held = act());
    },

    /** The app shows `success`, having fetched each lost answer with a repeat that did nothing more. */
    async expectSavedOnce(phone, success) {
      await expect(phone.text(success)).toBeVisible();
      await expect(phone.text(/try again|You were signed out/i)).toBeHidden();
      const keyed = [...writes].filter(([, [{ key }]]) => key);
      expect(keyed).not.toEqual([]);
      for (const [write, [lost, ...repeats]] of keyed)
        expect(repeats, write).toEqual([lost]);
    },
  };
  return line;
}
