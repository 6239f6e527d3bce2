import { NO_NAME } from '@hoopbell/backend/services/auth/records';
import { familiesApi, ridersAtOldTimes, tripFlag } from '@hoopbell/domain';
import { describe, expect, test } from 'vitest';
import { callAs } from '../access/world';
import { TODAY } from '../support/academy';
import { tablesHolding } from '../support/erasure';
import { addAbsences, approve, askMakeup } from '../support/makeups';
import { classFields } from '../support/records';
import { mark, ride, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import {
  addShuttleClass,
  atTime,
  fact,
  leg,
  riderStates,
  started,
} from '../support/shuttle';

const academy = await sharedAcademy();
const NEXT_WEEK = '2027-01-28';
const NO_RIDE = { toClass: null, home: null };

async function riders(names = ['Aram']) {
  const it = await addShuttleClass(academy, [...names, 'Walker']);
  for (const child of it.children.slice(0, -1)) await it.giveRide(child);
  const ticked = async date => {
    const marks = await storedMarks(
      it.coach,
      await academy.sessionOf(it.academyClass, date),
    );
    return Object.keys(marks).filter(name => marks[name].endsWith('+shuttle'));
  };
  return { ...it, aram: it.children[0], walker: it.children.at(-1), ticked };
}

const titles = async account =>
  (await account.get('/notices')).body.items.map(notice => notice.title);

describe('a usual ride', () => {
  test('ticks every coming session, later ones too, but no past one and none that a coach unticked', async () => {
    const it = await riders();
    expect(await it.ticked('2027-01-14')).toEqual([]);
    expect(await it.ticked(TODAY)).toEqual(['Aram']);
    await save(it.coach, await academy.sessionOf(it.academyClass, NEXT_WEEK), [
      ride(it.aram, false),
    ]);

    await it.giveRide(it.aram, NO_RIDE);
    await it.giveRide(it.aram, { toClass: null });
    expect(await it.ticked(NEXT_WEEK)).toEqual([]);
    expect((await it.day(NEXT_WEEK)).items.map(riderStates)).toEqual([
      { Aram: 'unticked' },
    ]);

    await academy.setClock('2027-02-01T09:00:00+09:00');
    await academy.runJobs();
    await it.coach.signIn();
    expect(await it.ticked('2027-04-29')).toEqual(['Aram']);
  });

  test('ends with itself or its enrollment, leaving a day that a coach ticked to be placed', async () => {
    const it = await riders(['Aram', 'Bora']);
    await save(it.coach, it.session, [ride(it.walker)]);
    await it.giveRide(it.walker);

    await it.giveRide(it.aram, NO_RIDE);
    await it.giveRide(it.walker, NO_RIDE);
    expect(
      (
        await it.coach.post(
          `/enrollments/${it.children[1].enrollment.id}/cancel`,
          {},
        )
      ).status,
    ).toBe(200);

    expect(await it.ticked(NEXT_WEEK)).toEqual([]);
    expect(await it.day()).toMatchObject({
      items: [],
      unplaced: [{ name: 'Walker' }],
    });
  });

  test('comes back with a child who is enrolled again, unless a session was missed or its stop has gone', async () => {
    const it = await riders(['Aram', 'Bora', 'Chan']);
    const [aram, bora, chan] = it.children;
    const stop = (
      await it.coach.post(`/branches/${it.branch.id}/stops`, { name: 'Pier' })
    ).body;
    await it.giveRide(chan, {
      toClass: leg(it.van, stop, '15:30'),
      home: null,
    });
    for (const { enrollment } of [aram, bora, chan])
      await it.coach.post(`/enrollments/${enrollment.id}/cancel`, {});
    await it.coach.put(`/stops/${stop.id}/retired`, { retired: true });

    for (const [child, startMonth] of [
      [aram, '2027-01'],
      [bora, '2027-02'],
      [chan, '2027-01'],
    ]) {
      const answer = await child.parent.post('/enrollments', {
        childId: child.id,
        classId: it.academyClass.id,
        startMonth,
      });
      expect(answer.status).toBe(201);
    }

    expect(await it.ticked(NEXT_WEEK)).toEqual(['Aram']);
    expect(await it.ticked('2027-02-04')).toEqual(['Aram']);
    expect(await it.day()).toMatchObject({
      items: [{ riders: [{ name: 'Aram' }] }, { riders: [{ name: 'Aram' }] }],
      unplaced: [],
    });
  });

  test('leaves a cancelled session, and comes back with it', async () => {
    const it = await riders(['Aram', 'Bora']);
    await save(it.coach, it.session, [ride(it.children[1], false)]);
    await it.coach.post(`/sessions/${it.session.id}/cancel`, {
      reason: 'Snow',
    });
    expect((await it.day()).items).toEqual([]);
    expect(await it.ticked(TODAY)).toEqual([]);

    await it.coach.post(`/sessions/${it.session.id}/restore`, {});
    expect(riderStates(await it.run('home'))).toEqual({
      Aram: 'waiting',
      Bora: 'unticked',
    });
  });

  test('changed during a class leaves the way there as it was', async () => {
    const it = await riders();
    await academy.setClock(atTime('16:01'));
    await it.giveRide(it.aram, {
      toClass: null,
      home: leg(it.van, it.gate, '17:30'),
    });
    expect((await it.day()).items.map(run => run.riders[0].time)).toEqual([
      '15:50',
      '17:30',
    ]);
  });

  test.each([
    [{ startTime: '18:00' }, NEXT_WEEK],
    [{ weekday: 5 }, '2027-01-29'],
  ])(
    'follows a class that moves to %o, and asks to be looked at',
    async (change, date) => {
      const it = await riders();
      const moved = await it.coach.put(
        `/classes/${it.academyClass.id}`,
        classFields(change),
      );
      expect(moved.status).toBe(200);

      expect(await it.ticked(date)).toEqual(['Aram']);
      expect(await titles(it.coach)).toContain(
        'Tigers has moved: check its rides',
      );
      expect((await titles(it.aram.parent)).join()).not.toContain(
        'off the shuttle',
      );
      expect(
        (await it.coach.get(`/branches/${it.branch.id}/rides`)).body.items,
      ).toMatchObject([{ childName: 'Aram', needsReview: true }]);
      const atOldTimes = async () =>
        (await it.day(date)).items.flatMap(ridersAtOldTimes);
      expect(await atOldTimes()).toHaveLength(change.startTime ? 2 : 0);

      await it.giveRide(it.aram, { home: leg(it.van, it.park, '19:20') });
      expect((await it.day()).ridesWaiting).toBe(0);
      expect(await atOldTimes()).toEqual([]);
    },
  );

  test('calls out a van that it overfills, with the classes that start together', async () => {
    const it = await riders();
    await it.coach.put(`/vans/${it.van.id}`, { name: 'Van 1', seats: '1명' });
    const longer = await academy.addClass(it.branch, {
      title: 'Falcons',
      durationMin: 70,
    });
    const child = await academy.addChild(it.walker.parent, { name: 'Chan' });
    const { body } = await it.giveRide({
      enrollment: await academy.addEnrollment(child, longer),
    });

    expect(body.overSeats).toEqual([
      { direction: 'to_class', vanName: 'Van 1', riders: 2, seats: 1 },
    ]);
    expect(
      (await it.day()).items.map(run => [run.classTime, run.overSeats]),
    ).toEqual([
      ['16:00', true],
      ['17:00', false],
      ['17:10', false],
    ]);
  });

  test("is refused with another branch's van, a time that cannot be, or on an outdated form", async () => {
    const [it, other] = [await riders(), await riders()];
    const refusal = async legs => (await it.giveRide(it.aram, legs)).body;
    expect(
      await refusal({ home: leg(other.van, it.park, '17:20') }),
    ).toMatchObject({ code: 'unknown_van' });
    expect(
      await refusal({ home: leg(it.van, other.park, '17:20') }),
    ).toMatchObject({ code: 'unknown_stop' });
    expect(
      (
        await refusal({
          toClass: leg(it.van, it.gate, '4:40'),
          startTime: '16:00',
        })
      ).fields,
    ).toEqual({
      'toClass.time': 'Pick-up must be before the class starts.',
    });
    expect(await refusal({ revision: 'older' })).toMatchObject({
      code: 'ride_changed',
    });
  });

  test('keeps its van and stop from being retired', async () => {
    const it = await riders();
    const retire = (kind, { id }) =>
      it.coach.put(`/${kind}/${id}/retired`, { retired: true });
    expect((await retire('stops', it.gate)).body.message).toContain('Aram');
    expect((await retire('vans', it.van)).body.code).toBe('still_ridden');

    await it.giveRide(it.aram, NO_RIDE);
    for (const van of [it.van, it.otherVan]) await retire('vans', van);
    expect(
      (await it.coach.get(`/branches/${it.branch.id}/desk`)).body,
    ).not.toHaveProperty('hasVans');
    expect((await it.aram.parent.get('/home')).body).not.toHaveProperty(
      'trips',
    );
  });
});

describe('one day', () => {
  const plan = (it, child, legs, session = it.session) =>
    it.coach.put(`/sessions/${session.id}/trips/${child.id}`, {
      ...NO_RIDE,
      ...legs,
    });

  test('can have another direction and stop, which outlasts a change to the usual ride and can be given up', async () => {
    const it = await riders();
    const stops = async date =>
      (await it.day(date)).items.map(
        run => `${run.vanName} ${run.riders[0].stopName}`,
      );
    await plan(it, it.aram, { home: leg(it.otherVan, it.gate, '17:15') });
    await it.giveRide(it.aram, { home: leg(it.van, it.park, '17:25') });
    expect(await stops(TODAY)).toEqual(['Van 2 School gate']);
    expect(await titles(it.aram.parent)).toContain(
      'Aram: shuttle on Thu 21 Jan',
    );

    await plan(it, it.aram, NO_RIDE);
    expect(await stops(TODAY)).toEqual(await stops(NEXT_WEEK));
  });

  test('calls out a ticked makeup guest until he is placed, and placing ticks nobody', async () => {
    const it = await riders();
    const { missed, slot } = await addAbsences(academy, it);
    await approve(it.coach, (await askMakeup(it.aram, missed, slot)).body);
    const home = leg(it.van, it.park, '21:00');
    expect((await plan(it, it.aram, { home }, slot)).body.code).toBe(
      'not_a_rider',
    );

    await save(it.coach, slot, [ride(it.aram)]);
    expect((await it.day(slot.date)).unplaced).toMatchObject([
      { name: 'Aram', sessionId: slot.id },
    ]);
    await plan(it, it.aram, { home }, slot);
    expect(await it.day(slot.date)).toMatchObject({
      unplaced: [],
      items: [{ riders: [{ name: 'Aram', state: 'waiting' }] }],
    });
  });
});

describe('a family', () => {
  test('asks for a ride, is declined with a reason, asks again and gets it', async () => {
    const it = await riders();
    const { parent, enrollment } = it.walker;
    const ask = body =>
      parent.put(`/enrollments/${enrollment.id}/ride-request`, {
        ...NO_RIDE,
        ...body,
      });
    const seen = async () => (await parent.get('/rides')).body.items;
    expect((await ask({})).body.code).toBe('no_direction');
    expect((await ask({ home: { stopId: null } })).body.fields).toHaveProperty(
      'note',
    );

    await ask({ home: { stopId: null }, note: 'By the library' });
    expect(await titles(it.coach)).toEqual(['Walker: shuttle request']);
    await it.coach.post(`/enrollments/${enrollment.id}/ride-request/decline`, {
      reason: 'Too far',
    });
    expect(await seen()).toMatchObject([
      { home: null, request: { declineReason: 'Too far' } },
    ]);

    await ask({ home: { stopId: it.park.id } });
    expect((await it.day()).ridesWaiting).toBe(1);
    expect(await it.ticked(TODAY)).toEqual(['Aram']);
    await it.giveRide(it.walker, { toClass: null });
    expect(await seen()).toMatchObject([
      { home: { stopName: 'Central Park', time: '17:20' }, request: null },
    ]);
    expect(JSON.stringify(await seen())).not.toContain('Aram');
  });

  test('says "not riding" for one direction, which flags the run and the roster and changes no tick', async () => {
    const it = await riders(['Aram', 'Bora']);
    const say = (directions, notRiding = true) =>
      it.aram.parent.put(`/children/${it.aram.id}/not-riding`, {
        sessionId: it.session.id,
        directions,
        notRiding,
      });
    await say(['home']);
    expect((await it.day()).items.map(run => riderStates(run).Aram)).toEqual([
      'waiting',
      'announced',
    ]);
    const [row] = (await it.coach.get(`/sessions/${it.session.id}/roster`)).body
      .items;
    expect([row.shuttle, tripFlag(row)]).toEqual([true, 'skips_home']);

    const onHome = async () =>
      (await it.aram.parent.get('/home')).body.children[0].next.shuttle;
    expect(await onHome()).toBe(true);
    await say(['to_class']);
    expect(await onHome()).toBe(false);

    await say(['to_class', 'home'], false);
    expect(riderStates(await it.run('home')).Aram).toBe('waiting');

    await say(['to_class']);
    await it.send(await it.run('to_class'), started('15:40'));
    expect((await say(['to_class'], false)).body.code).toBe('van_under_way');
    await it.send(await it.run('to_class'), fact('15:45', 'boarded', it.aram));
    expect((await say(['to_class'])).body.code).toBe('already_boarded');
  });

  test('sees its own child only, and leaves no stop, note or collector behind with its account', async () => {
    const it = await riders(['Aram', 'Bora']);
    const { parent, enrollment } = it.aram;
    await save(it.coach, it.session, [mark(it.aram, 'present')]);
    await parent.put(`/enrollments/${enrollment.id}/ride-request`, {
      ...NO_RIDE,
      note: 'Secretlane',
    });
    const run = await it.run('home');
    await it.send(
      run,
      fact('17:05', 'boarded', it.aram),
      fact('17:21', 'got_off', it.aram, { metBy: 'Secretgranny' }),
    );

    const { trips } = (await parent.get('/home')).body;
    expect(trips).toMatchObject([
      { direction: 'to_class', state: 'waiting', at: null },
      {
        direction: 'home',
        state: 'got_off',
        metBy: 'Secretgranny',
        session: { status: 'present' },
      },
    ]);
    expect(
      (await parent.get(`/children/${it.aram.id}/rides`)).body.items,
    ).toEqual(trips);

    expect(
      (
        await callAs(parent, familiesApi.deleteAccount, {
          password: parent.password,
        })
      ).status,
    ).toBe(204);
    await it.send(
      run,
      fact('17:22', 'returned', it.aram, { metBy: 'Secretgranny' }),
    );
    expect(await tablesHolding(academy, 'Secretgranny|Secretlane')).toEqual([]);
    expect((await it.run('home')).riders).toContainEqual(
      expect.objectContaining({ name: NO_NAME, stopId: null }),
    );
  });
});
