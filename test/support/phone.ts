import { admit } from '@hoopbell/backend/services/auth/tokens';

/** A page with helpers that look only at the screen in front; covered screens stay in the DOM. */
function handle(page) {
  const role = (kind, name) =>
    page.getByRole(kind, { name, exact: typeof name === 'string' });
  const inFront = page.locator(
    ':not([aria-hidden="true"] *, [aria-hidden="true"])',
  );
  return {
    page,
    role,
    button: name => role('button', name).last(),
    tap: name => role('button', name).last().click(),
    tab: name => page.getByRole('tab', { name }).click(),
    choose: name => role('radio', name).click(),
    field: name => role('textbox', name),
    fill: (name, text) => role('textbox', name).fill(text),
    text: text =>
      page.getByText(text).and(inFront).filter({ visible: true }).first(),
  };
}

/** Opens the app in a browser profile of its own, signed in if an account is given. */
export async function openPhone(
  browser,
  webUrl,
  academy,
  account?,
  {
    width = 390,
    height = 844,
    language = 'en',
    beforeLoad = undefined,
    ...options
  } = {},
) {
  const tokens =
    account &&
    (await admit(academy.context, academy.db, account.id, 'Web browser'));
  const context = await browser.newContext({
    viewport: { width, height },
    locale: language === 'ko' ? 'ko-KR' : 'en-GB',
    // Far from Seoul, so that any use of the phone's zone shows.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    storageState: tokens && {
      cookies: [],
      origins: [
        {
          origin: new URL(webUrl).origin,
          localStorage: [
            { name: 'hoopbell.tokens', value: JSON.stringify(tokens) },
          ],
        },
      ],
    },
    ...options,
  });
  context.setDefaultTimeout(15_000);
  const page = await context.newPage();
  const faults = [];
  page.on('pageerror', error => faults.push(error.stack));
  // Chromium itself logs every 4xx answer and every connection that a test has cut.
  page.on(
    'console',
    message =>
      message.type() === 'error' &&
      !/^(Failed to load resource|WebSocket connection)/.test(message.text()) &&
      faults.push(message.text()),
  );
  page.on(
    'request',
    request =>
      !/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url()) &&
      faults.push(`Outside request: ${request.url()}`),
  );
  await beforeLoad?.(context);
  await page.goto(webUrl);
  return { ...handle(page), context, faults };
}

export async function signIn(phone, { phone: identifier, password }) {
  await phone.tap('Sign in');
  await phone.fill('Mobile number or e-mail', identifier);
  await phone.fill('Password', password);
  await phone.tap('Sign in');
}

/** Everything that the app has stored on the device, as text. */
export async function onDisk(phone) {
  return JSON.stringify(await phone.context.storageState({ indexedDB: true }));
}
