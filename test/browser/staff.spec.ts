import { expect, test } from '../support/browser';
import { onDisk } from '../support/phone';
import { storedMarks } from '../support/roster';
import { fillChild, fillParent } from '../support/signUp';
import { addStaffedBranch } from '../support/staff';

const inSheet = (phone, name) =>
  phone.page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();

test('a coach takes a roster, sees who owes and cannot record a payment; removed, his phone forgets the children', async ({
  academy,
  open,
}) => {
  const { branch, academyClass, session, coach, manager } =
    await addStaffedBranch(academy);
  const debtor = await academy.addParent(branch);
  const jiho = await academy.addChild(debtor, { name: 'Jiho' });
  await debtor.post('/enrollments', {
    childId: jiho.id,
    classId: academyClass.id,
    startMonth: '2027-01',
  });
  await academy.addChild(coach, { name: 'Haneul' });

  const phone = await open(coach);
  await phone.tap('Take attendance');
  await phone.choose('Manual');
  await phone.choose('Jiho: Present');
  await phone.role('checkbox', 'Jiho: Shuttle').click();
  await expect(phone.text('Unpaid')).toBeHidden();
  await phone.tap('Save 2 changes');
  await expect(phone.text('All saved')).toBeVisible();
  expect((await storedMarks(manager, session)).Jiho).toBe('present+shuttle');

  await phone.tap('Back');
  await phone.tap(/Unpaid/);
  const moneyActions = phone.role(
    'button',
    /Record|Remind|Export|Write off|Adjust/,
  );
  await phone.button(/^Jiho/).waitFor();
  await expect(moneyActions).toHaveCount(0);
  await phone.tap(/^Jiho/);
  await expect(phone.text(debtor.phone)).toBeVisible();
  await expect(moneyActions).toHaveCount(0);

  await phone.relaunch();
  await phone.tab('My page');
  await phone.tap(/^My family/);
  await expect(phone.text(/Haneul/)).toBeVisible();
  await expect.poll(() => onDisk(phone)).toContain('Jiho');

  const desk = await open(manager);
  await desk.tap('Manage branch');
  await desk.tap(/^More/);
  await desk.tap(/^Staff/);
  await desk.tap(/^Kang Taeho/);
  await desk.tap('Remove from the staff');
  await inSheet(desk, 'Remove');
  await expect(phone.role('tab', 'Home')).toBeVisible();
  await expect.poll(() => onDisk(phone)).not.toContain('Jiho');
});

test.describe('with neither SMS nor e-mail', () => {
  test.use({
    academyOptions: {
      adjust: ports => ({ ...ports, sms: undefined, mail: undefined }),
    },
  });

  test('a locked-out parent gets back in through the desk', async ({
    academy,
    open,
  }) => {
    const { at, parent, manager } = await addStaffedBranch(academy);
    const oldPhone = await open(parent);
    await oldPhone.text('Hello').waitFor();

    const desk = await open(manager);
    await desk.tap('Manage branch');
    await desk.tap(/^More/);
    await desk.tap(/^Sign-in help/);
    await desk.fill('Name, child or mobile number', 'minjun');
    await desk.tap(/^Give a reset code/);
    await desk.tap('Give the code');
    await expect(desk.text('This is required.')).toBeVisible();
    await desk.fill('How you checked who they are', 'Showed her ID');
    await desk.tap('Give the code');
    const code = await desk.text(/^\d{6}$/).textContent();

    const phone = await open();
    await phone.tap('Sign in');
    await phone.fill('Mobile number or e-mail', parent.phone);
    await phone.tap('Forgot password?');
    await phone.tap('I have a code from the desk');
    await phone.fill('Six-digit code', code === '111111' ? '222222' : '111111');
    await phone.fill('New password', 'full court press');
    await phone.tap('Save and sign in');
    await expect(phone.text('That code is wrong')).toBeVisible();
    await phone.fill('Six-digit code', code);
    await phone.tap('Save and sign in');
    await expect(phone.text('Hello, Parent of Minjun')).toBeVisible();
    await expect(oldPhone.text('You were signed out')).toBeVisible();

    await desk.tap('Done');
    await desk.tap('Back');
    await desk.tap(/^Audit log/);
    await expect(desk.text('Showed her ID')).toBeVisible();
    await desk.tap('Show: Everything');
    await desk.choose('Money');
    await desk.tap('Show everything');
    await expect(desk.text('Reset code given')).toBeVisible();

    // The QR code's link brings the code along.
    const { body } = await manager.post(`${at}/recoveries`, {
      parentId: parent.id,
      reason: 'Forgot it again',
    });
    const scanned = await open(undefined, { path: body.url });
    await scanned.fill('Mobile number or e-mail', 'mistyped@example.com');
    await scanned.fill('New password', 'three point line');
    await scanned.tap('Save and sign in');
    await expect(scanned.text('is for another number or e-mail')).toBeVisible();
    await scanned.fill('Mobile number or e-mail', parent.phone);
    await scanned.tap('Save and sign in');
    await expect(scanned.text('Hello, Parent of Minjun')).toBeVisible();
  });
});

test("an owner adds a branch and switches to it, and another branch's notice takes him back", async ({
  academy,
  open,
}) => {
  const { at, manager, owner } = await addStaffedBranch(academy);
  const phone = await open(owner);
  await phone.tap('Manage branch');
  await phone.tap(/^More/);
  await phone.tap(/^Branches/);
  await phone.tap('Add a branch');
  await phone.fill('Branch name', 'gangnam');
  await phone.fill('District', 'Songpa-gu');
  await phone.tap('Add a branch');
  await expect(phone.text('Another branch has this name.')).toBeVisible();
  await phone.fill('Branch name', 'Jamsil');
  await phone.tap('Add a branch');
  await phone.button(/^Jamsil/).waitFor();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Gangnam branch: Switch');
  await phone.choose(/^Jamsil/);
  await expect(phone.button('Jamsil branch: Switch')).toBeVisible();

  await manager.put(`${at}/details`, {
    bankName: 'Shinhan Bank',
    bankAccount: '110-123-456789',
    bankHolder: 'Han Sangwoo',
  });
  await phone.tap(/^Notices, 1/);
  await phone.tap(/bank account of Gangnam branch was changed/);
  await expect(phone.text('Bank account changed')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('Gangnam branch: Switch')).toBeVisible();
});

test('a parent whose number a stranger signed up with proves it by code, and he is asked for his own', async ({
  academy,
  open,
}) => {
  const stranger = await academy.addParent(await academy.addBranch(), {
    phoneConfirmed: false,
  });
  const his = await open(stranger);
  const hers = await open();
  await fillParent(hers, { phone: stranger.phone });
  await hers.tap('Next');
  await fillChild(hers);
  await hers.tap('Next');
  await hers.choose(/^Gangnam/);
  await hers.tap(/^Create/);
  await hers.tap("It's my number, but not my account");
  await hers.tap('Send code');
  await hers.field('Six-digit code').waitFor();
  await hers.fill('Six-digit code', await academy.codeFor(stranger.phone));
  await expect(hers.text('Hello, Kim Sora')).toBeVisible();

  await his.tap(/^Enter your mobile number/);
  await his.fill('Mobile number', '01000050007');
  await his.fill('Current password', stranger.password);
  await his.tap('Save');
  await expect(his.text('Hello, Lee Jiyoung')).toBeVisible();
  await expect(his.text('Enter your mobile number')).toBeHidden();
});
