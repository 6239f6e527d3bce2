import { LOGINS, PASSWORD } from '../../dev/logins';
import { serverFault } from '../scenes/stage';
import { violations } from '../support/axe';
import { expect, test } from '../support/browser';
import { statementOf } from '../support/deposits';
import { dropFiles, openSection, printed } from '../support/laptop';
import { signIn } from '../support/phone';
import { numberedNames } from '../support/records';

const WIDE = { width: 1280, height: 760 };
const won = amount => `₩${amount.toLocaleString('en-US')}`;

const expectAccessible = async page =>
  expect.soft(await violations(page)).toEqual([]);

test.describe('at the seeded academy', () => {
  test.use({ academyOptions: { seed: true } });

  test("a desk's morning", async ({ academy, open }) => {
    const desk = await open(undefined, WIDE);
    const { page } = desk;
    await signIn(desk, { ...LOGINS[1], password: PASSWORD });

    await test.step('find a child by four digits, and record cash', async () => {
      await desk.button(/^Search/).waitFor();
      await page.keyboard.press('Control+K');
      await page.keyboard.type('1001');
      await expect(
        page.getByRole('dialog').locator('[aria-current=true]'),
      ).toContainText('010-0000-1001');
      await expectAccessible(page);
      await page.keyboard.press('Enter');
      await desk.tap('Record ₩140,000 for January');
      await desk.choose('Cash');
      await desk.tap('Record payment');
      await expect(desk.text('Payment recorded')).toBeVisible();
      await expect(desk.button('Record ₩140,000 for January')).toBeHidden();
    });

    const unpaid = () => academy.sql`
      select ch.name, right(p.phone, 4) as digits, i.amount from invoices i join enrollments e on e.id = i.enrollment_id
      join children ch on ch.id = e.child_id join parents p on p.id = ch.family_id
      where i.status = 'unpaid' and p.language = 'en' order by ch.name`;
    const [payer, ...rest] = await unpaid();

    await test.step('match a statement', async () => {
      await openSection(desk, 'Tuition');
      await desk.tap('Match deposits');
      await desk.text('Drop the file here').waitFor();
      const file = statementOf(
        `01-20 09:12:05,${payer.name}${payer.digits},${payer.amount}`,
        '01-20 11:40:51,Hanbit Co,55000',
      );
      await dropFiles(desk, { 'a.csv': file, 'b.csv': file });
      await expect(desk.text('Drop one file at a time.')).toBeVisible();
      await dropFiles(desk, { 'bank.csv': file });
      await expect(page.getByRole('row', { selected: true })).toContainText(
        'Hanbit Co',
      );

      await expectAccessible(page);
      await desk.tap('Not tuition');
      await expect(desk.role('row', /Hanbit Co.*Set aside/i)).toBeVisible();
      await desk.tap(`Book 1 matched · ${won(payer.amount)}`);
      await expect(desk.text('1 deposit booked')).toBeVisible();
    });

    await test.step('print the shuttle list', async () => {
      await page.keyboard.press('Alt+3');
      await page.evaluate(() => {
        window.print = () => (document.title = 'Printing');
      });
      await desk.tap('Print');
      await expect(page).toHaveTitle('Printing');
      const { text, pages } = await printed(desk);
      expect(text).toMatch(/Van 1.*010-0000-1001\s+Must be met · grandmother/s);
      expect(text).not.toMatch(/Tuition|Peanuts/);
      expect(pages).toBe(2);
    });

    await test.step('open a report and the list behind it', async () => {
      const owed = won(rest.reduce((sum, each) => sum + each.amount, 0));
      await openSection(desk, 'Reports');
      await expect(
        desk.button(
          new RegExp(`^January 2027: .* collected, .* ${owed} unpaid`),
        ),
      ).toBeVisible();

      await expectAccessible(page);
      await desk.tap(`${owed} unpaid`);
      await expect(desk.role('heading', `Unpaid · ${owed}`)).toBeVisible();
      await expect(page.getByRole('row')).toHaveCount(1 + rest.length);
      const download = page.waitForEvent('download');
      await desk.tap('Export to Excel');
      expect((await download).suggestedFilename()).toBe(
        'hoopbell-owed-2027-01.xlsx',
      );
      await page.getByRole('row', { name: rest[0].name }).first().click();
      await expect(
        desk.button(new RegExp(`^(Record|Confirm): ${rest[0].name}`)),
      ).toBeVisible();
    });
  });
});

