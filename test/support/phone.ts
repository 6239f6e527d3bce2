import { signInCookies } from '@hoopbell/backend/routes/signInCookie';
import { admit } from '@hoopbell/backend/services/auth/tokens';
import { newProfile } from './profiles';

/** Matches every call to the API, and none of the app's own files. */
export const isApi = url => !url.pathname.startsWith('/app/');

/** As CSS, this would be tried on every element of the page, and not only on those found. */
const IN_FRONT = 'xpath=self::*[not(ancestor-or-self::*[@aria-hidden="true"])]';

/** In its first frame a sheet has no buttons yet, and one of the same name may lie under it. */
export const EMPTY_SHEET = '//*[@role="dialog"]//*[@aria-busy="true"]//h1';

/** A page with helpers that look only at the screen in front; covered screens stay in the DOM. */
function handle(page) {
  const role = (kind, name) =>
    page.getByRole(kind, { name, exact: typeof name === 'string' });
  const button = name =>
    role('button', name).last().locator(`xpath=self::*[not(${EMPTY_SHEET})]`);
  return {
    page,
    role,
    button,
    tap: name => button(name).click(),
    tab: name => page.getByRole('tab', { name }).click(),
    choose: name => role('radio', name).click(),
    field: name => role('textbox', name),
    fill: (name, text) => role('textbox', name).fill(text),
    text: text =>
      page.getByText(text).locator(IN_FRONT).filter({ visible: true }).first(),
  };
}

/** Gives a browser the cookies that signing in would. */
export async function signInByCookie(context, serverUrl, academy, { id }) {
  const tokens = await admit(academy.context, academy.db, id, 'Web browser');
  await context.addCookies(
    signInCookies(tokens, serverUrl).map(({ name, value, httpOnly }) => ({
      name,
      value,
      httpOnly,
      url: serverUrl,
    })),
  );
}

/** Opens the app in a browser profile of its own, signed in if an account is given. */
export const openPhone = (browser, serverUrl, academy, account?, options?) =>
  openInProfile(
    wanted => newProfile(browser, wanted),
    serverUrl,
    academy,
    account,
    options,
  );

/** The same, in the profile that `profileFor` gives. */
export async function openInProfile(
  profileFor,
  serverUrl,
  academy,
  account?,
  { path = '/app/', beforeLoad = undefined, ...wanted } = {},
) {
  const { context, page, close } = await profileFor(wanted);
  if (account) await signInByCookie(context, serverUrl, academy, account);
  let closed;
  const faults = [];
  context.on('weberror', fault => faults.push(fault.error().stack));
  // Chromium itself logs every 4xx answer and every connection that a test has cut.
  context.on(
    'console',
    message =>
      message.type() === 'error' &&
      !/^(Failed to load resource|WebSocket connection)/.test(message.text()) &&
      faults.push(message.text()),
  );
  context.on(
    'request',
    request =>
      !/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url()) &&
      faults.push(`Outside request: ${request.url()}`),
  );
  await beforeLoad?.(context);
  const go = (tab, address = '/app/') =>
    tab.goto(new URL(address, serverUrl).href);
  await go(page, path);
  return {
    ...handle(page),
    context,
    faults,
    /** Starts the app afresh at its first screen, where a reload would keep its place. */
    relaunch: () => go(page),
    async newTab(address?) {
      const tab = await context.newPage();
      await go(tab, address);
      return handle(tab);
    },
    close: () => (closed ??= close()),
  };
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
