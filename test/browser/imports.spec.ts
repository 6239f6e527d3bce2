import { expect, IN_PRODUCTION, test } from '../support/browser';
import { chooseFile } from '../support/filePicker';
import { addSampleBranch } from '../support/imports';
import { sampleSheet, xlsxOf } from '../support/sheets';
import { fillChild, fillParent } from '../support/signUp';

async function childrenOn(phone) {
  await phone.tap('Manage branch');
  await phone.tap(/^Children/);
  return phone;
}

test(
  "an academy with no families moves in, takes a roster, and an invited parent sees that day's mark",
  IN_PRODUCTION,
  async ({ academy, open }) => {
    const desk = await childrenOn(
      await open(await academy.addAdmin(await academy.addBranch())),
    );
    await desk.tap('Import');
    const list = xlsxOf({
      Tigers: [
        ['꿈나무', '학년', '생년월일', '어머니'],
        ['Aram', '초4', '03/04/2016', 1000080001],
        ['Bora', '3학년', 170109, '010-0008-0002'],
      ],
    });
    await chooseFile(desk, 'Choose a file', list, 'list.xlsx');
    await desk.tap(/^Pick the column for: Child's name/);
    await desk.tap(/^A · 꿈나무/);
    await desk.choose("Child's name");
    await desk.tap('Read the file this way');
    await desk.tap(/Aram.*4 March 2016 or 3 April 2016/);
    await desk.fill('Birth date', '2016.3.4');
    await desk.tap('Save');

    await desk.tap(/^Which class is “Tigers”/);
    await desk.tap('Create this class');
    await desk.fill('Start time', '1600');
    await desk.fill('Seats', '12');
    await desk.fill('Monthly fee', '160000');
    await desk.tap('Create class');
    await expect(desk.text('This is required.')).toBeVisible();
    await desk.choose('Thursday');
    await desk.tap('Create class');
    await desk.tap('Import 2 new rows');
    await desk.choose('January');
    await expect(
      desk.text('January is billed at once: ₩320,000'),
    ).toBeVisible();
    await desk.tap('Import');
    await desk.tap('See the children');

    await desk.page.evaluate(
      () => (window.open = url => (window.texted = url)),
    );
    await desk.tap("Invite Aram's family");
    const link = new URL(await desk.text('#code=').textContent());
    expect(
      decodeURIComponent(await desk.page.evaluate(() => window.texted)),
    ).toMatch(new RegExp(`^sms:01000080001.*${link.hash}`, 's'));

    await desk.relaunch();
    await desk.tap('Take attendance');
    await desk.choose('Aram: Present');
    await desk.choose('Bora: Absent');
    await desk.role('checkbox', 'Aram: Shuttle').click();
    await desk.tap('Save 3 changes');
    await expect(desk.text('All saved')).toBeVisible();

    const parent = await open(undefined, { path: link.pathname + link.hash });
    await fillParent(parent);
    await parent.tap('Create account and join');
    await parent.tap(/^Finish Aram's details/);
    await parent.tap('Save');
    await expect(parent.page.getByText('This is required')).toHaveCount(3);
    await fillChild(parent, { name: 'Aram' });
    await parent.tap('Save');
    await expect(parent.text('₩160,000')).toBeVisible();
    await expect(parent.text("Finish Aram's details")).toBeHidden();
    await parent.tab('Attendance');
    await expect(parent.button('Thu 21 Jan: Present, Shuttle')).toBeVisible();
  },
);

test('a manager enters a family, enrolls it, records the payment and corrects her typing', async ({
  academy,
  open,
}) => {
  const { manager } = await addSampleBranch(academy, { gender: 'M' });
  const desk = await childrenOn(await open(manager));
  await desk.tap('Add a family');
  await desk.fill("Guardian's mobile", '01000002010');
  await desk.fill("Child's name", 'Minjum');
  await desk.choose('Grade 4');
  await desk.tap('Add a sibling');
  await desk.field("Child's name").last().fill('Nobody');
  await desk.role('radio', 'Grade 2').last().click();
  await desk.tap('Save and choose a class');
  await expect(desk.text("Get the guardian's consent first")).toBeInViewport();
  await desk.role('checkbox', /has consented/).click();
  await desk.tap('Save and choose a class');

  await desk.choose(/^수요반/);
  await desk.tap('Enroll Minjum');
  await desk.choose('Boy');
  await desk.tap('Enroll');
  await desk.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Record/ })
    .click();
  await expect(desk.text('Active')).toBeVisible();
  await desk.tap('Done');

  await desk.tap("Correct Minjum's details");
  await desk.fill("Child's name", 'Minjun');
  await desk.tap('Save');
  await desk.tap('Correct name or number');
  await desk.fill("Guardian's mobile", '01000002001');
  await desk.tap('Save');
  await desk.tap('Back');
  await desk.tap(/^Nobody Grade 2/);
  await expect(desk.role('heading', / · Grade/)).toHaveText([
    /^Nobody/,
    /^Minjun/,
  ]);
  await desk.tap("Correct Nobody's details");
  await desk.tap('Remove Nobody');
  await desk.tap('Remove');
  await expect(desk.text('Nobody is removed')).toBeVisible();
  await desk.tap('Back');
  await expect(
    desk.button(/^Minjun Grade 4 · 수요반 Minjun's guardian 010-0000-2001/),
  ).toBeVisible();
  await expect(desk.text('1 child')).toBeVisible();
});

test('a wrong file is refused, and a mistaken import is undone', async ({
  academy,
  open,
}) => {
  const { manager } = await addSampleBranch(academy);
  const desk = await childrenOn(await open(manager));
  await desk.tap('Import');
  await chooseFile(desk, 'Choose a file', await desk.page.screenshot());
  await expect(desk.text('This file is not a spreadsheet')).toBeVisible();

  await chooseFile(desk, 'Choose a file', sampleSheet('children-problems.csv'));
  await expect(desk.button('Import 1 new row')).toBeVisible();
  await desk.page.reload();
  await desk.tap('Back');
  await desk.tap('Import');
  await desk.tap('Go on with it');
  await desk.tap('Import 1 new row');
  await desk.tap('Import');
  await expect(desk.text('They are in')).toBeVisible();
  const download = desk.page.waitForEvent('download');
  await desk.tap('Download 4 problem rows');
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);

  await desk.tap('Undo');
  await desk.tap('Undo the import');
  await expect(desk.text('The import is undone')).toBeVisible();
  await expect(desk.text('Earlier imports')).toBeVisible();
  await expect(desk.button('Go on with it')).toBeHidden();
  await desk.tap('Back');
  await expect(desk.text('No children yet')).toBeVisible();
});
