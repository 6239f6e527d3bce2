import { LOGINS } from '../../dev/logins';
import { expect, test } from '../support/browser';
import { payByCard } from '../support/card';
import { addAbsences, askMakeup } from '../support/makeups';
import { mark, ride, save } from '../support/roster';

const UNUSED =
  /\b(vans?|runs?|stops?|usual rides?|discounts?|credits?|\d+ waiting|in line|on leave|guardians?)\b/i;

test.describe(() => {
  test.use({ academyOptions: { seed: true } });

  test('a branch with no van, discount, waitlist or second guardian sees none of them, and each daily screen is a tap or two away', async ({
    academy,
    open,
  }) => {
    const [parent, manager] = await Promise.all(
      LOGINS.filter(login => login.branch === '분당').map(async ({ phone }) =>
        open(
          await academy.db
            .selectFrom('parents')
            .select('id')
            .where('phone', '=', phone)
            .executeTakeFirstOrThrow(),
        ),
      ),
    );
    async function expectPlain(phone, landmark) {
      await expect(landmark).toBeInViewport();
      await expect(phone.text(UNUSED)).toBeHidden();
    }

    await expectPlain(parent, parent.button('Pay'));
    await parent.tap('Pay');
    await expectPlain(parent, parent.button('Pay once'));
    await parent.tap('Back');
    await parent.tab('Classes');
    await expectPlain(parent, parent.button('Enroll in 팔콘스'));
    await parent.tap('Enroll in 팔콘스');
    await expectPlain(parent, parent.button('Enroll and pay'));
    await parent.tap('Back');
    await parent.tab('Attendance');
    await expectPlain(parent, parent.button(/^Mon 18 Jan: Absent/));
    await parent.tab('My page');
    await expect(parent.text('김서연')).toBeVisible();
    for (const records of ['Enrollment history', 'Makeups'])
      await expect(parent.button(records)).toBeInViewport({ ratio: 1 });

    await expectPlain(manager, manager.button('Take attendance'));
    await manager.tap('Take attendance');
    await expectPlain(manager, manager.role('checkbox', '김민준: Shuttle'));
    await manager.tap('Back');
    await manager.tap(/Unpaid/);
    await expectPlain(manager, manager.text('₩29,360,000'));
    await manager.tap('Back');
    await manager.tap('Manage branch');
    await expect(manager.page.getByRole('button')).toHaveText([
      '',
      /^Classes/,
      /^Cancellations/,
      /^Children/,
      /^Makeup approvals/,
      /^Payment status/,
      /^Shuttle list/,
      /^Reports/,
      /^Branch details/,
      /^More/,
    ]);
    await expect(manager.button(/^More/)).toBeInViewport({ ratio: 1 });
    await manager.tap(/^Children/);
    await expectPlain(manager, manager.text(/^\d+ children$/));
    await expect(manager.text(/joined|invite/i)).toBeHidden();
  });
});

test("a feature's row comes out of More once the branch uses it", async ({
  academy,
  open,
}) => {
  const { coach } = await academy.addRoster(['Aram']);
  const manager = await open(coach);
  await manager.tap('Manage branch');
  await manager.button(/^More/).waitFor();
  await expect(manager.button(/^Vans and stops/)).toBeHidden();
  await manager.tap(/^More/);
  await manager.tap(/^Vans and stops/);
  await manager.tap('Add a van');
  await manager.fill('Name', 'Van 1');
  await manager.fill('Seats for children', '12');
  await manager.tap('Save');
  await manager.button('Van 1 12 seats').waitFor();
  await manager.tap('Back');
  await manager.role('heading', 'More').waitFor();
  await manager.tap('Back');
  await manager.role('heading', 'Manage branch').waitFor();
  await expect(manager.button(/^Vans and stops/)).toBeVisible();
});

/** Does a job from the app's first screen until `done` shows, and gives the taps that it took. Typing counts for none. */
async function tapsOf(phone, job, done) {
  await phone.relaunch();
  const counter = await phone.page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener('pointerdown', () => counted.taps++, true);
    return counted;
  });
  for (const step of job)
    await (typeof step === 'function' ? step(phone) : phone.tap(step));
  await expect(phone.text(done)).toBeVisible();
  return counter.evaluate(({ taps }) => taps);
}
const tab = name => phone => phone.tab(name);
const choose = name => phone => phone.choose(name);
const tick = name => phone => phone.role('checkbox', name).click();
const type = (label, text) => phone => phone.fill(label, text);

