import { expect, test } from '../support/browser';
import { managedBranch } from '../support/classes';

test('an administrator creates, moves and retires a class', async ({
  academy,
  open,
}) => {
  const branch = await academy.addBranch();
  const admin = await open(await academy.addAdmin(branch));
  const stored = async () => (await academy.sql`select * from classes`)[0];
  await admin.tap('Manage branch');

  await admin.tap(/Add your bank account/);
  await admin.fill('Bank', 'Shinhan Bank');
  await admin.fill('Account number', '110 123 456789');
  await admin.tap('Save');
  await expect(admin.text('Families need this too')).toBeVisible();
  await admin.fill('Account holder', 'HoopBell');
  await admin.tap('Save');
  await expect(admin.text('Branch details saved')).toBeVisible();
  await expect(admin.button(/Add your bank account/)).toBeHidden();

  await admin.tap(/^Classes/);
  await admin.tap('New class');
  await admin.fill('Class name', 'Falcons');
  await admin.tap('Back');
  await admin.tap('Not now');
  await admin.choose('Team');
  await admin.choose('Friday');
  await admin.fill('Start time', '4:30');
  await expect(admin.text('16:30–17:30')).toBeVisible();
  await admin.role('checkbox', 'Grade 3').click();
  await admin.role('checkbox', 'Grade 4').click();
  await admin.fill('Seats', '12');
  await admin.fill('Monthly fee', '160,000');
  await admin.tap('Create class');
  await expect(admin.text('for boys or for girls')).toBeVisible();
  await expect(admin.text('needs a school district')).toBeVisible();
  await admin.choose('Girls');
  await admin.fill('School district', 'Mapo-gu');
  await admin.tap('Create class');

  await admin.tap(/Falcons.*12 seats left/);
  expect(await stored()).toMatchObject({
    type: 'team',
    weekday: 5,
    startTime: '16:30',
    gradeMin: 3,
    gradeMax: 4,
    gender: 'F',
    district: 'Mapo-gu',
    monthlyFee: 160_000,
  });
  await admin.choose('Saturday');
  await admin.fill('Start time', '1000');
  await admin.tap('Save');
  await expect(admin.text('Saturdays, 10:00–11:00')).toBeVisible();
  await admin.tap('Save and tell');

  await admin.tap(/10:00.*Falcons/);
  await admin.tap('Retire this class');
  await admin.tap('Retire class');
  await admin.tap(/Ends 31 Jan/);
  await admin.choose('Right now');
  await admin.tap('Retire class');
  await expect(admin.text('No classes yet')).toBeVisible();
});

test("cancellations and closures reach the family's calendar, and are undone", async ({
  academy,
  open,
}) => {
  const it = await managedBranch(academy);
  const admin = await open(it.coach);
  await admin.tap('Take attendance');
  await admin.tap(/^Cancel this session/);
  await admin.fill('Reason', 'Heavy snow');
  await admin.tap('Close');
  await admin.tap(/^Cancel this session/);
  await admin.tap('Cancel session');
  await expect(admin.text('nothing can be marked')).toBeVisible();

  await admin.tap('Back');
  await admin.tap('Manage branch');
  await admin.tap(/^Cancellations/);
  await admin.tap('Close days');
  await admin.role('checkbox', 'Wed 27 Jan').click();
  await admin.role('checkbox', 'Fri 29 Jan').click();
  await admin.fill('Reason', 'Floor repairs');
  await admin.tap('Close 3 days');
  await expect(admin.text('Floor repairs · 3 days')).toBeVisible();

  const parent = await open(it.aram.parent);
  await parent.tab('Attendance');
  await expect(parent.button('Thu 21 Jan: Cancelled')).toBeVisible();
  await parent.tap('Thu 28 Jan: Cancelled');
  await expect(parent.text('Floor repairs')).toBeVisible();

  await admin.tap(/^Reopen/);
  await admin.tap('Reopen');
  await admin.tab('One session');
  await admin.tap(/^Restore this session/);
  await admin.tap('Restore session');
  await expect(parent.button('Thu 21 Jan: Upcoming')).toBeVisible();
  await expect(parent.button('Thu 28 Jan: Upcoming')).toBeVisible();
});