test('the keyboard works a table and its pane, and resizing loses nothing typed', async ({
  academy,
  open,
}) => {
  const { coach } = await academy.addRoster(numberedNames(35));
  const desk = await open(coach, WIDE);
  const { page } = desk;
  const pane = desk.role('region', 'Family');

  await desk.tap('Take attendance');
  await desk.button('Print').waitFor();
  expect(await printed(desk)).toEqual({
    text: expect.stringMatching(/^Tigers.*35\s+Child 35/s),
    pages: 2,
  });

  await page.keyboard.press('Alt+4');
  await desk.role('row', /^Child 01/).waitFor();
  await desk.button('Class: All classes').press('Tab');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(pane).toContainText('Parent of Child 02');
  await page.keyboard.press('ArrowDown');
  await expect(pane).toContainText('Parent of Child 03');

  await expectAccessible(page);
  await desk.button('Call Parent of Child 03').press('Escape');
  await expect(pane).toBeHidden();
  await expect(desk.role('row', /^Child 03/)).toBeFocused();

  const aFamily = /\/families\/[\w-]+$/;
  await page.route(aFamily, route => route.fulfill(serverFault(academy, 'en')));
  await desk.role('row', /^Child 04/).click();
  await expect(pane).toContainText('We could not load this');
  await expect(desk.text('Part of this did not load')).toBeHidden();
  await page.unroute(aFamily);
  await desk.tap('Retry');
  await expect(pane).toContainText('Parent of Child 04');

  await desk.role('row', /^Child 30/).focus();
  await expect(desk.role('row', /^Child 35/)).toBeAttached();

  // Enter comes before the search has answered, and a slip is mended in place.
  await page.keyboard.press('Control+K');
  await page.keyboard.type('child 219\n');
  await expect(desk.text('No child matches')).toBeVisible();
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect(desk.button('Call Parent of Child 21')).toBeVisible();
  await page.goBack();

  await desk.tap('Add a family');
  await desk.fill("Child's name", 'Yejun');
  await page.setViewportSize({ width: 1023, height: 760 });
  await expect(page.getByRole('navigation')).toBeHidden();
  await page.setViewportSize({ width: 1024, height: 760 });
  await expect(desk.field("Child's name")).toHaveValue('Yejun');
  await openSection(desk, 'Today');
  await desk.tap('Not now');
  await expect(desk.field("Child's name")).toHaveValue('Yejun');
  await expect(page.locator('nav [aria-current=page]')).toHaveText('Children');
});

test('the search leads with the child found, and the menu asks about a form that lies under it', async ({
  academy,
  open,
}) => {
  const { coach, academyClass, children } = await academy.addRoster(['Minjun']);
  const sister = await academy.addChild(children[0].parent, {
    name: 'Seoyeon',
    birthDate: '2018-03-02',
    grade: 2,
  });
  await academy.addEnrollment(sister, academyClass);
  const desk = await open(coach, WIDE);

  await openSection(desk, 'Children');
  await desk.tap('Add a family');
  await desk.fill("Child's name", 'Yejun');
  await desk.page.keyboard.press('Control+K');
  await desk.page.keyboard.type('seoyeon\n');
  await expect(desk.role('heading', /Grade \d/i).first()).toHaveText(/Seoyeon/);

  await openSection(desk, 'Today');
  await desk.tap('Not now');
  await expect(desk.field("Child's name")).toHaveValue('Yejun');

  await openSection(desk, 'Reports');
  await openSection(desk, 'Today');
  await desk.tap(/^Discard/);
  await expect(desk.button('Take attendance')).toBeVisible();
});

test("the menu follows the duty, a parent has none, and an owner opens another branch's family from a report", async ({
  academy,
  open,
}) => {
  const { branch, children } = await academy.addRoster(['Minjun']);
  const menuOf = async duty => {
    const { page } = await open(await academy.addAdmin(branch, { duty }), WIDE);
    return page.getByRole('navigation').getByRole('button');
  };
  await expect(await menuOf('attendant')).toHaveText([
    'Today',
    'News',
    /Han Sangwoo/,
  ]);
  await expect(await menuOf('coach')).toHaveText([
    'Today',
    'Attendance',
    'Shuttle',
    'Classes',
    'Tuition',
    'Makeups',
    'News',
    'Branch',
    /Han Sangwoo/,
  ]);

  const parent = await open(children[0].parent, WIDE);
  await expect(parent.page.getByRole('tablist')).toHaveCSS('width', '540px');

  const owner = await open(
    await academy.addAdmin(await academy.addBranch({ name: 'Mapo' }), {
      duty: 'owner',
    }),
    WIDE,
  );
  await openSection(owner, 'Reports');
  await owner.tap('Gangnam, Joined: 1');
  await owner.role('row', /^Minjun/).click();
  await expect(owner.button('Call Parent of Minjun')).toBeVisible();
  await expect(owner.button(/^Gangnam branch/)).toBeVisible();
});
