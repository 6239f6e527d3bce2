import { after, lastStepOf, replayRun, timeOfTap } from '@hoopbell/domain';
import fc from 'fast-check';
import { atTime } from './shuttle';

const CHILD_TAPS = [
  'boarded',
  'boarded',
  'got_off',
  'no_show',
  'not_met',
  'returned',
];

/** Taps on two phones. `closeAll` accounts for everybody as that phone sees them, and finishes; `sync` hears the other phone. */
export const anyTaps = fc.array(
  fc.record({
    phone: fc.constantFrom(0, 1),
    kind: fc.constantFrom(
      ...CHILD_TAPS,
      'undo',
      'finish',
      'closeAll',
      'closeAll',
      'sync',
    ),
    child: fc.nat(3),
  }),
  { minLength: 3, maxLength: 12, size: 'max' },
);

/** The events that those taps make. The second phone's clock is a little behind. */
export function eventsOfTaps(taps, riders) {
  const events = [];
  const known = [[], []];
  taps.forEach(({ phone, kind, child }, second) => {
    const now = after(atTime('17:00'), (second - 3 * phone) * 1000);
    function tap(type, rest) {
      const event = {
        id: `e${events.length}`,
        at: timeOfTap(known[phone], now),
        type,
        ...rest,
      };
      events.push(event);
      known[phone].push(event);
    }
    const { childId } = riders[child];
    if (kind === 'sync') known[phone] = [...events];
    if (CHILD_TAPS.includes(kind))
      tap(kind, { childId, ...(kind === 'returned' && { metBy: 'Han' }) });
    if (kind === 'undo')
      for (const { id } of lastStepOf(known[phone], childId))
        tap('undone', { eventId: id });
    if (kind === 'closeAll')
      for (const rider of replayRun(riders, known[phone]).riders) {
        const type = { waiting: 'no_show', aboard: 'got_off' }[rider.state];
        if (type) tap(type, { childId: rider.childId });
      }
    if (kind === 'closeAll' || kind === 'finish')
      tap('finished', { beltsChecked: true, vanChecked: true });
  });
  return events;
}

/** The events in an order that a seed picks, every third of them twice. */
export function deliveries(events, seed) {
  const copies = [
    ...events,
    ...events.filter((_, index) => index % 3 === seed % 3),
  ];
  return fc.sample(fc.shuffledSubarray(copies, { minLength: copies.length }), {
    seed,
    numRuns: 1,
  })[0];
}

/** Checks a run against the events that it has, without the app's own rules. Gives what is wrong. */
export function breaches(run, received) {
  const standing = received.filter(
    event => !received.some(other => other.eventId === event.id),
  );
  const latest = (childId, ...types) =>
    Math.max(
      ...standing
        .filter(
          event => event.childId === childId && types.includes(event.type),
        )
        .map(event => Date.parse(event.at)),
    );

  return standing
    .filter(event => event.type === 'boarded')
    .flatMap(({ childId }) => {
      const state = run.riders.find(rider => rider.childId === childId)?.state;
      const stillOn =
        latest(childId, 'boarded', 'not_met') >
        latest(childId, 'got_off', 'returned');
      return [
        !['aboard', 'got_off', 'returned'].includes(state) &&
          `a child who boarded is ${state ?? 'dropped'}`,
        stillOn &&
          state !== 'aboard' &&
          'a child left the van without getting off',
        stillOn && run.status === 'finished' && 'finished with a child aboard',
      ].filter(Boolean);
    });
}
