import { familyWithBooks } from '../support/books';
import { expect, test } from '../support/browser';
import { addSampleBooks } from '../support/deposits';
import { chooseFile } from '../support/filePicker';
import { sampleSheet } from '../support/sheets';

test('a manager opens a locked statement, settles each doubt, books, and undoes it', async ({
  academy,
  open,
}) => {
  const { manager } = await addSampleBooks(academy);
  const desk = await open(manager);
  const sheet = desk.page.getByRole('dialog');
  await desk.tap(/Unpaid/);
  await desk.tap('Match deposits');
  await chooseFile(
    desk,
    'Choose the file',
    sampleSheet('statement-d-locked.xlsx'),
    'bank.xlsx',
  );
  await sheet.locator('input').fill('000101');
  await desk.page.keyboard.press('Enter');
  await expect(desk.button('Book 3 matched · ₩660,000')).toBeVisible({
    timeout: 15_000,
  });

  await desk.tap(/^이하윤/);
  await expect(desk.button('Match')).toBeDisabled();
  await desk.choose(/최유진/);
  await desk.tap('Match');
  await expect(sheet).toContainText('₩50,000 stays owed.');
  await desk.tap('Not tuition');
  await expect(sheet).toContainText('From (주)가온');
  await desk.tap('Not tuition');
  await expect(sheet).toHaveCount(0);

  await desk.tap(/^윤태호/);
  await desk.tap('Put it back');
  await desk.tap('Match');
  await desk.tap('Book 5 matched · ₩910,000');
  await desk.tap('Undo');
  await desk.fill('Reason', 'Wrong account');
  await desk.tap('Undo all');
  await expect(desk.button('Book 5 matched · ₩910,000')).toBeVisible();
});

test("an unknown bank's columns are picked once, and a wrong file is removed", async ({
  academy,
  open,
}) => {
  const family = await familyWithBooks(academy);
  const desk = await open(family.coach, { path: '/app/match-deposits' });
  const file = Buffer.from(
    '처리일,적요,들어온 돈,나간 돈\n2027.01.20,Minjun,160000,\n2027.01.20,관리비,,5000',
  );
  await chooseFile(desk, 'Choose the file', file);
  for (const next of [/^처리일/, /^나간 돈/, 'Back', /^적요/, /^들어온 돈/])
    await desk.tap(next);
  for (const step of [4, 5, 6]) {
    await desk.text(`Step ${step} of 6`).waitFor();
    await desk.tap('No such column');
  }
  await desk.tap('Remove this statement');
  await desk.tap('Remove');
  await chooseFile(desk, 'Choose the file', file);
  await desk.tap('Book 1 matched · ₩160,000');
  await desk.text('Booked from this file').waitFor();
  await desk.tap(/^Minjun/);
  await desk.tap('Open the receipt');
  await expect(desk.text('20 January 2027')).toBeVisible();
});

test("a parent sees her refund's arithmetic, the desk its deadline, and her year's statement leaves it out", async ({
  academy,
  open,
}) => {
  const family = await familyWithBooks(academy);
  await family.transfer();
  await family.skipTo('2027-01-22');
  const parent = await open(family.parent, { path: '/app/enrollments' });
  await parent.tap(/^End/);
  await parent.choose('Right now');
  await expect(
    parent.role('group', "By the branch's refund rule"),
  ).toContainText(
    '1 of 2 sessions used−₩80,000Cancellation charge, 10%−₩16,000Refund₩64,000',
  );
  await parent.tap('Cancel enrollment');
  await parent.text('The enrollment is cancelled').waitFor();

  const years = await parent.newTab('/app/year-statements');
  await expect(years.text('₩96,000')).toBeVisible();
  const download = years.page.waitForEvent('download');
  await years.tap('PDF: Minjun, 2027');
  expect((await download).suggestedFilename()).toBe(
    'hoopbell-tuition-2027-Minjun.pdf',
  );

  const desk = await open(family.coach, { path: '/app/payment-status' });
  await expect(
    desk.text('Refund owed ₩64,000 · return by 27 Jan'),
  ).toBeVisible();
});
