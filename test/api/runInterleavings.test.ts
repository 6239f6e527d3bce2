import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mark, ride, save } from '../support/roster';
import {
  anyTaps,
  breaches,
  deliveries,
  eventsOfTaps,
} from '../support/runScripts';
import { sharedAcademy } from '../support/sharedAcademy';
import { addShuttleClass, leg } from '../support/shuttle';

const academy = await sharedAcademy();

const EDITS = {
  untick: (it, child) => save(it.coach, it.session, [ride(child, false)]),
  absent: (it, child) => save(it.coach, it.session, [mark(child, 'absent')]),
  giveRide: (it, child) => it.giveRide(child),
  otherVan: (it, child) =>
    it.giveRide(child, { home: leg(it.otherVan, it.gate, '17:30') }),
  endRide: (it, child) => it.giveRide(child, { toClass: null, home: null }),
  leave: (it, child) =>
    it.coach.post(`/enrollments/${child.enrollment.id}/cancel`, {}),
  cancel: it =>
    it.coach.post(`/sessions/${it.session.id}/cancel`, { reason: 'Snow' }),
};

const anyEdits = fc.array(
  fc.option(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(3)), {
    freq: 2,
  }),
  { maxLength: 12, size: 'max' },
);

test('events from two phones, in any order, repeated and raced by roster edits, never lose a child', async () => {
  const statuses = new Set();
  await fc.assert(
    fc.asyncProperty(anyTaps, anyEdits, fc.nat(), async (taps, edits, seed) => {
      const it = await addShuttleClass(academy, ['A', 'B', 'C', 'D']);
      for (const child of it.children.slice(0, 3)) await it.giveRide(child);
      const home = await it.run('home');
      const events = eventsOfTaps(taps, [
        ...home.riders,
        { childId: it.children[3].id, planned: false },
      ]);

      const received = [];
      for (const event of deliveries(events, seed)) {
        const [edit, child] = edits[received.length] ?? [];
        const [run, edited] = await Promise.all([
          it.send(home, event),
          EDITS[edit]?.(it, it.children[child]),
        ]);
        received.push(event);
        expect(edited?.status ?? 200).toBeLessThan(500);
        expect(breaches(run, received)).toEqual([]);
        statuses.add(run.reopened ? 'reopened' : run.status);
      }

      expect(
        breaches((await it.run('home')) ?? { riders: [] }, events),
      ).toEqual([]);
      expect((await it.send(home)).events).toHaveLength(events.length);
    }),
    { seed: 20270121, numRuns: 12, endOnFailure: true },
  );
  expect([...statuses]).toEqual(
    expect.arrayContaining(['finished', 'reopened']),
  );
});
