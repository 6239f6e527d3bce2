import { PDFDocument } from '@cantoo/pdf-lib';
import { raiseRunAlerts } from '@hoopbell/backend/services/shuttle/alerts';
import {
  classesApi,
  everybodyAtGym,
  tripFlag,
  wordNotice,
} from '@hoopbell/domain';
import { describe, expect, test } from 'vitest';
import { callAs } from '../access/world';
import { TODAY } from '../support/academy';
import { mark, ride, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { rowsIn } from '../support/sheets';
import {
  addShuttleClass,
  atTime,
  fact,
  finished,
  leg,
  riderStates,
  started,
} from '../support/shuttle';

const academy = await sharedAcademy();

async function afternoon() {
  const it = await addShuttleClass(academy, ['Aram', 'Bora', 'Walker']);
  const [aram, bora, walker] = it.children;
  for (const child of [aram, bora]) await it.giveRide(child);
  return {
    ...it,
    aram,
    bora,
    walker,
    there: await it.run('to_class'),
    home: await it.run('home'),
  };
}

/** An account's notices of some kinds, oldest first. */
const told = async ({ id }, kinds) =>
  (
    await academy.sql`select kind, data from notices where parent_id = ${id} and kind ~ ${kinds} order by id`
  ).map(notice => wordNotice(notice, 'en').title);

describe('a run', () => {
  test('finishes only once nobody is aboard or unaccounted for, and both checks are confirmed', async () => {
    const { send, home, aram, bora } = await afternoon();
    const status = async (...events) => (await send(home, ...events)).status;
    expect(
      await status(
        started('17:01'),
        fact('17:02', 'boarded', aram),
        finished('17:03'),
      ),
    ).toBe('started');
    expect(
      await status(fact('17:20', 'got_off', aram), finished('17:21')),
    ).toBe('started');
    expect(await status(fact('17:22', 'no_show', bora))).toBe('started');
    expect(
      await status(
        finished('17:23', { beltsChecked: false }),
        finished('17:24', { vanChecked: false }),
      ),
    ).toBe('started');
    expect(await status(finished('17:25'))).toBe('finished');
  });

  test('is reopened by a late boarding, which alerts the staff once, and not by a later tick', async () => {
    const it = await afternoon();
    const { send, home, aram, bora } = it;
    await send(
      home,
      started('17:01'),
      fact('17:05', 'no_show', aram),
      fact('17:05', 'no_show', bora),
      finished('17:30'),
    );
    await it.giveRide(it.walker);
    expect(await it.run('home')).toMatchObject({
      status: 'finished',
      riders: [{}, {}, { reason: 'too_late' }],
    });

    const late = fact('17:02', 'boarded', aram);
    await Promise.all([send(home, late), send(home, late, late)]);
    const run = await it.run('home');
    expect([run.status, run.reopened, run.events.length]).toEqual([
      'started',
      true,
      5,
    ]);
    expect(riderStates(run)).toEqual({
      Aram: 'aboard',
      Bora: 'no_show',
      Walker: 'waiting',
    });
    expect(await told(it.coach, '^run_')).toEqual([
      'Aram may still be on Van 1',
    ]);
  });

  test('keeps a child aboard, with his stop, when his tick, enrollment and class go', async () => {
    const it = await afternoon();
    await it.send(it.there, fact('15:45', 'boarded', it.aram));
    await save(it.coach, it.session, [
      { ...ride(it.aram, false), ...mark(it.aram, 'absent') },
      mark(it.bora, 'excused'),
    ]);
    expect(riderStates(await it.run('to_class'))).toEqual({
      Aram: 'aboard',
      Bora: 'excused',
    });

    const retired = await callAs(it.coach, classesApi.retireClass, {
      id: it.academyClass.id,
      lastMonth: null,
    });
    expect(retired.status).toBeLessThan(300);
    expect((await it.day()).items).toMatchObject([
      {
        riders: [
          { name: 'Aram', state: 'aboard', stopName: 'School gate' },
          {},
        ],
      },
      { direction: 'home' },
    ]);
    expect((await it.aram.parent.get('/home')).body.trips).toMatchObject([
      { state: 'aboard' },
      { direction: 'home' },
    ]);
    expect(
      (await it.coach.get(`/branches/${it.branch.id}/care-notes`)).body.items,
    ).toContainEqual(expect.objectContaining({ childId: it.aram.id }));
  });

  test('still takes home a child whose enrollment ends after the van has picked him up', async () => {
    const it = await afternoon();
    await it.send(it.there, fact('15:45', 'boarded', it.aram));
    for (const { enrollment, parent } of [it.aram, it.bora]) {
      await academy.sql`update enrollments set status = 'pending' where id = ${enrollment.id}`;
      expect(
        (await parent.post(`/enrollments/${enrollment.id}/cancel`)).status,
      ).toBeLessThan(300);
    }
    expect(riderStates(await it.run('home'))).toEqual({ Aram: 'waiting' });
    expect((await it.day('2027-01-28')).items).toEqual([]);
  });

  test('still takes home a child who came by van and is marked absent, and the roster says so', async () => {
    const it = await afternoon();
    const flags = async () =>
      (await it.coach.get(`/sessions/${it.session.id}/roster`)).body.items.map(
        tripFlag,
      );
    await it.send(it.there, fact('15:45', 'boarded', it.aram));
    expect(await flags()).toEqual(['onTheVan', undefined, undefined]);
    await save(it.coach, it.session, [
      mark(it.aram, 'absent'),
      mark(it.bora, 'absent'),
    ]);
    expect(await flags()).toEqual(['cameByVan', undefined, undefined]);
    expect(riderStates(await it.run('home'))).toEqual({
      Aram: 'waiting',
      Bora: 'absent',
    });
  });

  test('boards with one tap nobody who missed the van or is marked absent, until they are marked present', async () => {
    const it = await afternoon();
    const everybody = async () =>
      everybodyAtGym(await it.run('home')).map(rider => rider.name);
    await it.send(
      it.there,
      fact('15:45', 'boarded', it.aram),
      fact('15:46', 'no_show', it.bora),
    );
    expect(await everybody()).toEqual(['Aram']);
    await save(it.coach, it.session, [
      mark(it.aram, 'absent'),
      mark(it.bora, 'present'),
    ]);
    expect(await everybody()).toEqual(['Bora']);
  });

  const cancelSession = it =>
    callAs(it.coach, classesApi.cancelSession, {
      id: it.session.id,
      reason: 'A burst pipe',
    });

  test.each([
    ['cancelled', cancelSession],
    [
      'closed',
      it =>
        callAs(it.coach, classesApi.closeDays, {
          id: it.branch.id,
          firstDay: TODAY,
          lastDay: TODAY,
          reason: 'A burst pipe',
        }),
    ],
    [
      'retired',
      it =>
        callAs(it.coach, classesApi.retireClass, {
          id: it.academyClass.id,
          lastMonth: null,
        }),
    ],
    [
      'moved to another day',
      it =>
        callAs(it.coach, classesApi.editClass, {
          ...it.academyClass,
          weekday: 5,
        }),
    ],
  ])(
    'still takes home a child whose class is %s after the van has picked him up',
    async (_, change) => {
      const it = await afternoon();
      await it.send(it.there, fact('15:45', 'boarded', it.aram));
      expect((await change(it)).status).toBeLessThan(300);
      await it.send(it.there, fact('15:47', 'got_off', it.aram));

      expect((await it.run('home'))?.riders[0]).toMatchObject({
        name: 'Aram',
        state: 'waiting',
        stopName: 'Central Park',
      });
      await it.send(it.home, fact('15:48', 'boarded', it.aram));
      expect((await it.aram.parent.get('/home')).body.trips).toMatchObject([
        { state: 'got_off' },
        { state: 'aboard', stopName: 'Central Park' },
      ]);
    },
  );

  test('that hears late of a cancellation takes its riders home, and calls out one who has no ride', async () => {
    const it = await afternoon();
    await it.giveRide(it.walker, { home: null });
    await it.send(it.there, fact('15:44', 'boarded', it.walker));
    expect(
      (await callAs(it.coach, classesApi.cancelImpact, { id: it.session.id }))
        .body,
    ).toMatchObject({
      pickedUp: [{ childName: 'Walker' }],
      ridesCleared: [{ childName: 'Aram' }, { childName: 'Bora' }],
    });
    await cancelSession(it);
    await it.send(it.there, fact('15:45', 'boarded', it.aram));

    expect(riderStates(await it.run('home'))).toEqual({ Aram: 'waiting' });
    await raiseRunAlerts(academy.context);
    expect(await told(it.coach, '^run_')).toEqual([
      'Walker has no class, and no ride home',
    ]);
  });

  test('offers for boarding a child who came by van and has no place left', async () => {
    const it = await afternoon();
    await it.send(it.there, fact('15:45', 'boarded', it.aram));
    await academy.sql`update enrollments set status = 'ended', last_day = '2027-01-20' where class_id = ${it.academyClass.id}`;
    expect(
      (await it.coach.get(`/branches/${it.branch.id}/pupils`)).body.items,
    ).toMatchObject([{ name: 'Aram' }]);
  });

  test('takes a child on the spot, which flags the roster and frees his own van', async () => {
    const it = await afternoon();
    await it.giveRide(it.bora, { home: leg(it.otherVan, it.park, '17:20') });
    const boarding = fact('17:05', 'boarded', it.walker);
    await it.send(it.home, boarding, fact('17:05', 'boarded', it.bora));
    const row = (
      await it.coach.get(`/sessions/${it.session.id}/roster`)
    ).body.items.at(-1);
    expect([row.shuttle, tripFlag(row)]).toEqual([false, 'unplanned']);
    expect(riderStates(await it.run('home', it.otherVan))).toEqual({
      Bora: 'other_van',
    });

    const run = await it.send(
      it.home,
      fact('17:06', 'undone', null, { eventId: boarding.id }),
    );
    expect(riderStates(run)).toEqual({ Aram: 'waiting', Bora: 'aboard' });
    expect(await told(it.walker.parent, 'ride_news')).toEqual([
      'Walker is on the van home',
      'Correction: Walker has no record on the van',
    ]);
  });

  test('tells two riders of one name apart', async () => {
    const it = await afternoon();
    await academy.sql`update children set name = 'Aram' where id = ${it.bora.id}`;
    expect(Object.keys(riderStates(await it.run('home'))).sort()).toEqual([
      'Aram (Parent of Aram)',
      'Aram (Parent of Bora)',
    ]);
  });

  test('tells a rider from a child of that name who walks, or has no stop', async () => {
    const { coach, branch, session, walker, ...it } = await afternoon();
    await academy.sql`update children set name = 'Aram' where id = ${walker.id}`;
    await save(coach, session, [ride(walker)]);
    const pupils = (await coach.get(`/branches/${branch.id}/pupils`)).body
      .items;
    expect(pupils.map(pupil => pupil.name).sort()).toEqual([
      'Aram (Parent of Aram)',
      'Aram (Parent of Walker)',
      'Bora',
    ]);
    expect(Object.keys(riderStates(await it.run('home'))).sort()).toEqual([
      'Aram (Parent of Aram)',
      'Bora',
    ]);
    expect((await it.day()).unplaced).toMatchObject([
      { name: 'Aram (Parent of Walker)' },
    ]);
  });

  test('tells a family of a missed stop, and of a child whom nobody met', async () => {
    const { send, there, home, aram } = await afternoon();
    await send(there, fact('15:50', 'no_show', aram));
    await send(
      home,
      fact('17:05', 'boarded', aram),
      fact('17:20', 'not_met', aram),
    );
    expect(
      (await send(home, fact('17:40', 'returned', aram))).fields,
    ).toHaveProperty(['events.0.metBy']);
    await send(home, fact('17:40', 'returned', aram, { metBy: 'Han Sangwoo' }));
    expect(await told(aram.parent, 'ride_news')).toEqual([
      'Aram was not at the stop',
      'Aram was not met, and stays on the van',
      'Aram was brought back to the gym',
    ]);
  });

  test("refuses another branch's child and a time yet to come, and stores none of that batch", async () => {
    const [it, other] = [await afternoon(), await afternoon()];
    const good = fact('17:05', 'boarded', it.aram);
    expect(
      await it.send(it.home, good, fact('17:05', 'boarded', other.aram)),
    ).toMatchObject({ code: 'unknown_rider' });
    expect(
      await it.send(it.home, { ...good, at: '2027-03-01T00:00:00Z' }),
    ).toMatchObject({ code: 'event_in_future' });
    expect((await it.run('home')).events).toEqual([]);
  });
});

test('staff are alerted once of each thing that is overdue, and not before', async () => {
  const it = await afternoon();
  const { send, there, home, aram, bora, coach } = it;
  let heard = 0;
  async function newAlertsAt(time) {
    await academy.setClock(atTime(time));
    await Promise.all([
      raiseRunAlerts(academy.context),
      raiseRunAlerts(academy.context),
      coach.signIn(),
    ]);
    const alerts = await told(coach, '^run_');
    return alerts.slice(heard, (heard = alerts.length));
  }

  expect(await newAlertsAt('16:04')).toEqual([]);
  expect(await newAlertsAt('16:05')).toEqual([
    'Van 1 · To class has not started',
  ]);
  const carried = [aram, bora].flatMap(child => [
    fact('15:50', 'boarded', child),
    fact('15:58', 'got_off', child),
  ]);
  await send(there, started('15:40'), ...carried, finished('15:59'));
  await save(coach, it.session, [mark(aram, 'present')]);
  expect(await newAlertsAt('16:14')).toEqual([]);
  expect(await newAlertsAt('16:15')).toEqual(['Bora is not marked present']);

  await send(home, started('17:05'), fact('17:05', 'boarded', bora));
  expect(await newAlertsAt('17:15')).toEqual(['Aram has not boarded for home']);
  expect(await newAlertsAt('17:49')).toEqual([]);
  expect(await newAlertsAt('17:50')).toEqual(['Van 1 · Home is still open']);
});

test("a van's record holds what was recorded, and shows a run with nothing as missing", async () => {
  const it = await afternoon();
  const { send, there, home, aram, bora, coach } = it;
  await send(
    there,
    { ...started('15:40'), driver: '=1+1' },
    fact('15:50', 'boarded', aram),
    fact('15:51', 'no_show', bora),
    fact('15:58', 'got_off', aram),
    finished('15:59'),
  );
  await send(home, fact('17:05', 'boarded', aram));
  await academy.setClock('2027-01-28T16:05:00+09:00');
  await coach.signIn();
  const onlyLate = await coach.get(`/vans/${it.van.id}/record?quarter=2027-Q1`);
  expect(onlyLate.body.items).toHaveLength(2);
  await academy.setClock('2027-01-28T16:30:00+09:00');
  await coach.signIn();
  for (const child of [aram, bora])
    await it.giveRide(child, { toClass: null, home: null });

  const file = async format =>
    (
      await coach.get(
        `/vans/${it.van.id}/record/file?quarter=2027-Q1&format=${format}`,
      )
    ).body;
  expect(rowsIn(await file('xlsx')).slice(3, -2)).toEqual([
    [
      '2027-01-21',
      'To class 16:00',
      '=1+1',
      'Oh Miyoung',
      '15:40',
      '15:59',
      1,
      1,
      'Checked',
      'Checked',
      'Complete',
    ],
    ['2027-01-21', 'Home 17:00', '', '', '', '', 1, 0, '', '', 'Unfinished'],
    ['2027-01-28', 'To class 16:00', '', '', '', '', '', '', '', '', 'Missing'],
  ]);
  const pdf = await PDFDocument.load((await file('pdf')).base64);
  expect(pdf.getTitle()).toBe('HoopBell Safe-operation record · Q1 2027');
  expect(
    await academy.sql`select from audit_entries where branch_id = ${it.branch.id} and action = 'runs.exported'`,
  ).toHaveLength(2);
});
