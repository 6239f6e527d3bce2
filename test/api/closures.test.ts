import { scheduleSessions } from '@hoopbell/backend/services/classes/schedule';
import { expect, test } from 'vitest';
import { managedBranch, NEEDS_A_SLOT } from '../support/classes';
import { classFields } from '../support/records';
import { mark, ride, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

test('cancelling a session frees riders, absences and makeups, and can be undone', async () => {
  const it = await managedBranch(academy);
  const { coach, session, aram, bora } = it;
  const guest = await it.addGuest(session);
  await save(coach, session, [
    { ...mark(aram, 'absent'), ...ride(aram) },
    mark(bora, 'excused'),
    ride(guest),
  ]);
  await Promise.all([it.cancel(session), it.cancel(session)]);

  expect(await it.calendar(aram)).toContain('21 16:00 cancelled Snow');
  expect(await it.told(aram, 'session_cancelled')).toEqual([
    'Tigers · Thu 21 Jan 16:00 · Snow\nTuition stays the same.',
  ]);
  expect(await guest.makeup()).toMatchObject(NEEDS_A_SLOT);
  const late = await save(coach, session, [mark(aram, 'absent')]);
  expect(late.body.code).toBe('session_cancelled');

  await coach.post(`/sessions/${session.id}/restore`);
  expect(await it.calendar(aram)).toContain('21 16:00 upcoming');
  expect(await storedMarks(coach, session)).toEqual({
    Aram: 'unmarked',
    Bora: 'excused',
  });
  expect(await it.told(bora, 'session_restored')).toHaveLength(1);
});

test('a session needs a reason to be cancelled, and nobody present', async () => {
  const it = await managedBranch(academy);
  expect((await it.cancel(it.session, ' ')).body.fields).toHaveProperty(
    'reason',
  );
  await save(it.coach, it.session, [mark(it.aram, 'present')]);
  expect((await it.cancel(it.session)).body.code).toBe('session_held');
});

test('reopening closed days leaves a session that was cancelled on its own', async () => {
  const it = await managedBranch(academy);
  const elsewhere = await managedBranch(academy);
  const sibling = await academy.addChild(it.aram.parent, { name: 'Ari' });
  await academy.addEnrollment(sibling, it.academyClass);
  const first = await it.on('2027-02-04');
  const guest = await it.addGuest(first);
  await save(it.coach, first, [ride(it.aram)]);
  await it.cancel(await it.on('2027-02-11'), 'Coach away');
  const { body: closure } = await it.close('2027.2.4', '20270211');

  expect((await it.calendar(it.aram, '2027-02')).slice(0, 3)).toEqual([
    '04 16:00 cancelled Seollal',
    '11 16:00 cancelled Coach away',
    '18 16:00 upcoming',
  ]);
  expect(await it.told(it.aram, 'days_closed')).toEqual([
    'Thu 4 Feb – Thu 11 Feb · Seollal\nTuition stays the same.',
  ]);
  expect(await guest.makeup()).toMatchObject(NEEDS_A_SLOT);
  expect((await elsewhere.on('2027-02-04')).status).toBe('scheduled');
  expect(await it.told(elsewhere.aram, 'days_closed')).toEqual([]);

  await it.coach.delete(`/closures/${closure.id}`);
  expect((await it.calendar(it.aram, '2027-02')).slice(0, 2)).toEqual([
    '04 16:00 upcoming',
    '11 16:00 cancelled Coach away',
  ]);
  expect(await it.told(it.aram, 'days_reopened')).toEqual([
    'Thu 4 Feb – Thu 11 Feb · Still cancelled: Tigers · Thu 11 Feb 16:00',
  ]);
  expect(await it.told(it.bora, 'days_reopened')).toHaveLength(1);
  expect(await it.told(guest, 'days_reopened')).toEqual([
    'Thu 4 Feb – Thu 11 Feb · Classes meet as usual',
  ]);
});

test('families hear of closing and reopening once, and not of a sheet or a refusal', async () => {
  const it = await managedBranch(academy);
  const heard = async () => [
    (await it.told(it.aram, 'days_closed')).length,
    (await it.told(it.aram, 'days_reopened')).length,
  ];
  const sheet = await it.coach.get(
    `/branches/${it.branch.id}/closure-impact?firstDay=2027-02-04&lastDay=2027-02-04`,
  );
  expect(sheet.status).toBe(200);
  expect(await heard()).toEqual([0, 0]);

  const { body: closure } = await it.close('2027-02-04', '2027-02-04');
  const path = `/closures/${closure.id}`;
  const { digest } = (await it.coach.get(`${path}/reopen-impact`)).body;
  const outdated = await it.coach.delete(path, {
    shownImpact: 'A'.repeat(digest.length),
  });
  expect(outdated.body.code).toBe('impact_changed');
  expect(await heard()).toEqual([1, 0]);

  await it.coach.delete(path, { shownImpact: digest });
  expect(await heard()).toEqual([1, 1]);
});

test('closing and reopening leave alone the sessions that are over', async () => {
  const it = await managedBranch(academy);
  await it.travelTo('2027-01-21T18:00');
  const { body: closure } = await it.close('2027-01-21', '2027-02-05');
  await it.travelTo('2027-01-30T09:00');
  await it.coach.delete(`/closures/${closure.id}`);
  expect((await it.calendar(it.aram)).slice(2)).toEqual([
    '21 16:00 not_recorded',
    '28 16:00 cancelled Seollal',
  ]);
  expect((await it.on('2027-02-04')).status).toBe('scheduled');
});

test('a closure holds for sessions generated, created or moved later', async () => {
  const it = await managedBranch(academy);
  await it.close('2027-02-04', '2027-02-04', 'Repairs');
  await it.close('2027-02-12', '2027-02-12', 'Tournament');
  await it.close('2027-05-03', '2027-05-09', 'Spring break');
  const away = await it.on('2027-02-18');
  await save(it.coach, away, [mark(it.aram, 'excused')]);
  await it.cancel(away, 'Coach away');

  await it.edit({ weekday: 5 });
  expect(await it.calendar(it.aram, '2027-02')).toEqual([
    '05 16:00 upcoming',
    '12 16:00 cancelled Tournament',
    '19 16:00 upcoming',
    '26 16:00 upcoming',
  ]);

  const added = await it.coach.post(
    `/branches/${it.branch.id}/classes`,
    classFields(),
  );
  expect(await academy.sessionOf(added.body, '2027-02-04')).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Repairs',
  });

  await it.travelTo('2027-03-01T09:00');
  await academy.runJobs();
  expect((await it.calendar(it.aram, '2027-05')).slice(0, 2)).toEqual([
    '07 16:00 cancelled Spring break',
    '14 16:00 upcoming',
  ]);
});

