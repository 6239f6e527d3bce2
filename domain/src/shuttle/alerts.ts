import { after, MINUTE, seoulInstant } from '../core/dates';
import { passengersOf, type Rider, type Run, timesOfRun } from './runs';
import { hasRidden } from './trips';

export const RUN_GRACE_MINUTES = 15;
const OPEN_MINUTES = 30;

export type RunAlert =
  | { kind: 'not_started' | 'still_open'; rider?: undefined }
  | { kind: 'not_marked' | 'not_boarded' | 'stranded'; rider: Rider };

/** What is overdue on a run. The sweep tells the staff of each once, and the screens show it while it lasts. */
export function alertsOfRun(run: Run, now: Date) {
  const since = (time: string, minutes: number) =>
    now >= after(seoulInstant(run.date, time), minutes * MINUTE);
  const { first, last } = timesOfRun(run);
  const alerts: RunAlert[] = [];

  if (
    run.status === 'planned' &&
    passengersOf(run).length > 0 &&
    since(first, RUN_GRACE_MINUTES)
  )
    alerts.push({ kind: 'not_started' });
  if (run.status === 'started' && since(last, OPEN_MINUTES))
    alerts.push({ kind: 'still_open' });

  for (const rider of run.riders) {
    const { state, present, startTime } = rider;
    if (run.direction === 'to_class') {
      if (rider.stranded && hasRidden(rider))
        alerts.push({ kind: 'stranded', rider });
      if (
        state === 'got_off' &&
        !present &&
        startTime &&
        since(startTime, RUN_GRACE_MINUTES)
      )
        alerts.push({ kind: 'not_marked', rider });
    } else if (
      present &&
      (state === 'no_show' ||
        (state === 'waiting' && since(first, RUN_GRACE_MINUTES)))
    ) {
      alerts.push({ kind: 'not_boarded', rider });
    }
  }
  return alerts;
}
