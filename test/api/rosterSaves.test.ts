import { expect, test } from 'vitest';
import { socketFor } from '../support/http';
import { addAbsences, approve, askMakeup } from '../support/makeups';
import { mark, ride, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { addShuttleClass } from '../support/shuttle';

const academy = await sharedAcademy();

test('a tick made before a colleague ticked and unticked is a clash, until it is made knowingly', async () => {
  const {
    branch,
    coach,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  const tick = seen =>
    save(coach, session, [
      { childId: a.id, shuttle: { from: false, to: true, seen } },
    ]);
  const colleague = await academy.addAdmin(branch, { name: 'Yoon Mira' });
  await save(colleague, session, [ride(a)]);
  await save(colleague, session, [ride(a, false)]);
  await save(coach, session, [mark(a, 'present')]);

  const { body } = await tick(0);
  expect(body).toMatchObject({
    code: 'roster_clash',
    details: [{ field: 'shuttle', mine: true, theirs: false, by: 'Yoon Mira' }],
  });
  expect(await storedMarks(coach, session)).toEqual({ A: 'present' });

  const saved = await tick(body.details[0].revision);
  expect(saved.body.items).toMatchObject([{ shuttle: true }]);
  expect(saved.body).toEqual(
    (await coach.get(`/sessions/${session.id}/roster`)).body,
  );
});

test("a coach can ask whether their own save was stored, and gets a colleague's correction with the answer", async () => {
  const {
    branch,
    coach,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  const colleague = await academy.addAdmin(branch);
  const ask = async who =>
    (await who.get(`/sessions/${session.id}/save-outcome?key=first`)).body;
  expect((await ask(coach)).revision).toBeNull();

  const { body } = await save(coach, session, [mark(a, 'absent')], 'first');
  await save(colleague, session, [mark(a, 'excused', 'absent')]);
  expect(await ask(coach)).toMatchObject({
    revision: body.items[0].revisions.status,
    roster: { items: [{ status: 'excused' }] },
  });
  expect((await ask(colleague)).revision).toBeNull();
});

test('a save withdraws only the makeups that it names, and marking absent again restores them', async () => {
  const roster = await academy.addRoster(['A', 'B']);
  const {
    coach,
    children: [a, b],
  } = roster;
  const { missed, slot } = await addAbsences(academy, roster);
  const request = (await askMakeup(a, missed, slot)).body;
  await approve(coach, request);
  const told = await academy.sentTo(a.parent.id);
  const excuse = withdrawMakeups =>
    coach.patch(`/sessions/${missed.id}/roster`, {
      changes: [a, b].map(child => mark(child, 'excused', 'absent')),
      withdrawMakeups,
    });

  expect((await excuse([])).body).toMatchObject({
    code: 'makeup_at_stake',
    details: [
      {
        id: request.id,
        name: 'A',
        approved: true,
        slot: { title: 'Bears', date: '2027-01-23' },
      },
    ],
  });
  expect(await storedMarks(coach, missed)).toEqual({
    A: 'absent',
    B: 'absent',
  });
  expect(await storedMarks(coach, slot)).toEqual({ A: 'unmarked' });
  expect(await academy.sentTo(a.parent.id)).toEqual(told);

  expect((await excuse([request.id])).status).toBe(200);
  expect(await storedMarks(coach, slot)).toEqual({});
  await save(coach, missed, [mark(a, 'absent', 'excused')]);
  expect(await storedMarks(coach, slot)).toEqual({ A: 'unmarked' });
});

test('a cancelled enrollment reaches open rosters, and a save names that child but no stranger', async () => {
  const {
    coach,
    academyClass,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  const [stranger] = (await academy.addRoster(['Stranger'])).children;
  const chan = await academy.addChild(a.parent, { name: 'Chan' });
  const { enrollment } = (
    await a.parent.post('/enrollments', {
      childId: chan.id,
      classId: academyClass.id,
      startMonth: '2027-01',
    })
  ).body;
  const staff = await socketFor(academy.url, coach.accessToken);
  await a.parent.post(`/enrollments/${enrollment.id}/cancel`);
  await expect
    .poll(() => staff.events)
    .toContainEqual({ type: 'roster', sessionId: session.id });

  const { status, body } = await save(
    coach,
    session,
    [a, chan, stranger].map(child => mark(child, 'present')),
  );
  expect(status).toBe(422);
  expect(body.message).toContain('no longer on this roster (Chan)');
  expect(body.details).toEqual([
    { childId: chan.id, name: 'Chan' },
    { childId: stranger.id, name: '' },
  ]);
  expect(await storedMarks(coach, session)).toEqual({ A: 'unmarked' });
});

test("a save's answer has the trips as the save has left them", async () => {
  const it = await addShuttleClass(academy, ['Aram']);
  await it.giveRide(it.children[0]);
  const { body } = await save(it.coach, it.session, [
    mark(it.children[0], 'absent'),
  ]);
  expect(body.items[0].trips.map(trip => trip.reason)).toEqual([
    'absent',
    'absent',
  ]);
  expect(body).toEqual(
    (await it.coach.get(`/sessions/${it.session.id}/roster`)).body,
  );
});
