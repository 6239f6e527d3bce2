import {
  daysOfQuarter,
  lastStepOf,
  NO_NEWS,
  quarterOf,
  replayRun,
  shiftDay,
  shiftQuarter,
  stepsOfJourney,
  timesOfRun,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TODAY } from '../support/academy';
import { anyDay, holds } from '../support/properties';
import {
  anyTaps,
  breaches,
  deliveries,
  eventsOfTaps,
} from '../support/runScripts';
import { atTime, fact } from '../support/shuttle';

const REASONS = [null, null, 'absent', 'unticked', 'gone'];
const anyRoster = fc
  .array(fc.constantFrom(...REASONS), { minLength: 4, maxLength: 4 })
  .map(reasons =>
    reasons.map((reason, index) => ({
      childId: `c${index}`,
      planned: reason !== 'gone',
      reason,
    })),
  );

test('two phones agree, in whatever order and however often their events arrive', () => {
  const statuses = new Set();
  holds(anyTaps, anyRoster, fc.nat(), (taps, riders, seed) => {
    const events = eventsOfTaps(taps, riders);
    const run = replayRun(riders, events);
    expect(replayRun(riders, deliveries(events, seed))).toEqual(run);
    statuses.add(run.reopened ? 'reopened' : run.status);
  });
  expect([...statuses]).toEqual(
    expect.arrayContaining(['started', 'finished', 'reopened']),
  );
});

test('whatever the roster does meanwhile, no child who boarded is dropped and no run finishes with one aboard', () =>
  holds(
    anyTaps,
    fc.array(anyRoster, { minLength: 1 }),
    fc.nat(),
    (taps, rosters, seed) => {
      const arriving = deliveries(eventsOfTaps(taps, rosters[0]), seed);
      arriving.forEach((_, count) => {
        const received = arriving.slice(0, count + 1);
        expect(
          breaches(
            replayRun(rosters[count % rosters.length], received),
            received,
          ),
        ).toEqual([]);
      });
    },
  ));

test('undoing a boarding that both phones recorded takes both back', () => {
  const child = { id: 'c0' };
  const events = [
    fact('17:01', 'no_show', child),
    fact('17:02', 'boarded', child),
    fact('17:03', 'boarded', child),
  ];
  expect(lastStepOf(events, 'c0')).toEqual(events.slice(1));
});

test('a planned journey never reads as one that happened, however late it gets', () => {
  const session = { startTime: '16:00', endTime: '17:00', status: null };
  const journey = [
    { ...NO_NEWS, date: TODAY, session, direction: 'to_class', time: '15:40' },
    { ...NO_NEWS, date: TODAY, session, direction: 'home', time: '17:20' },
  ];
  const states = time =>
    stepsOfJourney(journey, new Date(atTime(time))).map(step => step.state);
  expect(states('15:45')).toEqual(['planned', 'planned', 'planned', 'planned']);
  expect(states('16:05')).toEqual(['no_news', 'planned', 'planned', 'planned']);
  expect(states('23:00')).toEqual(['no_news', 'no_news', 'no_news', 'no_news']);

  journey[0].outdated = true;
  expect([states('16:05')[0], states('16:15')[0]]).toEqual([
    'planned',
    'no_news',
  ]);
});

test('a run home is not over before it sets off, though its class has moved past its stops', () => {
  const run = {
    direction: 'home',
    riders: [{ state: 'waiting', time: '17:20' }],
  };
  expect(timesOfRun({ ...run, classTime: '17:00' }).last).toBe('17:20');
  expect(timesOfRun({ ...run, classTime: '18:00' }).last).toBe('18:00');
});

test('a quarter holds its days, and its neighbours meet it', () =>
  holds(anyDay, day => {
    const quarter = quarterOf(day);
    const { firstDay, lastDay } = daysOfQuarter(quarter);
    expect(firstDay <= day && day <= lastDay).toBe(true);
    expect(daysOfQuarter(shiftQuarter(quarter, 1)).firstDay).toBe(
      shiftDay(lastDay, 1),
    );
  }));
