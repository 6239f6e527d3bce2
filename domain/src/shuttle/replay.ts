import { byChild } from '../attendance/merge';
import { type RunEvent, standingEvents } from './events';
import type { Rider } from './runs';
import type { RiderProgress } from './trips';

export const NO_NEWS: RiderProgress = {
  state: 'waiting',
  at: null,
  boardedAt: null,
  notMetAt: null,
  metBy: null,
};

/** Gives `was` itself for an event that adds nothing, as when two phones record one boarding. */
function advance(
  was: RiderProgress,
  { type, at, metBy = null }: RunEvent,
): RiderProgress {
  const aboard = was.state === 'aboard';
  switch (type) {
    case 'boarded':
      return aboard ? was : { ...NO_NEWS, state: 'aboard', at, boardedAt: at };
    // A phone that did not see a child board cannot take them off the van.
    case 'no_show':
      return was.state === 'waiting' ? { ...was, state: type, at } : was;
    case 'not_met':
      return aboard && was.notMetAt
        ? was
        : { ...was, state: 'aboard', at, notMetAt: at, metBy: null };
    case 'got_off':
    case 'returned':
      return was.state === type && (was.metBy || !metBy)
        ? was
        : { ...was, state: type, at, metBy };
    default:
      return was;
  }
}

type Expected = Pick<Rider, 'childId' | 'planned' | 'reason'>;

const confirms = (event: RunEvent) =>
  event.type === 'finished' && event.beltsChecked && event.vanChecked;

/**
 * What a run's events come to, on the server and on a phone alike. A finish counts only
 * if at its time nobody was aboard or unaccounted for, and nobody has boarded since.
 */
export function replayRun<R extends Expected>(riders: R[], events: RunEvent[]) {
  const standing = standingEvents(events);
  const due = riders.filter(rider => rider.planned && !rider.reason);
  const recorded = new Map<string, RiderProgress>();
  let finishedAt: string | null = null;

  for (const event of standing) {
    if (event.childId) {
      const progress = advance(recorded.get(event.childId) ?? NO_NEWS, event);
      recorded.set(event.childId, progress);
      if (progress.state === 'aboard') finishedAt = null;
    } else if (
      confirms(event) &&
      due.every(rider => recorded.has(rider.childId)) &&
      [...recorded.values()].every(({ state }) => state !== 'aboard')
    ) {
      finishedAt ??= event.at;
    }
  }

  const starts = standing.filter(event => event.type === 'started');
  const open = starts.length + recorded.size > 0 ? 'started' : 'planned';
  return {
    status: finishedAt ? ('finished' as const) : (open as typeof open),
    startedAt: starts[0]?.at ?? null,
    // Starting again corrects the names, and leaves the time.
    driver: starts.at(-1)?.driver ?? null,
    attendant: starts.at(-1)?.attendant ?? null,
    finishedAt,
    reopened: !finishedAt && standing.some(confirms),
    riders: riders.flatMap((rider): (R & RiderProgress)[] => {
      const progress = recorded.get(rider.childId);
      if (progress) return [{ ...rider, ...progress }];
      if (!rider.planned) return [];
      return [
        {
          ...rider,
          ...NO_NEWS,
          state: rider.reason ? 'not_riding' : 'waiting',
        },
      ];
    }),
  };
}

/** The events to undo for a child to go back one step: the last that changed anything, and its echoes from other phones. */
export function lastStepOf(events: RunEvent[], childId: string) {
  let progress = NO_NEWS;
  let step: RunEvent[] = [];
  for (const event of standingEvents(events)) {
    if (event.childId !== childId) continue;
    const next = advance(progress, event);
    const echo = next === progress || event.type === step[0]?.type;
    step = echo ? [...step, event] : [event];
    progress = next;
  }
  return step;
}

/** Adds the children whom only the events name. */
export function withNamedChildren(riders: Expected[], events: RunEvent[]) {
  const named = events.flatMap(({ childId }): Expected[] =>
    childId ? [{ childId, planned: false, reason: null }] : [],
  );
  return [...byChild([...named, ...riders]).values()];
}
