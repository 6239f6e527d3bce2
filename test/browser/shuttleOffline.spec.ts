import { expect, test } from '../support/browser';
import { CARE_NOTE, MUST_BE_MET } from '../support/guardians';
import { isApi, onDisk, signIn } from '../support/phone';
import { ride, save } from '../support/roster';
import { finish, start, tapEach } from '../support/runTaps';
import { addShuttleClass, riderStates } from '../support/shuttle';

test('a run with no signal outlasts a reload and an expired sign-in, and is sent once', async ({
  academy,
  open,
}) => {
  const it = await addShuttleClass(academy, ['Aram', 'Bora', 'Walker']);
  const [aram, bora] = it.children;
  for (const child of [aram, bora]) await it.giveRide(child, { toClass: null });
  await aram.parent.put(`/children/${aram.id}/care-note`, MUST_BE_MET);
  const attendant = await academy.addAdmin(it.branch, { duty: 'attendant' });
  const phone = await open(attendant);
  for (const read of ['/runs', '/pupils', '/care-notes'])
    await expect.poll(() => onDisk(phone)).toContain(read);

  await phone.context.setOffline(true);
  await phone.tap('Open the run');
  await start(phone, 'Park Youngsik');
  await phone.button('Bora: Boarded').dblclick();
  await phone.tap('Aram: Boarded');
  await phone.tap('Board another child');
  await phone.tap('Walker: Boarded');
  await expect(phone.text('4 unsent')).toBeVisible();
  await it.giveRide(bora, { toClass: null, home: null });

  // An installed app has its own files. This build fetches them, so only the API stays cut off.
  await phone.context.route(isApi, route => route.abort());
  await phone.context.setOffline(false);
  await phone.page.reload();
  await expect(phone.text('3 children are still aboard')).toBeVisible();
  await tapEach(phone, it.children.toReversed(), 'Got off');
  await phone.tap('Kim Soonja · grandmother');
  await finish(phone);
  await expect(phone.text('8 unsent')).toBeVisible();
  expect((await it.run('home')).events).toEqual([]);

  await academy.sql`update devices set expires_at = created_at where parent_id = ${attendant.id}`;
  await phone.context.unroute(isApi);
  await expect(phone.text(/signed out/i)).toBeVisible();
  await expect.poll(() => onDisk(phone)).not.toContain('Walker');
  const loseAnswer = async route => {
    await route.fetch();
    await route.abort();
  };
  await phone.context.route('**/events', loseAnswer, { times: 1 });
  await signIn(phone, attendant);

  await expect.poll(async () => (await it.run('home')).status).toBe('finished');
  await expect(phone.text(/unsent/)).toBeHidden({ timeout: 15_000 });
  const run = await it.run('home');
  expect(run.events).toHaveLength(8);
  expect(riderStates(run)).toEqual({
    Aram: 'got_off',
    Bora: 'got_off',
    Walker: 'got_off',
  });
});

test("with no signal an attendant reads a new rider's care note and shares the list, which is logged; removed, her phone forgets him", async ({
  academy,
  open,
}) => {
  const it = await addShuttleClass(academy, ['Aram']);
  const [aram] = it.children;
  await it.giveRide(aram, { toClass: null });
  const chan = await academy.addChild(aram.parent, { name: 'Chanwoo' });
  await aram.parent.put(`/children/${chan.id}/care-note`, CARE_NOTE);
  const attendant = await academy.addAdmin(it.branch, { duty: 'attendant' });
  const phone = await open(attendant);
  for (const read of ['/runs', '/pupils', '/care-notes'])
    await expect.poll(() => onDisk(phone)).toContain(read);
  await phone.tab('My page');

  const enrollment = await academy.addEnrollment(chan, it.academyClass);
  await it.giveRide({ enrollment }, { toClass: null });
  for (const kept of ['Chanwoo', 'Peanuts'])
    await expect.poll(() => onDisk(phone)).toContain(kept);
  await phone.context.setOffline(true);
  await phone.tab('Shuttle');
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.tap(/^Share.*Van 1/);
  await phone.tap('Open the run');
  await phone.tap(/^Chanwoo Health note/);
  await expect(phone.text('Peanuts')).toBeVisible();
  await phone.tap('Boarded');

  await phone.context.setOffline(false);
  await expect
    .poll(async () => riderStates(await it.run('home')).Chanwoo)
    .toBe('aboard');
  const exported = `/branches/${it.branch.id}/audit?topic=exported`;
  await expect
    .poll(async () => (await it.coach.get(exported)).body.items)
    .toMatchObject([{ action: 'riders.shared', actorId: attendant.id }]);
  await it.coach.delete(`/branches/${it.branch.id}/staff/${attendant.id}`);
  await expect.poll(() => onDisk(phone)).not.toMatch(/Chanwoo|Peanuts/);
});

test('with no signal, a child with no stop is called out unless boarded for home', async ({
  academy,
  open,
}) => {
  const it = await addShuttleClass(academy, ['Aram', 'Bora']);
  const [aram, bora] = it.children;
  await it.giveRide(aram, { toClass: null });
  await save(it.coach, it.session, [ride(bora)]);
  const phone = await open(
    await academy.addAdmin(it.branch, { duty: 'attendant' }),
  );
  const callOut = phone.text('1 ticked child has no stop');
  await expect(callOut).toBeVisible();
  await expect.poll(() => onDisk(phone)).toContain('/pupils');

  await phone.context.setOffline(true);
  await phone.tap('Open the run');
  await phone.tap('Board another child');
  await phone.role('dialog').getByRole('button', { name: /^Bora/ }).click();
  await phone.tap('Back');
  await expect(phone.button('Open the run')).toBeVisible();
  await expect(callOut).toBeHidden();

  await phone.context.setOffline(false);
  await expect
    .poll(async () => riderStates(await it.run('home')).Bora)
    .toBe('aboard');
  await phone.relaunch();
  await phone.tap('Open the run');
  await expect(phone.button('Bora: Got off')).toBeVisible();
  await phone.context.setOffline(true);
  await phone.tap(/^Bora(?!:)/);
  await phone.role('dialog').getByRole('button', { name: /^Undo/ }).click();
  await phone.tap('Back');
  await expect(callOut).toBeVisible();
});
