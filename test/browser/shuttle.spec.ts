import { announceRides } from '@hoopbell/backend/services/shuttle/announce';
import { expect, test } from '../support/browser';
import { MUST_BE_MET } from '../support/guardians';
import { numberedNames } from '../support/records';
import { storedMarks } from '../support/roster';
import { finish, start, tapEach } from '../support/runTaps';
import { addShuttleClass, atTime, leg, riderStates } from '../support/shuttle';

test('an afternoon with two vans and twelve children, watched from Home', async ({
  academy,
  open,
}) => {
  test.slow();
  const it = await addShuttleClass(academy, numberedNames(12));
  const [first, second] = [it.children.slice(0, 6), it.children.slice(6)];
  const [watched, missing, unmet, ...others] = first;
  const [collected, ...rest] = second;
  for (const child of first) await it.giveRide(child);
  for (const child of second)
    await it.giveRide(child, {
      toClass: leg(it.otherVan, it.park, '15:50'),
      home: leg(it.otherVan, it.gate, '17:15'),
    });
  for (const child of [watched, unmet])
    await child.parent.put(`/children/${child.id}/care-note`, MUST_BE_MET);
  await academy.sql`update branches set phone = '02-555-1234' where id = ${it.branch.id}`;

  const attendant = name =>
    academy.addAdmin(it.branch, { name, duty: 'attendant' });
  const one = await open(await attendant('Oh Miyoung'));
  const two = await open(await attendant('Shin Kyungae'));
  const mother = await open(watched.parent);
  const sees = text => expect(mother.text(text)).toBeVisible();

  /** Phones learn the time from their next answer. */
  async function clockTo(time) {
    await academy.setClock(atTime(time));
    await it.coach.signIn();
    const answered = ({ page }) =>
      page.waitForResponse(
        answer => answer.ok() && /\/(runs|home)\b/.test(answer.url()),
      );
    await Promise.all([
      ...[one, two, mother].map(answered),
      announceRides(academy.db, it.branch.id, watched.familyId),
    ]);
  }

  await test.step('to class', async () => {
    await sees('To be picked up at School gate');
    await one.tap('Open the run');
    await start(one, 'Park Youngsik');
    await one.tap('Child 01: Boarded');
    await sees('Boarded at School gate');
    // A second undoing would take back the start.
    await one.button('Undo').dblclick();
    await sees('Pick-up planned');
    await tapEach(one, [watched, unmet, ...others], 'Boarded');
    await sees('On the way to class');
    await one.tap('Child 02: Not at the stop');
    await expect(one.button('Call Parent of Child 02')).toBeVisible();
    await one.tap('Done');
    await one.tap('Everybody off at the gym (5)');
    await finish(one);
    await sees('Got off at the gym');

    // Once the first van's finish is heard of, its run joins the list and the second's leads.
    await expect(two.button(/Van 1 · To class/)).toBeVisible();
    await two.tap('Open the run');
    await start(two, 'Cho Byungho');
    await tapEach(two, second, 'Boarded');
    await two.tap('Everybody off at the gym (6)');
    await finish(two);
  });

  const coach = await open(it.coach);
  await test.step('at the gym', async () => {
    const father = await open(collected.parent);
    await father.tap('Child 07: Not riding today');
    await father.tap(/^Home 17:15/);
    await expect(father.text('Not riding home')).toBeVisible();
    await father.close();

    await coach.tap('Take attendance');
    await expect(coach.button(/Child 07.*No ride home/)).toBeVisible();
    await coach.tap('Rest present');
    await coach.tap('Save 11 changes');
    await sees('Present at Tigers');
    expect(await storedMarks(it.coach, it.session)).toMatchObject({
      [missing.name]: 'unmarked+shuttle',
      [collected.name]: 'present+shuttle',
    });
    await coach.choose('Child 02: Absent');
    await coach.tap('Save 1 change');
    await expect(coach.text('All saved')).toBeVisible();
    await coach.tap('Back');
  });

  await test.step('home', async () => {
    for (const phone of [one, two]) await phone.tap('Back');
    await clockTo('17:11');
    await expect(mother.button('Call the branch')).toBeVisible();
    await one.tap('Open the run');
    await start(one);
    await expect(one.button('Child 02 Absent')).toBeVisible();
    await one.tap('Everybody boarded (5)');
    await sees('On the way home');
    await sees('To be met by grandmother');

    await two.tap('Open the run');
    await start(two);
    await two.tap('Everybody boarded (5)');
    await tapEach(two, rest, 'Got off');
    await finish(two);

    await tapEach(one, [...others, watched], 'Got off');
    await one.tap('Kim Soonja · grandmother');
    await sees('Got off, met by Kim Soonja');
    await one.tap('Child 03: Got off');
    await one.tap('Nobody came');
    await one.tap('Done');
    await expect(one.button('Check the van and finish')).toBeDisabled();
    await expect(
      coach.text('Child 03: Nobody came · still aboard'),
    ).toBeVisible();
    await one.tap('Child 03: Hand over');
    await one.tap('Return to staff at the gym');
    await one.choose('Han Sangwoo');
    await one.tap('Hand over');
    await finish(one);
  });

  await expect
    .poll(async () =>
      (await it.day()).items.map(
        run => `${run.status} ${run.driver}, ${run.attendant}`,
      ),
    )
    .toEqual(
      Array(2)
        .fill([
          'finished Park Youngsik, Oh Miyoung',
          'finished Cho Byungho, Shin Kyungae',
        ])
        .flat(),
    );
  expect(riderStates(await it.run('home'))).toMatchObject({
    'Child 01': 'got_off',
    'Child 02': 'absent',
    'Child 03': 'returned',
  });
  await expect(mother.text(/Child (?!01)/)).toBeHidden();
});

