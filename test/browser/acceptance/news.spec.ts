import { expect, IN_PRODUCTION, test } from '../../support/browser';
import { addMessages, addRoom } from '../../support/messages';

test('10. Pin limit', IN_PRODUCTION, async ({ academy, open }) => {
  const { branch, coach, mina } = await addRoom(academy);
  const pinnedAt = academy.context.clock.now();
  await addMessages(academy, branch, coach, ['Oldest', 'Second', 'Third'], {
    pinnedAt,
  });
  const [admin, parent] = [await open(coach), await open(mina)];
  for (const phone of [admin, parent]) {
    await phone.tab('News');
    await expect(phone.button('3 pinned Third Second Oldest')).toBeVisible();
  }

  await admin.fill('Message', 'Fourth');
  await admin.tap('Send');
  await admin.tap(/^Fourth/);
  await admin.tap('Pin to the top Unpins the oldest: “Oldest”');

  for (const phone of [admin, parent]) {
    await expect(phone.button('3 pinned Fourth Third Second')).toBeVisible();
    await expect(phone.button(/^Oldest/)).not.toContainText('Pinned');
  }
  await admin.tap(/^3 pinned/);
  await admin.tap('Unpin: Third');
  await expect(parent.button('2 pinned Fourth Second')).toBeVisible();
});