test('no session slips into days that are being closed at that moment', async () => {
  const branches = [];
  for (let round = 0; round < 6; round++)
    branches.push(await managedBranch(academy));
  for (const it of branches) await it.travelTo('2027-02-01T00:01');
  await Promise.all([
    ...branches.flatMap(it => [
      it.close('2027-03-26', '2027-04-09'),
      it.edit({ weekday: 5 }),
      it.coach.post(`/branches/${it.branch.id}/classes`, classFields()),
    ]),
    scheduleSessions(academy.context),
  ]);
  expect(
    await academy.sql`
      select s.status, count(*) from sessions s join classes c on c.id = s.class_id
      where c.branch_id = any(${branches.map(it => it.branch.id)})
        and s.date between '2027-03-26' and '2027-04-09' group by 1`,
  ).toEqual([{ status: 'cancelled', count: 30 }]);
});

test.each([
  ['2027-01-20', '2027-01-22', 'firstDay', /from today/],
  ['2027-03-01', '2028-03-01', 'lastDay', /a year ahead/],
  ['2027-03-02', '2027-03-01', 'lastDay', /before the first/],
  ['2027-02-09', '2027-02-12', 'firstDay', /already closed/],
  ['2027-02-01', '2027-02-28', 'firstDay', /already closed/],
])('closing %s to %s is refused', async (firstDay, lastDay, name, why) => {
  const it = await managedBranch(academy);
  await it.close('2027-02-06', '2027-02-09');
  expect((await it.close(firstDay, lastDay)).body.fields[name]).toMatch(why);
  const listed = await it.coach.get(`/branches/${it.branch.id}/closures`);
  expect(listed.body.items).toHaveLength(1);
});
