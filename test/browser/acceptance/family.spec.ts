import { expect, IN_PRODUCTION, test } from '../../support/browser';
import { addFamily } from '../../support/family';
import { fillChild, fillParent } from '../../support/signUp';

test('1. Age gate', IN_PRODUCTION, async ({ academy, open }) => {
  await academy.addBranch();
  const phone = await open();
  await fillParent(phone, { birthDate: '2008.1.21' });
  await phone.tap('Next');
  await expect(
    phone.text('You must be 20 or older to create an account.'),
  ).toBeInViewport();
  await expect(phone.field('Birth date')).toBeFocused();
  expect(await academy.sql`select id from parents`).toEqual([]);
});

test('2. Sign-up, then enroll', IN_PRODUCTION, async ({ academy, open }) => {
  const branch = await academy.addBranch();
  const team = {
    type: 'team',
    gender: 'M',
    district: 'District A',
    gradeMin: 3,
    gradeMax: 4,
  };
  for (const academyClass of [
    { title: 'Older', gradeMin: 5, gradeMax: 6 },
    { title: 'Girls', gender: 'F' },
    { title: 'Neighbours', district: 'District B' },
    { title: 'Falcons', weekday: 6 },
  ])
    await academy.addClass(branch, { ...team, ...academyClass });

  const phone = await open();
  await fillParent(phone, { birthDate: '19850312' });
  await phone.tap('Next');
  await fillChild(phone, { district: 'district  a' });
  await phone.tap('Next');
  await phone.choose(/^Gangnam/);
  await phone.tap('Create account');
  await expect(phone.text('Hello, Kim Sora')).toBeVisible();

  await phone.tab('Classes');
  await phone.tab('Team');
  const buttons = options =>
    phone.page.getByRole('button', { name: 'Enroll in', ...options });
  await expect(buttons()).toHaveCount(4);
  await expect(buttons().first()).toHaveAccessibleName('Enroll in Falcons');
  await expect(buttons({ disabled: false })).toHaveAccessibleName(
    'Enroll in Falcons',
  );
  for (const [title, reason] of [
    ['Older', 'Jiho can start in March'],
    ['Girls', 'Girls only'],
    ['Neighbours', 'For children of District B'],
  ])
    await expect(phone.role('group', title)).toContainText(reason);

  await phone.tap('Enroll in Falcons');
  await expect(phone.role('radio', /^January/)).toContainText(
    '2 sessions left',
  );
  await expect(phone.text('The seat is held until 28 Jan, 15:')).toBeVisible();
  await phone.button('Enroll and pay').evaluate(button => {
    button.click();
    button.click();
  });
  await expect(phone.role('heading', 'Pay')).toBeVisible();
  expect(
    await academy.sql`select e.status, amount from enrollments e join invoices on enrollment_id = e.id`,
  ).toEqual([{ status: 'pending', amount: 160_000 }]);
});

test('3. Full class', IN_PRODUCTION, async ({ academy, open }) => {
  const { branch, parent, academyClass } = await addFamily(academy, {
    academyClass: { type: 'private', title: 'Shooting Lab', capacity: 2 },
  });
  const other = await academy.addParent(branch);
  for (const name of ['Aram', 'Bora'])
    await academy.addEnrollment(
      await academy.addChild(other, { name }),
      academyClass,
    );

  const phone = await open(parent);
  await phone.tab('Classes');
  await phone.tab('Private');
  await expect(phone.role('group', 'Shooting Lab')).toContainText(
    /0 seats left.*This class is full/,
  );
  await expect(phone.button('Enroll in Shooting Lab')).toBeDisabled();
});
