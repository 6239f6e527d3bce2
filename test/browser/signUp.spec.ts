import { expect, test } from '../support/browser';
import { fillChild, fillParent } from '../support/signUp';

test("sign-up keeps what is typed, returns to the server's field, and leads a known number to sign-in", async ({
  academy,
  open,
}) => {
  const known = await academy.addParent(await academy.addBranch());
  const phone = await open();
  await fillParent(phone, { phone: known.phone, password: 'password1' });
  await phone.tap('Privacy notice');
  await expect(phone.text('What we store')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Not now');
  await phone.tap('Next');
  await fillChild(phone);
  await phone.tap('Add another child');
  await phone.tap('Next');
  await expect(phone.role('group', 'Child 2').getByRole('alert')).toHaveCount(
    6,
  );
  await fillChild(phone, { name: 'Sua', gender: 'F', grade: 2 });
  await phone.tap('Back');
  await expect(phone.field('Your name')).toHaveValue('Kim Sora');
  await phone.tap('Next');
  await phone.tap('Remove child 1');
  await phone.tap('Remove');
  await expect(phone.field("Child's name")).toHaveValue('Sua');
  await expect(phone.role('radio', 'Girl')).toBeChecked();
  await phone.tap('Next');
  await phone.tap('Create account');
  await expect(phone.text('Choose a branch to finish.')).toBeVisible();
  await phone.choose(/^Gangnam/);
  await phone.tap('Create account');

  await expect(phone.text('That password is too common')).toBeVisible();
  await expect(phone.field('Password')).toBeFocused();
  await phone.fill('Password', 'a long enough phrase');
  await phone.tap('Next');
  await expect(phone.field("Child's name")).toHaveValue('Sua');
  await phone.tap('Next');
  await phone.tap('Create account');
  await expect(phone.text('This number already has an account.')).toBeVisible();
  await phone.tap('Sign in with this number');
  await expect(phone.field('Mobile number or e-mail')).toHaveValue(known.phone);
  expect(await academy.sql`select id from children`).toEqual([]);
});

test('Hangul being composed passes through every field untouched', async ({
  academy,
  open,
}) => {
  await academy.addBranch({ name: '한남', district: '용산구' });
  await academy.addBranch({ name: '분당', district: '분당구' });
  const phone = await open();
  const keyboard = await phone.context.newCDPSession(phone.page);

  // A field that rewrote its text would end the composition, and the stages would pile up.
  async function compose(...labels) {
    for (const label of labels) {
      await phone.fill(label, '');
      for (const text of ['ㅎ', 'ㅎㆍ', '하', '한']) {
        await keyboard.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
        await expect(phone.field(label)).toHaveValue(text);
      }
      await keyboard.send('Input.insertText', { text: '한' });
      await expect(phone.field(label)).toHaveValue('한');
    }
  }

  await fillParent(phone);
  for (const label of [
    'Mobile number',
    'Birth date',
    'E-mail (optional)',
    'Password',
  ]) {
    const proper = await phone.field(label).inputValue();
    await compose(label);
    await phone.fill(label, proper);
  }
  await compose('Your name');
  await phone.tap('Next');
  await expect(phone.field("Child's name")).toBeVisible();
  // After a refusal every keystroke is checked.
  await phone.tap('Next');
  await compose('Birth date');
  await fillChild(phone);
  await compose("Child's name", 'School', 'School district');
  await phone.tap('Next');
  await compose('Search by name or district');
  await expect(phone.page.getByRole('radio')).toHaveCount(1);
  await phone.choose(/^한남/);
  await phone.tap('Create account');

  await expect(phone.text('Hello, 한')).toBeVisible();
  expect(
    await academy.sql`select name, school, district from children`,
  ).toEqual([{ name: '한', school: '한', district: '한' }]);
});