/** Each job is its name, the taps that it takes in 1.0.0, its steps, and the text that ends it. */
async function expectNoMoreTaps(phone, jobs) {
  for (const [name, most, job, done] of jobs)
    await test.step(name, async () =>
      expect(await tapsOf(phone, job, done)).toBeLessThanOrEqual(most),
    );
}

test("a manager's jobs take no more taps than in 1.0.0", async ({
  academy,
  open,
}) => {
  const roster = await academy.addRoster(['Aram', 'Bora', 'Chan', 'Dami']);
  const [aram, bora] = roster.children;
  const { missed, slot } = await addAbsences(academy, {
    ...roster,
    children: [aram],
  });
  await askMakeup(aram, missed, slot);
  await save(roster.coach, missed, [
    { ...mark(bora, 'present'), ...ride(bora) },
  ]);
  await academy.sql`update invoices set status = 'unpaid' where enrollment_id = ${bora.enrollment.id}`;

  await expectNoMoreTaps(await open(roster.coach), [
    [
      'cancel a session',
      3,
      [
        'Take attendance',
        /^Cancel this session/,
        type('Reason', 'Snow'),
        'Cancel session',
      ],
      'nothing can be marked',
    ],
    [
      'restore it',
      3,
      [/^16:00/, /^Restore this session/, 'Restore session'],
      'Rest present',
    ],
    [
      'mark two absent, with the usual riders',
      6,
      [
        'Take attendance',
        choose('Chan: Absent'),
        choose('Dami: Absent'),
        'Rest present',
        "Last time's riders",
        'Save 5 changes',
      ],
      'All saved',
    ],
    [
      'record a payment',
      3,
      ['1 Unpaid', 'Record: Bora', 'Record payment'],
      'Payment recorded',
    ],
    [
      'approve a makeup',
      2,
      ['1 Makeups', 'Approve Aram'],
      'Nothing is waiting',
    ],
    [
      'post news',
      2,
      [tab('News'), type('Message', 'No heating'), 'Send'],
      'No heating',
    ],
    ['pin news', 3, [tab('News'), /^No heating/, /^Pin to the top/], /pinned/i],
    [
      'add a class',
      7,
      [
        'Manage branch',
        /^Classes/,
        'New class',
        type('Class name', 'Falcons'),
        choose('Friday'),
        type('Start time', '4:30'),
        tick('Grade 3'),
        tick('Grade 4'),
        type('Seats', '11'),
        type('Monthly fee', '160,000'),
        'Create class',
      ],
      '11 seats left',
    ],
    [
      'find a family',
      3,
      ['Manage branch', /^Children/, /Parent of Chan/],
      'Call Parent of Chan',
    ],
    [
      'open the reported messages',
      2,
      [tab('News'), 'Reported messages'],
      'Reported messages',
    ],
  ]);
});

test("a parent's jobs take no more taps than in 1.0.0", async ({
  academy,
  open,
}) => {
  const roster = await academy.addRoster(['Aram']);
  await addAbsences(academy, roster);
  await academy.addClass(roster.branch, { title: 'Wolves', weekday: 1 });
  const door = await open(roster.coach);
  await door.tap('Take attendance');
  await door.choose('QR code');
  await door.text('0 of 1 present').waitFor();
  const picture = {
    name: 'door.png',
    mimeType: 'image/png',
    buffer: await door.page.screenshot(),
  };
  const scan = ({ page }) =>
    page.locator('input[type=file]').setInputFiles(picture);

  await expectNoMoreTaps(
    await open(roster.children[0].parent, { permissions: ['camera'] }),
    [
      ['check in', 1, ['Scan to check in', scan], 'Aram is checked in'],
      [
        'request a makeup',
        5,
        [
          tab('Attendance'),
          'Thu 14 Jan: Absent',
          'Request a makeup',
          choose(/^Sat 23 Jan/),
          'Send request',
        ],
        "Aram's makeup",
      ],
      [
        'enroll',
        4,
        [tab('Classes'), tab('Open'), 'Enroll in Wolves', 'Enroll and pay'],
        'Pay once',
      ],
      ['pay by card', 3, ['Pay', 'Pay once', payByCard], 'Payment complete'],
    ],
  );
});