test('a manager sets up the shuttle, answers a request and places a ticked child', async ({
  academy,
  open,
}) => {
  const {
    coach,
    session,
    children: [aram],
  } = await academy.addRoster(['Aram', 'Bora']);
  const manager = await open(coach);
  await manager.tap('Manage branch');
  await manager.tap(/^More/);
  await manager.tap(/^Vans and stops/);
  await manager.tap('Add a van');
  await manager.fill('Name', 'Van 1');
  await manager.fill('Seats for children', '1');
  await manager.tap('Save');
  await expect(manager.button('Van 1 1 seat')).toBeVisible();

  const parent = await open(aram.parent);
  await parent.tab('My page');
  await parent.tap('Shuttle');
  await parent.tap('Ask for a ride');
  await parent.role('checkbox', 'Home').click();
  await parent.tap('Stop: Choose a stop');
  await parent.choose('Another place');
  await parent.tap('Send the request');
  await expect(parent.text('Say where the van should stop.')).toBeVisible();
  await parent.fill('Note to the branch', 'By the library');
  await parent.tap('Send the request');
  await expect
    .poll(() => academy.sql`select from ride_requests`)
    .toHaveLength(1);

  await manager.relaunch();
  await manager.tap('1 usual ride is waiting for you');
  await manager.tap(/^Aram The family asks/);
  await manager.tap('Stop: Choose a stop');
  await manager.fill('Find a stop', 'Library');
  await manager.tap('Add the stop “Library”');
  await expect(manager.page.getByRole('dialog')).toHaveCount(0);
  await manager.fill('Drop-off time', '420');
  await manager.tap('Save');
  await expect(
    manager.text('Drop-off must be after the class ends.'),
  ).toBeVisible();
  await manager.fill('Drop-off time', '520');
  await manager.tap('Save');
  await expect(parent.text('Home: 17:20 · Library · Van 1')).toBeVisible();

  await manager.relaunch();
  await manager.tap('Take attendance');
  await expect(manager.role('checkbox', 'Aram: Shuttle')).toBeChecked();
  await manager.role('checkbox', 'Bora: Shuttle').click();
  await manager.tap('Save 1 change');
  await manager.tap('Back');
  await manager.tap('Bora: Place');
  await manager.role('checkbox', 'To class').click();
  await manager.tap('Stop: Choose a stop');
  await manager.choose('Library');
  await expect(manager.field('Drop-off time')).toHaveValue('17:20');
  await expect(
    manager.text('Van 1 has 2 riders, and seats for 1.'),
  ).toBeVisible();
  await manager.tap('Save');

  await expect(manager.button(/Van 1 · Home.*seats for 1/)).toBeVisible();
  await expect(manager.text('1 ticked child has no stop')).toBeHidden();

  await manager.page.goto(
    `${academy.url}/app/usual-ride?enrollmentId=${aram.enrollment.id}`,
  );
  await manager.tap('End the usual ride');
  await manager.page
    .getByRole('dialog')
    .locator(manager.role('button', 'End the usual ride'))
    .click();
  await expect(parent.text('No usual ride')).toBeVisible();
  expect(await storedMarks(coach, session)).toEqual({
    Aram: 'unmarked',
    Bora: 'unmarked+shuttle',
  });
});
