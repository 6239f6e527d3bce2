import { expect, test } from '../support/browser';
import { addFamily } from '../support/family';
import { mark, save } from '../support/roster';
import { fillChild, fillParent } from '../support/signUp';
import { addSeatHolders } from '../support/unpaidSeats';

test('on a small phone, sign-up brings each error into view and shrugs off a double tap', async ({
  academy,
  open,
}) => {
  await academy.addBranch({ name: '강남', district: '강남구' });
  const phone = await open(undefined, { width: 320, height: 568 });
  const toTop = () =>
    phone.page.getByRole('textbox').first().scrollIntoViewIfNeeded();
  const inView = text => expect(phone.text(text)).toBeInViewport({ ratio: 1 });

  await fillParent(phone, { birthDate: '850312' });
  const consent = phone.role('checkbox', /^As legal guardian/);
  await consent.click();
  for (let tries = 0; tries < 2; tries++) {
    await toTop();
    await phone.tap('Next');
    await inView('We need your agreement');
  }
  await consent.click();
  await phone.button('Next').dblclick({ delay: 40 });
  await expect(phone.field("Child's name")).toBeVisible();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await phone.fill("Child's name", 'Jiho');
  await phone.fill('Birth date', '19160514');
  await phone.choose('Boy');
  await phone.fill('School', 'Daechi');
  await phone.fill('School district', 'gangnam gu');
  await expect(phone.role('radio', '강남구')).toBeChecked();
  await toTop();
  await phone.tap('Next');
  await inView('This is required');
  await phone.choose('Grade 4');
  await phone.tap('Next');
  await inView('not of school age');
  await phone.fill('Birth date', '160514');

  await phone.tap('Add another child');
  await fillChild(phone);
  await phone.tap('Next');
  await inView('already added this child');
  await phone.field("Child's name").last().fill('Jisu');
  await phone.tap('Next');
  await phone.fill('Search by name or district', 'Gangnam branch');
  await phone.choose(/^강남/);
  await phone.tap('Create account');
  await expect(phone.text('Hello, Kim Sora')).toBeVisible();
});

test("a child's open form undoes neither another phone's edit nor 1 March, and warns of a Team's rule", async ({
  academy,
  open,
}) => {
  await academy.setClock('2027-02-28T23:50:00+09:00');
  const { parent, child, academyClass, reach } = await addFamily(academy, {
    academyClass: { type: 'team', gender: 'M', district: 'Gangnam-gu' },
  });
  await academy.addEnrollment(child, academyClass);
  const phone = await open(parent);
  await phone.tab('My page');
  await phone.tap(/^Minjun/);
  await phone.fill('Birth date', '160515');
  await parent.put(`/children/${child.id}`, { name: 'Minjae' });
  await reach('2027-03-01T00:01:00+09:00');

  await phone.fill('School district', 'Mapo-gu');
  await phone.tap('Save');
  await expect(
    phone.text('This team is for another school district'),
  ).toBeVisible();
  await phone.tap('Not now');
  await phone.tap('Save');
  await phone.tap('Save anyway');
  await expect(phone.button(/^Minjae/)).toContainText('Grade 5');
  expect((await parent.get('/children')).body.items).toMatchObject([
    { birthDate: '2016-05-15', district: 'Mapo-gu' },
  ]);
});

test('a grade ticked before 1 March and saved after it moves up', async ({
  academy,
  open,
}) => {
  await academy.setClock('2027-02-28T23:50:00+09:00');
  const phone = await open((await addFamily(academy)).parent);
  await phone.tab('My page');
  await phone.tap('Add a child');
  await fillChild(phone, { grade: 2 });
  await academy.setClock('2027-03-01T00:01:00+09:00');
  await phone.tap('Save');
  await expect(phone.button(/^Jiho/)).toContainText('Grade 3');
});

test('a parent reads a new debt before deleting, and the branch can still call about it', async ({
  academy,
  open,
}) => {
  const { coach, academyClass, holders } = await addSeatHolders(academy, {
    Ahn: ['Ara'],
  });
  const parent = holders.Ahn;
  const phone = await open(parent);
  await phone.tab('My page');
  await phone.tap('Delete account');
  await phone.fill('Current password', parent.password);
  await phone.tap('Delete account');
  await expect(phone.button('Delete for good')).toBeVisible();
  await save(coach, await academy.sessionOf(academyClass, '2027-01-21'), [
    mark(parent.seats[0].child, 'present'),
  ]);
  await phone.tap('Delete for good');
  await expect(phone.text('Nothing was deleted')).toBeVisible();
  await expect(phone.text('₩160,000 stays owed')).toBeVisible();
  await phone.tap('Delete account');
  await expect(phone.page.getByRole('dialog')).toContainText(
    '₩160,000 stays owed',
  );
  await phone.tap('Delete for good');
  await expect(phone.text('Your account is deleted')).toBeVisible();

  const desk = await open(coach);
  await desk.tap('Manage branch');
  await desk.tap(/^Children/);
  await desk.tab('Owing');
  await desk.tap(/Deleted account/);
  await expect(desk.button('Call this number')).toBeVisible();
  await expect(desk.text(parent.phone)).toBeVisible();
  await expect(desk.text('Ara · Tigers')).toBeVisible();
});

test('staff bar a seat holder, release seats together, and lift the bar on the family’s page', async ({
  academy,
  open,
}) => {
  const { coach, holders } = await addSeatHolders(academy, {
    Ahn: ['Ara', 'Arin'],
    Baek: ['Bada'],
  });
  const phone = await open(coach);
  await phone.tap('Manage branch');
  await phone.tap(/^More/);
  await phone.tap(/^Unpaid seats/);
  await phone.tap('Bar Ahn from the branch');
  await phone.tap('Bar');
  await expect(phone.role('group', 'Ahn')).toContainText('Barred');

  await phone.role('checkbox', 'Select all').click();
  await phone.tap('Release 3 seats');
  await holders.Baek.post(`/invoices/${holders.Baek.seats[0].invoice.id}/pay`, {
    cardToken: 'test_ok',
  });
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Release 3 seats' })
    .click();
  await expect(phone.text('2 seats released')).toBeVisible();
  await expect(phone.text(/Not released.*Bada · Tigers/)).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap(/^Children/);
  await phone.tab('Former');
  await phone.tap(/Ahn/);
  await phone.tap('Lift the bar: Ahn');
  await phone.tap('Lift bar');
  await expect(phone.button('Bar Ahn from the branch')).toBeVisible();
});
