import { expect, test } from '../support/browser';
import { mark, save } from '../support/roster';
import { addShuttleClass, riderStates } from '../support/shuttle';

test('the roster that is drawn ahead opens up to date, afresh, and for its own class only', async ({
  academy,
  open,
}) => {
  const { branch, coach, session, children } = await academy.addRoster([
    'Minjun',
    'Seoyeon',
  ]);
  await academy.addEnrollment(
    await academy.addChild(children[0].parent, { name: 'Jiho' }),
    await academy.addClass(branch, { title: 'Lions', startTime: '19:00' }),
  );
  const phone = await open(coach);
  const minjun = phone.role('radio', 'Minjun: Present');
  const underCover = phone.page
    .locator('[data-covered=true]')
    .getByLabel('Minjun: Present');

  await expect(underCover).toHaveCount(1);
  await expect(minjun).toHaveCount(0);
  await save(coach, session, [mark(children[0], 'present')]);
  await phone.tap('Take attendance');
  await expect(minjun).toBeChecked();

  await phone.role('switch', /To mark/).click();
  await expect(minjun).toHaveCount(0);
  await phone.page.goBack();
  await phone.tap('Take attendance');
  await expect(minjun).toBeVisible();

  await phone.tap('Back');
  await expect(underCover).toHaveCount(1);
  await phone.tap(/Lions/);
  await expect(phone.role('radio', 'Jiho: Present')).toBeVisible();
  await expect(minjun).toHaveCount(0);
});

test('a double tap that opens a run boards nobody', async ({
  academy,
  open,
}) => {
  const it = await addShuttleClass(academy, ['Ara', 'Bora', 'Chan', 'Dami']);
  for (const child of it.children) await it.giveRide(child);
  const phone = await open(
    await academy.addAdmin(it.branch, { duty: 'attendant' }),
  );
  await expect(
    phone.page.locator('[data-covered=true]').getByLabel('Bora: Boarded'),
  ).toHaveCount(1);

  await phone.button('Open the run').dblclick({ position: { x: 280, y: 24 } });
  await phone.tap('Dami: Boarded');
  await expect
    .poll(async () => riderStates(await it.run('to_class')))
    .toEqual({
      Ara: 'waiting',
      Bora: 'waiting',
      Chan: 'waiting',
      Dami: 'aboard',
    });
});
