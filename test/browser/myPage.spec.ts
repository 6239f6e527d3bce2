import type { Route } from '@playwright/test';
import { expect, test } from '../support/browser';
import { addFamily } from '../support/family';
import { onDisk } from '../support/phone';
import { fillChild } from '../support/signUp';

test('a parent changes branch, adds and edits a child, and deletes one after cancelling', async ({
  academy,
  open,
}) => {
  const { parent, join, standing } = await addFamily(academy);
  const enrollment = await join();
  await academy.addBranch({ name: '마포', district: '마포구' });
  const phone = await open(parent);

  await phone.tap('Gangnam branch · Change');
  await phone.fill('Search by name or district', 'ㅂㄷ');
  await expect(phone.text('No branch matches')).toBeVisible();
  await phone.fill('Search by name or district', 'ㅁㅍ');
  await phone.choose(/^마포/);
  await expect(phone.button('마포 branch · Change')).toBeVisible();
  await expect(phone.text('Tigers · Gangnam')).toBeVisible();
  await phone.tab('Classes');
  await expect(phone.text('No classes at this branch')).toBeVisible();

  await phone.tab('My page');
  await phone.tap('Add a child');
  await fillChild(phone, { district: '마' });
  await phone.choose('마포구');
  await phone.tap('Save');
  await phone.tap(/^Jiho/);
  await expect(phone.field('School district')).toHaveValue('마포구');
  await phone.choose('Grade 7');
  await phone.tap('Save');
  await expect(phone.button(/^Jiho/)).toContainText('Grade 7');

  await phone.tap(/^Minjun/);
  await phone.tap('Delete Minjun');
  await phone.tap('Delete');
  await expect(phone.text('still enrolled in Tigers')).toBeVisible();
  await expect(phone.text('is due back to you')).toBeHidden();
  await phone.tap('See enrollments');
  await phone.tap('End');
  await phone.choose('March');
  await phone.tap('End after March');
  await expect(phone.text('January 2027 to 31 March 2027')).toBeVisible();
  await phone.tap('Change end');
  await phone.tap('Stay enrolled after all');
  await phone.tap('End');
  await phone.choose('Right now');
  await expect(phone.text('The seat is given up now')).toBeVisible();
  await phone.tap('Cancel enrollment');
  await expect(phone.role('group', 'Minjun, Tigers')).toContainText(
    'Cancelled',
  );
  await phone.tap('Back');
  const asked = new Promise<Route>(resolve =>
    phone.page.route('**/children/*/deletion', resolve, { times: 1 }),
  );
  await phone.tap('Delete Minjun');
  const quote = await asked;
  // The quote from before cancelling does not stand in for the new one.
  await expect(
    phone.page.getByRole('dialog').getByRole('progressbar'),
  ).toBeVisible();
  await quote.continue();
  await expect(phone.text('₩160,000 is due back to you')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.button(/^Jiho/)).toBeVisible();
  await expect(phone.button(/^Minjun/)).toBeHidden();
  expect(await standing(enrollment)).toMatchObject({
    status: 'cancelled',
    subscription: 'cancelled',
  });
});

test.describe(() => {
  let providerDown = true;
  test.use({
    academyOptions: {
      env: { LOG_LEVEL: 'silent' },
      adjust: ({ billing, ...ports }) => ({
        ...ports,
        billing: {
          ...billing,
          cancelAutopay: (...subscription) =>
            providerDown
              ? Promise.reject(new Error('down'))
              : billing.cancelAutopay(...subscription),
        },
      }),
    },
  });

  test('a parent changes their number, and deletes the account once auto-pay can be cancelled', async ({
    academy,
    open,
  }) => {
    const { parent, join } = await addFamily(academy);
    await join();
    const phone = await open(parent);
    await phone.tab('My page');
    await phone.tap('Edit my details');
    await phone.fill('Your name', 'Someone else');
    await expect(phone.field('Current password')).toBeHidden();
    await phone.tap('Back');
    await phone.tap('Discard and leave');
    await phone.tap('Edit my details');
    await phone.fill('Mobile number', '01000080077');
    await phone.tap('Save');
    await expect(phone.text('Enter your password to change')).toBeVisible();
    await phone.fill('Current password', parent.password);
    await phone.tap('Save');
    await expect(phone.button(/^Lee Jiyoung/)).toContainText('010-0008-0077');

    await phone.tap('Delete account');
    await phone.fill('Current password', parent.password);
    await phone.tap('Delete account');
    await phone.tap('Delete for good');
    await expect(phone.page.getByRole('alert')).toContainText(/auto-pay/i);
    providerDown = false;
    await phone.tap('Delete account');
    await phone.tap('Delete for good');
    await expect(phone.text('Your account is deleted')).toBeVisible();
    await expect(phone.button('Create an account')).toBeVisible();
    await expect(phone.text('You were signed out')).toBeHidden();
    await expect
      .poll(() => onDisk(phone))
      .not.toMatch(/Jiyoung|Minjun|010-000/);
  });
});
