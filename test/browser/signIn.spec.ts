import { DAY, MINUTE } from '@hoopbell/domain';
import { expect, test } from '../support/browser';
import { isApi, onDisk, signIn } from '../support/phone';
import { mark, save } from '../support/roster';

test('a whole password reset, through the SMTP inbox', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch());
  const tablet = await open(parent);
  await expect(tablet.text('Hello')).toBeVisible();

  const phone = await open();
  await phone.tap('Sign in');
  await phone.fill('Mobile number or e-mail', parent.email.toUpperCase());
  await phone.tap('Forgot password?');
  await phone.tap('Send code');
  await expect(phone.text('You can ask for a new code in')).toBeVisible();
  await phone.fill('Six-digit code', (await academy.sentTo(parent.email))[0]);
  await phone.fill('New password', 'password123');
  await phone.tap('Save and sign in');
  await expect(phone.text('too common')).toBeVisible();
  await phone.fill('New password', 'three point line');
  await phone.tap('Save and sign in');

  await expect(phone.text('Hello')).toBeVisible();
  await expect(tablet.text('You were signed out')).toBeVisible();
});

test('an administrator signs in with a code and lands on Admin', async ({
  academy,
  open,
}) => {
  const { coach } = await academy.addRoster(['A']);
  const phone = await open();
  await phone.tap('Sign in');
  await phone.tap('Get a sign-in code');
  await phone.fill('Mobile number or e-mail', coach.phone.replaceAll('-', ''));
  await phone.tap('Send code');
  await phone.field('Six-digit code').waitFor();
  const code = await academy.codeFor(coach.phone);
  await phone.page.keyboard.type(code === '111111' ? '222222' : '111111');
  await expect(phone.text('That code is wrong')).toBeVisible();
  await phone.page.keyboard.type(code);
  await expect(phone.button('Take attendance')).toBeVisible();
});

test('each way that signing in fails has its own message, and keeps the input', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch());
  const phone = await open();
  const alert = phone.page.getByRole('alert');
  await signIn(phone, { ...parent, password: 'not the one' });
  await expect(alert).toContainText('do not match');

  await phone.page.route(
    '**/auth/login',
    route => route.fulfill({ status: 500 }),
    { times: 1 },
  );
  await phone.tap('Sign in');
  await expect(alert).toContainText('on our side');

  await phone.context.setOffline(true);
  await phone.tap('Sign in');
  await expect(alert).toContainText('offline');
  await phone.context.setOffline(false);

  let unanswered = 0;
  await phone.page.route('**/auth/login', () => unanswered++);
  await phone.button('Sign in').dblclick();
  await expect(alert).toContainText('taking too long', { timeout: 25_000 });
  expect(unanswered).toBe(1);
  await phone.page.unrouteAll();

  for (let tries = 0; tries < 9; tries++)
    await academy.anyone.post('/auth/login', {
      identifier: parent.phone,
      password: 'guess',
    });
  await phone.tap('Sign in');
  await expect(phone.text(/Try again in 1[34]:\d\d/)).toBeVisible();
  await expect(phone.field('Password')).toHaveValue('not the one');
});

test('an offline start with an expired token shows cached data; a refused refresh says why', async ({
  academy,
  open,
}) => {
  const {
    coach,
    session,
    children: [child],
  } = await academy.addRoster(['Minjun']);
  await save(coach, session, [mark(child, 'present')]);
  const phone = await open();
  await signIn(phone, child.parent);
  await phone.tab('Attendance');
  await expect.poll(() => onDisk(phone)).toContain('not_recorded');

  await academy.advance(20 * MINUTE);
  await phone.page.route(isApi, route => route.abort());
  await phone.page.reload();
  await phone.tab('Attendance');
  await expect(phone.button('Thu 21 Jan: Present')).toBeVisible();
  await expect(phone.text(/offline · as of 21 Jan, 15:4\d/)).toBeVisible();

  await academy.advance(31 * DAY);
  await phone.page.unrouteAll();
  await expect(phone.text('You were signed out')).toBeVisible();
  await phone.tap('Sign in');
  await expect(phone.field('Mobile number or e-mail')).toHaveValue(
    child.parent.phone,
  );
});

test('when A signs out with a request in flight and B signs in, nothing of A remains', async ({
  academy,
  open,
}) => {
  const {
    children: [a, b],
  } = await academy.addRoster(['Aram', 'Bora']);
  const phone = await open(a.parent);
  let release;
  const released = new Promise(resolve => (release = resolve));
  const asked = phone.page.waitForRequest(`**/children/${a.id}/attendance*`);
  await phone.page.route(`**/children/${a.id}/attendance*`, async route => {
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  await phone.tab('Attendance');
  await expect.poll(() => onDisk(phone)).toContain(a.id);
  await phone.tab('My page');
  await phone.tap('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await signIn(phone, b.parent);
  await expect(phone.text('Hello')).toBeVisible();
  release();
  await (await asked).response();
  await phone.tab('Attendance');
  await expect.poll(() => onDisk(phone)).toContain('not_recorded');
  const everything = (await onDisk(phone)) + (await phone.page.content());
  for (const trace of ['Aram', a.id, a.parent.id, a.parent.phone])
    expect(everything).not.toContain(trace);
});

test('signing out others names them, and one that has already left is no error', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch());
  const phone = await open(parent);
  await phone.tab('My page');
  await phone.tap(/^Security/);
  await phone.tap('Sign out all other devices');
  await expect(phone.text('Signing out: Another device.')).toBeVisible();
  await phone.tap('Not now');

  await phone.tap('Sign out Another device');
  await academy.anyone.post('/auth/logout', {
    refreshToken: parent.refreshToken,
  });
  await phone.tap('Sign out');
  await expect(phone.text('Signed out there.')).toBeVisible();
  await expect(phone.text('Another device')).toBeHidden();
});
