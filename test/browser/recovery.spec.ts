import { MINUTE } from '@hoopbell/domain';
import { expect, test } from '../support/browser';
import { onDisk, signIn } from '../support/phone';

async function signOut(phone) {
  await phone.tab('My page');
  await phone.tap('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

test("an unconfirmed e-mail signs in and resets, on a phone that strangers' guesses cannot lock out", async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(
    await academy.addBranch({ phone: '02-555-0100' }),
    { emailConfirmed: false },
  );
  const { email: identifier, password } = parent;
  const phone = await open(parent);
  await signOut(phone);
  await expect.poll(() => onDisk(phone)).not.toContain(identifier);
  await phone.page.reload();
  for (let tries = 0; tries < 10; tries++)
    await academy.anyone.post('/auth/login', { identifier, password: 'guess' });
  await signIn(phone, { phone: identifier, password });
  await signOut(phone);

  await phone.tap('Sign in');
  await phone.fill('Mobile number or e-mail', identifier);
  await phone.tap('Forgot password?');
  await phone.tap('Send code');
  await expect(phone.text('No code after a minute?')).toBeVisible();
  await phone.tap('Call your branch');
  await expect(phone.text('02-555-0100')).toBeVisible();
  await phone.page.keyboard.press('Escape');
  await phone.fill('Six-digit code', await academy.codeFor(parent.phone));
  await phone.fill('New password', '농구 좋아하는 가족');
  await phone.tap('Save and sign in');
  await expect(phone.text('Use English letters')).toBeVisible();
  await phone.fill('New password', 'three point line');
  await phone.tap('Save and sign in');
  await expect(phone.text('Hello')).toBeVisible();
});

test('asking twice, a spent code and a locked day each say what to do next', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch());
  const phone = await open();
  async function spendCode() {
    const code = await academy.codeFor(parent.phone);
    for (let tries = 0; tries < 5; tries++)
      await academy.anyone.post('/auth/code/verify', {
        identifier: parent.phone,
        code: code === '111111' ? '222222' : '111111',
      });
    return code;
  }
  await phone.tap('Sign in');
  await phone.tap('Get a sign-in code');
  await phone.fill('Mobile number or e-mail', parent.phone);
  await phone.tap('Send code');
  await phone.field('Six-digit code').waitFor();
  await phone.tap('Back');
  await phone.tap('Send code');
  await expect(phone.text('a moment ago. Enter that one.')).toBeVisible();

  await phone.fill('Six-digit code', await spendCode());
  await expect(phone.text(/code is spent.*password still works/)).toBeVisible();

  await academy.advance(MINUTE);
  await academy.anyone.post('/auth/code', { identifier: parent.phone });
  await spendCode();
  await phone.tap('Back');
  await phone.tap('Send code');
  await expect(phone.text(/none is sent[^]*new code in 23:5/)).toBeVisible();

  await phone.tap('I already have a code');
  await phone.tap('Use your password');
  await phone.fill('Password', parent.password);
  await phone.tap('Sign in');
  await expect(phone.text('Hello')).toBeVisible();
});

test('edits on two phones both hold, a corrected number gets its code, and a refusal is not called sent', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch(), {
    phoneConfirmed: false,
    emailConfirmed: false,
  });
  const phone = await open(parent);
  await phone.tap(/Confirm your number/);
  await phone.field('Six-digit code').waitFor();
  await phone.tap('Back');
  await phone.tab('My page');
  await phone.tap(/Lee Jiyoung/);
  await phone.fill('Mobile number', '01000050002');
  await parent.patch('/me', { name: 'Lee Sora' });
  await phone.fill('Current password', parent.password);
  await phone.tap('Save');
  await expect(phone.text('Lee Sora')).toBeVisible();

  await phone.tab('Home');
  await phone.tap(/Confirm your number/);
  await expect(phone.text('We sent a code to 010-0005-0002')).toBeVisible();
  await phone.fill('Six-digit code', await academy.codeFor('010-0005-0002'));
  await expect(phone.text('Codes can now reach you')).toBeVisible();

  for (let asked = 2; asked < 7; asked++) {
    await parent.post('/me/channels/email/code');
    await academy.advance(MINUTE);
  }
  await phone.tab('My page');
  await phone.tap(/^Security/);
  await phone.tap('Confirm your e-mail');
  await expect(phone.text('No code was sent')).toBeVisible();
});

test("an English phone leaves a Korean parent's texts alone until she asks, and leaves the device list after signing out offline", async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch(), {
    language: 'ko',
  });
  const language = async () => (await parent.get('/me')).body.language;
  const devices = async () => (await parent.get('/me/devices')).body.items;
  const phone = await open();
  const connected = phone.page
    .waitForEvent('websocket', socket => socket.url().endsWith('/ws'))
    .then(socket => socket.waitForEvent('framereceived'));
  await signIn(phone, parent);
  await connected;
  await phone.tab('My page');
  await expect(phone.text('come in Korean')).toBeVisible();
  expect(await language()).toBe('ko');
  await phone.tap('Get them in English');
  await expect.poll(language).toBe('en');

  await phone.context.setOffline(true);
  await signOut(phone);
  await phone.button('Sign in').waitFor();
  expect(await devices()).toHaveLength(2);
  await phone.context.setOffline(false);
  await expect.poll(devices).toHaveLength(1);
});