test('the menu leads to each desk, and to ending an enrollment', async ({
  academy,
  open,
}) => {
  const { coach, bora } = await managedBranch(academy);
  const admin = await open(coach);
  await admin.tap('Manage branch');
  for (const title of [
    'Payment status',
    'Makeup approvals',
    'Shuttle list',
    'Reports',
  ]) {
    await admin.tap(new RegExp(`^${title}`));
    await expect(admin.role('heading', title)).toBeVisible();
    await admin.tap('Back');
  }
  await admin.tap(/^Children/);
  await admin.fill('Search by child, parent or number', bora.parent.phone);
  await expect(admin.button(/Parent of Aram/)).toBeHidden();
  await admin.tap(/Parent of Bora/);
  await expect(admin.button('Call Parent of Bora')).toBeVisible();
  await admin.tap('End enrollment');
  await admin.tap('End after January');
  await expect(admin.text('to 31 January 2027')).toBeVisible();
});

test("a form opened on an old copy does not undo a colleague's edit", async ({
  academy,
  open,
}) => {
  const branch = await academy.addBranch({ phone: '02-555-0100' });
  const admin = await open(await academy.addAdmin(branch));
  await admin.tap('Manage branch');
  await expect(admin.button(/Add your bank account/)).toBeVisible();
  await academy.sql`update branches set phone = '02-555-0199'`;
  await admin.page.clock.setSystemTime(Date.now() + 60_000);
  await admin.tap(/^Branch details/);
  await admin.fill('Address', '12 Teheran-ro');
  await expect(admin.field('Phone')).toHaveValue('02-555-0199');
  await expect(admin.field('Address')).toHaveValue('12 Teheran-ro');
});

test("editing a class shows a colleague's change and the children it touches, and Private asks for no grades", async ({
  academy,
  open,
}) => {
  const it = await managedBranch(academy);
  await academy.addEnrollment(
    it.aram,
    await academy.addClass(it.branch, { title: 'Lions', weekday: 5 }),
  );
  await it.join('Chan', '2027-02');
  const admin = await open(it.coach);
  await admin.tap('Manage branch');
  await admin.tap(/^Classes/);
  await admin.tap(/Tigers/);
  await admin.choose('Girls');
  await admin.choose('Private');
  await expect(admin.role('radio', 'Girls')).toBeHidden();
  await expect(admin.role('checkbox', 'Grade 3')).toBeHidden();
  await admin.choose('Friday');
  await admin.fill('Monthly fee', '140000');
  await admin.fill('Seats', '2');
  await admin.tap('Save');
  await expect(admin.text('3 seats are taken')).toBeVisible();
  await admin.fill('Seats', '4');

  await it.edit({ title: 'Pumas', monthlyFee: 150_000 });
  await admin.tap('Save');
  await expect(
    admin.text(/A colleague has just saved.*₩150,000/),
  ).toBeVisible();
  await expect(admin.field('Class name')).toHaveValue('Pumas');
  await admin.tap('Save');
  await expect(admin.text('two classes at once: Aram (Lions)')).toBeVisible();
  await expect(admin.text('Chan · February')).toBeVisible();
  await admin.tap('Save anyway');
  await expect(admin.text('Pumas is saved')).toBeVisible();
  expect(
    await academy.sql`select * from classes where id = ${it.academyClass.id}`,
  ).toMatchObject([
    { type: 'private', gender: 'mixed', weekday: 5, monthlyFee: 140_000 },
  ]);
});

test('the Retire and Close sheets name what has come about since they opened', async ({
  academy,
  open,
}) => {
  const it = await managedBranch(academy);
  await it.addGuest(await it.on('2027-01-28'));
  const chan = await it.join('Chan', '2027-02');
  // Without live events, the sheet learns of a change only by being refused.
  const admin = await open(it.coach, {
    beforeLoad: context => context.routeWebSocket(/./, () => {}),
  });
  await admin.tap('Manage branch');
  await admin.tap(/^Cancellations/);
  await admin.tap('Close days');
  await admin.role('checkbox', 'Thu 28 Jan').click();
  await admin.fill('Reason', 'Floor repairs');
  await admin.tap('Close 1 day');
  await expect(admin.text('Guest')).toBeVisible();
  await admin.tap('Close and tell');
  await expect(admin.text('Floor repairs · 1 day')).toBeVisible();

  await admin.tap('Back');
  await admin.tap(/^Classes/);
  await admin.tap(/Tigers/);
  await admin.tap('Retire this class');
  await expect(admin.text('Invoices withdrawn')).toBeVisible();
  await chan.parent.post(`/invoices/${chan.invoice.id}/pay`, {
    cardToken: 'test_ok',
  });
  await admin.tap('Retire class');
  await expect(admin.text('nothing was done')).toBeVisible();
  await expect(admin.text('Refunds due')).toBeVisible();
  await expect(admin.text('Chan · February')).toBeVisible();
  await admin.tap('Retire class');
  await expect(admin.text('Tigers is retired')).toBeVisible();
});
