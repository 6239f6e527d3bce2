import { balanceOf } from '@hoopbell/domain';
import { familyWithBooks } from '../support/books';
import { expect, test } from '../support/browser';
import { payByCard } from '../support/card';

test('a parent pays two children by one transfer with nothing typed, and the desk books what really came', async ({
  academy,
  open,
}) => {
  const family = await familyWithBooks(academy);
  await family.setPrices({ siblingPercent: 10 });
  await family.addSibling();

  const parent = await open(family.parent, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await parent.tap('Pay all');
  await expect(parent.text('Sibling discount, 10%')).toBeVisible();
  for (const [what, text] of [
    ['Account number', '110123456789'],
    ['Amount', '286000'],
    ['Sender name', `Minjun${family.parent.phone.slice(-4)}`],
  ]) {
    await parent.tap(`Copy: ${what}`);
    await expect(parent.text(`${what} copied`)).toBeVisible();
    expect(
      await parent.page.evaluate(() => navigator.clipboard.readText()),
    ).toBe(text);
  }
  await expect(parent.text('Use it as it is for Seoyeon.')).toBeVisible();
  await parent.tap("I've sent it");
  await parent.button("I haven't sent it").waitFor();

  const admin = await open(family.coach);
  const sheet = admin.page.getByRole('dialog');
  await admin.tap(/Unpaid/);
  await admin.tap('Confirm: Minjun');
  await expect(admin.field('Amount received')).toHaveValue('₩286,000');
  await admin.fill('Amount received', 'lots');
  await admin.tap('Record payment');
  await expect(sheet).toContainText('Enter an amount in won');
  await admin.fill('Amount received', '30만');
  await admin.tap('Paid on: Today');
  await expect(sheet).toHaveAccessibleName('Choose a day');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await admin.page.keyboard.press('Escape');
  await expect(sheet).toHaveAccessibleName('Record payment');
  await admin.tap('Paid on: Today');
  await admin.choose('Tue 19 Jan');
  await expect(sheet).toContainText("₩14,000 becomes the family's credit");
  await admin.tap('Record payment');
  await expect(parent.text('Nothing to pay')).toBeVisible();

  await family.liveTo('2027-02-01');
  await admin.fill('Find a child, parent or number', 'seoyeon');
  await expect(admin.button('Next month')).toHaveCount(0);
  for (const next of [
    /^Seoyeon/,
    'Payments and credit',
    /19 January 2027.*Receipt/,
    'Undo payment',
  ])
    await admin.tap(next);
  await expect(sheet).toContainText('₩300,000 for Minjun, Seoyeon · January');
  await expect(sheet).toContainText(' · February₩14,000');
  await admin.fill('Reason', 'Another family');
  await sheet.getByRole('button', { name: 'Undo payment' }).click();
  await expect(admin.text('Recorded by mistake, and undone')).toBeVisible();
  expect(balanceOf((await family.books()).open)).toBe(572_000);
});

test("Payments shows a family's credit until it is spent", async ({
  academy,
  open,
}) => {
  const family = await familyWithBooks(academy);
  await family.send(170_000);
  const parent = await open(family.parent);
  await parent.tab('My page');
  await parent.tap(/^Payments/);
  const credit = parent.text('You have ₩10,000 of credit');
  await expect(credit).toBeVisible();

  await family.liveTo('2027-02-01');
  await parent.page.reload();
  await expect(parent.text('₩150,000')).toBeVisible();
  await expect(credit).toHaveCount(0);
});

test('a manager sets prices by their preview, and Enroll shows what is then billed', async ({
  academy,
  open,
}) => {
  const family = await familyWithBooks(academy);
  await family.send(170_000);
  await academy.addChild(family.parent, {
    name: 'Seoyeon',
    birthDate: '2018-04-02',
  });
  await academy.addClass(family.branch, {
    title: 'First Bounce',
    weekday: 6,
    monthlyFee: 140_000,
  });

  const admin = await open(family.coach);
  await admin.tap('Manage branch');
  await admin.tap(/^More/);
  await admin.tap(/^Prices and due day/);
  await admin.role('checkbox', 'Sibling discount').check();
  await admin.role('checkbox', 'Prorate the first month').check();
  await expect(admin.text('₩56,000')).toBeVisible();
  await admin.fill('Percent off', '150');
  await admin.tap('Save');
  await expect(admin.text('Enter a whole percentage up to 100')).toBeVisible();
  await admin.fill('Percent off', '15%');
  await admin.tap('Save');
  await expect(admin.text('Prices saved')).toBeVisible();

  const parent = await open(family.parent);
  await parent.tab('Classes');
  await parent.choose(/^Seoyeon/);
  await parent.tab('Open');
  await parent.tap(/Enroll.*First Bounce/);
  await expect(parent.text('Prorated, 2 of 5 sessions')).toBeVisible();
  await expect(parent.text('₩37,600')).toBeVisible();
  await parent.tap('Enroll and pay');
  await parent.tap('Pay once');
  await payByCard(parent);
  await expect(parent.text('Payment complete')).toBeVisible();
  await expect(parent.text('Sibling discount, 15%')).toBeVisible();
  expect((await academy.charges()).at(-1).amount).toBe(37_600);
});
