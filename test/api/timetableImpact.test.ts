import { childNames } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { managedBranch, NEEDS_A_SLOT } from '../support/classes';
import { classFields } from '../support/records';
import { mark, ride, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

const editImpact = async (it, changes) =>
  (
    await it.coach.get(
      `/classes/${it.academyClass.id}/edit-impact?${new URLSearchParams(classFields(changes))}`,
    )
  ).body;

test.each([
  [
    'cancelling',
    (_, session) => [
      `/sessions/${session.id}/cancel-impact`,
      `/sessions/${session.id}/cancel`,
      {},
    ],
  ],
  [
    'closing',
    ({ branch }, { date }) => [
      `/branches/${branch.id}/closure-impact?firstDay=${date}&lastDay=${date}`,
      `/branches/${branch.id}/closures`,
      { firstDay: date, lastDay: date },
    ],
  ],
])(
  '%s names its riders and guests beforehand, and is refused once there are others',
  async (_, calls) => {
    const it = await managedBranch(academy);
    const session = await it.on('2027-01-28');
    const [ask, act, days] = calls(it, session);
    const guest = await it.addGuest(session);
    await save(it.coach, session, [ride(it.aram)]);
    const confirm = ({ digest }) =>
      it.coach.post(act, { ...days, reason: 'Snow', shownImpact: digest });

    const shown = (await it.coach.get(ask)).body;
    expect(shown).toMatchObject({
      ridesCleared: [{ childName: 'Aram' }],
      slotsLost: [{ childName: 'Guest' }],
    });
    await save(it.coach, session, [ride(it.bora)]);
    expect((await confirm(shown)).body.code).toBe('impact_changed');
    expect(await it.calendar(it.aram)).toContain('28 16:00 upcoming shuttle');
    expect(await it.told(guest, 'makeup_slot_lost')).toEqual([]);

    await confirm((await it.coach.get(ask)).body);
    expect(await guest.makeup()).toMatchObject(NEEDS_A_SLOT);
  },
);

test('a closure names each rider once, and namesakes as two', async () => {
  const it = await managedBranch(academy);
  const namesake = await it.join('Aram', '2027-01', 'once');
  for (const date of ['2027-01-28', '2027-02-04'])
    await save(it.coach, await it.on(date), [ride(it.aram), ride(namesake)]);
  const { body } = await it.coach.get(
    `/branches/${it.branch.id}/closure-impact?firstDay=2027-01-28&lastDay=2027-02-04`,
  );
  expect(body.ridesCleared).toHaveLength(4);
  expect(childNames(body.ridesCleared)).toBe('Aram, Aram');
});

test('cancelling a past session names the absences and makeups that go with it', async () => {
  const it = await managedBranch(academy);
  const { missedSessionId } = await (
    await it.addGuest(await it.on('2027-01-28'))
  ).makeup();
  const guest = [{ childName: 'Guest', date: '2027-01-19' }];
  expect(
    (await it.coach.get(`/sessions/${missedSessionId}/cancel-impact`)).body,
  ).toMatchObject({
    marksCleared: guest,
    makeupsWithdrawn: guest,
    slotsLost: [],
  });
});

test('a session that has moved since it was shown is not cancelled', async () => {
  const it = await managedBranch(academy);
  const { id, date } = await it.on('2027-01-28');
  await it.edit({ weekday: 5 });
  const late = await it.coach.post(`/sessions/${id}/cancel`, {
    reason: 'Snow',
    date,
    startTime: '16:00',
  });
  expect(late.body.code).toBe('session_moved');
  expect(await it.calendar(it.aram)).toContain('29 16:00 upcoming');
});

test('a cancellation stays with its day when the class moves, and holds again if it moves back', async () => {
  const it = await managedBranch(academy);
  await it.cancel(await it.on('2027-01-28'), 'Coach away');
  await save(it.coach, await it.on('2027-02-04'), [mark(it.bora, 'excused')]);
  expect(await editImpact(it, { weekday: 3 })).toMatchObject({
    sessionsBackOn: [{ date: '2027-01-28', reason: 'Coach away' }],
    marksCleared: [{ childName: 'Bora' }],
  });

  await it.edit({ weekday: 3 });
  expect((await it.calendar(it.aram)).at(-1)).toBe('27 16:00 upcoming');
  expect(await it.told(it.aram, 'session_restored')).toEqual([
    'Tigers · Wed 27 Jan 16:00',
  ]);

  await it.edit({ weekday: 4 });
  await it.edit({ startTime: '17:00' });
  expect((await it.calendar(it.aram)).at(-1)).toBe(
    '28 17:00 cancelled Coach away',
  );
  expect(await it.told(it.aram, 'session_cancelled')).toHaveLength(2);
});

test('a new fee names the invoices that a cut lowers, and the families that a rise must ask', async () => {
  const it = await managedBranch(academy);
  await it.join('Chan', '2027-02');
  await it.join('Dami', '2027-01', 'autopay');
  expect(await editImpact(it, { monthlyFee: 150_000 })).toMatchObject({
    invoicesChanged: [
      { childName: 'Chan', month: '2027-02', was: 160_000, amount: 150_000 },
    ],
    consentsNeeded: [],
  });
  expect(await editImpact(it, { monthlyFee: 180_000 })).toMatchObject({
    invoicesChanged: [],
    consentsNeeded: [{ childName: 'Dami' }],
  });
  expect(await it.told(it.aram, 'fee_changed')).toEqual([]);
});

test("an edit from a second phone does not undo the first one's", async () => {
  const { coach, branch, edit } = await managedBranch(academy);
  const [{ revision }] = (await coach.get(`/branches/${branch.id}/timetable`))
    .body.items;
  expect((await edit({ revision, monthlyFee: 150_000 })).status).toBe(200);
  expect((await edit({ revision, title: 'Lions' })).body.code).toBe(
    'edited_meanwhile',
  );

  const path = `/branches/${branch.id}/details`;
  const shown = (await coach.get(path)).body;
  const answers = await Promise.all([
    coach.put(path, { ...shown, phone: '02-555-0134' }),
    coach.put(path, { ...shown, address: '12 Teheran-ro' }),
  ]);
  expect(answers.map(each => each.status).sort()).toEqual([200, 409]);
});
