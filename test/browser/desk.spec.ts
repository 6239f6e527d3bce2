import { expect, test } from '../support/browser';
import { familyAtDesk } from '../support/desk';

test.use({
  academyOptions: { adjust: ports => ({ ...ports, billing: undefined }) },
});

test('a report survives a double tap, and its rejection reaches Pay and Home with a way to call', async ({
  academy,
  open,
}) => {
  const family = await familyAtDesk(academy, { startMonth: '2027-02' });
  const parent = await open(family.parent);
  await parent.tap('Pay');
  const { x, y, width, height } = await parent
    .button("I've sent it")
    .boundingBox();
  const tapThere = () => parent.page.mouse.click(x + width / 2, y + height / 2);
  await tapThere();
  await expect(parent.text('The seat is held until it answers')).toBeVisible();
  await parent.button("I haven't sent it").waitFor();
  await tapThere();
  await expect(parent.page.getByRole('dialog')).toHaveCount(0);
  await expect(parent.text(/card/i)).toHaveCount(0);

  const admin = await open(family.coach);
  await admin.tap(/^Noti/);
  await admin.tap(/A transfer to confirm/);
  await admin.tap('Reject: Minjun');
  await expect(
    admin.text('₩160,000 for Minjun · Tigers · February was not found'),
  ).toBeVisible();
  await expect(admin.text(/card/i)).toHaveCount(0);
  await admin.tap('Reject');

  await expect(parent.text('had not found your transfer')).toBeVisible();
  await expect(parent.button('Call the branch')).toBeVisible();
  await parent.tap("I've sent it");
  await parent.tap("I haven't sent it");
  await expect(parent.text('the seat is released at')).toBeVisible();
  await parent.tap('Take it back');
  await parent.button("I've sent it").waitFor();
  await parent.tap('Back');
  await expect(parent.text('Transfer not found')).toBeVisible();
  await expect(parent.button('Call the branch')).toBeVisible();
});

test('an administrator undoes a refund, a payment and a write-off, and is asked before a reason is lost', async ({
  academy,
  open,
}) => {
  const family = await familyAtDesk(academy);
  await family.transfer();
  await family.liveTo('2027-02-01');
  const { id } = await family.latestInvoice();
  await family.refund(await family.transfer(id), 40_000);

  const admin = await open(family.coach);
  const sheet = admin.page.getByRole('dialog');
  async function confirm(name) {
    await admin.fill('Reason', 'Wrong child');
    await sheet.getByRole('button', { name }).click();
    await expect(sheet).toHaveCount(0);
  }
  for (const next of [
    /Unpaid/,
    /^Tigers/,
    /^Minjun.*Paid · ₩40,000 refunded/,
    /Receipt/,
    'Undo payment',
  ])
    await admin.tap(next);
  await expect(admin.text('Undo that first')).toBeVisible();
  await admin.tap('Undo refund: ₩40,000');
  await confirm('Undo refund');
  await expect(admin.text('₩40,000 · Undone')).toBeVisible();

  await admin.tap('Undo payment');
  await expect(sheet).toContainText('₩160,000 for Minjun · Tigers · February');
  await expect(sheet).toContainText('The invoice is owed again.');
  await confirm('Undo payment');
  await expect(admin.button('Share PDF')).toHaveCount(0);

  await admin.tap('Back');
  await admin.tap('Write off');
  await admin.fill('Reason', 'Moved abroad');
  await admin.tap('Close');
  await expect(sheet).toContainText('Leave without saving?');
  await admin.tap('Not now');
  await expect(admin.field('Reason')).toHaveValue('Moved abroad');
  await admin.page.keyboard.press('Escape');
  await admin.tap('Discard and leave');
  await expect(sheet).toHaveCount(0);
  await admin.tap('Write off');
  await confirm('Write off');
  await admin.tap('Undo write-off: ₩160,000');
  await confirm('Undo write-off');
  await expect(admin.button('Record: Minjun')).toBeVisible();
  expect(await family.takings('2027-02')).toMatchObject({
    owed: 160_000,
    received: 0,
  });
});

test("a refund is refused once a colleague's has changed what is left, and then goes through", async ({
  academy,
  open,
}) => {
  const family = await familyAtDesk(academy);
  const payment = await family.transfer();
  const admin = await open(family.coach);
  for (const next of [
    /Unpaid/,
    /^Tigers/,
    /^Minjun/,
    /Receipt/,
    'Record a refund',
  ])
    await admin.tap(next);
  await admin.fill('Amount to refund', '10,000');
  await admin.fill('Reason', 'Gym closed');
  await family.refund(payment, 40_000);
  await admin.tap('Record a refund');
  await expect(admin.text('The amount has changed')).toBeVisible();
  await expect(admin.text('Up to ₩120,000')).toBeVisible();
  await admin.tap('Record a refund');
  await expect(admin.text('₩110,000')).toBeVisible();

  const { parent } = family;
  await parent.post('/me/deletion', { password: parent.password });
  await admin.tap('Record a refund');
  await expect(admin.text('erased for good')).toBeVisible();
});
