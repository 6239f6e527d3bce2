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

test("a finger's double tap that opens the roster marks nobody", async ({
  academy,
  open,
}) => {
  const { coach } = await academy.addRoster(['Minjun', 'Seoyeon']);
  const phone = await open(coach, { hasTouch: true });
  const { page } = phone;
  const minjun = phone.role('radio', 'Minjun: Present');
  await phone.tap('Take attendance');
  const box = await minjun.boundingBox();
  await phone.tap('Back');
  await phone.button('Take attendance').click({ trial: true });
  // The top of the first child's mark lies where that button does.
  const spot = { x: box.x + 20, y: box.y + 4 };

  const devTools = await phone.context.newCDPSession(page);
  const start = Date.now() / 1000;
  // Each touch carries its own time, so a slow machine cannot part the two.
  const send = (type, touchPoints, seconds) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: start + seconds,
    });
  const touchAt = seconds =>
    Promise.all([
      send('touchStart', [spot], seconds),
      send('touchEnd', [], seconds),
    ]);
  await touchAt(0);
  await minjun.waitFor();
  await touchAt(0.2);
  await touchAt(1);
  await phone.choose('Seoyeon: Present');
  // Had both taps counted, the second would have taken the mark back.
  await expect(phone.button('Save 2 changes')).toBeVisible();
  await expect(minjun).toBeChecked();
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
