const PHONE = { width: 390, height: 844, language: 'en' };

/** A browser profile of its own, with one tab. */
export async function newProfile(browser, wanted) {
  const { width, height, language, ...options } = { ...PHONE, ...wanted };
  const context = await browser.newContext({
    viewport: { width, height },
    locale: language === 'ko' ? 'ko-KR' : 'en-GB',
    // Far from Seoul, so that any use of the phone's zone shows.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(15_000);
  return {
    context,
    page: await context.newPage(),
    async close() {
      // A request that a test is relaying would otherwise fail it.
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },
  };
}

/** Calls that change a profile or its tab in a way that `wipe` does not undo. */
const LASTING = [
  'addInitScript',
  'exposeBinding',
  'exposeFunction',
  'newCDPSession',
  'routeWebSocket',
  'setExtraHTTPHeaders',
  // The clock's.
  'install',
  'setFixedTime',
  'setSystemTime',
];

function onLastingChange({ context, page }, listener) {
  for (const owner of [context, context.clock, page])
    for (const name of LASTING.filter(each => each in owner)) {
      const call = owner[name].bind(owner);
      owner[name] = (...args) => {
        listener();
        return call(...args);
      };
    }
}

const EVENTS = ['console', 'request', 'response', 'weberror', 'websocket'];

/** Leaves a profile as new, but for the app's files in its caches. */
async function wipe({ context, page, devTools }, origin) {
  for (const owner of [context, page])
    for (const event of EVENTS) owner.removeAllListeners(event);
  for (const tab of context.pages()) if (tab !== page) await tab.close();
  // What waits to be sent must not go out when the network returns.
  if (!(await page.evaluate(() => navigator.onLine))) {
    await page.goto('about:blank');
    await context.setOffline(false);
  }
  // On the app's origin the tab keeps its process, and with it the compiled scripts.
  await page.goto(`${origin}/app/ball.svg`);
  await Promise.all([
    page.unrouteAll({ behavior: 'ignoreErrors' }),
    context.unrouteAll({ behavior: 'ignoreErrors' }),
    context.clearPermissions(),
    page.evaluate(() => sessionStorage.clear()),
    page.emulateMedia({ media: null }),
    page.mouse.move(-1, -1),
    devTools.send('Page.resetNavigationHistory'),
    devTools.send('Storage.clearDataForOrigin', {
      origin,
      storageTypes: 'cookies,local_storage,indexeddb',
    }),
  ]);
}

/**
 * Lends profiles for the app at `origin`, and wipes each that is closed for the next
 * borrower: in a tab that has run it before, the app costs half as much.
 */
export function profileLender(browser, origin) {
  const spares = new Map();

  async function make(wanted) {
    const profile = await newProfile(browser, wanted);
    const devTools = await profile.context.newCDPSession(profile.page);
    const made = { ...profile, devTools, reusable: true };
    onLastingChange(made, () => (made.reusable = false));
    return made;
  }

  return async wanted => {
    const { width, height, language, permissions, ...fixed } = {
      ...PHONE,
      ...wanted,
    };
    if (Object.keys(fixed).length > 0) return newProfile(browser, wanted);
    if (!spares.has(language)) spares.set(language, []);
    const profile = spares.get(language).pop() ?? (await make({ language }));
    await profile.page.setViewportSize({ width, height });
    if (permissions) await profile.context.grantPermissions(permissions);
    return {
      context: profile.context,
      page: profile.page,
      async close() {
        if (!profile.reusable || profile.page.isClosed())
          return profile.close();
        await wipe(profile, origin);
        spares.get(language).push(profile);
      },
    };
  };
}
